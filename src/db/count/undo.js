import { addQuantity } from '../../rules/quantity.js';
import { editRecord } from '../../rules/records/edits.js';
import { forgetPicks } from './codePicks.js';
import { getLastChange, takeStep } from './history.js';
import { asRemoved, loadLine, saveLines, withQuantity } from './lineEditing.js';
import { toRecord } from '../storage/tables.js';

async function restorePrices(tx, inventoryId, entries) {
  const rows = await tx.all(
    `SELECT line.*, value->>'priceBefore' AS priceBefore FROM json_each(?)
     CROSS JOIN countLines line ON itemId = value->>'itemId' AND inventoryId = ?`,
    [JSON.stringify(entries), inventoryId],
  );
  return rows.map(row =>
    editRecord(
      'countLines',
      toRecord(row),
      { unitPriceSnapshot: row.priceBefore },
      tx.clock,
    ),
  );
}

/** Takes back the entry's own difference, so what another device has counted since is kept. */
async function reverseCount(tx, loaded, entry) {
  const quantity = addQuantity(loaded.line.quantity, -entry.difference);
  if (!loaded.counted && quantity === 0 && entry.kind !== 'remove') {
    return [];
  }
  if (entry.openedLine && quantity === 0) {
    await forgetPicks(tx, loaded.line.inventoryId, entry.itemId);
    return [asRemoved(tx, loaded)];
  }
  return [withQuantity(tx, loaded, quantity, entry.priceBefore)];
}

/** Undoes this device's newest change that is not undone yet. Returns its entry, or null. */
export async function undoLastChange(tx, inventoryId) {
  const entry = await getLastChange(tx, inventoryId);
  if (!entry) {
    return null;
  }
  const loaded = await loadLine(tx, inventoryId, entry.itemId);
  const entries = await takeStep(tx, inventoryId, entry.step);
  const lines =
    entry.kind === 'price'
      ? await restorePrices(tx, inventoryId, entries)
      : await reverseCount(tx, loaded, entry);
  await saveLines(tx, inventoryId, lines, { grows: entry.difference <= 0 });
  return entry;
}
