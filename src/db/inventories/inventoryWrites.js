import { AppError } from '../../rules/AppError.js';
import { closedTotalsOf } from '../../rules/closedTotals.js';
import {
  blankRecord,
  changedFields,
  editRecord,
} from '../../rules/records/edits.js';
import { getRecord, putRecords } from '../storage/tables.js';
import { getInventory } from './inventoryReads.js';

export async function createInventory(tx, values) {
  const blank = blankRecord({ id: tx.newId() });
  await putRecords(tx, 'inventories', [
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
    await putRecords(tx, 'inventories', [
      editRecord('inventories', inventory, changes, tx.clock),
    ]);
  }
}

export async function closeInventory(tx, id) {
  const closedAt = tx.clock.now();
  const inventory = await getInventory(tx, id);
  const closedTotals = closedTotalsOf({ ...inventory, closedAt });
  await updateInventory(tx, id, { status: 'closed', closedAt, closedTotals });
}

export const reopenInventory = (tx, id) =>
  updateInventory(tx, id, { status: 'open', closedAt: null });

export const deleteInventory = (tx, id) =>
  updateInventory(tx, id, { deletedAt: tx.clock.now() });
