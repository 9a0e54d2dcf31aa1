import { PAGE_ROWS } from '../../src/rules/records/protocol.js';
import { issueSyncTimes } from './syncTimes.js';

// Everything that a pull returns is one table of JSON bodies, so one index pages through it all.

export const keyOf = (kind, id) => `${kind}:${id}`;
const kindOf = key => key.slice(0, key.indexOf(':'));

/** A Map of key to record, for those keys that are stored. */
export async function readRecords(tx, accountId, keys) {
  const rows = await tx('records')
    .where({ accountId })
    .whereIn('key', keys)
    .select('key', 'body');
  return new Map(rows.map(({ key, body }) => [key, JSON.parse(body)]));
}

/** Saves a Map of key to record, each at a new sync time. Returns the last of those times. */
export async function writeRecords(tx, accountId, records) {
  const first = await issueSyncTimes(tx, accountId, records.size);
  const rows = [...records].map(([key, record], index) => ({
    accountId,
    key,
    syncedAt: first + index,
    body: JSON.stringify(record),
  }));
  for (let start = 0; start < rows.length; start += PAGE_ROWS) {
    await tx('records')
      .insert(rows.slice(start, start + PAGE_ROWS))
      .onConflict(['accountId', 'key'])
      .merge(['syncedAt', 'body']);
  }
  return rows.at(-1).syncedAt;
}

export async function listChanges(db, accountId, since, limit) {
  const rows = await db('records')
    .where({ accountId })
    .where('syncedAt', '>', since)
    .orderBy('syncedAt')
    .limit(limit)
    .select('key', 'syncedAt', 'body');
  return rows.map(({ key, syncedAt, body }) => ({
    kind: kindOf(key),
    syncedAt: Number(syncedAt),
    body,
  }));
}

/** Whether the account holds an item or an inventory that is not deleted. */
export async function hasData(db, accountId) {
  const record = await db('records')
    .where({ accountId })
    .where(kinds =>
      kinds
        .where('key', 'like', keyOf('items', '%'))
        .orWhere('key', 'like', keyOf('inventories', '%')),
    )
    // Quotes are escaped inside JSON strings, so no name or note can match.
    .where('body', 'like', '%"deletedAt":null%')
    .first('key');
  return Boolean(record);
}
