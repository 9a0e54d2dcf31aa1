import fc from 'fast-check';
import { shopItems, stockShop } from '../../../tests/support/shopData.js';
import { openTestDatabase } from '../../../tests/support/testDatabase.js';
import { removeLine } from '../count/countWrites.js';
import { listItems } from './itemReads.js';
import { createItem, deleteItem, updateItem } from './itemWrites.js';
import { listCountView } from '../count/lineReads.js';
import { refreshSearchBlocks } from './searchBlocks.js';

async function allPages(db, list, query, limit) {
  const rows = [];
  let page;
  do {
    page = await db.read(tx => list(tx, { query, after: rows.at(-1), limit }));
    rows.push(...page);
  } while (page.length === limit);
  return rows;
}

const countBlocks = db =>
  db.read(async tx => {
    const [counts] = await tx.all(
      'SELECT count(*) AS blocks, count(*) - count(words) AS stale FROM searchBlocks',
    );
    return counts;
  });

test.each([
  ['caneria 1/2', 0],
  ['1/2 CAÑ', 0],
  ['50%', 1],
  ['a_b', 1],
  ['kellogg’s', 3],
  ['kellogg´s', 3],
  ['1/2”', 0],
])('searching %s finds only its item', async (query, place) => {
  const names = [
    'Cañería PVC 1/2"'.normalize('NFD'),
    '50% a_b',
    '500 axb',
    "Kellogg's",
  ];
  const db = await openTestDatabase();
  await stockShop(
    db,
    names.map(name => ({ name })),
  );
  await refreshSearchBlocks(db);
  expect(await allPages(db, listItems, query, 9)).toMatchObject([
    { name: names[place] },
  ]);
});

test('after any edits, with fresh or stale blocks, a search finds what a full scan does', async () => {
  const db = await openTestDatabase();
  const twins = Array(150).fill({ name: 'Clavo' });
  const { itemIds } = await stockShop(db, [...shopItems(2300), ...twins]);
  const word = fc.oneof(
    fc.constantFrom('clavo', 'rojo', 'ar', '!', '\u{10ffff}', '東京', '0012'),
    fc.stringMatching(/^[a-e0-3]{2,3}$/),
  );
  const words = fc.array(word, { minLength: 1, maxLength: 2 });
  const edit = fc.tuple(fc.nat(3), words);
  const edits = [
    name => db.write(tx => createItem(tx, { name })),
    name => db.write(tx => updateItem(tx, itemIds.shift(), { name })),
    () => db.write(tx => deleteItem(tx, itemIds.shift())),
    () => refreshSearchBlocks(db),
  ];
  await fc.assert(
    fc.asyncProperty(fc.array(edit), words, async (steps, query) => {
      for (const [kind, name] of steps) {
        await edits[kind](name.join(' '));
      }
      const everything = await db.read(tx =>
        tx.all(
          'SELECT id, searchText FROM items WHERE deletedAt IS NULL ORDER BY searchText, id',
        ),
      );
      const found = await allPages(db, listItems, query.join(' '), 70);
      expect(found.map(item => item.id)).toEqual(
        everything
          .filter(item => query.every(text => item.searchText.includes(text)))
          .map(item => item.id),
      );
    }),
    { seed: 2, numRuns: 120, endOnFailure: true },
  );
});

test('an edit makes one block stale, and blocks stay near their size as items arrive', async () => {
  const db = await openTestDatabase();
  const [first, ...later] = shopItems(1280);
  await stockShop(db, later.splice(0, 639));
  await refreshSearchBlocks(db);
  await db.write(tx => createItem(tx, first));
  expect(await countBlocks(db)).toEqual({ blocks: 10, stale: 1 });
  for (const item of later) {
    await db.write(tx => createItem(tx, item));
    await refreshSearchBlocks(db);
  }
  const { blocks, stale } = await countBlocks(db);
  expect(stale).toBe(0);
  expect(blocks).toBeGreaterThanOrEqual(14);
  expect(blocks).toBeLessThanOrEqual(27);
});

test('a search in a count lists its own view first, then the other, and a counted zero is counted', async () => {
  const db = await openTestDatabase();
  const names = ['Clavo 3', 'Clavo 1', 'Clavo 2', 'Brocha'];
  const { inventoryId, itemIds } = await stockShop(
    db,
    names.map(name => ({ name })),
    { counted: 2 },
  );
  const rowsOf = async view =>
    (
      await allPages(
        db,
        (tx, page) => listCountView(tx, inventoryId, view, page),
        'clavo',
        2,
      )
    ).map(row => [row.name, row.quantity, Boolean(row.elsewhere)]);
  expect(await rowsOf('counted')).toEqual([
    ['Clavo 1', 9250, false],
    ['Clavo 3', 0, false],
    ['Clavo 2', null, true],
  ]);
  await db.write(tx => removeLine(tx, inventoryId, itemIds[1]));
  expect(await rowsOf('notCounted')).toEqual([
    ['Clavo 1', null, false],
    ['Clavo 2', null, false],
    ['Clavo 3', 0, true],
  ]);
});
