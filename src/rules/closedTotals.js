// A closed inventory keeps the totals that a person last saw, so that it can say when a count or a
// price that was still on its way has changed them.

export const CLOSED_TOTALS = [
  'closedAt',
  'lines',
  'units',
  'value0',
  'value1',
  'value2',
  'linesInCatalogue',
  'notCounted',
];

export const closedTotalsOf = inventory =>
  Object.fromEntries(CLOSED_TOTALS.map(total => [total, inventory[total]]));

/** Null while it is open, and if the phone that closed it kept no totals. */
export const totalsWhenClosed = ({ closedAt, closedTotals }) =>
  closedTotals?.closedAt === closedAt ? closedTotals : null;

/** The totals that differ from those at closing, as `{ total, before, now }`. */
export function changesSinceClosing(inventory, decimals) {
  const closed = totalsWhenClosed(inventory);
  const columns = { lines: 'lines', units: 'units', value: `value${decimals}` };
  return Object.entries(closed ? columns : {})
    .map(([total, column]) => ({
      total,
      before: closed[column],
      now: inventory[column],
    }))
    .filter(({ before, now }) => before !== now);
}
