import {
  changesBy,
  codeOfferer,
  codesToSave,
} from '../../rules/duplicates/updates.js';
import { blankRecord, editRecord } from '../../rules/records/edits.js';
import { stockLines } from '../../rules/duplicates/stockLines.js';
import { isUnnamed } from '../../rules/unnamedItems.js';
import { saveItemCodes } from '../catalogue/itemCodes.js';
import { setCounts } from '../count/countWrites.js';
import {
  closeInventory,
  createInventory,
} from '../inventories/inventoryWrites.js';
import { putRecords, toRecord } from '../storage/tables.js';

/**
 * Stores the matched `{ rows, items }`, and sets each row's `outcome`. `duplicateRule` is `update`,
 * `skip` or, for a stock file, `keep`. Under each, an unnamed item takes its name.
 */
export async function importItems(tx, entries, duplicateRule, inBatches) {
  const offeredCodes = codeOfferer(entries);

  function addCodes(entry, item, toSave) {
    const offered = offeredCodes(entry);
    const codes = offered.length
      ? codesToSave(offered, item, entry.stored?.moreCodes ?? [])
      : offered;
    codes.forEach(code => toSave.codes.push({ ...code, itemId: item.id }));
    return codes.length > 0;
  }

  function create(entry, toSave) {
    entry.id = tx.newId();
    const item = editRecord(
      'items',
      blankRecord({ id: entry.id }),
      entry.item,
      tx.clock,
    );
    toSave.items.push(item);
    addCodes(entry, item, toSave);
    return 'created';
  }

  function update(entry, toSave) {
    const changes = changesBy(entry, duplicateRule);
    let { item } = entry.stored;
    if (changes) {
      item = editRecord('items', toRecord('items', item), changes, tx.clock);
      toSave.items.push(item);
    }
    const gainsCodes =
      duplicateRule !== 'keep' && addCodes(entry, item, toSave);
    return gainsCodes || changes ? 'updated' : 'unchanged';
  }

  function place(entry, toSave) {
    const { repeats, stored, onlyFinds } = entry;
    if (repeats) {
      return 'repeated';
    }
    if (!stored) {
      return create(entry, toSave);
    }
    const updates = duplicateRule === 'update' || isUnnamed(stored.item);
    if (updates && !onlyFinds) {
      return update(entry, toSave);
    }
    return duplicateRule === 'skip' ? 'skipped' : 'unchanged';
  }

  await inBatches(entries.rows, async batch => {
    const toSave = { items: [], codes: [] };
    for (const entry of batch) {
      entry.outcome = entry.error ? null : place(entry, toSave);
    }
    await putRecords(tx, 'items', toSave.items);
    await saveItemCodes(tx, toSave.codes);
  });
}

/** Makes a closed inventory of imported rows' quantities, if any has one. Returns its number of lines. */
export async function importInventory(tx, name, rows, inBatches) {
  const lines = stockLines(rows);
  if (!lines.length) {
    return 0;
  }
  const inventoryId = await createInventory(tx, { name, location: null });
  await inBatches(lines, batch => setCounts(tx, inventoryId, batch));
  await closeInventory(tx, inventoryId);
  return lines.length;
}
