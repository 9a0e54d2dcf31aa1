import { isGtin } from '../codes.js';
import { isUnnamed } from '../unnamedItems.js';
import { ownCodes, sharedError } from './entries.js';
import { groupBy } from './groupBy.js';

// Each stored item goes to at most one row, so that no row overwrites another. The best evidence is
// used first over the whole file, so the order of the rows does not matter.

const barcodesAgree = (row, stored) => !row.barcode || !stored.barcode;
const skusAgree = (row, stored) => !row.sku || !stored.sku;
const bothAgree = (row, stored) =>
  barcodesAgree(row, stored) && skusAgree(row, stored);

const barcodes = entry => entry.barcodes;
const sku = entry => (entry.sku ? [entry.sku] : []);
const nameAnd = keysOf => entry =>
  keysOf(entry).map(key => `${entry.name}\0${key}`);

/**
 * One kind of evidence. A row and an item share one of `keysOf`, and `fits` allows the pair, going
 * only by which codes the row has. `isHint` evidence counts only where one item fits.
 */
const IDENTICAL = {
  keysOf: entry => [`${entry.name}\0${entry.barcode}\0${entry.sku}`],
  isNamed: true,
};

const BY_CODE = [
  {
    keysOf: entry =>
      entry.sku ? barcodes(entry).map(key => `${key}\0${entry.sku}`) : [],
  },
  { keysOf: nameAnd(barcodes), fits: skusAgree, isNamed: true },
  { keysOf: nameAnd(sku), fits: barcodesAgree, isNamed: true },
  // A corrected SKU, a new barcode, or a code in the other column.
  { keysOf: nameAnd(ownCodes), isNamed: true, isHint: true },
  { keysOf: barcodes, fits: skusAgree },
  { keysOf: sku, fits: barcodesAgree },
  // Tills keep retail barcodes as SKUs, and a scanned SKU becomes an unnamed item's barcode.
  {
    keysOf: ownCodes,
    fits: (row, stored, key) =>
      isUnnamed(stored.item) ||
      (isGtin(key) && (key === row.sku) !== (key === stored.sku)),
    isHint: true,
  },
];

const BY_NAME = {
  keysOf: entry => [entry.name],
  fits: bothAgree,
  isNamed: true,
};

/** A stock file changes no item, so there a barcode is enough, as it is for a scan. */
const AS_SCANNED = {
  keysOf: ownCodes,
  fits: (row, _, key) => key !== row.sku,
  isHint: true,
};

function pair(row, stored) {
  row.stored = stored;
  stored.taken = true;
}

const unpaired = rows => rows.filter(row => !row.stored);
const untaken = items => items.filter(stored => !stored.taken);

const valuesOf =
  fields =>
  ({ item }) => {
    const values = fields.map(field => item[field]);
    return values.some(value => value !== null) ? [JSON.stringify(values)] : [];
  };

const pairInOrder = (rows, items) =>
  rows.slice(0, items.length).forEach((row, place) => pair(row, items[place]));

/** Hands `visit` each group of unpaired rows that are equal in `fields`, with the items that are too. */
function eachEqual(rows, items, fields, visit) {
  const stored = groupBy(items, valuesOf(fields));
  groupBy(unpaired(rows), valuesOf(fields)).forEach((equal, key) =>
    visit(equal, stored.get(key) ?? []),
  );
}

function pairIfAlone(rows, items) {
  if (rows.length === 1 && items.length === 1) {
    pairInOrder(rows, untaken(items));
  }
}

const noteRivals = (rows, items) =>
  unpaired(rows).forEach(row => (row.rivals = [...row.rivals, items]));

/** Shares out one item, or items of the rows' own name, by whichever values are equal. */
function pairByValues(rows, items) {
  const fields = Object.keys(rows[0].item);
  eachEqual(rows, untaken(items), fields, pairInOrder);
  fields.forEach(field =>
    eachEqual(rows, untaken(items), [field], pairIfAlone),
  );
  const left = untaken(items);
  const areAlike = groupBy(left, valuesOf(fields)).size <= 1;
  if (areAlike && unpaired(rows).length >= left.length) {
    pairInOrder(unpaired(rows), left);
  } else {
    noteRivals(rows, items);
  }
}

/**
 * Of several items with one code, a row must name or spell one. That another row took all but one
 * proves nothing: this row may be a new size, and would overwrite a size that the file leaves out.
 */
function pairBySpelling(rows, items) {
  ['name', 'barcode', 'sku'].forEach(field =>
    eachEqual(rows, items, [field], pairIfAlone),
  );
  noteRivals(rows, items);
}

/** All that a `fits` looks at in a row, so that it is asked once for many rows. */
const shapeOf = key => row => [`${!row.barcode}${!row.sku}${key === row.sku}`];

function pairBy({ keysOf, fits = () => true, isNamed, isHint }, rows, items) {
  const stored = groupBy(items, keysOf);
  const sharedKeysOf = row => keysOf(row).filter(key => stored.has(key));
  groupBy(rows, sharedKeysOf).forEach((sharing, key) => {
    const [row] = sharing;
    const candidates = stored.get(key);
    if (sharing.length === 1 && candidates.length === 1) {
      const [only] = candidates;
      if (!row.stored && !only.taken && fits(row, only, key)) {
        pair(row, only);
      }
      return;
    }
    for (const alike of groupBy(unpaired(sharing), shapeOf(key)).values()) {
      const fitting = candidates.filter(item => fits(alike[0], item, key));
      if (fitting.length === 1 || (isNamed && !isHint)) {
        pairByValues(alike, fitting);
      } else if (!isHint) {
        pairBySpelling(alike, fitting);
      }
    }
  });
}

/** Pairs the rows whose name and codes are all a stored item's. */
export function pairIdentical(rows, items) {
  if (items.length) {
    pairBy(IDENTICAL, rows, items);
  }
}

/** Sets each row's `stored`, or its `error` if several items fit. A row with neither is a new item. */
export function pairRows(rows, items, { isStock }) {
  const evidences = [
    IDENTICAL,
    ...BY_CODE,
    ...(isStock ? [AS_SCANNED] : []),
    BY_NAME,
  ];
  const tryAll = pending => {
    for (const evidence of evidences) {
      const left = unpaired(pending);
      if (!left.length || !untaken(items).length) {
        return;
      }
      pairBy(evidence, left, items);
    }
  };
  tryAll(rows);
  // A namesake that went to a later row can leave only one for a row that had two.
  tryAll(rows.filter(row => row.rivals.length));
  // If every item that a row could be has gone to another row, it is a new one.
  groupBy(unpaired(rows), row => row.rivals).forEach((unsure, rivals) => {
    if (untaken(rivals).length) {
      unsure.forEach(row => (row.error ??= sharedError(row, rivals.length)));
    }
  });
}
