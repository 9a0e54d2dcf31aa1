import fc from 'fast-check';
import { shopItems, stockShop } from '../../../tests/support/shopData.js';
import { openTestDatabase } from '../../../tests/support/testDatabase.js';
import { deleteItem, updateItem } from '../catalogue/itemWrites.js';
import { removeLine, setCount } from '../count/countWrites.js';
import { updateSnapshots } from '../count/priceWrites.js';
import { undoLastChange } from '../count/undo.js';
import { combineInventories, previewCombined } from './combine.js';
import { listDifferences, sumDifferences } from './differences.js';
import { getInventory } from './inventoryReads.js';
import { createInventory, updateInventory } from './inventoryWrites.js';
import { countRest, zeroRest } from './zeroRest.js';

// Random days of counting, done both in the app and on paper: a Map for each inventory.

const ITEMS = 7;
const RUNS = { seed: 13, numRuns: 40 };

const day = fc.array(
  fc.record({
    act: fc.oneof(
      { weight: 12, arbitrary: fc.constant('count') },
      { weight: 5, arbitrary: fc.constant('reprice') },
      {
        weight: 3,
        arbitrary: fc.constantFrom('remove', 'updatePrice', 'delete'),
      },
    ),
    inventory: fc.nat(2),
    item: fc.nat(ITEMS - 1),
    quantity: fc.oneof(
      fc.constantFrom(0, 350, 1000),
      fc.nat(20_000),
      fc.nat(3_000_000_000),
    ),
    price: fc.oneof(
      fc.constant(null),
      fc.constantFrom(0, 5, 129_000),
      fc.nat(9_999_999),
    ),
  }),
  { minLength: 30, maxLength: 60 },
);

let db;
beforeAll(async () => {
  let time = 1e12;
  db = await openTestDatabase(undefined, { now: () => ++time });
});

async function count(steps) {
  // Much quicker than migrating a new database for each day.
  await db.write(tx =>
    tx.exec(
      'DELETE FROM countLines; DELETE FROM items; DELETE FROM inventories',
    ),
  );
  const write = (work, ...args) => db.write(tx => work(tx, ...args));
  const values = shopItems(ITEMS);
  const { itemIds } = await stockShop(db, values);
  const prices = new Map(itemIds.map((id, i) => [id, values[i].price]));
  const ids = [];
  for (const name of ['A', 'B', 'C']) {
    ids.push(await write(createInventory, { name }));
  }
  const papers = ids.map(() => new Map());

  for (const [when, step] of steps.entries()) {
    const { act, quantity, price } = step;
    const [id, paper] = [ids[step.inventory], papers[step.inventory]];
    const itemId = itemIds[step.item];
    const today = { price: prices.get(itemId), when };
    if (!prices.has(itemId)) {
      continue;
    }
    if (act === 'count') {
      await write(setCount, id, itemId, quantity);
      paper.set(itemId, { ...today, ...paper.get(itemId), quantity });
    } else if (act === 'reprice') {
      await write(updateItem, itemId, { price });
      prices.set(itemId, price);
    } else if (act === 'remove') {
      await write(removeLine, id, itemId);
      paper.delete(itemId);
    } else if (act === 'delete') {
      await write(deleteItem, itemId);
      prices.delete(itemId);
    } else if (paper.has(itemId) && paper.get(itemId).price !== today.price) {
      await write(updateSnapshots, id, itemId);
      Object.assign(paper.get(itemId), today);
    }
  }
  return { write, ids, papers, itemIds, prices };
}

/** Rounds by looking at the first digit that is dropped, as a person would. */
function worth(quantity, price, decimals) {
  const digits = String(
    BigInt(Math.abs(quantity)) * BigInt(price ?? 0),
  ).padStart(6, '0');
  const cut = digits.length - 5 + decimals;
  const rounded = Number(digits.slice(0, cut)) + Number(digits[cut] >= '5');
  return Math.sign(quantity) * rounded * 10 ** (2 - decimals) + 0;
}

const sum = (rows, read) => rows.reduce((total, row) => total + read(row), 0);

function compareOnPaper(itemIds, [paper, expectedPaper], decimals) {
  return itemIds.flatMap(id => {
    const line = paper.get(id);
    const expected = expectedPaper.get(id)?.quantity ?? 0;
    if (!line) {
      const blanks = {
        quantity: null,
        difference: null,
        differenceValue: null,
      };
      return expected ? { id, group: 'notCounted', expected, ...blanks } : [];
    }
    const price = line.price ?? expectedPaper.get(id)?.price ?? null;
    const difference = line.quantity - expected;
    return {
      id,
      group: ['short', 'matching', 'over'][Math.sign(difference) + 1],
      quantity: line.quantity,
      expected,
      difference,
      differenceValue:
        price === null ? null : worth(difference, price, decimals),
    };
  });
}

const byId = rows => Object.fromEntries(rows.map(row => [row.id, row]));
const inGroup = (rows, name) => rows.filter(row => row.group === name);

async function readPages(write, comparison, page) {
  const rows = await write(listDifferences, comparison, page);
  expect(rows.length).toBeLessThanOrEqual(page.limit);
  return rows.length < page.limit
    ? rows
    : rows.concat(
        await readPages(write, comparison, { ...page, after: rows.at(-1) }),
      );
}

const linesOf = (tx, inventoryId) =>
  tx
    .all(
      `SELECT itemId AS id, quantity, unitPriceSnapshot AS price FROM countLines
       WHERE inventoryId = ? AND deletedAt IS NULL`,
      [inventoryId],
    )
    .then(byId);

test('the differences, their order and their sums are those of a recount', () =>
  fc.assert(
    fc.asyncProperty(
      day,
      fc.nat(2),
      fc.nat(3),
      async (steps, decimals, size) => {
        const { write, ids, papers, itemIds } = await count(steps);
        const comparison = {
          inventoryId: ids[0],
          baselineId: ids[1],
          decimals,
        };
        const wanted = compareOnPaper(itemIds, papers, decimals);
        const limit = size + 1;

        const rows = await readPages(write, comparison, { limit });
        expect(rows).toHaveLength(wanted.length);
        expect(byId(rows)).toMatchObject(byId(wanted));
        const largestFirst = (a, b) =>
          Math.abs(b.differenceValue) - Math.abs(a.differenceValue) ||
          Math.abs(b.difference) - Math.abs(a.difference);
        expect(rows).toEqual(
          ['short', 'over', 'notCounted', 'matching'].flatMap(name =>
            inGroup(rows, name).sort(largestFirst),
          ),
        );
        expect(
          await readPages(write, comparison, { limit, groups: ['over'] }),
        ).toEqual(inGroup(rows, 'over'));

        const sumsOf = side => ({
          items: side.length,
          units: sum(side, row => Math.abs(row.difference)),
          value: sum(side, row => Math.abs(row.differenceValue)),
          unpriced: sum(side, row => row.differenceValue === null),
        });
        expect(await write(sumDifferences, comparison)).toEqual({
          short: sumsOf(inGroup(wanted, 'short')),
          over: sumsOf(inGroup(wanted, 'over')),
          notCounted: inGroup(wanted, 'notCounted').length,
        });
      },
    ),
    RUNS,
  ));

test('the largest loss comes first, not the most units or the largest stock', async () => {
  const shelf = [
    { price: 100, expected: 900, counted: 899 },
    { price: 10, expected: 80, counted: 30 },
    { price: 3000, expected: 2, counted: 1 },
  ];
  const { write, ids } = await count(
    shelf.flatMap(({ price, expected, counted }, item) => [
      { act: 'reprice', item, price },
      { act: 'count', item, inventory: 0, quantity: counted * 1000 },
      { act: 'count', item, inventory: 1, quantity: expected * 1000 },
    ]),
  );
  const comparison = { inventoryId: ids[0], baselineId: ids[1], decimals: 2 };
  const rows = await readPages(write, comparison, { limit: 2 });
  expect(rows.map(row => row.differenceValue)).toEqual([-3000, -500, -100]);
});

test('a combined inventory has the lines and totals of a recount, and its sources stay', () =>
  fc.assert(
    fc.asyncProperty(
      day,
      fc.shuffledSubarray([0, 1, 2], { minLength: 2 }),
      async (steps, chosen) => {
        const { write, ids, papers, itemIds } = await count(steps);
        const sources = chosen.map(index => ids[index]);
        const countsOf = id =>
          chosen.flatMap(index => papers[index].get(id) ?? []);
        const counted = itemIds.filter(id => countsOf(id).length);
        const wanted = counted.map(id => ({
          id,
          quantity: sum(countsOf(id), line => line.quantity),
          price:
            countsOf(id)
              .sort((a, b) => b.when - a.when)
              .find(line => line.price !== null)?.price ?? null,
        }));
        const totals = {
          lines: wanted.length,
          units: sum(wanted, line => line.quantity),
        };
        const valueAt = decimals =>
          sum(wanted, line => worth(line.quantity, line.price, decimals));
        const readSources = tx =>
          tx.all(
            'SELECT * FROM countLines WHERE inventoryId IN (?, ?, ?) ORDER BY id',
            ids,
          );
        const before = await write(readSources);

        expect(await write(previewCombined, sources)).toMatchObject({
          ...totals,
          inSeveral: sum(counted, id => countsOf(id).length > 1),
          pricesDiffer: sum(
            counted,
            id => new Set(countsOf(id).map(line => line.price)).size > 1,
          ),
        });
        const combined = await write(combineInventories, sources, {
          name: 'All',
        });
        expect(await write(linesOf, combined)).toEqual(byId(wanted));
        expect(await write(getInventory, combined)).toMatchObject({
          ...totals,
          products: sum(wanted, line => line.quantity > 0),
          value0: valueAt(0),
          value1: valueAt(1),
          value2: valueAt(2),
        });
        expect(await write(readSources)).toEqual(before);
      },
    ),
    RUNS,
  ));

test('counting the rest as zero changes no count, leaves nothing expected, and is undone whole', () =>
  fc.assert(
    fc.asyncProperty(day, async steps => {
      const { write, ids, papers, itemIds, prices } = await count(steps);
      const [inventoryId, baselineId] = ids;
      await write(updateInventory, inventoryId, { baselineId });
      const rest = itemIds.filter(
        id =>
          !papers[0].has(id) && (prices.has(id) || papers[1].get(id)?.quantity),
      );
      fc.pre(rest.length > 0);
      const zeros = rest.map(id => ({
        id,
        quantity: 0,
        ...(prices.has(id) && { price: prices.get(id) }),
      }));
      const before = await write(linesOf, inventoryId);

      expect(await write(countRest, inventoryId)).toEqual({
        items: rest.length,
        expected: sum(rest, id => papers[1].get(id)?.quantity > 0),
      });
      expect(await write(zeroRest, inventoryId)).toBe(rest.length);
      expect(await write(linesOf, inventoryId)).toMatchObject({
        ...before,
        ...byId(zeros),
      });
      expect(
        await write(sumDifferences, { inventoryId, baselineId, decimals: 2 }),
      ).toMatchObject({ notCounted: 0 });
      await write(undoLastChange, inventoryId);
      expect(await write(linesOf, inventoryId)).toEqual(before);
    }),
    RUNS,
  ));
