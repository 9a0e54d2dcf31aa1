import { AppError } from './AppError.js';
import { MAX_LENGTH } from './limits.js';
import { storable } from './text.js';

const SYMBOLOGY_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;
const GROUP_SEPARATOR = '\x1d';
const CODE_39_LETTERS = /^[A-Za-z0-9 $%+./-]+$/;
const GTIN_DIGITS = /^\d{7,14}$/;

/** A code as it is stored: exactly as read, less trailing newlines. Null when blank. */
export function cleanCode(raw, max = MAX_LENGTH.barcode) {
  let end = raw.length;
  while (raw[end - 1] === '\n' || raw[end - 1] === '\r') {
    end -= 1;
  }
  if (end > max) {
    throw new AppError('codeTooLong', { length: end, max });
  }
  const code = storable(raw.slice(0, end));
  return code.trim() ? code : null;
}

function hasValidCheckDigit(gtin14) {
  let sum = 0;
  for (let i = 0; i < 14; i++) {
    sum += (gtin14.charCodeAt(i) - 48) * (i % 2 ? 1 : 3);
  }
  return sum % 10 === 0;
}

/** UPC-E leaves out a run of zeros; its seventh digit says where. */
function expandUpcE(code) {
  const place = Number(code[6]);
  if (place <= 2) {
    return `${code.slice(0, 3)}${place}0000${code.slice(3, 6)}${code[7]}`;
  }
  if (place <= 4) {
    return `${code.slice(0, place + 1)}00000${code.slice(place + 1, 6)}${code[7]}`;
  }
  return `${code.slice(0, 6)}0000${code.slice(6)}`;
}

function asGtin14(digits) {
  const short = digits.padStart(8, '0');
  if (short.length === 8 && short[0] <= '1') {
    const expanded = `00${expandUpcE(short)}`;
    if (hasValidCheckDigit(expanded)) {
      return expanded;
    }
  }
  const padded = digits.padStart(14, '0');
  return digits.length >= 8 && hasValidCheckDigit(padded) ? padded : null;
}

/**
 * Equivalent codes share a key: one GTIN at any length, with or without a symbology prefix, GS
 * characters or padding, and in either case where Code 39 could carry it. Keys are stored, so a
 * change here needs a migration.
 */
export function codeKey(code) {
  if (!code) {
    return null;
  }
  if (GTIN_DIGITS.test(code)) {
    return asGtin14(code) ?? code;
  }
  const bare = code
    .trim()
    .replace(SYMBOLOGY_PREFIX, '')
    .replaceAll(GROUP_SEPARATOR, '');
  if (GTIN_DIGITS.test(bare)) {
    return codeKey(bare);
  }
  return CODE_39_LETTERS.test(bare) ? bare.toUpperCase() : bare || code;
}

/** The items that a code means: by exact barcode, exact SKU, then their equivalents. */
export function bestMatches(code, items) {
  const key = codeKey(code);
  const tests = [
    item => item.barcode === code,
    item => item.sku === code,
    item => codeKey(item.barcode) === key,
    item => codeKey(item.sku) === key,
  ];
  return (
    tests.map(test => items.filter(test)).find(found => found.length) ?? []
  );
}
