import { deleteDatabaseAsync } from 'expo-sqlite';
import { claimStorage } from './browser/claimStorage.web.js';
import { surviveFullStorage } from './browser/surviveFullStorage.web.js';
import { openExpoDriver } from './support/openExpoDriver.js';

// The browser build has no shared memory, so WAL works only under an exclusive
// lock, which must be set first. Temporary files would use up the file pool.
const PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA temp_store = MEMORY;`;

export async function openDriver(fileName) {
  await claimStorage();
  return surviveFullStorage(() => openExpoDriver(fileName, PRAGMAS));
}

export async function deleteDatabase(fileName) {
  await claimStorage();
  for (const suffix of ['', '-wal', '-journal']) {
    await deleteDatabaseAsync(`${fileName}${suffix}`);
  }
}
