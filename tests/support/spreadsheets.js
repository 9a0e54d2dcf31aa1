import ExcelJS from 'exceljs';
import {
  openImport,
  prepareRows,
  runImport,
} from '../../src/store/spreadsheets/importFiles.js';
import { problemsOf } from '../../src/store/spreadsheets/importSummary.js';
import { stockShop } from './shopData.js';
import { openShop, pickedFile } from './testShop.js';

export const csvFile = (text, encoding) =>
  pickedFile('items.csv', new Uint8Array(Buffer.from(text, encoding)));

/** A workbook written by exceljs. A cell is a value, or `{ value, numFmt }`. */
export async function xlsxFile(rows, prepare = () => {}) {
  const workbook = new ExcelJS.Workbook();
  prepare(workbook);
  const sheet = workbook.addWorksheet('Items');
  rows.forEach((cells, row) =>
    cells.forEach((cell, column) =>
      Object.assign(
        sheet.getCell(row + 1, column + 1),
        cell?.numFmt ? cell : { value: cell },
      ),
    ),
  );
  return pickedFile(
    'items.xlsx',
    new Uint8Array(await workbook.xlsx.writeBuffer()),
  );
}

/** A file's items and `[row, code]` errors, read with the detected mapping. */
export async function readItemsOf(file, decimals = 2) {
  const source = await openImport(await file);
  const { rows, readItems } = prepareRows(source, source.mapping, { decimals });
  const read = readItems(rows);
  return {
    items: read.flatMap(({ item }) => item ?? []),
    errors: read.flatMap(problemsOf).map(({ row, code }) => [row, code]),
  };
}

export const fullItem = values => ({
  price: null,
  barcode: null,
  sku: null,
  notes: null,
  ...values,
});

export const storedItems = ({ db }) =>
  db.read(tx =>
    tx.all(
      `SELECT name, price, barcode, sku, notes FROM items WHERE deletedAt IS NULL
       ORDER BY name, barcode, sku, notes, price`,
    ),
  );

/** A shop with these items. Its `run` imports a file, or lines of CSV under `header`. */
export async function importingShop(header, items = [], options = {}) {
  const shop = await openShop(options);
  const { itemIds } = await stockShop(shop.db, items);
  async function run(lines, duplicateRule = 'update', controls = {}) {
    const file = Array.isArray(lines)
      ? csvFile([header, ...lines].join('\n'))
      : await lines;
    const source = await openImport(file, options);
    const choices = {
      mapping: source.mapping,
      duplicateRule,
      inventoryName: 'Till',
    };
    return runImport(shop, source, choices, controls);
  }
  return { ...shop, itemIds, run, items: () => storedItems(shop) };
}

/** The export and import functions, on the SheetJS code that runs where there is no Buffer. */
export function loadWithoutBuffer() {
  const { Buffer } = global;
  let loaded;
  jest.isolateModules(() => {
    global.Buffer = undefined;
    try {
      require('xlsx');
    } finally {
      global.Buffer = Buffer;
    }
    loaded = {
      ...require('../../src/store/spreadsheets/exportFiles.js'),
      ...require('../../src/store/spreadsheets/importFiles.js'),
      xlsx: require('xlsx'),
    };
  });
  return loaded;
}
