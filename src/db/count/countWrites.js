import { AppError } from '../../rules/AppError.js';
import { addQuantity, checkQuantity } from '../../rules/quantity.js';
import { forgetPicks } from './codePicks.js';
import { recordStep } from './history.js';
import { asRemoved, loadLine, saveLines, withQuantity } from './lineEditing.js';

// Each change returns `{ inventory, change }`: the new totals and the entry that it added to the
// history. One that changes nothing returns null.

async function commitChange(tx, loaded, edited, kind) {
  const {
    inventoryId,
    itemId,
    quantity,
    unitPriceSnapshot = null,
  } = loaded.line;
  const change = {
    itemId,
    kind,
    difference: edited.quantity - quantity,
    result: edited.quantity,
    openedLine: loaded.counted ? 0 : 1,
    priceBefore: unitPriceSnapshot,
  };
  const inventory = await saveLines(tx, inventoryId, [edited], {
    grows: change.difference > 0,
  });
  change.step = await recordStep(tx, inventoryId, [change]);
  return { inventory, change };
}

function count(tx, loaded, quantity, kind) {
  if (!loaded.counted && !loaded.inCatalogue) {
    throw new AppError('itemGone');
  }
  return commitChange(
    tx,
    loaded,
    withQuantity(tx, loaded, quantity, loaded.currentPrice),
    kind,
  );
}

/** Adds to the quantity, or takes from it down to zero. */
export async function addToCount(tx, inventoryId, itemId, difference) {
  const loaded = await loadLine(tx, inventoryId, itemId);
  if (difference < 0 && loaded.line.quantity === 0) {
    return null;
  }
  return count(
    tx,
    loaded,
    addQuantity(loaded.line.quantity, difference),
    'add',
  );
}

export async function setCount(tx, inventoryId, itemId, quantity) {
  return count(
    tx,
    await loadLine(tx, inventoryId, itemId),
    checkQuantity(quantity),
    'set',
  );
}

export async function removeLine(tx, inventoryId, itemId) {
  const loaded = await loadLine(tx, inventoryId, itemId);
  if (!loaded.counted) {
    return null;
  }
  await forgetPicks(tx, inventoryId, itemId);
  return commitChange(tx, loaded, asRemoved(tx, loaded), 'remove');
}

/** Clears the flag that shows another device's count. It is local, so nothing is stamped. */
export function dismissRival(tx, inventoryId, itemId) {
  return tx.run(
    'UPDATE countLines SET rivalQuantity = NULL WHERE itemId = ? AND inventoryId = ?',
    [itemId, inventoryId],
  );
}
