import { randomUUID } from 'node:crypto';
import { AppError } from '../../src/rules/AppError.js';

export async function createAccount(db, email, passwordHash) {
  const [account] = await db('accounts')
    .insert({ id: randomUUID(), email, passwordHash })
    .onConflict('email')
    .ignore()
    .returning('id');
  if (!account) {
    throw new AppError('emailTaken');
  }
  return account.id;
}

export const findAccount = (db, email) =>
  db('accounts').where({ email }).first();

export async function deleteAccount(db, id) {
  await db('accounts').where({ id }).delete();
  // Until a checkpoint, SQLite's file and its log still hold the pages that were zeroed.
  if (db.client.dialect === 'sqlite3') {
    await db.raw('PRAGMA wal_checkpoint(TRUNCATE)');
  }
}

/** One transaction that holds the account's lock, so its writers take turns across processes. */
export function writeToAccount(db, id, work) {
  return db.transaction(async tx => {
    if (!(await tx('accounts').where({ id }).forUpdate().first('id'))) {
      throw new AppError('sessionExpired');
    }
    return work(tx);
  });
}
