import { isomorphicEncode } from '@exodus/bytes/encoding-lite.js';
import { CFB, read } from 'xlsx';
import { AUTHOR } from '../author.js';
import { FIRST_ROWS } from './limits.js';
import { SHEET_PART, stringsUsedBy, surveySheet } from './sheetXml.js';
import { unzipWorkbook } from './unzip.js';
import { READ_OPTIONS, chooseSheet, orRefuse, rowsOf } from './workbooks.js';

const STRINGS_PART = /sharedStrings\.xml$/i;

function parse(parts, options) {
  const zip = CFB.utils.cfb_new();
  for (const [path, xml] of parts) {
    CFB.utils.cfb_add(zip, path, isomorphicEncode(xml), { unsafe: true });
  }
  const file = CFB.write(zip, { fileType: 'zip' });
  return read(file, { ...READ_OPTIONS, ...options });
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

function sheetOfItems(parts) {
  const { starts, filledRows } = survey(parts);
  const workbook = parse(starts);
  const visible = workbook.Workbook.Sheets.flatMap(
    ({ id, name, Hidden }, index) => {
      const path = pathOf(parts, id);
      return path && !Hidden
        ? {
            name,
            firstRows: rowsOf(workbook, name),
            filledRows: filledRows.get(path),
            readRows: () =>
              orRefuse(() => rowsOf(parse(parts, { sheets: index }), name)),
          }
        : [];
    },
  );
  const sheet = chooseSheet(visible);
  const { Application, Author } = workbook.Props;
  // A spreadsheet program that saves the file names itself as the application.
  const isOwnExport = Application === 'SheetJS' && Author === AUTHOR;
  return sheet && { ...sheet, isOwnExport };
}

/** The workbook's sheet of items, or null. Only its first rows are parsed until all are asked for. */
export async function xlsxSheet(bytes) {
  const parts = await unzipWorkbook(bytes);
  return orRefuse(() => sheetOfItems(parts));
}
