import { DECLINED_NO_PRICE, editRecord } from '../../rules/records/edits.js';
import { recordStep } from './history.js';
import { getInventory } from '../inventories/inventoryReads.js';
import { assertOpen, saveLines } from './lineEditing.js';
import { toRecord } from '../storage/tables.js';

/** One item's line if its price differs, even after "keep"; with no item, every line that asks. */
async function loadRepriced(tx, inventoryId, itemId) {
  assertOpen(await getInventory(tx, inventoryId));
  const rows = itemId
    ? await tx.all(
        `SELECT * FROM countLines WHERE inventoryId = ? AND itemId = ?
         AND deletedAt IS NULL AND listed AND itemPrice IS NOT unitPriceSnapshot`,
        [inventoryId, itemId],
      )
    : await tx.all(
        'SELECT * FROM countLines WHERE inventoryId = ? AND repriced',
        [inventoryId],
      );
  return rows.map(toRecord);
}

/** Takes the item's current price as the line's snapshot. */
export async function updateSnapshots(tx, inventoryId, itemId) {
  const lines = await loadRepriced(tx, inventoryId, itemId);
  if (!lines.length) {
    return;
  }
  const edited = lines.map(line =>
    editRecord(
      'countLines',
      line,
      { unitPriceSnapshot: line.itemPrice, declinedPrice: null },
      tx.clock,
    ),
  );
  await saveLines(tx, inventoryId, edited, { grows: true });
  await recordStep(
    tx,
    inventoryId,
    lines.map(line => ({
      itemId: line.itemId,
      kind: 'price',
      difference: 0,
      result: line.quantity,
      openedLine: 0,
      priceBefore: line.unitPriceSnapshot,
    })),
  );
}

/** Keeps the snapshot, and asks again only if the price changes once more. */
export async function keepSnapshots(tx, inventoryId, itemId) {
  const edited = (await loadRepriced(tx, inventoryId, itemId)).map(line =>
    editRecord(
      'countLines',
      line,
      { declinedPrice: line.itemPrice ?? DECLINED_NO_PRICE },
      tx.clock,
    ),
  );
  await saveLines(tx, inventoryId, edited, { grows: false });
}
