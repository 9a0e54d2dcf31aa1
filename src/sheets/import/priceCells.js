import { AppError } from '../../rules/AppError.js';
import { MAX_PRICE, PRICE_WHOLE_DIGITS } from '../../rules/limits.js';
import { splitAmount } from '../../rules/money.js';
import { cellText, checkNoDate } from './cells.js';
import { CURRENCY_CODES } from './currencies.js';

const LONGEST_PRICE = 60;
const PLAIN_NUMBER = /^[\d.,]+$/;
const ISO_CODE = /^[A-Z]{3}(?![A-Z])|[A-Z]{3}$/gi;
// Any currency sign, as in `$`, `US$` or `€`, and those that Latin America writes with letters.
const SIGN_BEFORE = /^(?:[A-Z]{0,3}\p{Sc}U?|[SB]\/\.?|Bs\.?|Gs\.?|[QL]\.?)/iu;
const SIGN_AFTER = /(?:\p{Sc}|[.,]-)$/u;
/** `8.990` is a thousand times more in Chile than in Mexico. */
const AMBIGUOUS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const OTHER_MARK = { '.': ',', ',': '.' };

/** A text cell without its currency. Empty for any other cell. */
function bareNumber(cell) {
  if (typeof cell !== 'string' || cell.length > LONGEST_PRICE) {
    return '';
  }
  if (PLAIN_NUMBER.test(cell)) {
    return cell;
  }
  return cell
    .normalize('NFKC')
    .trim()
    .replace(/^'/, '')
    .replace(ISO_CODE, code =>
      CURRENCY_CODES.has(code.toUpperCase()) ? '' : code,
    )
    .trim()
    .replace(SIGN_BEFORE, '')
    .replace(SIGN_AFTER, '')
    .trim();
}

/** Whether this cell's value depends on how the rest of its column is written. */
export const needsConvention = cell => AMBIGUOUS.test(bareNumber(cell));

function decimalMarkShown(number, parts) {
  const last = number.match(/([.,])\d+$/)?.[1];
  return parts.fraction ? last : OTHER_MARK[last];
}

/**
 * What a column's text shows about `.` and `,`. For each: how many prices have it as their decimal
 * mark, the first of those, the most decimals after it, and how many prices could go either way.
 */
export function priceConvention(rows, column) {
  const tally = () => ({ shown: 0, first: null, decimals: 0, ambiguous: 0 });
  const marks = { '.': tally(), ',': tally() };
  for (const { row, cells, fault } of rows) {
    const number = fault ? '' : bareNumber(cells[column]);
    const ambiguousMark = number.match(AMBIGUOUS)?.[1];
    const parts = !ambiguousMark && /[.,]/.test(number) && splitAmount(number);
    const mark = parts && marks[decimalMarkShown(number, parts)];
    if (ambiguousMark) {
      marks[ambiguousMark].ambiguous += 1;
    } else if (mark) {
      mark.shown += 1;
      mark.first ??= { otherRow: row, other: cells[column].trim() };
      mark.decimals = Math.max(mark.decimals, parts.fraction.length);
    }
  }
  return marks;
}

/** Whether the mark in a price such as `8.990` is a decimal mark in this column. */
function isDecimalMark(mark, convention, value) {
  const { shown, first, decimals, ambiguous } = convention[mark];
  if (!shown) {
    return false;
  }
  // One slip such as `12.99` among many `8.990` must not divide them all by a thousand.
  const convincing = shown >= ambiguous || decimals > 2;
  if (!convincing || convention[OTHER_MARK[mark]].shown) {
    throw new AppError('priceAmbiguous', { value, ...first });
  }
  return true;
}

function textParts(cell, convention) {
  const value = cell.trim().slice(0, LONGEST_PRICE);
  const number = bareNumber(cell);
  if (/^[-−(]\D{0,4}\d/.test(number)) {
    throw new AppError('priceNegative', { value });
  }
  const mark = number.match(AMBIGUOUS)?.[1];
  const parts =
    mark && isDecimalMark(mark, convention, value)
      ? splitAmount(number, mark)
      : splitAmount(number);
  if (!parts) {
    throw new AppError('priceNotNumber', { value });
  }
  return parts;
}

function numberParts(cell) {
  checkNoDate(cell);
  if (cell.t !== 'n' || cell.v < 0) {
    const code = cell.t === 'n' ? 'priceNegative' : 'priceNotNumber';
    throw new AppError(code, { value: cellText(cell) });
  }
  // Digits, not arithmetic: as a float, 1.005 is just under its half.
  const number = Math.min(cell.v, MAX_PRICE);
  const digits = number < 1 ? number.toFixed(15) : number.toPrecision(15);
  const [whole, fraction] = digits.split('.');
  return { whole, fraction };
}

/** A filled cell's price in hundredths, rounded half up to `decimals`, and whether it was. */
export function readPrice(cell, { decimals, convention }) {
  const { whole, fraction } =
    typeof cell === 'string' ? textParts(cell, convention) : numberParts(cell);
  const kept = Number(
    whole + fraction.padEnd(decimals, '0').slice(0, decimals),
  );
  const dropped = fraction.slice(decimals);
  const price = (kept + (dropped >= '5' ? 1 : 0)) * 10 ** (2 - decimals);
  if (price > MAX_PRICE) {
    const value = cellText(cell).trim();
    throw new AppError('priceTooLarge', { value, max: PRICE_WHOLE_DIGITS });
  }
  return { price, rounded: /[1-9]/.test(dropped) };
}
