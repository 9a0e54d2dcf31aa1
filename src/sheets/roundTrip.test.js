import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { anyItem } from '../../tests/support/awkwardItems.js';
import { comparedShop, presetOf } from '../../tests/support/countedShop.js';
import { readWorkbook } from '../../tests/support/readWorkbook.js';
import { stockShop } from '../../tests/support/shopData.js';
import {
  fullItem,
  loadWithoutBuffer,
  storedItems,
} from '../../tests/support/spreadsheets.js';
import { openShop, pickedFile } from '../../tests/support/testShop.js';
import {
  listDifferences,
  sumDifferences,
} from '../db/inventories/differences.js';
import { getInventory } from '../db/inventories/inventoryReads.js';
import { getRecords } from '../db/storage/tables.js';
import { setLocale, t } from '../i18n/index.js';
import { COLUMNS, COMMON_COLUMNS, compares } from '../rules/exportColumns.js';
import { lineTotal } from '../rules/money.js';
import * as exportFiles from '../store/spreadsheets/exportFiles.js';
import * as importFiles from '../store/spreadsheets/importFiles.js';
import { writeWorkbook } from './export/writeWorkbook.js';

const withBuffer = { ...exportFiles, ...importFiles };
const withoutBuffer = loadWithoutBuffer();

const anyItems = fc.array(anyItem, { minLength: 1, maxLength: 8 });

const anyDecimals = fc.constantFrom(0, 1, 2);
const anyQuantity = fc.option(
  fc.oneof(
    fc.nat(5).map(units => units * 1000),
    fc.nat(99999),
  ),
  { freq: 3 },
);
const anyStocktake = fc.record({
  decimals: anyDecimals,
  stock: fc.array(
    fc.record({
      item: anyItem,
      expected: anyQuantity,
      counted: anyQuantity,
      isDeleted: fc.boolean(),
    }),
    { maxLength: 8 },
  ),
});
const anyOtherFile = fc
  .constantFrom(
    'saved-by-libreoffice.xlsx',
    'number-cells.xlsx',
    'rich-text.xlsx',
  )
  .map(name => pickedFile(name, readFileSync(`tests/fixtures/import/${name}`)));

/** In no particular order. A reader cannot tell a blank last row from no row. */
const filledRows = rows =>
  rows
    .filter(row => row.some(value => value !== null))
    .map(row => JSON.stringify(row))
    .sort();

/** Each item's row and the inventory's figures, through the reads that the screens use. */
function readScreens({ db, settings, inventoryId, baselineId, itemIds }) {
  const { decimals } = settings.get().money;
  const comparison = { inventoryId, baselineId, decimals };
  const money = amount => amount && amount / 100;
  const units = quantity => quantity && quantity / 1000;
  return db.read(async tx => {
    const compared = await listDifferences(tx, comparison, { limit: 100 });
    const items = await getRecords(tx, 'items', itemIds);
    const rows = itemIds.map(id => {
      const item = items.get(id);
      const {
        quantity = null,
        expected = 0,
        difference = null,
        differenceValue = null,
      } = compared.find(row => row.id === id) ?? {};
      const hasTotal = quantity !== null && item.price !== null;
      return {
        ...item,
        item: item.name,
        isDeleted: item.deletedAt !== null,
        price: money(item.price),
        quantity: units(quantity),
        total: hasTotal
          ? money(lineTotal(quantity, item.price, decimals))
          : null,
        expected: units(expected),
        difference: units(difference),
        differenceValue: money(differenceValue),
      };
    });
    const inventory = await getInventory(tx, inventoryId);
    const { over, short, notCounted } = await sumDifferences(tx, comparison);
    const figures = {
      'Products counted': inventory.products,
      Units: units(inventory.units),
      Value: money(inventory[`value${decimals}`]),
      'Units over': units(over.units),
      'Value over': money(over.value),
      'Units short': 0 - units(short.units),
      'Value short': 0 - money(short.value),
      'Expected items not counted': notCounted,
    };
    return { rows, figures };
  });
}

async function exportCatalogue(app, items, order, decimals) {
  const shop = await openShop({ decimals });
  await stockShop(shop.db, items);
  const preset = presetOf(order);
  return {
    shop,
    ...(await app.buildExport(shop, { inventoryId: null, preset })),
  };
}

/** The file changes nothing in the shop that it came from, and makes the same items in an empty one. */
async function expectToImportBack(app, ...catalogue) {
  const { shop, name, bytes } = await exportCatalogue(app, ...catalogue);
  const items = await storedItems(shop);
  const source = await app.openImport(pickedFile(name, bytes));
  const choices = { mapping: source.mapping, duplicateRule: 'update' };
  expect(await app.runImport(shop, source, choices)).toMatchObject({
    created: 0,
    updated: 0,
    errors: [],
  });
  expect(await storedItems(shop)).toEqual(items);
  const other = await openShop();
  await app.runImport(other, source, choices);
  expect(await storedItems(other)).toEqual(items);
}

afterEach(() => setLocale({ languageTag: 'en', languageCodes: ['en'] }));

test('SheetJS really takes its other paths when Buffer is hidden', () => {
  const { utils, write } = withoutBuffer.xlsx;
  const bytes = write(utils.book_new(utils.aoa_to_sheet([[1]])), {
    type: 'buffer',
  });
  expect(Buffer.isBuffer(bytes)).toBe(false);
});

describe.each([
  ['with Buffer', withBuffer],
  ['without Buffer', withoutBuffer],
])('%s', (_, app) => {
  test.each([
    ['barcode', '0036000291452'],
    ['barcode', 'Q'.repeat(4096)],
    ['barcode', `${'Q\r\n'.repeat(1365)}Q`],
    ['barcode', '01\x1d21\x0b7'],
    ['barcode', " '7801234567894 "],
    ['sku', '1E5'],
    ['sku', 'SKU_x0041_1'],
    ['sku', '_x0041_x0042_'],
    ['name', '=1+1'],
    ['name', '+56 9'],
    ['name', '@x'],
    ['name', 'Caja \uffff'],
    ['notes', 'one\ntwo'],
  ])(
    'awkward %s number %# stays the same text, read by exceljs or imported',
    async (field, text) => {
      const items = [fullItem({ name: 'x', [field]: text })];
      const { bytes } = await exportCatalogue(app, items, [
        field === 'name' ? 'item' : field,
      ]);
      expect((await readWorkbook(bytes))[0].rows[1]).toEqual([text]);
      await expectToImportBack(app, items, COMMON_COLUMNS);
    },
  );

  test('any count’s file holds the screens’ values, whatever was imported before', () => {
    const property = fc.asyncProperty(
      anyStocktake,
      fc.shuffledSubarray(Object.keys(COLUMNS), { minLength: 1 }),
      fc.boolean(),
      anyOtherFile,
      async (stocktake, order, includeNotCounted, otherFile) => {
        const shop = await comparedShop(stocktake);
        await app.openImport(otherFile);
        const preset = presetOf(order, {
          includeNotCounted,
          totalsSheet: true,
        });
        const choice = { inventoryId: shop.inventoryId, preset };
        const { bytes } = await app.buildExport(shop, choice);
        const [table, totals] = await readWorkbook(bytes);

        const { rows, figures } = await readScreens(shop);
        const wanted = rows
          .filter(
            row =>
              row.quantity !== null ||
              (includeNotCounted && !row.isDeleted) ||
              (order.some(compares) && row.expected > 0),
          )
          .map(row => order.map(column => row[column]));
        const [header, ...written] = table.rows;
        expect(header).toEqual(order.map(column => t(`columns.${column}`)));
        expect(filledRows(written)).toEqual(filledRows(wanted));
        expect(Object.fromEntries(totals.rows)).toMatchObject(figures);
        expect(await app.previewExport(shop, choice, 0)).toMatchObject({
          rowCount: wanted.length,
        });
      },
    );
    return fc.assert(property, { seed: 4, numRuns: 40 });
  });

  test('any catalogue imports back as itself, whatever was imported before', () => {
    const property = fc.asyncProperty(
      anyItems,
      fc.shuffledSubarray(COMMON_COLUMNS, { minLength: COMMON_COLUMNS.length }),
      anyDecimals,
      anyOtherFile,
      async (items, order, decimals, otherFile) => {
        await app.openImport(otherFile);
        await expectToImportBack(app, items, order, decimals);
      },
    );
    return fc.assert(property, { seed: 5, numRuns: 40 });
  });
});

test('a Spanish export imports back as itself, twins and all', () => {
  setLocale({ languageTag: 'es-CL', languageCodes: ['es'] });
  const items = [
    { name: 'Té', price: 479, barcode: '96385074', notes: 'Verde' },
    { name: 'Té negro', barcode: '96385074' },
    { name: 'Vela', sku: '0042' },
  ];
  return expectToImportBack(withBuffer, items, [...COMMON_COLUMNS].reverse());
});

test('half an emoji at the end of a name leaves a file that opens', async () => {
  const content = {
    title: 'Caja \ud83d',
    rows: [{ item: 'Caja \ud83d' }],
    columns: ['item'],
    money: { decimals: 2 },
  };
  expect(await readWorkbook(await writeWorkbook(content, t, () => {}))).toEqual(
    [{ name: 'Caja \ufffd', rows: [['Item'], ['Caja \ufffd']] }],
  );
});
