// Keeps a whole signed-in phone and its server, in the middle of a working day, for later releases.
// It starts from the newest app fixture. With TEST_POSTGRES_URL set, the server is on PostgreSQL.
import { execFileSync } from 'node:child_process';
import {
  copyFileSync,
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { createItem, updateItem } from '../src/db/catalogue/itemWrites.js';
import { addToCount, setCount } from '../src/db/count/countWrites.js';
import { createInventory } from '../src/db/inventories/inventoryWrites.js';
import { MIGRATIONS } from '../src/db/migrations/index.js';
import { editMoney } from '../src/db/storage/settings.js';
import { readProgress } from '../src/db/syncing/syncProgress.js';
import { moveColumn, toggleColumn } from '../src/rules/exportPreset.js';
import { openNodeDriver } from '../tests/support/nodeDriver.js';
import { startServerProcess } from '../tests/support/serverProcess.js';
import { OWNER } from '../tests/support/storedAccount.js';
import { readStoredData } from '../tests/support/storedData.js';
import {
  DEVICE_FIXTURES,
  readStoredDevice,
  SERVER_ENGINE,
} from '../tests/support/storedDevice.js';
import {
  createTestDevice,
  jpegOf,
  startPhone,
} from '../tests/support/testPhone.js';
import { createPostgresDatabase } from '../tests/support/testServer.js';

const CLOCK_ERROR_MS = -90_000;

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
const fixture = `${DEVICE_FIXTURES}/${version}-${SERVER_ENGINE}`;
if (existsSync(fixture)) {
  throw new Error(
    `${fixture} exists, and a released fixture is never rewritten.`,
  );
}

const scratch = mkdtempSync(`${tmpdir()}/stock-count-`);
const databases = `${scratch}/SQLite`;
cpSync(
  `tests/fixtures/databases/format-${MIGRATIONS.length}.db`,
  `${databases}/stock-guest.db`,
);
const device = createTestDevice({
  currencyCode: 'CLP',
  now: () => Date.now() + CLOCK_ERROR_MS,
  openDriver: async name => openNodeDriver(`${databases}/${name}`),
  deleteDatabase: async name => rmSync(`${databases}/${name}`),
});
const { photos, secrets, values } = device.stored;
photos.set('brocha.jpg', jpegOf('brocha'));
const databaseUrl = await createPostgresDatabase();
const serverEnv = { DATA_DIR: scratch, DATABASE_URL: databaseUrl ?? '' };

async function addItemWithPhoto(phone, name) {
  const photoLocalPath = await phone.device.writePhoto(jpegOf(name));
  return phone.write(createItem, { name, price: 899000, photoLocalPath });
}

/** Leaves a conflict on the phone, changes that it has not sent, and others that it has not heard. */
async function workForADay(phone, other) {
  await phone.signUp(OWNER);
  await other.signIn(OWNER);
  const { items, inventories } = await phone.read(readStoredData);
  const idOf = name => items.find(item => item.name === name).id;
  const [{ id: inventoryId }] = inventories;

  const hammer = await addItemWithPhoto(other, 'Martillo');
  await other.write(setCount, inventoryId, idOf('Cañería PVC 1/2'), 7000);
  await other.sync();
  await phone.write(setCount, inventoryId, idOf('Cañería PVC 1/2'), 5250);
  await phone.sync();

  await other.write(setCount, inventoryId, hammer, 9000);
  await other.write(updateItem, idOf('Brocha'), { notes: 'Pasillo 4' });
  await other.sync();

  const saw = await addItemWithPhoto(phone, 'Serrucho');
  await phone.write(addToCount, inventoryId, saw, 2000);
  await phone.write(addToCount, inventoryId, idOf('Brocha fina'), 3000);
  await phone.write(updateItem, idOf('Brocha'), { sku: 'PIN-0031' });
  await phone.write(createInventory, { name: 'Vitrina' });
  const { db, settings } = phone.workspace;
  await settings.update(editMoney({ decimals: 0 }, db.clock));
  await settings.update(({ exportPreset }) => ({
    continuousScan: true,
    sound: false,
    exportPreset: {
      ...toggleColumn(moveColumn(exportPreset, 4, 0), 'sku'),
      includeNotCounted: true,
      totalsSheet: true,
    },
  }));
}

const writeJson = (name, value) =>
  writeFileSync(`${fixture}/${name}.json`, JSON.stringify(value));

function keepDevice() {
  cpSync(databases, `${fixture}/Documents/SQLite`, { recursive: true });
  mkdirSync(`${fixture}/Documents/photos`);
  for (const [name, bytes] of photos) {
    writeFileSync(`${fixture}/Documents/photos/${name}`, bytes);
  }
  writeJson('asyncStorage', Object.fromEntries(values));
  writeJson('keychain', Object.fromEntries(secrets));
}

function keepServer() {
  if (databaseUrl) {
    const file = `--file=${fixture}/server.sql`;
    execFileSync('pg_dump', ['--inserts', '--no-owner', file, databaseUrl]);
  } else {
    copyFileSync(`${scratch}/stock-count.db`, `${fixture}/server.db`);
  }
}

const readAll = phone => readStoredDevice(phone, name => photos.get(name));

const server = await startServerProcess({ env: serverEnv });
const phone = await startPhone(server.url, device);
const other = await startPhone(server.url);
await workForADay(phone, other);
const { lastSyncAt, seen } = await phone.read(readProgress);
const expected = {
  atLaunch: await readAll(phone),
  lastSyncedAt: phone.status.lastSyncedAt,
  clockOffset: phone.workspace.db.clock.offset,
  cursor: { since: lastSyncAt, seen },
};
await Promise.all([phone.stop(), other.stop()]);
await server.stop('SIGTERM');
keepDevice();
keepServer();

const nextServer = await startServerProcess({
  env: { ...serverEnv, PORT: new URL(server.url).port },
});
const nextLaunch = await startPhone(server.url, device);
await nextLaunch.sync();
writeJson('expected', { ...expected, afterSync: await readAll(nextLaunch) });
await nextLaunch.stop();
await nextServer.stop();
rmSync(scratch, { recursive: true });
