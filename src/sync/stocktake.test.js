import {
  aMomentLater,
  setUpSync,
  syncInTurn,
} from '../../tests/support/syncShop.js';
import { setCount } from '../db/count/countWrites.js';
import { undoLastChange } from '../db/count/undo.js';
import { combineInventories } from '../db/inventories/combine.js';
import {
  getInventory,
  listInventories,
} from '../db/inventories/inventoryReads.js';
import { createInventory } from '../db/inventories/inventoryWrites.js';
import { zeroRest } from '../db/inventories/zeroRest.js';

const world = setUpSync();

test('a combined inventory and its comparison reach the other phone', async () => {
  const { a, b, inventoryId, itemId, count } = await world.shop();
  await count(a, 47_000);
  const baselineId = await b.write(createInventory, { name: 'Till' });
  const back = await b.write(createInventory, { name: 'Back', baselineId });
  await b.write(setCount, back, itemId, 157_000);
  await syncInTurn(b, a);

  const both = await a.write(combineInventories, [inventoryId, back], {
    name: 'Both',
  });
  await syncInTurn(a, b);
  expect(await b.read(getInventory, both)).toMatchObject({
    units: 204_000,
    baselineName: 'Till',
    conflicts: 0,
  });
  expect(await b.read(listInventories)).toEqual(await a.read(listInventories));
});

test('a zero over a count that had not arrived is a conflict, and Undo brings that count back', async () => {
  const { a, b, inventoryId, count } = await world.shop();
  await count(b, 24_000);
  await aMomentLater();
  await a.write(zeroRest, inventoryId);
  await syncInTurn(a, b, a);
  expect(await a.read(getInventory, inventoryId)).toMatchObject({
    lines: 3,
    conflicts: 1,
  });

  await a.write(undoLastChange, inventoryId);
  await syncInTurn(a, b);
  expect(await b.read(getInventory, inventoryId)).toMatchObject({
    lines: 1,
    units: 24_000,
    conflicts: 0,
  });
});
