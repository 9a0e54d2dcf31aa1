import { AppError } from './AppError.js';
import { PRICE_WHOLE_DIGITS } from './limits.js';

// Amounts are integer hundredths whatever `decimals` is, so changing it never changes a price.
export const DECIMAL_CHOICES = [0, 1, 2];

const GROUPED = /^[1-9]\d{0,2}(?:([.,\s'’])\d{2,3})?(?:\1\d{2,3})*$/;
const ENDS_IN_THOUSANDS = /\D\d{3}$/;
const isGrouped = text => GROUPED.test(text) && ENDS_IN_THOUSANDS.test(text);

/** Prices have at most two decimals, so `8.990` has none. */
function likelyDecimalMark(number) {
  return isGrouped(number) ? null : (number.match(/([.,])\d*$/)?.[1] ?? null);
}

/**
 * Splits `1.234,50` into `{ whole: '1234', fraction: '50' }`, or gives null if it is not a number.
 * The decimal mark is worked out from the text unless it is given.
 */
export function splitAmount(number, decimalMark = likelyDecimalMark(number)) {
  const [whole, fraction = '', extra] = decimalMark
    ? number.split(decimalMark)
    : [number];
  const isNumber =
    extra === undefined &&
    /^\d*$/.test(fraction) &&
    (/^\d*$/.test(whole) || isGrouped(whole)) &&
    whole + fraction !== '';
  return isNumber ? { whole: whole.replace(/\D/g, ''), fraction } : null;
}

/** A typed price in hundredths, or null when blank. */
export function parsePrice(text, decimals) {
  const value = text.trim();
  if (!value) {
    return null;
  }
  const number = value.replace(/^\p{Sc}\s*|\s*\p{Sc}$/gu, '');
  if (/^[-−]/.test(number)) {
    throw new AppError('priceNegative', { value });
  }
  const parts = splitAmount(number);
  if (!parts) {
    throw new AppError('priceNotNumber', { value });
  }
  if (parts.whole.length > PRICE_WHOLE_DIGITS) {
    throw new AppError('priceTooLarge', { value, max: PRICE_WHOLE_DIGITS });
  }
  if (/[1-9]/.test(parts.fraction.slice(decimals))) {
    throw new AppError('priceDecimals', { value, context: String(decimals) });
  }
  return Number(parts.whole + parts.fraction.padEnd(2, '0').slice(0, 2));
}

/** Quantity (thousandths) × price, rounded once, half up, to `decimals`. In hundredths. */
export function lineTotal(quantity, price, decimals) {
  if (price === null) {
    return 0;
  }
  const step = [100n, 10n, 1n][decimals];
  const divisor = step * 1000n;
  return Number(
    ((BigInt(quantity) * BigInt(price) + divisor / 2n) / divisor) * step,
  );
}

/** How many decimals show an amount: the configured ones, or more if it has them. */
export function decimalsToShow(amount, decimals) {
  if (amount % 100 === 0) {
    return decimals;
  }
  return amount % 10 === 0 && decimals === 1 ? 1 : 2;
}
