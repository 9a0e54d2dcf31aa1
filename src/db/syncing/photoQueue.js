import { editRecord } from '../../rules/records/edits.js';
import { updateItem } from '../catalogue/itemWrites.js';
import { getRecord, putRecords } from '../storage/tables.js';

// An item's two photo columns are its place in the queue: a file without an address waits to be
// uploaded, and an address without a file waits to be downloaded. Each has an index.
export const TO_UPLOAD =
  'photoLocalPath IS NOT NULL AND photoRemoteUrl IS NULL';
const TO_DOWNLOAD =
  'photoLocalPath IS NULL AND photoRemoteUrl IS NOT NULL AND deletedAt IS NULL';

export const awaitsUpload = item =>
  item.photoLocalPath !== null && item.photoRemoteUrl === null;

const listWhere =
  condition =>
  (tx, { after, limit }) =>
    tx.all(
      `SELECT id, photoLocalPath, photoRemoteUrl FROM items
       WHERE ${condition} AND id > ? ORDER BY id LIMIT ?`,
      [after, limit],
    );

export const listUploads = listWhere(TO_UPLOAD);
export const listDownloads = listWhere(TO_DOWNLOAD);

/**
 * Gives an item a new photo file, or with null removes its photo. A new file clears the address
 * without stamping it, so other devices keep the old photo until the server has taken the new one.
 */
export async function setPhoto(tx, id, photoLocalPath) {
  const changes = photoLocalPath
    ? { photoLocalPath }
    : { photoLocalPath, photoRemoteUrl: null };
  const item = editRecord(
    'items',
    await getRecord(tx, 'items', id),
    changes,
    tx.clock,
  );
  await putRecords(tx, 'items', [{ ...item, photoRemoteUrl: null }]);
}

/** Edits the item only if its photo was not replaced or removed while it was being sent. */
export async function finishUpload(tx, { id, photoLocalPath }, changes) {
  const [waiting] = await tx.all(
    `SELECT 1 FROM items WHERE id = ? AND photoLocalPath = ? AND ${TO_UPLOAD} AND deletedAt IS NULL`,
    [id, photoLocalPath],
  );
  if (waiting) {
    await updateItem(tx, id, changes);
  }
}

/** False if the item stopped wanting that photo while it was being fetched. */
export async function attachDownload(tx, { id, photoRemoteUrl }, name) {
  const rows = await tx.all(
    `UPDATE items SET photoLocalPath = ? WHERE id = ? AND photoRemoteUrl = ? AND ${TO_DOWNLOAD}
     RETURNING id`,
    [name, id, photoRemoteUrl],
  );
  return rows.length > 0;
}

/** Queues again those of these items' photos that the server lacks and this device holds. */
export function requeueUploads(tx, items) {
  return tx.run(
    `UPDATE items SET photoRemoteUrl = NULL
     WHERE photoLocalPath IS NOT NULL
       AND (id, photoRemoteUrl) IN (SELECT value->>0, value->>1 FROM json_each(?))`,
    [JSON.stringify(items.map(item => [item.id, item.photoRemoteUrl]))],
  );
}

export async function listPhotoFiles(tx) {
  const rows = await tx.all(
    'SELECT photoLocalPath FROM items WHERE photoLocalPath IS NOT NULL',
  );
  return rows.map(row => row.photoLocalPath);
}
