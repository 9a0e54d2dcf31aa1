import { codeKey } from '../codes.js';
import { allCodes } from './entries.js';
import { groupBy } from './groupBy.js';

/**
 * Which stored fields each duplicate rule may change. `keep` is a stock file's. The last two matter
 * only for an unnamed item, which takes its name from any file.
 */
const MAY_CHANGE = {
  update: () => true,
  skip: (field, held) => field === 'name' || held === null,
  keep: field => field === 'name',
};

/** Whether the item has the row's code already, in another spelling or place. */
const HAS_CODE = {
  sku: ({ sku, stored }) => sku === stored.sku || sku === stored.barcode,
  barcode: ({ barcode, barcodes, stored }) =>
    barcodes.includes(stored.barcode) || allCodes(stored).includes(barcode),
};

/**
 * The fields of its stored item that a row changes, or null. A blank cell keeps the stored value,
 * and so does a code that the item has, or a price that only rounding would change.
 */
export function changesBy(entry, duplicateRule) {
  const { item, stored, row } = entry;
  let changes = null;
  for (const field in item) {
    const held = stored.item[field];
    const stays =
      item[field] === null ||
      item[field] === held ||
      !MAY_CHANGE[duplicateRule](field, held) ||
      (held !== null &&
        (row.written?.[field] === held || HAS_CODE[field]?.(entry)));
    if (!stays) {
      changes ??= {};
      changes[field] = item[field];
    }
  }
  return changes;
}

/**
 * The extra codes `{ code, packSize }` to save for a row's item, once that holds `item`. A code that
 * the item has is left as it is, unless the file gives it another pack size.
 */
export function codesToSave(offered, item, held) {
  const own = [item.barcode, item.sku].map(codeKey);
  const sizes = new Map(
    held.map(({ code, packSize }) => [codeKey(code), packSize]),
  );
  return offered.flatMap(({ code, packSize: given }) => {
    const key = codeKey(code);
    const isKnown =
      given === undefined
        ? own.includes(key) || sizes.has(key)
        : sizes.get(key) === given;
    if (isKnown) {
      return [];
    }
    const packSize = given ?? null;
    sizes.set(key, packSize);
    return { code, packSize };
  });
}

/** Makes the function that gives the extra codes that a row offers its item. */
export function codeOfferer({ rows, items }) {
  let inFile;
  let holders;
  // The sheet of extra codes cannot say which of two identical items has a code.
  const belongsToTwin = (stored, { code }) => {
    holders ??= groupBy(items, each =>
      each.moreCodes.map(held => `${each.name}\0${held.code}`),
    );
    return holders.get(`${stored.name}\0${code}`)?.includes(stored) === false;
  };
  return entry => {
    const { stored, barcode, moreCodes } = entry;
    if (!stored) {
      return moreCodes;
    }
    const offered = moreCodes.filter(
      code => !('packSize' in code && belongsToTwin(stored, code)),
    );
    if (barcode && stored.barcode && barcode !== stored.barcode) {
      offered.push({ code: entry.item.barcode });
      // Labels with a replaced barcode are still on the shelf, unless it is now another item's.
      inFile ??= new Set(rows.flatMap(row => row.barcodes));
      if (!inFile.has(stored.barcode)) {
        offered.push({ code: stored.item.barcode });
      }
    }
    return offered;
  };
}
