import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import JSZip from 'jszip';
import { CFB, utils, write } from 'xlsx';
import {
  csvFile,
  fullItem,
  loadWithoutBuffer,
  readItemsOf,
  xlsxFile,
} from '../../../tests/support/spreadsheets.js';
import { pickedFile } from '../../../tests/support/testShop.js';
import { AppError } from '../../rules/AppError.js';
import {
  openImport,
  previewImport,
} from '../../store/spreadsheets/importFiles.js';
import { unzipWorkbook } from './unzip.js';

const fixture = name =>
  new Uint8Array(readFileSync(`tests/fixtures/import/${name}`));
const EXPECTED = JSON.parse(
  readFileSync('tests/fixtures/import/expected.json'),
);
const withoutBuffer = loadWithoutBuffer();
const MB = 1024 * 1024;
const SHEET = 'xl/worksheets/sheet1.xml';

const refusalOf = async file =>
  (await openImport(await file).catch(error => error)).code;
const sheetJsFile = (rows, bookType) => {
  const workbook = utils.book_new(utils.aoa_to_sheet(rows, { dense: true }));
  return pickedFile(
    `items.${bookType}`,
    write(workbook, { type: 'buffer', bookType }),
  );
};

async function withSheetXml(change) {
  const zip = await JSZip.loadAsync(fixture('number-cells.xlsx'));
  zip.file(SHEET, change(await zip.file(SHEET).async('string')));
  return pickedFile(
    'items.xlsx',
    await zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' }),
  );
}

/** The sample workbook, with a sheet large enough to be 201 MB packed, and a false size for it. */
async function withDeclaredSize(size) {
  const noise = Array.from({ length: 50000 }, (_, index) => Math.sin(index));
  const file = await withSheetXml(xml => `${xml}<!--${noise}-->`);
  const bytes = Buffer.from(await file.read());
  bytes.writeUInt32LE(size, bytes.lastIndexOf(SHEET) - 22);
  return pickedFile('items.xlsx', bytes);
}

describe.each(Object.entries(EXPECTED))('%s', (name, { items, errorRows }) => {
  test('gives its expected items and errors', async () => {
    const read = await readItemsOf(pickedFile(name, fixture(name)));
    expect(read.items).toEqual(items);
    expect(read.errors.map(([row]) => row)).toEqual(errorRows);
  });

  test('previews the same without Buffer, whatever its name says', async () => {
    const app = withoutBuffer;
    const source = await app.openImport(pickedFile('download', fixture(name)));
    const rows = app.previewImport(source, source.mapping, { decimals: 2 });
    expect(rows.flatMap(({ item }) => item ?? [])).toEqual(items);
  });
});

describe('a workbook', () => {
  test('is read past a cover and a hidden sheet, and names the sheets left unread', async () => {
    const file = await xlsxFile(
      [[], [null, 'Lista'], [null, 'Nombre', 'Precio'], [null, 'Vela', 3]],
      workbook => {
        workbook
          .addWorksheet('Cover')
          .addRows([['Producto'], ['Fill in the next sheet']]);
        workbook.addWorksheet('Old', { state: 'hidden' }).addRows([
          ['Name', 'Price'],
          ['Old', 1],
        ]);
        workbook.addWorksheet('Blank');
      },
    );
    expect(await openImport(file)).toMatchObject({
      sheetName: 'Items',
      otherSheets: ['Cover'],
      rowCount: 1,
    });
    expect((await readItemsOf(file)).items).toEqual([
      fullItem({ name: 'Vela', price: 300 }),
    ]);
  });

  test('gives every row after a preview of the first', async () => {
    const names = Array.from({ length: 300 }, (_, index) => `Vela ${index}`);
    const file = await xlsxFile([
      ['Name'],
      ...names.flatMap(name => [[name], []]),
    ]);
    const source = await openImport(file);
    const preview = previewImport(source, source.mapping, { decimals: 2 });
    expect(preview.map(({ item }) => item.name)).toEqual(names.slice(0, 20));
    expect((await readItemsOf(file)).items.map(item => item.name)).toEqual(
      names,
    );
  });

  test('keeps none of its blank rows in memory, and its rows keep their numbers', async () => {
    const blanks = Array.from(
      { length: 20000 },
      (_, i) =>
        `<row r="${i + 9}" s="1"><c r="A${i + 9}" s="1"/><c r="B${i + 9}" s="1"></c></row>`,
    );
    const last =
      '<row r="30000"><c r="A30000"/><c r="B30000"><v>1</v></c></row>';
    const file = await withSheetXml(xml =>
      xml.replace('</sheetData>', `${blanks.join('')}${last}$&`),
    );
    const parts = await unzipWorkbook(await file.read());
    expect(parts.get(SHEET).match(/<row /g)).toHaveLength(9);
    expect((await readItemsOf(file)).errors.at(-1)).toEqual([
      30000,
      'nameRequired',
    ]);
  });

  test('keeps an emoji written as a character reference', async () => {
    const file = withSheetXml(xml =>
      xml.replace('Arroz 1kg', 'Arroz &#128230;&#x1F4E6;'),
    );
    expect((await readItemsOf(file)).items[0].name).toBe('Arroz 📦📦');
  });

  test.each(['A1:A1', 'A1:XFD1048576'])(
    'is read whole when it gives its size as %s',
    async size => {
      const file = withSheetXml(xml => xml.replace('A1:D8', size));
      expect((await readItemsOf(file)).items).toHaveLength(6);
    },
  );

  test('with any byte changed gives the same items or a refusal', () => {
    const original = fixture('number-cells.xlsx');
    const place = fc.nat(original.length - 1);
    const property = fc.asyncProperty(
      place,
      fc.nat(255),
      async (index, byte) => {
        const bytes = original.slice().fill(byte, index, index + 1);
        const result = await readItemsOf(pickedFile('items.xlsx', bytes)).catch(
          error => error,
        );
        if (!(result instanceof AppError)) {
          expect(result.items).toEqual(EXPECTED['number-cells.xlsx'].items);
        }
      },
    );
    return fc.assert(property, { seed: 3, numRuns: 150 });
  });
});

test.each(['biff8', 'biff5', 'biff4', 'biff2', 'xlml', 'html'])(
  'an .xls file in the form %s is read, with and without Buffer',
  async bookType => {
    const rows = [
      ['Nombre', 'Precio', 'Código de barras', 'SKU'],
      ['Jabón & té', 4.79, { t: 'n', v: 7801234567894, z: '0' }, '0042'],
    ];
    // SheetJS writes no accents in the oldest forms.
    const written = Buffer.from(await sheetJsFile(rows, bookType).read());
    const file = csvFile(
      written.toString('latin1').replace('Jab_n & t_', 'Jabón & té'),
      'latin1',
    );
    for (const app of [{ openImport, previewImport }, withoutBuffer]) {
      const source = await app.openImport(file);
      const [{ item }] = app.previewImport(source, source.mapping, {
        decimals: 2,
      });
      expect(item).toEqual(
        fullItem({
          name: 'Jabón & té',
          price: 479,
          barcode: '7801234567894',
          sku: '0042',
        }),
      );
    }
  },
);

describe('refusals', () => {
  test('a file over 20 MB is refused unread', async () => {
    const file = { name: 'items.csv', size: 20 * MB + 1, read: jest.fn() };
    expect(await refusalOf(file)).toBe('fileTooLarge');
    expect(file.read).not.toHaveBeenCalled();
  });

  test.each([
    ['CSV file', rows => csvFile(rows.join('\n'))],
    ['workbook', rows => sheetJsFile(rows, 'xlsx')],
  ])('a %s may have 50,000 rows and no more', async (_, fileOf) => {
    const rows = [['Title'], ['Name', 'Price'], ...Array(50000).fill(['x'])];
    expect((await openImport(fileOf(rows))).rowCount).toBe(50000);
    expect(await refusalOf(fileOf([...rows, ['x']]))).toBe('tooManyRows');
  });

  function protectedWorkbook() {
    const container = CFB.utils.cfb_new();
    CFB.utils.cfb_add(container, '/EncryptedPackage', Buffer.alloc(64));
    return pickedFile('items.xlsx', CFB.write(container, { type: 'buffer' }));
  }

  test.each([
    ['no bytes', 'fileEmpty', () => csvFile('')],
    ['only blanks', 'fileEmpty', () => csvFile(' \n;;\n')],
    ['only a header', 'fileEmpty', () => csvFile('name;price\n')],
    ['a blank workbook', 'fileEmpty', () => xlsxFile([])],
    ['a password', 'fileProtected', protectedWorkbook],
    [
      'half a download',
      'fileDamaged',
      () => pickedFile('a.xlsx', fixture('number-cells.xlsx').slice(0, 3000)),
    ],
    ['zeros', 'fileDamaged', () => pickedFile('a.xlsx', new Uint8Array(500))],
    [
      'a sheet larger than it declares',
      'fileDamaged',
      () => withDeclaredSize(100),
    ],
    [
      'a sheet of 201 MB',
      'fileUnpacksTooLarge',
      () => withDeclaredSize(201 * MB),
    ],
    [
      'a small sheet that declares 3 GB',
      'fileDamaged',
      () => withDeclaredSize(3000 * MB),
    ],
    [
      'half an .xls',
      'fileDamaged',
      async () => {
        const bytes = await sheetJsFile([['Name'], ['x']], 'xls').read();
        return pickedFile('a.xls', bytes.subarray(0, 1200));
      },
    ],
    [
      'an .xls whose sectors form a ring',
      'fileDamaged',
      async () => {
        const rows = Array(500).fill(['Name']);
        const bytes = await sheetJsFile(rows, 'xls').read();
        bytes.writeInt32LE(9, 512 + 4 * 10);
        return pickedFile('a.xls', bytes);
      },
    ],
    [
      'an Excel 2 file without its last rows',
      'fileDamaged',
      async () => {
        const bytes = await sheetJsFile(
          [['Name'], ['x'], ['y']],
          'biff2',
        ).read();
        return pickedFile('a.xls', bytes.subarray(0, bytes.indexOf('x') + 1));
      },
    ],
    ['an .ods', 'fileKind', () => sheetJsFile([['Name'], ['x']], 'ods')],
    ['a PDF', 'fileKind', () => csvFile('%PDF-1.7\n')],
    ['a web page', 'fileKind', () => csvFile('<!DOCTYPE html>\n<p>name,price')],
    ['JSON', 'fileKind', () => csvFile('[{"name":"x"},\n{"name":"y"}]')],
    [
      'a photo',
      'fileKind',
      () => csvFile('ffd8ffe000104a46494600010100', 'hex'),
    ],
  ])('%s is refused as %s', async (_, code, fileOf) => {
    expect(await refusalOf(fileOf())).toBe(code);
  });
});
