import { AppError } from './AppError.js';
import { cleanCode } from './codes.js';
import { MAX_LENGTH, MAX_PACK_SIZE } from './limits.js';
import { parsePrice } from './money.js';
import { ONE, parseQuantity } from './quantity.js';
import { cleanText } from './text.js';

// Each reader turns what was typed into what is stored, or throws the reason why it cannot.

const optionalText = max => typed => {
  const text = cleanText(typed);
  if (text?.length > max) {
    throw new AppError('textTooLong', { length: text.length, max });
  }
  return text;
};

const requiredName = max => typed => {
  const name = optionalText(max)(typed);
  if (name === null) {
    throw new AppError('nameRequired');
  }
  return name;
};

export const ITEM_FIELDS = {
  name: requiredName(MAX_LENGTH.itemName),
  price: (typed, { decimals }) => parsePrice(typed, decimals),
  barcode: typed => cleanCode(typed),
  sku: typed => cleanCode(typed, MAX_LENGTH.sku),
  notes: optionalText(MAX_LENGTH.notes),
};

function checkPackSize(size) {
  if (!Number.isInteger(size) || size < 1 || size > MAX_PACK_SIZE) {
    throw new AppError('packSize', { max: MAX_PACK_SIZE });
  }
  return size;
}

export const CODE_FIELDS = {
  code: ITEM_FIELDS.barcode,
  packSize: typed =>
    typed.trim()
      ? checkPackSize(/^\s*\d+\s*$/.test(typed) && Number(typed))
      : null,
};

/** The answer to "How many in the pack?", which may be a sum such as `4×6`. */
export const PACK_FIELDS = {
  packSize: (typed, { groupMark }) =>
    checkPackSize(parseQuantity(typed, groupMark) / ONE),
};

export const INVENTORY_FIELDS = {
  name: requiredName(MAX_LENGTH.inventoryName),
  location: optionalText(MAX_LENGTH.location),
};

export function readCurrencyCode(typed) {
  if (!/^[a-z]{3}$/i.test(typed.trim())) {
    throw new AppError('currencyCode');
  }
  return typed.trim().toUpperCase();
}
