import { changedFields } from '../../rules/records/edits.js';
import { RECORD_KINDS } from '../../rules/records/kinds.js';
import { toSyncedRow } from '../../rules/records/protocol.js';
import { getRecords, putRecords } from '../storage/tables.js';
import {
  flagReportedConflicts,
  withoutOutdatedCounts,
} from './firstProtocol.js';
import { awaitsUpload } from './photoQueue.js';
import { UNSENT, stateOnceSent } from './pushQueue.js';
import { addToSyncLog } from './syncLog.js';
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

const ADAPT = { items: withPhoto, countLines: withoutOutdatedCounts };

const differs = (local, { stamps, ...values }) =>
  Boolean(changedFields(local, values) || changedFields(local.stamps, stamps));

/** The rows that a page changes, as `{ local, record }`. Unsent rows are left for the next push. */
async function findChanges(tx, kind, rows, protocol) {
  const locals = await getRecords(
    tx,
    kind,
    rows.map(row => row.id),
  );
  return rows.flatMap(row => {
    const local = locals.get(row.id);
    const known = toSyncedRow(kind, row, protocol);
    const pulled = ADAPT[kind]?.(known, local) ?? known;
    if (local && (local.dirty === UNSENT || !differs(local, pulled))) {
      return [];
    }
    const stamps = { ...local?.stamps, ...pulled.stamps };
    const record = { version: 1, ...local, ...pulled, stamps };
    record.dirty = stateOnceSent(kind, record, protocol);
    return { local, record };
  });
}

function logEvents(tx, { lostQuantities, lateCounts }) {
  const entriesOf = (kind, events) =>
    events.map(event => ({ ...event, kind, event: `${kind}/${event.id}` }));
  return addToSyncLog(tx, [
    ...entriesOf('lostQuantity', lostQuantities),
    ...entriesOf('lateCount', lateCounts),
  ]);
}

const droppedFile = ({ local, record }) =>
  local?.photoLocalPath && !record.photoLocalPath ? [local.photoLocalPath] : [];

/**
 * Saves a pulled page and moves `lastSyncAt` past it. Returns whether anything changed, and the
 * photo files to delete once this is committed.
 */
export async function savePulledPage(tx, { protocol = 1, ...page }) {
  const saved = [];
  for (const kind of RECORD_KINDS) {
    const changes = await findChanges(tx, kind, page[kind] ?? [], protocol);
    await putRecords(
      tx,
      kind,
      changes.map(change => change.record),
    );
    saved.push(...changes);
  }
  const logged = await logEvents(tx, page);
  if (protocol === 1) {
    await flagReportedConflicts(tx, logged);
  }
  await saveProgress(tx, { lastSyncAt: page.lastSyncAt });
  return {
    changed: logged.length > 0 || saved.length > 0,
    droppedFiles: saved.flatMap(droppedFile),
  };
}
