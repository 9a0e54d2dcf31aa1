import { codeKey } from './codes.js';

/** More items than this on one code are not compared one by one, which keeps an import linear. */
const MOST_TO_COMPARE = 100;
const NONE = new Set();

/** Prefers the exact barcode, then the exact SKU, then the same name. A blank tells nothing. */
function narrow(candidates, values) {
  const fields = ['barcode', 'sku', 'name'].filter(field => values[field]);
  return fields.reduce((left, field) => {
    const same = left.filter(({ item }) => item[field] === values[field]);
    return same.length ? same : left;
  }, candidates);
}

/**
 * Finds the item that an imported row means: by barcode, then by SKU, with the equivalences of
 * scanning. It holds entries `{ item }`; take one out before changing its codes.
 */
export function createDuplicateIndex() {
  const byBarcode = new Map();
  const bySku = new Map();
  const byBarcodeWithoutSku = new Map();

  function eachPlace({ barcodeKey, skuKey }, visit) {
    if (barcodeKey) {
      visit(byBarcode, barcodeKey);
    }
    if (skuKey) {
      visit(bySku, skuKey);
    } else if (barcodeKey) {
      visit(byBarcodeWithoutSku, barcodeKey);
    }
  }

  function candidatesFor({ barcodeKey, skuKey }) {
    if (!skuKey) {
      return byBarcode.get(barcodeKey) ?? NONE;
    }
    const sameSku = bySku.get(skuKey) ?? NONE;
    if (!barcodeKey) {
      return sameSku;
    }
    const sameBoth =
      sameSku.size && sameSku.size <= MOST_TO_COMPARE
        ? [...sameSku].filter(entry => entry.barcodeKey === barcodeKey)
        : [];
    if (sameBoth.length) {
      return new Set(sameBoth);
    }
    // An item with this barcode and another SKU is a different item.
    const sameBarcode = byBarcodeWithoutSku.get(barcodeKey);
    return sameBarcode?.size ? sameBarcode : sameSku;
  }

  return {
    add: entry =>
      eachPlace(entry, (map, key) =>
        map.set(key, (map.get(key) ?? new Set()).add(entry)),
      ),
    remove: entry => eachPlace(entry, (map, key) => map.get(key).delete(entry)),
    /** `{ match }`, which is undefined for a new item, or `{ rivals }`: how many fit equally. */
    find(row) {
      const candidates = candidatesFor(row);
      if (candidates.size > MOST_TO_COMPARE) {
        return { rivals: candidates.size };
      }
      const left =
        candidates.size > 1
          ? narrow([...candidates], row.item)
          : [...candidates];
      return left.length > 1 ? { rivals: candidates.size } : { match: left[0] };
    },
  };
}

/** An entry of the index, or a row to look up in it. */
export const withCodeKeys = item => ({
  item,
  barcodeKey: codeKey(item.barcode),
  skuKey: codeKey(item.sku),
});
