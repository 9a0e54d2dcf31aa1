import { AppError } from '../../rules/AppError.js';
import { COLUMNS } from '../../rules/exportColumns.js';
import {
  IS_EXPECTED,
  differenceColumns,
  joinBaseline,
} from '../inventories/differences.js';
import { getInventory } from '../inventories/inventoryReads.js';

/** Handing over this many rows holds the screen for no longer than a few frames. */
const SLICE = 2000;

const ITEM_COLUMNS = Object.entries(COLUMNS)
  .filter(([, { itemField }]) => itemField)
  .map(([column, { itemField }]) => `items.${itemField} AS ${column}`);

const IS_COUNTED = 'line.itemId IS NOT NULL';
const isLineOf = itemId =>
  `line.itemId = ${itemId} AND line.inventoryId = ? AND line.deletedAt IS NULL`;

const columnsOf = ({ baselineId, decimals }) => `
  ${ITEM_COLUMNS}, line.quantity,
  CASE WHEN ${IS_COUNTED} THEN line.unitPriceSnapshot ELSE items.price END AS price,
  CASE WHEN line.unitPriceSnapshot IS NOT NULL THEN line.total${decimals} END AS total
  ${baselineId ? `, ${differenceColumns(decimals)}` : ''}`;

/** The rows that follow `last` in name order. */
function namedRows(tx, scope, last, limit) {
  const { inventoryId, baselineId, wholeCatalogue, rowCount } = scope;
  // Sorting a few lines is quicker than walking the catalogue for them.
  const source =
    wholeCatalogue || baselineId || rowCount > SLICE
      ? 'items INDEXED BY itemsByName LEFT JOIN countLines line'
      : 'countLines line CROSS JOIN items';
  const follows = last
    ? '(searchText, items.id) > (SELECT searchText, id FROM items WHERE rowid = ?)'
    : '? IS NULL';
  return tx.all(
    `SELECT items.rowid AS cursor, ${columnsOf(scope)}
     FROM ${source} ON ${isLineOf('items.id')} ${joinBaseline('items.id')}
     WHERE ${follows}
       AND (${wholeCatalogue} AND items.deletedAt IS NULL OR ${IS_COUNTED} OR ${IS_EXPECTED})
     ORDER BY searchText, items.id LIMIT ?`,
    [inventoryId, baselineId, last?.cursor ?? null, limit],
  );
}

/** Lines that sync has brought ahead of their items. Their `item` is null. */
function namelessRows(tx, scope, limit) {
  const ids = [scope.inventoryId, scope.baselineId];
  return tx.all(
    `SELECT ${columnsOf(scope)}
     FROM (SELECT DISTINCT itemId AS awaited FROM countLines
           WHERE inventoryId IN (?, ?) AND NOT inCatalogue)
     LEFT JOIN items ON items.id = awaited
     LEFT JOIN countLines line ON ${isLineOf('awaited')} ${joinBaseline('awaited')}
     WHERE items.id IS NULL AND (${IS_COUNTED} OR ${IS_EXPECTED})
     ORDER BY awaited LIMIT ?`,
    [...ids, ...ids, limit],
  );
}

/** From the stored totals. Only the expected items that they leave out have to be counted. */
async function countRows(tx, inventory, baselineId, wholeCatalogue) {
  const { id = null, lines = 0, linesInCatalogue = 0 } = inventory ?? {};
  const [{ items, expected }] = await tx.all(
    `SELECT items, (
       SELECT count(*) FROM countLines baseline
       LEFT JOIN countLines line ON ${isLineOf('baseline.itemId')}
       WHERE baseline.inventoryId = ? AND ${IS_EXPECTED} AND NOT ${IS_COUNTED}
         AND NOT (${wholeCatalogue} AND baseline.inCatalogue)) AS expected
     FROM catalogueTotals`,
    [id, baselineId],
  );
  return lines + expected + (wholeCatalogue ? items - linesInCatalogue : 0);
}

/**
 * Which rows an export has: its `inventory`, their `rowCount`, and what `readExportRows` needs.
 * A null `inventoryId` is the catalogue. Read both within one `db.read`, so that they agree.
 */
export async function readExportScope(
  tx,
  { inventoryId, includeNotCounted, withDifferences, decimals },
) {
  const inventory = await getInventory(tx, inventoryId);
  if (inventoryId && !inventory) {
    throw new AppError('inventoryGone');
  }
  const wholeCatalogue = !inventory || Boolean(includeNotCounted);
  const baselineId = (withDifferences && inventory?.baselineId) || null;
  return {
    inventory,
    inventoryId,
    baselineId,
    wholeCatalogue,
    decimals,
    rowCount: await countRows(tx, inventory, baselineId, wholeCatalogue),
  };
}

/** The rows in file order, up to `limit`. It waits for `report(fraction)` before each slice. */
export async function readExportRows(tx, scope, { limit = Infinity, report }) {
  const rows = [];
  let slice;
  do {
    await report?.(rows.length / (scope.rowCount + 1));
    const size = Math.min(SLICE, limit - rows.length);
    slice = await namedRows(tx, scope, rows.at(-1), size);
    rows.push(...slice);
  } while (slice.length === SLICE);
  const missing = Math.min(limit, scope.rowCount) - rows.length;
  return missing > 0
    ? rows.concat(await namelessRows(tx, scope, missing))
    : rows;
}

/** The catalogue's extra codes, in their items' order. It waits for `report` as above. */
export async function readExtraCodes(tx, report) {
  const [{ wanted }] = await tx.all(
    `SELECT count(*) AS wanted FROM itemCodes extra CROSS JOIN items ON items.id = itemId
     WHERE items.deletedAt IS NULL AND extra.deletedAt IS NULL`,
  );
  const rows = [];
  for (let read = 0; read < wanted; read += SLICE) {
    const { searchText = '', itemId = '', extraCode = '' } = rows.at(-1) ?? {};
    const slice = await tx.all(
      `SELECT items.searchText, itemId, name AS item, sku, barcode, code AS extraCode, packSize
       FROM items INDEXED BY itemsByName CROSS JOIN itemCodes extra ON itemId = items.id
       WHERE items.deletedAt IS NULL AND extra.deletedAt IS NULL
         AND (items.searchText, items.id, code) > (?, ?, ?)
       ORDER BY items.searchText, items.id, code LIMIT ${SLICE}`,
      [searchText, itemId, extraCode],
    );
    rows.push(...slice);
    await report(rows.length / wanted);
  }
  return rows;
}
