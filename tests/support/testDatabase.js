import { randomUUID } from 'node:crypto';
import { openDatabase } from '../../src/db/storage/database.js';
import { writeMeta } from '../../src/db/storage/meta.js';
import { openNodeDriver } from './nodeDriver.js';

let emptyDatabase;

/** A driver on a new database in memory. Copying one is far quicker than migrating one. */
export async function openMigratedDriver() {
  if (!emptyDatabase) {
    const first = openNodeDriver();
    await openDatabase(first, { newId: randomUUID });
    emptyDatabase = first.serialize();
  }
  const driver = openNodeDriver(emptyDatabase);
  await writeMeta(driver, 'deviceId', randomUUID().slice(-12));
  return driver;
}

/** The app's database on real SQLite, in memory unless a path is given. */
export const openTestDatabase = async (path, options) =>
  openDatabase(path ? openNodeDriver(path) : await openMigratedDriver(), {
    newId: randomUUID,
    ...options,
  });
