// This device's changes to a count. Entries that share a step were made by one action, and are
// undone together. `details` holds what Undo needs to know.

/** `undone` of an entry that Undo had to leave, because another phone's count had replaced it. */
export const OVERTAKEN = 2;

const ENTRY =
  'step, itemId, at, kind, difference, result, wasCounted, priceBefore, undone, details';

const toEntry = row => ({ ...row, details: JSON.parse(row.details) });

/** Records entries as a new step, or as more of the given one. Returns the step. */
export async function recordStep(tx, inventoryId, entries, step = null) {
  const [recorded] = await tx.all(
    `INSERT INTO history
       (inventoryId, step, at, itemId, kind, difference, result, wasCounted, priceBefore, details)
     SELECT ?, coalesce(?, (SELECT max(step) + 1 FROM history WHERE inventoryId = ?), 1), ?,
       value->>'itemId', value->>'kind', coalesce(value->>'difference', 0),
       coalesce(value->>'result', 0), coalesce(value->>'wasCounted', 1), value->>'priceBefore',
       value->>'details'
     FROM json_each(?) RETURNING step`,
    [inventoryId, step, inventoryId, tx.clock.now(), JSON.stringify(entries)],
  );
  return recorded?.step ?? step;
}

/** A page of one step's entries. */
export async function listStep(tx, inventoryId, step, { after, limit }) {
  const rows = await tx.all(
    `SELECT ${ENTRY} FROM history WHERE inventoryId = ? AND step = ? AND (itemId, kind) > (?, ?)
     ORDER BY itemId, kind LIMIT ?`,
    [inventoryId, step, after?.itemId ?? '', after?.kind ?? '', limit],
  );
  return rows.map(toEntry);
}

/** If a step linked an unnamed item, the steps that did so in other open inventories. */
export const listSameMerge = (tx, inventoryId, step) =>
  tx.all(
    `SELECT other.inventoryId, other.step FROM history own
     CROSS JOIN inventories ON status = 'open' AND deletedAt IS NULL
     CROSS JOIN history other ON other.inventoryId = id AND other.kind = 'merge' AND NOT other.undone
     WHERE own.inventoryId = ? AND own.step = ? AND own.kind = 'merge'
       AND other.details->>'mergeId' = own.details->>'mergeId'`,
    [inventoryId, step],
  );

export function markUndone(tx, inventoryId, step, overtakenItemIds) {
  return tx.run(
    `UPDATE history SET undone = iif(itemId IN (SELECT value FROM json_each(?)), ${OVERTAKEN}, 1)
     WHERE inventoryId = ? AND step = ?`,
    [JSON.stringify(overtakenItemIds), inventoryId, step],
  );
}

/**
 * For each step that the query `steps` selects, the entry that stands for it, with its item's name
 * and the number of `lines` in the step.
 */
async function describeSteps(tx, inventoryId, steps, params) {
  const ofStep = 'FROM history WHERE inventoryId = ? AND step = wanted';
  const rows = await tx.all(
    `SELECT step AS id, ${ENTRY}, name, (SELECT count(DISTINCT itemId) ${ofStep}) AS lines
     FROM (${steps}) CROSS JOIN history ON inventoryId = ? AND step = wanted AND (itemId, kind) = (
       SELECT itemId, kind FROM (SELECT * ${ofStep} LIMIT 3) ORDER BY difference DESC)
     LEFT JOIN items ON items.id = itemId ORDER BY step DESC`,
    [inventoryId, ...params, inventoryId, inventoryId],
  );
  return rows.map(toEntry);
}

const STEPS =
  'SELECT DISTINCT step AS wanted FROM history WHERE inventoryId = ?';

/** The step that Undo would take back next, or null. */
export async function getLastChange(tx, inventoryId) {
  const [last] = await describeSteps(
    tx,
    inventoryId,
    `${STEPS} AND NOT undone ORDER BY step DESC LIMIT 1`,
    [inventoryId],
  );
  return last ?? null;
}

/** A page of this device's steps, newest first. */
export const listHistory = (tx, inventoryId, { after, limit }) =>
  describeSteps(
    tx,
    inventoryId,
    `${STEPS} AND step < ? ORDER BY step DESC LIMIT ?`,
    [inventoryId, after?.step ?? Number.MAX_SAFE_INTEGER, limit],
  );
