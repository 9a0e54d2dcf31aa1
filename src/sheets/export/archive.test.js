import JSZip from 'jszip';
import {
  comparedShop,
  countedShop,
  presetOf,
} from '../../../tests/support/countedShop.js';
import {
  loadWorkbook,
  readWorkbook,
} from '../../../tests/support/readWorkbook.js';
import { openShop, pickedFile } from '../../../tests/support/testShop.js';
import { saveItemCodes } from '../../db/catalogue/itemCodes.js';
import { deleteItem, updateItem } from '../../db/catalogue/itemWrites.js';
import {
  createInventory,
  deleteInventory,
} from '../../db/inventories/inventoryWrites.js';
import { readExtraCodes } from '../../db/spreadsheets/exportReads.js';
import { COLUMNS, COMMON_COLUMNS } from '../../rules/exportColumns.js';
import {
  buildArchive,
  buildExport,
} from '../../store/spreadsheets/exportFiles.js';
import { openImport, runImport } from '../../store/spreadsheets/importFiles.js';

/** Each workbook in the zip of all data, as `{ name, bytes, sheets }`. */
async function archivedFiles(shop, watch) {
  const archive = await buildArchive(shop, watch);
  const zip = await JSZip.loadAsync(archive.bytes, { checkCRC32: true });
  return Promise.all(
    zip.file(/./).map(async file => {
      const bytes = await file.async('uint8array');
      return { name: file.name, bytes, sheets: await readWorkbook(bytes) };
    }),
  );
}

afterEach(() => jest.restoreAllMocks());

test('the zip has the catalogue and a file for each inventory, even two with one name', async () => {
  const shop = await countedShop();
  await shop.db.write(tx => createInventory(tx, { name: 'Bodega enero' }));
  const files = await archivedFiles(shop);
  expect(
    files.map(({ name, sheets }) => [
      name.replace(/\d{4}-\d\d-\d\d/, 'DATE'),
      ...sheets.map(sheet => sheet.name),
    ]),
  ).toEqual([
    ['Catalogue DATE.xlsx', 'Catalogue'],
    ['Bodega enero DATE.xlsx', 'Bodega enero', 'Totals'],
    ['Bodega enero DATE (2).xlsx', 'Bodega enero', 'Totals'],
  ]);
  const tables = files.map(({ sheets }) => sheets[0].rows);
  expect(tables.map(rows => rows.length - 1).sort()).toEqual([0, 3, 4]);
  for (const [header] of tables) {
    expect(header).toHaveLength(COMMON_COLUMNS.length);
  }
});

test('the zip is named for today, and its files have the phone’s own time', async () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(180);
  const { name, mimeType, bytes } = await buildArchive(await openShop());
  expect(name).toMatch(/^Stock Count \d{4}-\d\d-\d\d\.zip$/);
  expect(mimeType).toBe('application/zip');
  // JSZip reads a zip's local time as UTC.
  const [{ date }] = (await JSZip.loadAsync(bytes)).file(/./);
  expect(Math.round((Date.now() - date) / 3600000)).toBe(3);
});

test('only an inventory that is compared has the differences’ columns', async () => {
  const files = await archivedFiles(await comparedShop({ stock: [] }));
  expect(
    Object.fromEntries(
      files.map(({ sheets: [{ name, rows }] }) => [name, rows[0].length]),
    ),
  ).toEqual({
    Catalogue: COMMON_COLUMNS.length,
    Caja: COMMON_COLUMNS.length,
    'Bodega enero': Object.keys(COLUMNS).length,
  });
});

test('an inventory that is deleted while the zip is built is left out', async () => {
  const shop = await countedShop();
  let deletion;
  const onProgress = () => {
    deletion ??= shop.db.write(tx => deleteInventory(tx, shop.inventoryId));
  };
  expect(await archivedFiles(shop, { onProgress })).toHaveLength(1);
});

describe('extra codes', () => {
  async function shopWithCodes() {
    const shop = await countedShop();
    const [hammer, acid, brush] = shop.itemIds;
    await shop.db.write(async tx => {
      await saveItemCodes(tx, [
        { itemId: hammer, code: '10036000291459', packSize: null },
        { itemId: hammer, code: '007', packSize: 1 },
        { itemId: hammer, code: 'removed', packSize: 1, deletedAt: 5 },
        { itemId: acid, code: 'CAJA-12', packSize: 12 },
        { itemId: brush, code: 'of a deleted item', packSize: 1 },
      ]);
      await deleteItem(tx, brush);
    });
    return shop;
  }

  test('are on a second sheet of the catalogue’s workbook, laid out like the first', async () => {
    const [{ bytes, sheets }] = await archivedFiles(await shopWithCodes());
    expect(sheets[1]).toEqual({
      name: 'Extra codes',
      rows: [
        ['Item', 'SKU', 'Barcode', 'Extra code', 'Pack size'],
        ['Ácido', null, null, 'CAJA-12', 12],
        ['Martillo', '1E5', '0036000291452', '007', 1],
        ['Martillo', '1E5', '0036000291452', '10036000291459', null],
      ],
    });
    const sheet = (await loadWorkbook(bytes)).worksheets[1];
    expect(sheet.getCell('E1').font.bold).toBe(true);
    expect(sheet.views[0].state).toBe('frozen');
    expect(['D2', 'E2'].map(at => sheet.getCell(at).numFmt)).toEqual([
      '@',
      '#,##0',
    ]);
  });

  test('are in no other workbook', async () => {
    const shop = await shopWithCodes();
    const [, count] = await archivedFiles(shop);
    const { bytes } = await buildExport(shop, {
      inventoryId: null,
      preset: presetOf(['barcode']),
    });
    const sheets = [...count.sheets, ...(await readWorkbook(bytes))];
    expect(sheets.map(sheet => sheet.name)).toEqual([
      'Bodega enero',
      'Totals',
      'Catalogue',
    ]);
  });

  test('come back when that workbook is imported, and change nothing where they were', async () => {
    const shop = await shopWithCodes();
    const [{ name, bytes, sheets }] = await archivedFiles(shop);
    const source = await openImport(pickedFile(name, bytes));
    const choices = { mapping: source.mapping, duplicateRule: 'update' };
    for (const importer of [shop, await openShop()]) {
      expect(await runImport(importer, source, choices)).toMatchObject({
        updated: 0,
        errors: [],
      });
      expect((await archivedFiles(importer))[0].sheets).toEqual(sheets);
    }
  });

  test('are each read once, when a slice ends among one item’s', async () => {
    const { db, itemIds } = await countedShop();
    const codes = Array.from({ length: 2100 }, (_, index) => ({
      itemId: itemIds[index % 3],
      code: `C${10000 + index}`,
      packSize: 1,
    }));
    await db.write(tx => saveItemCodes(tx, codes));
    await db.write(tx => updateItem(tx, itemIds[0], { name: '1 kg' }));
    const report = jest.fn();
    const rows = await db.read(tx => readExtraCodes(tx, report));
    expect(report.mock.calls).toEqual([[2000 / 2100], [1]]);
    expect(rows.map(row => row.extraCode).sort()).toEqual(
      codes.map(({ code }) => code),
    );
  });
});
