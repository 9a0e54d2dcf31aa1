// Import tidies what files usually get wrong: a SKU `NA` is none, and 4.79 is rounded where prices
// have no decimals. But a cell that says just what its stored item holds is no slip. That is what
// lets an exported catalogue come back unchanged after any program has saved it again.

/** Spreadsheet programs change line ends. */
const keyOf = (name, field, value) =>
  `${name}\0${field}\0${value}`.replace(/\r\n|\n\r|\r/g, '\n');

/** A row's name before any tidying. */
export const writtenName = ({ written, item }) => written?.name ?? item?.name;

/** Puts back each row's `written` values that an item of its name holds. Returns whether any were. */
export function restoreStoredValues(tidied, storedItems) {
  const fields = [...new Set(tidied.flatMap(row => Object.keys(row.written)))];
  const held = new Map();
  for (const item of storedItems) {
    for (const field of fields.filter(each => item[each] !== null)) {
      held.set(keyOf(item.name, field, item[field]), item[field]);
    }
  }
  let anyRestored = false;
  for (const row of tidied) {
    const filled = Object.entries(row.written).filter(
      ([, value]) => value !== null,
    );
    const restored = filled
      .map(([field, value]) => [
        field,
        held.get(keyOf(writtenName(row), field, value)),
      ])
      .filter(([, value]) => value !== undefined);
    const values = Object.fromEntries(restored);
    const isStoredItem = restored.length === filled.length;
    if (
      row.item ? restored.length : isStoredItem && row.error.field in values
    ) {
      anyRestored = true;
      row.item = { ...(row.item ?? row.written), ...values };
      row.error = null;
      row.remarks = row.remarks.filter(({ field }) => !(field in values));
      // Codes with no pack size came from splitting the barcode's cell.
      row.moreCodes = row.moreCodes.filter(
        code => 'packSize' in code || !values.barcode,
      );
    }
  }
  return anyRestored;
}
