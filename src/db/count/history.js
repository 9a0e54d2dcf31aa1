const ENTRY =
  'step, itemId, at, kind, difference, result, openedLine, priceBefore, undone';

/** Records one action, which may have changed several lines. Returns its step. */
export async function recordStep(tx, inventoryId, entries) {
  const [{ step }] = await tx.all(
    `INSERT INTO history (inventoryId, step, at, itemId, kind, difference, result, openedLine, priceBefore)
     SELECT ?, (SELECT coalesce(max(step), 0) + 1 FROM history WHERE inventoryId = ?), ?,
       value->>'itemId', value->>'kind', value->>'difference', value->>'result',
       value->>'openedLine', value->>'priceBefore'
     FROM json_each(?) RETURNING step`,
    [inventoryId, inventoryId, tx.clock.now(), JSON.stringify(entries)],
  );
  return step;
}

/** The entry that Undo would reverse next, with its item's name, or null. */
export async function getLastChange(tx, inventoryId) {
  const [entry] = await tx.all(
    `SELECT ${ENTRY}, name FROM history LEFT JOIN items ON id = itemId
     WHERE inventoryId = ? AND NOT undone ORDER BY step DESC LIMIT 1`,
    [inventoryId],
  );
  return entry ?? null;
}

/** Marks a step as undone and returns its entries. */
export function takeStep(tx, inventoryId, step) {
  return tx.all(
    `UPDATE history SET undone = 1 WHERE inventoryId = ? AND step = ? RETURNING ${ENTRY}`,
    [inventoryId, step],
  );
}

/** A page of this device's changes, newest first. */
export function listHistory(tx, inventoryId, { after, limit }) {
  return tx.all(
    `SELECT step || ':' || itemId AS id, ${ENTRY}, name FROM history
     LEFT JOIN items ON items.id = itemId
     WHERE inventoryId = ? AND (step, itemId) < (?, ?) ORDER BY step DESC, itemId DESC LIMIT ?`,
    [
      inventoryId,
      after?.step ?? Number.MAX_SAFE_INTEGER,
      after?.itemId ?? '',
      limit,
    ],
  );
}
