import { retimeRecord } from '../../rules/records/clock.js';
import { RECORD_KINDS } from '../../rules/records/kinds.js';
import { PAGE_ROWS, needsNewerServer } from '../../rules/records/protocol.js';
import { eachRecordBatch, putRecords, toRecord } from '../storage/tables.js';
import { TO_UPLOAD, requeueUploads } from './photoQueue.js';
import { addToSyncLog, rejection } from './syncLog.js';
import { saveProgress } from './syncProgress.js';

// The values of a row's `dirty`. A held row was sent, but to a server too old to store all of it.
const SENT = 0;
export const UNSENT = 1;
export const HELD = 2;

export const stateOnceSent = (kind, record, serverProtocol) =>
  needsNewerServer(kind, record, serverProtocol) ? HELD : SENT;

const rowsIn = state =>
  RECORD_KINDS.map(kind => `${kind} WHERE dirty = ${state}`);

async function countAll(tx, sources) {
  const [{ total }] = await tx.all(
    `SELECT ${sources.map(rows => `(SELECT count(*) FROM ${rows})`).join(' + ')} AS total`,
  );
  return total;
}

/** How many rows and photos are not on the server yet. */
export const countPending = tx =>
  countAll(tx, [
    ...rowsIn(UNSENT),
    ...rowsIn(HELD),
    `items WHERE ${TO_UPLOAD}`,
  ]);

export const countHeld = tx => countAll(tx, rowsIn(HELD));

export async function releaseHeld(tx) {
  for (const kind of RECORD_KINDS) {
    await tx.run(`UPDATE ${kind} SET dirty = ${UNSENT} WHERE dirty = ${HELD}`);
  }
}

/** Passes the times of the unsent rows that were edited after `time` through `correct`. */
export async function retimeUnsent(tx, time, correct) {
  const condition = `dirty = ${UNSENT} AND updatedAt > ?`;
  for (const kind of RECORD_KINDS) {
    await eachRecordBatch(tx, kind, condition, [time], records =>
      putRecords(
        tx,
        kind,
        records.map(record => retimeRecord(kind, record, correct)),
      ),
    );
  }
}

/**
 * Up to a page of unsent rows, as `{ kind, position, record }`. `after` maps each kind to the last
 * position already tried, so that a rejected row is stepped over.
 */
export async function listUnsent(tx, after) {
  const unsent = [];
  for (const kind of RECORD_KINDS) {
    const rows = await tx.all(
      `SELECT rowid AS position, * FROM ${kind} WHERE dirty = ${UNSENT} AND rowid > ?
       ORDER BY rowid LIMIT ?`,
      [after[kind] ?? 0, PAGE_ROWS - unsent.length],
    );
    unsent.push(
      ...rows.map(row => ({
        kind,
        position: row.position,
        record: toRecord(kind, row),
      })),
    );
  }
  return unsent;
}

/** A row that was edited while it travelled has another version, and stays unsent. */
async function markSent(tx, sent, protocol) {
  for (const kind of new Set(sent.map(row => row.kind))) {
    const states = sent
      .filter(row => row.kind === kind)
      .map(({ record }) => [
        record.id,
        record.version,
        stateOnceSent(kind, record, protocol),
      ]);
    await tx.run(
      `UPDATE ${kind} SET dirty = sent.value->>2 FROM json_each(?) sent
       WHERE ${kind}.id = sent.value->>0 AND version = sent.value->>1`,
      [JSON.stringify(states)],
    );
  }
}

/** Takes in the server's answer to a page. Returns whether it added to the sync log. */
export async function savePushAnswer(tx, sent, answer) {
  const { rejected, missingPhotos, seen, protocol = 1 } = answer;
  const reasons = new Map(rejected.map(({ id, reason }) => [id, reason]));
  const isRejected = ({ record }) => reasons.has(record.id);
  await markSent(
    tx,
    sent.filter(row => !isRejected(row)),
    protocol,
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
