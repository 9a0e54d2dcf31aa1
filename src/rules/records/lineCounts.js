import { hasSeen, latestIds, originOf, seenBy } from './countOrigins.js';
import { isLater, stampTime } from './stamps.js';

// A line holds every count that nobody has knowingly replaced. It shows the latest, and keeps the
// rest in `otherCounts`: they are its conflict. `seenCounts` remembers the replaced ones, so that
// one which arrives again stays replaced. A count with no quantity is a removal.

/** A line's counts as `{ quantity, stamp, origin }`, the one that it shows first. */
export function countsOf(line) {
  const origin = originOf(line);
  if (!origin) {
    return [];
  }
  const shown = { stamp: line.stamps.quantity, origin };
  return [
    line.deletedAt ? shown : { quantity: line.quantity, ...shown },
    ...(line.otherCounts ?? []),
  ];
}

/** The latest count from each device that has reached this line. */
export const seenOn = line =>
  latestIds([
    ...(line.seenCounts ?? []),
    ...countsOf(line).flatMap(count => seenBy(count.origin)),
  ]);

/** A mistake that was undone before another counter saw it says nothing against their count. */
function isUndoneUnseen({ origin }, other) {
  const seen = seenBy(other.origin);
  return origin.undoes?.some(
    ({ of, to }) => (!to || hasSeen(seen, to)) && !hasSeen(seen, of),
  );
}

const isSameAction = (a, b) =>
  (a.settles && b.settles) || (a.action && a.action === b.action);

/**
 * Equal counts may be two shelves, so they agree only at nothing, or as one action done twice. A line
 * that two different links emptied is now counted under two items.
 */
const agree = (count, other) =>
  isSameAction(count.origin, other.origin)
    ? count.quantity === other.quantity
    : !count.quantity &&
      !other.quantity &&
      !(count.origin.action && other.origin.action);

const oldestFirst = (a, b) =>
  isLater(`${a.stamp} ${a.origin.id}`, `${b.stamp} ${b.origin.id}`) ? 1 : -1;

function withoutNeedless(counts) {
  const kept = new Set([...counts].sort(oldestFirst));
  for (const count of kept) {
    const givesWayTo = other =>
      other !== count && (agree(count, other) || isUndoneUnseen(count, other));
    if ([...kept].some(givesWayTo)) {
      kept.delete(count);
    }
  }
  return [...kept];
}

/** The line holding these counts, having seen `seen`. */
export function withCounts(line, counts, seen) {
  const [shown, ...others] = withoutNeedless(counts).reverse();
  const isRemoved = shown.quantity === undefined;
  const seenByShown = seenBy(shown.origin);
  const seenBesides = seen.filter(id => !hasSeen(seenByShown, id));
  return {
    ...line,
    quantity: shown.quantity ?? 0,
    deletedAt: isRemoved ? stampTime(shown.stamp) : null,
    stamps: { ...line.stamps, quantity: shown.stamp },
    origin: shown.origin,
    otherCounts: others.length ? others : null,
    seenCounts: seenBesides.length ? seenBesides : null,
  };
}

export const holds = (counts, { origin }) =>
  counts.some(count => count.origin.id === origin.id);

/** Gives `merged` the counts of two versions of a line, less those that either saw and replaced. */
export function mergeCounts(merged, stored, pushed) {
  const [own, theirs] = [countsOf(stored), countsOf(pushed)];
  const [ownSeen, theirSeen] = [seenOn(stored), seenOn(pushed)];
  // A phone that has just been updated reports a conflict that may be here already, or answered.
  const isAnswered =
    hasSeen(ownSeen, theirs[0].origin.id) && !holds(own, theirs[0]);
  const isOldNews = count =>
    holds([reportedCount(count.quantity)], count) &&
    (isAnswered ||
      own.slice(1).some(other => other.quantity === count.quantity));
  const kept = [
    ...own.filter(
      count => holds(theirs, count) || !hasSeen(theirSeen, count.origin.id),
    ),
    ...theirs.filter(
      count => !hasSeen(ownSeen, count.origin.id) && !isOldNews(count),
    ),
  ];
  const line = withCounts(
    merged,
    kept.length ? kept : own,
    latestIds([...ownSeen, ...theirSeen]),
  );
  const { replaces } = line.origin.id === theirs[0].origin.id ? pushed : stored;
  return { ...line, replaces };
}

/**
 * A count that lost on a server of the first protocol, which told only its quantity. Every device
 * gives it the same id, so that it is settled once.
 */
export const reportedCount = quantity => ({
  quantity,
  stamp: '000000000000000.reported',
  origin: { id: `reported-${quantity}:0` },
});
