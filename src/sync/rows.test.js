import { shopItems, stockShop } from '../../tests/support/shopData.js';
import { setUpSync, syncInTurn } from '../../tests/support/syncShop.js';
import { createTestDevice, jpegOf } from '../../tests/support/testPhone.js';
import { dismissRival, removeLine } from '../db/count/countWrites.js';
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
/** Makes the phone's next edit the latest, without waiting for time to pass. */
const later = phone => {
  phone.workspace.db.clock.offset += 60_000;
  return phone;
};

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

test('a phone whose clock is a year slow learns the time, so its later count wins', async () => {
  const { a, b, count } = await world.shop(
    createTestDevice({ now: () => Date.now() - 3e10 }),
  );
  await count(a, 1000);
  await count(later(b), 2000);
  await syncInTurn(b, a);
  expect((await lineOn(a)).quantity).toBe(2000);
});

describe('two counts of one item', () => {
  test('keep the later, and log and flag the other on both phones, despite a lost reply', async () => {
    const { a, b, count } = await world.shop();
    await count(a, 5000);
    await count(later(b), 7000);
    await b.sync();
    world.once('reply', '/sync/push', () => 'drop');
    await syncInTurn(a, a, b);
    for (const phone of [a, b]) {
      expect(await lineOn(phone)).toMatchObject({
        quantity: 7000,
        rivalQuantity: 5000,
      });
      expect(await phone.log()).toMatchObject([
        {
          kind: 'lostQuantity',
          lostQuantity: 5000,
          keptQuantity: 7000,
          inventoryName: 'Bodega enero',
        },
      ]);
    }
  });

  test('are flagged even when equal, since they may be two shelves', async () => {
    const { a, b, count } = await world.shop();
    await count(a, 5000);
    await count(b, 5000);
    await syncInTurn(a, b);
    expect((await lineOn(b)).rivalQuantity).toBe(5000);
  });

  test('are flagged on a winner that kept scanning before it heard', async () => {
    const { a, b, count } = await world.shop();
    await count(a, 5000);
    await count(later(b), 7000);
    await syncInTurn(b, a);
    await count(b, 8000);
    await b.sync();
    expect(await lineOn(b)).toMatchObject({
      quantity: 8000,
      rivalQuantity: 5000,
    });
  });

  test('lose the flag for good when dismissed, and everywhere when corrected', async () => {
    const { a, b, count, inventoryId, itemId } = await world.shop();
    await count(a, 5000);
    await count(later(b), 7000);
    await syncInTurn(a, b, a);
    await a.write(dismissRival, inventoryId, itemId);
    await a.sync();
    expect((await lineOn(a)).rivalQuantity).toBeNull();
    await count(a, 12000);
    await syncInTurn(a, b);
    expect(await lineOn(b)).toMatchObject({
      quantity: 12000,
      rivalQuantity: null,
    });
    expect(await b.log()).toHaveLength(1);
  });

  test('are no conflict when one corrects the other, even if the first is sent again', async () => {
    const { a, b, email, count } = await world.shop();
    const c = await world.phone();
    await c.signIn(email);
    await count(a, 1000);
    world.once('reply', '/sync/push', () => 'drop');
    await syncInTurn(a, b);
    await count(b, 2000);
    await syncInTurn(b, c);
    await count(c, 3000);
    await syncInTurn(c, a);
    expect([(await lineOn(a)).quantity, await a.log()]).toEqual([3000, []]);
  });
});

test('a later count beats a removal, which is logged as a null quantity', async () => {
  const { a, b, count, inventoryId, itemId } = await world.shop();
  await count(a, 1000);
  await syncInTurn(a, b);
  await a.write(removeLine, inventoryId, itemId);
  await count(later(b), 4000);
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
  const { db } = world.server;
  const tables = ['records', 'syncRanges', 'photos'];
  const own = table => db(table).where({ accountId: a.workspace.owner });
  const backup = await Promise.all(tables.map(own));
  await count(a, 9000);
  await a.write(updateItem, itemId, {
    photoLocalPath: await a.device.writePhoto(jpegOf('new')),
  });
  await a.sync();
  for (const [index, table] of tables.entries()) {
    await own(table).delete();
    await db.batchInsert(table, backup[index]);
  }
  await b.write(updateItem, itemIds[1], { name: 'After the restore' });
  await syncInTurn(b, a);

  const fresh = await world.phone();
  await fresh.signIn(email);
  expect((await lineOn(fresh)).quantity).toBe(9000);
  expect([...fresh.device.stored.photos.values()]).toEqual([jpegOf('new')]);
  expect((await a.read(getItem, itemIds[1])).name).toBe('After the restore');
  expect([a.status.error, await a.log()]).toEqual([null, []]);
});
