import { codeKey } from '../codes.js';
import {
  adoptFallbackKeys,
  rowEntry,
  storedEntry,
  withFallbackKeys,
} from './entries.js';
import { matchRows } from './matchRows.js';
import { stockLines } from './stockLines.js';
import { changesBy, codeOfferer, codesToSave } from './updates.js';

// An item is written `name;price;barcode;sku;notes`. Extra codes follow the barcode: `X+Y+Z*6`.

const EAN = '7805550001117';
const CASE = '17805550001114';
const list = text => text.split(' | ').filter(Boolean);

function parse(line) {
  const cells = line.split(';').map(cell => cell || null);
  const [name, price = null, codes, sku = null, notes = null] = cells;
  const [barcode = null, ...more] = codes?.split('+') ?? [];
  return {
    item: { name, price: price && Number(price), barcode, sku, notes },
    moreCodes: more
      .map(text => text.split('*'))
      .map(([code, size]) =>
        size ? { code, packSize: Number(size) } : { code },
      ),
  };
}

function asLine({ name, price, barcode, sku, notes }, moreCodes) {
  const sizes = new Map(
    moreCodes.map(({ code, packSize }) => [code, packSize]),
  );
  const more = Array.from(sizes, ([code, size]) =>
    size ? `${code}*${size}` : code,
  );
  return [name, price, [barcode, ...more].join('+'), sku, notes]
    .join(';')
    .replace(/;+$/, '');
}

/** Stored items have the ids s0, s1…, new ones n0, n1… by row, and rows the quantities 1, 2, 4… */
function match(catalogue, file, options = {}) {
  const items = list(catalogue)
    .map(parse)
    .map(({ item, moreCodes }, place) =>
      storedEntry(
        {
          ...item,
          id: `s${place}`,
          barcodeKey: codeKey(item.barcode),
          skuKey: codeKey(item.sku),
        },
        moreCodes.map(code => ({ packSize: null, ...code })),
      ),
    );
  const rows = list(file).map((line, row) => ({
    ...rowEntry({ ...parse(line), row, quantity: 2 ** row, fingerprint: line }),
    id: `n${row}`,
  }));
  adoptFallbackKeys(
    withFallbackKeys(
      rows,
      items.map(({ item }) => item),
    ),
    { rows, items },
  );
  matchRows(rows, items, options);
  return { rows, items };
}

/** The catalogue after the file has updated it, and each error as `!code`. */
function imported(catalogue, file, { rule = 'update', ...options } = {}) {
  const entries = match(catalogue, file, options);
  const offeredBy = codeOfferer(entries);
  const lines = new Map(
    entries.items.map(stored => [
      stored,
      asLine(stored.item, stored.moreCodes),
    ]),
  );
  for (const row of entries.rows) {
    const { stored, error, repeats, onlyFinds } = row;
    if (error) {
      lines.set(row, `!${error.code}`);
    } else if (!repeats && !onlyFinds) {
      const item = stored
        ? { ...stored.item, ...changesBy(row, rule) }
        : row.item;
      const held = stored?.moreCodes ?? [];
      lines.set(
        stored ?? row,
        asLine(item, [...held, ...codesToSave(offeredBy(row), item, held)]),
      );
    }
  }
  return [...lines.values()].sort();
}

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
  ['a full barcode keeps its item from a short one', 'A;;712345000675', 'B;;71234500067 | C;;712345000675', 'B;;71234500067 | C;;712345000675'],
  ['a name settles a shared barcode', 'A;;X;T | B;;X;U', 'B;2;X', 'A;;X;T | B;2;X;U'],
  ['or a shared SKU, in any case', 'A;;X;T | B;;Y;T', 'b;2;;T', 'A;;X;T | b;2;Y;T'],
  ['a price settles namesakes with one barcode', 'A;1;X;T | A;2;X;U', 'A;2;X;;new', 'A;1;X;T | A;2;X;U;new'],
  ['or with one SKU', 'A;1;X;T | A;2;Y;T', 'A;2;;T;new', 'A;1;X;T | A;2;Y;T;new'],
  ['or with other codes', 'A;1;X | A;2;Y', 'A;2;;;new', 'A;1;X | A;2;Y;;new'],
  ['the spelling settles a SKU', 'A;;;t | B;;;T', 'C;;;T', 'A;;;t | C;;;T'],
  ['all values settle what no single one does', 'A;1;;;x | A;1;;;y | A;2;;;y', 'A;1;;;y', 'A;1;;;x | A;1;;;y | A;2;;;y'],
  ['a later row can leave one namesake', 'A;1;;U | A;;;U', 'A;;X;U | A;1;Y', 'A;1;Y;U | A;;X;U'],
  ['a price does not settle other names', 'A;1;X | B;2;X', 'C;1;X', 'A;1;X | B;2;X | !codeShared'],
  ['nor does a blank', 'A;;X | B;;X;T', 'C;;X', 'A;;X | B;;X;T | !codeShared'],
  ['nor what other rows left', 'M;;;T | S;;;T', 'L;;;T | S;;;T', 'M;;;T | S;;;T | !codeShared'],
  ['one row changes neither of two identical items', 'A;1 | A;1', 'A;2', 'A;1 | A;1 | !nameShared'],
  ['nor do two rows change two that nothing ties them to', 'A;1 | A;2', 'A;3 | A;4', 'A;1 | A;2 | !nameShared | !nameShared'],
  ['a GTIN that sizes share as their SKU joins nothing', `S;;X;${EAN}`, `M;;Y;${EAN}`, `S;;X;${EAN} | M;;Y;${EAN}`],
  ['a name settles a shared barcode and SKU', 'A;;X+Y;T | B;;Z+Y;T', 'B;2;Y;T', 'A;;X+Y;T | B;2;Z+Y;T'],
  ['each of a barcode’s rows is judged by its own codes', 'A;;X;T', 'B;;X;U | C;;X', 'B;;X;U | C;;X;T'],
  ['a first row keeps its own extra codes', '', 'A;1;X+Y;T | A;1;Z;T', 'A;1;X+Y+Z;T'],
  ['a repeat at another price is listed', '', 'A;1;X | A;2;X | A;1;X', 'A;1;X | !repeatDiffers'],
  ['a repeat shares its first row’s error', 'A;;X | B;;X', 'C;;X | C;;X', 'A;;X | B;;X | !codeShared | !codeShared'],
  ['rows with no code that differ stay apart', '', 'A;1;;;x | A;1;;;y', 'A;1;;;x | A;1;;;y'],
  ['one name and SKU with no barcode, at two prices, too', '', 'A;1;;T | A;2;;T | A;2;;T', 'A;1;;T | A;2;;T'],
  ['one name, SKU and price gather their barcodes', '', 'A;;;T | A;1;X;T;x | A;1;Y+Z;T;y | A;;W;T | A;;Z', 'A;1;X+Z+Y+W;T;x'],
  ['and give them to their item', 'A;1;Y', 'A;1;X;T | A;1;Y;T', 'A;1;Y+X;T'],
  ['unless they are stored apart', 'A;1;X;T | A;1;Y;T', 'A;1;X;T | A;1;Y;T', 'A;1;X;T | A;1;Y;T'],
  ['an extra code finds its item', 'A;;X+Y', 'B;2;Y', 'B;2;X+Y'],
  ['rows with an item’s several codes are that item', 'A;;X+Y;T', 'A;1;X | A;1;Y | A;;;T;new', 'A;1;X+Y;T;new'],
  ['but not at another price', 'A;;X+Y', 'A;1;X | A;2;Y', 'A;1;X+Y | A;2;Y'],
  ['or with no code, or one that it lacks', 'A;;X+Y;T', 'A;1;X | A;1 | A;1;Z;T', 'A;1;X+Y;T | A;1 | A;1;Z;T'],
  ['a replaced barcode stays as an extra code', 'A;;X;T', 'A;;Y;T', 'A;;Y+X;T'],
  ['unless the file gives it to another item', 'A;;X;T | B;;Y;U', 'A;;Y;T | B;;X;U', 'A;;Y;T | B;;X;U'],
  ['a pack’s row leaves its item alone', 'Can;1;X+Y*6', 'Six-pack;5;Y', 'Can;1;X+Y*6'],
  ['unless an item has that barcode', 'Can;1;X+Y*6 | Pack;5;Y', 'Six-pack;6;Y', 'Can;1;X+Y*6 | Six-pack;6;Y'],
  ['a pack size changes only when one is given', 'A;;X+Y*6+Z*2', 'A;;X+Y+Z*3', 'A;;X+Y*6+Z*3'],
  ['an identical item’s code is not copied', 'A;1;X | A;1;X+Y*6', 'A;1;X+Y*6+Z*2 | A;1;X', 'A;1;X+Z*2 | A;1;X+Y*6'],
  ['an unnamed item is known by the row’s SKU', 'T;;T', 'A;;X;T', 'A;;X;T'],
  ['a placeholder replaces no name', 'A;;X', 'X;;X | Y;;Y | Y;;Y', 'A;;X | Y;;Y'],
  ['an unnamed item’s own row updates it', 'X;;X', 'X;2;X | B', 'X;2;X | B'],
])('%s', (_, catalogue, file, after) => {
  expect(imported(catalogue, file)).toEqual(list(after).sort());
});

test('the rows of the app’s own export are never joined', () => {
  const file = 'A;;X | A;;X | A;;Y';
  expect(imported('A;;X+Y', file, { rowsAreDistinct: true })).toEqual([
    'A;;X',
    'A;;X+Y',
    'A;;Y',
  ]);
});

test.each([
  ['update', 'A;2;X;T'],
  ['skip', 'A;1;X;T'],
  ['keep', 'A;1;X'],
])('under the rule %s an unnamed item becomes %s', (rule, after) => {
  expect(imported('X;1;X', 'A;2;X;T', { rule })).toEqual([after]);
});

test('an error says which cell is at fault, and how many items it could be', () => {
  const long = 'N'.repeat(41);
  const { rows } = match(
    `A;;X;T | B;;X;T | C;;X | ${long};;Y | ${long};;Z`,
    `D;;X | E;;;T | ${long} | F;1;W | F;2;W | ;;V`,
  );
  expect(rows.map(row => row.error)).toEqual([
    { code: 'codeShared', field: 'barcode', params: { items: 3, value: 'X' } },
    { code: 'codeShared', field: 'sku', params: { items: 2, value: 'T' } },
    {
      code: 'nameShared',
      field: 'name',
      params: { items: 2, value: long.slice(1) },
    },
    null,
    { code: 'repeatDiffers', field: 'price', params: { otherRow: 3 } },
    { code: 'unknownCodeNeedsName', field: 'name', params: {} },
  ]);
});

// prettier-ignore
test.each([
  // What happens, the catalogue, the file, and its lines as `id×quantity@price`, then its errors.
  ['rows add up at the first price', 'A;9;X;T', 'A;;X | A;2;X | A;3;;T | A;4', 's0×15@2'],
  ['or else at the item’s', 'A;9;X', 'A;;X | B;;Y', 's0×1@9 n1×2@null'],
  ['a new item’s rows add up at any price', '', 'A;1 | A;2 | B;1;;T | B;2;;T | B;1;;U', 'n0×3@1 n2×12@1 n4×16@1'],
  ['a barcode is enough', 'A;;X;T | B;;;U', 'C;;X;V | D;;U', 's0×1@null s1×2@null'],
  ['a SKU is not, against a barcode', 'S;;X;T', 'M;;Y;T', 'n0×1@null'],
  ['a name that two counted items share is neither', 'A;;X | A;;Y', 'A;;X | A;;Y | A', 's0×1@null s1×2@null n2×4@null'],
  ['any code finds its item with no name', 'A;;X+Y;T', ';;x | ;;Y | ;;T | ;;;T | ;;;X | B;;X', 's0×63@null'],
  ['or another row’s new item', '', ';;X | A;5;X', 'n1×3@5'],
  ['both codes settle it', 'A;;X;T | B;;X;U | C;;Y;U', ';;X;U', 's1×1@null'],
  ['then the spelling', 'A;;x | B;;X', ';;X', 's1×1@null'],
  ['then the column', 'A;;;X | B;;X', ';;x | ;;;x', 's1×1@null s0×2@null'],
  ['a shared or unknown code with no name is listed', 'A;;X | B;;X', ';;X | ;;Y', 'codeShared unknownCodeNeedsName'],
  ['a pack counts its units, at the item’s price', 'A;1;X+Z*2+Y*6', 'Pack;5;Y | ;;;Y', 's0×18@1'],
  ['the item’s own code is never a pack’s', 'A;1;X+X*6', 'A;;X', 's0×1@1'],
  ['a case of unknown size is listed', `A;;X+${CASE}`, `A;;${CASE}`, 'packSizeUnknown'],
])('in a stock file, %s', (_, catalogue, file, expected) => {
  const { rows } = match(catalogue, file, { isStock: true });
  const lines = stockLines(rows).map(({ itemId, quantity, price }) => `${itemId}×${quantity}@${price}`);
  const errors = rows.flatMap(row => row.error?.code ?? []);
  expect([...lines, ...errors].join(' ')).toBe(expected);
});

test('a line takes no blank quantity, and none past seven digits', () => {
  const { rows } = match('', 'A | A | B', { isStock: true });
  [9999999999, 1, null].forEach(
    (quantity, place) => (rows[place].row.quantity = quantity),
  );
  expect(stockLines(rows)).toEqual([
    { itemId: 'n0', quantity: 9999999999, price: null },
  ]);
  expect(rows[1].error).toEqual({
    code: 'quantityTooLarge',
    params: { max: 7 },
    field: 'quantity',
  });
});
