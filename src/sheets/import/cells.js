import { SSF, utils } from 'xlsx';
import { AppError } from '../../rules/AppError.js';

// A cell is a string, undefined, or SheetJS's `{ t, v, z }` for a number, boolean or error.

/** SheetJS's number for the error that stands in for a formula with no saved result. */
const NOT_CALCULATED = 0x2b;
export const NOT_CALCULATED_TEXT = '#GETTING_DATA';
const LONGEST_QUOTE = 60;
const ERROR_TEXT =
  /^#(?:N\/[AD]|[¡¿]?(?:DIV\/0|VALUE|VALOR|REF|NAME|NOMBRE|NUM|NULL|NULO|SPILL|ERROR)[!?])$/;

export const isFilled = cell =>
  typeof cell === 'string' ? cell.trim() !== '' : cell !== undefined;

export const isDate = ({ t, z }) =>
  t === 'n' && Boolean(z) && z !== 'General' && SSF.is_date(z);

/** A cell as text. A number has the 15 digits that a spreadsheet keeps. */
export function cellText(cell = '') {
  if (typeof cell === 'string') {
    return cell;
  }
  if (isDate(cell)) {
    return SSF.format(cell.v % 1 ? 'yyyy-mm-dd hh:mm' : 'yyyy-mm-dd', cell.v);
  }
  if (cell.t === 'n') {
    return String(Number(cell.v.toPrecision(15)));
  }
  return cell.v === undefined ? '#ERROR!' : utils.format_cell(cell);
}

/** Refuses a formula's error, whether in a workbook or saved as text. */
export function checkNoError(cell) {
  if (cell?.t === 'e' && cell.v === NOT_CALCULATED) {
    throw new AppError('cellNotCalculated');
  }
  if (cell?.t === 'e' || (cell?.[0] === '#' && ERROR_TEXT.test(cell))) {
    throw new AppError('cellError', { value: cellText(cell) });
  }
}

/** A price or code typed as `3.10` or `10-12` can be turned into a date, and is then lost. */
export function checkNoDate(cell) {
  if (isDate(cell)) {
    throw new AppError('cellIsDate', { value: cellText(cell) });
  }
}

/** A cell as a message quotes it. */
export const quoted = cell => cellText(cell).trim().slice(0, LONGEST_QUOTE);

/** Notes on a row, for the summary, that a cell was not taken as it stood. */
export function remark(row, { field, header }, code, params = {}) {
  row.remarks = [...row.remarks, { field, column: header, code, params }];
}

/** Keeps what a cell held before it was tidied, since a stored item may hold just that. */
export function noteWritten(row, { field }, value) {
  row.written = { ...row.written, [field]: value };
}
