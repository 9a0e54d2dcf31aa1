import { setCounts } from '../count/countWrites.js';
import { recordStep } from '../count/history.js';
import { assertOpen } from '../count/lineEditing.js';
import { IS_EXPECTED, joinBaseline } from './differences.js';
import { inBatches } from './inBatches.js';
import { getInventory } from './inventoryReads.js';

// An expected item that was deleted is in the rest too: it can be counted in no other way.
const REST = `items ${joinBaseline('items.id')}
  WHERE (items.deletedAt IS NULL OR ${IS_EXPECTED}) AND NOT EXISTS (
    SELECT 1 FROM countLines WHERE inventoryId = ? AND itemId = items.id AND deletedAt IS NULL)`;

async function readRest(tx, inventoryId, sql) {
  const inventory = await getInventory(tx, inventoryId);
  assertOpen(inventory);
  return tx.all(sql, [inventory.baselineId, inventoryId]);
}

/** How many `items` are in the rest, and how many of those are `expected`. */
export async function countRest(tx, inventoryId) {
  const [rest] = await readRest(
    tx,
    inventoryId,
    `SELECT count(*) AS items, total(${IS_EXPECTED}) AS expected FROM ${REST}`,
  );
  return rest;
}

/** Counts as 0 every item that is not counted, in one step of the history. Returns how many. */
export async function zeroRest(tx, inventoryId, report) {
  const counts = await readRest(
    tx,
    inventoryId,
    `SELECT items.id AS itemId, 0 AS quantity, price FROM ${REST} ORDER BY items.id`,
  );
  let step = null;
  await inBatches(counts, report, async batch => {
    const entries = await setCounts(tx, inventoryId, batch, 'zero');
    step = await recordStep(tx, inventoryId, entries, step);
  });
  return counts.length;
}
