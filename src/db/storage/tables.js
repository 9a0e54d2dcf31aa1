import { codeKey } from '../../rules/codes.js';
import { lineTotal } from '../../rules/money.js';
import { stampTime } from '../../rules/records/stamps.js';
import { searchTextOf } from '../../rules/text.js';

// Every synced record is written here, which keeps its derived columns true.
// A batch crosses to SQLite as one JSON text: each call over the native bridge is slow.

const SYNC_COLUMNS = ['updatedAt', 'deletedAt', 'version', 'dirty', 'stamps'];
const BATCH = 1000;

function upsert(
  table,
  { fixed, stored, derived = [], derive = () => [], copied = {} },
) {
  const own = [...fixed, ...stored, ...SYNC_COLUMNS];
  const columns = [...own, ...derived];
  const values = columns.map((_, index) => `value->>${index}`);
  const sql = `
    INSERT INTO ${table} (${[...columns, ...Object.keys(copied)]})
    SELECT ${[...values, ...Object.values(copied)]} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE
    SET ${columns.slice(fixed.length).map(column => `${column} = excluded.${column}`)}`;
  const toRow = record =>
    own.map(column => record[column] ?? null).concat(derive(record));
  return async (tx, records) => {
    for (let start = 0; start < records.length; start += BATCH) {
      await tx.run(sql, [
        JSON.stringify(records.slice(start, start + BATCH).map(toRow)),
      ]);
    }
  };
}

export const putItems = upsert('items', {
  fixed: ['id'],
  stored: [
    'name',
    'price',
    'barcode',
    'sku',
    'notes',
    'photoLocalPath',
    'photoRemoteUrl',
    'createdAt',
  ],
  derived: ['searchText', 'barcodeKey', 'skuKey'],
  derive: item => [
    searchTextOf(item),
    codeKey(item.barcode),
    codeKey(item.sku),
  ],
});

export const putInventories = upsert('inventories', {
  fixed: ['id'],
  stored: ['name', 'location', 'status', 'closedAt', 'createdAt'],
});

export const putLines = upsert('countLines', {
  fixed: ['id', 'inventoryId', 'itemId'],
  stored: [
    'quantity',
    'unitPriceSnapshot',
    'declinedPrice',
    'replaces',
    'rivalQuantity',
  ],
  // A total for each setting of decimals, so changing that setting rewrites nothing.
  derived: ['countedAt', 'total0', 'total1', 'total2'],
  derive: ({
    quantity,
    unitPriceSnapshot: price = null,
    countedAt,
    stamps,
  }) => [
    Math.max(countedAt ?? 0, stampTime(stamps.quantity)),
    lineTotal(quantity, price, 0),
    lineTotal(quantity, price, 1),
    lineTotal(quantity, price, 2),
  ],
  copied: {
    listed:
      'EXISTS (SELECT 1 FROM items WHERE items.id = value->>2 AND deletedAt IS NULL)',
    itemPrice: '(SELECT price FROM items WHERE items.id = value->>2)',
  },
});

/** A row of a synced table as a record that can be edited and put back. */
export const toRecord = row => ({ ...row, stamps: JSON.parse(row.stamps) });

export async function getRecord(tx, table, id) {
  const [row] = await tx.all(`SELECT * FROM ${table} WHERE id = ?`, [id]);
  return row ? toRecord(row) : null;
}

export const PUT = {
  items: putItems,
  inventories: putInventories,
  countLines: putLines,
};

/** A Map of id to record, for those ids that are stored. */
export async function getRecords(tx, kind, ids) {
  if (!ids.length) {
    return new Map();
  }
  const rows = await tx.all(
    `SELECT record.* FROM json_each(?) wanted CROSS JOIN ${kind} record ON record.id = wanted.value`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map(row => [row.id, toRecord(row)]));
}
