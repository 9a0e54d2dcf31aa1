import { bestMatches, cleanCode } from './codes.js';

test.each([
  ['036000291452', '0036000291452'],
  ['0036000291452', '036000291452'],
  ['01234565', '012345000065'],
  ['01234565', '0012345000065'],
  ['012345000065', '01234565'],
  ['36000291452', '036000291452'],
  ['DR5951', ']C1DR5951'],
  ['10AB\x1d2112', '10AB2112'],
  ['fer-0012', 'FER-0012'],
  ['ABC', 'ABC\r\n'],
])(
  'stored %j is found by scanning %j, as a barcode or a SKU',
  (stored, scanned) => {
    for (const item of [{ barcode: stored }, { sku: stored }]) {
      expect(bestMatches(cleanCode(scanned), [item])).toEqual([item]);
    }
  },
);

test('short codes are not GTINs', () => {
  expect(bestMatches('001', [{ barcode: '1' }])).toEqual([]);
});

test('an exact SKU comes before an equivalent barcode', () => {
  const items = [{ barcode: 'abc' }, { sku: 'ABC' }];
  expect(bestMatches('ABC', items)).toEqual([items[1]]);
});

test('4,096 characters are kept whole and 4,097 refused', () => {
  expect(cleanCode('x'.repeat(4096))).toHaveLength(4096);
  expect(() => cleanCode('x'.repeat(4097))).toThrow('codeTooLong');
});
