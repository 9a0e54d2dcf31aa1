import { AppError } from '../../rules/AppError.js';
import { createQueue } from '../../rules/queue.js';
import { createClock } from '../../rules/records/clock.js';
import { MIGRATIONS } from '../migrations/index.js';
import { writeMeta } from './meta.js';
import { resumeClock } from './storedClock.js';
import { deriveCatalogueAgain } from './tables.js';

/** The most that SQLite keeps in memory. Its own 2 MB is less than one index of a large shop. */
const CACHE_KB = 32_000;

async function inTransaction(tx, work) {
  try {
    await tx.exec('BEGIN IMMEDIATE');
    const result = await work(tx);
    await tx.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and refuses to do it again.
    await tx.exec('ROLLBACK').catch(() => {});
    if (error instanceof AppError) {
      throw error;
    }
    const code = /disk is full/.test(error.message)
      ? 'diskFull'
      : 'writeFailed';
    throw new AppError(code, {}, { cause: error });
  }
}

async function migrate(tx) {
  const [{ user_version: version }] = await tx.all('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new AppError('databaseNewer');
  }
  if (version === MIGRATIONS.length) {
    return;
  }
  await inTransaction(tx, async () => {
    for (const step of MIGRATIONS.slice(version).flat()) {
      await (typeof step === 'string' ? tx.exec(step) : step(tx));
    }
    await deriveCatalogueAgain(tx);
    if (version === 0) {
      await writeMeta(tx, 'deviceId', tx.newId().slice(-12));
    }
    await tx.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

/**
 * Migrates the driver's database and puts one queue in front of it. Reads wait in that queue too:
 * on a single connection they would otherwise see changes that are not committed yet.
 * The work gets a `tx`: the driver's calls, the clock and `newId`.
 */
export async function openDatabase(driver, { newId, now = Date.now }) {
  const clock = createClock(now);
  const tx = {
    exec: driver.exec,
    run: driver.run,
    all: driver.all,
    clock,
    newId,
  };
  let saveClock;
  try {
    await tx.exec(`PRAGMA cache_size = -${CACHE_KB}`);
    await migrate(tx);
    saveClock = await resumeClock(tx);
  } catch (error) {
    await driver.close();
    throw error;
  }

  const queue = createQueue();
  return {
    clock,
    read: work => queue.run(() => work(tx)),
    /** Resolves only once the work is committed; if it throws, nothing is kept. */
    write: work =>
      queue.run(() =>
        inTransaction(tx, async () => {
          const result = await work(tx);
          await saveClock();
          return result;
        }),
      ),
    /** Lets a long write commit early, so that it does not hold up a scan. */
    hasWaitingWork: queue.hasWaiting,
    close: () => queue.run(() => driver.close()),
  };
}
