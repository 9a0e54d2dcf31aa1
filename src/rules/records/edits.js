import { RECORDS } from './kinds.js';
import { nextStamp, stampTime } from './stamps.js';

/** A record that has not been saved yet. */
export const blankRecord = identity => ({
  ...identity,
  version: 0,
  stamps: {},
});

/**
 * The record after a local edit: stamped, dirty and one version on. A field left blank at creation
 * gets no stamp, so it never beats a value from another device.
 */
export function editRecord(kind, record, changes, clock) {
  const { stampOf } = RECORDS[kind];
  const stamps = { ...record.stamps };
  let updatedAt = record.updatedAt ?? 0;
  let firstStamp;
  for (const field in changes) {
    const name = stampOf[field];
    if (name && (record.version > 0 || changes[field] !== null)) {
      const previous = record.stamps[name];
      stamps[name] = previous
        ? nextStamp(previous, clock)
        : (firstStamp ??= nextStamp(null, clock));
      updatedAt = Math.max(updatedAt, stampTime(stamps[name]));
    }
  }
  return {
    ...record,
    ...changes,
    stamps,
    createdAt: record.createdAt ?? updatedAt - (clock.stampLead ?? 0),
    updatedAt,
    version: record.version + 1,
    dirty: 1,
  };
}

const isSame = (a, b) =>
  a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

/** The entries of `values` that differ from the record's, or null when none does. */
export function changedFields(record, values) {
  let changes = null;
  for (const field in values) {
    if (!isSame(values[field], record[field] ?? null)) {
      changes ??= {};
      changes[field] = values[field];
    }
  }
  return changes;
}
