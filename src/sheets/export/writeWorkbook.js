import { CFB, utils, writeXLSX } from 'xlsx';
import { AUTHOR } from '../author.js';
import { addLayout } from './layout.js';
import { numberRepeats, sheetName } from './names.js';
import { holdsAmounts, tableSheet } from './tableSheet.js';
import { totalsSheet } from './totalsSheet.js';

/** Deflating is slow in JavaScript, and a smaller file is easy to send as it is. */
const DEFLATE_OVER_BYTES = 5000000;

/**
 * The parts of the file before SheetJS zips them. It has no option for that, so its zip writer is
 * stood in for during the call: zipping twice would checksum and copy every byte twice.
 */
function writeParts(workbook) {
  const { write } = CFB;
  CFB.write = parts => parts;
  try {
    // iPhone previews are reported to show only text that is in the shared string table.
    return writeXLSX(workbook, { type: 'buffer', bookSST: true });
  } finally {
    CFB.write = write;
  }
}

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
 * The bytes of an .xlsx file. `content` is `{ title, rows, columns, money, totalsOf }`, where
 * `totalsOf` is the inventory for a second sheet, if one is wanted. `t` translates.
 */
export function writeWorkbook(content, t, { alwaysDeflate = false } = {}) {
  const zip = writeParts(buildWorkbook(content, t));
  const size = zip.FileIndex.reduce((sum, part) => sum + (part.size ?? 0), 0);
  const compression = alwaysDeflate || size > DEFLATE_OVER_BYTES;
  addLayout(zip, {
    alignsRight: content.columns.map(holdsAmounts),
    hasTotals: Boolean(content.totalsOf),
  });
  return CFB.write(zip, { fileType: 'zip', type: 'array', compression });
}
