const TOTALS = [
  'lines',
  'products',
  'units',
  'value0',
  'value1',
  'value2',
  'unpriced',
  'linesInCatalogue',
  'repriced',
];

/** Null where the inventory that it is compared with is deleted, or has not synced yet. */
const ofBaseline = column => `(SELECT ${column} FROM inventories baseline
  WHERE baseline.id = inventories.baselineId AND baseline.deletedAt IS NULL)`;

// `value0` to `value2` are the value at each setting of decimals, and `repriced` is the number of
// lines that ask about a new price.
const SUMMARIES = `
  SELECT id, name, location, status, createdAt, closedAt, closedTotals,
    ${ofBaseline('id')} AS baselineId, ${ofBaseline('name')} AS baselineName,
    (SELECT count(*) FROM countLines INDEXED BY linesInConflict
     WHERE inventoryId = inventories.id AND otherCounts IS NOT NULL) AS conflicts,
    coalesce((SELECT unnamed FROM unnamedTotals WHERE inventoryId = inventories.id), 0) AS unnamed,
    ${TOTALS.map(total => `coalesce(${total}, 0) AS ${total}`)},
    (SELECT items FROM catalogueTotals) - coalesce(linesInCatalogue, 0) AS notCounted
  FROM inventories LEFT JOIN inventoryTotals ON inventoryId = id
  WHERE deletedAt IS NULL`;

const toInventory = row => ({
  ...row,
  closedTotals: JSON.parse(row.closedTotals),
});

/** Every inventory with its totals: the open ones first, then the newest. */
export async function listInventories(tx) {
  const rows = await tx.all(
    `${SUMMARIES} ORDER BY status = 'closed', createdAt DESC, id`,
  );
  return rows.map(toInventory);
}

export async function getInventory(tx, id) {
  const [inventory] = await tx.all(`${SUMMARIES} AND id = ?`, [id]);
  return inventory ? toInventory(inventory) : null;
}
