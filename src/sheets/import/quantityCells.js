import { AppError } from '../../rules/AppError.js';
import { QUANTITY_WHOLE_DIGITS } from '../../rules/limits.js';
import { splitAmount } from '../../rules/money.js';
import { checkNoDate, quoted, remark } from './cells.js';
import { OTHER_MARK, ambiguousMark, marksIn } from './decimalMarks.js';

const LONGEST_QUANTITY = 40;
// What tills write for an item whose stock they do not keep.
const NOT_TRACKED = /^(?:[-–—∞]+|n\/?[ad]|no|null|not (?:stocked|tracked))$/i;
const NEGATIVE = /^'?(?:[-−] ?(.+)|\((.+)\)|(.+)-)$/;
// Not packs, dozens or grams, which would have to be converted.
const UNIT =
  / ?(?:u|un|und|unid|uds?|unidad(?:es)?|units?|pcs?|pzas?|ea|kg)\.?$/i;

const isNegative = cell =>
  typeof cell === 'string' ? NEGATIVE.test(cell.trim()) : cell.v < 0;

/** A text cell without its sign and unit. Empty for any other cell. */
const bareNumber = cell =>
  typeof cell === 'string' && cell.length <= LONGEST_QUANTITY
    ? cell
        .trim()
        .replace(NEGATIVE, '$1$2$3')
        .replace(/^['+]/, '')
        .replace(UNIT, '')
    : '';

/** A quantity can have three decimals, so only the rest of its column tells what `1.250` is. */
function settledDecimalMark(mark, cell, column) {
  const marks = marksIn(column, bareNumber);
  const shown = [mark, OTHER_MARK[mark]].filter(each => marks[each].shown);
  if (shown.length !== 1) {
    throw new AppError('stockAmbiguous', { value: quoted(cell) });
  }
  return shown[0];
}

function partsOf(cell, column) {
  if (cell.t === 'n') {
    checkNoDate(cell);
    // A till that adds up floats leaves 2.9999999997.
    return splitAmount(Math.abs(cell.v).toFixed(6), '.');
  }
  const number = bareNumber(cell);
  const mark = ambiguousMark(number);
  return splitAmount(number, mark && settledDecimalMark(mark, cell, column));
}

/** A quantity in thousandths. Negative stock is 0. */
export function readQuantity(cell, column, row) {
  const value = quoted(cell);
  if (NOT_TRACKED.test(value)) {
    return null;
  }
  const parts = partsOf(cell, column);
  if (!parts) {
    throw new AppError('stockNotNumber', { value });
  }
  const { whole, fraction } = parts;
  if (isNegative(cell) && Number(whole + fraction) > 0) {
    remark(row, column, 'stockNegative', { value });
    return 0;
  }
  if (Number(fraction.slice(3)) > 0) {
    throw new AppError('quantityDecimals');
  }
  if (Number(whole) >= 10 ** QUANTITY_WHOLE_DIGITS) {
    throw new AppError('quantityTooLarge', { max: QUANTITY_WHOLE_DIGITS });
  }
  return Number(whole + fraction.padEnd(3, '0').slice(0, 3));
}
