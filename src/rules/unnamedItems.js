import { MAX_LENGTH } from './limits.js';
import { cleanText } from './text.js';

// An unnamed item is an ordinary one whose name is its barcode, so it syncs and exports as any other.

export const placeholderName = code =>
  cleanText(code.trim().slice(0, MAX_LENGTH.itemName));

export const isUnnamed = ({ name, barcode }) =>
  Boolean(barcode) && name === placeholderName(barcode);
