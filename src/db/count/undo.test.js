import { setUpSync, syncInTurn } from '../../../tests/support/syncShop.js';
import { addToCount } from './countWrites.js';
import { getInventory } from '../inventories/inventoryReads.js';
import { undoLastChange } from './undo.js';

const world = setUpSync();

test('undo takes back its own difference and keeps what has synced since', async () => {
  const { a, b, inventoryId, itemId } = await world.shop();
  await a.write(addToCount, inventoryId, itemId, 3000);
  await syncInTurn(a, b);
  await b.write(addToCount, inventoryId, itemId, 10000);
  await syncInTurn(b, a);
  await a.write(undoLastChange, inventoryId);
  await syncInTurn(a, b);
  for (const phone of [a, b]) {
    expect(await phone.read(getInventory, inventoryId)).toMatchObject({
      units: 10000,
    });
  }
});
