import { putInventories, putItems, putLines, toRecord } from './records.js';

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
