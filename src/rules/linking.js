import { v5 as derivedUuid } from 'uuid';
import { AppError } from './AppError.js';
import { isScalePattern, unitsPerScan } from './codeMatching.js';
import { codeKey } from './codes.js';
import { onOtherLayouts } from './keyboardLayouts.js';
import { MAX_PACK_SIZE } from './limits.js';
import { addToQuantity, setQuantity } from './records/countEdits.js';
import { originOf } from './records/countOrigins.js';
import { editRecord } from './records/edits.js';

/** Whether a linked code also becomes the barcode of an item that has none, so that exports show it. */
export const fillsBarcode = (item, link) =>
  item.barcode === null &&
  unitsPerScan(link) === 1 &&
  !isScalePattern(link.code) &&
  ![link.code, ...onOtherLayouts(link.code)]
    .map(codeKey)
    .includes(codeKey(item.sku));

/** What a real item gains from an unnamed one. A case of 4 of its six-packs is a case of 24. */
export function codesAfterLinking(link, moreCodes) {
  const moved = moreCodes.map(entry => {
    const units = unitsPerScan(entry);
    if (units * link.packSize > MAX_PACK_SIZE) {
      throw new AppError('packSize', {
        max: Math.floor(MAX_PACK_SIZE / units),
      });
    }
    return {
      ...link,
      code: entry.code,
      packSize: units && units * link.packSize,
    };
  });
  return [link, ...moved];
}

/**
 * An unnamed item's line and a real item's, after the count has moved from one to the other.
 *
 * Another phone may go on counting the unnamed line, so it keeps the quantity that was moved. Another
 * may make the very same move, which `action` tells from a second count of the same size, and
 * from a move to a different item.
 */
export function moveCount(source, target, how, clock) {
  const { packSize, alreadyLinked = 0, currentPrice } = how;
  const units = Math.max(0, source.quantity - alreadyLinked) * packSize;
  const added = addToQuantity(target, units, currentPrice, clock);
  const from = `${originOf(source).id} ${originOf(target)?.id}`;
  added.origin.action = derivedUuid(from, source.id);
  const emptied = setQuantity(source, null, null, clock, { action: target.id });
  return {
    source: editRecord(
      'countLines',
      emptied,
      { linkedQuantity: source.quantity },
      clock,
    ),
    target: added,
  };
}

/** Whether a line that came back after a link may still hold the quantity that the link moved. */
export const mayHoldLinked = ({ quantity, linkedQuantity }) =>
  linkedQuantity > 0 && quantity >= linkedQuantity;
