import { MAX_QUANTITY } from '../limits.js';
import { addQuantity } from '../quantity.js';
import {
  includesCount,
  nextOrigin,
  originOf,
  partsOf,
  runsBefore,
  seenBy,
  sumOfCounts,
} from './countOrigins.js';
import { editRecord } from './edits.js';
import { countsOf, seenOn, withCounts } from './lineCounts.js';
import { stampDevice } from './stamps.js';

// What a person does to a line's quantity. Only settling ends a conflict.

export const isCounted = line => line.version > 0 && !line.deletedAt;

/**
 * Gives a line a new count, whose origin also says `about`. `replaces` tells a server of the first
 * protocol which count from another device this one had in view.
 */
export function editCount(line, changes, clock, about) {
  const shown = line.stamps.quantity;
  const edited = editRecord('countLines', line, changes, clock);
  const seen = seenOn(line);
  const origin = nextOrigin(seen, edited.stamps.quantity);
  edited.origin = { ...origin, ...about };
  if (about?.addsTo) {
    edited.origin.addsTo = runsBefore(origin.id, about.addsTo, seen);
  }
  edited.seenCounts = null;
  if (shown && stampDevice(shown) !== clock.deviceId) {
    edited.replaces = shown;
  }
  return edited;
}

/** A null quantity removes the line. One that was not counted starts afresh, at `price`. */
export function setQuantity(line, quantity, price, clock, about) {
  if (quantity === null) {
    const removal = { quantity: 0, deletedAt: clock.now() };
    return editCount(line, removal, clock, about);
  }
  const start = !isCounted(line) && {
    unitPriceSnapshot: price,
    declinedPrice: null,
  };
  return editCount(line, { quantity, deletedAt: null, ...start }, clock, about);
}

/** Adds to the quantity, or takes from it down to zero. */
export function addToQuantity(line, difference, price, clock) {
  const about = isCounted(line) && {
    addsTo: partsOf(originOf(line), line.quantity),
  };
  const quantity = addQuantity(line.quantity, difference);
  return setQuantity(line, quantity, price, clock, about);
}

/**
 * The answers to a conflict: the `quantities` of its counts, with null for a removal, and their
 * `sum`, which is null where it is no further answer. What they `share`, having gone on from one
 * count, is in the sum once. `quantity` is null on a removed line.
 */
export function conflictChoices({ quantity, origin, otherCounts }) {
  const quantities = [
    quantity,
    ...otherCounts.map(count => count.quantity ?? null),
  ];
  const whole = quantities.reduce((total, each) => total + each, 0);
  const sum = origin
    ? sumOfCounts([{ quantity, origin }, ...otherCounts])
    : whole;
  const isAnswer =
    quantities.filter(Boolean).length > 1 &&
    !quantities.includes(sum) &&
    sum <= MAX_QUANTITY;
  return isAnswer
    ? { quantities, sum, ...(whole > sum && { share: whole - sum }) }
    : { quantities, sum: null };
}

export const settleConflict = (line, quantity, clock) => ({
  ...setQuantity(line, quantity, line.unitPriceSnapshot, clock, {
    settles: true,
  }),
  otherCounts: null,
});

/** What the history keeps of a count, so that `undoCount` can take it back. */
export const historyEntryOf = (kind, line, edited) => ({
  itemId: line.itemId,
  kind,
  difference: edited.quantity - line.quantity,
  result: edited.quantity,
  wasCounted: Number(isCounted(line)),
  priceBefore: line.unitPriceSnapshot ?? null,
  details: {
    countId: edited.origin.id,
    originBefore: originOf(line),
    ...(kind === 'settle' && { otherCounts: line.otherCounts }),
  },
});

/** Settled counts come back as new ones, since other devices have seen the old ones replaced. */
function restore(line, { details, ...entry }, clock) {
  const { countId, originBefore: before, otherCounts = [] } = details;
  const undone = before ? { of: countId, to: before.id } : { of: countId };
  const undoes = [...(before?.undoes?.slice(0, 1) ?? []), undone];
  const restored = setQuantity(
    line,
    entry.wasCounted ? entry.result - entry.difference : null,
    entry.priceBefore,
    clock,
    {
      undoes,
      ...(before && {
        addsTo: partsOf(before, entry.result - entry.difference),
      }),
    },
  );
  let seen = seenOn(restored);
  const reopened = otherCounts.map(count => {
    const origin = nextOrigin(seen, restored.stamps.quantity);
    const parts = partsOf(count.origin, count.quantity ?? 0);
    const addsTo = runsBefore(origin.id, parts, seen);
    seen = seenBy(origin);
    return { ...count, origin: { ...origin, undoes, addsTo } };
  });
  return withCounts(restored, [...countsOf(restored), ...reopened], seen);
}

/** An entry from before counts had ids is known to stand only by its result. */
function undoByResult(line, entry, clock) {
  const stands =
    line.quantity === entry.result &&
    isCounted(line) === (entry.kind !== 'remove');
  const before = entry.wasCounted ? entry.result - entry.difference : null;
  return stands ? setQuantity(line, before, entry.priceBefore, clock) : null;
}

/** The line without a history entry's change, or null if another count has replaced that change. */
export function undoCount(line, entry, clock) {
  const id = entry.details?.countId;
  if (!id) {
    return undoByResult(line, entry, clock);
  }
  const origin = originOf(line);
  if (origin.id === id || origin.undoes?.some(({ to }) => to === id)) {
    return restore(line, entry, clock);
  }
  return entry.kind !== 'settle' && isCounted(line) && includesCount(origin, id)
    ? addToQuantity(line, -entry.difference, null, clock)
    : null;
}
