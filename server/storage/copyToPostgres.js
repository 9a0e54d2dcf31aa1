import { findAccount } from './accounts.js';

const BATCH = 250;
const PHOTO_BATCH = 10;

/** Accounts come first, since the other tables refer to them. */
const listTables = sqlite =>
  sqlite('sqlite_master')
    .where({ type: 'table' })
    .whereNot('name', 'like', 'knex%')
    .whereNot('name', 'like', 'sqlite%')
    .orderByRaw("name <> 'accounts'")
    .pluck('name');

async function copyTable(sqlite, tx, table) {
  for (let after = 0; ;) {
    const rows = await sqlite(table)
      .select('*', { position: 'rowid' })
      .where('rowid', '>', after)
      .orderBy('rowid')
      .limit(table === 'photos' ? PHOTO_BATCH : BATCH);
    if (!rows.length) {
      return;
    }
    await tx(table).insert(rows.map(({ position, ...row }) => row));
    after = rows.at(-1).position;
  }
}

/** Holds the file until it is closed: what a running server took meanwhile would be left behind. */
async function lockOthersOut(sqlite) {
  await sqlite.raw('PRAGMA busy_timeout = 0');
  await sqlite.raw('PRAGMA locking_mode = EXCLUSIVE');
  await sqlite.raw('BEGIN EXCLUSIVE').catch(error => {
    throw error.code === 'SQLITE_BUSY'
      ? new Error('The SQLite file is in use. Stop the server first.')
      : error;
  });
  await sqlite.raw('COMMIT');
}

/** Copies every row as it is, in one transaction, so tokens and sync times stay good. */
export async function copyToPostgres(sqlite, postgres) {
  await lockOthersOut(sqlite);
  await postgres.transaction(async tx => {
    if (await findAccount(tx)) {
      throw new Error('The PostgreSQL database already has accounts.');
    }
    for (const table of await listTables(sqlite)) {
      await copyTable(sqlite, tx, table);
    }
  });
}
