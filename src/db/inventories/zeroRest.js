import { setCounts } from '../count/countWrites.js';
import { recordStep } from '../count/history.js';
import { assertOpen } from '../count/lineEditing.js';
import { IS_EXPECTED } from './differences.js';
import { inBatches } from './inBatches.js';
import { getInventory } from './inventoryReads.js';

// An expected item that was deleted is in the rest too: it can be counted in no other way.
const REST = `items
  WHERE NOT EXISTS (
      SELECT 1 FROM countLines WHERE inventoryId = ? AND itemId = items.id AND deletedAt IS NULL)
    AND (deletedAt IS NULL OR EXISTS (
      SELECT 1 FROM countLines baseline
      WHERE inventoryId = ? AND itemId = items.id AND ${IS_EXPECTED}))`;

async function readRest(tx, inventoryId, sql) {
  const inventory = await getInventory(tx, inventoryId);
  assertOpen(inventory);
  return tx.all(sql, [inventoryId, inventory.baselineId]);
}

/** How many lines `zeroRest` would write. */
export async function countRest(tx, inventoryId) {
  const [{ rest }] = await readRest(
    tx,
    inventoryId,
    `SELECT count(*) AS rest FROM ${REST}`,
  );
  return rest;
}

/** Counts as 0 every item that is not counted, in one step of the history. Returns how many. */
export async function zeroRest(tx, inventoryId, report) {
  const counts = await readRest(
    tx,
    inventoryId,
    `SELECT id AS itemId, 0 AS quantity, price FROM ${REST} ORDER BY id`,
  );
  let step = null;
  await inBatches(counts, report, async batch => {
    const entries = await setCounts(tx, inventoryId, batch, 'zero');
    step = await recordStep(tx, inventoryId, entries, step);
  });
  return counts.length;
}
