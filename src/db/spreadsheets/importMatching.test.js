import fc from 'fast-check';
import { importingShop } from '../../../tests/support/spreadsheets.js';

// An item is written `name;price;barcode;sku;notes`, in files and in the catalogue.

const EAN = '7805550001117';
const NOTHING = { created: 0, updated: 0 };
const asLine = ({ name, price, barcode, sku, notes }) =>
  [name, price && price / 100, barcode, sku, notes]
    .join(';')
    .replace(/;+$/, '');

function shopWith(lines) {
  const items = lines.map(line => {
    const [name, price, barcode, sku, notes] = line
      .split(';')
      .map(cell => cell || null);
    return { name, price: price ? price * 100 : null, barcode, sku, notes };
  });
  return importingShop('name;price;barcode;sku;notes', items);
}

const list = text => text.split(' | ').filter(Boolean);

// prettier-ignore
test.each([
  // What happens, the catalogue, the file, and the catalogue afterwards.
  ['rows that share a barcode stay apart', '', 'Can;1;X | Six-pack;5;X', 'Can;1;X | Six-pack;5;X'],
  ['the row with its name takes the item', 'Can;1;X', 'Six-pack;1;X | Can;2;X', 'Can;2;X | Six-pack;1;X'],
  ['or else the row with its price', 'Fizz;5;X;;mine', 'Can;1;X | Pack;5;X', 'Can;1;X | Pack;5;X;;mine'],
  ['sizes that share a SKU stay apart', '', 'S;;X;T | M;;Y;T | L;;Z;T', 'L;;Z;T | M;;Y;T | S;;X;T'],
  ['also in separate files', 'S;;X;T', 'M;;Y;T', 'M;;Y;T | S;;X;T'],
  ['and with no barcodes', 'S;;;T', 'M;;;T | S;2;;T', 'M;;;T | S;2;;T'],
  ['a shared barcode is settled by SKU', 'A;;X;T | B;;X;U', 'C;;X;U | D;;X;V', 'A;;X;T | C;;X;U | D;;X;V'],
  ['a new SKU among several is a new item', 'A;;X;T | A;;X;U', 'A;;X;V', 'A;;X;T | A;;X;U | A;;X;V'],
  ['a barcode and another SKU is another item', `A;;${EAN};T`, `B;;${EAN};U`, `A;;${EAN};T | B;;${EAN};U`],
  ['a new size joins all the others', 'M;;;T | S;;;T', 'L;;;T | M;;;T | S;;;T', 'L;;;T | M;;;T | S;;;T'],
  ['the exact spelling settles a code', `A;;${EAN} | B;;0${EAN}`, `C;;0${EAN}`, `A;;${EAN} | C;;0${EAN}`],
  ['a missing check digit is known', 'A;;712345000675', 'B;;71234500067', 'B;;712345000675'],
  ['two issues of a magazine stay apart', 'A;;9771234567003', 'A;1;977123456700303 | A;1;977123456700304', 'A;1;9771234567003 | A;1;977123456700304'],
  ['a SKU is corrected', 'A;;X;FER-12', 'A;;X;FER-0012', 'A;;X;FER-0012'],
  ['a barcode comes before a SKU', 'A;;X | B;;;T', 'C;;X;T', 'B;;;T | C;;X;T'],
  ['a name and SKU come before a barcode', 'A;;X | B;;;T', 'B;;X;T', 'A;;X | B;;X;T'],
  ['a SKU alone renames', 'A;;X;T', 'B;;;t', 'B;;X;T'],
  ['a SKU in the barcode’s column is known', 'A;;X;T', 'A;2;T', 'A;2;X;T'],
  ['but not under another name', 'A;;X;T', 'B;2;T', 'A;;X;T | B;2;T'],
  ['a GTIN in the SKU’s column is known', `A;;${EAN};T`, `B;;;${EAN}`, `B;;${EAN};T`],
  ['a row with no code matches its whole name', 'Clay pot;1;X | Clay', 'CLAY POT;2', 'CLAY POT;2;X | Clay'],
  ['accents make another name', 'Papa', 'Papá', 'Papa | Papá'],
  ['an item with no code takes one', 'Pot;1', 'Pot;;X', 'Pot;1;X'],
  ['a name is not enough against a code', 'Pot;;X | Cup;;;T', 'Pot;;Y | Cup;;;U', 'Cup;;;T | Cup;;;U | Pot;;X | Pot;;Y'],
  ['namesakes with no code stay apart', 'Tea;4;;;big | Tea;3;;;small', 'Tea;5 | Tea;3', 'Tea;5;;;big | Tea;3;;;small'],
  ['identical items take a row each', 'Tea;1 | Tea;1', 'Tea;2 | Tea;3', 'Tea;2 | Tea;3'],
  ['a repeated row is one item', '', 'Pot;1 | Pot;1 | Cup;;X | Cup;2;X;T;tall', 'Cup;2;X;T;tall | Pot;1'],
  ['one name and SKU at two prices is two items', '', 'Ale;1;X;T | Ale;6;Y;T', 'Ale;1;X;T | Ale;6;Y;T'],
  ['one name and two barcodes is two items', '', 'Ale;1;X | Ale;1;Y', 'Ale;1;X | Ale;1;Y'],
  ['one name and barcode with two SKUs is two items', '', 'A;;X | A;;X;T | A;;X;U', 'A;;X;T | A;;X;U'],
])('%s', async (_, stored, file, after) => {
  const shop = await shopWith(list(stored));
  expect((await shop.run(list(file))).errors).toEqual([]);
  expect((await shop.items()).map(asLine)).toEqual(list(after));
  expect(await shop.run(list(file))).toMatchObject(NOTHING);
});

test.each([
  ['A;1;X | B;2;X', 'C;1;X', 'codeShared'],
  ['A;;;T | B;;;T', 'C;;;T', 'codeShared'],
  ['M;;;T | S;;;T', 'L;;;T | S;;;T', 'codeShared'],
  ['Pot;;X | Pot;;Y', 'Pot;3', 'nameShared'],
  ['Pot;1;X', 'Pot;2;X | Pot;1;X', 'repeatDiffers'],
])(
  'with %s stored, %s changes nothing and is listed as %s',
  async (stored, file, code) => {
    const shop = await shopWith(list(stored));
    expect((await shop.run(list(file))).errors).toMatchObject([
      { row: 2, code },
    ]);
    expect((await shop.items()).map(asLine)).toEqual(list(stored));
  },
);

const anyLine = fc
  .tuple(
    fc.constantFrom('A', 'B', 'C'),
    fc.constantFrom('', '1', '2'),
    fc.constantFrom('', 'X', 'Y', EAN),
    fc.constantFrom('', '', 'T', 'U'),
  )
  .map(cells => cells.join(';'));
const anyLines = fc.array(anyLine, { minLength: 1, maxLength: 6 });

test('whatever is stored, every row is kept whole or listed', () => {
  const property = fc.asyncProperty(
    fc.array(anyLine, { maxLength: 5 }),
    anyLines,
    async (stored, file) => {
      const shop = await shopWith(stored);
      const { errors } = await shop.run(file);
      const items = await shop.db.read(tx =>
        tx.all(
          `SELECT name, price, barcode, sku, code FROM items LEFT JOIN itemCodes ON itemId = items.id`,
        ),
      );
      const isHeld = ([name, price, barcode, sku]) =>
        items.some(
          item =>
            item.name === name &&
            (!price || item.price === price * 100) &&
            (!barcode || [item.barcode, item.code].includes(barcode)) &&
            (!sku || item.sku === sku),
        );
      const lost = file.filter(
        (line, place) =>
          !errors.some(({ row }) => row === place + 2) &&
          !isHeld(line.split(';')),
      );
      expect(lost).toEqual([]);
    },
  );
  return fc.assert(property, { seed: 16, numRuns: 80 });
});

test('any file changes nothing when it is imported a second time', () => {
  const property = fc.asyncProperty(anyLines, async file => {
    const shop = await shopWith([]);
    await shop.run(file);
    expect(await shop.run(file)).toMatchObject(NOTHING);
  });
  return fc.assert(property, { seed: 17, numRuns: 60 });
});
