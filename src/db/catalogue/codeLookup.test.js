import { stockShop } from '../../../tests/support/shopData.js';
import { openTestDatabase } from '../../../tests/support/testDatabase.js';
import { cleanCode } from '../../rules/codes.js';
import { lookUpInCount, savePick } from '../count/codePicks.js';
import { countNewItem, linkCode, removeLine } from '../count/countWrites.js';
import { createInventory } from '../inventories/inventoryWrites.js';
import { lookUpCode } from './codeLookup.js';
import { saveItemCodes } from './itemCodes.js';
import { findBarcodeOwner, listItems } from './itemReads.js';
import { deleteItem } from './itemWrites.js';
import { refreshSearchBlocks } from './searchBlocks.js';

/** A shop whose items are named A, B and so on. `more` is an item's `[code, packSize]` pairs. */
async function shopOf(...items) {
  const db = await openTestDatabase();
  const { inventoryId, itemIds } = await stockShop(
    db,
    items.map(({ more, ...item }, i) => ({ name: 'ABCD'[i], ...item })),
    { counted: items.length },
  );
  const run = (work, ...args) => db.write(tx => work(tx, ...args));
  await run(
    saveItemCodes,
    items.flatMap(({ more = [] }, i) =>
      more.map(([code, packSize]) => ({ itemId: itemIds[i], code, packSize })),
    ),
  );
  await refreshSearchBlocks(db);
  const scan = code => run(lookUpInCount, inventoryId, cleanCode(code));
  const names = async code => (await scan(code)).matches.map(m => m.item.name);
  return { run, scan, names, inventoryId, itemIds };
}

const EAN = '7805550001117';
const CASE = '17805550001114';

describe.each([
  ['036000291452', '0036000291452'],
  ['01234565', '012345000065'],
  ['01234565', '0012345000065'],
  ['36000291452', '036000291452'],
  ['DR5951', ']C1DR5951'],
  ['10AB\x1d2112', '10AB2112'],
  [`10L42\x1d010${EAN}`, `10L42010${EAN}`],
  ['fer-0012', 'FER-0012'],
  ['ABC', 'ABC\r\n'],
  [EAN, '01078055500011171727063010L42'],
  [EAN, `]d2010${EAN}21SN9\x1d3103000750`],
  ['010780555000111710L42', '010780555000111710L43'],
  [EAN, 'https://example.com/01/07805550001117/10/L42'],
  [EAN, '7 805550 001117'],
  ['036000291452', '0-36000-29145-2'],
  ['96385074', '9638 5074'],
  ['978-1-234-56789-7', '9781234567897'],
  ['123456789X', '9781234567897'],
  ['1-234-56789-x', '9781234567897'],
  ['0306406152', '9780306406157'],
  ['1404490183', '9781404490185'],
  ['9771234567003', '977123456700303'],
  ['123456789X', '9781234567897 51299'],
  ['036000291452', '03600029145200111'],
  ['71234500067', '712345000675'],
  ['0071234500067', '0712345000675'],
  ['3600029145', '036000291452'],
  ['780555000111', EAN],
  ['9638507', '96385074'],
])('%j and %j', (...pair) => {
  test('find each other, as a barcode, a SKU or one of more codes', async () => {
    for (const [raw, scanned] of [pair, [...pair].reverse()]) {
      const code = cleanCode(raw);
      const shop = await shopOf(
        { barcode: code },
        { more: [[code, 6]] },
        { sku: code },
      );
      expect((await shop.scan(scanned)).matches).toMatchObject([
        { item: { name: 'A' }, code, packSize: 1, asksQuantity: false },
        { item: { name: 'B' }, code, packSize: 6, asksQuantity: false },
      ]);
      const [a, b] = shop.itemIds;
      const typed = cleanCode(scanned);
      expect(
        await shop.run(listItems, { query: typed, limit: 9 }),
      ).toHaveLength(3);
      expect(await shop.run(findBarcodeOwner, typed, a)).toBe('B');
      expect(await shop.run(findBarcodeOwner, typed, b)).toBe('A');

      await shop.run(deleteItem, a);
      await shop.run(deleteItem, b);
      expect((await shop.run(lookUpCode, typed)).matches).toMatchObject([
        { item: { name: 'C' } },
      ]);
      expect(await shop.run(findBarcodeOwner, typed)).toBeNull();
    }
  });
});

test.each([
  ['1', '001'],
  ['977123456700303', '977123456700304'],
  [EAN, `${EAN}03`],
  [EAN, `010${EAN}0042`],
  [EAN, `https://example.com/?from=/01/0${EAN}`],
  ['1234-5670', '12345-670'],
  ['https://a.example/x', 'https://a.example/X'],
  ['0000000000017', '0000000000178'],
  ['00000000000017', '00000000001701'],
  ['2000000000015', '2000000000022'],
  [CASE, EAN],
])('stored %j is neither matched nor offered for %j', async (code, scanned) => {
  const { scan } = await shopOf({ barcode: code });
  expect(await scan(scanned)).toEqual({ matches: [], offers: [] });
});

test.each([
  ['001', [{ barcode: '1' }, { barcode: '001' }]],
  ['ABC', [{ sku: 'ABC' }, { barcode: 'ABC' }]],
  ['ABC', [{ sku: 'ABC' }, { more: [['ABC', null]] }]],
  ['ABC', [{ barcode: 'abc' }, { sku: 'ABC' }]],
  ['ABC', [{ sku: 'abc' }, { barcode: 'abc' }]],
  ['712345000675', [{ barcode: '71234500067' }, { sku: '0712345000675' }]],
  [
    '977123456700303',
    [{ barcode: '9771234567003' }, { barcode: '9771234567003 03' }],
  ],
  [
    'x'.repeat(4096),
    [{ barcode: 'x'.repeat(4095) }, { barcode: 'x'.repeat(4096) }],
  ],
])('the closer of two codes wins (%#)', async (scanned, items) => {
  expect(await (await shopOf(...items)).names(scanned)).toEqual(['B']);
});

test('a camera, which reads no add-on, finds every issue of a magazine', async () => {
  const { names } = await shopOf(
    { barcode: '977123456700303' },
    { barcode: '977123456700304' },
  );
  expect(await names('9771234567003')).toEqual(['A', 'B']);
});

test('a pick between items that share a code holds for its count, with its pack size', async () => {
  const { run, scan, names, inventoryId, itemIds } = await shopOf(
    { barcode: EAN },
    { more: [[EAN, 6]] },
  );
  await run(savePick, inventoryId, EAN, itemIds[0]);
  await run(savePick, inventoryId, EAN, itemIds[1]);
  expect((await scan(`010${EAN}10L1`)).matches).toMatchObject([
    { item: { name: 'B' }, packSize: 6 },
  ]);
  const other = await run(createInventory, { name: 'Sala' });
  expect((await run(lookUpInCount, other, EAN)).matches).toHaveLength(2);
  await run(removeLine, inventoryId, itemIds[1]);
  expect(await names(EAN)).toEqual(['A', 'B']);
});

test('a deleted item is found only by a count that lists it', async () => {
  const { run, names, inventoryId, itemIds } = await shopOf({
    barcode: EAN,
    more: [[CASE, 12]],
  });
  await run(deleteItem, itemIds[0]);
  expect([await names(EAN), await names(CASE)]).toEqual([['A'], ['A']]);
  const other = await run(createInventory, { name: 'Sala' });
  expect((await run(lookUpInCount, other, EAN)).matches).toEqual([]);
  expect((await run(lookUpCode, EAN)).matches).toEqual([]);
  await run(removeLine, inventoryId, itemIds[0]);
  expect(await names(EAN)).toEqual([]);
});

test.each([
  [{ barcode: EAN }, CASE, 'case', { packSize: null }],
  [{ barcode: EAN }, `01${CASE}10L7`, 'case', { packSize: null }],
  [{ sku: '71234500067' }, '10712345000672', 'case', { packSize: null }],
  [{ sku: 'TOR-0450' }, "TOR'0450", 'layout'],
  [{ sku: 'TOR-0450' }, 'TOR/0450', 'layout'],
  [{ sku: 'XYZ-1' }, 'XZYß1', 'layout'],
  [{ barcode: EAN }, 'è_à(((ààà&&&è', 'layout'],
  [{ more: [['BOX-12', 12]] }, "BOX'12", 'layout', { packSize: 12 }],
  [
    { barcode: '2300456000004' },
    '2300456007508',
    'scale',
    { code: '2300456*' },
  ],
  [{ barcode: '212345000007' }, '0212345012994', 'scale', { code: '212345*' }],
  [{ name: 'Filtro Fram PH3614' }, 'PH3614', 'name'],
  [{ name: `Cola ${EAN} 1L` }, EAN, 'name'],
])(
  '%j is offered for %j, but not matched',
  async (item, code, reason, link = {}) => {
    const { scan, itemIds } = await shopOf(item);
    expect(await scan(code)).toMatchObject({
      matches: [],
      offers: [
        { item: { id: itemIds[0] }, reason, code, packSize: 1, ...link },
      ],
    });
  },
);

test('a name is not offered for a short code, nor an unnamed item for a part of its own', async () => {
  const { run, scan, inventoryId } = await shopOf({
    name: 'Clavo 500',
    sku: 'AB-7805',
  });
  await run(countNewItem, inventoryId, { barcode: EAN }, 1000);
  expect((await scan('500')).offers).toEqual([]);
  expect((await scan('7805')).offers).toEqual([]);
});

test('a case is asked its size once, and any other code without one counts 1', async () => {
  const { run, scan, inventoryId, itemIds } = await shopOf({
    more: [
      [CASE, null],
      [EAN, null],
    ],
  });
  const sizeOf = async code => (await scan(code)).matches[0].packSize;
  expect([await sizeOf(CASE), await sizeOf(EAN)]).toEqual([null, 1]);
  await run(linkCode, inventoryId, {
    itemId: itemIds[0],
    code: CASE,
    packSize: 12,
  });
  expect(await sizeOf(`01${CASE}10L7`)).toBe(12);
});

test('once a scale label is linked, every label of that item asks for its quantity', async () => {
  const { run, scan, inventoryId } = await shopOf({ barcode: '2300456000004' });
  const [{ item, code, packSize }] = (await scan('2300456007508')).offers;
  await run(linkCode, inventoryId, { itemId: item.id, code, packSize });
  for (const label of ['2300456007508', '2300456012304', '2300456000004']) {
    expect((await scan(label)).matches).toMatchObject([
      { item: { name: 'A' }, asksQuantity: true },
    ]);
  }
  expect(await scan('2300457007507')).toEqual({ matches: [], offers: [] });
});

test('no scale label is offered when two items start the same way', async () => {
  const { scan } = await shopOf(
    { barcode: '2300456000004' },
    { barcode: '2300456012304' },
  );
  expect((await scan('2300456007508')).offers).toEqual([]);
});
