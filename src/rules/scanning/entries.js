// Reads what is typed in the quantity sheet and in quick-create.
import { ITEM_FIELDS } from '../fields.js';
import { checkQuantity, ONE, parseQuantity } from '../quantity.js';
import { withKey } from './keyRuns.js';

const QUANTITY_SO_FAR = /^[\d.,][\d.,×x*+]*$/;

/** `{ value }`, or the `{ error }` that `read` threw. */
export function attempt(read) {
  try {
    return { value: read() };
  } catch (error) {
    return { error };
  }
}

/** How many units a 1 in the sheet stands for. */
export const unitOf = ({ inPacks, packSize }) => (inPacks ? packSize : 1);

/** The units typed in the sheet, as an `attempt`. Null when it is blank. */
export const readSheet = (sheet, { groupMark }) =>
  attempt(() => {
    const typed = parseQuantity(sheet.typed, groupMark);
    return typed === null ? null : checkQuantity(typed * unitOf(sheet));
  });

/** What a scan counts: the quantity typed for it, or 1, and 1 for each time it was read again. */
export const amountOf = ({ typed, tally = 1 }, { groupMark }) =>
  (parseQuantity(typed, groupMark) ?? ONE) + (tally - 1) * ONE;

export const blankDraft = known => ({
  barcode: '',
  name: '',
  price: '',
  quantity: '',
  ...known,
});

/**
 * A key typed outside quick-create's fields. Someone who scans, types 24 and presses Enter without
 * looking means a quantity, so keys are the name only once they cannot be that: `7up`.
 */
export function draftWithKey(draft, key) {
  if (draft.name) {
    return { ...draft, name: withKey(draft.name, key) };
  }
  const text = withKey(draft.quantity, key);
  return QUANTITY_SO_FAR.test(text)
    ? { ...draft, quantity: text }
    : { ...draft, name: text, quantity: '' };
}

/**
 * The new item's `values` and its `quantity`, as an `attempt` whose error names its `field`. An item
 * with a barcode may go unnamed, unless `needsName`.
 */
export function readDraft({ draft, scan }, { needsName }, settings) {
  const readers = {
    ...ITEM_FIELDS,
    quantity: typed => amountOf({ ...scan, typed }, settings),
  };
  function read(field) {
    try {
      return readers[field](draft[field], settings);
    } catch (error) {
      throw Object.assign(error, { field });
    }
  }
  return attempt(() => {
    const barcode = read('barcode');
    const isUnnamed = barcode && !needsName && !draft.name.trim();
    const name = isUnnamed ? null : read('name');
    return {
      values: { barcode, name, price: read('price') },
      quantity: read('quantity'),
    };
  });
}
