import { shopItems, stockShop } from '../../tests/support/shopData.js';
import {
  aMomentLater,
  setUpSync,
  syncInTurn,
} from '../../tests/support/syncShop.js';
import { createTestDevice, jpegOf } from '../../tests/support/testPhone.js';
import { removeLine } from '../db/count/countWrites.js';
import { getInventory } from '../db/inventories/inventoryReads.js';
import {
  closeInventory,
  deleteInventory,
  reopenInventory,
} from '../db/inventories/inventoryWrites.js';
import { getItem } from '../db/catalogue/itemReads.js';
import { createItem, updateItem } from '../db/catalogue/itemWrites.js';
import { editMoney } from '../db/storage/settings.js';

const world = setUpSync();
const lineOn = async phone => (await phone.rows('countLines'))[0];

test('a count made offline reaches the other phone, totals included', async () => {
  const { a, b, count, inventoryId } = await world.shop();
  world.goOffline();
  await count(a, 7000);
  await a.sync();
  expect(a.status.error.code).toBe('serverUnreachable');
  expect(await a.pending()).toBe(1);
  world.goOnline();
  await syncInTurn(a, b);
  expect(await b.read(getInventory, inventoryId)).toMatchObject({
    units: 7000,
  });
  expect([a.status.error, await a.pending()]).toEqual([null, 0]);
});

test('screens hear of what came from elsewhere, not of an echo or an idle run', async () => {
  const { a, b, count } = await world.shop();
  const before = [a.dataChanges, b.dataChanges];
  await count(a, 1000);
  await syncInTurn(a, b, a, b);
  expect([a.dataChanges, b.dataChanges]).toEqual([before[0], before[1] + 1]);
});

test('edits to different fields of one item both survive', async () => {
  const { a, b, itemId } = await world.shop();
  await a.write(updateItem, itemId, { name: 'Martillo' });
  await b.write(updateItem, itemId, { price: 5 });
  await syncInTurn(a, b, a);
  expect(await a.read(getItem, itemId)).toMatchObject({
    name: 'Martillo',
    price: 5,
  });
});

test('a count changed during its push stays pending, then arrives', async () => {
  const { a, b, count } = await world.shop();
  await count(a, 1000);
  world.once('reply', '/sync/push', () => count(a, 2000));
  await a.sync();
  expect([(await lineOn(a)).quantity, await a.pending()]).toEqual([2000, 1]);
  await syncInTurn(a, b);
  expect((await lineOn(b)).quantity).toBe(2000);
});

test('a later count beats a removal, which is logged as a null quantity', async () => {
  const { a, b, count, inventoryId, itemId } = await world.shop();
  await count(a, 1000);
  await syncInTurn(a, b);
  await a.write(removeLine, inventoryId, itemId);
  await aMomentLater();
  await count(b, 4000);
  await syncInTurn(a, b, a);
  expect(await lineOn(a)).toMatchObject({ quantity: 4000, deletedAt: null });
  expect(await a.log()).toMatchObject([
    { lostQuantity: null, keptQuantity: 4000 },
  ]);
});

test('a count that arrives after another phone closed the inventory is kept and logged', async () => {
  const { a, b, count, inventoryId } = await world.shop();
  await a.write(closeInventory, inventoryId);
  await count(b, 3000);
  await syncInTurn(a, b, a);
  expect(await a.read(getInventory, inventoryId)).toMatchObject({
    status: 'closed',
    units: 3000,
  });
  expect(await a.log()).toMatchObject([
    { kind: 'lateCount', keptQuantity: 3000 },
  ]);
});

test('a count that arrives after another phone deleted the inventory is logged', async () => {
  const { a, b, count, inventoryId } = await world.shop();
  await a.write(deleteInventory, inventoryId);
  await count(b, 3000);
  await syncInTurn(a, b);
  expect(await b.log()).toMatchObject([
    {
      kind: 'lateCount',
      keptQuantity: 3000,
      reason: { code: 'inventoryGone' },
    },
  ]);
});

test('counting before closing, or after reopening, is not late', async () => {
  const { a, b, count, inventoryId } = await world.shop();
  await count(a, 1000);
  await a.write(closeInventory, inventoryId);
  await syncInTurn(a, b);
  await b.write(reopenInventory, inventoryId);
  await count(b, 2000);
  await b.sync();
  expect(await b.log()).toEqual([]);
});

test('an invalid row is logged once and stays pending until mended, and the rest go', async () => {
  const { a, b, count } = await world.shop();
  const id = await a.write(createItem, { name: 'x'.repeat(201) });
  await count(a, 1000);
  await syncInTurn(a, a, b);
  expect(await a.log()).toMatchObject([
    { kind: 'rejected', reason: { code: 'textTooLong', params: { max: 200 } } },
  ]);
  expect([await a.pending(), (await lineOn(b)).quantity]).toEqual([1, 1000]);
  await a.write(updateItem, id, { name: 'x' });
  await a.sync();
  expect(await a.pending()).toBe(0);
});

test('the longest codes and notes cross many pages intact', async () => {
  const { a, b } = await world.shop();
  const long = { barcode: '倉\x1d'.repeat(2048), notes: '倉'.repeat(2000) };
  await stockShop(
    a.workspace.db,
    shopItems(300).map(item => ({ ...item, ...long })),
    { counted: 300 },
  );
  await syncInTurn(a, b);
  const items = await b.rows('items');
  expect(items.filter(item => item.barcode === long.barcode)).toHaveLength(300);
  expect(await b.rows('countLines')).toHaveLength(300);
});

test('the first phone gives the account its currency, and a change travels', async () => {
  const { a, b } = await world.shop(createTestDevice({ currencyCode: 'CLP' }));
  expect(b.workspace.settings.get().money.currencyCode).toBe('USD');
  const money = { currencyCode: 'MXN', decimals: 0 };
  await b.workspace.settings.update(editMoney(money, b.workspace.db.clock));
  await syncInTurn(b, a);
  expect(a.workspace.settings.get().money).toMatchObject({
    ...money,
    dirty: false,
  });
});

test('phones give a server restored from an old backup what it lost', async () => {
  const { a, b, email, count, itemId, itemIds } = await world.shop();
  const restore = await world.backUp(a);
  await count(a, 9000);
  await a.write(updateItem, itemId, {
    photoLocalPath: await a.device.writePhoto(jpegOf('new')),
  });
  await a.sync();
  await restore();
  await b.write(updateItem, itemIds[1], { name: 'After the restore' });
  await syncInTurn(b, a);

  const fresh = await world.phone();
  await fresh.signIn(email);
  expect((await lineOn(fresh)).quantity).toBe(9000);
  expect([...fresh.device.stored.photos.values()]).toEqual([jpegOf('new')]);
  expect((await a.read(getItem, itemIds[1])).name).toBe('After the restore');
  expect([a.status.error, await a.log()]).toEqual([null, []]);
});
