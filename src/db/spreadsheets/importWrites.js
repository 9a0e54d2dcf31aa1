import { createDuplicateIndex, withCodeKeys } from '../../rules/duplicates.js';
import {
  blankRecord,
  changedFields,
  editRecord,
} from '../../rules/records/edits.js';
import { putRecords, toRecord } from '../storage/tables.js';

const LONGEST_QUOTE = 40;

/** A blank cell keeps the stored value, and so does a code that is only spelled another way. */
function valuesToUpdate(row, match) {
  const { name, price, barcode, sku, notes } = row.item;
  const stored = match.item;
  const codeFor = (code, key, storedCode) =>
    code && row[key] !== match[key] ? code : storedCode;
  return {
    name,
    price: price ?? stored.price,
    barcode: codeFor(barcode, 'barcodeKey', stored.barcode),
    sku: codeFor(sku, 'skuKey', stored.sku),
    notes: notes ?? stored.notes,
  };
}

/** Makes the function that adds to `index` the stored items that some rows could mean. */
function storedItemLoader(tx, index) {
  const asked = { barcodeKey: new Set([null]), skuKey: new Set([null]) };
  const loaded = new Set();
  const newKeys = (rows, column) => {
    const keys = rows
      .map(row => row[column])
      .filter(key => !asked[column].has(key));
    keys.forEach(key => asked[column].add(key));
    return JSON.stringify(keys);
  };
  return async rows => {
    const stored = await tx.all(
      `SELECT * FROM items WHERE deletedAt IS NULL AND (
         barcodeKey IN (SELECT value FROM json_each(?))
         OR skuKey IN (SELECT value FROM json_each(?)))`,
      [newKeys(rows, 'barcodeKey'), newKeys(rows, 'skuKey')],
    );
    for (const row of stored) {
      if (!loaded.has(row.id)) {
        loaded.add(row.id);
        const { barcodeKey, skuKey } = row;
        index.add({ item: toRecord('items', row), barcodeKey, skuKey });
      }
    }
  };
}

/**
 * Makes the function that stores an import's items, a batch at a time, within one transaction.
 * For each it gives `{ outcome }` (created, updated or skipped) or `{ error }`.
 * `rowsAreDistinct` says that no row is a repeat of an earlier one, whatever their codes.
 */
export function itemImporter(tx, { duplicateRule, rowsAreDistinct }) {
  const index = createDuplicateIndex();
  const loadStored = storedItemLoader(tx, index);

  function create(row, toSave) {
    const blank = blankRecord({ id: tx.newId() });
    row.item = editRecord('items', blank, row.item, tx.clock);
    toSave.add(row);
    if (!rowsAreDistinct) {
      index.add(row);
    }
    return { outcome: 'created' };
  }

  function update(row, match, toSave) {
    const changes = changedFields(match.item, valuesToUpdate(row, match));
    if (changes) {
      match.item = editRecord('items', match.item, changes, tx.clock);
      toSave.add(match);
    }
    if (changes?.barcode || changes?.sku) {
      index.remove(match);
      index.add(Object.assign(match, withCodeKeys(match.item)));
    }
    return { outcome: 'updated' };
  }

  function place(row, toSave) {
    const { match, rivals } = index.find(row);
    if (rivals) {
      const value = (row.item.barcode ?? row.item.sku).slice(0, LONGEST_QUOTE);
      return {
        error: { code: 'codeShared', params: { items: rivals, value } },
      };
    }
    if (!match) {
      return create(row, toSave);
    }
    return duplicateRule === 'update'
      ? update(row, match, toSave)
      : { outcome: 'skipped' };
  }

  return async items => {
    const rows = items.map(withCodeKeys);
    await loadStored(rows);
    const toSave = new Set();
    const results = rows.map(row => place(row, toSave));
    await putRecords(
      tx,
      'items',
      [...toSave].map(entry => entry.item),
    );
    return results;
  };
}
