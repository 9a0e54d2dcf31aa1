// A row here is an item with its line in a count. Its quantity is null when it is not counted.

/** The snapshot, or for an item that is not counted yet the price that it would be counted at. */
export const unitPriceOf = row =>
  row.quantity === null ? row.price : row.unitPriceSnapshot;

/** Whether the catalogue now has another price than the one that the line was counted at. */
export const hasNewPrice = row =>
  row.name !== null && !row.itemDeleted && row.price !== unitPriceOf(row);
