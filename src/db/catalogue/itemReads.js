import { bestMatches, codeKey } from '../../rules/codes.js';
import { ITEMS_BY_NAME, nameOrder } from './nameOrder.js';

const ITEM = 'items.id, name, price, barcode, sku, photoLocalPath';

/** A page of the catalogue. `after` is the last row of the page before. */
export function listItems(tx, page) {
  const { sql, params } = nameOrder(page);
  return tx.all(
    `SELECT ${ITEM}, searchText FROM ${ITEMS_BY_NAME}
     WHERE deletedAt IS NULL AND ${sql}`,
    params,
  );
}

export async function getItem(tx, id) {
  const [item] = await tx.all(
    `SELECT ${ITEM}, notes, photoRemoteUrl FROM items WHERE id = ? AND deletedAt IS NULL`,
    [id],
  );
  return item ?? null;
}

export async function findItemsByCode(tx, code) {
  const key = codeKey(code);
  const candidates = await tx.all(
    `SELECT ${ITEM} FROM items WHERE (barcodeKey = ? OR skuKey = ?) AND deletedAt IS NULL
     ORDER BY +searchText`,
    [key, key],
  );
  return bestMatches(code, candidates);
}

/** The name of another item with this barcode or an equivalent, or null. */
export async function findBarcodeOwner(tx, barcode, exceptId) {
  const [item] = await tx.all(
    'SELECT name FROM items WHERE barcodeKey = ? AND id IS NOT ? AND deletedAt IS NULL LIMIT 1',
    [codeKey(barcode), exceptId ?? null],
  );
  return item?.name ?? null;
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
