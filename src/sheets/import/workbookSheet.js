import {
  isomorphicDecode,
  isomorphicEncode,
} from '@exodus/bytes/encoding-lite.js';
import { CFB, read } from 'xlsx';
import { AppError } from '../../rules/AppError.js';
import { storable } from '../../rules/text.js';
import { AUTHOR } from '../author.js';
import { isDate, isFilled } from './cells.js';
import { findHeader } from './headerRow.js';
import { FIRST_ROWS } from './limits.js';
import { repairXml, stringsUsedBy, surveySheet } from './sheetXml.js';
import { unzipWorkbook } from './unzip.js';

const SHEET_PART = /worksheets\/[^/]+\.xml$/i;
const STRINGS_PART = /sharedStrings\.xml$/i;
const DAYS_FROM_1900_TO_1904 = 1462;
const READ_OPTIONS = {
  type: 'array',
  dense: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

function parse(parts, options) {
  const zip = CFB.utils.cfb_new();
  for (const [path, xml] of parts) {
    CFB.utils.cfb_add(zip, path, isomorphicEncode(xml), { unsafe: true });
  }
  const file = CFB.write(zip, { fileType: 'zip' });
  return read(file, { ...READ_OPTIONS, ...options });
}

/** A sheet's filled rows. SheetJS leaves out, without a word, a sheet that it could not read. */
function rowsOf(workbook, name) {
  const sheet = workbook.Sheets[name];
  if (!sheet) {
    throw new AppError('fileDamaged');
  }
  const { date1904 } = workbook.Workbook.WBProps;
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

/** The path of the sheet with this relationship id. */
function pathOf(parts, id) {
  const paths = [...parts.keys()];
  const file = parts
    .get(paths.find(path => /workbook\d*\.xml\.rels$/i.test(path)))
    .match(/<[^<>]+>/g)
    .find(tag => tag.match(/\bId=["']([^"']*)/)?.[1] === id)
    .match(/\bTarget=["'](?:[^"']*\/)?([^"']*)/)[1];
  return paths.find(path => SHEET_PART.test(path) && path.endsWith(`/${file}`));
}

function asDamaged(work) {
  try {
    return work();
  } catch (cause) {
    throw new AppError('fileDamaged', {}, { cause });
  }
}

/** The parts cut down to each sheet's first rows, and how many filled rows each sheet has. */
function survey(parts) {
  const starts = new Map(parts);
  const filledRows = new Map();
  const paths = [...parts.keys()];
  const sheetPaths = paths.filter(path => SHEET_PART.test(path));
  for (const path of sheetPaths) {
    const sheet = surveySheet(parts.get(path), FIRST_ROWS);
    starts.set(path, sheet.start);
    filledRows.set(path, sheet.filledRows);
  }
  const sheets = sheetPaths.map(path => starts.get(path));
  for (const path of paths.filter(other => STRINGS_PART.test(other))) {
    starts.set(path, stringsUsedBy(sheets, parts.get(path)));
  }
  return { starts, filledRows };
}

function chooseSheet(parts) {
  const { starts, filledRows } = survey(parts);
  const workbook = parse(starts);
  const sheets = workbook.Workbook.Sheets.flatMap((sheet, index) => {
    const path = pathOf(parts, sheet.id);
    const firstRows = path && !sheet.Hidden ? rowsOf(workbook, sheet.name) : [];
    const header = findHeader(firstRows);
    const hasItems = firstRows.length > header.start;
    return hasItems
      ? [{ name: sheet.name, index, path, firstRows, header }]
      : [];
  });
  // A cover or instructions can come before the items, and can mention a header or two.
  const [best] = [...sheets].sort(
    (a, b) => Math.min(b.header.known, 2) - Math.min(a.header.known, 2),
  );
  if (!best) {
    return null;
  }
  const { name, index, path, firstRows, header } = best;
  const { Application, Author } = workbook.Props;
  return {
    header,
    firstRows,
    filledRows: filledRows.get(path),
    readRows: () =>
      asDamaged(() => rowsOf(parse(parts, { sheets: index }), name)),
    sheetName: name,
    otherSheets: sheets
      .filter(sheet => sheet !== best)
      .map(sheet => sheet.name),
    // A spreadsheet program that saves the file names itself as the application.
    isOwnExport: Application === 'SheetJS' && Author === AUTHOR,
  };
}

/** The workbook's sheet of items, or null. Only its first rows are parsed until all are asked for. */
export async function workbookSheet(bytes) {
  const parts = await unzipWorkbook(bytes);
  return asDamaged(() => {
    parts.forEach((part, path) =>
      parts.set(path, repairXml(isomorphicDecode(part))),
    );
    return chooseSheet(parts);
  });
}
