import { v5 as derivedUuid } from 'uuid';
import { CLOSED_TOTALS } from '../closedTotals.js';
import { codeKey } from '../codes.js';
import { INVENTORY_FIELDS, ITEM_FIELDS } from '../fields.js';
import { MAX_PACK_SIZE, MAX_PRICE, MAX_QUANTITY } from '../limits.js';
import { readCountIds, readOrigin } from './countOrigins.js';
import { isPhotoUrl } from './photoUrls.js';
import {
  checked,
  insist,
  integer,
  listOf,
  optional,
  shaped,
  stamp,
  text,
  time,
  uuid,
} from './readers.js';

/** `declinedPrice` when the change that the user declined was to no price at all. */
export const DECLINED_NO_PRICE = -1;

// These ids are derived, so that two devices that do the same thing make the same record.
export const lineIdOf = (inventoryId, itemId) =>
  derivedUuid(itemId, inventoryId);
export const itemCodeIdOf = (itemId, code) =>
  derivedUuid(codeKey(code), itemId);

const price = optional(integer(0, MAX_PRICE));
const quantity = integer(0, MAX_QUANTITY);
const total = checked(Number.isFinite);

/**
 * Each kind of synced record, in the order in which they are pushed: a count follows the reopening
 * that allowed it. Storage, the protocol, merging and a guest's copy all follow from this.
 *
 * A field has a stamp of its own, by which the latest edit wins, unless it says:
 * - `fixed`: it is part of the record's identity.
 * - `stampedWith`: it is written and merged together with that field.
 * - `unstamped`: it is merged by another rule.
 * - `local`: it stays on the device.
 *
 * `read` checks a pushed value, and `since` is the protocol version that added the field or kind.
 * A field may hold `json`, `money`, or the id of the kind that it `refersTo`. An older server may
 * drop a `dispensable` one with no loss to the user.
 */
export const RECORDS = {
  inventories: describe({
    fields: {
      name: { read: text(INVENTORY_FIELDS.name) },
      location: { read: text(INVENTORY_FIELDS.location) },
      status: { read: checked(value => ['open', 'closed'].includes(value)) },
      closedAt: { read: optional(time), stampedWith: 'status' },
      closedTotals: {
        read: optional(
          shaped(Object.fromEntries(CLOSED_TOTALS.map(name => [name, total]))),
        ),
        json: true,
        money: true,
        since: 2,
      },
      baselineId: { read: optional(uuid), refersTo: 'inventories', since: 2 },
      createdAt: { read: time, unstamped: true },
    },
  }),
  items: describe({
    fields: {
      name: { read: text(ITEM_FIELDS.name) },
      price: { read: price, money: true },
      barcode: { read: text(ITEM_FIELDS.barcode) },
      sku: { read: text(ITEM_FIELDS.sku) },
      notes: { read: text(ITEM_FIELDS.notes) },
      photoRemoteUrl: { read: optional(checked(isPhotoUrl)) },
      photoLocalPath: { local: true },
      createdAt: { read: time, unstamped: true },
    },
  }),
  itemCodes: describe({
    since: 2,
    fields: {
      itemId: { read: uuid, fixed: true, refersTo: 'items' },
      code: { read: text(ITEM_FIELDS.barcode) },
      packSize: { read: optional(integer(1, MAX_PACK_SIZE)) },
    },
    idOf: ({ itemId, code }) => itemCodeIdOf(itemId, code),
    check: ({ code }) => insist(code !== null, 'code'),
  }),
  countLines: describe({
    fields: {
      inventoryId: { read: uuid, fixed: true, refersTo: 'inventories' },
      itemId: { read: uuid, fixed: true, refersTo: 'items' },
      quantity: { read: quantity },
      deletedAt: { read: optional(time), stampedWith: 'quantity' },
      unitPriceSnapshot: { read: price, money: true },
      declinedPrice: {
        read: optional(integer(DECLINED_NO_PRICE, MAX_PRICE)),
        money: true,
      },
      // What an unnamed item's line held when it was moved to a real item.
      linkedQuantity: { read: optional(quantity), since: 2 },
      // lineCounts.js keeps the rest.
      replaces: { read: optional(stamp), unstamped: true },
      origin: { ...addedStructure(readOrigin), dispensable: true },
      seenCounts: { ...addedStructure(readCountIds), dispensable: true },
      otherCounts: addedStructure(
        listOf(
          shaped({ quantity: optional(quantity), stamp, origin: readOrigin }),
        ),
      ),
    },
    idOf: ({ inventoryId, itemId }) => lineIdOf(inventoryId, itemId),
    check(line) {
      insist(line.id === lineIdOf(line.inventoryId, line.itemId), 'id');
      insist(line.deletedAt === null || line.quantity === 0, 'quantity');
    },
  }),
};

export const RECORD_KINDS = Object.keys(RECORDS);

function addedStructure(read) {
  return { read: optional(read), unstamped: true, json: true, since: 2 };
}

/** Adds the fields that every record has, and gives `fields` as a list, with `stampOf` each. */
function describe({ fields, since = 1, ...rules }) {
  const all = {
    id: { read: uuid, fixed: true },
    updatedAt: { read: time, unstamped: true },
    deletedAt: { read: optional(time) },
    ...fields,
  };
  const list = Object.entries(all).map(([name, field]) => ({
    name,
    since,
    ...field,
  }));
  const stampOf = Object.fromEntries(
    list
      .filter(field => !(field.fixed || field.unstamped || field.local))
      .map(field => [field.name, field.stampedWith ?? field.name]),
  );
  return { fields: list, stampOf, ...rules };
}
