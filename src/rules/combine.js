import { MAX_LENGTH } from './limits.js';
import { isLater } from './records/stamps.js';

/** `Shop + Back room`, or null if that is too long for a name. */
export function combinedName(names) {
  const name = names.join(' + ');
  return name.length <= MAX_LENGTH.inventoryName ? name : null;
}

const hasPrice = line => line.unitPriceSnapshot !== null;

/**
 * Two lines of one item as one: the sum of their quantities, at the later snapshot that has a
 * price. `pricedAt` is a snapshot's stamp.
 */
export function combineLines(one, other) {
  const otherPriceStays =
    hasPrice(one) === hasPrice(other)
      ? isLater(other.pricedAt, one.pricedAt)
      : hasPrice(other);
  return {
    ...(otherPriceStays ? other : one),
    quantity: one.quantity + other.quantity,
  };
}
