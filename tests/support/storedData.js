import { findItemsInCount } from '../../src/db/count/codePicks.js';
import { listHistory } from '../../src/db/count/history.js';
import { listInventories } from '../../src/db/inventories/inventoryReads.js';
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
    items.push(await getItem(tx, id));
  }
  const inventories = [];
  for (const inventory of await listInventories(tx)) {
    inventories.push({
      ...inventory,
      rows: await listCountView(tx, inventory.id, 'counted', ALL),
      history: await listHistory(tx, inventory.id, ALL),
      sharedCodeMeans: await findItemsInCount(tx, inventory.id, SHARED_CODE),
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
