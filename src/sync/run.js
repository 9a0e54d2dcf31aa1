import { reviveNeededItems } from '../db/catalogue/scannedItems.js';
import { countHeld } from '../db/syncing/pushQueue.js';
import { markUnsent, saveProgress } from '../db/syncing/syncProgress.js';
import { AppError } from '../rules/AppError.js';
import { RECORD_KINDS } from '../rules/records/kinds.js';
import { PAGE_ROWS } from '../rules/records/protocol.js';
import { greetServer } from './greeting.js';
import { markMoneyUnsent, proposeMoney } from './money.js';
import { photoDownloads, photoUploads } from './photos.js';
import { pullChanges } from './pull.js';
import { pushChanges } from './push.js';

// A run is `{ db, settings, server, device, noteChange }`, fixed when it starts.

/** The progress is reset last: until then the server keeps refusing, so a kill only repeats this. */
async function startOver({ db, settings }) {
  await markMoneyUnsent(settings);
  for (const kind of RECORD_KINDS) {
    let after = 0;
    while (after !== null) {
      after = await db.write(tx =>
        markUnsent(tx, kind, { after, limit: PAGE_ROWS }),
      );
    }
  }
  await db.write(tx => saveProgress(tx, { lastSyncAt: 0, seen: 0 }));
}

async function pushThenPull(run) {
  await greetServer(run);
  await pushChanges(run);
  await pullChanges(run);
}

/** A server restored from a backup is sent everything again, which gives back what it lost. */
export async function exchangeRows(run) {
  try {
    await pushThenPull(run);
  } catch (error) {
    if (error.code !== 'serverRestored') {
      throw error;
    }
    await startOver(run);
    await pushThenPull(run);
  }
}

async function reviveItems({ db, noteChange }) {
  const revived = await db.write(reviveNeededItems);
  if (revived) {
    noteChange();
  }
  return revived;
}

/** One whole sync. Returns when it ended, by this device's clock. */
export async function runSync(run) {
  const { db, settings } = run;
  const upload = photoUploads(run);
  const download = photoDownloads(run);
  let steps;
  do {
    await exchangeRows(run);
    steps = [
      await proposeMoney(settings, db.clock),
      await reviveItems(run),
      await upload(),
      await download(),
    ];
  } while (steps.includes(true));

  if (await db.read(countHeld)) {
    throw new AppError('serverOutdated');
  }
  const finishedAt = db.clock.now() - db.clock.offset;
  await db.write(tx => saveProgress(tx, { finishedAt }));
  return finishedAt;
}
