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

// Thousands in threes, or as India writes them: 12,34,567.
const GROUPED = /^[1-9]\d{0,2}(?:_\d{2,3})*_\d{3}(?:[.,]\d*)?$/;

/** `1,300` is 1300 only where the comma groups thousands. `1,25` and `0,250` never are. */
function withoutGrouping(text, groupMark) {
  const marked = text.replaceAll(groupMark, '_').replace(/[\s'’]/g, '_');
  return GROUPED.test(marked) ? marked.replaceAll('_', '') : text;
}

function parseNumber(text, groupMark) {
  if (/^[-−]/.test(text)) {
    throw new AppError('quantityNegative');
  }
  const [, whole, fraction = ''] =
    withoutGrouping(text, groupMark).match(/^(\d*)(?:[.,](\d*))?$/) ?? [];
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

function parseProduct(text, groupMark) {
  const factors = text
    .split(/[×x*]/i)
    .map(factor => parseNumber(factor.trim(), groupMark));
  const product = factors.reduce((a, b) => a * b);
  const scale = factors.slice(1).reduce(a => a * 1000n, 1n);
  if (product % scale !== 0n) {
    throw new AppError('quantityDecimals');
  }
  return product / scale;
}

/**
 * Reads `12`, `1,25` or `4×12+5`. Null when blank. `groupMark` is what the user's locale puts
 * between thousands, so that what the app prints reads back the same.
 */
export function parseQuantity(text, groupMark = ',') {
  if (!text.trim()) {
    return null;
  }
  const terms = text.split('+').map(term => parseProduct(term, groupMark));
  return checkQuantity(Number(terms.reduce((a, b) => a + b)));
}

/** `4×` is no quantity yet, but no mistake either. */
export const isHalfTyped = text => /(?:^|[×x*+])\s*[.,]?$/i.test(text);

/** A quantity never goes below zero. */
export function addQuantity(quantity, difference) {
  return checkQuantity(Math.max(0, quantity + difference));
}
