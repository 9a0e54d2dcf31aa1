import fc from 'fast-check';
import Papa from 'papaparse';
import {
  csvFile,
  fullItem,
  readItemsOf,
} from '../../../tests/support/spreadsheets.js';
import { openImport } from '../../store/spreadsheets/importFiles.js';

const read = (text, encoding) => readItemsOf(csvFile(text, encoding));
const CLEAN =
  'nombre;precio;código\nCañería, PVC;1.234,50;7801234567900\nTubo 1/2";4,79;\n';
const ITEMS = [
  fullItem({ name: 'Cañería, PVC', price: 123450, barcode: '7801234567900' }),
  fullItem({ name: 'Tubo 1/2"', price: 479 }),
];

test.each([
  ['UTF-8', CLEAN],
  ['a BOM', `\ufeff${CLEAN}`],
  ['Latin-1', CLEAN, 'latin1'],
  ['UTF-16 and tabs', `\ufeff${CLEAN.replaceAll(';', '\t')}`, 'utf16le'],
  ['CR LF', CLEAN.replaceAll('\n', '\r\n')],
  ['CR', CLEAN.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN.replace('\n', '\r\n')],
  ['blank rows', `\n\n${CLEAN.replaceAll('\n', '\n;;\n \n')}`],
  ['titles', `Lista, enero, 2027\nNombre:;Ferretería Sur\n${CLEAN}`],
  ['a separator hint', `sep=;\n${CLEAN}`],
  ['ruled lines', CLEAN.replaceAll('\n', '\n-----\n')],
  [
    'a repeated header',
    CLEAN.replace('\nTubo', '\nnombre;precio;código\nTubo'),
  ],
  ['a separator at each line’s end', CLEAN.replaceAll('\n', ';\n')],
  ['a NUL', CLEAN.replace('PVC', 'P\0VC')],
  [
    'commas',
    'name,price,barcode\n"Cañería, PVC","1,234.50",7801234567900\n"Tubo 1/2""",4.79',
  ],
  [
    'spaced commas',
    'price, name, barcode\n1234.5, "Cañería, PVC", "7801234567900"\n4.79, Tubo 1/2", ""',
  ],
])('a file with %s gives the same items as a clean one', async (_, ...file) => {
  expect(await read(...file)).toEqual({ items: ITEMS, errors: [] });
});

test('any names and prices survive any separator and line end', () => {
  const name = fc
    .string({ unit: fc.constantFrom(...'añ ,;"|'), maxLength: 8 })
    .map(text => `a${text}z`);
  const property = fc.asyncProperty(
    fc.array(fc.record({ name, price: fc.nat(1e9) }), { minLength: 1 }),
    fc.constantFrom(',', ';', '\t'),
    fc.constantFrom('\n', '\r\n', '\r'),
    fc.constantFrom('en-US', 'es-CL', 'fr-FR', 'de-CH'),
    async (items, delimiter, newline, locale) => {
      const rows = items.map(item => [
        item.name,
        (item.price / 100).toLocaleString(locale),
      ]);
      const text = Papa.unparse([['Name', 'Price'], ...rows], {
        delimiter,
        newline,
      });
      expect(await read(text)).toEqual({
        items: items.map(fullItem),
        errors: [],
      });
    },
  );
  return fc.assert(property, { seed: 2, numRuns: 200 });
});

test('rows are numbered as a spreadsheet shows them', async () => {
  const { errors } = await read(
    'sep=;\nTitle\n\nname;notes\nA;"one\ntwo"\n\n;orphan\n',
  );
  expect(errors).toEqual([[6, 'nameRequired']]);
});

test('a list of names alone keeps its commas', async () => {
  expect((await read('Name\nMug, blue\n')).items).toEqual([
    fullItem({ name: 'Mug, blue' }),
  ]);
});

test('items that sound like headers do not displace the header', async () => {
  const { items } = await read(
    'Name,Bin,Shelf\nItem 1,SKU-1,Note 1\nProducto,4,\n',
  );
  expect(items.map(item => item.name)).toEqual(['Item 1', 'Producto']);
});

test('a file without a header keeps its first row, and unknown headers are offered', async () => {
  const bare = await openImport(csvFile('Mug;M-1\nTray;T-1\n'));
  expect(bare.rowCount).toBe(2);
  expect(bare.columns[0]).toEqual({
    index: 0,
    header: 'Column A',
    sample: 'Mug',
  });
  const german = await openImport(csvFile('Ware;Preis\nTasse;4,79\n'));
  expect(german.mapping.name).toBeNull();
  expect(german.columns[1]).toEqual({
    index: 1,
    header: 'Preis',
    sample: '4,79',
  });
});

test.each([
  ['a filled cell beyond the header', 'Tray, large,15,Top', 'extraCell'],
  ['a decimal comma that spills a blank cell', 'Tray,4,79,', 'splitCell'],
  [
    'a quote closed by a later inch mark',
    '"Tube,1,\nPipe 2",2,',
    'rowsSwallowed',
  ],
  ['a total', 'TOTAL,15,', 'totalsRow'],
  ['a formula’s error for a name', '#N/A,1,', 'cellError'],
])('%s is a row error', async (_, line, code) => {
  const { items, errors } = await read(
    `name,price,notes\nMug,1,\n${line}\nCup,2,"a, b\nc"\n`,
  );
  expect(errors).toEqual([[3, code]]);
  expect(items.map(item => item.name)).toEqual(['Mug', 'Cup']);
});

test.each(['"Tube;1\nPipe;2\n', '"Acme tube;1\nPipe;2\n"Cup";3\n'])(
  'a stray quote that swallows later rows is refused with its row',
  lines =>
    expect(read(`name;price\nMug;1\n${lines}`)).rejects.toMatchObject({
      code: 'strayQuote',
      params: { row: 3 },
    }),
);

test('a name that starts with a quotation is read as written', async () => {
  const { items } = await read(
    'name,notes\n"Don Juan" mayonesa,"a,""b"" c\n""d"" e"\n"Acme" tube 2","Big" one\n',
  );
  expect(items).toEqual([
    fullItem({ name: '"Don Juan" mayonesa', notes: 'a,"b" c\n"d" e' }),
    fullItem({ name: '"Acme" tube 2"', notes: '"Big" one' }),
  ]);
});

test('no side cell drops its item', async () => {
  const { items, errors } = await read(
    `name,price,barcode,notes\nA,-3,#N/A,#REF!\n${'n'.repeat(201)},1,,`,
  );
  expect(items).toEqual([
    fullItem({ name: 'A' }),
    fullItem({ name: 'n'.repeat(200), price: 100 }),
  ]);
  expect(errors.map(([, code]) => code)).toEqual([
    'priceNegative',
    'cellError',
    'cellError',
  ]);
});
