import { holds } from '../src/rules/records/lineCounts.js';
import { stampDevice } from '../src/rules/records/stamps.js';

// What a pushed line adds to the sync log of all the account's devices.

const eventOf = (line, ...stamps) => ({
  id: [line.id, ...stamps].join('/'),
  itemId: line.itemId,
  inventoryId: line.inventoryId,
  keptQuantity: line.deletedAt === null ? line.quantity : null,
  keptStamp: line.stamps.quantity,
});

/** The counts that this merge put in conflict. A null quantity is a removal. */
export function lostQuantitiesOf({ stored, pushed, merged }) {
  const known = [stored, pushed].flatMap(line => line?.otherCounts ?? []);
  return (merged.otherCounts ?? [])
    .filter(count => !holds(known, count))
    .map(({ stamp, quantity = null }) => ({
      ...eventOf(merged, stamp, merged.stamps.quantity),
      lostQuantity: quantity,
    }));
}

/**
 * A change to the count or price of a line whose inventory another device has closed or deleted.
 * A device that counts and then closes is not late, in whatever order the two arrive.
 */
export function lateCountsOf({ stored, merged }, inventory) {
  const field = ['quantity', 'unitPriceSnapshot'].find(
    name => merged.stamps[name] !== stored?.stamps[name],
  );
  if (!field || !inventory) {
    return [];
  }
  const stamp = merged.stamps[field];
  const event = eventOf(merged, stamp, stored?.stamps[field]);
  const byAnother = name =>
    stampDevice(inventory.stamps[name]) !== stampDevice(stamp);
  if (inventory.deletedAt && byAnother('deletedAt')) {
    return [{ ...event, reason: { code: 'inventoryGone' } }];
  }
  if (inventory.status !== 'closed' || !byAnother('status')) {
    return [];
  }
  return field === 'quantity'
    ? [event]
    : [{ ...event, reason: { code: 'priceUpdated' } }];
}
