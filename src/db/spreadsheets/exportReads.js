import { AppError } from '../../rules/AppError.js';
import { getInventory } from '../inventories/inventoryReads.js';

const ALL = -1;
/** Past this, walking the catalogue in name order finds the first rows sooner than a sort. */
const MOST_LINES_TO_SORT = 2000;
const ITEM = 'name AS item, sku, barcode, notes';
const BY_NAME = 'ORDER BY searchText, items.id LIMIT ?';
const lineColumns = decimals => `quantity,
  CASE WHEN unitPriceSnapshot IS NOT NULL THEN total${decimals} END AS total`;

async function readCatalogue(tx, limit) {
  const [{ items }] = await tx.all('SELECT items FROM catalogueTotals');
  const rows = await tx.all(
    `SELECT ${ITEM}, price, NULL AS quantity, NULL AS total
     FROM items INDEXED BY itemsByName WHERE deletedAt IS NULL ${BY_NAME}`,
    [limit],
  );
  return { inventory: null, rows, rowCount: items };
}

function namedRows(tx, choice, { lines }, limit) {
  const { inventoryId, includeNotCounted, decimals } = choice;
  const walksCatalogue = includeNotCounted || lines > MOST_LINES_TO_SORT;
  const source = walksCatalogue
    ? 'items INDEXED BY itemsByName LEFT JOIN countLines line'
    : 'countLines line CROSS JOIN items';
  const notCounted = includeNotCounted ? 'OR items.deletedAt IS NULL' : '';
  return tx.all(
    `SELECT ${ITEM}, ${lineColumns(decimals)},
       CASE WHEN itemId IS NULL THEN price ELSE unitPriceSnapshot END AS price
     FROM ${source} ON itemId = items.id AND inventoryId = ? AND line.deletedAt IS NULL
     WHERE +itemId IS NOT NULL ${notCounted} ${BY_NAME}`,
    [inventoryId, limit],
  );
}

/** Lines that sync has brought ahead of their items. Their `item` is null. */
function namelessRows(tx, { inventoryId, decimals }, limit) {
  return tx.all(
    `SELECT ${ITEM}, ${lineColumns(decimals)}, unitPriceSnapshot AS price
     FROM countLines line LEFT JOIN items ON items.id = itemId
     WHERE inventoryId = ? AND line.deletedAt IS NULL AND NOT inCatalogue AND items.id IS NULL
     ORDER BY itemId LIMIT ?`,
    [inventoryId, limit],
  );
}

/**
 * The rows of an export in file order, with the inventory and its totals. With no `inventoryId`
 * they are the catalogue's. Called within one `db.read`, all of it comes from one moment.
 */
export async function readExport(tx, choice, limit = ALL) {
  if (!choice.inventoryId) {
    return readCatalogue(tx, limit);
  }
  const inventory = await getInventory(tx, choice.inventoryId);
  if (!inventory) {
    throw new AppError('inventoryGone');
  }
  const rowCount =
    inventory.lines + (choice.includeNotCounted ? inventory.notCounted : 0);
  const wanted = limit === ALL ? rowCount : Math.min(limit, rowCount);
  const named = await namedRows(tx, choice, inventory, limit);
  const nameless =
    named.length < wanted
      ? await namelessRows(tx, choice, wanted - named.length)
      : [];
  return { inventory, rows: named.concat(nameless), rowCount };
}
