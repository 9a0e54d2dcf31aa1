import fc from 'fast-check';
import { ean13, stockShop } from '../../../tests/support/shopData.js';
import {
  aMomentLater,
  setUpSync,
  syncInTurn,
} from '../../../tests/support/syncShop.js';
import { openTestDatabase } from '../../../tests/support/testDatabase.js';
import { lookUpInCount } from '../count/codePicks.js';
import {
  addToCount,
  countNewItem,
  linkCode,
  settleLine,
} from '../count/countWrites.js';
import { listCountView } from '../count/lineReads.js';
import { undoLastChange } from '../count/undo.js';
import { getInventory } from '../inventories/inventoryReads.js';
import {
  closeInventory,
  createInventory,
  reopenInventory,
} from '../inventories/inventoryWrites.js';
import { listItemCodes } from './itemCodes.js';
import { getItem } from './itemReads.js';
import { updateItem } from './itemWrites.js';
import {
  linkUnnamed,
  listUnnamed,
  nameItem,
  suggestItems,
} from './unnamedItems.js';

const EAN = '7805550001117';
const CASE = '17805550001114';
const ALL = { limit: 99 };

async function unitsIn(tx, inventoryId) {
  const rows = await listCountView(tx, inventoryId, 'counted', ALL);
  return Object.fromEntries(rows.map(row => [row.name, row.quantity / 1000]));
}

/** Counts a code as Continuous does, and an unknown one unnamed. Returns the item's id. */
async function scan(tx, inventoryId, barcode, times = 1) {
  const [match] = (await lookUpInCount(tx, inventoryId, barcode)).matches;
  const { change } = await (match
    ? addToCount(tx, inventoryId, match.item.id, times * match.packSize * 1000)
    : countNewItem(tx, inventoryId, { barcode }, times * 1000));
  return change.itemId;
}

async function openShop() {
  const db = await openTestDatabase();
  const run = (work, ...args) => db.write(tx => work(tx, ...args));
  const { inventoryId, itemIds } = await stockShop(db, [
    { name: 'Cola', price: 100, barcode: EAN },
  ]);
  const floor = await run(createInventory, { name: 'Floor' });
  const link = { itemId: itemIds[0], code: CASE, packSize: 12 };
  return { run, back: inventoryId, floor, link };
}

test('linking moves the count in each open inventory, and one Undo takes it all back', async () => {
  const { run, back, floor, link } = await openShop();
  await run(scan, back, EAN, 3);
  const unnamedId = await run(scan, back, CASE, 5);
  await run(scan, floor, CASE, 0.5);
  expect(await run(suggestItems, CASE)).toMatchObject([
    { item: { name: 'Cola' }, reason: 'case' },
  ]);

  await run(linkUnnamed, back, unnamedId, link);
  await expect(run(linkUnnamed, back, unnamedId, link)).rejects.toThrow(
    'unnamedChanged',
  );
  expect(await run(unitsIn, back)).toEqual({ Cola: 63 });
  expect(await run(getInventory, floor)).toMatchObject({
    value2: 600,
    unnamed: 0,
  });
  expect(await run(getItem, unnamedId)).toBeNull();

  await run(undoLastChange, floor);
  expect(await run(unitsIn, back)).toEqual({ Cola: 3, [CASE]: 5 });
  expect(await run(listUnnamed, floor, ALL)).toMatchObject([
    { id: unnamedId, quantity: 500, linkedQuantity: null },
  ]);
  expect(await run(listItemCodes, link.itemId)).toEqual([]);
  expect(await run(getItem, unnamedId)).not.toBeNull();
});

test('a closed inventory keeps its line, which can be linked once it is reopened', async () => {
  const { run, back, floor, link } = await openShop();
  const unnamedId = await run(scan, back, CASE, 5);
  await run(scan, floor, CASE, 2);
  await run(closeInventory, floor);
  await expect(run(linkUnnamed, floor, unnamedId, link)).rejects.toThrow(
    'inventoryClosed',
  );
  await run(linkUnnamed, back, unnamedId, link);
  expect(await run(unitsIn, floor)).toEqual({ [CASE]: 2 });

  await run(reopenInventory, floor);
  await run(scan, floor, CASE);
  expect(await run(suggestItems, CASE)).toMatchObject([
    { reason: 'same', packSize: 12 },
  ]);
  await run(linkUnnamed, floor, unnamedId, link);
  expect(await run(unitsIn, floor)).toEqual({ Cola: 36 });

  await run(undoLastChange, floor);
  expect(await run(unitsIn, floor)).toEqual({ Cola: 12, [CASE]: 2 });
  expect(await run(unitsIn, back)).toEqual({ Cola: 60 });
  expect(await run(listItemCodes, link.itemId)).toHaveLength(1);
});

test('the case of an unnamed six-pack follows it, and too large a count changes nothing', async () => {
  const { run, back, link } = await openShop();
  const itemId = await run(scan, back, 'SIX', 2000);
  await run(linkCode, back, { itemId, code: 'BOX', packSize: 4 });
  const linkAs = packSize =>
    run(linkUnnamed, back, itemId, { ...link, code: 'SIX', packSize });
  await expect(linkAs(6000)).rejects.toThrow('quantityTooLarge');
  await expect(linkAs(30000)).rejects.toThrow('packSize');
  expect(await run(unitsIn, back)).toEqual({ SIX: 2000 });
  await linkAs(6);
  expect(await run(listItemCodes, link.itemId)).toEqual([
    { code: 'SIX', packSize: 6 },
    { code: 'BOX', packSize: 24 },
  ]);
});

test('naming gives its price to open inventories without a question', async () => {
  const { run, back, floor } = await openShop();
  const itemId = await run(scan, back, 'TEA', 3);
  await run(scan, floor, 'TEA');
  await run(closeInventory, floor);
  await run(nameItem, itemId, { name: 'Tea', price: 250 });
  expect(await run(getInventory, back)).toMatchObject({
    unnamed: 0,
    repriced: 0,
    value2: 750,
  });
  expect(await run(getInventory, floor)).toMatchObject({
    unnamed: 0,
    value2: 0,
  });
});

test('an unnamed item whose barcode is corrected is still unnamed', async () => {
  const { run, back } = await openShop();
  await run(updateItem, await run(scan, back, 'TAE'), { barcode: 'TEA' });
  expect(await run(unitsIn, back)).toEqual({ TEA: 1 });
  expect(await run(getInventory, back)).toMatchObject({ unnamed: 1 });
});

test('whatever is scanned, linked, undone, closed or reopened, each unit is counted once', async () => {
  const packs = [1, 6, 12].map(packSize => ({
    code: ean13(packSize),
    packSize,
  }));
  const kinds = [
    'scan',
    'scan',
    'scan',
    'link',
    'link',
    'undo',
    'undo',
    'toggle',
  ];
  const steps = fc.array(
    fc.tuple(fc.constantFrom(...kinds), fc.nat(1), fc.constantFrom(...packs)),
    { minLength: 20, maxLength: 40 },
  );
  const packOf = code => packs.find(pack => pack.code === code);
  await fc.assert(
    fc.asyncProperty(steps, async actions => {
      const { run, back, floor, link } = await openShop();
      const shelves = [back, floor].map(id => ({
        id,
        isOpen: true,
        scans: [],
      }));
      for (const [kind, place, pack] of actions) {
        const shelf = shelves[place];
        const [first] = await run(listUnnamed, shelf.id, ALL);
        if (kind === 'toggle' || !shelf.isOpen) {
          await run(shelf.isOpen ? closeInventory : reopenInventory, shelf.id);
          shelf.isOpen = !shelf.isOpen;
        } else if (kind === 'scan') {
          await run(scan, shelf.id, pack.code);
          shelf.scans.push(pack.packSize);
        } else if (kind === 'undo') {
          const undone = await run(undoLastChange, shelf.id);
          expect(undone?.overtaken).toBeFalsy();
          shelf.scans.length -= undone?.kind === 'add';
        } else if (first) {
          await run(linkUnnamed, shelf.id, first.id, {
            ...link,
            ...packOf(first.barcode),
          });
        }
        for (const { id, scans } of shelves) {
          const lines = Object.entries(await run(unitsIn, id));
          const units = lines.reduce(
            (sum, [name, n]) => sum + n * (packOf(name)?.packSize ?? 1),
            0,
          );
          expect(units).toBe(scans.reduce((sum, n) => sum + n, 0));
          const { unnamed } = await run(getInventory, id);
          expect(unnamed).toBe(lines.filter(([name]) => packOf(name)).length);
        }
      }
    }),
    { seed: 13, numRuns: 25 },
  );
});

describe('on two phones', () => {
  const world = setUpSync();

  async function countFiveCases() {
    const { a, b, inventoryId, itemIds } = await world.shop();
    const unnamedId = await a.write(scan, inventoryId, CASE, 5);
    await syncInTurn(a, b);
    const link = (phone, { to = 0, alreadyLinked } = {}) =>
      phone.write(linkUnnamed, inventoryId, unnamedId, {
        itemId: itemIds[to],
        code: CASE,
        packSize: 12,
        alreadyLinked,
      });
    async function expectOnBoth(totals) {
      await syncInTurn(a, b, a);
      for (const phone of [a, b]) {
        expect(await phone.read(getInventory, inventoryId)).toMatchObject(
          totals,
        );
      }
    }
    return { a, b, inventoryId, unnamedId, link, expectOnBoth };
  }

  test('the same link, made on both, counts once and is no conflict', async () => {
    const { a, b, link, expectOnBoth } = await countFiveCases();
    await expectOnBoth({ unnamed: 1 });
    await link(a);
    await link(b);
    await expectOnBoth({ units: 60000, unnamed: 0, conflicts: 0 });
  });

  test('links to different items are a conflict until it is settled', async () => {
    const { a, b, inventoryId, unnamedId, link, expectOnBoth } =
      await countFiveCases();
    await link(a);
    await link(b, { to: 1 });
    await expectOnBoth({ lines: 2, conflicts: 1 });
    await a.write(settleLine, inventoryId, unnamedId, null);
    await expectOnBoth({ lines: 2, conflicts: 0 });
  });

  test('equal counts that each phone made and linked by itself are a conflict', async () => {
    const { a, b, inventoryId, link, expectOnBoth } = await countFiveCases();
    for (const phone of [a, b]) {
      await phone.write(scan, inventoryId, CASE);
      await link(phone);
    }
    await expectOnBoth({ units: 72000, conflicts: 1 });
  });

  test('cases counted while the other phone linked are added, and the rest not again', async () => {
    const { a, b, inventoryId, unnamedId, link, expectOnBoth } =
      await countFiveCases();
    await link(a);
    await aMomentLater();
    await b.write(scan, inventoryId, CASE, 3);
    await expectOnBoth({ unnamed: 1, conflicts: 1 });
    await expect(link(b)).rejects.toThrow('unnamedInConflict');

    await b.write(settleLine, inventoryId, unnamedId, 8000);
    const [row] = await b.read(listUnnamed, inventoryId, ALL);
    await link(b, { alreadyLinked: row.linkedQuantity });
    await expectOnBoth({ units: 96000, unnamed: 0, conflicts: 0 });
  });
});
