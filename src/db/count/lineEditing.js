import { AppError } from '../../rules/AppError.js';
import { MAX_VALUE } from '../../rules/limits.js';
import { blankRecord } from '../../rules/records/edits.js';
import { lineIdOf } from '../../rules/records/kinds.js';
import { getInventory } from '../inventories/inventoryReads.js';
import { putRecords, toRecord } from '../storage/tables.js';

// The steps that every local change to a count shares.

export function assertOpen(inventory) {
  if (!inventory?.status) {
    throw new AppError('inventoryGone');
  }
  if (inventory.status !== 'open') {
    throw new AppError('inventoryClosed');
  }
}

export const blankLine = (inventoryId, itemId) =>
  blankRecord({
    id: lineIdOf(inventoryId, itemId),
    inventoryId,
    itemId,
    quantity: 0,
  });

/** Reads all that a change to one line needs, in one query. Refuses a closed inventory. */
export async function loadLine(tx, inventoryId, itemId) {
  const [row] = await tx.all(
    `SELECT line.*, status, items.price AS currentPrice,
       items.id IS NOT NULL AND items.deletedAt IS NULL AS itemExists,
       (SELECT max(countedAt) FROM countLines WHERE inventoryId = inventories.id) AS latest
     FROM inventories
     LEFT JOIN countLines line ON inventoryId = inventories.id AND itemId = ?
     LEFT JOIN items ON items.id = ?
     WHERE inventories.id = ? AND inventories.deletedAt IS NULL`,
    [itemId, itemId, inventoryId],
  );
  assertOpen(row);
  const line = row.id
    ? toRecord('countLines', row)
    : blankLine(inventoryId, itemId);
  // A changed line goes to the top, even if other devices' stamps run ahead of this clock.
  line.countedAt = (row.latest ?? 0) + 1;
  return {
    line,
    itemExists: Boolean(row.itemExists),
    currentPrice: row.currentPrice,
  };
}

/** A Map of item id to line, for those items that have one, removed or not. */
export async function loadLines(tx, inventoryId, itemIds) {
  const rows = await tx.all(
    `SELECT line.* FROM json_each(?)
     CROSS JOIN countLines line ON itemId = value AND inventoryId = ?`,
    [JSON.stringify(itemIds), inventoryId],
  );
  return new Map(rows.map(row => [row.itemId, toRecord('countLines', row)]));
}

/** Returns the inventory with its new totals. `grows` says whether its value can have risen. */
export async function saveLines(tx, inventoryId, lines, { grows }) {
  await putRecords(tx, 'countLines', lines);
  const inventory = await getInventory(tx, inventoryId);
  if (grows && inventory.value2 > MAX_VALUE) {
    throw new AppError('valueTooLarge');
  }
  return inventory;
}
