/**
 * Every column of an export, in its first order. Its header is `columns.<key>` in src/i18n.
 *   holds      'text', 'code', 'money' (hundredths) or 'quantity' (thousandths)
 *   itemField  the item's field that it copies, if any
 *   compares   true if only an inventory that is compared with another has it
 */
export const COLUMNS = {
  item: { holds: 'text', itemField: 'name' },
  sku: { holds: 'code', itemField: 'sku' },
  barcode: { holds: 'code', itemField: 'barcode' },
  price: { holds: 'money' },
  quantity: { holds: 'quantity' },
  total: { holds: 'money' },
  notes: { holds: 'text', itemField: 'notes' },
  expected: { holds: 'quantity', compares: true },
  difference: { holds: 'quantity', compares: true },
  differenceValue: { holds: 'money', compares: true },
};

export const compares = column => Boolean(COLUMNS[column].compares);

/** The columns that an inventory offers. Null is the catalogue. */
export const offeredColumns = inventory =>
  Object.keys(COLUMNS).filter(
    column => inventory?.baselineId || !compares(column),
  );

/** The columns that every export offers. */
export const COMMON_COLUMNS = offeredColumns(null);
