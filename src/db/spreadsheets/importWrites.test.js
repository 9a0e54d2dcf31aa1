import { ean13, stockShop } from '../../../tests/support/shopData.js';
import {
  csvFile,
  fullItem,
  storedItems,
} from '../../../tests/support/spreadsheets.js';
import { openShop } from '../../../tests/support/testShop.js';
import { openImport, runImport } from '../../store/spreadsheets/importFiles.js';
import { findItemsByCode } from '../catalogue/itemReads.js';
import { deleteItem } from '../catalogue/itemWrites.js';
import { getRecord } from '../storage/tables.js';

const HEADER = 'name;price;barcode;sku;notes';
const UPC = '036000291452';
const manyLines = count =>
  Array.from({ length: count }, (_, i) => `Vela;1;${ean13(i)}`);

async function shopWith(items = [], options = {}) {
  const shop = await openShop(options);
  const { itemIds } = await stockShop(shop.db, items);
  const run = async (lines, duplicateRule = 'update', controls = {}) => {
    const source = await openImport(csvFile([HEADER, ...lines].join('\n')));
    return runImport(
      shop,
      source,
      { mapping: source.mapping, duplicateRule },
      controls,
    );
  };
  return { ...shop, itemIds, run, items: () => storedItems(shop) };
}

test('the summary counts each outcome and lists errors in row order', async () => {
  const shop = await shopWith([{ name: 'Old', sku: 'A' }], { decimals: 0 });
  expect(await shop.run(['New;12,5', ';1', 'Renamed;2;;A', 'Bad;x'])).toEqual({
    created: 1,
    updated: 1,
    skipped: 0,
    rounded: 1,
    errors: [
      { row: 3, code: 'nameRequired', params: {} },
      { row: 5, code: 'priceNotNumber', params: { value: 'x' } },
    ],
  });
});

test('an imported item is found by scanning its 300-character code', async () => {
  const shop = await shopWith();
  const code = 'Q-'.repeat(150);
  await shop.run([`Caja;;${code}`]);
  expect(await shop.db.read(tx => findItemsByCode(tx, code))).toMatchObject([
    { name: 'Caja' },
  ]);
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

  test('match by barcode before SKU', async () => {
    const shop = await shopWith([
      { name: 'A', barcode: UPC },
      { name: 'B', sku: 'S' },
    ]);
    await shop.run([`A2;;${UPC};S`]);
    expect((await shop.items()).map(item => item.name)).toEqual(['A2', 'B']);
  });

  test('take a new barcode through their SKU, and give up the old one', async () => {
    const shop = await shopWith([stored]);
    const summary = await shop.run([
      'Old;;NEW;FER-1',
      'Again;;NEW',
      `Other;;${UPC}`,
    ]);
    expect(summary).toMatchObject({ created: 1, updated: 2 });
  });

  test('are matched within the file, however far apart', async () => {
    const shop = await shopWith();
    const summary = await shop.run([
      ...manyLines(2500),
      `Last;2;${ean13(0)};S`,
      'Very last;;;S',
    ]);
    expect(summary).toMatchObject({ created: 2500, updated: 2 });
    expect((await shop.items()).at(-1)).toEqual(
      fullItem({ name: 'Very last', price: 200, barcode: ean13(0), sku: 'S' }),
    );
  });

  test('that share a barcode are told apart by SKU', async () => {
    const shop = await shopWith();
    const lines = Array.from(
      { length: 1200 },
      (_, i) => `Polera;;${UPC};T-${i}`,
    );
    expect(await shop.run(lines)).toMatchObject({ created: 1200, updated: 0 });
    expect(await shop.run(lines)).toMatchObject({ created: 0, updated: 1200 });
  });

  test('that share a barcode are a row error, unless the name tells them apart', async () => {
    const shop = await shopWith([
      { name: 'A', barcode: UPC },
      { name: 'B', barcode: UPC, sku: 'S' },
    ]);
    const { errors } = await shop.run([`C;9;${UPC}`, `B;5;${UPC}`]);
    expect(errors).toEqual([
      { row: 2, code: 'codeShared', params: { items: 2, value: UPC } },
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
    const source = await openImport(csvFile('sku;price\nA;1'));
    const choice = { mapping: source.mapping, duplicateRule: 'skip' };
    await expect(
      runImport(await openShop(), source, choice),
    ).rejects.toMatchObject({ code: 'nameColumnMissing' });
  });
});
