import { readMeta, writeMeta } from './meta.js';

const SAVE_EVERY_MS = 10_000;

/**
 * Resumes `tx.clock` from the last launch. Returns the function that each write calls to save it,
 * which is how the next launch can tell that the device's clock was set back.
 */
export async function resumeClock(tx) {
  const { clock } = tx;
  let saved = {
    offset: (await readMeta(tx, 'clockOffset')) ?? 0,
    ...(await readMeta(tx, 'clockReading')),
  };
  clock.resume({ ...saved, deviceId: await readMeta(tx, 'deviceId') });

  return async () => {
    const lastReading = clock.now() - clock.offset;
    const { offset, stampLead } = clock;
    const isFresh =
      offset === saved.offset &&
      stampLead === saved.stampLead &&
      Math.abs(lastReading - saved.lastReading) < SAVE_EVERY_MS;
    if (!isFresh) {
      await writeMeta(tx, 'clockOffset', offset);
      await writeMeta(tx, 'clockReading', { lastReading, stampLead });
      saved = { offset, stampLead, lastReading };
    }
  };
}
