import {
  restoreStoredValues,
  writtenName,
} from '../../rules/duplicates/asStored.js';
import {
  adoptFallbackKeys,
  ownCodes,
  rowEntry,
  storedEntry,
  withFallbackKeys,
} from '../../rules/duplicates/entries.js';
import { groupBy } from '../../rules/duplicates/groupBy.js';
import { fold } from '../../rules/text.js';

// Only what the file's rows could be is read, so a small file is quick in a large catalogue.

const BY_MAIN_CODE = `
  SELECT * FROM items WHERE deletedAt IS NULL AND (
    barcodeKey IN (SELECT value FROM json_each(?)) OR skuKey IN (SELECT value FROM json_each(?)))`;

// `searchText` starts with the folded name and a line end, which is character 10 or 13.
const BY_ANY_CODE_OR_NAME = `
  WITH keys AS (SELECT value FROM json_each(?))
  SELECT * FROM items WHERE deletedAt IS NULL AND rowid IN (
    SELECT rowid FROM items WHERE barcodeKey IN keys
    UNION ALL SELECT rowid FROM items WHERE skuKey IN keys
    UNION ALL SELECT items.rowid FROM itemCodes CROSS JOIN items ON items.id = itemId
      WHERE codeKey IN keys AND itemCodes.deletedAt IS NULL
    UNION ALL SELECT items.rowid FROM json_each(?) CROSS JOIN items
      ON searchText >= value || char(10) AND searchText < value || char(14))`;

const EXTRA_CODES = `
  SELECT itemId, code, packSize FROM itemCodes
  WHERE deletedAt IS NULL AND itemId IN (SELECT value FROM json_each(?))`;

/** Makes the function that gives, as JSON, the values that it has not been given before. */
function firstTimes() {
  const seen = new Set();
  return values =>
    JSON.stringify(
      values.filter(value => value && !seen.has(value) && seen.add(value)),
    );
}

/** Makes the function that runs a query on two lists, and adds its items to `found`. */
function finder(tx, query, found) {
  const unasked = [firstTimes(), firstTimes()];
  return async (...lists) => {
    const items = await tx.all(
      query,
      lists.map((list, place) => unasked[place](list)),
    );
    items.forEach(item => found.set(item.id, item));
    return items;
  };
}

const firstLine = name => name && fold(name).split(/[\r\n]/, 1)[0];

/** Most rows of a file that was imported before are an item's name and codes, and need no wider search. */
function notAmong(items, rows) {
  const byCode = new Map(
    items.map(item => [item.barcodeKey ?? item.skuKey, item]),
  );
  return rows.filter(({ item, barcode, sku }) => {
    const stored = byCode.get(barcode ?? sku);
    const isStored =
      stored?.name === item.name &&
      stored.barcodeKey === barcode &&
      stored.skuKey === sku;
    return !(isStored && byCode.delete(barcode ?? sku));
  });
}

async function storedEntries(tx, found) {
  const codes = await tx.all(EXTRA_CODES, [JSON.stringify([...found.keys()])]);
  const codesOf = groupBy(codes, code => [code.itemId]);
  return Array.from(found.values(), item =>
    storedEntry(item, codesOf.get(item.id)),
  );
}

/** The entries that `matchRows` compares: the `rows` without errors, and the stored `items` that they could be. */
export async function readEntries(tx, read, inBatches) {
  let rows = read.filter(row => row.item).map(rowEntry);
  const [catalogue] = await tx.all('SELECT items FROM catalogueTotals');
  if (!catalogue.items) {
    return { rows, items: [] };
  }
  const found = new Map();
  const findByMainCode = finder(tx, BY_MAIN_CODE, found);
  const find = finder(tx, BY_ANY_CODE_OR_NAME, found);
  await inBatches(rows, async batch => {
    const likely = await findByMainCode(
      batch.map(row => row.barcode),
      batch.map(row => !row.barcode && row.sku),
    );
    const open = notAmong(likely, batch);
    await find(
      open.flatMap(ownCodes),
      open.map(row => firstLine(row.item.name)),
    );
  });
  const tidied = read.filter(row => row.written);
  if (tidied.length) {
    await find([], tidied.map(writtenName).map(firstLine));
    if (restoreStoredValues(tidied, found.values())) {
      rows = read.filter(row => row.item).map(rowEntry);
    }
  }
  const fallbacks = withFallbackKeys(rows, [...found.values()]);
  await find(
    fallbacks.flatMap(({ keys }) => keys),
    [],
  );
  const entries = { rows, items: await storedEntries(tx, found) };
  if (fallbacks.length) {
    adoptFallbackKeys(fallbacks, entries);
  }
  return entries;
}
