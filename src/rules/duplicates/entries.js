import { fallbackKeys, unitsPerScan } from '../codeMatching.js';
import { codeKey } from '../codes.js';

// Rows and stored items are compared as entries: `{ item, name, barcode, barcodes, sku }`. All but
// `item` are keys, so that equivalent spellings are equal.

const NONE = [];
const LONGEST_QUOTE = 40;

const nameKey = name => name.normalize().toLowerCase();

/** A pack's code is not among an item's barcodes: a row that has it describes the pack. */
function barcodesOf(barcode, moreCodes) {
  const barcodes = barcode ? [barcode] : [];
  for (const extra of moreCodes) {
    if (unitsPerScan(extra) === 1) {
      barcodes.push(codeKey(extra.code));
    }
  }
  return barcodes;
}

/** A row that was read. `matchRows` fills in what it is, and storing it sets its `outcome` and new `id`. */
export function rowEntry(row) {
  const { item, moreCodes } = row;
  const barcode = codeKey(item.barcode);
  return {
    item,
    name: item.name && nameKey(item.name),
    barcode,
    barcodes: barcodesOf(barcode, moreCodes),
    sku: codeKey(item.sku),
    row,
    moreCodes,
    stored: null,
    repeats: null,
    rivals: NONE,
    onlyFinds: false,
    error: null,
    id: null,
    outcome: null,
  };
}

/** A stored item with its extra codes. A pack's code is not among `barcodes`: it is not the item's own. */
export function storedEntry(item, moreCodes = NONE) {
  return {
    item,
    name: nameKey(item.name),
    barcode: item.barcodeKey,
    barcodes: barcodesOf(item.barcodeKey, moreCodes),
    sku: item.skuKey,
    moreCodes,
    taken: false,
  };
}

export const ownCodes = ({ barcodes, sku }) =>
  sku ? [...barcodes, sku] : barcodes;

/** The keys of all that finds an item when scanned. */
export const allCodes = entry => [
  ...ownCodes(entry),
  ...entry.moreCodes.map(({ code }) => codeKey(code)),
];

/** The rows whose barcode no item has, each with the `keys` that a scan of it would try next. */
export function withFallbackKeys(rows, items) {
  const known = new Set(items.map(item => item.barcodeKey));
  return rows
    .filter(row => row.barcode && !known.has(row.barcode))
    .map(row => ({ row, keys: fallbackKeys(row.item.barcode) }));
}

/** Lets each such row stand for the stored barcode that it falls back to, unless another row does. */
export function adoptFallbackKeys(fallbacks, { rows, items }) {
  const free = new Set(items.flatMap(item => item.barcodes));
  rows.forEach(row => free.delete(row.barcode));
  for (const { row, keys } of fallbacks) {
    row.barcode = keys.find(key => free.delete(key)) ?? row.barcode;
    row.barcodes[0] = row.barcode;
  }
}

/** The error of a row that could be any of several items. */
export function sharedError({ item }, items) {
  const code = item.barcode ?? item.sku;
  return {
    code: code ? 'codeShared' : 'nameShared',
    params: { items, value: (code ?? item.name).slice(0, LONGEST_QUOTE) },
    field: ['barcode', 'sku', 'name'].find(field => item[field]),
  };
}
