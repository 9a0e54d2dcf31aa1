import { matchItems } from './matchItems.js';

/** `name|barcodes|SKU`, each its own id. */
const itemsOf = texts =>
  texts.map((text, id) => {
    const [name, barcodes, sku] = text.split('|');
    return {
      id,
      name,
      barcodeKeys: barcodes ? barcodes.split(',') : [],
      skuKey: sku || null,
    };
  });

test.each([
  ['one barcode', ['Té|444'], ['Tea|444|T1'], [0]],
  ['an extra code', ['Té|555'], ['Tea|444,555'], [0]],
  ['a code that is both main and extra', ['Té|444'], ['Tea|444,444'], [0]],
  ['one SKU', ['Té||T1'], ['Tea|444|T1'], [0]],
  ['the barcode before the SKU', ['Té|444|T1'], ['Tin||T1', 'Tea|444'], [1]],
  ['one SKU, other barcodes', ['Tuna|555|T1'], ['Tea|444|T1'], [null]],
  ['one barcode, other SKUs', ['Tea|444|T2'], ['Tea|444|T1'], [null]],
  ['a shared barcode, by SKU', ['a|1|B', 'b|1|A'], ['c|1|A', 'd|1|B'], [1, 0]],
  ['a shared barcode, by name', ['Can|1', 'Six|1'], ['Six|1', 'Can|1'], [1, 0]],
  ['a shared SKU, by name', ['S||A', 'M||A'], ['M||A', 'S||A'], [1, 0]],
  ['a shared barcode alone', ['Fizz|1'], ['Can|1', 'Six|1'], [null]],
  ['by code, then by name', ['a|1', 'Pot'], ['Pot', 'b|1'], [1, 0]],
  ['nothing in common', ['a|1'], ['b||A'], [null]],
  ['a space in a name', ['Pot 1 2'], ['Pot 12'], [null]],
  ['one to one', ['a|1', 'b||A'], ['c|1|A'], [0, null]],
  ['a name, in any case', ['JABON  azul'], ['Jabón azul'], [0]],
  ['a name that the guest repeats', ['Pot', 'Pot'], ['Pot'], [null, null]],
  ['a name that the account repeats', ['Pot'], ['Pot', 'Pot|1'], [null]],
  ['one name, other barcodes', ['Pot|1'], ['Pot|2'], [null]],
])('%s', (_, guest, account, expected) => {
  const matches = matchItems(itemsOf(guest), itemsOf(account));
  expect(guest.map((text, id) => matches.get(id) ?? null)).toEqual(expected);
});
