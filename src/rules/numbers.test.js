import { lineTotal, parsePrice } from './money.js';
import { parseQuantity } from './quantity.js';

test('a line total is rounded once, half up', () => {
  expect(lineTotal(350, 129000, 0)).toBe(45200);
});

test.each([
  ['1.234,50', 123450],
  ['1,234.50', 123450],
  ['1234,5', 123450],
  ['8.990', 899000],
  ['$ 0.50', 50],
])('the price %s is %i hundredths', (typed, price) =>
  expect(parsePrice(typed, 2)).toBe(price),
);

test.each([
  ['12.5', 'priceDecimals'],
  ['-3', 'priceNegative'],
  ['abc', 'priceNotNumber'],
  ['7801234567894', 'priceTooLarge'],
])('with no decimals the price %s is refused as %s', (typed, code) =>
  expect(() => parsePrice(typed, 0)).toThrow(code),
);

test.each([
  ['1,25', 1250],
  ['1.25', 1250],
  ['1.250', 1250],
  ['4×12', 48000],
  ['4x12', 48000],
  ['4*12', 48000],
])('the quantity %s is %i thousandths', (typed, quantity) =>
  expect(parseQuantity(typed)).toBe(quantity),
);

test.each(['7801234567894', '00000017'])(
  'the barcode %s is no quantity',
  typed => {
    expect(() => parseQuantity(typed)).toThrow('quantityTooLarge');
  },
);
