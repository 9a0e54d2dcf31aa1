import { AppError } from '../src/rules/AppError.js';
import { retimeRecord } from '../src/rules/records/clock.js';
import { RECORD_KINDS } from '../src/rules/records/kinds.js';
import { mergeRecord, mergeSettings } from '../src/rules/records/merge.js';
import {
  PROTOCOL,
  readPushedRow,
  readPushedSettings,
} from '../src/rules/records/protocol.js';
import { retimeStamp } from '../src/rules/records/stamps.js';
import { withCountsTold } from './firstProtocol.js';
import { lateCountsOf, lostQuantitiesOf } from './lineEvents.js';
import { writeToAccount } from './storage/accounts.js';
import { keepUsedPhotos } from './storage/photos.js';
import { keyOf, readRecords, writeRecords } from './storage/syncedRows.js';
import { assertIssued } from './storage/syncTimes.js';

const SETTINGS_KEY = keyOf('settings', 'money');

/** Sorts the pushed rows into those to merge and those rejected, each with its reason. */
function readBody(body) {
  const accepted = [];
  const rejected = [];
  // A stamp from the future would beat every edit made until then.
  const now = Date.now();
  const notAfterNow = time => Math.min(time, now);
  const take = (kind, row, read) => {
    try {
      const record = read(row);
      const key = kind === 'settings' ? SETTINGS_KEY : keyOf(kind, record.id);
      accepted.push({ kind, key, record });
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
      const reason = { code: error.code, params: error.params };
      rejected.push({ kind, id: row?.id ?? null, reason });
    }
  };
  for (const kind of RECORD_KINDS) {
    for (const row of body[kind]) {
      take(kind, row, () =>
        retimeRecord(
          kind,
          readPushedRow(kind, row, body.protocol),
          notAfterNow,
        ),
      );
    }
  }
  if (body.settings) {
    take('settings', body.settings, row => {
      const money = readPushedSettings(row);
      return { ...money, stamp: retimeStamp(money.stamp, notAfterNow) };
    });
  }
  return { accepted, rejected };
}

const inventoryKeyOf = line => keyOf('inventories', line.inventoryId);

function keysToRead(accepted) {
  const keys = accepted.flatMap(({ kind, key, record }) =>
    kind === 'countLines' ? [key, inventoryKeyOf(record)] : [key],
  );
  return [...new Set(keys)];
}

/** Every pushed row is written again, even one that lost, so that the next pull returns it. */
function mergeAll(accepted, stored, protocol) {
  const changed = new Map();
  const events = { lostQuantities: [], lateCounts: [] };
  const current = key => changed.get(key) ?? stored.get(key);
  const log = (kind, happened) => {
    for (const event of happened) {
      const dated = { ...event, at: Date.now() };
      events[kind].push(dated);
      changed.set(keyOf(kind, event.id), dated);
    }
  };
  const mergeLine = (line, record) => {
    const pushed = protocol === 1 ? withCountsTold(record, line) : record;
    const merged = mergeRecord('countLines', line, pushed);
    const versions = { stored: line, pushed, merged };
    log('lostQuantities', lostQuantitiesOf(versions));
    log('lateCounts', lateCountsOf(versions, current(inventoryKeyOf(record))));
    return merged;
  };
  for (const { kind, key, record } of accepted) {
    if (kind === 'settings') {
      changed.set(key, mergeSettings(current(key), record));
    } else if (kind === 'countLines') {
      changed.set(key, mergeLine(current(key), record));
    } else {
      changed.set(key, mergeRecord(kind, current(key), record));
    }
  }
  return { changed, events };
}

/** The photos that the pushed items now show, and those that were replaced, removed or outvoted. */
function sortPhotos(accepted, stored, changed) {
  const items = accepted.filter(({ kind }) => kind === 'items');
  const used = new Set(
    items
      .map(({ key }) => changed.get(key))
      .filter(item => item.photoRemoteUrl && item.deletedAt === null)
      .map(item => item.photoRemoteUrl),
  );
  const dropped = items
    .flatMap(({ key, record }) => [record, stored.get(key)])
    .map(item => item?.photoRemoteUrl)
    .filter(url => url && !used.has(url));
  return { used: [...used], dropped };
}

/** Merges one page of a device's changes, in one transaction. */
export function push(db, accountId, body) {
  const { accepted, rejected } = readBody(body);
  return writeToAccount(db, accountId, async tx => {
    await assertIssued(tx, accountId, body.seen);
    const stored = await readRecords(tx, accountId, keysToRead(accepted));
    const { changed, events } = mergeAll(accepted, stored, body.protocol);
    const photos = sortPhotos(accepted, stored, changed);
    return {
      protocol: PROTOCOL,
      rejected,
      ...events,
      missingPhotos: await keepUsedPhotos(tx, accountId, photos),
      seen: changed.size
        ? await writeRecords(tx, accountId, changed)
        : body.seen,
    };
  });
}
