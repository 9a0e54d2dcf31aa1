import { codeKey } from './codes.js';
import { editRecord } from './records/edits.js';
import { RECORDS } from './records/kinds.js';
import { mergeRecord } from './records/merge.js';
import { isUnnamed } from './unnamedItems.js';

// What becomes of a guest's record in an account. `lost` holds the guest's values that are not kept.

const namesOf = (kind, test) =>
  RECORDS[kind].fields.filter(test).map(field => field.name);

export const moneyFieldsOf = kind => namesOf(kind, field => field.money);

/** The ids of the record and of those that it refers to. */
export const idFieldsOf = kind => [
  'id',
  ...namesOf(kind, field => field.refersTo),
];

/** `newIds` maps the ids that change in the account. */
export function withNewIds(kind, guest, newIds) {
  const changed = idFieldsOf(kind).filter(field => newIds.has(guest[field]));
  if (!changed.length) {
    return guest;
  }
  const record = { ...guest };
  changed.forEach(field => (record[field] = newIds.get(guest[field])));
  return { ...record, id: RECORDS[kind].idOf?.(record) ?? record.id };
}

/** The stamps go too, so that a blank beats no price of the account's. */
export function withoutMoney(kind, guest) {
  const record = { ...guest, stamps: { ...guest.stamps } };
  const lost = {};
  for (const field of moneyFieldsOf(kind)) {
    if (guest[field] !== null) {
      lost[field] = guest[field];
    }
    record[field] = null;
    delete record.stamps[field];
  }
  return { record, lost };
}

function fillBlanks(kind, own, guest, clock) {
  const filled = {};
  const lost = {};
  for (const field of namesOf(
    kind,
    ({ fixed, unstamped }) => !fixed && !unstamped,
  )) {
    if (guest[field] !== null && guest[field] !== own[field]) {
      (own[field] === null ? filled : lost)[field] = guest[field];
    }
  }
  return { record: editRecord(kind, own, filled, clock), lost };
}

/** A placeholder name is a blank, equivalent codes are equal, and a photo's two fields are one. */
function joinItems(own, guest, clock) {
  const unlessEquivalent = field =>
    codeKey(guest[field]) === codeKey(own[field]) ? null : guest[field];
  const { record, lost } = fillBlanks(
    'items',
    {
      ...own,
      name: isUnnamed(own) ? null : own.name,
      photoLocalPath: own.photoLocalPath ?? own.photoRemoteUrl,
    },
    {
      ...guest,
      name: isUnnamed(guest) ? null : guest.name,
      barcode: unlessEquivalent('barcode'),
      sku: unlessEquivalent('sku'),
      photoRemoteUrl: null,
    },
    clock,
  );
  const { photoLocalPath } = own.photoRemoteUrl ? own : record;
  return {
    record: { ...record, name: record.name ?? own.name, photoLocalPath },
    lost,
  };
}

/** An unsent photo stays to be uploaded. Otherwise the file is the one that has the winning address. */
function withPhotoOf(merged, ...versions) {
  const withFiles = versions.filter(item => item.photoLocalPath !== null);
  const { photoLocalPath = null, photoRemoteUrl = merged.photoRemoteUrl } =
    withFiles.find(item => item.photoRemoteUrl === null) ??
    withFiles.find(item => item.photoRemoteUrl === merged.photoRemoteUrl) ??
    {};
  return { ...merged, photoLocalPath, photoRemoteUrl };
}

/** Two versions of one record merge as in a sync, but what the guest still shows is not deleted. */
function reunite(kind, own, guest, clock) {
  const merged = mergeRecord(kind, own, guest);
  const withPhoto = (record, ...versions) =>
    kind === 'items' ? withPhotoOf(record, ...versions) : record;
  if (merged.deletedAt === null) {
    return withPhoto(merged, own, guest);
  }
  // An unnamed item that was linked to a real one must not take its code back.
  if (isUnnamed(merged)) {
    return merged;
  }
  // The deletion took its photo off the server, so the guest's file is uploaded again.
  const revived = editRecord(kind, merged, { deletedAt: null }, clock);
  return withPhoto(revived, { ...guest, photoRemoteUrl: null });
}

/** Another account's photo can be uploaded again from its file, but never fetched by its address. */
function asNew(guest) {
  if (!guest.photoRemoteUrl || guest.photoLocalPath) {
    return guest;
  }
  const { photoRemoteUrl, ...stamps } = guest.stamps;
  return { ...guest, photoRemoteUrl: null, stamps };
}

/**
 * The account's record once it has taken in the guest's, as `{ record, lost }`. `own` is the one
 * that it has under that id, if any. `isJoined` says that the two were made apart.
 */
export function takeIn(kind, own, guest, { isJoined, clock }) {
  if (!own) {
    return { record: asNew(guest) };
  }
  if (kind === 'countLines') {
    return { record: mergeRecord(kind, own, guest) };
  }
  if (guest.deletedAt !== null) {
    return { record: own };
  }
  if (!isJoined || own.deletedAt !== null) {
    return { record: reunite(kind, own, guest, clock) };
  }
  return kind === 'items'
    ? joinItems(own, guest, clock)
    : fillBlanks(kind, own, guest, clock);
}
