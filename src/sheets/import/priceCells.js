import { AppError } from '../../rules/AppError.js';
import { MAX_PRICE, PRICE_WHOLE_DIGITS } from '../../rules/limits.js';
import { splitAmount } from '../../rules/money.js';
import { checkNoDate, noteWritten, quoted, remark } from './cells.js';
import { isCurrency } from './currencies.js';
import { OTHER_MARK, ambiguousMark, marksIn } from './decimalMarks.js';

const LONGEST_PRICE = 60;
const USUAL_PRICE = /^(\d{1,10})(?:[.,](\d\d?))?$/;
const PLAIN_NUMBER = /^[\d.,]+$/;
// A point after a letter or a slash belongs to the sign, as in `Rs.50`, and not in `$.50`.
const AROUND_NUMBER = /^'?((?:[\p{L}/]\.|[^\d.,])*)([\d.,](?:.*\d)?)(\D*)$/u;
const NO_CENTS = /^(?:[.,]-?|\/[-=])/;
const CENTS = /^(\d\d?) ?¢$/;
/** After a number these are a size, thousands or cents, although some currency has each as its sign. */
const NOT_WHOLE_UNITS = /^(?:[a-zA-Z¢]|ft)\.?$/;

/** A text cell without its currency. Empty if anything else stands beside its number. */
function bareNumber(cell) {
  if (typeof cell !== 'string' || cell.length > LONGEST_PRICE) {
    return '';
  }
  if (PLAIN_NUMBER.test(cell)) {
    return cell;
  }
  const text = cell
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  const cents = text.match(CENTS)?.[1];
  if (cents) {
    return `0.${cents.padStart(2, '0')}`;
  }
  const [, before, number = '', rest = ''] = text.match(AROUND_NUMBER) ?? [];
  const after = rest.replace(NO_CENTS, '').trim();
  const isPrice =
    (!before || isCurrency(before)) &&
    (!after || (isCurrency(after) && !NOT_WHOLE_UNITS.test(after)));
  return isPrice ? number : '';
}

/** Whether the mark in a price such as `8.990` is a decimal mark in this column. */
function isDecimalMark(mark, cell, column) {
  const marks = marksIn(column, bareNumber);
  const { shown, first, decimals, ambiguous } = marks[mark];
  if (!shown) {
    return false;
  }
  // One slip such as `12.99` among many `8.990` must not divide them all by a thousand.
  const convincing = shown >= ambiguous || decimals > 2;
  if (!convincing || marks[OTHER_MARK[mark]].shown) {
    throw new AppError('priceAmbiguous', { value: quoted(cell), ...first });
  }
  return true;
}

function textParts(cell, column) {
  const usual = USUAL_PRICE.exec(cell);
  if (usual) {
    return { whole: usual[1], fraction: usual[2] ?? '' };
  }
  const number = bareNumber(cell);
  const mark = ambiguousMark(number);
  const parts =
    mark && isDecimalMark(mark, cell, column)
      ? splitAmount(number, mark)
      : splitAmount(number);
  if (!parts) {
    const code = /^\D*[-−(]/.test(cell) ? 'priceNegative' : 'priceNotNumber';
    throw new AppError(code, { value: quoted(cell) });
  }
  return parts;
}

function numberParts(cell) {
  checkNoDate(cell);
  if (cell.v < 0) {
    throw new AppError('priceNegative', { value: quoted(cell) });
  }
  // Digits, not arithmetic: as a float, 1.005 is just under its half.
  const number = Math.min(cell.v, MAX_PRICE);
  const digits = number < 1 ? number.toFixed(15) : number.toPrecision(15);
  const [whole, fraction] = digits.split('.');
  return { whole, fraction };
}

function roundedHalfUp({ whole, fraction }, decimals) {
  const kept = Number(
    whole + fraction.padEnd(decimals, '0').slice(0, decimals),
  );
  return (kept + (fraction[decimals] >= '5' ? 1 : 0)) * 10 ** (2 - decimals);
}

/** A price in hundredths, rounded to the column's `decimals`. One with no digit is blank. */
export function readPrice(cell, column, row) {
  const isText = typeof cell === 'string';
  if (isText ? !/[\d０-９]/.test(cell) : cell.t !== 'n') {
    remark(row, column, 'priceless');
    return null;
  }
  const parts = isText ? textParts(cell, column) : numberParts(cell);
  const price = roundedHalfUp(parts, column.decimals);
  if (Number(parts.fraction.slice(column.decimals)) > 0) {
    remark(row, column, 'rounded');
    noteWritten(row, column, roundedHalfUp(parts, 2));
  }
  if (price > MAX_PRICE) {
    const value = quoted(cell);
    throw new AppError('priceTooLarge', { value, max: PRICE_WHOLE_DIGITS });
  }
  return price;
}
