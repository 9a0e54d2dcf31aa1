import { randomUUID } from 'node:crypto';
import { closedTotalsOf } from '../closedTotals.js';
import { MAX_PACK_SIZE, MAX_PRICE, MAX_QUANTITY } from '../limits.js';
import { blankRecord, editRecord } from './edits.js';
import { RECORDS, RECORD_KINDS } from './kinds.js';
import { reportedCount } from './lineCounts.js';
import { photoUrlOf } from './photoUrls.js';
import {
  PAGE_CHARACTERS,
  PAGE_ROWS,
  PROTOCOL,
  fitPage,
  needsNewerServer,
  readPushedRow,
  readPushedSettings,
  toSyncedRow,
} from './protocol.js';

const [id, itemId, inventoryId] = [randomUUID(), randomUUID(), randomUUID()];
const STAMP = '000000000000007.a';
const TOTALS = {
  closedAt: 7,
  lines: 1,
  units: 2,
  value0: 3,
  value1: 4,
  value2: 5,
  linesInCatalogue: 1,
  notCounted: 0,
};

/** Every synced field of each kind, at the edge of what it may hold. */
const FULL = {
  inventories: {
    name: 'Sala',
    location: 'Sur',
    status: 'closed',
    closedAt: 7,
    closedTotals: closedTotalsOf(TOTALS),
    baselineId: inventoryId,
  },
  items: {
    name: 'Té',
    price: MAX_PRICE,
    barcode: '444',
    sku: 'T1',
    notes: 'a\nb',
    photoRemoteUrl: photoUrlOf(id),
    deletedAt: 9,
  },
  itemCodes: { itemId, code: 'BOX-1', packSize: MAX_PACK_SIZE },
  countLines: {
    inventoryId,
    itemId,
    quantity: MAX_QUANTITY,
    unitPriceSnapshot: 0,
    declinedPrice: -1,
    linkedQuantity: 0,
    replaces: STAMP,
    origin: {
      id: 'a:9',
      seen: ['b:3'],
      addsTo: [{ first: 'b:1', last: 'b:3' }],
      undoes: [{ of: 'a:8', to: 'b:3' }],
      settles: true,
      action: id,
    },
    seenCounts: ['3f9a1c0b77de:1799218748000'],
    otherCounts: [{ quantity: 5, stamp: STAMP, origin: { id: 'c:4' } }],
  },
};

function rowOf(kind, changes = {}) {
  const blank = blankRecord({ id: RECORDS[kind].idOf?.(FULL[kind]) ?? id });
  const record = editRecord(kind, blank, FULL[kind], {
    deviceId: 'a',
    now: () => 7,
  });
  return {
    ...toSyncedRow(kind, { ...record, photoLocalPath: 'a.jpg' }),
    ...changes,
  };
}

test.each(RECORD_KINDS)(
  'a row of %s arrives whole, and with nothing else',
  kind => {
    const row = rowOf(kind);
    const padded = {
      ...row,
      extra: 1,
      photoLocalPath: 'a.jpg',
      stamps: { ...row.stamps, extra: STAMP },
    };
    expect(readPushedRow(kind, padded, PROTOCOL)).toEqual(row);
    expect(row).toMatchObject({ ...FULL[kind], updatedAt: 7 });
    expect(row).not.toHaveProperty('photoLocalPath');
  },
);

test.each([
  ['items', { price: MAX_PRICE + 1 }],
  ['items', { name: 5 }],
  ['items', { createdAt: -1 }],
  ['items', { photoRemoteUrl: `/other/${id}` }],
  ['items', { photoRemoteUrl: '/media/../a' }],
  ['items', { photoRemoteUrl: 5 }],
  ['items', { stamps: { ...rowOf('items').stamps, name: `${STAMP}!` } }],
  [
    'items',
    { stamps: { ...rowOf('items').stamps, sku: `1${STAMP}` }, sku: null },
  ],
  ['inventories', { status: 'shut' }],
  ['inventories', { baselineId: 'last year' }],
  ['inventories', { closedTotals: { ...TOTALS, units: '2' } }],
  ['itemCodes', { code: ' ' }],
  ['itemCodes', { packSize: 0 }],
  ['countLines', { origin: { id: 'a:9x' } }],
  ['countLines', { origin: { id: '!a:9' } }],
  ['countLines', { origin: { id: ['a:9'] } }],
  ['countLines', { origin: { id: 'a:9', settles: 1 } }],
  ['countLines', { id }],
  ['countLines', { quantity: 1, deletedAt: 5 }],
  ['items', { stamps: undefined }],
  ['items', { stamps: { ...rowOf('items').stamps, name: [STAMP] } }],
  ['countLines', { seenCounts: 'a:9' }],
  ['countLines', { otherCounts: [null] }],
])('a row of %s with %j is refused', (kind, changes) => {
  expect(() => readPushedRow(kind, rowOf(kind, changes), PROTOCOL)).toThrow(
    expect.objectContaining({
      code: 'rowInvalid',
      params: { field: Object.keys(changes)[0] },
    }),
  );
});

test.each([
  ['inventories', { status: 'open', closedAt: null, location: null }],
  [
    'countLines',
    { quantity: 0, deletedAt: 5, otherCounts: [reportedCount(MAX_QUANTITY)] },
  ],
])('a row of %s with %j is accepted', (kind, changes) => {
  expect(readPushedRow(kind, rowOf(kind, changes), PROTOCOL)).toMatchObject(
    changes,
  );
});

test('two spellings of an item’s extra code are one record', () => {
  const ids = ['box-1', 'BOX-1', 'BOX-2'].map(code =>
    RECORDS.itemCodes.idOf({ itemId, code }),
  );
  expect(new Set(ids).size).toBe(2);
});

test('an older app cannot blank a field whose stamp it has pulled', () => {
  const read = readPushedRow(
    'inventories',
    rowOf('inventories', { baselineId: null }),
    1,
  );
  expect([read, read.stamps].map(part => 'baselineId' in part)).toEqual([
    false,
    false,
  ]);
});

test('only what a user would lose needs a newer server', () => {
  const needs = (kind, changes, protocol = 1) =>
    needsNewerServer(kind, rowOf(kind, changes), protocol);
  expect(RECORD_KINDS.filter(kind => needs(kind))).toEqual([
    'inventories',
    'itemCodes',
    'countLines',
  ]);
  expect(
    needs('countLines', { otherCounts: null, linkedQuantity: undefined }),
  ).toBe(false);
  expect(needs('itemCodes', {}, PROTOCOL)).toBe(false);
});

test('a currency is checked by the form’s rule', () => {
  const money = { currencyCode: 'CLP', decimals: 0, stamp: STAMP };
  expect(readPushedSettings({ ...money, currencyCode: ' clp ' })).toEqual(
    money,
  );
  expect(() => readPushedSettings({ ...money, decimals: 3 })).toThrow(
    'rowInvalid',
  );
  expect(() => readPushedSettings({ ...money, currencyCode: 'pesos' })).toThrow(
    'currencyCode',
  );
});

test.each([
  [1, PAGE_ROWS + 1, PAGE_ROWS],
  [PAGE_CHARACTERS / 300, 400, PAGE_ROWS],
  [PAGE_CHARACTERS / 2, 3, 2],
  [PAGE_CHARACTERS + 1, 2, 1],
])('of rows of %i characters, %i make a page of %i', (size, rows, fitting) => {
  expect(fitPage(Array(rows).fill(size), Number)).toHaveLength(fitting);
});
