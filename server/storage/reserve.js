import { existsSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { AppError } from '../../src/rules/AppError.js';
import { isSqlite } from './openStore.js';

export const MEGABYTE = 2 ** 20;

async function freeOnDisk(dataDir) {
  const { bavail, bsize } = await statfs(existsSync(dataDir) ? dataDir : '.');
  return bavail * bsize;
}

async function freeBytes(db, { dataDir, postgresMegabytes }) {
  if (isSqlite(db)) {
    // The file never shrinks, but the pages that a deletion frees are used again.
    const [{ reusable }] = await db.raw(
      'SELECT freelist_count * page_size AS reusable FROM pragma_freelist_count, pragma_page_size',
    );
    return reusable + (await freeOnDisk(dataDir));
  }
  if (postgresMegabytes === null) {
    return freeOnDisk(dataDir);
  }
  // PostgreSQL cannot say how full its disk is, only how large the database is.
  const { rows } = await db.raw(
    'SELECT pg_database_size(current_database()) AS size',
  );
  return postgresMegabytes * MEGABYTE - Number(rows[0].size);
}

/** Refuses what can wait, so that the last of the disk is left for counts, sign-in and deletion. */
export async function assertRoom(db, settings) {
  if ((await freeBytes(db, settings)) < settings.reserveMegabytes * MEGABYTE) {
    throw new AppError('serverFull');
  }
}
