import {
  ean13,
  shopItems,
  stockShop,
} from '../../../tests/support/shopData.js';
import { openTestDatabase } from '../../../tests/support/testDatabase.js';
import { MAX_PRICE, MAX_QUANTITY } from '../../rules/limits.js';
import { reportedCount } from '../../rules/records/lineCounts.js';
import { saveItemCodes } from '../catalogue/itemCodes.js';
import { getItem, listItems } from '../catalogue/itemReads.js';
import { createItem, deleteItem, updateItem } from '../catalogue/itemWrites.js';
import { getInventory } from '../inventories/inventoryReads.js';
import {
  closeInventory,
  createInventory,
  deleteInventory,
} from '../inventories/inventoryWrites.js';
import { lookUpInCount, savePick } from './codePicks.js';
import {
  addToCount,
  countNewItem,
  linkCode,
  removeLine,
  setCount,
  setCounts,
  settleLine,
} from './countWrites.js';
import { OVERTAKEN, listHistory, recordStep } from './history.js';
import { listCountView } from './lineReads.js';
import { keepSnapshots, updateSnapshots } from './priceWrites.js';
import { undoLastChange } from './undo.js';

async function openCount(items) {
  const db = await openTestDatabase();
  const { inventoryId, itemIds } = await stockShop(db, items);
  const write = (work, ...args) => db.write(tx => work(tx, ...args));
  const change = (work, ...args) => write(work, inventoryId, ...args);
  return {
    itemIds,
    write,
    change,
    undo: () => change(undoLastChange),
    totals: () => change(getInventory),
  };
}

const barcode = ean13(900);
const ALL = { limit: 9 };

describe('an item made from a scan', () => {
  test('goes with its count while unnamed, and comes back as the same item', async () => {
    const { write, change, undo } = await openCount([]);
    const first = await change(countNewItem, { barcode }, 1000);
    expect(await write(listItems, ALL)).toMatchObject([
      { name: barcode, barcode },
    ]);
    await undo();
    expect(await write(listItems, ALL)).toEqual([]);
    await change(countNewItem, { barcode, name: 'Té', price: 5 }, 1000);
    expect(await write(listItems, ALL)).toMatchObject([
      { id: first.change.itemId, name: 'Té', price: 5 },
    ]);
  });

  test.each([
    ['named', (write, id) => write(updateItem, id, { name: 'Té' })],
    [
      'photographed',
      (write, id) => write(updateItem, id, { photoLocalPath: 'a.jpg' }),
    ],
    [
      'counted elsewhere',
      async (write, id) =>
        write(setCount, await write(createInventory, { name: 'Sala' }), id, 0),
    ],
  ])('stays once it is %s', async (_, use) => {
    const { write, change, undo, totals } = await openCount([]);
    await use(
      write,
      (await change(countNewItem, { barcode }, 1000)).change.itemId,
    );
    await undo();
    expect(await totals()).toMatchObject({ lines: 0, notCounted: 1 });
  });

  test.each([
    ['deleted', deleteItem],
    ['given another barcode', (tx, id) => updateItem(tx, id, { barcode: 'X' })],
  ])('is not mistaken for an earlier one that was %s', async (_, edit) => {
    const { write, change, totals } = await openCount([]);
    await write(
      edit,
      (await change(countNewItem, { barcode, name: 'Té' }, 1000)).change.itemId,
    );
    const { change: second } = await change(countNewItem, { barcode }, 1000);
    expect(await write(getItem, second.itemId)).toMatchObject({
      name: barcode,
    });
    expect(await totals()).toMatchObject({ lines: 2 });
  });

  test('needs no barcode, and takes a long one whole', async () => {
    const { write, change } = await openCount([]);
    await change(countNewItem, { name: 'Té', barcode: null }, 1000);
    await change(countNewItem, { barcode: ` ${'q'.repeat(300)}` }, 1000);
    expect(await write(listItems, ALL)).toMatchObject([
      { name: 'q'.repeat(200), barcode: ` ${'q'.repeat(300)}` },
      { name: 'Té', barcode: null },
    ]);
  });
});

test('a link and its count are one step of the history, and one Undo', async () => {
  const {
    itemIds: [itemId],
    change,
    undo,
    totals,
  } = await openCount(shopItems(1));
  await change(setCount, itemId, 2000);
  const step = await change(linkCode, { itemId, code: 'BOX', packSize: 12 });
  await change(addToCount, itemId, 12000, { step });
  const [newest] = await change(listHistory, { limit: 1 });
  expect(newest).toMatchObject({
    kind: 'add',
    result: 14000,
    lines: 1,
    undone: 0,
  });
  expect(await change(listHistory, { after: newest, limit: 9 })).toMatchObject([
    { kind: 'set' },
  ]);
  await undo();
  expect((await change(lookUpInCount, 'BOX')).matches).toEqual([]);
  expect(await totals()).toMatchObject({ units: 2000 });
});

test.each([
  ['zero', 1, { lines: 1, units: 9 }],
  ['set', 2, { lines: 2, units: 9 }],
])(
  'when one line of a step of kind %s was recounted, Undo leaves %i',
  async (kind, overtaken, left) => {
    const { itemIds, change, undo, totals } = await openCount(shopItems(2));
    const zeros = itemIds.map(itemId => ({ itemId, quantity: 0, price: null }));
    await change(recordStep, await change(setCounts, zeros, kind));
    await change(setCounts, [{ ...zeros[0], quantity: 9 }]);
    expect(await undo()).toMatchObject({ lines: 2, overtaken });
    expect([await undo(), await totals()]).toMatchObject([null, left]);
  },
);

test('a step of more lines than one batch is undone whole', async () => {
  const { itemIds, change, undo, totals } = await openCount(shopItems(1001));
  const zeros = itemIds.map(itemId => ({ itemId, quantity: 0, price: null }));
  await change(recordStep, await change(setCounts, zeros, 'zero'));
  await undo();
  expect(await totals()).toMatchObject({ lines: 0 });
});

test('a history from before counts had ids is undone while its results stand', async () => {
  const {
    itemIds: [itemId],
    write,
    change,
    undo,
    totals,
  } = await openCount(shopItems(1));
  await change(setCount, itemId, 5);
  await change(setCount, itemId, 0);
  await change(removeLine, itemId);
  await change(setCount, itemId, 7);
  await write(tx => tx.run('UPDATE history SET details = NULL'));
  for (const left of [{ lines: 0 }, { lines: 1, units: 0 }, { units: 5 }]) {
    await undo();
    expect(await totals()).toMatchObject(left);
  }
  await change(setCounts, [{ itemId, quantity: 8, price: null }]);
  await undo();
  expect((await change(listHistory, ALL)).map(entry => entry.undone)).toEqual([
    1,
    1,
    1,
    OVERTAKEN,
  ]);
  expect(await totals()).toMatchObject({ units: 8 });
});

test('one line’s price can be updated after "keep", and Undo leaves a price updated since', async () => {
  const { itemIds, write, change, undo, totals } = await openCount([
    { name: 'a', price: 1 },
    { name: 'b', price: 1 },
  ]);
  for (const itemId of itemIds) {
    await change(setCount, itemId, 1000);
    await write(updateItem, itemId, { price: null });
  }
  await change(keepSnapshots);
  await change(updateSnapshots, itemIds[0]);
  expect(await totals()).toMatchObject({ repriced: 0, value2: 1 });
  await write(tx => tx.run('UPDATE countLines SET unitPriceSnapshot = 7'));
  expect(await undo()).toMatchObject({ kind: 'price', overtaken: 1 });
});

test.each([
  ['removed', removeLine, 2],
  [
    'undone to nothing',
    async (tx, id) => (await undoLastChange(tx, id)) && undoLastChange(tx, id),
    2,
  ],
  ['undone in part', undoLastChange, 1],
])(
  'when a picked item’s line is %s, the pick goes only with the line',
  async (_, take, matches) => {
    const {
      itemIds: [itemId],
      change,
    } = await openCount(['a', 'b'].map(name => ({ name, barcode })));
    await change(savePick, barcode, itemId);
    await change(addToCount, itemId, 1000);
    await change(addToCount, itemId, 1000);
    await change(take, itemId);
    expect((await change(lookUpInCount, barcode)).matches).toHaveLength(
      matches,
    );
  },
);

test('the line changed last is on top, also within one millisecond and after Undo', async () => {
  const { itemIds, change, undo } = await openCount(shopItems(5));
  const order = async () =>
    (await change(listCountView, 'counted', ALL)).map(row => row.id);
  await change(async (tx, inventoryId) => {
    const frozen = { ...tx, clock: { deviceId: 'a', now: () => 5 } };
    for (const itemId of itemIds) {
      await addToCount(frozen, inventoryId, itemId, 1000);
    }
  });
  await change(removeLine, itemIds[0]);
  await undo();
  expect(await order()).toEqual([0, 4, 3, 2, 1].map(index => itemIds[index]));
});

test('a write past a limit, or to what is gone or closed, is refused whole', async () => {
  const {
    itemIds: [dear, gone],
    write,
    change,
    totals,
  } = await openCount([{ name: 'a', price: MAX_PRICE }, { name: 'b' }]);
  const refusal = (...args) => change(...args).catch(error => error.code);
  const many = quantity => [{ itemId: dear, quantity, price: MAX_PRICE }];
  await write(deleteItem, gone);
  expect(await refusal(setCount, dear, MAX_QUANTITY)).toBe('valueTooLarge');
  expect(await refusal(setCounts, many(MAX_QUANTITY))).toBe('valueTooLarge');
  expect(await refusal(setCount, dear, MAX_QUANTITY + 1)).toBe(
    'quantityTooLarge',
  );
  expect(await refusal(addToCount, gone, 1000)).toBe('itemGone');
  await change(closeInventory);
  expect(await refusal(setCounts, many(1))).toBe('inventoryClosed');
  expect(
    await refusal(linkCode, { itemId: dear, code: 'X', packSize: 1 }),
  ).toBe('inventoryClosed');
  expect(await totals()).toMatchObject({ lines: 0 });
  await change(deleteInventory);
  expect(await refusal(addToCount, dear, 1)).toBe('inventoryGone');
});

test('neither a price nor Undo can take the value past its limit', async () => {
  const {
    itemIds: [a, b],
    write,
    change,
    undo,
  } = await openCount([
    { name: 'a', price: MAX_PRICE },
    { name: 'b', price: 1 },
  ]);
  await change(setCount, b, 900_000);
  await change(setCount, a, 900_000);
  await write(updateItem, b, { price: MAX_PRICE });
  await expect(change(updateSnapshots)).rejects.toThrow('valueTooLarge');
  await change(removeLine, a);
  await change(setCounts, [
    {
      itemId: await write(createItem, { name: 'c' }),
      quantity: 900_000,
      price: MAX_PRICE,
    },
  ]);
  await expect(undo()).rejects.toThrow('valueTooLarge');
});

test('Undo leaves a linked code that was edited since, and an unnamed item that it did not make', async () => {
  const {
    itemIds: [itemId],
    write,
    change,
    undo,
  } = await openCount([{ name: barcode, barcode }]);
  const step = await change(linkCode, { itemId, code: 'BOX', packSize: 12 });
  await change(addToCount, itemId, 1000, { step });
  await write(saveItemCodes, [{ itemId, code: 'BOX', packSize: 6 }]);
  await undo();
  expect((await change(lookUpInCount, 'BOX')).matches).toMatchObject([
    { packSize: 6 },
  ]);
});

test('a conflict takes only one of its own answers, once, and Undo opens it again', async () => {
  const {
    itemIds: [itemId],
    write,
    change,
    undo,
    totals,
  } = await openCount(shopItems(1));
  await change(setCount, itemId, 8);
  await write(tx =>
    tx.run('UPDATE countLines SET otherCounts = ?', [
      JSON.stringify([reportedCount(5)]),
    ]),
  );
  for (const wrong of [12, null]) {
    await expect(change(settleLine, itemId, wrong)).rejects.toThrow(
      'conflictChanged',
    );
  }
  await change(settleLine, itemId, 13);
  expect(await change(settleLine, itemId, 5)).toBeNull();
  expect(await totals()).toMatchObject({ units: 13, conflicts: 0 });
  await undo();
  expect(await totals()).toMatchObject({ units: 8, conflicts: 1 });
});
