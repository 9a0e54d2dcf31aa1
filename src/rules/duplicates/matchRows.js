import { isUnnamed } from '../unnamedItems.js';
import { allCodes, ownCodes, sharedError } from './entries.js';
import { groupBy } from './groupBy.js';
import { pairIdentical, pairRows } from './pairing.js';
import { joinLeftovers, joinRepeats } from './repeats.js';

const standsAlone = row => !row.repeats && !row.error;

/** The keys of stored codes that stand only for packs. */
function packKeys(items) {
  const keys = new Set(
    items.filter(item => item.moreCodes.length).flatMap(allCodes),
  );
  if (keys.size) {
    items.flatMap(ownCodes).forEach(key => keys.delete(key));
  }
  return keys;
}

/** Looks rows up as a scan would, among the stored items and the other rows. Many may find one item. */
function findByCode(rows, entries) {
  const index = groupBy(entries, entry => [
    `both\0${entry.barcode}\0${entry.sku}`,
    `exact\0${entry.item.barcode}`,
    `sku\0${entry.sku}`,
    ...entry.barcodes.map(key => `barcode\0${key}`),
    ...allCodes(entry).map(key => `any\0${key}`),
  ]);
  // A row stands for its stored item.
  index.forEach((found, key) =>
    index.set(key, [...new Set(found.map(entry => entry.stored ?? entry))]),
  );
  for (const row of rows) {
    const { barcode, sku } = row;
    const findings = [
      barcode && sku && `both\0${barcode}\0${sku}`,
      barcode && `exact\0${row.item.barcode}`,
      barcode && `barcode\0${barcode}`,
      barcode && `any\0${barcode}`,
      sku && `sku\0${sku}`,
      sku && `any\0${sku}`,
    ].flatMap(key => (index.has(key) ? [index.get(key)] : []));
    const [only] = findings.find(found => found.length === 1) ?? [];
    if (only?.row) {
      row.repeats = only;
    } else if (only) {
      Object.assign(row, { stored: only, onlyFinds: true });
    } else if (findings.length) {
      row.error = sharedError(row, findings[0].length);
    } else if (row.name === null) {
      row.error = { code: 'unknownCodeNeedsName', params: {}, field: 'name' };
    } else {
      index.set(`any\0${barcode ?? sku}`, [row]);
    }
  }
}

/**
 * Works out what each row of a file is, given the entries of the stored items that it could be.
 * Afterwards a row's entry has an `error`, or `repeats` another row, or is its `stored` item, or
 * else is a new item. One that `onlyFinds` its item does not describe it: it has no name of its
 * own, or it is the item's pack. `rowsAreDistinct` says that no row repeats another.
 */
export function matchRows(rows, items, { isStock, rowsAreDistinct }) {
  pairIdentical(
    rows.filter(row => row.name !== null),
    items,
  );
  if (rows.every(row => row.stored)) {
    return;
  }
  const packs = packKeys(items);
  const describing = [];
  const finding = [];
  for (const row of rows) {
    const onlyFinds =
      !row.stored &&
      (row.name === null || isUnnamed(row.item) || packs.has(row.barcode));
    (onlyFinds ? finding : describing).push(row);
  }
  if (!rowsAreDistinct) {
    joinRepeats(describing, { isStock });
  }
  const distinct = describing.filter(standsAlone);
  pairRows(distinct, items, { isStock });
  if (!rowsAreDistinct) {
    joinLeftovers(distinct, { isStock });
  }
  for (const row of describing.filter(each => each.repeats)) {
    row.repeats = row.repeats.repeats ?? row.repeats;
    row.error = row.repeats.error;
  }
  if (finding.length) {
    findByCode(finding, [...items, ...distinct.filter(standsAlone)]);
  }
}
