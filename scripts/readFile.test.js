import { spawnSync } from 'node:child_process';

const readFile = path =>
  spawnSync(process.execPath, ['scripts/readFile.js', path], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: process.cwd() },
  });

test('prints a file’s items, and its errors with their reasons', () => {
  const { status, stdout } = readFile(
    'tests/fixtures/import/web-shop-export.csv',
  );
  const { items, errors } = JSON.parse(stdout);
  expect(status).toBe(0);
  expect(items[0]).toEqual({
    name: 'Mug, blue',
    price: 995,
    barcode: '7801234567917',
    sku: 'MUG-1',
    notes: null,
  });
  expect(errors[0]).toEqual({
    row: 3,
    column: 'Title',
    reason: 'A name is needed.',
  });
});

test('exits with the message of a refusal', () => {
  expect(readFile('package.json')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('not an .xlsx, .xls or .csv file'),
  });
});
