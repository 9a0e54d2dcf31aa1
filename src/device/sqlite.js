import { defaultDatabaseDirectory } from 'expo-sqlite';
import { removeIfPresent } from './support/localFiles.js';
import { openExpoDriver } from './support/openExpoDriver.js';

// FULL syncs the log at every commit, so a saved count survives a flat battery.
// On iOS only fullfsync gets it past the drive's own cache.
// Android gives SQLite no folder for temporary files, which large sorts need.
const PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA temp_store = MEMORY;`;

export const openDriver = fileName => openExpoDriver(fileName, PRAGMAS);

export async function deleteDatabase(fileName) {
  // expo-sqlite's own delete leaves the log files, and rejects a missing database.
  for (const suffix of ['', '-wal', '-shm']) {
    await removeIfPresent(`${defaultDatabaseDirectory}/${fileName}${suffix}`);
  }
}
