import { findItemsInCount, savePick } from '../../db/count/codePicks.js';
import {
  addToCount,
  countNewItem,
  removeLine,
  setCount,
} from '../../db/count/countWrites.js';
import { getInventory } from '../../db/inventories/inventoryReads.js';
import { updateItem } from '../../db/catalogue/itemWrites.js';
import { assertOpen } from '../../db/count/lineEditing.js';
import { getCountRows } from '../../db/count/lineReads.js';
import { keepSnapshots, updateSnapshots } from '../../db/count/priceWrites.js';
import { undoLastChange } from '../../db/count/undo.js';
import { ONE } from '../../rules/quantity.js';
import { lineChanged } from '../app/slices.js';
import { write } from '../app/workspace.js';

/** A write to one line. Screens patch that row and the totals, and read nothing else again. */
const changeLine =
  work =>
  async (dispatch, getState, { workspace }) => {
    const { outcome, row } = await workspace.db.write(async tx => {
      const done = await work(tx);
      const rows = done?.change
        ? await getCountRows(tx, done.inventory.id, [done.change.itemId])
        : [];
      return { outcome: done, row: rows[0] };
    });
    if (row) {
      dispatch(lineChanged({ inventory: outcome.inventory, row }));
    }
    return outcome;
  };

export const addQuantity = (inventoryId, itemId, difference) =>
  changeLine(tx => addToCount(tx, inventoryId, itemId, difference));

export const setQuantity = (inventoryId, itemId, quantity) =>
  changeLine(tx => setCount(tx, inventoryId, itemId, quantity));

export const removeFromCount = (inventoryId, itemId) =>
  changeLine(tx => removeLine(tx, inventoryId, itemId));

/**
 * Resolves to `{ change }` if continuous mode counted the code, else to the `{ items }` that it
 * may mean. Lookup and count are one transaction, so scans land in the order they were made.
 */
export const scanIntoCount = (inventoryId, code) => (dispatch, getState) =>
  dispatch(
    changeLine(async tx => {
      const items = await findItemsInCount(tx, inventoryId, code);
      if (items.length === 1 && getState().workspace.settings.continuousScan) {
        return addToCount(tx, inventoryId, items[0].id, ONE);
      }
      assertOpen(await getInventory(tx, inventoryId));
      return { items };
    }),
  );

export const createAndCount = (inventoryId, values) =>
  write(tx => countNewItem(tx, inventoryId, values, ONE));

export const linkBarcode = (itemId, barcode) =>
  write(tx => updateItem(tx, itemId, { barcode }));

export const pickItem = (inventoryId, code, itemId) =>
  write(tx => savePick(tx, inventoryId, code, itemId));

export const undo = inventoryId => write(tx => undoLastChange(tx, inventoryId));

/** With no `itemId`, these answer for every line that asks. */
export const updatePrices = (inventoryId, itemId) =>
  write(tx => updateSnapshots(tx, inventoryId, itemId));
export const keepPrices = (inventoryId, itemId) =>
  write(tx => keepSnapshots(tx, inventoryId, itemId));
