import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { buildApp } from './app.js';
import { readSettings } from './settings.js';
import { findAccount } from './storage/accounts.js';
import { finishDeletions } from './storage/deletion.js';
import { openStore, sqliteFileIn, visitStore } from './storage/openStore.js';
import { webApp } from './webApp.js';

const WEB_ROOT = fileURLToPath(new URL('../dist', import.meta.url));

/** An empty PostgreSQL database would tell every device that its account is gone. */
async function assertNothingLeftBehind(db, { databaseUrl, dataDir }) {
  const file = sqliteFileIn(dataDir);
  if (
    databaseUrl &&
    existsSync(file) &&
    !(await findAccount(db)) &&
    (await visitStore({ dataDir }, findAccount))
  ) {
    throw new Error(
      `${file} has accounts, and the database at DATABASE_URL has none. Run "stock-count copy-to-postgres" first, or move that file away to start empty.`,
    );
  }
}

/** Runs the server as this process's one job, until it is told to stop. */
export async function serve({ web }) {
  try {
    const settings = readSettings(process.env);
    const db = await openStore(settings);
    await assertNothingLeftBehind(db, settings);
    await finishDeletions(db);
    const app = buildApp(db, settings);
    if (web) {
      app.register(webApp, { root: WEB_ROOT });
    }
    await app.listen({ host: settings.host, port: settings.port });
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.once(signal, () => app.close());
    }
    console.log(`Stock Count is at ${app.listeningOrigin}`);
  } catch (error) {
    console.error(`The server could not start. ${error.message}`);
    process.exit(1);
  }
}
