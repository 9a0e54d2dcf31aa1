import { validate as isUuid } from 'uuid';
import { AppError } from '../AppError.js';
import { readCurrencyCode, INVENTORY_FIELDS, ITEM_FIELDS } from '../fields.js';
import { MAX_PRICE, MAX_QUANTITY } from '../limits.js';
import { DECIMAL_CHOICES } from '../money.js';
import { DECLINED_NO_PRICE, STAMP_OF, lineIdOf } from './edits.js';
import { isStamp } from './stamps.js';

/** In the order in which they are pushed: a count follows the reopening that allowed it. */
export const RECORD_KINDS = ['inventories', 'items', 'countLines'];

/** Small enough that saving a page does not hold up a scan, and that a weak signal carries it. */
export const PAGE_ROWS = 250;
export const PAGE_CHARACTERS = 500_000;

/** The leading rows that fit one page: always at least one. */
export function fitPage(rows, sizeOf) {
  let size = 0;
  const end = rows.findIndex(row => (size += sizeOf(row)) > PAGE_CHARACTERS);
  return rows.slice(0, end < 0 ? PAGE_ROWS : Math.min(end || 1, PAGE_ROWS));
}

const MEDIA_PATH = '/media/';
export const photoUrlOf = id => MEDIA_PATH + id;
export const photoIdOf = url => url.slice(MEDIA_PATH.length);
export const isPhotoUrl = value =>
  typeof value === 'string' &&
  value.startsWith(MEDIA_PATH) &&
  isUuid(photoIdOf(value));

function insist(isValid, field) {
  if (!isValid) {
    throw new AppError('rowInvalid', { field });
  }
}

const checked = test => (value, field) => {
  insist(test(value), field);
  return value;
};
const optional = read => (value, field) =>
  value === null ? null : read(value, field);
const text = read => (value, field) => {
  insist(value === null || typeof value === 'string', field);
  return read(value ?? '');
};
const integer = (min, max) =>
  checked(value => Number.isInteger(value) && value >= min && value <= max);
const id = checked(isUuid);
const time = integer(0, Number.MAX_SAFE_INTEGER);
const price = optional(integer(0, MAX_PRICE));

const READERS = {
  items: {
    id,
    name: text(ITEM_FIELDS.name),
    price,
    barcode: text(ITEM_FIELDS.barcode),
    sku: text(ITEM_FIELDS.sku),
    notes: text(ITEM_FIELDS.notes),
    photoRemoteUrl: optional(checked(isPhotoUrl)),
    createdAt: time,
    updatedAt: time,
    deletedAt: optional(time),
  },
  inventories: {
    id,
    name: text(INVENTORY_FIELDS.name),
    location: text(INVENTORY_FIELDS.location),
    status: checked(value => value === 'open' || value === 'closed'),
    closedAt: optional(time),
    createdAt: time,
    updatedAt: time,
    deletedAt: optional(time),
  },
  countLines: {
    id,
    inventoryId: id,
    itemId: id,
    quantity: integer(0, MAX_QUANTITY),
    unitPriceSnapshot: price,
    declinedPrice: optional(integer(DECLINED_NO_PRICE, MAX_PRICE)),
    replaces: optional(checked(isStamp)),
    updatedAt: time,
    deletedAt: optional(time),
  },
};

const SETTINGS_READERS = {
  currencyCode: text(readCurrencyCode),
  decimals: checked(value => DECIMAL_CHOICES.includes(value)),
  stamp: checked(isStamp),
};

function readFields(readers, row) {
  const values = {};
  for (const field in readers) {
    values[field] = readers[field](row?.[field] ?? null, field);
  }
  return values;
}

/** The part of a record that travels: nothing local or derived. */
export function toSyncedRow(kind, record) {
  const row = { stamps: record.stamps };
  for (const field in READERS[kind]) {
    row[field] = record[field];
  }
  return row;
}

/** A pushed row as it may be stored, by the forms' own rules, or throws the reason why not. */
export function readPushedRow(kind, row) {
  const record = { ...readFields(READERS[kind], row), stamps: {} };
  for (const [field, name] of Object.entries(STAMP_OF[kind])) {
    const stamp = row.stamps?.[name];
    if (stamp !== undefined || record[field] !== null) {
      insist(isStamp(stamp), 'stamps');
      record.stamps[name] = stamp;
    }
  }
  if (kind === 'countLines') {
    insist(record.id === lineIdOf(record.inventoryId, record.itemId), 'id');
    insist(record.deletedAt === null || record.quantity === 0, 'quantity');
  }
  return record;
}

export const readPushedSettings = row => readFields(SETTINGS_READERS, row);
