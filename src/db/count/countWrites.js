import { AppError } from '../../rules/AppError.js';
import { checkQuantity } from '../../rules/quantity.js';
import {
  addToQuantity,
  conflictChoices,
  historyEntryOf,
  isCounted,
  setQuantity,
  settleConflict,
} from '../../rules/records/countEdits.js';
import { linkItemCode } from '../catalogue/itemCodes.js';
import { createItem } from '../catalogue/itemWrites.js';
import { createScannedItem } from '../catalogue/scannedItems.js';
import { getInventory } from '../inventories/inventoryReads.js';
import { forgetPicks } from './codePicks.js';
import { recordStep } from './history.js';
import {
  assertOpen,
  blankLine,
  loadLine,
  loadLines,
  saveLines,
} from './lineEditing.js';

// Each change to a line returns `{ inventory, change }`: the new totals and the entry that it added
// to the history. One that changes nothing returns null. With the option `step`, it joins that step
// of the history, and is undone with it.

async function commitChange(tx, kind, line, edited, { step, details } = {}) {
  const change = historyEntryOf(kind, line, edited);
  Object.assign(change.details, details);
  const inventory = await saveLines(tx, line.inventoryId, [edited], {
    grows: change.difference > 0,
  });
  change.step = await recordStep(tx, line.inventoryId, [change], step);
  return { inventory, change };
}

async function loadCountable(tx, inventoryId, itemId) {
  const loaded = await loadLine(tx, inventoryId, itemId);
  if (!loaded.itemExists && !isCounted(loaded.line)) {
    throw new AppError('itemGone');
  }
  return loaded;
}

/** Adds to the quantity, or takes from it down to zero. */
export async function addToCount(tx, inventoryId, itemId, difference, options) {
  const { line, currentPrice } = await loadCountable(tx, inventoryId, itemId);
  if (difference < 0 && line.quantity === 0) {
    return null;
  }
  const edited = addToQuantity(line, difference, currentPrice, tx.clock);
  return commitChange(tx, 'add', line, edited, options);
}

export async function setCount(tx, inventoryId, itemId, quantity, options) {
  const { line, currentPrice } = await loadCountable(tx, inventoryId, itemId);
  checkQuantity(quantity);
  const edited = setQuantity(line, quantity, currentPrice, tx.clock);
  return commitChange(tx, 'set', line, edited, options);
}

export async function removeLine(tx, inventoryId, itemId, options) {
  const { line } = await loadLine(tx, inventoryId, itemId);
  if (!isCounted(line)) {
    return null;
  }
  await forgetPicks(tx, inventoryId, itemId);
  const edited = setQuantity(line, null, null, tx.clock);
  return commitChange(tx, 'remove', line, edited, options);
}

/** Ends a line's conflict with one of its `conflictChoices`. */
export async function settleLine(tx, inventoryId, itemId, quantity) {
  const { line } = await loadLine(tx, inventoryId, itemId);
  if (!line.otherCounts) {
    return null;
  }
  const { quantities, sum } = conflictChoices({
    quantity: isCounted(line) ? line.quantity : null,
    origin: line.origin,
    otherCounts: line.otherCounts,
  });
  if (![...quantities, ...(sum ? [sum] : [])].includes(quantity)) {
    throw new AppError('conflictChanged');
  }
  const edited = settleConflict(line, quantity, tx.clock);
  return commitChange(tx, 'settle', line, edited);
}

/** Creates an item and counts it. One with a barcode may have no name, and then goes with Undo. */
export async function countNewItem(tx, inventoryId, values, quantity) {
  const create = values.barcode ? createScannedItem : createItem;
  return addToCount(tx, inventoryId, await create(tx, values), quantity, {
    details: { createdItem: true },
  });
}

/** Gives an item one more code, as a step that Undo takes back. Returns that step. */
export async function linkCode(tx, inventoryId, link, { step } = {}) {
  assertOpen(await getInventory(tx, inventoryId));
  const { itemId, code, packSize } = link;
  const details = { code, packSize, edits: await linkItemCode(tx, link) };
  return recordStep(tx, inventoryId, [{ itemId, kind: 'link', details }], step);
}

/**
 * Sets many lines at once, each `{ itemId, quantity, price }`. Returns their history entries, as
 * `kind`, for the caller to record if they can be undone.
 */
export async function setCounts(tx, inventoryId, counts, kind = 'set') {
  assertOpen(await getInventory(tx, inventoryId));
  const itemIds = counts.map(count => count.itemId);
  const stored = await loadLines(tx, inventoryId, itemIds);
  const entries = [];
  const lines = counts.map(({ itemId, quantity, price }) => {
    const line = stored.get(itemId) ?? blankLine(inventoryId, itemId);
    const edited = setQuantity(line, checkQuantity(quantity), price, tx.clock);
    entries.push(historyEntryOf(kind, line, edited));
    return edited;
  });
  await saveLines(tx, inventoryId, lines, { grows: true });
  return entries;
}
