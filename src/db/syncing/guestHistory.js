import { addToSyncLog } from './syncLog.js';

// The tables that never sync, which go with a guest's records so that Undo and picks still work.

const BATCH = 1000;
const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const KEY_OF = {
  history: ['inventoryId', 'step', 'itemId', 'kind'],
  codePicks: ['inventoryId', 'codeKey', 'itemId'],
};

/** Walks a table in the order of its key, a batch at a time. */
async function eachBatch(tx, table, key, work) {
  // A number sorts before any text.
  let after = key.map(() => -1);
  for (;;) {
    const rows = await tx.all(
      `SELECT * FROM ${table} WHERE (${key}) > (${key.map(() => '?')}) ORDER BY ${key} LIMIT ?`,
      [...after, BATCH],
    );
    if (!rows.length) {
      return;
    }
    after = key.map(column => rows[rows.length - 1][column]);
    await work(rows);
  }
}

/** Ids are also nested in a history entry's details, so they are replaced in the text. */
function insertRows(tx, table, rows, newIds) {
  const columns = Object.keys(rows[0]);
  return tx.run(
    `INSERT INTO ${table} (${columns})
     SELECT ${columns.map(column => `value->>'${column}'`)} FROM json_each(?)`,
    [JSON.stringify(rows).replace(UUID, id => newIds.get(id) ?? id)],
  );
}

export async function copyGuestHistory(tx, guestTx, { newIds, foreignPrices }) {
  const [{ ids }] = await guestTx.all(
    'SELECT json_group_array(id) AS ids FROM inventories',
  );
  const ofGuest = 'inventoryId IN (SELECT value FROM json_each(?))';
  for (const [table, key] of Object.entries(KEY_OF)) {
    // Two histories of one inventory would mix their steps.
    await tx.run(`DELETE FROM ${table} WHERE ${ofGuest}`, [ids]);
    await eachBatch(guestTx, table, key, rows =>
      insertRows(tx, table, rows, newIds),
    );
  }
  if (foreignPrices) {
    // Undo must not bring such a price back.
    await tx.run(`DELETE FROM history WHERE kind = 'price' AND ${ofGuest}`, [
      ids,
    ]);
    await tx.run(`UPDATE history SET priceBefore = NULL WHERE ${ofGuest}`, [
      ids,
    ]);
  }
  await eachBatch(guestTx, 'syncLog', ['id'], rows =>
    addToSyncLog(
      tx,
      rows.map(row => ({
        ...row,
        itemId: newIds.get(row.itemId) ?? row.itemId,
      })),
    ),
  );
}
