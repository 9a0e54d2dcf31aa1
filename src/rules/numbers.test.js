import { lineTotal, parsePrice } from './money.js';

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
