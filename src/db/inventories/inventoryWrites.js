import { AppError } from '../../rules/AppError.js';
import {
  blankRecord,
  changedFields,
  editRecord,
} from '../../rules/records/edits.js';
import { getRecord, putInventories } from '../storage/tables.js';

export async function createInventory(tx, values) {
  const blank = blankRecord({ id: tx.newId() });
  await putInventories(tx, [
    editRecord('inventories', blank, { ...values, status: 'open' }, tx.clock),
  ]);
  return blank.id;
}

export async function updateInventory(tx, id, values) {
  const inventory = await getRecord(tx, 'inventories', id);
  if (!inventory || inventory.deletedAt) {
    throw new AppError('inventoryGone');
  }
  const changes = changedFields(inventory, values);
  if (changes) {
    await putInventories(tx, [
      editRecord('inventories', inventory, changes, tx.clock),
    ]);
  }
}

export const closeInventory = (tx, id) =>
  updateInventory(tx, id, { status: 'closed', closedAt: tx.clock.now() });

export const reopenInventory = (tx, id) =>
  updateInventory(tx, id, { status: 'open', closedAt: null });

export const deleteInventory = (tx, id) =>
  updateInventory(tx, id, { deletedAt: tx.clock.now() });
