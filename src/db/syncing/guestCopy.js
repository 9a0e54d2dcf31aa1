import { matchItems } from '../../rules/matchItems.js';
import { mergeRecord } from '../../rules/records/merge.js';
import { lineIdOf } from '../../rules/records/kinds.js';
import { readMeta, writeMeta } from '../storage/meta.js';
import { putRecords, toRecord, getRecords } from '../storage/tables.js';

const BATCH = 1000;

/** What the user would see go, were this database discarded. */
export async function countContents(tx) {
  const [contents] = await tx.all(
    `SELECT (SELECT items FROM catalogueTotals) AS items, count(*) AS inventories,
       coalesce(sum(lines), 0) AS lines
     FROM inventories LEFT JOIN inventoryTotals ON inventoryId = id WHERE deletedAt IS NULL`,
  );
  return contents;
}

const listCodes = tx =>
  tx.all('SELECT id, barcodeKey, skuKey FROM items WHERE deletedAt IS NULL');

/** Walks a table in the order of its key, a batch at a time. */
async function eachBatch(tx, table, key, work) {
  let after = key.map(() => '');
  for (;;) {
    const rows = await tx.all(
      `SELECT * FROM ${table} WHERE (${key}) > (${key.map(() => '?')}) ORDER BY ${key} LIMIT ?`,
      [...after, BATCH],
    );
    if (!rows.length) {
      return;
    }
    after = key.map(column => rows[rows.length - 1][column]);
    await work(rows);
  }
}

/** Two entries for one product: the later edit of each field wins, and the account's photo stays. */
const mergeItems = (own, guest) => ({
  ...mergeRecord('items', own, guest),
  photoLocalPath:
    own.photoLocalPath ?? (own.photoRemoteUrl ? null : guest.photoLocalPath),
  version: own.version + 1,
  dirty: 1,
});

async function copyItems(tx, rows, matches) {
  const matchedIds = rows.flatMap(row => matches.get(row.id) ?? []);
  const matched = await getRecords(tx, 'items', matchedIds);
  await putRecords(
    tx,
    'items',
    rows
      .map(row => toRecord('items', row))
      .map(item => {
        const own = matched.get(matches.get(item.id));
        return own ? mergeItems(own, item) : item;
      }),
  );
}

function insertRows(tx, table, rows) {
  const columns = Object.keys(rows[0]);
  return tx.run(
    `INSERT INTO ${table} (${columns})
     SELECT ${columns.map(column => `value->>'${column}'`)} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

const LOCAL_TABLES = {
  history: ['inventoryId', 'step', 'itemId', 'kind'],
  codePicks: ['inventoryId', 'codeKey'],
};

/** Copies a guest's database into an account's. Copying the same guest again does nothing. */
export async function copyGuestRows(tx, guestTx) {
  const guestId = guestTx.clock.deviceId;
  if ((await readMeta(tx, 'copiedGuest')) === guestId) {
    return;
  }
  const matches = matchItems(await listCodes(guestTx), await listCodes(tx));
  const withAccountItem = row => ({
    ...row,
    itemId: matches.get(row.itemId) ?? row.itemId,
  });
  const rekeyed = line => ({
    ...toRecord('countLines', line),
    id: lineIdOf(line.inventoryId, line.itemId),
  });

  await eachBatch(guestTx, 'items', ['id'], rows =>
    copyItems(tx, rows, matches),
  );
  await eachBatch(guestTx, 'inventories', ['id'], rows =>
    putRecords(
      tx,
      'inventories',
      rows.map(row => toRecord('inventories', row)),
    ),
  );
  await eachBatch(guestTx, 'countLines', ['id'], rows =>
    putRecords(tx, 'countLines', rows.map(withAccountItem).map(rekeyed)),
  );
  for (const [table, key] of Object.entries(LOCAL_TABLES)) {
    await eachBatch(guestTx, table, key, rows =>
      insertRows(tx, table, rows.map(withAccountItem)),
    );
  }
  await writeMeta(tx, 'copiedGuest', guestId);
}
