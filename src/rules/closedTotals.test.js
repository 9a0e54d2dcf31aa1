import { changesSinceClosing, closedTotalsOf } from './closedTotals.js';

const closed = { closedAt: 5, lines: 1, units: 1000, value0: 100, value2: 149 };
const changed = {
  ...closed,
  closedTotals: closedTotalsOf(closed),
  units: 1001,
  value2: 150,
};

test('a closed inventory tells the totals that moved, at the decimals in use', () => {
  const units = { total: 'units', before: 1000, now: 1001 };
  expect(changesSinceClosing(changed, 0)).toEqual([units]);
  expect(changesSinceClosing({ ...changed, lines: 2 }, 2)).toEqual([
    { total: 'lines', before: 1, now: 2 },
    units,
    { total: 'value', before: 149, now: 150 },
  ]);
});

test.each([
  ['reopened', { closedAt: null }],
  ['closed again by an older app', { closedAt: 9 }],
  ['closed with no totals', { closedTotals: null }],
])('one that was %s tells nothing', (_, state) => {
  expect(changesSinceClosing({ ...changed, ...state }, 2)).toEqual([]);
});
