import {
  csvFile,
  readItemsOf,
  xlsxFile,
} from '../../../tests/support/spreadsheets.js';
import {
  openImport,
  previewImport,
} from '../../store/spreadsheets/importFiles.js';

/** Each cell's stored value or error code, in a workbook with that one field beside the name. */
async function column(field, cells, decimals = 2) {
  const file = await xlsxFile([
    ['name', field],
    ...cells.map(cell => ['x', cell]),
  ]);
  const source = await openImport(file);
  return previewImport(source, source.mapping, { decimals }).map(
    ({ item, problems }) => problems[0]?.code ?? item[field],
  );
}

const formatted = (value, numFmt) => ({ value, numFmt });

describe('prices', () => {
  test.each([
    [
      ['$ 8.990', '1.700,40', '4,79'],
      [899000, 170040, 479],
    ],
    [
      ['8,990', '1,700.40', '4.79'],
      [899000, 170040, 479],
    ],
    [
      ['8.990', '12', '1.234.567'],
      [899000, 1200, 123456700],
    ],
    [
      ['1.250', '4.79'],
      [125, 479],
    ],
    [
      ['12,500', '1,250', '0,990'],
      [1250, 125, 99],
    ],
    [
      ['8.990', 4.79],
      [899000, 479],
    ],
    [
      ['8.990', '1.990', '12.99'],
      ['priceAmbiguous', 'priceAmbiguous', 1299],
    ],
    [
      ['8.990', '4,79', '4.79'],
      ['priceAmbiguous', 479, 479],
    ],
  ])(
    '%j are read by the convention of their column',
    async (cells, expected) => {
      expect(await column('price', cells)).toEqual(expected);
    },
  );

  test.each([
    '$4.50',
    'US$ 4.50',
    '4,50 €',
    'CLP 4,5',
    '4.50 usd',
    'S/. 4.50',
    'Bs 4,50',
    'Q4.50',
    'SAR 4.50',
    '4,50 zł',
    'Rs.4.50',
    'RM4.50',
    'KSh 4.50',
    '4,50 kr.',
    '4.50 د.إ',
    '$4.50 MXN',
    'USD $ 4.50',
    ' 4.5 ',
    '４.５',
  ])('%s is 4.50', async text =>
    expect(await column('price', [text])).toEqual([450]),
  );

  test.each([
    ['8.990.-', 899000],
    ['', null],
    [0, 0],
    [formatted(8990, '[$S/-280A] #,##0.00'), 899000],
    [{ formula: '2*3', result: 6 }, 600],
    ['variable', null],
    ['N/A', null],
    ['-', null],
    ['99¢', 99],
    ['5 ¢', 5],
    ['$.50', 50],
    ['500/=', 50000],
    ['199¢', 'priceNotNumber'],
    ['99p', 'priceNotNumber'],
    ['5K', 'priceNotNumber'],
    ['2 mil', 'priceNotNumber'],
    ['2 x 500', 'priceNotNumber'],
    ['1.2.3', 'priceNotNumber'],
    [true, null],
    ['-$3', 'priceNegative'],
    ['(3.00)', 'priceNegative'],
    [-3, 'priceNegative'],
    [7801234567894, 'priceTooLarge'],
    [1e300, 'priceTooLarge'],
    [new Date('2027-10-03'), 'cellIsDate'],
    [{ error: '#DIV/0!' }, 'cellError'],
    [{ formula: '2*3' }, 'cellNotCalculated'],
  ])('%j gives %s', async (cell, expected) => {
    expect(await column('price', [cell])).toEqual([expected]);
  });

  test('extra decimals are rounded half up, as written and not as floats', async () => {
    expect(
      await column('price', [1.005, 1045.455, 0.1 + 0.2, 0.004, 1e-9]),
    ).toEqual([101, 104546, 30, 0, 0]);
    expect(await column('price', [12.5, 12.49, '12,5'], 0)).toEqual([
      1300, 1200, 1300,
    ]);
  });

  test('a price that is not a number is listed with its column, and its item is kept', async () => {
    const source = await openImport(csvFile('name;PVP\nQueso;2 x 500'));
    expect(
      previewImport(source, source.mapping, { decimals: 2 }),
    ).toMatchObject([
      {
        item: { name: 'Queso', price: null },
        problems: [{ column: 'PVP', params: { value: '2 x 500' }, kept: true }],
      },
    ]);
  });

  test('the preview follows a convention that shows only far below it', async () => {
    const rows = [
      ['name', 'price'],
      ['x', '1.250'],
      ...Array(200).fill(['x', '3']),
      ['x', '4.79'],
    ];
    const source = await openImport(await xlsxFile(rows));
    const preview = previewImport(source, source.mapping, { decimals: 2 });
    expect(preview).toHaveLength(20);
    expect(preview[0].item.price).toBe(125);
  });
});

describe('barcodes', () => {
  test.each([
    [7801234567894, '7801234567894'],
    [999999999999999, '999999999999999'],
    [formatted(7801234567894, '0'), '7801234567894'],
    [formatted(7801234567894, '#,##0.00'), '7801234567894'],
    [formatted(36000291452, '000000000000'), '036000291452'],
    [formatted(1012, '000000'), '001012'],
    [formatted(12, '"FER-"0000'), 'FER-0012'],
    [formatted(1012, '000\\-000'), '001-012'],
    [formatted(1012, '000-000'), '001-012'],
    [formatted(12.5, '0.00'), '12.50'],
    ["'7801234567894", '7801234567894'],
    ['  7801234567894\u00a0', '7801234567894'],
    ['7 801234 567894', '7801234567894'],
    ['7801234567894.0', '7801234567894'],
    ['7,801,234,567,894', '7801234567894'],
    ['="0042"', '0042'],
    ['1E5', '1E5'],
    ['ACME,123,blue', 'ACME,123,blue'],
    ['7805550001117,7805550002221', '7805550001117,7805550002221'],
    ['10.0', '10.0'],
    [0, null],
    ['0', null],
    ['-', null],
    ['N/A', null],
    ['Sin código', null],
    ['7.80123E+12', 'codeScientific'],
    ['7,80123E+12', 'codeScientific'],
    ['8E+12', 'codeScientific'],
    [formatted(7801234567894, '0.00E+00'), 'codeScientific'],
    [1234567890123456, 'codeScientific'],
    [new Date('2027-10-12'), 'cellIsDate'],
  ])('%j gives %s', async (cell, expected) => {
    expect(await column('barcode', [cell])).toEqual([expected]);
  });

  test('4,096 characters are kept whole, and one more is an error', async () => {
    const longest = 'Q'.repeat(4096);
    expect(await column('barcode', [longest, `${longest}Q`])).toEqual([
      longest,
      'codeTooLong',
    ]);
  });
});

describe('notes', () => {
  test('lose their HTML, and nothing that only looks like it', async () => {
    const cells = [
      '<p>Steel &amp; oak</p>',
      '<style>p {}</style><p class="a">One\n<b>two</b></p><ul><li>1 &lt; 2&nbsp;</li></ul>',
      '<p></p>',
      'Bolt <M8> & nut, a<b, R&D',
    ];
    expect(await column('notes', cells)).toEqual([
      'Steel & oak',
      'One two\n1 < 2',
      null,
      cells[3],
    ]);
  });

  test('are cut to 2,000 characters, but not through an emoji', async () => {
    const start = 'n'.repeat(1999);
    expect(await column('notes', ['n'.repeat(2100), `${start}📦`])).toEqual([
      `${start}n`,
      start,
    ]);
  });

  test('are text whatever their cell holds', async () => {
    const richText = [
      { text: 'Frágil ' },
      { text: '📦', font: { bold: true } },
    ];
    const cells = [
      12.5,
      new Date('2027-01-06'),
      { richText },
      { formula: 'A1', result: 'Año' },
      '#OFERTA!',
    ];
    expect(await column('notes', cells)).toEqual([
      '12.5',
      '2027-01-06',
      'Frágil 📦',
      'Año',
      '#OFERTA!',
    ]);
  });

  test('keep their date in a workbook that counts days from 1904', async () => {
    const rows = [
      ['name', 'notes'],
      ['x', new Date('2027-01-06')],
    ];
    const file = xlsxFile(
      rows,
      workbook => (workbook.properties.date1904 = true),
    );
    expect((await readItemsOf(file)).items[0].notes).toBe('2027-01-06');
  });
});
