import { lineIdOf } from '../../rules/records/kinds.js';
import { holds, reportedCount } from '../../rules/records/lineCounts.js';
import { isLater, stampDevice } from '../../rules/records/stamps.js';
import { getRecord, putRecords } from '../storage/tables.js';
import { HELD } from './pushQueue.js';

// A phone can be updated before its server. That server only logs a conflict, so until it is
// updated too, each phone keeps the conflict on its own line.

/** Another phone's new count may be its answer to the conflict, which must not be answered twice. */
export function withoutOutdatedCounts(pulled, local) {
  return pulled.stamps.quantity === local?.stamps.quantity
    ? pulled
    : { origin: null, seenCounts: null, otherCounts: null, ...pulled };
}

/** More scans on the winning device, made before it heard of the conflict, settle nothing. */
function showsWinner(line, keptStamp, deviceId) {
  const shown = line.stamps.quantity;
  return (
    shown === keptStamp ||
    ([shown, keptStamp].every(stamp => stampDevice(stamp) === deviceId) &&
      !isLater(line.replaces, keptStamp))
  );
}

export async function flagReportedConflicts(tx, logEntries) {
  for (const { inventoryId, itemId, lostQuantity, keptStamp } of logEntries) {
    const line =
      lostQuantity !== null &&
      (await getRecord(tx, 'countLines', lineIdOf(inventoryId, itemId)));
    if (line && showsWinner(line, keptStamp, tx.clock.deviceId)) {
      const lost = reportedCount(lostQuantity);
      const known = line.otherCounts ?? [];
      const otherCounts = holds(known, lost) ? known : [...known, lost];
      await putRecords(tx, 'countLines', [
        { ...line, otherCounts, dirty: line.dirty || HELD },
      ]);
    }
  }
}
