import { isCounted, undoCount } from '../../rules/records/countEdits.js';
import { changedFields, editRecord } from '../../rules/records/edits.js';
import { withdrawItem } from '../catalogue/scannedItems.js';
import { getRecord, putRecords } from '../storage/tables.js';
import { forgetPicks } from './codePicks.js';
import {
  getLastChange,
  listSameMerge,
  listStep,
  markUndone,
} from './history.js';
import { loadLine, loadLines, saveLines } from './lineEditing.js';

const BATCH = 1000;

/** In steps of these kinds each line stands alone. Any other step is undone whole or not at all. */
const LINE_BY_LINE = ['zero', 'price'];

function undoPrice(line, { priceBefore, details }, clock) {
  const stands = !details || line.unitPriceSnapshot === details.price;
  return stands
    ? editRecord('countLines', line, { unitPriceSnapshot: priceBefore }, clock)
    : null;
}

/** Takes back an edit to another record, such as a linked code, unless it was changed again. */
async function undoEdit(tx, { kind, id, before, after }) {
  const record = await getRecord(tx, kind, id);
  const changes =
    record && !changedFields(record, after) && changedFields(record, before);
  if (changes) {
    await putRecords(tx, kind, [editRecord(kind, record, changes, tx.clock)]);
  }
}

/** Puts right what went with an entry's count. */
async function undoAround(tx, inventoryId, { itemId, kind, details }, line) {
  for (const edit of details?.edits ?? []) {
    await undoEdit(tx, edit);
  }
  if (line && !isCounted(line) && kind !== 'zero') {
    await forgetPicks(tx, inventoryId, itemId);
  }
  if (details?.createdItem) {
    await withdrawItem(tx, itemId);
  }
}

/** Returns the ids of the items whose entries it had to leave. */
async function undoEntries(tx, inventoryId, entries, countedAt) {
  const itemIds = entries.map(entry => entry.itemId);
  const lines = await loadLines(tx, inventoryId, itemIds);
  const undone = new Map();
  const overtaken = [];
  for (const entry of entries.filter(({ kind }) => kind !== 'link')) {
    const line = lines.get(entry.itemId);
    const edited =
      entry.kind === 'price'
        ? undoPrice(line, entry, tx.clock)
        : undoCount({ ...line, countedAt }, entry, tx.clock);
    if (edited) {
      undone.set(entry, edited);
    } else {
      overtaken.push(entry.itemId);
    }
  }
  if (overtaken.length && !LINE_BY_LINE.includes(entries[0].kind)) {
    return [...new Set(itemIds)];
  }
  await saveLines(tx, inventoryId, [...undone.values()], {
    grows: entries.some(entry => entry.difference <= 0),
  });
  for (const entry of entries) {
    await undoAround(tx, inventoryId, entry, undone.get(entry));
  }
  return overtaken;
}

/** Takes back a step, as far as it is still in its lines. Returns how many it had to leave. */
export async function undoStep(tx, inventoryId, step) {
  const entriesAfter = after =>
    listStep(tx, inventoryId, step, { after, limit: BATCH });
  let entries = await entriesAfter(null);
  const { line } = await loadLine(tx, inventoryId, entries[0].itemId);
  const overtaken = [];
  while (entries.length) {
    overtaken.push(
      ...(await undoEntries(tx, inventoryId, entries, line.countedAt)),
    );
    entries = await entriesAfter(entries[entries.length - 1]);
  }
  await markUndone(tx, inventoryId, step, overtaken);
  return overtaken.length;
}

/**
 * Undoes this device's newest step. Returns an entry of it, with the number of lines that were
 * `overtaken` by another phone's count, or null. The next Undo goes on to the step before.
 */
export async function undoLastChange(tx, inventoryId) {
  const last = await getLastChange(tx, inventoryId);
  if (!last) {
    return null;
  }
  const overtaken = await undoStep(tx, inventoryId, last.step);
  if (!overtaken) {
    for (const other of await listSameMerge(tx, inventoryId, last.step)) {
      await undoStep(tx, other.inventoryId, other.step);
    }
  }
  return { ...last, overtaken };
}
