import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { startServerProcess } from '../../tests/support/serverProcess.js';
import { downloadAccount } from '../../tests/support/storedAccount.js';
import { migrationSource } from './migrations.js';

test('a database in each of the server’s formats gives its owner the whole account', async () => {
  for (const index of (await migrationSource.getMigrations()).keys()) {
    const fixture = `tests/fixtures/databases/server-${index + 1}`;
    const folder = mkdtempSync(`${tmpdir()}/stock-count-`);
    copyFileSync(`${fixture}.db`, `${folder}/stock-count.db`);
    const server = await startServerProcess({ env: { DATA_DIR: folder } });
    const account = await downloadAccount(server.url).finally(server.stop);
    rmSync(folder, { recursive: true });
    expect(account).toMatchObject(
      JSON.parse(readFileSync(`${fixture}.json`, 'utf8')),
    );
  }
});
