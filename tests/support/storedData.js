import { lookUpInCount } from '../../src/db/count/codePicks.js';
import { listHistory } from '../../src/db/count/history.js';
import { listInventories } from '../../src/db/inventories/inventoryReads.js';
import { listItemCodes } from '../../src/db/catalogue/itemCodes.js';
import { getItem, listItems } from '../../src/db/catalogue/itemReads.js';
import { listCountView } from '../../src/db/count/lineReads.js';
import { countPending } from '../../src/db/syncing/pushQueue.js';
import { listSyncLog } from '../../src/db/syncing/syncLog.js';

const ALL = { limit: 1000 };
export const SHARED_CODE = '036000291452';

/** Everything that the app shows of a small database, read as the screens read it. */
export async function readStoredData(tx) {
  const items = [];
  for (const { id } of await listItems(tx, ALL)) {
    items.push({
      ...(await getItem(tx, id)),
      codes: await listItemCodes(tx, id),
    });
  }
  const inventories = [];
  for (const inventory of await listInventories(tx)) {
    const { matches } = await lookUpInCount(tx, inventory.id, SHARED_CODE);
    inventories.push({
      ...inventory,
      rows: await listCountView(tx, inventory.id, 'counted', ALL),
      history: await listHistory(tx, inventory.id, ALL),
      sharedCodeMeans: matches.map(({ item }) => item),
    });
  }
  return {
    deviceId: tx.clock.deviceId,
    items,
    inventories,
    syncLog: await listSyncLog(tx, ALL),
    pending: await countPending(tx),
  };
}

const pick = (record, fields) =>
  Object.fromEntries(fields.split(' ').map(field => [field, record[field]]));

/** Up to format 2, a conflict was one number that stayed on the device. Now it is synced. */
const hasOldConflict = row => Number.isInteger(row.rivalQuantity);

const shownRow = row => ({
  ...pick(row, 'id name itemDeleted quantity unitPriceSnapshot repriced'),
  otherCounts: hasOldConflict(row)
    ? [row.rivalQuantity]
    : (row.otherCounts ?? []).map(count => count.quantity),
});

const shownInventory = inventory => ({
  ...pick(inventory, 'id name location status createdAt closedAt'),
  ...pick(inventory, 'lines products units notCounted unpriced repriced'),
  ...pick(inventory, 'value0 value1 value2'),
  baselineId: inventory.baselineId ?? null,
  closedTotals: inventory.closedTotals ?? null,
  rows: inventory.rows.map(shownRow),
  history: inventory.history.map(entry =>
    pick(entry, 'name at kind difference result undone'),
  ),
  sharedCodeMeans: inventory.sharedCodeMeans.map(item => item.name),
});

/**
 * The part of `readStoredData`'s answer that a user sees, whichever release gave that answer.
 * Columns that only the code reads are free to change.
 */
export const shownPart = stored => ({
  ...stored,
  pending:
    stored.pending +
    stored.inventories.flatMap(({ rows }) => rows).filter(hasOldConflict)
      .length,
  items: stored.items.map(item => ({
    ...pick(item, 'id name price barcode sku notes'),
    codes: item.codes ?? [],
    hasPhoto: item.photoLocalPath !== null,
  })),
  inventories: stored.inventories.map(shownInventory),
  syncLog: stored.syncLog.map(entry =>
    pick(entry, 'at kind itemName inventoryName lostQuantity keptQuantity'),
  ),
});
