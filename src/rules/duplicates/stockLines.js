import { unitsPerScan } from '../codeMatching.js';
import { codeKey } from '../codes.js';
import { MAX_QUANTITY, QUANTITY_WHOLE_DIGITS } from '../limits.js';
import { ownCodes } from './entries.js';

/** How many units one of a row's quantity is: more than 1 if its code is a pack's, null if unknown. */
function unitsEach({ barcode, sku }, stored) {
  const key = barcode ?? sku;
  const extra = stored?.moreCodes.find(({ code }) => codeKey(code) === key);
  return extra && !ownCodes(stored).includes(key) ? unitsPerScan(extra) : 1;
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
    };
    const units = unitsEach(entry, stored);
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
