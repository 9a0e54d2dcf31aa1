import { fillsBarcode } from '../../rules/linking.js';
import {
  blankRecord,
  changedFields,
  editRecord,
} from '../../rules/records/edits.js';
import { itemCodeIdOf } from '../../rules/records/kinds.js';
import { getRecords, putRecords } from '../storage/tables.js';
import { getItem } from './itemReads.js';
import { updateUndoably } from './itemWrites.js';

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

/**
 * Adds a scanned code to an item, and returns the edits. One that fills an empty barcode is saved as
 * a further code too, or a code linked on another phone at the same time would replace it.
 */
export async function linkItemCode(tx, link) {
  const edits = await saveItemCodes(tx, [link]);
  const item = await getItem(tx, link.itemId);
  if (item && fillsBarcode(item, link)) {
    edits.push(await updateUndoably(tx, item.id, { barcode: link.code }));
  }
  return edits;
}

const CODES_OF_ITEM = `SELECT code, packSize FROM itemCodes JOIN items ON items.id = itemId
  WHERE itemId = ? AND itemCodes.deletedAt IS NULL`;
const REPEATS_BARCODE = '(codeKey IS barcodeKey AND coalesce(packSize, 1) = 1)';

/** An item's codes besides its barcode, the smallest pack first. */
export const listItemCodes = (tx, itemId) =>
  tx.all(
    `${CODES_OF_ITEM} AND NOT ${REPEATS_BARCODE} ORDER BY coalesce(packSize, 1), code`,
    [itemId],
  );

/**
 * Saves the item form's `codeChanges`, ahead of its `values`. A barcode that is changed takes its
 * unlisted repeat with it.
 */
export async function changeItemCodes(tx, itemId, { saved, removed }, values) {
  const repeats =
    'barcode' in values
      ? await tx.all(`${CODES_OF_ITEM} AND ${REPEATS_BARCODE}`, [itemId])
      : [];
  const deletedAt = tx.clock.now();
  await saveItemCodes(
    tx,
    [...repeats, ...removed].map(entry => ({ ...entry, itemId, deletedAt })),
  );
  await saveItemCodes(
    tx,
    saved.map(entry => ({ ...entry, itemId })),
  );
}
