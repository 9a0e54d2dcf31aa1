import { createHash, randomBytes } from 'node:crypto';
import { AppError } from '../../src/rules/AppError.js';
import { writeToAccount } from './accounts.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const UNUSED_LIFE_MS = 90 * DAY_MS;

const hashOf = token => createHash('sha256').update(token).digest('hex');

/** Returns a new token. Only its hash is stored, so a copy of the database signs nobody in. */
export function startSession(db, { id: accountId, passwordHash }) {
  return writeToAccount(db, accountId, async (tx, account) => {
    // The password may have been changed while this one was being checked.
    if (account.passwordHash !== passwordHash) {
      throw new AppError('wrongCredentials');
    }
    const token = randomBytes(32).toString('base64url');
    const usedAt = Date.now();
    await tx('sessions')
      .where({ accountId })
      .where('usedAt', '<=', usedAt - UNUSED_LIFE_MS)
      .delete();
    await tx('sessions').insert({
      tokenHash: hashOf(token),
      accountId,
      usedAt,
    });
    return token;
  });
}

/** The token's session, unless it has lapsed. Its use is noted once a day. */
export async function resumeSession(db, token) {
  const own = () => db('sessions').where({ tokenHash: hashOf(token) });
  const now = Date.now();
  const session = await own()
    .where('usedAt', '>', now - UNUSED_LIFE_MS)
    .first();
  if (session && now - Number(session.usedAt) > DAY_MS) {
    await own().update({ usedAt: now });
  }
  return session;
}

export const endSession = (db, { tokenHash }) =>
  db('sessions').where({ tokenHash }).delete();
