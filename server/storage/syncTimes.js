import { AppError } from '../../src/rules/AppError.js';

// Sync times are microseconds, strictly increasing within an account. The ranges issued are kept:
// after a restore from backup, a time issued since that backup lies in none of them.

/** Reserves `count` consecutive times and returns the first. The account must be locked. */
export async function issueSyncTimes(tx, accountId, count) {
  const latest = await tx('syncRanges')
    .where({ accountId })
    .orderBy('last', 'desc')
    .first('last');
  const first = Math.max(Number(latest?.last ?? 0) + 1, Date.now() * 1000);
  await tx('syncRanges').insert({ accountId, first, last: first + count - 1 });
  return first;
}

/** Refuses a device that has seen changes which this database no longer holds. */
export async function assertIssued(db, accountId, syncTime) {
  if (syncTime === 0) {
    return;
  }
  const range = await db('syncRanges')
    .where({ accountId })
    .where('last', '>=', syncTime)
    .orderBy('last')
    .first('first');
  if (!range || Number(range.first) > syncTime) {
    throw new AppError('serverRestored');
  }
}
