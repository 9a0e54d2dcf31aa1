import { randomUUID } from 'node:crypto';
import { openNodeDriver } from '../../../tests/support/nodeDriver.js';
import { stockShop } from '../../../tests/support/shopData.js';
import { openTestDatabase } from '../../../tests/support/testDatabase.js';
import { codeChanges } from '../../rules/moreCodes.js';
import { blankRecord, editRecord } from '../../rules/records/edits.js';
import { lookUpInCount } from '../count/codePicks.js';
import { linkCode } from '../count/countWrites.js';
import { undoLastChange } from '../count/undo.js';
import { MIGRATIONS } from '../migrations/index.js';
import { openDatabase } from '../storage/database.js';
import { putRecords } from '../storage/tables.js';
import { findMatches } from './codeLookup.js';
import { changeItemCodes, listItemCodes, saveItemCodes } from './itemCodes.js';
import { getItem, listItems } from './itemReads.js';
import { updateItem } from './itemWrites.js';
import { refreshSearchBlocks } from './searchBlocks.js';

const EAN = '7805550001117';
const CASE = '17805550001114';

async function shopWith(item) {
  const db = await openTestDatabase();
  const { inventoryId, itemIds } = await stockShop(db, [
    { name: 'Cola', ...item },
  ]);
  const run = (work, ...args) => db.write(tx => work(tx, ...args));
  return { db, run, inventoryId, itemId: itemIds[0] };
}

test.each([
  [{}, EAN, null, EAN],
  [{ barcode: 'OLD' }, EAN, null, 'OLD'],
  [{}, EAN, 6, null],
  [{}, CASE, null, null],
  [{}, '2300456*', 1, null],
  [{ sku: 'TOR-0450' }, "TOR'0450", 1, null],
])(
  '%j, linked to %s of %s, has the barcode %s until Undo',
  async (item, code, packSize, barcode) => {
    const { run, inventoryId, itemId } = await shopWith(item);
    await run(linkCode, inventoryId, { itemId, code, packSize });
    expect(await run(getItem, itemId)).toMatchObject({ barcode });
    expect(await run(listItemCodes, itemId)).toEqual(
      barcode === code ? [] : [{ code, packSize }],
    );
    expect(await run(findMatches, code)).toHaveLength(1);

    await run(undoLastChange, inventoryId);
    expect(await run(getItem, itemId)).toMatchObject({
      barcode: null,
      ...item,
    });
    expect(await run(findMatches, code)).toEqual([]);
  },
);

test('a barcode that a link filled in is gone once it is edited away', async () => {
  const { run, inventoryId, itemId } = await shopWith({});
  await run(linkCode, inventoryId, { itemId, code: EAN, packSize: null });
  await run(changeItemCodes, itemId, codeChanges([], []), { barcode: 'NEW' });
  await run(updateItem, itemId, { barcode: 'NEW' });
  expect(await run(findMatches, EAN)).toEqual([]);
});

test('saving the form keeps a code that arrived while it was open', async () => {
  const { run, itemId } = await shopWith({});
  const [a, b, c, d] = [...'ABCD'].map(code => ({ code, packSize: 2 }));
  await run(changeItemCodes, itemId, codeChanges([], [a, b, c]), {});
  const edited = [{ code: 'b', packSize: 6 }, d];
  const changes = codeChanges([a, b], edited);
  await run(changeItemCodes, itemId, changes, {});
  expect(changes.added).toEqual(['D']);
  expect(await run(listItemCodes, itemId)).toEqual([c, d, edited[0]]);
});

test('a search finds part of a further code while it is there, even one synced before its item', async () => {
  const { db, run } = await shopWith({});
  const link = { itemId: randomUUID(), code: 'CAÑA-4417', packSize: 12 };
  async function found(query) {
    await refreshSearchBlocks(db);
    return (await run(listItems, { query, limit: 9 })).map(item => item.name);
  }
  await run(saveItemCodes, [link]);
  await run(putRecords, 'items', [
    editRecord(
      'items',
      blankRecord({ id: link.itemId }),
      { name: 'Tea' },
      db.clock,
    ),
  ]);
  expect(await found('tea ana-44')).toEqual(['Tea']);
  await run(saveItemCodes, [{ ...link, deletedAt: 5 }]);
  expect(await found('4417')).toEqual([]);
  await run(saveItemCodes, [link]);
  expect(await found('4417')).toEqual(['Tea']);
});

test('format 2 gets the new keys, and picks whose keys become one are both kept', async () => {
  const driver = openNodeDriver();
  await driver.exec(
    `${MIGRATIONS.slice(0, 2).join('')} PRAGMA user_version = 2`,
  );
  const lots = { a: 'L42', b: 'L42', c: 'L43', d: 'L43' };
  const labelOf = id => `010${EAN}10${lots[id]}`;
  for (const id of Object.keys(lots)) {
    await driver.run(
      `INSERT INTO items (id, name, searchText, barcode, barcodeKey, createdAt, updatedAt, version, dirty, stamps)
       VALUES (?, 'Kellogg’s', 'kellogg’s', ?, ?, 1, 1, 1, 0, '{}')`,
      [id, labelOf(id), labelOf(id)],
    );
  }
  for (const id of 'bc') {
    await driver.run("INSERT INTO codePicks VALUES ('count', ?, ?)", [
      labelOf(id),
      id,
    ]);
  }

  const db = await openDatabase(driver, { newId: randomUUID });
  await db.read(async tx => {
    for (const id of 'bc') {
      const { matches } = await lookUpInCount(tx, 'count', labelOf(id));
      expect(matches).toMatchObject([{ item: { id } }]);
    }
    expect(await findMatches(tx, EAN)).toHaveLength(4);
    expect(await listItems(tx, { query: "kellogg's", limit: 9 })).toHaveLength(
      4,
    );
    expect(await tx.all('SELECT id FROM items WHERE dirty')).toEqual([]);
  });
});
