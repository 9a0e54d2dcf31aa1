import { codeKey } from '../../rules/codes.js';
import { fold, searchTextOf } from '../../rules/text.js';
import { isUnnamed } from '../../rules/unnamedItems.js';

/**
 * The columns that are worked out from a record at each write. Stored rows get them afresh after a
 * migration, so changing one needs a migration, even an empty one.
 */
export const CATALOGUE_DERIVED = {
  items: {
    searchText: searchTextOf,
    barcodeKey: item => codeKey(item.barcode),
    skuKey: item => codeKey(item.sku),
    unnamed: item => Number(isUnnamed(item)),
  },
  itemCodes: {
    codeKey: ({ code }) => codeKey(code),
    searchText: ({ code }) => fold(code),
  },
};
