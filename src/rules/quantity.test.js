import fc from 'fast-check';
import { setLocale } from '../i18n/index.js';
import { formatQuantity, numberMarks } from '../utils/format.js';
import { MAX_QUANTITY } from './limits.js';
import { addQuantity, isHalfTyped, parseQuantity } from './quantity.js';

function readIn(languageTag) {
  setLocale({ languageTag, languageCodes: ['en'] });
  return typed => parseQuantity(typed, numberMarks().groupMark);
}

describe.each(['en-US', 'es-CL', 'fr-FR'])('in %s', locale => {
  test.each([
    [' ', null],
    ['0', 0],
    ['1,25', 1250],
    ['1.25', 1250],
    ['0,250', 250],
    ['0.250', 250],
    ['.5', 500],
    ['5.', 5000],
    ['1234,567', 1234567],
    ['1234.567', 1234567],
    ['1 300', 1300000],
    ['4×12', 48000],
    ['4x12', 48000],
    ['4 X 12', 48000],
    ['4*12', 48000],
    ['4×12+5', 53000],
    ['5 + 2×3×0.5 + 1', 9000],
    ['0.1+0.1+0.1', 300],
    ['9999999.999', MAX_QUANTITY],
  ])('%j is %s thousandths', (typed, quantity) =>
    expect(readIn(locale)(typed)).toBe(quantity),
  );

  test.each([
    ['7801234567894', 'quantityTooLarge'],
    ['00000017', 'quantityTooLarge'],
    ['9999999+1', 'quantityTooLarge'],
    ['9999×9999', 'quantityTooLarge'],
    ['-3', 'quantityNegative'],
    ['5+−3', 'quantityNegative'],
    ['5-3', 'quantityNotNumber'],
    ['4×', 'quantityNotNumber'],
    ['+5', 'quantityNotNumber'],
    ['1,2,3', 'quantityNotNumber'],
    ['2 4', 'quantityNotNumber'],
    ['0.0005', 'quantityDecimals'],
    ['0.01×0.01', 'quantityDecimals'],
  ])('%j is refused as %s', (typed, code) =>
    expect(() => readIn(locale)(typed)).toThrow(code),
  );
});

test.each([
  ['1,300', 'en-US', 1300000],
  ['1.300', 'es-CL', 1300000],
  ['1.250', 'en-US', 1250],
  ['1,250', 'es-CL', 1250],
  ['2×1,300.5', 'en-US', 2601000],
])('%s in %s is %i thousandths', (typed, locale, quantity) =>
  expect(readIn(locale)(typed)).toBe(quantity),
);

test.each(['en-US', 'en-IN', 'es-CL', 'es-ES', 'es-MX', 'fr-FR', 'de-CH'])(
  'what the app prints in %s, it reads back the same',
  locale => {
    const read = readIn(locale);
    const quantities = fc.oneof(
      fc.integer({ min: 0, max: MAX_QUANTITY }),
      fc.nat(999_999),
      fc.nat(9_999_999).map(units => units * 1000),
    );
    fc.assert(
      fc.property(quantities, quantity => {
        expect(read(formatQuantity(quantity))).toBe(quantity);
      }),
      { seed: 11 },
    );
  },
);

test('only a sum that stops after a sign is half typed', () => {
  const texts = ['4×', '4×12+', '4x .', ',', '4×12', '1..', 'abc'];
  expect(texts.filter(isHalfTyped)).toEqual(texts.slice(0, 4));
});

test('taking 1 from 0.4 leaves 0', () => {
  expect(addQuantity(400, -1000)).toBe(0);
});
