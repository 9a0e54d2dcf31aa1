import { PAGE_ROWS, RECORD_KINDS } from '../../rules/records/protocol.js';
import { TO_UPLOAD, requeueUploads } from './photoQueue.js';
import { toRecord } from '../storage/tables.js';
import { addToSyncLog, rejection } from './syncLog.js';
import { saveProgress } from './syncProgress.js';

const PENDING = [
  ...RECORD_KINDS.map(kind => `${kind} WHERE dirty = 1`),
  `items WHERE ${TO_UPLOAD}`,
];

/** How many rows and photos are not on the server yet. */
export async function countPending(tx) {
  const [{ pending }] = await tx.all(
    `SELECT ${PENDING.map(rows => `(SELECT count(*) FROM ${rows})`).join(' + ')} AS pending`,
  );
  return pending;
}

/**
 * Up to a page of unsent rows, as `{ kind, position, record }`. `after` maps each kind to the last
 * position already tried, so that a rejected row is stepped over.
 */
export async function listUnsent(tx, after) {
  const unsent = [];
  for (const kind of RECORD_KINDS) {
    const rows = await tx.all(
      `SELECT rowid AS position, * FROM ${kind} WHERE dirty = 1 AND rowid > ? ORDER BY rowid LIMIT ?`,
      [after[kind] ?? 0, PAGE_ROWS - unsent.length],
    );
    unsent.push(
      ...rows.map(row => ({
        kind,
        position: row.position,
        record: toRecord(row),
      })),
    );
  }
  return unsent;
}

/** A row that was edited while it travelled has another version, and stays dirty. */
async function markSent(tx, sent) {
  for (const kind of new Set(sent.map(row => row.kind))) {
    const versions = sent
      .filter(row => row.kind === kind)
      .map(({ record }) => [record.id, record.version]);
    await tx.run(
      `UPDATE ${kind} SET dirty = 0
       WHERE (id, version) IN (SELECT value->>0, value->>1 FROM json_each(?))`,
      [JSON.stringify(versions)],
    );
  }
}

/** Takes in the server's answer to a page. Returns whether it added to the sync log. */
export async function savePushAnswer(
  tx,
  sent,
  { rejected, missingPhotos, seen },
) {
  const reasons = new Map(rejected.map(({ id, reason }) => [id, reason]));
  const isRejected = ({ record }) => reasons.has(record.id);
  await markSent(
    tx,
    sent.filter(row => !isRejected(row)),
  );
  if (missingPhotos.length) {
    const records = sent.map(row => row.record);
    await requeueUploads(
      tx,
      records.filter(record => missingPhotos.includes(record.photoRemoteUrl)),
    );
  }
  await saveProgress(tx, { seen });
  const logged = await addToSyncLog(
    tx,
    sent.filter(isRejected).map(({ kind, record }) =>
      rejection(tx, {
        kind,
        record,
        version: record.version,
        reason: reasons.get(record.id),
      }),
    ),
  );
  return logged.length > 0;
}
