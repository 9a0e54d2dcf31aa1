import { unitsPerScan } from '../codeMatching.js';
import { codeKey } from '../codes.js';
import { MAX_QUANTITY, QUANTITY_WHOLE_DIGITS } from '../limits.js';
import { ownCodes } from './entries.js';

/** For each of an item's extra codes, the units that it stands for, or null if that is not known. */
function unitsByCode(stored) {
  const units = new Map(
    stored.moreCodes.map(extra => [codeKey(extra.code), unitsPerScan(extra)]),
  );
  ownCodes(stored).forEach(key => units.delete(key));
  return units;
}

/**
 * The lines `{ itemId, quantity, price }` of a stock file's matched rows. Rows of one item
 * add up, at the first price among them, or else the item's. Sets `error` on a row that cannot be added.
 */
export function stockLines(rows) {
  const lines = new Map();
  for (const entry of rows.filter(
    each => !each.error && each.row.quantity !== null,
  )) {
    const { stored, item, id } = entry.repeats ?? entry;
    const itemId = stored?.item.id ?? id;
    const line = lines.get(itemId) ?? {
      quantity: 0,
      price: null,
      item: stored?.item ?? item,
      packs: stored?.moreCodes.length ? unitsByCode(stored) : null,
    };
    const key = entry.barcode ?? entry.sku;
    const units = line.packs?.has(key) ? line.packs.get(key) : 1;
    const quantity = line.quantity + entry.row.quantity * units;
    if (units === null) {
      entry.error = { code: 'packSizeUnknown', params: {}, field: 'barcode' };
    } else if (quantity > MAX_QUANTITY) {
      const params = { max: QUANTITY_WHOLE_DIGITS };
      entry.error = { code: 'quantityTooLarge', params, field: 'quantity' };
    } else {
      line.quantity = quantity;
      line.price ??= units === 1 ? entry.row.item.price : null;
      lines.set(itemId, line);
    }
  }
  return Array.from(lines, ([itemId, { quantity, price, item }]) => ({
    itemId,
    quantity,
    price: price ?? item.price,
  }));
}
