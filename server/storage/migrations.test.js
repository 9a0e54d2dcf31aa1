import {
  copyFileSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { startServerProcess } from '../../tests/support/serverProcess.js';
import { downloadAccount } from '../../tests/support/storedAccount.js';
import { migrationSource } from './migrations.js';

const FIXTURES = 'tests/fixtures/databases';
const formats = readdirSync(FIXTURES).flatMap(
  name => name.match(/^server-(\d+)\.db$/)?.[1] ?? [],
);

/** The first fixture has each row's stamps as text. */
const parseStamps = (key, value) =>
  key === 'stamps' && typeof value === 'string' ? JSON.parse(value) : value;

test('each of the server’s formats has a fixture', async () => {
  expect(formats).toHaveLength((await migrationSource.getMigrations()).length);
});

test.each(formats)(
  'a database in format %s gives its owner the whole account',
  async format => {
    const fixture = `${FIXTURES}/server-${format}`;
    const folder = mkdtempSync(`${tmpdir()}/stock-count-`);
    copyFileSync(`${fixture}.db`, `${folder}/stock-count.db`);
    const server = await startServerProcess({ env: { DATA_DIR: folder } });
    const account = await downloadAccount(server.url).finally(server.stop);
    rmSync(folder, { recursive: true });
    expect(account).toMatchObject(
      JSON.parse(readFileSync(`${fixture}.json`, 'utf8'), parseStamps),
    );
  },
);
