import { v5 as derivedUuid } from 'uuid';
import { nextStamp, stampDevice, stampTime } from './stamps.js';

/**
 * For each kind of record, its synced fields and the stamp that each carries. Fields that share a
 * stamp are written and merged together, so a later count beats a removal.
 */
export const STAMP_OF = {
  items: {
    name: 'name',
    price: 'price',
    barcode: 'barcode',
    sku: 'sku',
    notes: 'notes',
    photoRemoteUrl: 'photoRemoteUrl',
    deletedAt: 'deletedAt',
  },
  inventories: {
    name: 'name',
    location: 'location',
    status: 'status',
    closedAt: 'status',
    deletedAt: 'deletedAt',
  },
  countLines: {
    quantity: 'quantity',
    deletedAt: 'quantity',
    unitPriceSnapshot: 'unitPriceSnapshot',
    declinedPrice: 'declinedPrice',
  },
};

/** `declinedPrice` when the change that the user declined was to no price at all. */
export const DECLINED_NO_PRICE = -1;

/** Derived, so that two devices that count the same item make the same line. */
export const lineIdOf = (inventoryId, itemId) =>
  derivedUuid(itemId, inventoryId);

/** A record that has not been saved yet. */
export const blankRecord = identity => ({
  ...identity,
  version: 0,
  stamps: {},
});

/**
 * The record after a local edit: stamped, dirty and one version on. A field left blank at creation
 * gets no stamp, so it never beats a value from another device.
 */
export function editRecord(kind, record, changes, clock) {
  const stamps = { ...record.stamps };
  let updatedAt = record.updatedAt ?? 0;
  for (const field in changes) {
    const name = STAMP_OF[kind][field];
    if (name && (record.version > 0 || changes[field] !== null)) {
      stamps[name] = nextStamp(record.stamps[name], clock);
      updatedAt = Math.max(updatedAt, stampTime(stamps[name]));
    }
  }
  return {
    ...record,
    ...changes,
    stamps,
    createdAt: record.createdAt ?? updatedAt,
    updatedAt,
    version: record.version + 1,
    dirty: 1,
  };
}

/**
 * Edits a line's count. `replaces` names the last stamp from another device that this one had
 * seen, which lets the server tell a correction from a conflict.
 */
export function editCount(line, changes, clock) {
  const seen = line.stamps.quantity;
  const replaces =
    seen && stampDevice(seen) !== clock.deviceId ? seen : line.replaces;
  return editRecord(
    'countLines',
    line,
    { ...changes, replaces, rivalQuantity: null },
    clock,
  );
}

/** The entries of `values` that differ from the record's, or null when none does. */
export function changedFields(record, values) {
  let changes = null;
  for (const field in values) {
    if (values[field] !== (record[field] ?? null)) {
      changes ??= {};
      changes[field] = values[field];
    }
  }
  return changes;
}
