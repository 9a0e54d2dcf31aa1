// A GTIN is the number under a retail barcode. Here it is always padded to 14 digits.

const DATE_FIELD = '1[1-35-7]\\d{6}';
const MEASURE_FIELD = '3[1-6]\\d{8}';
const FIXED_LENGTH_FIELD = `00\\d{18}|${DATE_FIELD}|${MEASURE_FIELD}`;
const OTHER_FIELD = '(?:10|2[0-2]|3[07]|9\\d|(?:2[3-5]|39|[478]\\d)\\d).';
// What follows field 01 must look like a field, or a long serial number could pass for a label.
const GS1_LABEL = new RegExp(
  `^(?:${FIXED_LENGTH_FIELD}){0,4}01(\\d{14})(?:$|${FIXED_LENGTH_FIELD}|${OTHER_FIELD})`,
);
const AFTER_LOT_OR_SERIAL = /^(?:10|21).{1,20}?01(\d{14})(?:$|1[01357]|21)/;
const GS1_LABEL_AS_PRINTED = /^(?:\(\d{2,4}\)[^(]+)*\(01\) ?(\d{14})(?: ?\(|$)/;
const DIGITAL_LINK =
  /^https?:\/\/[^?#]+?\/(?:01|gtin)\/(\d{8}|\d{12,14})(?:[/?#]|$)/i;
const ISBN_10 = /^\d{9}[\dX]$/;
const BOOK_PREFIX = '0978';

function checkDigit(first13) {
  let sum = 0;
  for (let i = 0; i < 13; i++) {
    sum += (first13.charCodeAt(i) - 48) * (i % 2 ? 1 : 3);
  }
  return (10 - (sum % 10)) % 10;
}

const checksOut = gtin => checkDigit(gtin) === gtin.charCodeAt(13) - 48;

export const isGtin14 = text => /^\d{14}$/.test(text) && checksOut(text);

export function withCheckDigit(digits) {
  const first13 = digits.padStart(13, '0');
  return first13 + checkDigit(first13);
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

/** The GTIN that 7 to 14 digits spell, or null if their check digit is wrong. */
export function gtinOfDigits(digits) {
  const short = digits.padStart(8, '0');
  if (short.length === 8 && short[0] <= '1') {
    const expanded = `00${expandUpcE(short)}`;
    if (checksOut(expanded)) {
      return expanded;
    }
  }
  const padded = digits.padStart(14, '0');
  return digits.length >= 8 && checksOut(padded) ? padded : null;
}

/** The GTIN in field 01 of a GS1 label or Digital Link, or null. */
export function gtinOfLabel(text) {
  const found =
    GS1_LABEL.exec(text) ??
    GS1_LABEL_AS_PRINTED.exec(text) ??
    DIGITAL_LINK.exec(text);
  return found && gtinOfDigits(found[1]);
}

/** A guess for a label that has lost the GS character at the end of its first field. */
export function gtinAfterLotOrSerial(text) {
  const found = AFTER_LOT_OR_SERIAL.exec(text);
  return found && gtinOfDigits(found[1]);
}

function isbn10(first9) {
  const sum = [...first9].reduce((all, digit, i) => all + digit * (i + 1), 0);
  return first9 + '0123456789X'[sum % 11];
}

/** The GTIN of the book with this ten-character ISBN, or null. */
export function gtinOfIsbn10(text) {
  const first9 = text.slice(0, 9);
  return ISBN_10.test(text) && isbn10(first9) === text
    ? withCheckDigit(BOOK_PREFIX + first9)
    : null;
}

export const isbn10OfGtin = gtin =>
  gtin.startsWith(BOOK_PREFIX) ? isbn10(gtin.slice(4, 13)) : null;
