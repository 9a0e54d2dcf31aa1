import { AppError } from '../../rules/AppError.js';
import { onePerItem } from '../../rules/codeMatching.js';
import { codesAfterLinking, moveCount } from '../../rules/linking.js';
import { historyEntryOf, isCounted } from '../../rules/records/countEdits.js';
import { editRecord } from '../../rules/records/edits.js';
import { recordStep } from '../count/history.js';
import { loadLine, saveLines } from '../count/lineEditing.js';
import { getInventory } from '../inventories/inventoryReads.js';
import { findRecords, getRecord, putRecords } from '../storage/tables.js';
import { findOffers } from './codeLookup.js';
import { linkItemCode, listItemCodes } from './itemCodes.js';
import { getItem } from './itemReads.js';
import { updateUndoably } from './itemWrites.js';
import { listEquivalents } from './storedCodes.js';

/** A page of the unnamed items that an inventory has counted, in the order of their first scans. */
export const listUnnamed = (tx, inventoryId, { after, limit }) =>
  tx.all(
    `SELECT items.id, barcode, price, items.createdAt, quantity, linkedQuantity
     FROM items INDEXED BY unnamedItems CROSS JOIN countLines line
       ON itemId = items.id AND inventoryId = ? AND line.deletedAt IS NULL
     WHERE unnamed AND (items.createdAt, items.id) > (?, ?)
     ORDER BY items.createdAt, items.id LIMIT ?`,
    [inventoryId, after?.createdAt ?? -1, after?.id ?? '', limit],
  );

const isNamed = ({ item }) => !item.unnamed;

/** The named items that an unnamed item's code is, or nearly is, as offers. */
export async function suggestItems(tx, code) {
  const stored = await listEquivalents(tx, code);
  const same = onePerItem(stored.filter(isNamed));
  return same.length
    ? same.map(match => ({ ...match, reason: 'same' }))
    : (await findOffers(tx, code)).filter(isNamed);
}

const linesInOpenInventories = (tx, itemId) =>
  findRecords(
    tx,
    'countLines',
    `itemId = ? AND (deletedAt IS NULL OR otherCounts NOT NULL) AND inventoryId IN (
       SELECT id FROM inventories WHERE status = 'open' AND deletedAt IS NULL)`,
    [itemId],
  );

/** A first price is no change of price, so open counts take it without asking. */
export async function nameItem(tx, itemId, values) {
  const item = await getRecord(tx, 'items', itemId);
  await putRecords(tx, 'items', [editRecord('items', item, values, tx.clock)]);
  if (item.price !== null || (values.price ?? null) === null) {
    return;
  }
  const priced = { unitPriceSnapshot: values.price };
  for (const line of await linesInOpenInventories(tx, itemId)) {
    if (line.unitPriceSnapshot === null) {
      const edited = editRecord('countLines', line, priced, tx.clock);
      await saveLines(tx, line.inventoryId, [edited], { grows: true });
    }
  }
}

/** Gives the unnamed item's codes to the real one and deletes it. Returns the edits, for Undo. */
async function moveCodes(tx, unnamed, link) {
  const more = await listItemCodes(tx, unnamed.id);
  const edits = [];
  for (const code of codesAfterLinking(link, more)) {
    edits.push(...(await linkItemCode(tx, code)));
  }
  if (!unnamed.deletedAt) {
    const deletedAt = tx.clock.now();
    edits.push(await updateUndoably(tx, unnamed.id, { deletedAt }));
  }
  return edits;
}

/** Moves one inventory's count as one step of its history. Returns the real item's entry. */
async function moveLine(tx, source, link, details) {
  const { inventoryId } = source;
  const { line, currentPrice } = await loadLine(tx, inventoryId, link.itemId);
  const moved = moveCount(source, line, { ...link, currentPrice }, tx.clock);
  await saveLines(tx, inventoryId, [moved.source, moved.target], {
    grows: true,
  });

  const added = historyEntryOf('merge', line, moved.target);
  Object.assign(added.details, details);
  const removed = historyEntryOf('remove', source, moved.source);
  removed.details.edits = [
    {
      kind: 'countLines',
      id: source.id,
      before: { linkedQuantity: source.linkedQuantity },
      after: { linkedQuantity: moved.source.linkedQuantity },
    },
  ];
  const step = await recordStep(tx, inventoryId, [added, removed]);
  return { ...added, step };
}

/**
 * Makes an unnamed item's code one of a real item's, and adds quantity × pack size to that item's
 * line in each open inventory. `link` is `{ itemId, code, packSize }`. `alreadyLinked` is the part of
 * this inventory's quantity that an earlier link has moved. Returns this inventory's history entry.
 */
export async function linkUnnamed(
  tx,
  inventoryId,
  unnamedId,
  { alreadyLinked, ...link },
) {
  const { line } = await loadLine(tx, inventoryId, unnamedId);
  const unnamed = await getRecord(tx, 'items', unnamedId);
  if (!unnamed.unnamed || !isCounted(line) || link.itemId === unnamedId) {
    throw new AppError('unnamedChanged');
  }
  if (!(await getItem(tx, link.itemId))) {
    throw new AppError('itemGone');
  }
  const lines = await linesInOpenInventories(tx, unnamedId);
  const disputed = lines.find(({ otherCounts }) => otherCounts);
  if (disputed) {
    const { name } = await getInventory(tx, disputed.inventoryId);
    throw new AppError('unnamedInConflict', { name });
  }

  const { code, packSize } = link;
  const edits = await moveCodes(tx, unnamed, link);
  const details = { code, packSize, edits, mergeId: tx.newId() };
  // A line that came back after a link stays on its own list, where a person says what is new in it.
  const elsewhere = lines.filter(
    other => other.id !== line.id && !other.linkedQuantity,
  );
  for (const other of elsewhere) {
    await moveLine(tx, other, link, details);
  }
  return moveLine(tx, line, { ...link, alreadyLinked }, details);
}
