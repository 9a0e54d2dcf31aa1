import { comparedShop } from '../../../tests/support/countedShop.js';
import {
  loadWorkbook,
  readWorkbook,
} from '../../../tests/support/readWorkbook.js';
import { removeLine } from '../../db/count/countWrites.js';
import { deleteInventory } from '../../db/inventories/inventoryWrites.js';

const stock = [
  { item: { name: 'A short', price: 479 }, expected: 5000, counted: 3500 },
  { item: { name: 'B missed', price: 100 }, expected: 2000 },
  { item: { name: 'C unexpected', price: 200 }, counted: 4000 },
  { item: { name: 'D sold out', price: 300 }, expected: 0 },
  { item: { name: 'E unpriced' }, expected: 1000, counted: 3000 },
  { item: { name: 'F deleted' }, expected: 1000, isDeleted: true },
  { item: { name: 'G neither' } },
];
const namesIn = rows =>
  rows
    .slice(1)
    .map(([name]) => name[0])
    .join('');

test('expected items that were not counted are rows, with quantity and differences blank', async () => {
  const { rows } = await comparedShop({ stock });
  expect(
    await rows([
      'item',
      'differenceValue',
      'expected',
      'quantity',
      'difference',
    ]),
  ).toEqual([
    ['Item', 'Difference in value', 'Expected', 'Quantity', 'Difference'],
    ['A short', -7.19, 5, 3.5, -1.5],
    ['B missed', null, 2, null, null],
    ['C unexpected', 8, 0, 4, 4],
    ['E unpriced', null, 1, 3, 2],
    ['F deleted', null, 1, null, null],
  ]);
});

test.each([
  [['expected'], {}, 'ABCEF'],
  [['difference'], {}, 'ABCEF'],
  [['differenceValue'], {}, 'ABCEF'],
  [['expected'], { off: ['expected'] }, 'ACE'],
  [['expected'], { includeNotCounted: true }, 'ABCDEFG'],
  [[], { includeNotCounted: true }, 'ABCDEG'],
])('with %j and %j the rows are %s', async (columns, switches, names) => {
  const { rows } = await comparedShop({ stock });
  expect(namesIn(await rows(['item', ...columns], switches))).toBe(names);
});

test('a line removed from either inventory is as if it was never counted', async () => {
  const { db, inventoryId, baselineId, itemIds, rows } = await comparedShop({
    stock: stock.slice(0, 2),
  });
  await db.write(async tx => {
    await removeLine(tx, inventoryId, itemIds[0]);
    await removeLine(tx, baselineId, itemIds[1]);
  });
  expect((await rows(['item', 'expected', 'difference'])).slice(1)).toEqual([
    ['A short', 5, null],
  ]);
});

test('lines whose item has not synced are compared too', async () => {
  const { db, rows } = await comparedShop({ stock: stock.slice(0, 4) });
  await db.write(tx => tx.run('DELETE FROM items'));
  expect((await rows(['expected', 'difference'])).slice(1).sort()).toEqual([
    [0, 4],
    [2, null],
    [5, -1.5],
  ]);
});

test('the totals sheet has the sums over and short, whichever columns are on', async () => {
  const { build } = await comparedShop({ stock });
  const { bytes } = await build(['item'], { totalsSheet: true });
  expect((await readWorkbook(bytes))[1].rows.slice(8)).toEqual([
    ['Compared with', 'Caja'],
    ['Units short', -1.5],
    ['Value short', -7.19],
    ['Units over', 6],
    ['Value over', 8],
    ['Expected items not counted', 2],
  ]);
});

test('a column is wide enough for its largest loss', async () => {
  const item = { name: 'Oro', price: 99999999 };
  const { build } = await comparedShop({
    stock: [{ item, expected: 9999999999, counted: 0 }],
  });
  const { worksheets } = await loadWorkbook(
    (await build(['difference'])).bytes,
  );
  expect(worksheets[0].getColumn(1).width).toBeGreaterThan(
    '-9,999,999.999'.length + 1,
  );
});

test('once the other inventory is deleted, the file has no differences', async () => {
  const { db, baselineId, build } = await comparedShop({ stock });
  await db.write(tx => deleteInventory(tx, baselineId));
  const { bytes } = await build(['item', 'expected'], { totalsSheet: true });
  const [table, totals] = await readWorkbook(bytes);
  expect([table.rows[0], namesIn(table.rows)]).toEqual([['Item'], 'ACE']);
  expect(totals.rows).toHaveLength(8);
  await expect(build(['expected'])).rejects.toMatchObject({
    code: 'noColumns',
  });
});
