// Writes a database in today's format, and what it holds, for later releases to open in their tests.
import { existsSync, writeFileSync } from 'node:fs';
import { savePick } from '../src/db/count/codePicks.js';
import {
  addToCount,
  countNewItem,
  linkCode,
  removeLine,
  setCount,
} from '../src/db/count/countWrites.js';
import {
  closeInventory,
  createInventory,
  updateInventory,
} from '../src/db/inventories/inventoryWrites.js';
import { deleteItem, updateItem } from '../src/db/catalogue/itemWrites.js';
import { MIGRATIONS } from '../src/db/migrations/index.js';
import { keepSnapshots } from '../src/db/count/priceWrites.js';
import { addToSyncLog } from '../src/db/syncing/syncLog.js';
import { undoLastChange } from '../src/db/count/undo.js';
import { stockShop } from '../tests/support/shopData.js';
import { readStoredData, SHARED_CODE } from '../tests/support/storedData.js';
import { openTestDatabase } from '../tests/support/testDatabase.js';

const path = `tests/fixtures/databases/format-${MIGRATIONS.length}`;
if (existsSync(`${path}.db`)) {
  throw new Error(
    `${path}.db exists, and a released fixture is never rewritten.`,
  );
}

const db = await openTestDatabase(`${path}.db`);
const { inventoryId, itemIds } = await stockShop(db, [
  { name: 'Cañería PVC 1/2', price: 129000, sku: 'FER-0012', notes: 'a\nb' },
  { name: 'Brocha', price: 219050, barcode: SHARED_CODE },
  { name: 'Brocha fina', barcode: SHARED_CODE, photoLocalPath: 'brocha.jpg' },
  { name: 'Caja 📦', price: 0, barcode: 'Q123-'.repeat(60) },
  { name: 'Candado', price: 500000 },
]);
const [pipe, brush, fineBrush, box, padlock] = itemIds;

await db.write(async tx => {
  const closedId = await createInventory(tx, { name: 'Sala', location: 'Sur' });
  await setCount(tx, closedId, padlock, 3000);
  await closeInventory(tx, closedId);
  await deleteItem(tx, padlock);

  await updateInventory(tx, inventoryId, { baselineId: closedId });
  await countNewItem(tx, inventoryId, { barcode: '7805550002220' }, 1000);
  await linkCode(tx, inventoryId, {
    itemId: brush,
    code: '10036000291459',
    packSize: 12,
  });
  await setCount(tx, inventoryId, pipe, 350);
  await setCount(tx, inventoryId, brush, 0);
  await savePick(tx, inventoryId, SHARED_CODE, fineBrush);
  await addToCount(tx, inventoryId, fineBrush, 12000);
  await addToCount(tx, inventoryId, fineBrush, 1000);
  await undoLastChange(tx, inventoryId);
  await updateItem(tx, pipe, { price: 150000 });
  await keepSnapshots(tx, inventoryId);
  await updateItem(tx, brush, { price: 250000 });
  await addToCount(tx, inventoryId, box, 4000);
  await removeLine(tx, inventoryId, box);
  await addToSyncLog(tx, [
    {
      event: 'lost',
      at: tx.clock.now(),
      kind: 'lostQuantity',
      itemId: pipe,
      inventoryId,
      lostQuantity: 7000,
      keptQuantity: 350,
    },
  ]);
});
writeFileSync(`${path}.json`, JSON.stringify(await db.read(readStoredData)));
await db.close();
