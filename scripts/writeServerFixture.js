// Syncs the newest app fixture to a server, and keeps that server's database for later releases.
import {
  constants,
  copyFileSync,
  mkdtempSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { migrationSource } from '../server/storage/migrations.js';
import { MIGRATIONS } from '../src/db/migrations/index.js';
import { openNodeDriver } from '../tests/support/nodeDriver.js';
import { startServerProcess } from '../tests/support/serverProcess.js';
import { downloadAccount, OWNER } from '../tests/support/storedAccount.js';
import {
  createTestDevice,
  jpegOf,
  startPhone,
} from '../tests/support/testPhone.js';

const FIXTURES = 'tests/fixtures/databases';
const path = `${FIXTURES}/server-${(await migrationSource.getMigrations()).length}`;
const folder = mkdtempSync(`${tmpdir()}/stock-count-`);
copyFileSync(
  `${FIXTURES}/format-${MIGRATIONS.length}.db`,
  `${folder}/stock-guest.db`,
);
const device = createTestDevice({
  openDriver: async name => openNodeDriver(`${folder}/${name}`),
  currencyCode: 'CLP',
});
device.stored.photos.set('brocha.jpg', jpegOf('brocha'));

const server = await startServerProcess({ env: { DATA_DIR: folder } });
const phone = await startPhone(server.url, device);
await phone.signUp(OWNER);
await phone.stop();
const account = await downloadAccount(server.url);
await server.stop('SIGTERM');

// A released fixture is never rewritten.
copyFileSync(`${folder}/stock-count.db`, `${path}.db`, constants.COPYFILE_EXCL);
writeFileSync(`${path}.json`, JSON.stringify(account));
rmSync(folder, { recursive: true });
