import fc from 'fast-check';
import { cleanCode } from '../../src/rules/codes.js';
import { MAX_PRICE } from '../../src/rules/limits.js';
import { cleanText } from '../../src/rules/text.js';

const PIECES = [
  ...' \t\n\r\x0b\x1d\x01\u00a0\u2028\ufeff\uffff<>&"\'=+@-_0ñ€漢📦',
  ...[
    '\r\n',
    '_x0041',
    '_x000d_',
    '_x005F_',
    '&amp;',
    '&#243;',
    '<![CDATA[',
    ']]>',
    '</t>',
  ],
  ...[
    '7.8E+12',
    '#N/A',
    'Total',
    'Item',
    '$&',
    'N/A',
    'NA',
    '000',
    '12345678.0',
    '<p>',
  ],
];
const awkward = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 6 })
  .map(parts => parts.join(''));

/** An item that the app could store, whose text troubles XML, spreadsheets or an import. */
export const anyItem = fc.record({
  name: awkward.map(text => cleanText(text) ?? 'x'),
  price: fc.option(fc.integer({ min: 0, max: MAX_PRICE })),
  barcode: awkward.map(text => cleanCode(text)),
  sku: awkward.map(text => cleanCode(text)),
  notes: awkward.map(cleanText),
});
