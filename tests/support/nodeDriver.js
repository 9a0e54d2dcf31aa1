import Database from 'better-sqlite3';

/** The driver of src/device/sqlite.js on better-sqlite3, with the phone's settings. */
export function openNodeDriver(path = ':memory:') {
  const sqlite = new Database(path);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('temp_store = MEMORY');
  const statements = new Map();
  const prepare = sql => {
    if (!statements.has(sql)) {
      statements.set(sql, sqlite.prepare(sql));
    }
    return statements.get(sql);
  };
  return {
    exec: async sql => {
      sqlite.exec(sql);
    },
    run: async (sql, params = []) => {
      prepare(sql).run(params);
    },
    all: async (sql, params = []) => prepare(sql).all(params),
    serialize: () => sqlite.serialize(),
    close: async () => {
      sqlite.close();
    },
  };
}
