import { savePulledPage } from '../db/syncing/pullWrites.js';
import { readProgress } from '../db/syncing/syncProgress.js';
import { PROTOCOL } from '../rules/records/protocol.js';
import { savePulledMoney } from './money.js';

// A page's rows land all over the indexes, so committing each page would rewrite most of them each
// time. Pages that arrive close together share a commit, unless something waits for the database.
const BATCH_PAGES = 20;
const BATCH_MS = 1000;

/** The next few pages. Those that came before a failure are returned with it, to be saved. */
async function fetchBatch({ db, server }) {
  const { lastSyncAt, seen } = await db.read(readProgress);
  const until = Date.now() + BATCH_MS;
  const batch = { pages: [], more: true, failure: null };
  try {
    do {
      const since = batch.pages.at(-1)?.lastSyncAt ?? lastSyncAt;
      const page = await server.pull({ since, seen, protocol: PROTOCOL });
      batch.pages.push(page);
      batch.more = page.more;
    } while (
      batch.more &&
      batch.pages.length < BATCH_PAGES &&
      Date.now() < until
    );
  } catch (error) {
    batch.failure = error;
  }
  return batch;
}

async function saveBatch({ db, settings, device, noteChange }, batch) {
  const unsaved = [...batch.pages];
  const money = unsaved.findLast(page => page.settings)?.settings;
  // Before its page, which moves lastSyncAt past it.
  if (money && (await savePulledMoney(settings, money))) {
    noteChange();
  }
  while (unsaved.length) {
    const saved = await db.write(async tx => {
      const results = [];
      do {
        results.push(await savePulledPage(tx, unsaved.shift()));
      } while (unsaved.length && !db.hasWaitingWork());
      return results;
    });
    if (saved.some(result => result.changed)) {
      noteChange();
    }
    await Promise.allSettled(
      saved
        .flatMap(result => result.droppedFiles)
        .map(name => device.deletePhoto(name)),
    );
  }
}

/** Fetches and saves pages until none is left. */
export async function pullChanges(run) {
  let batch;
  do {
    batch = await fetchBatch(run);
    await saveBatch(run, batch);
    if (batch.failure) {
      throw batch.failure;
    }
  } while (batch.more);
}
