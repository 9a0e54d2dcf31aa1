import { lineTotal } from '../../rules/money.js';
import { RECORDS, RECORD_KINDS } from '../../rules/records/kinds.js';
import { stampTime } from '../../rules/records/stamps.js';
import { CATALOGUE_DERIVED } from '../catalogue/derivedColumns.js';

// Every synced record is written here, which keeps its derived columns true.
// A batch crosses to SQLite as one JSON text: each call over the native bridge is slow.

const BATCH = 1000;

const totalAt =
  decimals =>
  ({ quantity, unitPriceSnapshot = null }) =>
    lineTotal(quantity, unitPriceSnapshot, decimals);

const DERIVED = {
  ...CATALOGUE_DERIVED,
  inventories: {},
  countLines: {
    countedAt: ({ countedAt, stamps }) =>
      Math.max(countedAt ?? 0, stampTime(stamps.quantity)),
    // A total for each setting of decimals, so changing that setting rewrites nothing.
    total0: totalAt(0),
    total1: totalAt(1),
    total2: totalAt(2),
  },
};

/** What a new line copies from its item. From then on, triggers keep these in step. */
const copiedFromItem = itemId => ({
  inCatalogue: `EXISTS (SELECT 1 FROM items WHERE items.id = ${itemId} AND deletedAt IS NULL)`,
  itemPrice: `(SELECT price FROM items WHERE items.id = ${itemId})`,
});

function describeTable(kind) {
  const { fields } = RECORDS[kind];
  const namesOf = test => fields.filter(test).map(field => field.name);
  const fixed = namesOf(field => field.fixed);
  const own = [...namesOf(Boolean), 'version', 'dirty', 'stamps'];
  const derivers = Object.values(DERIVED[kind]);
  const columns = [...own, ...Object.keys(DERIVED[kind])];
  const valueOf = column => `value->>${columns.indexOf(column)}`;
  const copied = kind === 'countLines' ? copiedFromItem(valueOf('itemId')) : {};
  const updated = columns.filter(column => !fixed.includes(column));
  return {
    upsert: `
      INSERT INTO ${kind} (${[...columns, ...Object.keys(copied)]})
      SELECT ${[...columns.map(valueOf), ...Object.values(copied)]} FROM json_each(?) WHERE true
      ON CONFLICT (id) DO UPDATE SET ${updated.map(column => `${column} = excluded.${column}`)}`,
    toRow: record =>
      own
        .map(column => record[column] ?? null)
        .concat(derivers.map(derive => derive(record))),
    jsonColumns: ['stamps', ...namesOf(field => field.json)],
  };
}

const TABLES = Object.fromEntries(
  RECORD_KINDS.map(kind => [kind, describeTable(kind)]),
);

export async function putRecords(tx, kind, records) {
  const { upsert, toRow } = TABLES[kind];
  for (let start = 0; start < records.length; start += BATCH) {
    await tx.run(upsert, [
      JSON.stringify(records.slice(start, start + BATCH).map(toRow)),
    ]);
  }
}

/** A row of a synced table as a record that can be edited and put back. */
export function toRecord(kind, row) {
  const record = { ...row };
  for (const column of TABLES[kind].jsonColumns) {
    record[column] &&= JSON.parse(row[column]);
  }
  return record;
}

/** The records of a kind that the SQL condition picks. */
export async function findRecords(tx, kind, condition, params) {
  const rows = await tx.all(`SELECT * FROM ${kind} WHERE ${condition}`, params);
  return rows.map(row => toRecord(kind, row));
}

export async function getRecord(tx, kind, id) {
  const [record] = await findRecords(tx, kind, 'id = ?', [id]);
  return record ?? null;
}

/** A Map of id to record, for those ids that are stored. */
export async function getRecords(tx, kind, ids) {
  if (!ids.length) {
    return new Map();
  }
  const rows = await tx.all(
    `SELECT record.* FROM json_each(?) wanted CROSS JOIN ${kind} record ON record.id = wanted.value`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map(row => [row.id, toRecord(kind, row)]));
}

/** Hands `work` the records that the SQL condition picks, a batch at a time. */
export async function eachRecordBatch(tx, kind, condition, params, work) {
  for (let after = 0; ;) {
    const rows = await tx.all(
      `SELECT rowid AS position, * FROM ${kind} WHERE ${condition} AND rowid > ?
       ORDER BY rowid LIMIT ${BATCH}`,
      [...params, after],
    );
    if (!rows.length) {
      return;
    }
    after = rows[rows.length - 1].position;
    await work(rows.map(row => toRecord(kind, row)));
  }
}

/** Brings the catalogue's derived columns up to today's rules. */
export async function deriveCatalogueAgain(tx) {
  for (const [kind, derived] of Object.entries(CATALOGUE_DERIVED)) {
    const isStale = record =>
      Object.entries(derived).some(
        ([column, derive]) => record[column] !== derive(record),
      );
    await eachRecordBatch(tx, kind, 'true', [], records =>
      putRecords(tx, kind, records.filter(isStale)),
    );
  }
}
