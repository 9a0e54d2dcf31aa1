import { v5 as derivedUuid } from 'uuid';
import { codeKey } from '../../rules/codes.js';
import {
  blankRecord,
  changedFields,
  editRecord,
} from '../../rules/records/edits.js';
import { atTimeZero } from '../../rules/records/stamps.js';
import { placeholderName } from '../../rules/unnamedItems.js';
import { findRecords, getRecord, putRecords } from '../storage/tables.js';

// Items made from an unknown code during a count. Two phones that scan one code make one item.

const SCANNED_ITEMS = 'a7c2f0d4-5b1e-4c63-9d38-6e04b8f1c529';

/** `deletedAt` of an item that went only because no count needed it. It returns if one does. */
export const WITHDRAWN = 1;

const IS_NEEDED = `(NOT unnamed OR EXISTS (
  SELECT 1 FROM countLines line
  WHERE itemId = items.id AND (line.deletedAt IS NULL OR otherCounts NOT NULL)))`;

/** The first of the ids that follow from the code which is free, as a record to edit. */
async function claimId(tx, barcode) {
  for (let attempt = 0; ; attempt++) {
    const id = derivedUuid(`${attempt} ${codeKey(barcode)}`, SCANNED_ITEMS);
    const item = await getRecord(tx, 'items', id);
    if (!item) {
      return editRecord(
        'items',
        blankRecord({ id, createdAt: tx.clock.now() }),
        { name: placeholderName(barcode), barcode },
        atTimeZero(tx.clock),
      );
    }
    if (item.deletedAt === WITHDRAWN && item.barcodeKey === codeKey(barcode)) {
      return item;
    }
  }
}

/** With no name, the item is unnamed, and any name from another phone beats its placeholder. */
export async function createScannedItem(tx, { barcode, name, ...values }) {
  const item = await claimId(tx, barcode);
  const changes = changedFields(item, {
    ...values,
    name: name ?? item.name,
    deletedAt: null,
  });
  const created = editRecord('items', item, changes, tx.clock);
  created.updatedAt ||= created.createdAt;
  await putRecords(tx, 'items', [created]);
  return item.id;
}

async function setDeletedAt(tx, deletedAt, condition, params) {
  const items = await findRecords(tx, 'items', condition, params);
  await putRecords(
    tx,
    'items',
    items.map(item => editRecord('items', item, { deletedAt }, tx.clock)),
  );
  return items.length > 0;
}

/** Removes the item if it is unnamed and no count has it. Returns whether it did. */
export const withdrawItem = (tx, id) =>
  setDeletedAt(
    tx,
    WITHDRAWN,
    `id = ? AND deletedAt IS NULL AND photoLocalPath IS NULL AND NOT ${IS_NEEDED}`,
    [id],
  );

/** Brings back the withdrawn items that another phone has named or counted, if there are any. */
export const reviveNeededItems = tx =>
  setDeletedAt(tx, null, `deletedAt = ${WITHDRAWN} AND ${IS_NEEDED}`, []);
