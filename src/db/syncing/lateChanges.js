import { closedTotalsOf } from '../../rules/closedTotals.js';
import { stampTime } from '../../rules/records/stamps.js';
import { updateInventory } from '../inventories/inventoryWrites.js';
import { getRecord } from '../storage/tables.js';

/** The names of the items whose lines changed since a closed inventory's totals were last seen. */
export async function listLateItems(tx, inventoryId, limit) {
  const { stamps } = await getRecord(tx, 'inventories', inventoryId);
  const rows = await tx.all(
    `SELECT name FROM syncLog JOIN items ON items.id = itemId
     WHERE kind = 'lateCount' AND inventoryId = ? AND at >= ?
     GROUP BY itemId ORDER BY max(at) DESC LIMIT ?`,
    [inventoryId, stampTime(stamps.closedTotals), limit],
  );
  return rows.map(row => row.name);
}

/** Takes the totals from the inventory as it was shown, so a change that came since is told too. */
export const markLateChangesSeen = (tx, shown) =>
  updateInventory(tx, shown.id, {
    closedTotals: {
      ...closedTotalsOf(shown),
      notCounted: Math.min(shown.notCounted, shown.closedTotals.notCounted),
    },
  });
