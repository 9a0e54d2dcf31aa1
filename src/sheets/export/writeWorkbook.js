import { CFB, utils, writeXLSX } from 'xlsx';
import { COLUMNS } from '../../rules/exportColumns.js';
import { AUTHOR } from '../author.js';
import { formatTable } from './cells.js';
import { addLayout } from './layout.js';
import { numberRepeats, sheetName } from './names.js';
import { splitReporter } from '../../rules/progress.js';
import { tableSheet } from './tableSheet.js';
import { totalsSheet } from './totalsSheet.js';
import { deflateParts } from './zips.js';

// CFB also lists the root, and a marker entry of its own.
const XML_PART = /\.(xml|rels)$/;

const describe = columns =>
  Object.fromEntries(columns.map(column => [column, COLUMNS[column]]));

const EXTRA_CODE_COLUMNS = {
  ...describe(['item', 'sku', 'barcode']),
  extraCode: { holds: 'code' },
  packSize: { holds: 'count' },
};

/** Each sheet as `{ title, cells, layout }`. */
async function sheetsOf(content, t, report) {
  const { title, rows, columns, money, totals, extraCodes = [] } = content;
  const tables = [{ title, rows, columns: describe(columns) }];
  if (extraCodes.length > 0) {
    tables.push({
      title: t('sheet.extraCodes'),
      rows: extraCodes,
      columns: EXTRA_CODE_COLUMNS,
    });
  }
  const reports = splitReporter(
    report,
    tables.map(() => 1),
  );
  const sheets = [];
  for (const table of tables) {
    const sheet = await tableSheet(table, {
      money,
      t,
      report: reports.shift(),
    });
    sheets.push({ title: table.title, ...sheet });
  }
  if (totals) {
    sheets.push({
      title: t('sheet.totals'),
      ...totalsSheet(totals, { money, t }),
    });
  }
  return sheets;
}

function workbookOf(sheets, t) {
  const workbook = utils.book_new();
  workbook.SSF = formatTable();
  workbook.Props = { Author: AUTHOR };
  workbook.Workbook = { Names: [] };
  const unique = numberRepeats();
  sheets.forEach(({ title, cells, layout }, index) => {
    const name = unique(sheetName(title, t('sheet.inventory')));
    utils.book_append_sheet(workbook, cells, name);
    if (layout.alignsRight) {
      workbook.Workbook.Names.push({
        Name: '_xlnm.Print_Titles',
        Sheet: index,
        Ref: `'${name}'!$1:$1`,
      });
    }
  });
  return workbook;
}

/** The bytes of each part of the file, by path. This is the one step that cannot pause. */
function writeParts(sheets, t) {
  // iPhone previews are reported to show only text that is in the shared string table.
  const file = writeXLSX(workbookOf(sheets, t), {
    type: 'buffer',
    bookSST: true,
  });
  const { FullPaths, FileIndex } = CFB.read(file, { type: 'array' });
  const [root] = FullPaths;
  const parts = new Map(
    FullPaths.map((path, index) => [
      path.slice(root.length),
      FileIndex[index].content,
    ]).filter(([path]) => XML_PART.test(path)),
  );
  addLayout(
    parts,
    sheets.map(sheet => sheet.layout),
  );
  return parts;
}

/**
 * The bytes of an .xlsx file. `content` is `{ title, rows, columns, money }`, with `totals` or
 * `extraCodes` for a second sheet. `t` translates, and `report` is from `createReporter`.
 */
export async function writeWorkbook(content, t, report) {
  const [filling, writing, deflating] = splitReporter(report, [1, 8, 11]);
  const sheets = await sheetsOf(content, t, filling);
  await writing(0, { mustPaint: true });
  return deflateParts(writeParts(sheets, t), deflating);
}
