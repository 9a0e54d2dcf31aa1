import { decimalsToShow } from '../../rules/money.js';
import { ONE } from '../../rules/quantity.js';
import { storable } from '../../rules/text.js';
import { localDate } from './names.js';

const MS_PER_DAY = 86400000;
const SERIAL_OF_1970 = 25569;

/* eslint-disable no-control-regex */
const MAY_NEED_ESCAPE = /[\x00-\x08\x0b-\x1f_\ud800-\udfff\ufffe\uffff]/;
// What XML cannot hold, and an underscore that a reader would take for the start of an escape.
const NEEDS_ESCAPE =
  /[\x00-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[\da-f]{1,4}[_\x00-\x08\x0b-\x1f\ufffe\uffff])/gi;
/* eslint-enable no-control-regex */

// Upper case, since some readers decode no other. SheetJS would write lower case.
const escapeOf = character =>
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

export const TEXT_FORMAT = '@';
const DATE_FORMAT = 'yyyy-mm-dd';

export function textCell(text, format) {
  const escaped = MAY_NEED_ESCAPE.test(text)
    ? storable(text).replace(NEEDS_ESCAPE, escapeOf)
    : text;
  return { t: 's', v: escaped, z: format };
}

export const numberCell = (value, format) => ({ t: 'n', v: value, z: format });

/** Each reader shows this with its own country's separators. */
export const numberFormat = decimals =>
  decimals ? `#,##0.${'0'.repeat(decimals)}` : '#,##0';

/**
 * Every format that a cell can have, by Excel's number for it. A workbook with no table of its own
 * gets that of the file that SheetJS last read. It is a new object, since SheetJS may add to it.
 */
export const formatTable = () => ({
  0: 'General',
  3: numberFormat(0),
  4: numberFormat(2),
  49: TEXT_FORMAT,
  164: numberFormat(1),
  165: numberFormat(3),
  166: DATE_FORMAT,
});

/** How many decimals show a quantity in thousandths. */
const quantityDecimals = quantity =>
  [1000, 100, 10, 1].findIndex(step => quantity % step === 0);

/** For each kind of amount, the stored value of 1, and how many decimals show an amount. */
export const AMOUNTS = {
  money: { unit: 100, decimalsOf: decimalsToShow },
  quantity: { unit: ONE, decimalsOf: quantityDecimals },
  count: { unit: 1, decimalsOf: () => 0 },
};

export function dateCell(date) {
  const days = Date.parse(localDate(date)) / MS_PER_DAY;
  return numberCell(days + SERIAL_OF_1970, DATE_FORMAT);
}
