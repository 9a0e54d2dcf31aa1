import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { shopItems, stockShop } from '../../../tests/support/shopData.js';
import { openTestDatabase } from '../../../tests/support/testDatabase.js';
import { MAX_PRICE, MAX_QUANTITY } from '../../rules/limits.js';
import { updateItem } from '../catalogue/itemWrites.js';
import { setCount } from '../count/countWrites.js';
import { listHistory } from '../count/history.js';
import { keepSnapshots } from '../count/priceWrites.js';
import { undoLastChange } from '../count/undo.js';
import { combineInventories } from './combine.js';
import { getInventory } from './inventoryReads.js';
import {
  closeInventory,
  createInventory,
  deleteInventory,
  updateInventory,
} from './inventoryWrites.js';
import { zeroRest } from './zeroRest.js';

/** An `empty` inventory, and a `full` one that has counted every item. */
async function openShop(size, path) {
  let time = 1e12;
  const db = await openTestDatabase(path, { now: () => ++time });
  const { inventoryId: full, itemIds } = await stockShop(db, shopItems(size), {
    counted: size,
  });
  const write = (work, ...args) => db.write(tx => work(tx, ...args));
  const empty = await write(createInventory, { name: 'Empty' });
  const combine = async (ids = [empty, full]) =>
    write(getInventory, await write(combineInventories, ids, { name: 'Both' }));
  return { db, write, combine, empty, full, itemIds };
}

const contentsOf = db =>
  db.read(async tx => {
    const tables = ['inventories', 'countLines', 'inventoryTotals', 'history'];
    const rows = tables.map(table => tx.all(`SELECT * FROM ${table}`));
    return JSON.stringify(await Promise.all(rows));
  });

describe.each([
  [
    'combine',
    (tx, ids, report) => combineInventories(tx, ids, { name: 'Both' }, report),
  ],
  ['zeroRest', (tx, [id], report) => zeroRest(tx, id, report)],
])('%s', (name, run) => {
  test('killed half-way, it has changed nothing, and can be run again', async () => {
    const folder = mkdtempSync(`${tmpdir()}/stock-count-`);
    const path = `${folder}/stock.db`;
    const { db, empty, full } = await openShop(2000, path);
    const before = await contentsOf(db);
    await db.close();

    const writer = spawn(process.execPath, [
      'tests/support/writeHalfWay.js',
      path,
      name,
      empty,
      full,
    ]);
    expect(String(await once(writer.stdout, 'data'))).toBe('0.5');
    writer.kill('SIGKILL');
    await once(writer, 'close');
    expect(statSync(`${path}-wal`).size).toBeGreaterThan(100_000);

    const reopened = await openTestDatabase(path);
    expect((await contentsOf(reopened)) === before).toBe(true);
    const report = jest.fn();
    await reopened.write(tx => run(tx, [empty, full], report));
    expect(report.mock.calls).toEqual([[0.5], [1]]);
    await reopened.close();
    rmSync(folder, { recursive: true });
  }, 120_000);

  test('cancelled at its last report, it has changed nothing', async () => {
    const { db, write, empty, full } = await openShop(3);
    const before = await contentsOf(db);
    const cancel = () => Promise.reject(new Error('cancelled'));
    await expect(write(run, [empty, full], cancel)).rejects.toThrow();
    expect(await contentsOf(db)).toBe(before);
  });
});

test('the rest is one step however long it is, and one Undo takes it back', async () => {
  const { write, empty, itemIds } = await openShop(1200);
  await write(setCount, empty, itemIds[0], 5000);
  const before = await write(getInventory, empty);

  expect(await write(zeroRest, empty)).toBe(1199);
  expect(await write(zeroRest, empty)).toBe(0);
  expect(await write(listHistory, empty, { limit: 9 })).toMatchObject([
    { kind: 'zero', lines: 1199 },
    { kind: 'set', lines: 1 },
  ]);
  await write(undoLastChange, empty);
  expect(await write(getInventory, empty)).toEqual(before);
});

test('a closed inventory can be combined, but not zeroed', async () => {
  const { write, combine, empty, full } = await openShop(3);
  await write(closeInventory, empty);
  await write(closeInventory, full);
  expect(await combine()).toMatchObject({ status: 'open', lines: 3 });
  await expect(write(zeroRest, empty)).rejects.toMatchObject({
    code: 'inventoryClosed',
  });
});

test('combining refuses a sum past the limit by its item, and a deleted inventory', async () => {
  const { write, combine, empty, itemIds } = await openShop(3);
  await write(setCount, empty, itemIds[1], MAX_QUANTITY);
  await expect(combine()).rejects.toMatchObject({
    code: 'combinedTooLarge',
    params: { name: shopItems(3)[1].name },
  });
  await write(deleteInventory, empty);
  await expect(combine()).rejects.toMatchObject({ code: 'inventoryGone' });
});

test('combining refuses a value past the limit', async () => {
  const { write, combine, empty, full, itemIds } = await openShop(1);
  await write(setCount, full, itemIds[0], MAX_QUANTITY);
  expect((await combine()).units).toBe(MAX_QUANTITY);
  await write(updateItem, itemIds[0], { price: MAX_PRICE });
  await write(setCount, empty, itemIds[0], 0);
  await expect(combine()).rejects.toMatchObject({ code: 'valueTooLarge' });
});

test('a price that was kept is not asked about again once combined', async () => {
  const { write, combine, full, itemIds } = await openShop(3);
  await write(updateItem, itemIds[1], { price: 1 });
  expect((await combine()).repriced).toBe(1);
  await write(keepSnapshots, full);
  expect((await combine()).repriced).toBe(0);
});

test('a combined inventory keeps the comparison that its sources agree on, while that exists', async () => {
  const { write, combine, empty, full } = await openShop(3);
  const till = await write(createInventory, { name: 'Till' });
  const lastYear = await write(createInventory, { name: 'Last year' });
  await write(updateInventory, full, { baselineId: till });
  expect(await combine()).toMatchObject({
    baselineId: till,
    baselineName: 'Till',
  });
  expect((await combine([full, till])).baselineId).toBeNull();

  await write(updateInventory, empty, { baselineId: lastYear });
  expect((await combine()).baselineId).toBeNull();
  await write(deleteInventory, till);
  expect((await write(getInventory, full)).baselineId).toBeNull();
  expect((await combine()).baselineId).toBe(lastYear);
});
