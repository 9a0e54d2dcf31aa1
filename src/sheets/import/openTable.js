import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { toHex } from '@exodus/bytes/hex.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { AppError } from '../../rules/AppError.js';
import { cellText } from './cells.js';
import { csvSheet } from './csvSheet.js';
import { checkFileSize, checkRowCount } from './limits.js';
import { xlsSheet } from './xlsSheet.js';
import { xlsxSheet } from './xlsxSheet.js';

const ZIP = '504b0304';
const OFFICE_CONTAINER = 'd0cf11e0';
/** Before Excel 5, and in many tills since, a workbook has no container around it. */
const BARE_WORKBOOK = /^090[0248](?:0[468]|10)00$/;
const MARKED_UP_TABLE = /<table[\s>]/i;
// Several control characters, or the start of a PDF, RTF, JSON, XML or HTML file.
const NOT_CSV =
  // eslint-disable-next-line no-control-regex
  /(?:[\x00-\x03][^\x00-\x03]*){3}|^\s*(?:%PDF|\{|\[\s*[[{]|<[?!a-z])/i;
const ONLY_PUNCTUATION = /^[\s\p{P}\p{Cc}$=+|~`]*$/u;

/** What is not UTF-8 is UTF-16 if it has that byte order mark, and else Latin-1. */
function textOf(bytes) {
  try {
    return utf8toString(bytes).replace(/^\ufeff/, '');
  } catch {
    return legacyHookDecode(bytes, 'windows-1252');
  }
}

/** Goes by the content, since a file's name and type are often wrong. */
function sheetOf(bytes, name) {
  const signature = toHex(bytes.subarray(0, 4));
  if (signature === ZIP) {
    return xlsxSheet(bytes);
  }
  if (signature === OFFICE_CONTAINER || BARE_WORKBOOK.test(signature)) {
    return xlsSheet(bytes);
  }
  const text = textOf(bytes);
  if (/^\s*</.test(text) && MARKED_UP_TABLE.test(text)) {
    return xlsSheet(text.trimStart());
  }
  if (NOT_CSV.test(text.slice(0, 1000))) {
    throw new AppError(/\.xlsx?$/i.test(name) ? 'fileDamaged' : 'fileKind');
  }
  return csvSheet(text);
}

/** Leaves out what a printed report adds: ruled lines, and the header again on each page. */
function itemRowsOf({ header, isOwnExport }, rows) {
  const under = rows.slice(header.start);
  if (isOwnExport) {
    return under;
  }
  const titles = header.cells.map(cellText);
  const repeatsHeader = cells =>
    header.known > 0 &&
    titles.every((title, index) => title === cellText(cells[index]));
  const isRule = cells =>
    cells.every(
      cell => typeof cell === 'string' && ONLY_PUNCTUATION.test(cell),
    );
  return under.filter(({ cells }) => !repeatsHeader(cells) && !isRule(cells));
}

/**
 * Opens `{ name, size, read }` as a table: its `headerCells`, its `firstRows` and `allRows()`.
 * A row is `{ row, cells, fault }`, numbered as a spreadsheet shows it. Throws each refusal.
 */
export async function openTable(file) {
  checkFileSize(file.size);
  const bytes = await file.read();
  checkFileSize(bytes.length);
  const sheet = await sheetOf(bytes, file.name);
  const firstRows = sheet ? itemRowsOf(sheet, sheet.firstRows) : [];
  if (!firstRows.length) {
    throw new AppError('fileEmpty');
  }
  const { header, filledRows, readRows } = sheet;
  const rowCount = filledRows - header.start;
  checkRowCount(rowCount);
  let rows;
  return {
    headerCells: header.cells,
    firstRows,
    allRows: () => (rows ??= itemRowsOf(sheet, readRows())),
    rowCount,
    sheetName: sheet.name ?? null,
    otherSheets: sheet.otherSheets ?? [],
    codeSheet: sheet.codeSheet,
    isOwnExport: sheet.isOwnExport ?? false,
  };
}
