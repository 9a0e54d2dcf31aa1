import { editRecord } from '../../rules/records/edits.js';
import { DECLINED_NO_PRICE } from '../../rules/records/kinds.js';
import { recordStep } from './history.js';
import { getInventory } from '../inventories/inventoryReads.js';
import { assertOpen, saveLines } from './lineEditing.js';
import { findRecords } from '../storage/tables.js';

/** One item's line if its price differs, even after "keep"; with no item, every line that asks. */
async function loadRepriced(tx, inventoryId, itemId) {
  assertOpen(await getInventory(tx, inventoryId));
  return itemId
    ? findRecords(
        tx,
        'countLines',
        `inventoryId = ? AND itemId = ?
         AND deletedAt IS NULL AND inCatalogue AND itemPrice IS NOT unitPriceSnapshot`,
        [inventoryId, itemId],
      )
    : findRecords(tx, 'countLines', 'inventoryId = ? AND repriced', [
        inventoryId,
      ]);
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
      result: line.quantity,
      priceBefore: line.unitPriceSnapshot,
      details: { price: line.itemPrice },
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
