// The database work that src/rules/scanning/countFlow.js asks for, by the task's name.
import { AppError } from '../../rules/AppError.js';
import { getInventory } from '../inventories/inventoryReads.js';
import { readMeta, writeMeta } from '../storage/meta.js';
import { lookUpInCount, savePick } from './codePicks.js';
import {
  addToCount,
  countNewItem,
  linkCode,
  removeLine,
  setCount,
} from './countWrites.js';
import { assertOpen } from './lineEditing.js';
import { getCountRows } from './lineReads.js';

/** Whether an unknown code opens quick-create in this count. The choice stays on the device. */
export const readAsksNames = async (tx, inventoryId) =>
  (await readMeta(tx, `asksNames.${inventoryId}`)) ?? true;

export const writeAsksNames = (tx, inventoryId, asks) =>
  writeMeta(tx, `asksNames.${inventoryId}`, asks);

export const SCAN_READS = {
  async lookUp(tx, inventoryId, { code }) {
    const found = await lookUpInCount(tx, inventoryId, code);
    // The usual scan skips the rest: counting it, or opening its sheet, refuses a closed inventory.
    if (found.matches.length === 1 && found.matches[0].packSize) {
      return found;
    }
    assertOpen(await getInventory(tx, inventoryId));
    return { ...found, asksNames: await readAsksNames(tx, inventoryId) };
  },

  async readRow(tx, inventoryId, { itemId }) {
    assertOpen(await getInventory(tx, inventoryId));
    const [row] = await getCountRows(tx, inventoryId, [itemId]);
    if (row.itemDeleted && row.quantity === null) {
      throw new AppError('itemGone');
    }
    return row;
  },
};

export const SCAN_WRITES = {
  add: (tx, inventoryId, { itemId, quantity, scan }) =>
    addToCount(tx, inventoryId, itemId, quantity, { step: scan?.step }),
  set: (tx, inventoryId, { itemId, quantity }) =>
    setCount(tx, inventoryId, itemId, quantity),
  remove: (tx, inventoryId, { itemId }) => removeLine(tx, inventoryId, itemId),
  pick: (tx, inventoryId, { code, itemId }) =>
    savePick(tx, inventoryId, code, itemId),
  link: (tx, inventoryId, { itemId, code, packSize }) =>
    linkCode(tx, inventoryId, { itemId, code, packSize }),

  async create(tx, inventoryId, task) {
    const { values, quantity, sharesBarcode, stopAsking } = task;
    if (values.barcode && !sharesBarcode) {
      const { matches } = await lookUpInCount(tx, inventoryId, values.barcode);
      if (matches.length) {
        throw new AppError('barcodeTaken', { name: matches[0].item.name });
      }
    }
    if (stopAsking) {
      await writeAsksNames(tx, inventoryId, false);
    }
    return countNewItem(tx, inventoryId, values, quantity);
  },
};
