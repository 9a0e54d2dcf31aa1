import { RECORD_KINDS } from '../rules/syncProtocol.js';
import { TO_UPLOAD } from './photoQueue.js';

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

/** A page of the sync log, newest first. In a conflict or late count, a null quantity is a removal. */
export async function listSyncLog(tx, { after, limit }) {
  const rows = await tx.all(
    `SELECT syncLog.id, at, kind, items.name AS itemName, inventories.name AS inventoryName,
       lostQuantity, keptQuantity, reason
     FROM syncLog
     LEFT JOIN items ON items.id = itemId
     LEFT JOIN inventories ON inventories.id = inventoryId
     WHERE syncLog.id < ? ORDER BY syncLog.id DESC LIMIT ?`,
    [after?.id ?? Number.MAX_SAFE_INTEGER, limit],
  );
  return rows.map(row => ({ ...row, reason: JSON.parse(row.reason) }));
}
