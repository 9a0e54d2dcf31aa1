import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { hashPassword } from './passwords.js';
import { findAccount, setPassword } from './storage/accounts.js';
import { copyToPostgres } from './storage/copyToPostgres.js';
import { sqliteFileIn, visitStore } from './storage/openStore.js';

// The host's commands. Each takes the settings and its arguments, and returns what to print.

/** Opening a file that is not there would create it, and hide that the folder is the wrong one. */
function assertSqliteIn(dataDir) {
  if (!existsSync(sqliteFileIn(dataDir))) {
    throw new Error(
      `There is no ${sqliteFileIn(dataDir)}. Set DATA_DIR as for the server.`,
    );
  }
}

/** The password is made here, so that none is left in a shell's history. */
export function resetPassword(settings, typedEmail) {
  if (!settings.databaseUrl) {
    assertSqliteIn(settings.dataDir);
  }
  const email = typedEmail.trim().toLowerCase();
  return visitStore(settings, async db => {
    const account = await findAccount(db, { email });
    if (!account) {
      throw new Error(`No account has the e-mail ${email}.`);
    }
    const password = randomBytes(8).toString('hex').match(/.{4}/g).join('-');
    await setPassword(
      db,
      { accountId: account.id },
      await hashPassword(password),
    );
    return `Every device of ${email} is signed out. Its new password is:\n${password}`;
  });
}

export async function copyData({ dataDir, databaseUrl }) {
  if (!databaseUrl) {
    throw new Error('Set DATABASE_URL to an empty PostgreSQL database.');
  }
  assertSqliteIn(dataDir);
  await visitStore({ dataDir }, sqlite =>
    visitStore({ databaseUrl }, postgres => copyToPostgres(sqlite, postgres)),
  );
  return `Copied. Start the server with DATABASE_URL set, then delete ${sqliteFileIn(dataDir)}.`;
}
