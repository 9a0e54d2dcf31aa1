import { readMeta, writeMeta } from '../storage/meta.js';

/**
 * `lastSyncAt` is where the next pull starts, and `seen` the latest sync time that the server has
 * told this device. `finishedAt` is when the last whole run ended, by this device's clock.
 * `checkedAt` is when the clock was last set by the server's, and `protocol` what both then spoke.
 */
export async function readProgress(tx) {
  return {
    lastSyncAt: 0,
    seen: 0,
    finishedAt: null,
    checkedAt: 0,
    protocol: 1,
    ...(await readMeta(tx, 'sync')),
  };
}

export async function saveProgress(tx, changes) {
  const progress = { ...(await readProgress(tx)), ...changes };
  progress.seen = Math.max(progress.seen, progress.lastSyncAt);
  await writeMeta(tx, 'sync', progress);
}

export function saveDeviceId(tx, deviceId) {
  tx.clock.deviceId = deviceId;
  return writeMeta(tx, 'deviceId', deviceId);
}

/** Marks the next rows of a kind as unsent. Returns where to go on from, or null at the end. */
export async function markUnsent(tx, kind, { after, limit }) {
  const [{ last }] = await tx.all(
    `SELECT max(rowid) AS last FROM (SELECT rowid FROM ${kind} WHERE rowid > ? ORDER BY rowid LIMIT ?)`,
    [after, limit],
  );
  await tx.run(`UPDATE ${kind} SET dirty = 1 WHERE rowid > ? AND rowid <= ?`, [
    after,
    last,
  ]);
  return last;
}
