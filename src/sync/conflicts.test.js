import { COUNT_STORIES } from '../../tests/support/countStories.js';
import { ean13, shopItems, stockShop } from '../../tests/support/shopData.js';
import {
  aMomentLater,
  setUpSync,
  syncInTurn,
} from '../../tests/support/syncShop.js';
import { listItems } from '../db/catalogue/itemReads.js';
import { updateItem } from '../db/catalogue/itemWrites.js';
import {
  addToCount,
  countNewItem,
  removeLine,
  setCount,
  settleLine,
} from '../db/count/countWrites.js';
import { listConflicts } from '../db/count/lineReads.js';
import { updateSnapshots } from '../db/count/priceWrites.js';
import { undoLastChange } from '../db/count/undo.js';
import { getInventory } from '../db/inventories/inventoryReads.js';
import { closeInventory } from '../db/inventories/inventoryWrites.js';
import {
  listLateItems,
  markLateChangesSeen,
} from '../db/syncing/lateChanges.js';
import { changesSinceClosing } from '../rules/closedTotals.js';
import { conflictChoices } from '../rules/records/countEdits.js';

const world = setUpSync();
const WRITES = { '=': setCount, '+': addToCount, '!': settleLine };

/** Returns the counts that every phone ends with. */
async function play(script) {
  const { a, b, email, inventoryId, itemId } = await world.shop();
  const phones = { a, b };
  if (script.includes('c')) {
    phones.c = await world.phone();
    await phones.c.signIn(email);
  }
  const all = Object.values(phones);
  for (const step of `${script} *`.split(' ')) {
    const [phone, act] = [phones[step[0]], step[1]];
    await aMomentLater();
    if (!phone) {
      await syncInTurn(...all, ...all);
    } else if (act === '~') {
      await phone.sync();
    } else if (act === '<') {
      await phone.write(undoLastChange, inventoryId);
    } else if (act === '-') {
      await phone.write(removeLine, inventoryId, itemId);
    } else {
      await phone.write(
        WRITES[act],
        inventoryId,
        itemId,
        Number(step.slice(2)),
      );
    }
  }
  const seen = await Promise.all(
    all.map(phone => countsOn(phone, inventoryId)),
  );
  expect(seen).toEqual(all.map(() => seen[0]));
  return seen[0];
}

async function countsOn(phone, inventoryId) {
  const { lines, units, conflicts } = await phone.read(
    getInventory,
    inventoryId,
  );
  const rows = await phone.read(listConflicts, inventoryId, { limit: 9 });
  expect(rows).toHaveLength(conflicts);
  return conflicts
    ? conflictChoices(rows[0]).quantities
    : [lines ? units : null];
}

test.each(COUNT_STORIES)('%s: %s', async (_, script, counts) => {
  expect(await play(script)).toEqual(counts);
});

test('a conflict is logged once on both phones, despite a lost reply', async () => {
  const { a, b, count } = await world.shop();
  await count(a, 5000);
  await aMomentLater();
  await count(b, 7000);
  await b.sync();
  world.once('reply', '/sync/push', () => 'drop');
  await syncInTurn(a, a, b);
  for (const phone of [a, b]) {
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

test('a count that is sent again after it was corrected stays corrected', async () => {
  const { a, b, count, inventoryId } = await world.shop();
  await count(a, 1000);
  world.once('reply', '/sync/push', () => 'drop');
  await syncInTurn(a, b);
  await count(b, 2000);
  await syncInTurn(b, a);
  expect([await countsOn(a, inventoryId), await a.log()]).toEqual([[2000], []]);
});

test('undo says that it was overtaken, then goes on to the change before', async () => {
  const { a, b, count, inventoryId, itemIds } = await world.shop();
  await a.write(setCount, inventoryId, itemIds[1], 100);
  await count(a, 5);
  await aMomentLater();
  await count(b, 8);
  await syncInTurn(b, a);
  const undo = () => a.write(undoLastChange, inventoryId);
  expect(await undo()).toMatchObject({ result: 5, overtaken: 1 });
  expect(await undo()).toMatchObject({ result: 100, overtaken: 0 });
  expect(await a.read(getInventory, inventoryId)).toMatchObject({ units: 8 });
});

describe('two phones that meet the same unknown code', () => {
  const barcode = ean13(900);
  const namesOn = async phone =>
    (await phone.read(listItems, { query: barcode, limit: 9 })).map(
      item => item.name,
    );

  test.each([
    ['Zip ties', 'Cable ties', 'Cable ties'],
    ['Zip ties', null, 'Zip ties'],
  ])(
    'named %s and %s make one item, with a conflict',
    async (first, second, name) => {
      const { a, b, inventoryId } = await world.shop();
      await a.write(countNewItem, inventoryId, { barcode, name: first }, 6);
      await aMomentLater();
      await b.write(
        countNewItem,
        inventoryId,
        { barcode: `0${barcode}`, name: second },
        6,
      );
      await syncInTurn(a, b, a);
      expect([await namesOn(a), await countsOn(a, inventoryId)]).toEqual([
        [name],
        [6, 6],
      ]);
    },
  );

  test('keep its item when only one of them undoes', async () => {
    const { a, b, inventoryId } = await world.shop();
    await a.write(countNewItem, inventoryId, { barcode }, 6);
    await b.write(countNewItem, inventoryId, { barcode }, 1);
    await b.write(undoLastChange, inventoryId);
    expect(await namesOn(b)).toEqual([]);
    await syncInTurn(a, b, a);
    for (const phone of [a, b]) {
      expect([
        await namesOn(phone),
        await countsOn(phone, inventoryId),
      ]).toEqual([[barcode], [6]]);
    }
  });
});

describe('a closed inventory', () => {
  const changesOn = async (phone, inventoryId) =>
    changesSinceClosing(await phone.read(getInventory, inventoryId), 2);

  test.each(['the closing', 'the count'])(
    'tells of a late count until someone has seen it, when %s syncs first',
    async first => {
      const { a, b, count, inventoryId } = await world.shop();
      await a.write(closeInventory, inventoryId);
      expect(await changesOn(a, inventoryId)).toEqual([]);
      await count(b, 1000);
      await syncInTurn(first === 'the count' ? b : a, a, b, a);
      expect(await changesOn(a, inventoryId)).toEqual([
        { total: 'lines', before: 0, now: 1 },
        { total: 'units', before: 0, now: 1000 },
        { total: 'value', before: 0, now: shopItems(1)[0].price },
      ]);
      await b.write(
        markLateChangesSeen,
        await b.read(getInventory, inventoryId),
      );
      await syncInTurn(b, a);
      expect(await changesOn(a, inventoryId)).toEqual([]);
    },
  );

  test('tells of a late price, and names its item', async () => {
    const { a, b, count, inventoryId, itemId } = await world.shop();
    const [{ name, price }] = shopItems(1);
    await count(a, 1000);
    await syncInTurn(a, b);
    await a.write(closeInventory, inventoryId);
    await b.write(updateItem, itemId, { price: 7 });
    await b.write(updateSnapshots, inventoryId);
    await syncInTurn(a, b, a);
    expect(await changesOn(a, inventoryId)).toEqual([
      { total: 'value', before: price, now: 7 },
    ]);
    expect(await a.read(listLateItems, inventoryId, 9)).toEqual([name]);
    expect(await a.log()).toMatchObject([
      { kind: 'lateCount', reason: { code: 'priceUpdated' } },
    ]);
  });
});

test('a restored server finds no conflict in corrected or settled lines', async () => {
  const { a, b, email } = await world.shop();
  const { inventoryId, itemIds } = await stockShop(
    a.workspace.db,
    shopItems(10),
    { counted: 10 },
  );
  await syncInTurn(a, b);
  await a.write(setCount, inventoryId, itemIds[0], 1);
  await b.write(setCount, inventoryId, itemIds[0], 2);
  await syncInTurn(a, b);
  const restore = await world.backUp(a);
  await b.write(settleLine, inventoryId, itemIds[0], 3);
  const c = await world.phone();
  await c.signIn(email);
  for (const phone of [b, c]) {
    for (const itemId of itemIds) {
      await phone.write(setCount, inventoryId, itemId, 7);
    }
    await syncInTurn(phone, a, b, c);
  }
  const log = await a.log();
  await restore();
  await syncInTurn(c, b, a);
  expect(await a.read(getInventory, inventoryId)).toMatchObject({
    units: 70,
    conflicts: 0,
  });
  expect(await a.log()).toEqual(log);
});
