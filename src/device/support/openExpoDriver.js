import { openDatabaseAsync } from 'expo-sqlite';
import { ignoreFailure } from './deviceError.js';

const BULK_TEXT_LENGTH = 100_000;

const isBulk = value =>
  typeof value === 'string' && value.length > BULK_TEXT_LENGTH;

/** Opens a database behind the driver that src/db uses. Calls must not overlap. */
export async function openExpoDriver(fileName, pragmas) {
  // Unshared, or a connection left by a development reload could be mid-transaction.
  const database = await openDatabaseAsync(fileName, {
    useNewConnection: true,
  });
  try {
    await database.execAsync(pragmas);
  } catch (error) {
    await database.closeAsync().catch(ignoreFailure);
    throw error;
  }

  const statements = new Map();

  async function forget(sql) {
    const statement = statements.get(sql);
    statements.delete(sql);
    // Finalising reports the statement's last error a second time.
    await statement.finalizeAsync().catch(ignoreFailure);
  }

  async function all(sql, params = []) {
    if (!statements.has(sql)) {
      statements.set(sql, await database.prepareAsync(sql));
    }
    let rows;
    try {
      const result = await statements.get(sql).executeAsync(params);
      // A statement that is not read to its end stays open and blocks COMMIT.
      rows = await result.getAllAsync();
    } catch (error) {
      await forget(sql);
      throw error;
    }
    // A kept statement also keeps its last parameters in memory.
    if (params.some(isBulk)) {
      await forget(sql);
    }
    return rows;
  }

  return {
    exec: sql => database.execAsync(sql),
    run: async (sql, params) => {
      await all(sql, params);
    },
    all,
    close: async () => {
      await Promise.all([...statements.keys()].map(forget));
      await database.closeAsync();
    },
  };
}
