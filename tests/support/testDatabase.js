import { randomUUID } from 'node:crypto';
import { openDatabase } from '../../src/db/storage/database.js';
import { openNodeDriver } from './nodeDriver.js';

/** The app's database on real SQLite, in memory unless a path is given. */
export const openTestDatabase = (path, options) =>
  openDatabase(openNodeDriver(path), { newId: randomUUID, ...options });
