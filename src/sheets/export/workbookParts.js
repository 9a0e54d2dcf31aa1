import { CFB, utils, writeXLSX } from 'xlsx';
import { AUTHOR } from '../author.js';
import { addLayout } from './layout.js';
import { numberRepeats, sheetName } from './names.js';
import { holdsAmounts, tableSheet } from './tableSheet.js';
import { totalsSheet } from './totalsSheet.js';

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
  workbook.Props = { Author: AUTHOR };
  workbook.Workbook = {
    Names: [{ Name: '_xlnm.Print_Titles', Sheet: 0, Ref: `'${name}'!$1:$1` }],
  };
  return workbook;
}

/**
 * The XML that SheetJS writes, by path. It has no option for that, but it fills any zip that has
 * JSZip's methods, so it is lent one. Its own would encode the text in a slow JavaScript loop.
 */
function writeXml(workbook) {
  const parts = new Map();
  const { cfb_new: newZip } = CFB.utils;
  CFB.utils.cfb_new = () => ({
    file: (path, xml) => parts.set(path, xml),
    generate: () => parts,
  });
  try {
    // iPhone previews are reported to show only text that is in the shared string table.
    return writeXLSX(workbook, { type: 'buffer', bookSST: true });
  } finally {
    CFB.utils.cfb_new = newZip;
  }
}

/**
 * What an .xlsx file holds, as `{ path, bytes }`. `content` is `{ title, rows, columns, money,
 * totalsOf }`, where `totalsOf` is the inventory for a second sheet, if one is wanted. `t` translates.
 */
export function workbookParts(content, t) {
  const parts = writeXml(buildWorkbook(content, t));
  addLayout(parts, {
    alignsRight: content.columns.map(holdsAmounts),
    hasTotals: Boolean(content.totalsOf),
  });
  const encoder = new TextEncoder();
  return Array.from(parts, ([path, xml]) => ({
    path,
    bytes: encoder.encode(xml),
  }));
}
