import { ean13 } from '../../../tests/support/shopData.js';
import {
  csvFile,
  importingShop,
  xlsxFile,
} from '../../../tests/support/spreadsheets.js';
import { findMatches } from '../catalogue/codeLookup.js';
import { saveItemCodes } from '../catalogue/itemCodes.js';
import { deleteItem } from '../catalogue/itemWrites.js';
import { getRecord } from '../storage/tables.js';

const UPC = '036000291452';
const [A, B, C] = ['7805550001117', '7805550002220', '7801234567894'];
const CASE = '17805550001114';
const NOTHING = { created: 0, updated: 0, errors: [] };
const manyLines = count =>
  Array.from({ length: count }, (_, i) => `Vela;1;${ean13(i)}`);
const shopWith = (...args) =>
  importingShop('name;price;barcode;sku;notes', ...args);

const scan = async (shop, code) =>
  (await shop.db.read(tx => findMatches(tx, code))).map(
    ({ item, packSize }) => [item.name, packSize],
  );

test('the summary counts each outcome and remark, and lists errors in row order', async () => {
  const shop = await shopWith([{ name: 'Old', sku: 'A' }, { name: 'Same' }], {
    decimals: 0,
  });
  const lines = [
    'New;12,5',
    ';1',
    'Renamed;2;;A',
    'Bad;1x',
    'Same',
    'Same',
    `Cheese;variable;;;${'n'.repeat(2100)}`,
  ];
  expect(await shop.run(lines)).toMatchObject({
    created: 3,
    updated: 1,
    unchanged: 1,
    repeated: 1,
    skipped: 0,
    rounded: 1,
    priceless: 1,
    cut: 1,
    errors: [
      { row: 3, column: 'name', code: 'nameRequired' },
      { row: 5, column: 'price', code: 'priceNotNumber', kept: true },
    ],
  });
});

test('an imported item is found by scanning its 300-character code', async () => {
  const shop = await shopWith();
  const code = 'Q-'.repeat(150);
  await shop.run([`Caja;;${code}`]);
  expect(await scan(shop, code)).toEqual([['Caja', 1]]);
});

describe('duplicates', () => {
  const stored = {
    name: 'Old',
    price: 100,
    barcode: UPC,
    sku: 'FER-1',
    notes: 'Keep',
  };

  test.each([
    `New;;${UPC}`,
    `New;;0${UPC}`,
    `New;;${UPC.slice(1)};fer-1`,
    'New;;;fer-1',
  ])(
    '%s updates the name and keeps the stored codes, price and notes',
    async line => {
      const shop = await shopWith([stored]);
      expect(await shop.run([line])).toMatchObject({ created: 0, updated: 1 });
      expect(await shop.items()).toEqual([{ ...stored, name: 'New' }]);
    },
  );

  test('are left alone when skipped', async () => {
    const shop = await shopWith([stored]);
    expect(await shop.run([`New;1234,567;${UPC}`], 'skip')).toMatchObject({
      skipped: 1,
      rounded: 0,
    });
    expect(await shop.items()).toEqual([stored]);
  });

  test('that share a barcode are told apart by SKU', async () => {
    const shop = await shopWith();
    const lines = Array.from(
      { length: 1200 },
      (_, i) => `Polera;;${UPC};T-${i}`,
    );
    expect(await shop.run(lines)).toMatchObject({ created: 1200, updated: 0 });
    expect(await shop.run(lines)).toMatchObject(NOTHING);
  });

  test('that share a barcode are a row error, unless the name tells them apart', async () => {
    const shop = await shopWith([
      { name: 'A', barcode: UPC },
      { name: 'B', barcode: UPC, sku: 'S' },
    ]);
    const { errors } = await shop.run([`C;9;${UPC}`, `B;5;${UPC}`]);
    expect(errors).toMatchObject([
      {
        row: 2,
        column: 'barcode',
        code: 'codeShared',
        params: { items: 2, value: UPC },
      },
    ]);
    expect((await shop.items()).map(item => item.price)).toEqual([null, 500]);
  });

  test('are never made of barcode 0, short codes or deleted items', async () => {
    const shop = await shopWith([stored]);
    await shop.db.write(tx => deleteItem(tx, shop.itemIds[0]));
    const lines = ['A;;0', 'B;;0', 'C;;001', 'D;;1', `E;;${UPC}`];
    expect(await shop.run(lines)).toMatchObject({ created: 5, updated: 0 });
  });

  test('are stamped for sync only in the fields that changed', async () => {
    const shop = await shopWith([stored]);
    const record = () =>
      shop.db.read(tx => getRecord(tx, 'items', shop.itemIds[0]));
    const before = await record();
    await shop.run([`Old;1;${UPC}`]);
    expect(await record()).toEqual(before);
    await shop.run([`Old;2;${UPC}`]);
    const { stamps, version } = await record();
    expect(version).toBe(before.version + 1);
    expect(
      Object.keys(stamps).filter(
        field => stamps[field] !== before.stamps[field],
      ),
    ).toEqual(['price']);
  });
});

describe('extra codes', () => {
  test.each([
    [
      'two rows, however far apart',
      [`Tea;2;${A};T`, ...manyLines(1100), `Tea;2;${B};T`],
    ],
    ['one cell', [`Tea;2;${A},${B}`]],
    ['two columns', csvFile(`Item,UPC,EAN\nTea,${A},${B}`)],
  ])('come from %s, once', async (_, file) => {
    const shop = await shopWith();
    await shop.run(file);
    expect([await scan(shop, A), await scan(shop, B)]).toEqual([
      [['Tea', 1]],
      [['Tea', 1]],
    ]);
    expect(
      (await shop.items()).filter(item => item.name === 'Tea'),
    ).toHaveLength(1);
    expect(await shop.run(file)).toMatchObject(NOTHING);
  });

  test('find the item to update, whose barcode stays', async () => {
    const shop = await shopWith();
    await shop.run([`Tea;2;${A} ${B} ${CASE}`]);
    expect(await shop.run([`Green tea;3;${B}`])).toMatchObject({
      created: 0,
      updated: 1,
    });
    expect(await shop.items()).toMatchObject([
      { name: 'Green tea', barcode: A },
    ]);
    expect(await scan(shop, CASE)).toEqual([['Green tea', null]]);
    expect(
      await shop.run([`Green tea;3;${A}`, `Green tea;3;${B}`]),
    ).toMatchObject(NOTHING);
  });

  test('keep a replaced barcode, unless the file gives it to another item', async () => {
    const shop = await shopWith([{ name: 'Tea', barcode: A, sku: 'T' }]);
    await shop.run([`Tea;;${B};T`]);
    await shop.run([`Tea;;${C};T`, `Jam;;${B};J`]);
    expect((await shop.items()).map(item => item.barcode)).toEqual([B, C]);
    expect([await scan(shop, A), await scan(shop, B)]).toEqual([
      [['Tea', 1]],
      [['Jam', 1]],
    ]);
  });

  test('of a pack give its item neither the pack’s name nor its price', async () => {
    const shop = await shopWith([{ name: 'Can', price: 100, barcode: A }]);
    await shop.db.write(tx =>
      saveItemCodes(tx, [{ itemId: shop.itemIds[0], code: B, packSize: 6 }]),
    );
    expect(await shop.run([`Six-pack;5;${B}`])).toMatchObject(NOTHING);
  });

  test('come back from their own sheet, with their pack sizes', async () => {
    const fileWith = size =>
      xlsxFile(
        [
          ['Item', 'SKU', 'Barcode', 'Extra code', 'Pack size'],
          ['Can', null, A, B, size],
          ['Old name', null, A, CASE, null],
          ['Pot', null, null, 'NA', 1],
          ['Gone', null, null, C, 1],
        ],
        workbook =>
          workbook
            .addWorksheet('Catalogue')
            .addRows([['Item', 'SKU', 'Barcode'], ['Can', null, A], ['Pot']]),
      );
    const shop = await shopWith();
    const errors = [{ sheet: 'Items', row: 5, code: 'codeWithoutItem' }];
    expect(await shop.run(fileWith(6))).toMatchObject({ created: 2, errors });
    expect(await shop.run(fileWith(6))).toMatchObject({ ...NOTHING, errors });
    expect(await shop.run(fileWith(8))).toMatchObject({
      created: 0,
      updated: 1,
    });
    expect([
      await scan(shop, B),
      await scan(shop, CASE),
      await scan(shop, 'NA'),
    ]).toEqual([[['Can', 8]], [['Can', null]], [['Pot', 1]]]);
  });
});

test.each([
  ['update', 200],
  ['skip', 900],
])('with the rule %s, unnamed items take their names', async (rule, price) => {
  const shop = await shopWith([
    { name: A, barcode: A, price: 900 },
    { name: 'J-1', barcode: 'J-1' },
  ]);
  expect(await shop.run([`Tea;2;${A}`, `Jam;3;${B};J-1`], rule)).toMatchObject({
    created: 0,
    updated: 2,
  });
  expect(await shop.items()).toMatchObject([
    { name: 'Jam', price: 300, sku: 'J-1' },
    { name: 'Tea', price, barcode: A },
  ]);
  expect(await scan(shop, B)).toEqual([['Jam', 1]]);
  expect(await shop.run([`${A};;${A}`])).toMatchObject(NOTHING);
});

test('cells that say just what is stored change nothing, however they would be tidied', async () => {
  const items = [
    { name: 'Zeros', sku: '000' },
    { name: 'Sodium', sku: 'NA', notes: '<b>Salt</b>\r\n&amp;' },
    { name: 'Point', barcode: '12345678.0' },
    { name: 'Pair', barcode: `${A},${B}` },
    { name: 'Power', barcode: '7.8E+12' },
    { name: 'Total', price: 479 },
    { name: 'Tea', price: 479 },
    { name: 'Tea', price: 499 },
  ];
  const shop = await shopWith(items, { decimals: 0 });
  const lines = items.map(
    ({ name, price, barcode = '', sku = '', notes = '' }) =>
      [name, price ? price / 100 : '', barcode, sku, `"${notes}"`].join(';'),
  );
  expect(await shop.run(lines)).toMatchObject({
    ...NOTHING,
    unchanged: 8,
    rounded: 0,
  });
  expect(await shop.run(['Other;;;NA'])).toMatchObject({ created: 1 });
});

test('a renamed item keeps a price that only rounding would change', async () => {
  const shop = await shopWith([{ name: 'Tea', price: 479, barcode: A }], {
    decimals: 0,
  });
  expect(await shop.run([`Green tea;4.79;${A}`])).toMatchObject({
    updated: 1,
    rounded: 0,
  });
  expect(await shop.items()).toMatchObject([{ name: 'Green tea', price: 479 }]);
});

describe('an import lands whole or not at all', () => {
  test.each([0, 0.4, 1])(
    'cancelled at %d, it changes nothing',
    async moment => {
      const shop = await shopWith([{ name: 'Old', barcode: ean13(0) }]);
      const before = await shop.items();
      let cancelled = false;
      const controls = {
        // From a timer, as a tap arrives: the import must leave room for it.
        onProgress: fraction =>
          setTimeout(() => (cancelled = fraction >= moment)),
        isCancelled: () => cancelled,
      };
      await expect(
        shop.run(manyLines(2500), 'update', controls),
      ).rejects.toMatchObject({ code: 'importCancelled' });
      expect(await shop.items()).toEqual(before);
    },
  );

  test('when the disk fills, it says so and changes nothing', async () => {
    const shop = await shopWith();
    await shop.db.read(tx => tx.all('PRAGMA max_page_count = 250'));
    await expect(shop.run(manyLines(5000))).rejects.toMatchObject({
      code: 'diskFull',
    });
    expect(await shop.items()).toEqual([]);
  });

  test('with no column for the name, it does not start', async () => {
    const shop = await shopWith();
    await expect(shop.run(csvFile('sku;price\nA;1'))).rejects.toMatchObject({
      code: 'nameColumnMissing',
    });
  });
});
