import fc from 'fast-check';
import { importingShop } from '../../../tests/support/spreadsheets.js';

// That the items a row could be are read from SQLite. matchRows.test.js has each rule.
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
  ['sizes that share a SKU stay apart', '', 'S;;X;T | M;;Y;T | L;;Z;T', 'L;;Z;T | M;;Y;T | S;;X;T'],
  ['also in separate files', 'S;;X;T', 'M;;Y;T', 'M;;Y;T | S;;X;T'],
  ['a missing check digit is known', 'A;;712345000675', 'B;;71234500067', 'B;;712345000675'],
  ['a SKU is corrected', 'A;;X;FER-12', 'A;;X;FER-0012', 'A;;X;FER-0012'],
  ['a SKU in the barcode’s column is known', 'A;;X;T', 'A;2;T', 'A;2;X;T'],
  ['a GTIN in the SKU’s column is known', `A;;${EAN};T`, `B;;;${EAN}`, `B;;${EAN};T`],
  ['a row with no code matches its whole name', 'Clay pot;1;X | Clay', 'CLAY POT;2', 'CLAY POT;2;X | Clay'],
  ['an item with no code takes one', 'Pot;1', 'Pot;;X', 'Pot;1;X'],
  ['identical items take a row each', 'Tea;1 | Tea;1', 'Tea;2 | Tea;3', 'Tea;2 | Tea;3'],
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
