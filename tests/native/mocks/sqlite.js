// The native half of expo-sqlite, on real files. The library's JavaScript runs as it is.
import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { Platform } from 'react-native';
import { folders, nativeError, state } from '../state.js';

const WRITES_NOTHING = /^\s*(BEGIN|COMMIT|ROLLBACK|SAVEPOINT|RELEASE|PRAGMA)/i;

const openDatabases = new Set();

// SQLite's own words come last, after Expo's.
const sqliteError = message =>
  nativeError(
    'ERR_INTERNAL_SQLITE_ERROR',
    `Call to function has been rejected.\n→ Caused by: ${message}`,
  );

// Android binds a whole number as INTEGER. iOS, like better-sqlite3, binds it as REAL.
const asBound = value =>
  Platform.OS === 'android' && Number.isInteger(value) ? BigInt(value) : value;

class NativeDatabase {
  constructor(file) {
    this.sqlite = new Database(file);
    openDatabases.add(this.sqlite);
  }

  use(task) {
    if (!this.sqlite.open) {
      throw nativeError(
        'ERR_ACCESS_CLOSED_RESOURCE',
        'Access to closed resource',
      );
    }
    try {
      return task(this.sqlite);
    } catch (error) {
      throw sqliteError(error.message);
    }
  }

  /** As SQLite may, a full disk also rolls the transaction back. */
  failIfFull() {
    if (state.diskFull) {
      if (this.sqlite.inTransaction) {
        this.sqlite.exec('ROLLBACK');
      }
      throw new Error('database or disk is full');
    }
  }

  async initAsync() {}

  async execAsync(sql) {
    this.use(sqlite => {
      if (!WRITES_NOTHING.test(sql)) {
        this.failIfFull();
      }
      sqlite.exec(sql);
    });
  }

  async prepareAsync(statement, sql) {
    statement.prepared = this.use(sqlite => sqlite.prepare(sql));
  }

  async closeAsync() {
    this.use(sqlite => sqlite.close());
    openDatabases.delete(this.sqlite);
  }
}

class NativeStatement {
  async runAsync(database, params) {
    const { prepared } = this;
    const values = Object.values(params).map(asBound);
    this.error = null;
    try {
      this.rows = database.use(() => {
        if (!prepared.readonly && !WRITES_NOTHING.test(prepared.source)) {
          database.failIfFull();
        }
        if (prepared.reader) {
          return prepared.raw().all(values);
        }
        prepared.run(values);
        return [];
      });
    } catch (error) {
      this.error = error;
      throw error;
    }
    const firstRowValues = this.rows.shift() ?? [];
    return { lastInsertRowId: 0, changes: 0, firstRowValues };
  }

  async getColumnNamesAsync() {
    return this.prepared.columns().map(column => column.name);
  }

  async getAllAsync() {
    return this.rows.splice(0);
  }

  async finalizeAsync() {
    this.prepared = null;
    if (this.error) {
      throw this.error;
    }
  }
}

export function closeAllDatabases() {
  openDatabases.forEach(sqlite => sqlite.close());
  openDatabases.clear();
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: folders.databases,
  ensureDatabasePathExistsAsync: async file => {
    fs.mkdirSync(path.dirname(file), { recursive: true });
  },
};
