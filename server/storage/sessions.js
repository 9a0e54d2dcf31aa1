import { createHash, randomBytes } from 'node:crypto';

const hashOf = token => createHash('sha256').update(token).digest('hex');

/** Returns a new token. Only its hash is stored, so a copy of the database signs nobody in. */
export async function startSession(db, accountId) {
  const token = randomBytes(32).toString('base64url');
  await db('sessions').insert({ tokenHash: hashOf(token), accountId });
  return token;
}

export const findSession = (db, token) =>
  db('sessions')
    .where({ tokenHash: hashOf(token) })
    .first();

export const endSession = (db, { tokenHash }) =>
  db('sessions').where({ tokenHash }).delete();
