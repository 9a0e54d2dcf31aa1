import { STAMP_OF } from './edits.js';
import { isLater, stampDevice } from './stamps.js';

/** Field by field, the larger stamp wins. The order in which versions arrive does not matter. */
export function mergeRecord(kind, stored, pushed) {
  if (!stored) {
    return pushed;
  }
  const merged = {
    ...stored,
    stamps: { ...stored.stamps },
    updatedAt: Math.max(stored.updatedAt, pushed.updatedAt),
  };
  for (const [field, name] of Object.entries(STAMP_OF[kind])) {
    if (isLater(pushed.stamps[name], stored.stamps[name])) {
      merged[field] = pushed[field];
      merged.stamps[name] = pushed.stamps[name];
    }
  }
  return merged;
}

export const mergeSettings = (stored, pushed) =>
  isLater(pushed.stamp, stored?.stamp) ? pushed : stored;

const counterOf = line => stampDevice(line.stamps.quantity);

/** Null for a line that was removed. */
const quantityOf = line => (line.deletedAt === null ? line.quantity : null);

/** Whether whoever made the winning count had the losing one, or a later one of its device, in view. */
const knewOf = (winner, loser) =>
  [winner.stamps.quantity, winner.replaces].some(
    seen =>
      seen &&
      stampDevice(seen) === counterOf(loser) &&
      !isLater(loser.stamps.quantity, seen),
  );

const isConflict = (winner, loser) =>
  !knewOf(winner, loser) && (quantityOf(winner) ?? quantityOf(loser)) !== null;

const eventOf = (subject, winner) => ({
  id: `${subject.id}/${subject.stamps.quantity}`,
  itemId: subject.itemId,
  inventoryId: subject.inventoryId,
  keptQuantity: quantityOf(winner),
  keptStamp: winner.stamps.quantity,
});

/** A device that counts and then closes or deletes is not late, in whatever order the two arrive. */
function lateCountOf(line, inventory) {
  const byAnother = name =>
    stampDevice(inventory.stamps[name]) !== counterOf(line);
  if (inventory?.deletedAt && byAnother('deletedAt')) {
    return { ...eventOf(line, line), reason: { code: 'inventoryGone' } };
  }
  return inventory?.status === 'closed' && byAnother('status')
    ? eventOf(line, line)
    : null;
}

/**
 * Merges a count line and says what to log: `{ line, lostQuantity, lateCount }`.
 * `line.received` holds each device's latest count, so one that is sent again is not judged again.
 */
export function mergeLine(stored, pushed, inventory) {
  const line = mergeRecord('countLines', stored, pushed);
  const stamp = pushed.stamps.quantity;
  const received = new Map(stored?.received);
  if (!isLater(stamp, received.get(counterOf(pushed)))) {
    return { line, lostQuantity: null, lateCount: null };
  }
  received.set(counterOf(pushed), stamp);
  const wins = line.stamps.quantity === stamp;
  const [winner, loser] = wins ? [pushed, stored] : [stored, pushed];
  return {
    line: { ...line, replaces: winner.replaces, received: [...received] },
    lostQuantity:
      loser && isConflict(winner, loser)
        ? { ...eventOf(loser, winner), lostQuantity: quantityOf(loser) }
        : null,
    lateCount: wins ? lateCountOf(pushed, inventory) : null,
  };
}

/**
 * Whether a line still holds the count that won a conflict. More scans on the winning device,
 * made before it heard of the conflict, settle nothing.
 */
export function conflictStands(line, keptStamp, deviceId) {
  return (
    line.stamps.quantity === keptStamp ||
    (stampDevice(keptStamp) === deviceId &&
      counterOf(line) === deviceId &&
      !isLater(line.replaces, keptStamp))
  );
}
