/** The longest text that each field holds. */
export const MAX_LENGTH = {
  itemName: 200,
  barcode: 4096,
  sku: 100,
  notes: 2000,
  inventoryName: 60,
  location: 200,
};

// Both are shorter than a retail barcode, so one that lands in the field is refused.
export const QUANTITY_WHOLE_DIGITS = 7;
export const PRICE_WHOLE_DIGITS = 10;

/** In thousandths. */
export const MAX_QUANTITY = 10 ** (QUANTITY_WHOLE_DIGITS + 3) - 1;
/** In hundredths. */
export const MAX_PRICE = 10 ** (PRICE_WHOLE_DIGITS + 2) - 1;
/** An inventory's value in hundredths: the 15 digits that a spreadsheet cell holds exactly. */
export const MAX_VALUE = 10 ** 15 - 1;
/** The most units that one scan of a pack adds. */
export const MAX_PACK_SIZE = 99_999;
