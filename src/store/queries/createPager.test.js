import createPager from './createPager.js';

const settled = () => new Promise(resolve => setTimeout(resolve));
const numbered = count => Array.from({ length: count }, (_, id) => ({ id }));

function pagerOver(table) {
  const pager = createPager();
  const reads = [];
  pager.readFrom(async ({ after, limit }) => {
    reads.push(limit);
    if (table.failure) {
      throw table.failure;
    }
    return table.rows
      .filter(row => !after || row.id > after.id)
      .slice(0, limit);
  });
  return { pager, reads };
}

test('it holds only the pages asked for, and stops at the last', async () => {
  const { pager, reads } = pagerOver({ rows: numbered(70) });
  const lengths = [];
  for (let page = 0; page < 4; page++) {
    await settled();
    lengths.push(pager.getState().rows.length);
    pager.loadMore();
  }
  expect(lengths).toEqual([30, 60, 70, 70]);
  expect(reads).toHaveLength(3);
});

test('requests that pile up behind a read become one, which sees the latest rows', async () => {
  const table = { rows: numbered(2) };
  const { pager, reads } = pagerOver(table);
  for (let count = 3; count <= 20; count++) {
    table.rows = numbered(count);
    pager.restart();
  }
  await settled();
  expect(reads).toHaveLength(2);
  expect(pager.getState().rows).toHaveLength(20);
});

test('a failed read is reported, and a retry clears it', async () => {
  const table = { rows: numbered(1), failure: new Error('I/O') };
  const { pager } = pagerOver(table);
  await settled();
  expect(pager.getState()).toMatchObject({
    error: table.failure,
    loading: false,
  });
  table.failure = null;
  await pager.restart();
  expect(pager.getState()).toMatchObject({ error: null, rows: table.rows });
});
