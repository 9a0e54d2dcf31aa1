import { combinedName, combineLines } from './combine.js';

test('the suggested name is one that an inventory can have', () => {
  expect(combinedName(['Shop', 'Back room'])).toBe('Shop + Back room');
  expect(combinedName(['a'.repeat(56), 'b'])).toHaveLength(60);
  expect(combinedName(['a'.repeat(57), 'b'])).toBeNull();
});

test.each([
  [500, 700, 700],
  [500, 0, 0],
  [500, null, 500],
  [null, 700, 700],
  [null, null, null],
])('counted at %p and later at %p, the sum is at %p', (first, second, kept) => {
  const earlier = { quantity: 1, unitPriceSnapshot: first, pricedAt: '1.b' };
  const later = { quantity: 2, unitPriceSnapshot: second, pricedAt: '2.a' };
  const sum = { quantity: 3, unitPriceSnapshot: kept };
  expect(combineLines(earlier, later)).toMatchObject(sum);
  expect(combineLines(later, earlier)).toMatchObject(sum);
});
