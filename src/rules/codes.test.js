import fc from 'fast-check';
import { cleanCode, codeKey, isCaseCode, isGtin } from './codes.js';

test('4,096 characters are kept whole and 4,097 refused', () => {
  expect(cleanCode('x'.repeat(4096))).toHaveLength(4096);
  expect(() => cleanCode('x'.repeat(4097))).toThrow('codeTooLong');
});

test('only trailing newlines are taken off a code, and a blank one is none', () => {
  expect(cleanCode(' A\nB \r\n')).toBe(' A\nB ');
  expect(cleanCode(' \r\n')).toBeNull();
});

test.each([
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('the UPC-E %s is the UPC-A %s', (short, long) => {
  expect(codeKey(short)).toBe(`00${long}`);
});

test.each([
  ['7805550001117', true, false],
  ['7805550001118', false, false],
  ['17805550001114', true, true],
  [']C1011780555000111410L1', true, true],
  ['17805550001115', false, false],
  ['97805550001110', true, false],
  ['', false, false],
])('%j: is a GTIN %s, is a case %s', (code, gtin, inCase) => {
  expect([isGtin(code), isCaseCode(code)]).toEqual([gtin, inCase]);
});

test('every label of one GTIN has its key, whatever the lot, and one wrong digit has not', () => {
  const lots = fc.stringMatching(/^[A-Za-z0-9-]{1,20}$/);
  const bodies = fc.stringMatching(/^[1-8][0-9]{11}$/);
  fc.assert(
    fc.property(bodies, lots, (body, lot) => {
      const sum = [...body].reduce((all, n, i) => all + n * (i % 2 ? 3 : 1), 0);
      const spellings = ean => [
        ean,
        `]E0${ean}`,
        `${ean[0]} ${ean.slice(1, 7)} ${ean.slice(7)}`,
        `010${ean}1727063010${lot}`,
        `\x1d010${ean}21${lot}\x1d17270630`,
        `17270630010${ean}`,
        `10${lot}\x1d010${ean}`,
        `(01)0${ean}(10)${lot}`,
        `https://id.example.com/shop/01/0${ean}/10/${lot}?17=270630`,
      ];
      const [right, wrong] = [0, 1].map(
        off => body + ((1000 - sum + off) % 10),
      );
      expect(new Set(spellings(right).map(codeKey))).toEqual(
        new Set([`0${right}`]),
      );
      expect(spellings(wrong).filter(isGtin)).toEqual([]);
    }),
    { seed: 13 },
  );
});

// Ids are derived from keys, so their exact text matters.
test.each([
  [' fer-0012 ', 'FER-0012'],
  ['a]C1', 'a]C1'],
  [']C1', ']C1'],
  [']E036000291452', '00036000291452'],
  ['1234565', '00012345000065'],
  ['01234523', '00012200003453'],
  ['11234562', '00112345000062'],
  ['01234566', '01234566'],
  ['0000017', '0000017'],
  ['1234567891', '1234567891'],
  ['(17)270630(01)07805550001117', '07805550001117'],
  ['http://example.com/gtin/96385074', '00000096385074'],
  ['780555000111703', '780555000111703'],
  ['5503600029145203', '5503600029145203'],
  ['7805550001117-', '7805550001117-'],
])('the key of %j is %j', (code, key) => {
  expect(codeKey(code)).toBe(key);
});
