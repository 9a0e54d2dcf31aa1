import { codesAfterLinking, mayHoldLinked } from './linking.js';

test.each([
  [8, 5, true],
  [5, 5, true],
  [3, 5, false],
  [3, 0, false],
  [3, null, false],
])(
  'a line of %i may hold the %s already linked: %s',
  (quantity, linkedQuantity, may) => {
    expect(mayHoldLinked({ quantity, linkedQuantity })).toBe(may);
  },
);

test('a pack of packs may reach the largest pack size, and no more', () => {
  const linkAs = packSize =>
    codesAfterLinking({ packSize }, [{ code: 'BOX', packSize: 3 }]);
  expect(linkAs(33333)[1]).toEqual({ code: 'BOX', packSize: 99999 });
  expect(() => linkAs(33334)).toThrow(
    expect.objectContaining({ params: { max: 33333 } }),
  );
});
