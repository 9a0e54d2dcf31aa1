import { matchItems } from './matchItems.js';

const items = (side, codes) =>
  codes.map(([barcodeKey, skuKey = null], i) => ({
    id: side + i,
    barcodeKey,
    skuKey,
  }));
const match = (guest, account) =>
  Object.fromEntries(matchItems(items('g', guest), items('a', account)));

test('items pair by barcode before SKU, and each at most once', () => {
  expect(
    match(
      [[null, 'S'], ['1'], [null, 'T']],
      [
        ['1', 'S'],
        [null, 'T'],
      ],
    ),
  ).toEqual({ g1: 'a0', g2: 'a1' });
});

test('a code that is missing, or shared on either side, pairs nothing', () => {
  expect(
    match([['1'], ['1'], ['2'], [null]], [['1'], ['2'], ['2'], [null]]),
  ).toEqual({});
});
