// A count against its baseline, the inventory that holds what was expected. The rule is SQL, so that
// SQLite can sort and sum 50,000 lines without handing them over. Nothing is stored, so a tap pays
// nothing for a comparison.

/** The groups of the Differences view, in its order. */
export const DIFFERENCE_GROUPS = ['short', 'over', 'notCounted', 'matching'];

// `line` is an item's line in the count and `baseline` its line in the other inventory.
const EXPECTED = 'coalesce(baseline.quantity, 0)';
const DIFFERENCE = `(line.quantity - ${EXPECTED})`;
const PRICE = 'coalesce(line.unitPriceSnapshot, baseline.unitPriceSnapshot)';

/** Whether an item that is not counted is missed. Tills list every item, also those out of stock. */
export const IS_EXPECTED = 'baseline.quantity > 0';

/** Rounds as `lineTotal` does, and a loss like a gain of the same size. */
function valueOf(quantity, decimals) {
  const step = 10 ** (2 - decimals);
  return `(sign(${quantity}) * ((abs(${quantity}) * ${PRICE} + ${step * 500}) / ${step * 1000}) * ${step})`;
}

/** Joins `baseline` to the item with this id. Its one parameter is the baseline's id. */
export const joinBaseline = itemId => `
  LEFT JOIN countLines baseline INDEXED BY linesByItem
    ON baseline.inventoryId = ? AND baseline.itemId = ${itemId} AND baseline.deletedAt IS NULL`;

/** Both differences are null where the item is not counted, and the value where it has no price. */
export const differenceColumns = decimals => `
  ${EXPECTED} AS expected, ${DIFFERENCE} AS difference,
  ${valueOf(DIFFERENCE, decimals)} AS differenceValue`;

const COUNTED = `countLines line INDEXED BY linesByItem ${joinBaseline('line.itemId')}
  WHERE line.inventoryId = ? AND line.deletedAt IS NULL`;
const NOT_COUNTED = `countLines baseline INDEXED BY linesByItem
  LEFT JOIN countLines line INDEXED BY linesByItem
    ON line.inventoryId = ? AND line.itemId = baseline.itemId AND line.deletedAt IS NULL
  WHERE baseline.inventoryId = ? AND baseline.deletedAt IS NULL
    AND ${IS_EXPECTED} AND line.itemId IS NULL`;

/**
 * `{ short, over, notCounted }`. The first two are `{ items, units, value, unpriced }`, all
 * positive, and the last is the number of expected items that are in neither.
 */
export async function sumDifferences(
  tx,
  { inventoryId, baselineId, decimals },
) {
  const sides = await tx.all(
    `SELECT sign(difference) AS side, count(*) AS items, abs(total(difference)) AS units,
       abs(total(differenceValue)) AS value, count(*) - count(differenceValue) AS unpriced
     FROM (SELECT ${differenceColumns(decimals)} FROM ${COUNTED})
     WHERE difference <> 0 GROUP BY side`,
    [baselineId, inventoryId],
  );
  const [{ notCounted }] = await tx.all(
    `SELECT count(*) AS notCounted FROM ${NOT_COUNTED}`,
    [inventoryId, baselineId],
  );
  const sumsOf = sign => {
    const {
      items = 0,
      units = 0,
      value = 0,
      unpriced = 0,
    } = sides.find(({ side }) => side === sign) ?? {};
    return { items, units, value, unpriced };
  };
  return { short: sumsOf(-1), over: sumsOf(1), notCounted };
}

const GROUP_FILTERS = {
  short: `${DIFFERENCE} < 0`,
  over: `${DIFFERENCE} > 0`,
  matching: `${DIFFERENCE} = 0`,
};

/** Most at stake first: by the value of what differs, or else of what is expected, then by units. */
function listGroup(tx, comparison, group, { after, limit }) {
  const { inventoryId, baselineId, decimals } = comparison;
  const [source, params] =
    group === 'notCounted'
      ? [NOT_COUNTED, [inventoryId, baselineId]]
      : [`${COUNTED} AND ${GROUP_FILTERS[group]}`, [baselineId, inventoryId]];
  const units =
    group === 'short' || group === 'over' ? `abs(${DIFFERENCE})` : EXPECTED;
  const order = 'valueAtStake DESC, unitsAtStake DESC, id DESC';
  return tx.all(
    `SELECT page.*, '${group}' AS "group", name, sku, barcode,
       items.deletedAt IS NOT NULL AS itemDeleted
     FROM (
       SELECT * FROM (
         SELECT coalesce(line.itemId, baseline.itemId) AS id, line.quantity,
           ${differenceColumns(decimals)}, ${units} AS unitsAtStake,
           coalesce(${valueOf(units, decimals)}, 0) AS valueAtStake
         FROM ${source})
       WHERE ${after ? '(valueAtStake, unitsAtStake, id) < (?, ?, ?)' : 'true'}
       ORDER BY ${order} LIMIT ?) page
     LEFT JOIN items USING (id) ORDER BY ${order}`,
    [
      ...params,
      ...(after ? [after.valueAtStake, after.unitsAtStake, after.id] : []),
      limit,
    ],
  );
}

/** A page of the rows of `groups`, one group after another. `after` is the last row before it. */
export async function listDifferences(
  tx,
  comparison,
  { groups = DIFFERENCE_GROUPS, after, limit },
) {
  const rows = [];
  for (const group of groups.slice(after ? groups.indexOf(after.group) : 0)) {
    if (rows.length < limit) {
      const page = {
        after: after?.group === group ? after : null,
        limit: limit - rows.length,
      };
      (await listGroup(tx, comparison, group, page)).forEach(row =>
        rows.push(row),
      );
    }
  }
  return rows;
}
