import { conflictStands } from '../../rules/records/merge.js';
import { changedFields, lineIdOf } from '../../rules/records/edits.js';
import { RECORD_KINDS } from '../../rules/records/protocol.js';
import { awaitsUpload } from './photoQueue.js';
import { getRecord, putLines, PUT, getRecords } from '../storage/tables.js';
import { addToSyncLog, findLoggedRivals } from './syncLog.js';
import { saveProgress } from './syncProgress.js';

/** A file that waits to be uploaded outlives a pull; any other goes when its address does. */
function withPhoto(pulled, local) {
  if (!local || pulled.deletedAt !== null) {
    return { ...pulled, photoLocalPath: null };
  }
  if (awaitsUpload(local)) {
    return { ...pulled, photoRemoteUrl: null };
  }
  return pulled.photoRemoteUrl === local.photoRemoteUrl
    ? pulled
    : { ...pulled, photoLocalPath: null };
}

const differs = (local, { stamps, ...values }) =>
  Boolean(changedFields(local, values) || changedFields(local.stamps, stamps));

/** The rows that a page changes, as `{ local, record }`. Dirty rows are left for the next push. */
async function findChanges(tx, kind, rows) {
  const locals = await getRecords(
    tx,
    kind,
    rows.map(row => row.id),
  );
  return rows.flatMap(row => {
    const local = locals.get(row.id);
    const pulled = kind === 'items' ? withPhoto(row, local) : row;
    if (local && (local.dirty || !differs(local, pulled))) {
      return [];
    }
    return { local, record: { version: 1, ...local, ...pulled, dirty: 0 } };
  });
}

/** A new count drops the old one's flag, and takes its own if its conflict came in an earlier page. */
async function reflagRecounted(tx, changes) {
  const recounted = changes
    .filter(
      ({ local, record }) => local?.stamps.quantity !== record.stamps.quantity,
    )
    .map(change => change.record);
  if (recounted.length) {
    const rivals = await findLoggedRivals(tx, recounted);
    for (const line of recounted) {
      line.rivalQuantity = rivals.get(line.id) ?? null;
    }
  }
}

async function flagConflicts(tx, entries) {
  for (const { inventoryId, itemId, lostQuantity, keptStamp } of entries) {
    const line = await getRecord(
      tx,
      'countLines',
      lineIdOf(inventoryId, itemId),
    );
    if (line && conflictStands(line, keptStamp, tx.clock.deviceId)) {
      await putLines(tx, [{ ...line, rivalQuantity: lostQuantity }]);
    }
  }
}

async function logEvents(tx, { lostQuantities, lateCounts }) {
  const entriesOf = (kind, events) =>
    events.map(event => ({ ...event, kind, event: `${kind}/${event.id}` }));
  const logged = await addToSyncLog(tx, [
    ...entriesOf('lostQuantity', lostQuantities),
    ...entriesOf('lateCount', lateCounts),
  ]);
  await flagConflicts(
    tx,
    logged.filter(entry => entry.lostQuantity !== null),
  );
  return logged.length > 0;
}

const droppedFile = ({ local, record }) =>
  local?.photoLocalPath && !record.photoLocalPath ? [local.photoLocalPath] : [];

/**
 * Saves a pulled page and moves `lastSyncAt` past it. Returns whether anything changed, and the
 * photo files to delete once this is committed.
 */
export async function savePulledPage(tx, page) {
  const saved = [];
  for (const kind of RECORD_KINDS) {
    const changes = await findChanges(tx, kind, page[kind]);
    if (kind === 'countLines') {
      await reflagRecounted(tx, changes);
    }
    await PUT[kind](
      tx,
      changes.map(change => change.record),
    );
    saved.push(...changes);
  }
  const logged = await logEvents(tx, page);
  await saveProgress(tx, { lastSyncAt: page.lastSyncAt });
  return {
    changed: logged || saved.length > 0,
    droppedFiles: saved.flatMap(droppedFile),
  };
}
