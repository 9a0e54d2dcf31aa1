import { checked, integer, listOf, optional, shaped, uuid } from './readers.js';
import { stampDevice, stampTime } from './stamps.js';

// Each change to a line's quantity is a count, with the id `<device>:<serial>`. A device's serials
// on a line only rise, so the latest id from each device sums up all that someone has seen.
// Stamps cannot serve as ids, since they are rewritten when a clock turns out to be wrong.

const COUNT_ID = /^[\da-z-]{1,32}:\d{1,15}$/;
const countId = checked(id => typeof id === 'string' && COUNT_ID.test(id));
export const readCountIds = listOf(countId);

/**
 * Where a count came from:
 * - `seen`: the counts from other devices that its maker had in view.
 * - `addsTo`: the runs of earlier counts that are still part of its quantity, and what each `adds`.
 * - `undoes`: it only takes the line back from the count `of` to the count `to`, or to no count.
 * - `settles`: it is a person's answer to a conflict.
 * - `action`: the same on two devices that did the same thing to the same counts.
 */
export const readOrigin = shaped({
  id: countId,
  seen: optional(readCountIds),
  addsTo: optional(
    listOf(
      shaped({
        first: countId,
        last: countId,
        adds: optional(integer(Number.MIN_SAFE_INTEGER)),
      }),
    ),
  ),
  undoes: optional(listOf(shaped({ of: countId, to: optional(countId) }))),
  settles: optional(checked(value => value === true)),
  action: optional(uuid),
});

export const deviceOf = id => id.slice(0, id.indexOf(':'));
const serialOf = id => Number(id.slice(id.indexOf(':') + 1));
const idOfStamp = stamp => `${stampDevice(stamp)}:${stampTime(stamp)}`;

export const hasSeen = (seen, id) =>
  seen.some(
    latest =>
      deviceOf(latest) === deviceOf(id) && serialOf(latest) >= serialOf(id),
  );

/** The latest of these ids from each device. */
export function latestIds(ids) {
  const latest = new Map();
  for (const id of ids) {
    const known = latest.get(deviceOf(id));
    if (!known || serialOf(id) > serialOf(known)) {
      latest.set(deviceOf(id), id);
    }
  }
  return [...latest.values()].sort();
}

/** All that a count's maker had seen, that count included. */
export const seenBy = ({ id, seen = [] }) => [id, ...seen];

/** The origin of a new count, made with `seen` in view by the device that stamped it. */
export function nextOrigin(seen, stamp) {
  const device = stampDevice(stamp);
  const own = seen.find(id => deviceOf(id) === device);
  const id = `${device}:${Math.max(stampTime(stamp), own ? serialOf(own) + 1 : 0)}`;
  const others = seen.filter(other => other !== own);
  return others.length ? { id, seen: others } : { id };
}

/** The origin of the count that a line shows. The first protocol told it by stamps alone. */
export function originOf({ origin, stamps, replaces }) {
  if (origin || !stamps.quantity) {
    return origin ?? null;
  }
  const id = idOfStamp(stamps.quantity);
  return replaces ? { id, seen: [idOfStamp(replaces)] } : { id };
}

const totalOf = runs => runs.reduce((total, { adds = 0 }) => total + adds, 0);

/** The runs of counts that make up a count's quantity, itself included. */
export function partsOf({ id, addsTo = [] }, quantity) {
  const own = addsTo.findLast(run => deviceOf(run.first) === deviceOf(id));
  const others = addsTo.filter(run => run !== own);
  const adds = quantity - totalOf(others);
  return [...others, { first: own?.first ?? id, last: id, adds }];
}

/**
 * `runs`, for the count `id` to go on from. It starts a run of its own if its device has since made a
 * count that is not part of them.
 */
export function runsBefore(id, runs, seen) {
  const own = runs.findLast(run => deviceOf(run.first) === deviceOf(id));
  return !own || seen.includes(own.last)
    ? runs
    : [...runs, { first: id, last: id, adds: 0 }];
}

/** The sum of counts, in which a run that several of them went on from counts once. */
export function sumOfCounts(counts) {
  const longest = new Map();
  for (const { origin, quantity } of counts) {
    for (const run of partsOf(origin, quantity ?? 0)) {
      const known = longest.get(run.first);
      if (!known || hasSeen([run.last], known.last)) {
        longest.set(run.first, run);
      }
    }
  }
  return Math.max(0, totalOf([...longest.values()]));
}

export const includesCount = (origin, id) =>
  partsOf(origin, 0).some(
    ({ first, last }) => hasSeen([last], id) && hasSeen([id], first),
  );
