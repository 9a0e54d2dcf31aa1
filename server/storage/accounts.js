import { randomUUID } from 'node:crypto';
import { AppError } from '../../src/rules/AppError.js';

export async function createAccount(db, email, passwordHash) {
  const [account] = await db('accounts')
    .insert({ id: randomUUID(), email, passwordHash })
    .onConflict('email')
    .ignore()
    .returning('*');
  if (!account) {
    throw new AppError('emailTaken');
  }
  return account;
}

/** `match` is an `{ id }` or an `{ email }`. With none, any account will do. */
export const findAccount = (db, match = {}) =>
  db('accounts').where(match).whereNull('deletedAt').first();

/** One transaction that holds the account's lock, so its writers take turns across processes. */
export function writeToAccount(db, id, work) {
  return db.transaction(async tx => {
    const account = await findAccount(tx, { id }).forUpdate();
    if (!account) {
      throw new AppError('accountGone');
    }
    return work(tx, account);
  });
}

/** Signs out every device but that of the session `tokenHash`. */
export function setPassword(db, { accountId, tokenHash = '' }, passwordHash) {
  return db.transaction(async tx => {
    await tx('accounts').where({ id: accountId }).update({ passwordHash });
    await tx('sessions').where({ accountId }).whereNot({ tokenHash }).delete();
  });
}
