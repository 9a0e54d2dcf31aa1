import { AppError } from '../../rules/AppError.js';
import { MAX_VALUE } from '../../rules/limits.js';
import { blankRecord, editCount, lineIdOf } from '../../rules/records/edits.js';
import { getInventory } from '../inventories/inventoryReads.js';
import { putLines, toRecord } from '../storage/tables.js';

// The steps that every local change to a count shares.

export function assertOpen(inventory) {
  if (!inventory?.status) {
    throw new AppError('inventoryGone');
  }
  if (inventory.status !== 'open') {
    throw new AppError('inventoryClosed');
  }
}

/** Reads all that a change to one line needs, in one query. Refuses a closed inventory. */
export async function loadLine(tx, inventoryId, itemId) {
  const [row] = await tx.all(
    `SELECT line.*, status, items.price AS currentPrice,
       items.id IS NOT NULL AND items.deletedAt IS NULL AS inCatalogue,
       (SELECT max(countedAt) FROM countLines WHERE inventoryId = inventories.id) AS latest
     FROM inventories
     LEFT JOIN countLines line ON inventoryId = inventories.id AND itemId = ?
     LEFT JOIN items ON items.id = ?
     WHERE inventories.id = ? AND inventories.deletedAt IS NULL`,
    [itemId, itemId, inventoryId],
  );
  assertOpen(row);
  const line = row.id
    ? toRecord(row)
    : blankRecord({
        id: lineIdOf(inventoryId, itemId),
        inventoryId,
        itemId,
        quantity: 0,
      });
  return {
    line,
    counted: row.id !== null && row.deletedAt === null,
    inCatalogue: Boolean(row.inCatalogue),
    currentPrice: row.currentPrice,
    // Explicit, because clocks and stamps from other devices can run ahead of this one.
    top: (row.latest ?? 0) + 1,
  };
}

/** A line that was not counted starts afresh, at `price`. */
export function withQuantity(tx, { line, counted, top }, quantity, price) {
  const opening = counted
    ? {}
    : { unitPriceSnapshot: price, declinedPrice: null };
  return editCount(
    line,
    { quantity, deletedAt: null, countedAt: top, ...opening },
    tx.clock,
  );
}

export function asRemoved(tx, { line }) {
  return editCount(line, { quantity: 0, deletedAt: tx.clock.now() }, tx.clock);
}

/** Returns the inventory with its new totals. `grows` says whether its value can have risen. */
export async function saveLines(tx, inventoryId, lines, { grows }) {
  await putLines(tx, lines);
  const inventory = await getInventory(tx, inventoryId);
  if (grows && inventory.value2 > MAX_VALUE) {
    throw new AppError('valueTooLarge');
  }
  return inventory;
}
