const COLUMNS = [
  'event',
  'at',
  'kind',
  'itemId',
  'inventoryId',
  'lostQuantity',
  'keptQuantity',
  'keptStamp',
  'reason',
];

/** Logs the entries that are not logged yet, and returns those. */
export async function addToSyncLog(tx, entries) {
  if (!entries.length) {
    return [];
  }
  return tx.all(
    `INSERT INTO syncLog (${COLUMNS})
     SELECT ${COLUMNS.map(column => `value->>'${column}'`)} FROM json_each(?) WHERE true
     ON CONFLICT DO NOTHING RETURNING *`,
    [JSON.stringify(entries)],
  );
}

/** `version` tells one refused edit from the next, so that each is logged once. */
export const rejection = (tx, { kind, record, version, reason }) => ({
  event: `rejected/${record.id}/${version}`,
  at: tx.clock.now(),
  kind: 'rejected',
  itemId: kind === 'items' ? record.id : record.itemId,
  inventoryId: kind === 'inventories' ? record.id : record.inventoryId,
  reason,
});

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
