import { retimeRecord } from '../src/rules/records/clock.js';
import {
  deviceOf,
  latestIds,
  originOf,
} from '../src/rules/records/countOrigins.js';
import { RECORD_KINDS } from '../src/rules/records/kinds.js';
import { countsOf } from '../src/rules/records/lineCounts.js';
import { retimeStamp } from '../src/rules/records/stamps.js';

// Phones update one at a time, so rows of the first protocol arrive beside today's. Its lines tell
// only which stamp they replace, and its phones cannot settle a conflict.

/** The line as a phone of today would have pushed it. */
export function withCountsTold(pushed, stored) {
  if (!stored) {
    return pushed;
  }
  const counts = countsOf(stored);
  const stampedAt = stamp => counts.find(count => count.stamp === stamp);
  const { id, seen = [] } = originOf(pushed);
  const replaced = stampedAt(pushed.replaces)?.origin.id;
  const origin = stampedAt(pushed.stamps.quantity)?.origin ?? {
    id,
    seen: replaced ? latestIds([...seen, replaced]) : seen,
  };
  // It carries on from its own losing count only if it has seen no other count since.
  const isCarriedOn = other =>
    deviceOf(other.id) === deviceOf(id) &&
    String(other.seen ?? '') === String(origin.seen ?? '');
  const otherCounts = stored.otherCounts?.filter(
    count => !isCarriedOn(count.origin),
  );
  return { ...pushed, origin, otherCounts };
}

function upgradeBody(kind, { received, ...body }, arrivedAt) {
  const notAfterArrival = time => Math.min(time, arrivedAt);
  if (kind === 'settings') {
    return { ...body, stamp: retimeStamp(body.stamp, notAfterArrival) };
  }
  if (received) {
    body.seenCounts = received.map(
      ([, quantity]) => originOf({ stamps: { quantity } }).id,
    );
  }
  return RECORD_KINDS.includes(kind) && body.updatedAt > arrivedAt
    ? retimeRecord(kind, body, notAfterArrival)
    : body;
}

/** A step of the server's second migration. No stored stamp stays later than its row's arrival. */
export async function upgradeStoredRows(db) {
  for (const accountId of await db('accounts').pluck('id')) {
    const own = () => db('records').where({ accountId });
    const rowsAfter = time =>
      own().where('syncedAt', '>', time).orderBy('syncedAt').limit(1000);
    let rows = await rowsAfter(0);
    while (rows.length) {
      for (const { key, body, syncedAt } of rows) {
        const arrivedAt = Math.floor(Number(syncedAt) / 1000);
        const upgraded = JSON.stringify(
          upgradeBody(key.split(':')[0], JSON.parse(body), arrivedAt),
        );
        if (upgraded !== body) {
          await own().where({ key }).update({ body: upgraded });
        }
      }
      rows = await rowsAfter(rows.at(-1).syncedAt);
    }
  }
}
