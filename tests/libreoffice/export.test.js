// Opens the app's export in LibreOffice, which must be on the path as `soffice`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import fc from 'fast-check';
import JSZip from 'jszip';
import Papa from 'papaparse';
import { saveItemCodes } from '../../src/db/catalogue/itemCodes.js';
import { readExtraCodes } from '../../src/db/spreadsheets/exportReads.js';
import { COMMON_COLUMNS } from '../../src/rules/exportColumns.js';
import {
  buildArchive,
  buildExport,
} from '../../src/store/spreadsheets/exportFiles.js';
import {
  openImport,
  runImport,
} from '../../src/store/spreadsheets/importFiles.js';
import { anyItem } from '../support/awkwardItems.js';
import { comparedShop, presetOf } from '../support/countedShop.js';
import { loadWorkbook, readWorkbook } from '../support/readWorkbook.js';
import { stockShop } from '../support/shopData.js';
import { fullItem, readItemsOf, storedItems } from '../support/spreadsheets.js';
import { openShop, pickedFile } from '../support/testShop.js';

// Commas, quotes, UTF-8, cells as shown in US English, and a file for each sheet.
const CSV_AS_SHOWN =
  'csv:Text - txt - csv (StarCalc):44,34,76,1,,1033,false,true,true,false,false,-1';

const LONG_CODE = 'Q'.repeat(4096);
const ITEMS = [
  { name: '+56 9', price: 479, barcode: '0036000291452', sku: '1E5' },
  { name: '=1+1', price: 123450, barcode: '01\x1d21', sku: 'SKU_x0041_1' },
  { name: 'Cañería <½"> & 📦', price: 899000, notes: 'one\ntwo' },
  { name: 'Sin precio', barcode: LONG_CODE },
].map(fullItem);

const SHOWN = [
  ['Item', 'SKU', 'Barcode', 'Price', 'Quantity', 'Total', 'Notes'],
  ['+56 9', '1E5', '0036000291452', '4.79', '0.00', '0.00', ''],
  ['=1+1', 'SKU_x0041_1', '01\x1d21', '1,234.50', '9.25', '11,419.13', ''],
  ['Cañería <½"> & 📦', '', '', '8,990.00', '18.50', '166,315.00', 'one\ntwo'],
  ['Sin precio', '', LONG_CODE, '', '27.75', '', ''],
];

const folder = mkdtempSync(join(tmpdir(), 'stock-count-office-'));
const output = name => readFileSync(join(folder, 'out', name));
const shownRows = name =>
  Papa.parse(output(name).toString(), { delimiter: ',', skipEmptyLines: true })
    .data;

function convert(stem, bytes, format) {
  const path = join(folder, `${stem}.xlsx`);
  writeFileSync(path, bytes);
  // A profile of its own, so that it does not hand the file to a LibreOffice that is running.
  const profile = `-env:UserInstallation=${pathToFileURL(join(folder, 'profile'))}`;
  execFileSync(
    'soffice',
    [
      profile,
      '--headless',
      '--convert-to',
      format,
      '--outdir',
      join(folder, 'out'),
      path,
    ],
    {
      stdio: 'pipe',
      timeout: 120000,
      env: { ...process.env, LC_ALL: 'C.UTF-8' },
    },
  );
}

let shop;
let bytes;

before(async () => {
  shop = await openShop();
  const { inventoryId } = await stockShop(shop.db, ITEMS, {
    counted: ITEMS.length,
    name: "Ana's 06/01",
  });
  // What an import has read must leave no trace in the export.
  const other = readFileSync('tests/fixtures/import/saved-by-libreoffice.xlsx');
  await openImport(pickedFile('other.xlsx', other));
  const preset = presetOf(COMMON_COLUMNS, { totalsSheet: true });
  ({ bytes } = await buildExport(shop, { inventoryId, preset }));
});

after(() => rmSync(folder, { recursive: true }));

test('shows every value as the app does, and the same total', () => {
  convert('count', bytes, CSV_AS_SHOWN);
  assert.deepEqual(shownRows('count-Ana’s 06-01.csv'), SHOWN);
  assert.equal(
    Object.fromEntries(shownRows('count-Totals.csv')).Value,
    '177,734.13',
  );
});

test('opens a workbook from the zip of all data', async () => {
  const zip = await JSZip.loadAsync((await buildArchive(shop)).bytes);
  convert(
    'zipped',
    await zip.file(/^Ana/)[0].async('uint8array'),
    CSV_AS_SHOWN,
  );
  assert.deepEqual(shownRows('zipped-Ana’s 06-01.csv'), SHOWN);
});

// Without a window LibreOffice saves no frozen panes, so only the Jest tests check those.
test('saves it with the same cells, header and filter, and the app imports that', async () => {
  convert('saved', bytes, 'xlsx');
  const saved = output('saved.xlsx');
  const numbers = async file =>
    (await readWorkbook(file))[0].rows.map(row => row.slice(3, 6));
  assert.deepEqual(await numbers(saved), await numbers(bytes));
  const [sheet] = (await loadWorkbook(saved)).worksheets;
  assert.equal(sheet.getCell('A1').font.bold, true);
  assert.equal(sheet.autoFilter, 'A1:G5');
  assert.deepEqual(await readItemsOf(pickedFile('saved.xlsx', saved)), {
    items: ITEMS,
    errors: [],
  });
});

test('shows the differences, and their sums', async () => {
  const { build } = await comparedShop({
    stock: [
      { item: { name: 'Clavo', price: 123450 }, expected: 5000, counted: 3500 },
      { item: { name: 'Lija', price: 100 }, expected: 2000 },
    ],
  });
  const columns = ['item', 'expected', 'difference', 'differenceValue'];
  convert(
    'compared',
    (await build(columns, { totalsSheet: true })).bytes,
    CSV_AS_SHOWN,
  );
  assert.deepEqual(shownRows('compared-Bodega enero.csv').slice(1), [
    ['Clavo', '5', '-1.5', '-1,851.75'],
    ['Lija', '2', '', ''],
  ]);
  const totals = Object.fromEntries(shownRows('compared-Totals.csv'));
  assert.equal(totals['Value short'], '-1,851.75');
});

test('saves the catalogue’s file again, and importing that changes nothing', async () => {
  const items = [
    ...ITEMS,
    { name: 'Ceros', sku: '000' },
    { name: 'Sodio', sku: 'NA' },
    { name: 'Punto cero', barcode: '12345678.0' },
    // LibreOffice itself saves `_x0041` wrongly when a control character follows it.
    ...fc
      .sample(anyItem, { seed: 6, numRuns: 300 })
      .filter(item => !JSON.stringify(item).includes('_x0041')),
  ];
  const catalogue = await openShop({ decimals: 0 });
  const { db } = catalogue;
  const { itemIds } = await stockShop(db, items);
  await db.write(tx =>
    saveItemCodes(tx, [
      { itemId: itemIds[0], code: '0007', packSize: 12 },
      { itemId: itemIds[4], code: '10036000291459', packSize: null },
    ]),
  );
  const stored = async () => [
    await storedItems(catalogue),
    await db.read(tx => readExtraCodes(tx, () => {})),
  ];
  const untouched = await stored();

  const zip = await JSZip.loadAsync((await buildArchive(catalogue)).bytes);
  convert('again', await zip.file(/^Catalogue/)[0].async('uint8array'), 'xlsx');
  const source = await openImport(
    pickedFile('again.xlsx', output('again.xlsx')),
  );
  const { created, updated, errors } = await runImport(catalogue, source, {
    mapping: source.mapping,
    duplicateRule: 'update',
  });
  assert.deepEqual(await stored(), untouched);
  assert.deepEqual([created, updated, errors], [0, 0, []]);
});
