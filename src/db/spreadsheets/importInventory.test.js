import fc from 'fast-check';
import {
  csvFile,
  importingShop,
  xlsxFile,
} from '../../../tests/support/spreadsheets.js';
import { saveItemCodes } from '../catalogue/itemCodes.js';

const [A, B, CASE] = ['7805550001117', '7805550002220', '17805550001114'];
const TEA = { name: 'Tea', price: 200, barcode: A, sku: 'T-1', notes: null };

async function shopWith(items) {
  const shop = await importingShop('name;price;barcode;sku;stock', items, {
    asInventory: true,
  });
  const all = sql => shop.db.read(tx => tx.all(sql));
  const lines = async () =>
    (
      await all(`SELECT name, quantity / 1000.0, unitPriceSnapshot FROM countLines
        JOIN items ON items.id = itemId ORDER BY name`)
    ).map(Object.values);
  const inventories = () =>
    all(
      `SELECT name, status, units, value2 FROM inventories LEFT JOIN inventoryTotals ON inventoryId = id WHERE name = 'Till'`,
    );
  return { ...shop, lines, inventories };
}

test('a stock file becomes a closed inventory, creates unknown items, names unnamed ones and changes no other', async () => {
  const shop = await shopWith([TEA, { name: B, barcode: B, price: 700 }]);
  const file = [
    `TEA 20 BAGS;3;${A};10001;4`,
    `Oil;;${B};O-1;0`,
    'Wax;1;;;2,5',
    'Yarn;1;;;',
  ];
  expect(await shop.run(file)).toMatchObject({
    lines: 3,
    created: 2,
    updated: 1,
    errors: [],
  });
  expect(await shop.items()).toMatchObject([
    { name: 'Oil', price: 700, sku: null },
    TEA,
    { name: 'Wax' },
    { name: 'Yarn' },
  ]);
  expect(await shop.lines()).toEqual([
    ['Oil', 0, 700],
    ['Tea', 4, 300],
    ['Wax', 2.5, 100],
  ]);
  expect(await shop.inventories()).toEqual([
    { name: 'Till', status: 'closed', units: 6500, value2: 1450 },
  ]);
});

test('rows of one item add up, and rows of items that share a code do not', async () => {
  const shop = await shopWith([TEA]);
  await shop.run([
    ...[
      `Tea;;${A};;1`,
      `Tea;5;${A};;2`,
      `;6;${A};;4`,
      ';;;t-1;8',
      'Tea;;;;16',
      'Tea;;;T-1;32',
    ],
    ...[
      'Shirt S;;S;SH;1',
      'Shirt M;;M;SH;2',
      ';;M;;4',
      'Pot;1;;;1',
      'Pot;2;;;2',
    ],
  ]);
  expect(await shop.lines()).toEqual([
    ['Pot', 3, 100],
    ['Shirt M', 6, null],
    ['Shirt S', 1, null],
    ['Tea', 63, 500],
  ]);
});

test('a known code needs no name, and an unknown or shared one is listed', async () => {
  const shop = await shopWith([
    TEA,
    { name: 'Can', barcode: B },
    { name: 'Pack', barcode: B },
  ]);
  const { errors } = await shop.run(
    csvFile(`Código,Cantidad\n${A},1\nT-1,2\nZ,4\n${B},8`),
  );
  expect(errors).toMatchObject([
    { row: 4, code: 'unknownCodeNeedsName' },
    { row: 5, code: 'codeShared' },
  ]);
  expect(await shop.lines()).toEqual([['Tea', 3, 200]]);
});

test('a pack’s row counts its units, at the item’s price', async () => {
  const shop = await shopWith([TEA]);
  const [itemId] = shop.itemIds;
  await shop.db.write(tx =>
    saveItemCodes(tx, [
      { itemId, code: B, packSize: 6 },
      { itemId, code: CASE, packSize: null },
    ]),
  );
  const { errors } = await shop.run([
    `Six teas;10;${B};;2`,
    `Tea;;${A};;1`,
    `Case;;${CASE};;1`,
  ]);
  expect(errors).toMatchObject([{ row: 4, code: 'packSizeUnknown' }]);
  expect(await shop.lines()).toEqual([['Tea', 13, 200]]);
});

test.each([
  [
    ['1.250', '3'],
    ['stockAmbiguous', 3],
  ],
  [
    ['1.250', '0.000'],
    [1.25, 0],
  ],
  [
    ['1.250', '-2.5'],
    [1.25, 0],
  ],
  [
    ['1.250', '2,5'],
    [1250, 2.5],
  ],
  [
    ['1,250', '1,000,000'],
    [1250, 1000000],
  ],
  [
    ['1.250', '2.5', '2,5'],
    ['stockAmbiguous', 2.5, 2.5],
  ],
  [
    [1.25, 2.9999999997, '1.2500', '12 pcs', '1 200'],
    [1.25, 3, 1.25, 12, 1200],
  ],
  [
    ['N/A', 'many', '2 boxes', '0.0001', A],
    [
      undefined,
      'stockNotNumber',
      'stockNotNumber',
      'quantityDecimals',
      'quantityTooLarge',
    ],
  ],
])('the quantities %j are %j', async (cells, expected) => {
  const shop = await shopWith([]);
  const { errors } = await shop.run(
    xlsxFile([['Name', 'Qty'], ...cells.map((cell, i) => [`x${i}`, cell])]),
  );
  const quantities = Object.fromEntries(await shop.lines());
  expect(
    cells.map(
      (_, i) =>
        quantities[`x${i}`] ?? errors.find(({ row }) => row === i + 2)?.code,
    ),
  ).toEqual(expected);
});

test('negative stock becomes 0 and is listed', async () => {
  const shop = await shopWith([]);
  const { negative, errors } = await shop.run([
    'A;;;;-3',
    'B;;;;(2)',
    'C;;;;-0',
  ]);
  expect(errors).toEqual([]);
  expect(negative).toMatchObject([
    { row: 2, column: 'stock', params: { value: '-3' } },
    { row: 3 },
  ]);
  expect((await shop.lines()).map(([, quantity]) => quantity)).toEqual([
    0, 0, 0,
  ]);
});

test('a sum of over seven digits is a row error', async () => {
  const shop = await shopWith([]);
  const { errors } = await shop.run(['A;;;;9999999', 'A;;;;1']);
  expect(errors).toMatchObject([
    { row: 3, column: 'stock', code: 'quantityTooLarge' },
  ]);
  expect(await shop.lines()).toEqual([['A', 9999999, null]]);
});

test('no inventory is left by a file with no quantities, too large a value, or Cancel', async () => {
  const shop = await shopWith([TEA]);
  expect(await shop.run(['Tea;;;;'])).toMatchObject({ lines: 0 });
  await expect(shop.run(csvFile('name;price\nA;1'))).rejects.toThrow(
    'quantityColumnMissing',
  );
  await expect(shop.run(['Gold;9999999;;;9999999'])).rejects.toThrow(
    'valueTooLarge',
  );
  let progress = 0;
  const controls = {
    onProgress: fraction => (progress = fraction),
    isCancelled: () => progress === 1,
  };
  await expect(shop.run(['Wax;;;;1'], undefined, controls)).rejects.toThrow(
    'importCancelled',
  );
  expect([await shop.inventories(), await shop.items()]).toEqual([[], [TEA]]);
});

test('each line is the sum of its item’s rows, however they name it', () => {
  const items = [0, 1, 2].map(i => ({
    name: `N${i}`,
    barcode: `B${i}`,
    sku: `S${i}`,
  }));
  const anyRow = fc.record({
    item: fc.constantFrom(...items),
    fields: fc.subarray(['name', 'barcode', 'sku'], { minLength: 1 }),
    price: fc.constantFrom('', 1, 2),
    quantity: fc.nat(99),
  });
  const property = fc.asyncProperty(
    fc.array(anyRow, { minLength: 1 }),
    async rows => {
      const shop = await shopWith(items);
      const sums = {};
      await shop.run(
        rows.map(({ item, fields, price, quantity }) => {
          sums[item.name] = (sums[item.name] ?? 0) + quantity;
          const cell = field => (fields.includes(field) ? item[field] : '');
          return [
            cell('name'),
            price,
            cell('barcode'),
            cell('sku'),
            quantity,
          ].join(';');
        }),
      );
      expect(Object.fromEntries(await shop.lines())).toEqual(sums);
      expect(await shop.items()).toHaveLength(3);
    },
  );
  return fc.assert(property, { seed: 13, numRuns: 50 });
});
