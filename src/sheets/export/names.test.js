import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { fileStem, numberRepeats, sheetName } from './names.js';

const day = new Date(2027, 0, 6, 12);

test.each([
  ['Bodega enero', 'Bodega enero 2027-01-06', 'Bodega enero'],
  ['Bodega 06/01/2027', 'Bodega 06-01-2027 2027-01-06', 'Bodega 06-01-2027'],
  ['History', 'History 2027-01-06', 'History_'],
  ["'A'", "'A' 2027-01-06", 'A'],
  ["Ana's", "Ana's 2027-01-06", 'Ana’s'],
  ['#2?', '2 2027-01-06', '#2'],
  ['???', '2027-01-06', 'Inventory'],
  ['../x', '-x 2027-01-06', '..-x'],
  ['COM1 .a', 'COM1 a 2027-01-06', 'COM1 .a'],
  ['lpt2.a', 'lpt2 a 2027-01-06', 'lpt2.a'],
  ['Falcon.1', 'Falcon.1 2027-01-06', 'Falcon.1'],
  ['History 2', 'History 2 2027-01-06', 'History 2'],
  ['Art history', 'Art history 2027-01-06', 'Art history'],
  ["'' A \t B ''", "'' A B '' 2027-01-06", 'A B'],
  ['A_x0041_ ?', 'A_x0041_ 2027-01-06', 'A x0041_'],
  ['con.1', 'con 1 2027-01-06', 'con.1'],
  ['ñ'.repeat(60), `${'ñ'.repeat(60)} 2027-01-06`, 'ñ'.repeat(31)],
  [`${'a'.repeat(30)}📦`, `${'a'.repeat(30)}📦 2027-01-06`, 'a'.repeat(30)],
])('%s gives a legal file name and sheet name', (title, file, sheet) => {
  expect(fileStem(title, day)).toBe(file);
  expect(sheetName(title, 'Inventory')).toBe(sheet);
});

test('any title gives legal names', () => {
  const unit = fc.constantFrom(...' .\'"\\/:*?[]<>|#%\n\t\u202eaÑ📦');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 60, size: 'max' }), title => {
      expect(fileStem(title, day)).toMatch(/^(?![. ])[^\\/:*?"<>|#%\p{Cc}]+$/u);
      const sheet = sheetName(title, 'Inventory');
      expect(sheet).toMatch(/^[^\\/:*?[\]'\p{Cc}\p{Surrogate}]+$/u);
      expect(sheet.length).toBeLessThanOrEqual(31);
    }),
    { seed: 1 },
  );
});

test('an export at 23:30 in Santiago has the local date', () => {
  const script = `
    import { fileStem } from './src/sheets/export/names.js';
    console.log(fileStem('Bodega', new Date('2027-01-07T02:30:00Z')));`;
  const output = execFileSync(
    process.execPath,
    ['--input-type=module', '-e', script],
    {
      env: { ...process.env, TZ: 'America/Santiago' },
      encoding: 'utf8',
    },
  );
  expect(output.trim()).toBe('Bodega 2027-01-06');
});

test('names that a disk would take for the same are numbered', () => {
  expect(
    ['Bodega', 'BODEGA', 'Bodega (2)', 'bodega'].map(numberRepeats()),
  ).toEqual(['Bodega', 'BODEGA (2)', 'Bodega (2) (2)', 'bodega (3)']);
});
