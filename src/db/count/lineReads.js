import { ITEMS_BY_NAME, nameOrder } from '../catalogue/nameOrder.js';

const CONFLICT =
  'otherCounts, iif(otherCounts IS NULL, NULL, origin) AS origin';
// A row of the count screen: an item, with a null quantity when it is not counted.
// Its name is null when sync has brought the line but not the item yet.
const ROW = `name, sku, barcode, price, items.deletedAt IS NOT NULL AS itemDeleted,
  quantity, unitPriceSnapshot, repriced, ${CONFLICT}`;
const LINE_OF_ITEM =
  'itemId = items.id AND inventoryId = ? AND line.deletedAt IS NULL';

async function readRows(tx, sql, params) {
  const rows = await tx.all(sql, params);
  return rows.map(row => ({
    ...row,
    otherCounts: JSON.parse(row.otherCounts),
    origin: JSON.parse(row.origin),
  }));
}

function latestLines(tx, inventoryId, { after, limit }) {
  return readRows(
    tx,
    `SELECT itemId AS id, ${ROW}, countedAt FROM countLines line
     LEFT JOIN items ON items.id = itemId
     WHERE inventoryId = ? AND line.deletedAt IS NULL AND (countedAt, itemId) < (?, ?)
     ORDER BY countedAt DESC, itemId DESC LIMIT ?`,
    [
      inventoryId,
      after?.countedAt ?? Number.MAX_SAFE_INTEGER,
      after?.id ?? '',
      limit,
    ],
  );
}

function rowsByName(tx, inventoryId, { join, where, whereParams = [], page }) {
  const { sql, params } = nameOrder(page);
  return readRows(
    tx,
    `SELECT items.id, ${ROW}, searchText FROM ${ITEMS_BY_NAME}
     ${join} countLines line ON ${LINE_OF_ITEM} WHERE ${where} AND ${sql}`,
    [inventoryId, ...whereParams, ...params],
  );
}

/** A page of counted items: the latest first or, when searching, by name. */
function listCounted(tx, inventoryId, page) {
  return page.query?.trim()
    ? rowsByName(tx, inventoryId, { join: 'CROSS JOIN', where: 'true', page })
    : latestLines(tx, inventoryId, page);
}

function listNotCounted(tx, inventoryId, page) {
  // Late in a count this passes over most items, so it asks only what indexes can answer.
  const where = `items.deletedAt IS NULL AND (
    NOT EXISTS (SELECT 1 FROM countLines WHERE itemId = items.id AND inventoryId = ?)
    OR +items.id IN (SELECT itemId FROM countLines WHERE inventoryId = ? AND deletedAt NOT NULL))`;
  return rowsByName(tx, inventoryId, {
    join: 'LEFT JOIN',
    where,
    whereParams: [inventoryId, inventoryId],
    page,
  });
}

/**
 * A page of the 'counted' or 'notCounted' view. A search goes on into the other view, with those
 * rows marked `elsewhere`, so an item is found whichever view is showing.
 */
export async function listCountView(tx, inventoryId, view, page) {
  const [own, other] =
    view === 'counted'
      ? [listCounted, listNotCounted]
      : [listNotCounted, listCounted];
  const inOther = page.after?.elsewhere;
  const rows = inOther ? [] : await own(tx, inventoryId, page);
  if (rows.length === page.limit || !page.query?.trim()) {
    return rows;
  }
  const rest = {
    query: page.query,
    after: inOther ? page.after : null,
    limit: page.limit - rows.length,
  };
  const more = await other(tx, inventoryId, rest);
  return rows.concat(more.map(row => ({ ...row, elsewhere: true })));
}

/** A page of the lines that are in conflict, removed ones included. */
export function listConflicts(tx, inventoryId, { after, limit }) {
  return readRows(
    tx,
    `SELECT itemId AS id, name, sku, barcode, ${CONFLICT},
       iif(line.deletedAt IS NULL, quantity, NULL) AS quantity
     FROM countLines line LEFT JOIN items ON items.id = itemId
     WHERE inventoryId = ? AND otherCounts IS NOT NULL AND itemId > ? ORDER BY itemId LIMIT ?`,
    [inventoryId, after?.id ?? '', limit],
  );
}

/** The current rows for these items, in the same order. */
export function getCountRows(tx, inventoryId, itemIds) {
  return readRows(
    tx,
    `SELECT wanted.value AS id, ${ROW} FROM json_each(?) wanted
     LEFT JOIN items ON items.id = wanted.value
     LEFT JOIN countLines line
       ON itemId = wanted.value AND inventoryId = ? AND line.deletedAt IS NULL
     ORDER BY wanted.key`,
    [JSON.stringify(itemIds), inventoryId],
  );
}
