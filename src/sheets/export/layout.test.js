import { readFileSync } from 'node:fs';
import { CFB } from 'xlsx';
import { countedShop } from '../../../tests/support/countedShop.js';
import { soundParts } from '../../../tests/support/readWorkbook.js';
import { pickedFile } from '../../../tests/support/testShop.js';
import { errorText } from '../../i18n/index.js';
import { openImport } from '../../store/spreadsheets/importFiles.js';

const COLUMNS = ['item', 'sku', 'price', 'quantity'];
const build = shop => shop.build(COLUMNS, { totalsSheet: true });

afterEach(() => jest.restoreAllMocks());

test('an export is the same after an import has opened a file that LibreOffice saved', async () => {
  const shop = await countedShop();
  const before = await soundParts((await build(shop)).bytes);
  const bytes = readFileSync('tests/fixtures/import/saved-by-libreoffice.xlsx');
  await openImport(pickedFile('items.xlsx', bytes));
  expect(await soundParts((await build(shop)).bytes)).toEqual(before);
});

/** Makes SheetJS spell one part differently, as another release might. */
function respell(name, from, to) {
  const { read } = CFB;
  jest.spyOn(CFB, 'read').mockImplementation((...args) => {
    const zip = read(...args);
    const part = CFB.find(zip, name);
    const xml = Buffer.from(part.content).toString();
    expect(xml).toContain(from);
    part.content = Buffer.from(xml.replace(from, to));
    return zip;
  });
}

test.each([
  ['sheet1.xml', '<c r="B1"', '$& s="1"'],
  ['sheet1.xml', '<c r="A2"', '<c r="E1"'],
  ['sheet1.xml', '<dimension', '<sheetPr/>$&'],
  ['sheet1.xml', '"0"/></sheetViews>', '"0"></sheetView></sheetViews>'],
  ['sheet1.xml', '<ignoredErrors>', '<ignoredErrors >'],
  ['sheet2.xml', '<c r="A3"', '$& s="1"'],
  ['styles.xml', '<fonts count="1">', '<fonts count="2"><font/>'],
  ['styles.xml', '<cellXfs count', '<cellXfs  count'],
  ['workbook.xml', '<sheets>', '<bookViews/>$&'],
  ['workbook.xml', '_FilterDatabase"', '$& hidden="1"'],
])(
  'the export fails with a message if in %s %s becomes %s',
  async (...change) => {
    const shop = await countedShop();
    respell(...change);
    expect(await build(shop).catch(errorText)).toMatch(/came out damaged/);
  },
);
