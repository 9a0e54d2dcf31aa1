import fc from 'fast-check';
import { readWorkbook } from '../../tests/support/readWorkbook.js';
import { stockShop } from '../../tests/support/shopData.js';
import {
  fullItem,
  loadWithoutBuffer,
  storedItems,
} from '../../tests/support/spreadsheets.js';
import { openShop, pickedFile } from '../../tests/support/testShop.js';
import { setLocale, t } from '../i18n/index.js';
import { cleanCode } from '../rules/codes.js';
import { EXPORT_COLUMNS } from '../rules/exportPreset.js';
import { MAX_PRICE } from '../rules/limits.js';
import { cleanText } from '../rules/text.js';
import * as exportFiles from '../store/spreadsheets/exportFiles.js';
import * as importFiles from '../store/spreadsheets/importFiles.js';
import { writeWorkbook } from './export/writeWorkbook.js';

const withBuffer = { ...exportFiles, ...importFiles };
const withoutBuffer = loadWithoutBuffer();

const PIECES = [
  ...' \t\n\r\x0b\x1d\x01\u00a0\u2028\ufeff\uffff<>&"\'=+@-_0ñ€漢📦',
  ...[
    '\r\n',
    '_x0041',
    '_x000d_',
    '_x005F_',
    '&amp;',
    '&#243;',
    '<![CDATA[',
    ']]>',
    '</t>',
  ],
  ...['7.8E+12', '#N/A', 'Total', 'Item', '$&', 'N/A'],
];
const awkward = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 6 })
  .map(parts => parts.join(''));
const anyItem = fc.record({
  name: awkward.map(text => cleanText(text) ?? 'x'),
  price: fc.option(fc.integer({ min: 0, max: MAX_PRICE })),
  barcode: awkward.map(text => cleanCode(text)),
  sku: awkward.map(text => cleanCode(text)),
  notes: awkward.map(cleanText),
});
const anyItems = fc.array(anyItem, { minLength: 1, maxLength: 8 });

async function exportCatalogue(app, items, order) {
  const shop = await openShop();
  await stockShop(shop.db, items);
  const preset = { order, off: [] };
  return {
    shop,
    ...(await app.buildExport(shop, { inventoryId: null, preset })),
  };
}

async function expectToImportBack(app, items, order) {
  const { shop, name, bytes } = await exportCatalogue(app, items, order);
  const source = await app.openImport(pickedFile(name, bytes));
  const other = await openShop();
  await app.runImport(other, source, {
    mapping: source.mapping,
    duplicateRule: 'update',
  });
  expect(await storedItems(other)).toEqual(await storedItems(shop));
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
      await expectToImportBack(app, items, EXPORT_COLUMNS);
    },
  );

  test('any columns in any order hold exactly what is stored', () => {
    const anyColumns = fc.shuffledSubarray(EXPORT_COLUMNS, { minLength: 1 });
    const property = fc.asyncProperty(
      anyItems,
      anyColumns,
      async (items, order) => {
        const { shop, bytes } = await exportCatalogue(app, items, order);
        const { rows } = await app.previewExport(
          shop,
          { inventoryId: null },
          items.length,
        );
        const expected = rows.map(row =>
          order.map(column =>
            column === 'price' && row.price ? row.price / 100 : row[column],
          ),
        );
        while (expected.at(-1)?.every(value => value === null)) {
          expected.pop();
        }
        const [sheet] = await readWorkbook(bytes);
        expect(sheet.rows).toEqual([
          order.map(column => t(`columns.${column}`)),
          ...expected,
        ]);
      },
    );
    return fc.assert(property, { seed: 4, numRuns: 60 });
  });

  test('the catalogue imports back as itself, in any column order', () => {
    const anyOrder = fc.shuffledSubarray(EXPORT_COLUMNS, {
      minLength: EXPORT_COLUMNS.length,
    });
    const property = fc.asyncProperty(anyItems, anyOrder, (items, order) =>
      expectToImportBack(app, items, order),
    );
    return fc.assert(property, { seed: 5, numRuns: 60 });
  });
});

test('a Spanish export imports back as itself, twins and all', () => {
  setLocale({ languageTag: 'es-CL', languageCodes: ['es'] });
  const items = [
    { name: 'Té', price: 479, barcode: '96385074', notes: 'Verde' },
    { name: 'Té negro', barcode: '96385074' },
    { name: 'Vela', sku: '0042' },
  ];
  return expectToImportBack(withBuffer, items, [...EXPORT_COLUMNS].reverse());
});

test('half an emoji at the end of a name leaves a file that opens', async () => {
  const content = {
    title: 'Caja \ud83d',
    rows: [{ item: 'Caja \ud83d' }],
    columns: ['item'],
    money: { decimals: 2 },
  };
  expect(await readWorkbook(writeWorkbook(content, t))).toEqual([
    { name: 'Caja \ufffd', rows: [['Item'], ['Caja \ufffd']] },
  ]);
});
