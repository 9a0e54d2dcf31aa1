import { equivalentSpans } from '../../rules/codeMatching.js';

/** What a list shows of an item. */
export const ITEM_ROW = 'items.id, name, price, barcode, sku, photoLocalPath';

const within = (table, key) =>
  `spans CROSS JOIN ${table} ON ${key} BETWEEN spans.low AND spans.high`;

/** Every barcode, further code and SKU whose key is in a span. Its parameter is the spans as JSON. */
export const CODES_IN_SPANS = `
  WITH spans AS (SELECT value->>0 AS low, value->>1 AS high FROM json_each(?))
  SELECT id AS itemId, barcode AS code, 1 AS packSize, 0 AS isSku
  FROM ${within('items', 'barcodeKey')}
  UNION ALL SELECT itemId, code, packSize, 0
  FROM ${within('itemCodes', 'codeKey')} WHERE deletedAt IS NULL
  UNION ALL SELECT id, sku, 1, 1 FROM ${within('items', 'skuKey')}`;

/**
 * The codes in these spans of keys, as `{ item, code, packSize, isSku }` by name. Those of deleted
 * items are left out, unless the inventory lists them.
 */
export async function listStoredCodes(
  tx,
  spans,
  { inventoryId = null, limit = -1 } = {},
) {
  if (!spans.length) {
    return [];
  }
  const rows = await tx.all(
    `SELECT * FROM (
       SELECT ${ITEM_ROW}, unnamed, deletedAt, searchText, code, packSize, isSku
       FROM (${CODES_IN_SPANS}) stored CROSS JOIN items ON items.id = stored.itemId
       WHERE deletedAt IS NULL OR EXISTS (
         SELECT 1 FROM countLines line
         WHERE line.itemId = items.id AND inventoryId = ? AND line.deletedAt IS NULL)
       LIMIT ?)
     ORDER BY searchText, id, code IS NOT barcode`,
    [JSON.stringify(spans), inventoryId, limit],
  );
  return rows.map(({ code, packSize, isSku, ...item }) => ({
    item,
    code,
    packSize,
    isSku,
  }));
}

/** Every stored code that is, or may stand for, this one. */
export const listEquivalents = (tx, code) =>
  listStoredCodes(tx, equivalentSpans(code));
