import { isSqlite } from './openStore.js';

// SQLite writes each page that it zeroes to its log first, so erasing an account in one statement
// would need as much free disk as the account takes. These batches fit in the reserve.
const BULK = [
  { table: 'photos', key: 'id', batch: 10 },
  { table: 'records', key: 'key', batch: 2000 },
];

async function eraseAccount(db, accountId) {
  for (const { table, key, batch } of BULK) {
    const owned = () => db(table).where({ accountId });
    let erased;
    do {
      erased = await owned()
        .whereIn(key, owned().select(key).limit(batch))
        .delete();
    } while (erased > 0);
  }
  await db('accounts').where({ id: accountId }).delete();
  // Until a checkpoint, SQLite's file and its log still hold the pages that were zeroed.
  if (isSqlite(db)) {
    await db.raw('PRAGMA wal_checkpoint(TRUNCATE)');
  }
}

/** One commit ends the account and frees its e-mail. What it owned is erased after that. */
export async function deleteAccount(db, id) {
  await db.transaction(async tx => {
    await tx('accounts')
      .where({ id })
      .update({ email: id, deletedAt: Date.now() });
    await tx('sessions').where({ accountId: id }).delete();
  });
  await eraseAccount(db, id);
}

/** Erases the accounts whose deletion was cut short. */
export async function finishDeletions(db) {
  for (const id of await db('accounts').whereNotNull('deletedAt').pluck('id')) {
    await eraseAccount(db, id);
  }
}
