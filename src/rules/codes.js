import { AppError } from './AppError.js';
import { gtinOfDigits, gtinOfIsbn10, gtinOfLabel, isGtin14 } from './gtin.js';
import { MAX_LENGTH } from './limits.js';
import { storable } from './text.js';

const SYMBOLOGY_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;
const GROUP_SEPARATOR = '\x1d';
const CODE_39_LETTERS = /^[A-Za-z0-9 $%+./-]+$/;
const GTIN_DIGITS = /^\d{7,14}$/;
const STARTS_LIKE_RETAIL = /^(?:[\d(]|http)/i;
const PRINTED_NUMBER = /^\d[\d -]{7,24}[\dX]$/i;
// An ISSN, an ISBN or, in North America, a UPC-A that is no padded serial; then the issue or price.
const WITH_ADD_ON = /^(97[7-9]\d{10}|0?(?!000)\d{12})(\d{2}|\d{5})$/;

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

const keyOfDigits = digits =>
  gtinOfDigits(digits) ?? gtinOfIsbn10(digits) ?? keyWithAddOn(digits);

function keyWithAddOn(digits) {
  const [, main, addOn] = WITH_ADD_ON.exec(digits) ?? [];
  const gtin = main && gtinOfDigits(main);
  return gtin ? `${gtin}+${addOn}` : null;
}

/** Digits in groups. Short ones with hyphens are left alone: `1234-5670` is a shop's own code. */
function keyOfPrintedNumber(text) {
  if (!PRINTED_NUMBER.test(text)) {
    return null;
  }
  const digits = text.replace(/[ -]/g, '').toUpperCase();
  return /^\d{12,14}$/.test(digits) || /^(?:\d *){8}$/.test(text)
    ? keyOfDigits(digits)
    : (gtinOfIsbn10(digits) ?? keyWithAddOn(digits));
}

const gtinAfterSeparator = code =>
  code.trim().split(GROUP_SEPARATOR).slice(1).map(gtinOfLabel).find(Boolean);

/** A code without what scanners put around and inside it. */
export const bareCode = code =>
  code.trim().replace(SYMBOLOGY_PREFIX, '').replaceAll(GROUP_SEPARATOR, '');

/**
 * Equivalent codes share a key. Whatever spells a GTIN has its 14 digits as the key, followed by
 * `+` and the add-on if there is one. Other codes lose their case where Code 39 could carry them.
 * Keys are stored, and ids are derived from them, so a change here needs a migration.
 */
export function codeKey(code) {
  if (!code) {
    return null;
  }
  if (GTIN_DIGITS.test(code)) {
    return keyOfDigits(code) ?? code;
  }
  const bare = bareCode(code);
  if (GTIN_DIGITS.test(bare)) {
    return codeKey(bare);
  }
  const retailKey = STARTS_LIKE_RETAIL.test(bare)
    ? (gtinOfLabel(bare) ??
      gtinAfterSeparator(code) ??
      keyOfPrintedNumber(bare))
    : null;
  return (
    retailKey ??
    (CODE_39_LETTERS.test(bare) ? bare.toUpperCase() : bare || code)
  );
}

/** Whether a code spells a GTIN with a valid check digit, in any way that `codeKey` knows. */
export const isGtin = code => isGtin14(codeKey(code) ?? '');

/** A GTIN-14 that starts with 1 to 8 is on a case of several units. */
export const isCaseCode = code => isGtin(code) && /^[1-8]/.test(codeKey(code));
