const TOTALS = [
  'lines',
  'products',
  'units',
  'value0',
  'value1',
  'value2',
  'unpriced',
  'listed',
  'repriced',
];

// `value0` to `value2` are the value at each setting of decimals. `listed` is the number of lines
// whose item is still in the catalogue, and `repriced` the number that ask about a new price.
const SUMMARIES = `
  SELECT id, name, location, status, createdAt, closedAt,
    ${TOTALS.map(total => `coalesce(${total}, 0) AS ${total}`)},
    (SELECT items FROM catalogueTotals) - coalesce(listed, 0) AS notCounted
  FROM inventories LEFT JOIN inventoryTotals ON inventoryId = id
  WHERE deletedAt IS NULL`;

/** Every inventory with its totals: the open ones first, then the newest. */
export function listInventories(tx) {
  return tx.all(`${SUMMARIES} ORDER BY status = 'closed', createdAt DESC, id`);
}

export async function getInventory(tx, id) {
  const [inventory] = await tx.all(`${SUMMARIES} AND id = ?`, [id]);
  return inventory ?? null;
}
