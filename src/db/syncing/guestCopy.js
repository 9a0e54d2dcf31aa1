import {
  idFieldsOf,
  takeIn,
  withNewIds,
  withoutMoney,
} from '../../rules/guestRecords.js';
import { changedFields } from '../../rules/records/edits.js';
import { RECORD_KINDS, itemCodeIdOf } from '../../rules/records/kinds.js';
import { saveItemCodes } from '../catalogue/itemCodes.js';
import { readMeta, writeMeta } from '../storage/meta.js';
import {
  eachRecordBatch,
  getRecord,
  getRecords,
  putRecords,
} from '../storage/tables.js';
import { copyGuestHistory } from './guestHistory.js';
import { pairItems } from './guestReads.js';
import { UNSENT } from './pushQueue.js';
import { addToSyncLog } from './syncLog.js';

/** A line's price is listed only where its item's entry does not tell it, and a total never is. */
function worthListing(kind, guest, lost) {
  if (guest.deletedAt !== null || kind === 'inventories') {
    return {};
  }
  if (kind !== 'countLines') {
    return lost;
  }
  const { unitPriceSnapshot } = lost;
  const isTold = guest.inCatalogue && unitPriceSnapshot === guest.itemPrice;
  return unitPriceSnapshot === undefined || isTold ? {} : { unitPriceSnapshot };
}

/** Items that were joined by an extra code have two main barcodes, and both must still scan. */
async function keepAsExtraCode(tx, itemId, code) {
  const known = await getRecord(tx, 'itemCodes', itemCodeIdOf(itemId, code));
  if (known?.deletedAt !== null) {
    await saveItemCodes(tx, [{ itemId, code, packSize: 1 }]);
  }
}

const logEntryOf = (tx, kind, record, reason) => ({
  event: `notMerged/${tx.newId()}`,
  at: tx.clock.now(),
  kind: 'notMerged',
  itemId: kind === 'items' ? record.id : record.itemId,
  inventoryId: record.inventoryId,
  reason,
});

async function copyBatch(tx, kind, guests, copy) {
  const { newIds, joined, foreignPrices, money } = copy;
  const moved = guests.map(guest => withNewIds(kind, guest, newIds));
  const stored = await getRecords(
    tx,
    kind,
    moved.map(record => record.id),
  );
  const changed = [];
  const log = [];
  for (const [index, guest] of guests.entries()) {
    const own = stored.get(moved[index].id);
    const offered = foreignPrices
      ? withoutMoney(kind, moved[index])
      : { record: moved[index] };
    const taken = takeIn(kind, own, offered.record, {
      isJoined: own && idFieldsOf(kind).some(field => joined.has(guest[field])),
      clock: tx.clock,
    });
    const { version, dirty, ...record } = taken.record;
    if (!own || changedFields(own, record)) {
      changed.push({ ...record, version: version + 1, dirty: UNSENT });
    }
    if (!own && record.id !== guest.id) {
      newIds.set(guest.id, record.id);
    }

    const { barcode, ...rest } = { ...offered.lost, ...taken.lost };
    if (barcode) {
      await keepAsExtraCode(tx, record.id, barcode);
    }
    const lost = worthListing(kind, guest, rest);
    if (Object.keys(lost).length) {
      log.push(logEntryOf(tx, kind, record, { lost, money }));
    }
  }
  await putRecords(tx, kind, changed);
  await addToSyncLog(tx, log);
}

/** Changes with every edit, so that a guest who went on after a failed copy is copied again. */
async function fingerprintOf(tx) {
  const sums = RECORD_KINDS.map(kind => `(SELECT total(version) FROM ${kind})`);
  const [{ edits }] = await tx.all(`SELECT ${sums.join(' + ')} AS edits`);
  return `${tx.clock.deviceId}/${edits}`;
}

/**
 * Copies a guest's database into an account's, or the reverse. Copying the same one again does
 * nothing. The guest's prices are in `money`; with `foreignPrices`, they are logged and left out.
 */
export async function copyGuestRows(tx, guestTx, { foreignPrices, money }) {
  const fingerprint = await fingerprintOf(guestTx);
  if ((await readMeta(tx, 'copiedGuest')) === fingerprint) {
    return;
  }
  const copy = { ...(await pairItems(tx, guestTx)), foreignPrices, money };
  for (const kind of RECORD_KINDS) {
    await eachRecordBatch(guestTx, kind, 'true', [], guests =>
      copyBatch(tx, kind, guests, copy),
    );
  }
  await copyGuestHistory(tx, guestTx, copy);
  await writeMeta(tx, 'copiedGuest', fingerprint);
}
