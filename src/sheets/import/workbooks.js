import { AppError } from '../../rules/AppError.js';
import { storable } from '../../rules/text.js';
import { isDate, isFilled } from './cells.js';
import { isCodeSheet } from './codeSheet.js';
import { findHeader } from './headerRow.js';

// What reading an .xlsx and an .xls file have in common.

const DAYS_FROM_1900_TO_1904 = 1462;

export const READ_OPTIONS = {
  type: 'array',
  dense: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

/** What to tell the user when a library throws while reading a workbook. */
export function refusalFor(cause) {
  const isProtected = /password|encrypted/i.test(cause.message);
  return cause instanceof AppError
    ? cause
    : new AppError(
        isProtected ? 'fileProtected' : 'fileDamaged',
        {},
        { cause },
      );
}

export function orRefuse(work) {
  try {
    return work();
  } catch (cause) {
    throw refusalFor(cause);
  }
}

/** A sheet's filled rows. SheetJS leaves out, without a word, a sheet that it could not read. */
export function rowsOf(workbook, name) {
  const sheet = workbook.Sheets[name];
  if (!sheet) {
    throw new AppError('fileDamaged');
  }
  const date1904 = workbook.Workbook?.WBProps?.date1904;
  const toCell = cell => {
    if (cell.t === 's') {
      return storable(cell.v);
    }
    return date1904 && isDate(cell)
      ? { ...cell, v: cell.v + DAYS_FROM_1900_TO_1904 }
      : cell;
  };
  return (sheet['!data'] ?? [])
    .map((cells, index) => ({ row: index + 1, cells: cells.map(toCell) }))
    .filter(({ cells }) => cells.some(isFilled));
}

/** The sheet of items among the visible `{ name, firstRows, filledRows, readRows }`, or null. */
export function chooseSheet(visible) {
  const filled = visible
    .map(sheet => ({ ...sheet, header: findHeader(sheet.firstRows) }))
    .filter(({ firstRows, header }) => firstRows.length > header.start);
  const codeSheet = filled.slice(1).find(isCodeSheet);
  const sheets = filled.filter(sheet => sheet !== codeSheet);
  // A cover or instructions can come before the items, and can mention a header or two.
  const [best] = [...sheets].sort(
    (a, b) => Math.min(b.header.known, 2) - Math.min(a.header.known, 2),
  );
  if (!best) {
    return null;
  }
  const otherSheets = sheets
    .filter(sheet => sheet !== best)
    .map(sheet => sheet.name);
  return { ...best, otherSheets, codeSheet };
}
