import { AppError } from './AppError.js';
import { MAX_QUANTITY, QUANTITY_WHOLE_DIGITS } from './limits.js';

/** Quantities are integer thousandths. */
export const ONE = 1000;

const tooLarge = () =>
  new AppError('quantityTooLarge', { max: QUANTITY_WHOLE_DIGITS });

export function checkQuantity(quantity) {
  if (quantity > MAX_QUANTITY) {
    throw tooLarge();
  }
  return quantity;
}

function parseFactor(text) {
  if (/^[-−]/.test(text)) {
    throw new AppError('quantityNegative');
  }
  const [, whole, fraction = ''] = text.match(/^(\d*)(?:[.,](\d*))?$/) ?? [];
  if (!whole && !fraction) {
    throw new AppError('quantityNotNumber');
  }
  if (whole.length > QUANTITY_WHOLE_DIGITS) {
    throw tooLarge();
  }
  if (fraction.length > 3) {
    throw new AppError('quantityDecimals');
  }
  return BigInt(whole + fraction.padEnd(3, '0'));
}

/** Reads `12`, `1,25` or `4×12`. Null when blank. */
export function parseQuantity(text) {
  if (!text.trim()) {
    return null;
  }
  const factors = text.split(/[×x*]/i).map(part => parseFactor(part.trim()));
  const product = factors.reduce((a, b) => a * b);
  const scale = factors.slice(1).reduce(a => a * 1000n, 1n);
  if (product % scale !== 0n) {
    throw new AppError('quantityDecimals');
  }
  return checkQuantity(Number(product / scale));
}

/** A quantity never goes below zero. */
export function addQuantity(quantity, difference) {
  return checkQuantity(Math.max(0, quantity + difference));
}
