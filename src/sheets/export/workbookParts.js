import { CFB, utils, writeXLSX } from 'xlsx';
import { AUTHOR } from '../author.js';
import { formatTable } from './cells.js';
import { addLayout } from './layout.js';
import { numberRepeats, sheetName } from './names.js';
import { holdsAmounts, tableSheet } from './tableSheet.js';
import { totalsSheet } from './totalsSheet.js';

// CFB also lists the root, and a marker entry of its own.
const XML_PART = /\.(xml|rels)$/;

function buildWorkbook({ title, rows, columns, money, totalsOf }, t) {
  const workbook = utils.book_new();
  const unique = numberRepeats();
  const name = unique(sheetName(title, t('sheet.inventory')));
  const headers = columns.map(column => t(`columns.${column}`));
  const table = tableSheet({ rows, columns, headers, ...money });
  utils.book_append_sheet(workbook, table, name);
  if (totalsOf) {
    const totals = totalsSheet(totalsOf, money, t);
    utils.book_append_sheet(workbook, totals, unique(t('sheet.totals')));
  }
  workbook.SSF = formatTable();
  workbook.Props = { Author: AUTHOR };
  workbook.Workbook = {
    Names: [{ Name: '_xlnm.Print_Titles', Sheet: 0, Ref: `'${name}'!$1:$1` }],
  };
  return workbook;
}

/** The bytes of each part that SheetJS writes, by path. */
function writeParts(workbook) {
  // iPhone previews are reported to show only text that is in the shared string table.
  const file = writeXLSX(workbook, { type: 'buffer', bookSST: true });
  const { FullPaths, FileIndex } = CFB.read(file, { type: 'array' });
  const [root] = FullPaths;
  return new Map(
    FullPaths.map((path, index) => [
      path.slice(root.length),
      FileIndex[index].content,
    ]).filter(([path]) => XML_PART.test(path)),
  );
}

/**
 * What an .xlsx file holds, as `{ path, bytes }`. `content` is `{ title, rows, columns, money,
 * totalsOf }`, where `totalsOf` is the inventory for a second sheet, if one is wanted. `t` translates.
 */
export function workbookParts(content, t) {
  const workbook = buildWorkbook(content, t);
  const parts = writeParts(workbook);
  const [, ...others] = workbook.SheetNames;
  addLayout(parts, [
    { alignsRight: content.columns.map(holdsAmounts) },
    ...others.map(name => ({ labels: workbook.Sheets[name]['!data'].length })),
  ]);
  return Array.from(parts, ([path, bytes]) => ({ path, bytes }));
}
