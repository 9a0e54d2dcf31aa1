import fc from 'fast-check';
import { decimalsToShow, lineTotal, parsePrice, splitAmount } from './money.js';

describe('a line total', () => {
  test.each([
    [1000, 149, 0, 100],
    [1000, 150, 0, 200],
    [1000, 124, 1, 120],
    [1000, 125, 1, 130],
    [1000, 195, 1, 200],
    [499, 1, 2, 0],
    [500, 1, 2, 1],
    // 1.245 would be 1.3 if it were first rounded to 1.25.
    [500, 249, 1, 120],
    [3000, null, 2, 0],
  ])(
    'of %i thousandths at %s, to %i decimals, is %i',
    (quantity, price, decimals, total) =>
      expect(lineTotal(quantity, price, decimals)).toBe(total),
  );

  test('is the nearest amount with those decimals, and the higher of two', () => {
    const property = fc.property(
      fc.nat(1e7),
      fc.nat(1e8),
      fc.nat(2),
      (quantity, price, decimals) => {
        const step = 10 ** (2 - decimals);
        const total = lineTotal(quantity, price, decimals);
        const over = total * 1000 - quantity * price;
        return total % step === 0 && over > -step * 500 && over <= step * 500;
      },
    );
    fc.assert(property, { seed: 12, numRuns: 500 });
  });
});

describe('a typed price', () => {
  test.each([
    [' ', 2, null],
    [' 7 ', 0, 700],
    ['12,5', 1, 1250],
    ['12.50', 1, 1250],
    ['12.00', 0, 1200],
    ['0.500', 2, 50],
    ['.5', 2, 50],
    ['5.', 2, 500],
    ['4,79  €', 2, 479],
    ['4,79€', 2, 479],
    ['$4.79', 2, 479],
    ['1 234', 2, 123400],
    ['1’234.5', 2, 123450],
    ['12,34,567', 2, 123456700],
    ['1.234.567.890', 2, 123456789000],
    ['9999999999.99', 2, 999999999999],
  ])('“%s” with %i decimals is %s', (typed, decimals, price) =>
    expect(parsePrice(typed, decimals)).toBe(price),
  );

  test.each([
    ['12.55', 1, 'priceDecimals', { context: '1' }],
    ['0.125', 2, 'priceDecimals', { context: '2' }],
    ['$−3', 2, 'priceNegative', {}],
    ['10000000000', 2, 'priceTooLarge', { max: 10 }],
    ...[
      '3-',
      '.',
      '1.2.3',
      '1,234.567,8',
      '1.234,567,890',
      '01.234.567',
      '4$5',
      '1.5x',
      'x1.234',
    ].map(typed => [typed, 2, 'priceNotNumber', {}]),
  ])(
    '“%s” with %i decimals is refused as %s',
    (value, decimals, code, params) =>
      expect(() => parsePrice(value, decimals)).toThrow(
        expect.objectContaining({ code, params: { value, ...params } }),
      ),
  );
});

test.each([
  ['8.990', '.', { whole: '8', fraction: '990' }],
  ['8.990', ',', { whole: '8990', fraction: '' }],
  ['8.9x', '.', null],
  ['8.x9', '.', null],
])('%s with the decimal mark “%s” splits into %j', (number, mark, parts) =>
  expect(splitAmount(number, mark)).toEqual(parts),
);

test('an amount shows the configured decimals, or two if it has more', () => {
  const shown = amount => [0, 1, 2].map(set => decimalsToShow(amount, set));
  expect([500, 450, 479].map(shown)).toEqual([
    [0, 1, 2],
    [2, 1, 2],
    [2, 2, 2],
  ]);
});
