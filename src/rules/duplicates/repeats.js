import { ownCodes } from './entries.js';
import { groupBy } from './groupBy.js';

// Tills list an item once for each of its barcodes, shelves or lots.

/**
 * What a row is known by, and what it looks for among the other rows. Rows with one name are one
 * item when they share a barcode and no SKU differs, or share a SKU and no price differs. Rows with
 * no code must be the same in every cell. In a stock file, the same name and codes are enough.
 */
function identities({ barcodes, sku, item, row }, isStock) {
  const known = [];
  const wanted = [];
  const add = (key, detail) => {
    known.push(`${key}\0${detail}`, key);
    wanted.push(
      ...(detail === null ? [key] : [`${key}\0${detail}`, `${key}\0null`]),
    );
  };
  barcodes.forEach(barcode => add(`barcode\0${barcode}`, sku));
  if (sku) {
    add(`sku\0${sku}`, item.price);
  }
  if (!barcodes.length && (isStock || !sku)) {
    add(`row\0${isStock ? sku : row.fingerprint}`, null);
  }
  return { known, wanted };
}

/** The first row keeps its values. A repeat fills its blanks and adds its barcodes. */
function absorb(first, repeat) {
  repeat.repeats = first;
  const { barcode } = repeat.item;
  const item = { ...first.item };
  for (const field in item) {
    item[field] ??= repeat.item[field];
  }
  first.item = item;
  first.barcode ??= repeat.barcode;
  first.sku ??= repeat.sku;
  first.barcodes.push(...repeat.barcodes);
  if (first.moreCodes === first.row.moreCodes) {
    first.moreCodes = [...first.moreCodes];
  }
  first.moreCodes.push(
    ...repeat.moreCodes,
    ...(barcode ? [{ code: barcode }] : []),
  );
}

const differ = (a, b) => a !== null && b !== null && a !== b;

function joinNamesakes(rows, isStock) {
  const firsts = new Map();
  // A row that is a stored item repeats no other, so those go first.
  for (const row of [
    ...rows.filter(each => each.stored),
    ...rows.filter(each => !each.stored),
  ]) {
    const { known, wanted } = identities(row, isStock);
    const key = row.stored
      ? undefined
      : wanted.find(
          each => firsts.has(each) && !differ(firsts.get(each).sku, row.sku),
        );
    const first = firsts.get(key);
    if (first && (isStock || !differ(first.item.price, row.item.price))) {
      absorb(first, row);
    } else if (key?.startsWith('barcode')) {
      const params = { otherRow: first.row.row };
      row.error = { code: 'repeatDiffers', params, field: 'price' };
      continue;
    }
    known
      .filter(each => !firsts.has(each))
      .forEach(each => firsts.set(each, row.repeats ?? row));
  }
}

/** Sets `repeats` on each row that is the same item as another row. */
export function joinRepeats(rows, { isStock }) {
  for (const namesakes of groupBy(rows, row => [row.name]).values()) {
    if (namesakes.length > 1) {
      joinNamesakes(namesakes, isStock);
    }
  }
}

/**
 * After pairing, joins each row that would be a new item to the one row of its name whose item has
 * all its codes: only the stored item shows that two barcodes, or a barcode and a SKU, go together.
 */
export function joinLeftovers(rows, { isStock }) {
  const leftovers = rows.filter(row => !row.stored && !row.error);
  const paired = leftovers.length ? rows.filter(row => row.stored) : [];
  const byCode = groupBy(paired, ({ name, stored }) =>
    ['', ...ownCodes(stored)].map(key => `${name}\0${key}`),
  );
  for (const row of paired.length ? leftovers : []) {
    const codes = ownCodes(row);
    const [first, rival] =
      byCode.get(`${row.name}\0${row.sku ?? row.barcode ?? ''}`) ?? [];
    if (
      first &&
      !rival &&
      codes.every(key => ownCodes(first.stored).includes(key)) &&
      (isStock ||
        (codes.length &&
          !differ(first.sku, row.sku) &&
          !differ(first.item.price, row.item.price)))
    ) {
      absorb(first, row);
    }
  }
}
