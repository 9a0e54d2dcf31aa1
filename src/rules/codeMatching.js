import { bareCode, codeKey, isCaseCode } from './codes.js';
import {
  gtinAfterLotOrSerial,
  gtinOfIsbn10,
  isbn10OfGtin,
  isGtin14,
  withCheckDigit,
} from './gtin.js';

// Which stored codes a scan means. A span is `[lowest key, highest key]`.

// With fewer digits than this, a shop's own item 17 would pass for item 1 and its check digit.
const LONG_BODY = /^0*([1-9]\d{9,12})$/;
// An EAN-8 that starts with 0, 1 or 2 is a UPC-E or a shop's own number.
const EAN_8_BODY = /^(?:000000)?([3-9]\d{6})$/;
// GS1 leaves EAN-13s and UPC-As that start with 2 to each shop. On a scale's label five digits name
// the item, and the rest hold a weight or a price.
const SCALE_LABEL = /^(?:02\d|002)(?!00000)\d{5}/;
// A long number, a GS1 field, or a symbology prefix.
const MAY_HAVE_OTHER_SPELLINGS = /(?:\d[ -]?){7}|^\d\d\S{6}|^\]/;

export const spanOf = key => [key, key];

/** The ways in which a till that keeps no check digit may hold this GTIN. */
function withoutCheckDigit(gtin) {
  const body = gtin.slice(0, 13);
  const [, digits] = LONG_BODY.exec(body) ?? [];
  return digits
    ? [10, 11, 12, 13].map(length => digits.padStart(length, '0'))
    : [EAN_8_BODY.exec(body)?.[1]];
}

const mayLackCheckDigit = text =>
  text.length <= 13 && (LONG_BODY.test(text) || EAN_8_BODY.test(text));

/**
 * The keys that a code also means when no item has its own. They cannot be one key: `…03` and `…04`
 * both mean the magazine that is stored without an add-on, but not each other.
 */
export function fallbackKeys(code) {
  const bare = bareCode(code);
  const key = codeKey(code);
  const spellings = [
    ...(isGtin14(key) ? [...withoutCheckDigit(key), isbn10OfGtin(key)] : []),
    mayLackCheckDigit(bare) && withCheckDigit(bare),
    /^(\d{14})\+\d+$/.exec(key)?.[1],
    // One ISBN in ten also reads as a UPC-A without its zeros, and has that as its key.
    gtinOfIsbn10(bare),
    gtinAfterLotOrSerial(bare),
    bare,
  ];
  const keys = new Set(spellings.filter(Boolean).map(codeKey));
  keys.delete(key);
  return [...keys];
}

/** The fallback keys, and a GTIN with any add-on, since cameras do not read add-ons. */
export function fallbackSpans(code) {
  const key = codeKey(code);
  const spans = fallbackKeys(code).map(spanOf);
  return isGtin14(key) ? [...spans, [`${key}+00`, `${key}+99999`]] : spans;
}

/** The GTIN of the unit inside a case, or null if the code is not a case's. */
export const unitOfCase = code =>
  isCaseCode(code) ? withCheckDigit(codeKey(code).slice(1, 13)) : null;

/**
 * For what may be a scale's label: the `span` of that item's labels, and the `pattern` that stands
 * for them all among an item's codes, such as `2300456*`. Null for any other code.
 */
export function scaleLabelsLike(code) {
  const key = codeKey(code);
  const [start] = SCALE_LABEL.exec(key) ?? [];
  return start && isGtin14(key)
    ? {
        span: [`${start}000000`, `${start}999999`],
        pattern: `${Number(start)}*`,
      }
    : null;
}

export const isScalePattern = code => /^2\d{5,6}\*$/.test(code);

export function equivalentSpans(code) {
  const keys = [codeKey(code), scaleLabelsLike(code)?.pattern];
  return [...keys.filter(Boolean).map(spanOf), ...fallbackSpans(code)];
}

/** Where a search looks besides the text. */
export const spansToSearch = query =>
  MAY_HAVE_OTHER_SPELLINGS.test(query) ? equivalentSpans(query) : [];

/** The first entry for each item. */
export function onePerItem(entries) {
  const seen = new Set();
  return entries.filter(({ item }) => !seen.has(item.id) && seen.add(item.id));
}

/**
 * Of the stored `{ item, code, isSku }` that are equivalent to a scan, those that it means: by exact
 * barcode, exact SKU, equivalent barcode, then equivalent SKU.
 */
export function bestMatches(scanned, equivalents) {
  const rankOf = ({ code, isSku }) => (code === scanned ? 0 : 2) + isSku;
  const best = equivalents.reduce(
    (least, stored) => Math.min(least, rankOf(stored)),
    Infinity,
  );
  return onePerItem(equivalents.filter(stored => rankOf(stored) === best));
}

/** The units that a scan of a stored code counts, or null for a case whose size must be asked. */
export const unitsPerScan = ({ code, packSize }) =>
  packSize ?? (isCaseCode(code) ? null : 1);
