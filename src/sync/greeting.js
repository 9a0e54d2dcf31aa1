import { releaseHeld, retimeUnsent } from '../db/syncing/pushQueue.js';
import { readProgress, saveProgress } from '../db/syncing/syncProgress.js';
import {
  NOTICEABLE_MS,
  clockError,
  timeCorrector,
} from '../rules/records/clock.js';
import { PROTOCOL } from '../rules/records/protocol.js';
import { retimeMoney } from './money.js';

/**
 * Asks for the server's time and protocol before anything is pushed. Edits made on a wrong clock
 * get their true times. When both sides have learnt new fields, what waited for that is sent, and
 * everything is pulled again.
 */
export async function greetServer({ db, settings, server }) {
  const { clock } = db;
  const progress = await db.read(readProgress);
  const { seen } = progress;
  const before = clock.now();
  const { serverTime, protocol: serverProtocol = 1 } = await server.pull({
    since: seen,
    limit: 0,
    protocol: PROTOCOL,
  });
  const dateError = clockError(before, serverTime, clock.now());
  const protocol = Math.min(PROTOCOL, serverProtocol);
  // Sync times are microseconds, and no stamp that this device has pulled is later than `seen`.
  const checkedAt = Math.max(progress.checkedAt, Math.ceil(seen / 1000));

  await db.write(async tx => {
    const now = clock.now() - dateError;
    const error = dateError + clock.stampLead;
    // The first protocol's server keeps stamps from the future, which only later ones can beat.
    if (protocol > 1) {
      const correct = timeCorrector({ checkedAt, error, now });
      const suspectAfter =
        Math.abs(error) > NOTICEABLE_MS ? checkedAt : now + NOTICEABLE_MS;
      await retimeUnsent(tx, suspectAfter, correct);
      await retimeMoney(settings, suspectAfter, correct);
    }
    if (protocol > progress.protocol) {
      await releaseHeld(tx);
      await saveProgress(tx, { lastSyncAt: 0 });
    }
    await saveProgress(tx, { protocol, checkedAt: now });
    clock.offset -= dateError;
    clock.stampLead = 0;
  });
}
