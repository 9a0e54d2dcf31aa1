import { savePulledPage } from '../db/pullWrites.js';
import { readProgress, saveClockOffset } from '../db/syncProgress.js';
import { savePulledMoney } from './money.js';

/** Fetches and saves pages until none is left. */
export async function pullChanges({
  db,
  settings,
  server,
  device,
  noteChange,
}) {
  let page;
  do {
    const { lastSyncAt: since, seen } = await db.read(readProgress);
    page = await server.pull({ since, seen });
    const offset = db.clock.offset + page.serverTime - db.clock.now();
    // Before the page, which moves lastSyncAt past it.
    if (page.settings && (await savePulledMoney(settings, page.settings))) {
      noteChange();
    }
    const { changed, droppedFiles } = await db.write(async tx => {
      await saveClockOffset(tx, offset);
      return savePulledPage(tx, page);
    });
    if (changed) {
      noteChange();
    }
    await Promise.allSettled(
      droppedFiles.map(name => device.deletePhoto(name)),
    );
  } while (page.more);
}
