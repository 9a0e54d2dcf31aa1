import {
  CODE_FIELDS,
  INVENTORY_FIELDS,
  ITEM_FIELDS,
  PACK_FIELDS,
  readCurrencyCode,
} from './fields.js';

const inPack = typed => PACK_FIELDS.packSize(typed, { groupMark: '.' });

test.each([
  [' Té\0 \ud83d ', ITEM_FIELDS.name, 'Té \ufffd'],
  ['😀', ITEM_FIELDS.name, '😀'],
  [' ', ITEM_FIELDS.notes, null],
  ['x'.repeat(60), INVENTORY_FIELDS.name, 'x'.repeat(60)],
  [' ', CODE_FIELDS.packSize, null],
  [' 1 ', CODE_FIELDS.packSize, 1],
  ['99999', CODE_FIELDS.packSize, 99999],
  ['4×6', inPack, 24],
  ['1.000', inPack, 1000],
  [' clp ', readCurrencyCode, 'CLP'],
])('%j is read', (typed, read, stored) => {
  expect(read(typed)).toBe(stored);
});

test.each([
  [' ', ITEM_FIELDS.name, 'nameRequired', {}],
  [
    'x'.repeat(61),
    INVENTORY_FIELDS.name,
    'textTooLong',
    { length: 61, max: 60 },
  ],
  ['x'.repeat(101), ITEM_FIELDS.sku, 'codeTooLong', { length: 101, max: 100 }],
  ...['0', '100000', '1.000', '1e3', 'x'].map(typed => [
    typed,
    CODE_FIELDS.packSize,
    'packSize',
    { max: 99999 },
  ]),
  ...['', '1,5'].map(typed => [typed, inPack, 'packSize', { max: 99999 }]),
  ...['pesos', 'US', '840'].map(typed => [
    typed,
    readCurrencyCode,
    'currencyCode',
    {},
  ]),
])('%j is refused', (typed, read, code, params) => {
  expect(() => read(typed)).toThrow(expect.objectContaining({ code, params }));
});
