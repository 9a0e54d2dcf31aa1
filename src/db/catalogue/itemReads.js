import { getRecord } from '../storage/tables.js';
import { ITEMS_BY_NAME, nameOrder } from './nameOrder.js';
import { ITEM_ROW, listEquivalents } from './storedCodes.js';

/** A page of the catalogue. `after` is the last row of the page before. */
export function listItems(tx, { namedOnly, ...page }) {
  const { sql, params } = nameOrder(page);
  return tx.all(
    `SELECT ${ITEM_ROW}, searchText FROM ${ITEMS_BY_NAME}
     WHERE deletedAt IS NULL ${namedOnly ? 'AND NOT unnamed' : ''} AND ${sql}`,
    params,
  );
}

export async function getItem(tx, id) {
  const item = await getRecord(tx, 'items', id);
  return item?.deletedAt === null ? item : null;
}

/** The name of another item that has this code or an equivalent, not as its SKU. Null if none. */
export async function findBarcodeOwner(tx, code, exceptId) {
  const stored = await listEquivalents(tx, code);
  const other = stored.find(
    ({ item, isSku }) => !isSku && item.id !== exceptId,
  );
  return other?.item.name ?? null;
}

/** The item's quantity in each inventory, null where it is not counted. */
export function listItemQuantities(tx, itemId) {
  return tx.all(
    `SELECT inventories.id, name, inventories.createdAt, quantity FROM inventories
     LEFT JOIN countLines line
       ON inventoryId = inventories.id AND itemId = ? AND line.deletedAt IS NULL
     WHERE inventories.deletedAt IS NULL ORDER BY inventories.createdAt DESC`,
    [itemId],
  );
}
