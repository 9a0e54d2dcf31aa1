import fc from 'fast-check';
import { shopItems, stockShop } from '../../../tests/support/shopData.js';
import { openTestDatabase } from '../../../tests/support/testDatabase.js';
import { parseQuantity } from '../../rules/quantity.js';
import { addToCount, removeLine, setCount } from './countWrites.js';
import { getInventory } from '../inventories/inventoryReads.js';
import { closeInventory } from '../inventories/inventoryWrites.js';
import { deleteItem, updateItem } from '../catalogue/itemWrites.js';
import { listCountView } from './lineReads.js';
import { keepSnapshots, updateSnapshots } from './priceWrites.js';
import { undoLastChange } from './undo.js';

async function openCount(items) {
  const db = await openTestDatabase();
  const { inventoryId, itemIds } = await stockShop(db, items);
  const change = (write, ...args) =>
    db.write(tx => write(tx, inventoryId, ...args));
  return { db, itemIds, change, totals: () => change(getInventory) };
}

test('after any changes and undos, the totals equal an independent recount', async () => {
  const step = fc.tuple(
    fc.constantFrom('add', 'take', 'set', 'remove', 'price', 'update', 'undo'),
    fc.nat(2),
    fc.nat(9000),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 40, size: 'max' }),
      async steps => {
        const items = shopItems(3);
        const { db, itemIds, change, totals } = await openCount(items);
        let lines = [null, null, null];
        const past = [];
        const remember = next => {
          past.push(lines);
          lines = next;
        };
        for (const [kind, i, n] of steps) {
          const line = lines[i] ?? { quantity: 0, price: items[i].price };
          const become = value =>
            remember(lines.map((old, j) => (j === i ? value : old)));
          if (kind === 'add' || kind === 'take') {
            const difference = kind === 'add' ? n + 1 : -n - 1;
            await change(addToCount, itemIds[i], difference);
            if (kind === 'add' || line.quantity) {
              become({
                ...line,
                quantity: Math.max(0, line.quantity + difference),
              });
            }
          } else if (kind === 'set') {
            await change(setCount, itemIds[i], n);
            become({ ...line, quantity: n });
          } else if (kind === 'remove') {
            await change(removeLine, itemIds[i]);
            if (lines[i]) {
              become(null);
            }
          } else if (kind === 'price') {
            items[i].price = n % 7 ? n : null;
            await db.write(tx =>
              updateItem(tx, itemIds[i], { price: items[i].price }),
            );
          } else if (kind === 'update') {
            await change(updateSnapshots);
            if (lines.some((old, j) => old && old.price !== items[j].price)) {
              remember(
                lines.map((old, j) => old && { ...old, price: items[j].price }),
              );
            }
          } else {
            await change(undoLastChange);
            lines = past.pop() ?? lines;
          }
        }
        const sum = share =>
          lines.reduce((total, line) => total + (line ? share(line) : 0), 0);
        expect(await totals()).toMatchObject({
          lines: sum(() => 1),
          notCounted: 3 - sum(() => 1),
          products: sum(line => Number(line.quantity > 0)),
          units: sum(line => line.quantity),
          unpriced: sum(line => Number(line.price === null)),
          value2: sum(line =>
            Math.floor((line.quantity * line.price + 500) / 1000),
          ),
          value0: sum(
            line =>
              Math.floor((line.quantity * line.price + 50000) / 100000) * 100,
          ),
        });
        await db.close();
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});

test('a closed inventory refuses every edit', async () => {
  const { itemIds, change } = await openCount(shopItems(1));
  await change(addToCount, itemIds[0], 1000);
  await change(closeInventory);
  for (const write of [
    addToCount,
    setCount,
    removeLine,
    updateSnapshots,
    undoLastChange,
  ]) {
    await expect(change(write, itemIds[0], 1000)).rejects.toThrow(
      'inventoryClosed',
    );
  }
});

test("a deleted item's line stays visible", async () => {
  const { db, itemIds, change, totals } = await openCount([
    { name: 'a', sku: 'X' },
  ]);
  await change(addToCount, itemIds[0], 2000);
  await db.write(tx => deleteItem(tx, itemIds[0]));
  expect(await totals()).toMatchObject({
    lines: 1,
    units: 2000,
    notCounted: 0,
  });
  expect(await change(listCountView, 'counted', { limit: 9 })).toMatchObject([
    { name: 'a', quantity: 2000, itemDeleted: 1 },
  ]);
});

test.each([
  ['0', ['0.1', '0.1', '0.1'], 300],
  ['37', ['4×12'], 85000],
])(
  '%s counted, then adding %j, is %i thousandths',
  async (start, typed, units) => {
    const { itemIds, change, totals } = await openCount(shopItems(1));
    await change(setCount, itemIds[0], parseQuantity(start));
    for (const text of typed) {
      await change(addToCount, itemIds[0], parseQuantity(text));
    }
    expect(await totals()).toMatchObject({ units });
  },
);

test('−1 is ignored at 0, and takes 0.4 to 0', async () => {
  const { itemIds, change, totals } = await openCount(shopItems(1));
  expect(await change(addToCount, itemIds[0], -1000)).toBeNull();
  expect(await totals()).toMatchObject({ lines: 0 });
  await change(setCount, itemIds[0], 400);
  await change(addToCount, itemIds[0], -1000);
  expect(await change(addToCount, itemIds[0], -1000)).toBeNull();
  expect(await totals()).toMatchObject({ lines: 1, products: 0, units: 0 });
});

test('"keep" is remembered until the price changes again', async () => {
  const { db, itemIds, change, totals } = await openCount([
    { name: 'a', price: 100 },
  ]);
  const reprice = price =>
    db.write(tx => updateItem(tx, itemIds[0], { price }));
  await change(addToCount, itemIds[0], 1000);
  await reprice(200);
  expect(await totals()).toMatchObject({ repriced: 1, value2: 100 });
  await change(keepSnapshots);
  await change(addToCount, itemIds[0], 1000);
  expect(await totals()).toMatchObject({ repriced: 0, value2: 200 });
  await reprice(300);
  expect(await totals()).toMatchObject({ repriced: 1, value2: 200 });
});
