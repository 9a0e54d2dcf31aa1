import { spawnSync } from 'node:child_process';

const readFile = path =>
  spawnSync(process.execPath, ['scripts/readFile.js', path], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: process.cwd() },
  });

test('prints a file’s items, and its errors with their reasons', () => {
  const { status, stdout } = readFile(
    'tests/fixtures/import/latin1-title-rows.csv',
  );
  const { items, errors } = JSON.parse(stdout);
  expect(status).toBe(0);
  expect(items[0]).toEqual({
    name: 'Jabón líquido 1L',
    price: 199000,
    barcode: null,
    sku: '0042',
    notes: null,
  });
  expect(errors).toEqual([
    { row: 7, reason: 'The price “variable” is not a number.' },
  ]);
});

test('exits with the message of a refusal', () => {
  expect(readFile('package.json')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('not an .xlsx or .csv file'),
  });
});
