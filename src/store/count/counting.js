import { addToCount, removeLine } from '../../db/count/countWrites.js';
import { getCountRows } from '../../db/count/lineReads.js';
import { keepSnapshots, updateSnapshots } from '../../db/count/priceWrites.js';
import { undoLastChange } from '../../db/count/undo.js';
import { lineChanged } from '../app/slices.js';
import { write } from '../app/workspace.js';

/** A write to one line. Screens patch that row and the totals, and read nothing else again. */
export const changeLine =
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

export const removeFromCount = (inventoryId, itemId) =>
  changeLine(tx => removeLine(tx, inventoryId, itemId));

export const undo = inventoryId => write(tx => undoLastChange(tx, inventoryId));

/** With no `itemId`, these answer for every line that asks. */
export const updatePrices = (inventoryId, itemId) =>
  write(tx => updateSnapshots(tx, inventoryId, itemId));
export const keepPrices = (inventoryId, itemId) =>
  write(tx => keepSnapshots(tx, inventoryId, itemId));
