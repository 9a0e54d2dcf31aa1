import { AppError } from '../../rules/AppError.js';
import { combineLines } from '../../rules/combine.js';
import { MAX_QUANTITY, QUANTITY_WHOLE_DIGITS } from '../../rules/limits.js';
import { editCount } from '../../rules/records/countEdits.js';
import { blankLine, saveLines } from '../count/lineEditing.js';
import { getRecord } from '../storage/tables.js';
import { inBatches } from './inBatches.js';
import { listInventories } from './inventoryReads.js';
import { createInventory } from './inventoryWrites.js';

const SOURCE_LINES = `countLines
  WHERE inventoryId IN (SELECT value FROM json_each(?)) AND deletedAt IS NULL`;

async function getSources(tx, ids) {
  const all = await listInventories(tx);
  const sources = ids.map(id => all.find(inventory => inventory.id === id));
  if (sources.includes(undefined)) {
    throw new AppError('inventoryGone');
  }
  return sources;
}

/**
 * What combining would give: its `lines` and `units`, how many items are `inSeveral` of the
 * `inventories`, and for how many of those the `pricesDiffer`.
 */
export async function previewCombined(tx, ids) {
  const [totals] = await tx.all(
    `SELECT count(*) AS lines, total(units) AS units,
       total(lines > 1) AS inSeveral, total(pricesDiffer) AS pricesDiffer
     FROM (
       SELECT count(*) AS lines, sum(quantity) AS units,
         min(coalesce(unitPriceSnapshot, -1)) < max(unitPriceSnapshot) AS pricesDiffer
       FROM ${SOURCE_LINES} GROUP BY itemId)`,
    [JSON.stringify(ids)],
  );
  return { ...totals, inventories: await getSources(tx, ids) };
}

/** The one inventory that the sources are compared with, or null. */
function sharedBaseline(sources) {
  const baselines = new Set(sources.flatMap(each => each.baselineId ?? []));
  sources.forEach(({ id }) => baselines.delete(id));
  return baselines.size === 1 ? [...baselines][0] : null;
}

async function sumLines(tx, ids, itemIds) {
  const lines = await tx.all(
    `SELECT itemId, quantity, unitPriceSnapshot, declinedPrice,
       stamps->>'unitPriceSnapshot' AS pricedAt
     FROM ${SOURCE_LINES} AND itemId IN (SELECT value FROM json_each(?)) ORDER BY itemId`,
    [JSON.stringify(ids), JSON.stringify(itemIds)],
  );
  const sums = new Map();
  for (const line of lines) {
    const sum = sums.get(line.itemId);
    sums.set(line.itemId, sum ? combineLines(sum, line) : line);
  }
  return [...sums.values()];
}

async function saveSums(tx, inventoryId, sums) {
  const tooLarge = sums.find(sum => sum.quantity > MAX_QUANTITY);
  if (tooLarge) {
    throw new AppError('combinedTooLarge', {
      name: (await getRecord(tx, 'items', tooLarge.itemId))?.name,
      max: QUANTITY_WHOLE_DIGITS,
    });
  }
  const lines = sums.map(
    ({ itemId, quantity, unitPriceSnapshot, declinedPrice }) =>
      editCount(
        blankLine(inventoryId, itemId),
        { quantity, unitPriceSnapshot, declinedPrice },
        tx.clock,
      ),
  );
  await saveLines(tx, inventoryId, lines, { grows: true });
}

/** Makes an open inventory, named by `values`, that holds the sums of these. Returns its id. */
export async function combineInventories(tx, ids, values, report) {
  const baselineId = sharedBaseline(await getSources(tx, ids));
  const inventoryId = await createInventory(tx, { ...values, baselineId });
  const items = await tx.all(
    `SELECT DISTINCT itemId FROM ${SOURCE_LINES} ORDER BY itemId`,
    [JSON.stringify(ids)],
  );
  await inBatches(items, report, async batch => {
    const itemIds = batch.map(item => item.itemId);
    await saveSums(tx, inventoryId, await sumLines(tx, ids, itemIds));
  });
  return inventoryId;
}
