import {
  blankRecord,
  changedFields,
  editRecord,
} from '../../rules/records/edits.js';
import { itemCodeIdOf } from '../../rules/records/kinds.js';
import { getRecords, putRecords } from '../storage/tables.js';

/**
 * Adds or changes extra codes, each `{ itemId, code, packSize }`; one with a `deletedAt` is removed.
 * Returns the edits that it made, as `{ kind, id, before, after }`, which Undo can take back.
 */
export async function saveItemCodes(tx, codes) {
  const ids = codes.map(({ itemId, code }) => itemCodeIdOf(itemId, code));
  const stored = await getRecords(tx, 'itemCodes', ids);
  const edits = [];
  const records = codes.flatMap(
    ({ itemId, code, packSize, deletedAt = null }, index) => {
      const id = ids[index];
      const record = stored.get(id) ?? blankRecord({ id, itemId });
      const after = { code, packSize, deletedAt };
      const changes = changedFields(record, after);
      if (!changes) {
        return [];
      }
      const before = stored.has(id)
        ? { packSize: record.packSize, deletedAt: record.deletedAt }
        : { deletedAt: tx.clock.now() };
      edits.push({ kind: 'itemCodes', id, before, after });
      return editRecord('itemCodes', record, changes, tx.clock);
    },
  );
  await putRecords(tx, 'itemCodes', records);
  return edits;
}

/** An item's more codes, the smallest pack first. */
export const listItemCodes = (tx, itemId) =>
  tx.all(
    `SELECT code, packSize FROM itemCodes WHERE itemId = ? AND deletedAt IS NULL
     ORDER BY coalesce(packSize, 1), code`,
    [itemId],
  );

/** Saves the `codeChanges` of the item form. */
export function changeItemCodes(tx, itemId, { saved, removed }) {
  const deletedAt = tx.clock.now();
  return saveItemCodes(tx, [
    ...saved.map(entry => ({ ...entry, itemId })),
    ...removed.map(entry => ({ ...entry, itemId, deletedAt })),
  ]);
}
