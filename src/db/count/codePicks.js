import { codeKey } from '../../rules/codes.js';
import { findItemsByCode } from '../catalogue/itemReads.js';

/** The items that a code means in this count: one, once the user has picked among several. */
export async function findItemsInCount(tx, inventoryId, code) {
  const items = await findItemsByCode(tx, code);
  if (items.length < 2) {
    return items;
  }
  const [pick] = await tx.all(
    'SELECT itemId FROM codePicks WHERE inventoryId = ? AND codeKey = ?',
    [inventoryId, codeKey(code)],
  );
  const picked = items.find(item => item.id === pick?.itemId);
  return picked ? [picked] : items;
}

export function savePick(tx, inventoryId, code, itemId) {
  return tx.run('INSERT OR REPLACE INTO codePicks VALUES (?, ?, ?)', [
    inventoryId,
    codeKey(code),
    itemId,
  ]);
}

/** Taking an item out of the count is how a wrong pick is put right. */
export function forgetPicks(tx, inventoryId, itemId) {
  return tx.run('DELETE FROM codePicks WHERE inventoryId = ? AND itemId = ?', [
    inventoryId,
    itemId,
  ]);
}
