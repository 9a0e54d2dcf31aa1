import { AppError } from '../../rules/AppError.js';
import {
  blankRecord,
  changedFields,
  editRecord,
} from '../../rules/records/edits.js';
import { placeholderName } from '../../rules/unnamedItems.js';
import { getRecord, putRecords } from '../storage/tables.js';

export async function createItem(tx, values) {
  const item = editRecord(
    'items',
    blankRecord({ id: tx.newId() }),
    values,
    tx.clock,
  );
  await putRecords(tx, 'items', [item]);
  return item.id;
}

/**
 * Stamps only the fields that differ, so another device's edits to the others survive.
 * Returns the item as it was.
 */
export async function updateItem(tx, id, values) {
  const item = await getRecord(tx, 'items', id);
  if (!item || item.deletedAt) {
    throw new AppError('itemGone');
  }
  const changes = changedFields(item, values);
  if (item.unnamed && changes?.barcode) {
    changes.name ??= placeholderName(changes.barcode);
  }
  if (changes) {
    await putRecords(tx, 'items', [
      editRecord('items', item, changes, tx.clock),
    ]);
  }
  return item;
}

/** `updateItem`, returning the edit in the form that Undo takes back. */
export async function updateUndoably(tx, id, after) {
  const item = await updateItem(tx, id, after);
  const before = Object.keys(after).map(field => [field, item[field]]);
  return { kind: 'items', id, before: Object.fromEntries(before), after };
}

/** The item leaves the catalogue; the lines that counted it stay. */
export function deleteItem(tx, id) {
  return updateItem(tx, id, {
    deletedAt: tx.clock.now(),
    photoLocalPath: null,
    photoRemoteUrl: null,
  });
}
