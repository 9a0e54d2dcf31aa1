import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import knex from 'knex';
import { migrationSource } from './migrations.js';

// FULL: a push is on disk before it is acknowledged. secure_delete: a deleted account is zeroed.
// The pushes of a first sync rewrite the same index pages, so checkpoints are rarer than usual,
// the cache is larger, and the copies that a statement keeps of those pages stay in memory.
const PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA wal_autocheckpoint = 10000;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -65536;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;`;

/** Any number will do, so long as every server process takes the same lock. */
const MIGRATION_LOCK = 20270106;

export const sqliteFileIn = dataDir => join(dataDir, 'stock-count.db');

export const isSqlite = db => db.client.dialect === 'sqlite3';

function sqliteFile(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return sqliteFileIn(dataDir);
}

const sqliteConfig = dataDir => ({
  client: 'better-sqlite3',
  connection: { filename: dataDir ? sqliteFile(dataDir) : ':memory:' },
  useNullAsDefault: true,
  pool: {
    min: 1,
    max: 1,
    afterCreate: (connection, done) => {
      connection.exec(PRAGMAS);
      done();
    },
  },
});

const migrate = db => db.migrate.latest({ migrationSource });

/** Knex's own lock fails a second process that starts at the same moment; this one makes it wait. */
const migrateInTurn = db =>
  db.transaction(async turn => {
    await turn.raw('SELECT pg_advisory_xact_lock(?)', [MIGRATION_LOCK]);
    await migrate(db);
  });

/** PostgreSQL at `databaseUrl`, else SQLite in `dataDir`, else SQLite in memory. */
export async function openStore({ databaseUrl, dataDir }) {
  const db = knex({
    ...(databaseUrl
      ? { client: 'pg', connection: databaseUrl }
      : sqliteConfig(dataDir)),
    // Otherwise an error's message, and so the log, would hold the query's values.
    compileSqlOnError: false,
  });
  try {
    await (databaseUrl ? migrateInTurn(db) : migrate(db));
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

/** Opens a store for as long as `work` takes. */
export async function visitStore(place, work) {
  const db = await openStore(place);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
