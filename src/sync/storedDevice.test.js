import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import knex from 'knex';
import { buildApp } from '../../server/app.js';
import { readSettings } from '../../server/settings.js';
import { openStore } from '../../server/storage/openStore.js';
import { openNodeDriver } from '../../tests/support/nodeDriver.js';
import { OWNER } from '../../tests/support/storedAccount.js';
import { shownPart } from '../../tests/support/storedData.js';
import {
  listDeviceFixtures,
  readDeviceFixture,
  readStoredDevice,
} from '../../tests/support/storedDevice.js';
import { createTestDevice, startPhone } from '../../tests/support/testPhone.js';
import { createPostgresDatabase } from '../../tests/support/testServer.js';
import { undoLastChange } from '../db/count/undo.js';
import { getInventory } from '../db/inventories/inventoryReads.js';

async function restoreServer(fixture, dataDir) {
  const databaseUrl = await createPostgresDatabase();
  if (databaseUrl) {
    const dump = readFileSync(`${fixture}/server.sql`, 'utf8');
    const db = knex({ client: 'pg', connection: databaseUrl });
    // Lines that start with a backslash are meant for psql.
    await db.raw(dump.replace(/^\\.*/gm, ''));
    await db.destroy();
  } else {
    cpSync(`${fixture}/server.db`, `${dataDir}/stock-count.db`);
  }
  return buildApp(await openStore({ databaseUrl, dataDir }), readSettings({}));
}

function restoreDevice(fixture, folder, { asyncStorage, keychain }) {
  cpSync(`${fixture}/Documents`, folder, { recursive: true });
  const device = createTestDevice({
    openDriver: async name => openNodeDriver(`${folder}/SQLite/${name}`),
  });
  const { photos, secrets, values } = device.stored;
  asyncStorage.forEach(entry => values.set(...entry));
  keychain.forEach(entry => secrets.set(...entry));
  for (const name of readdirSync(`${folder}/photos`)) {
    photos.set(name, readFileSync(`${folder}/photos/${name}`));
  }
  return device;
}

const shownOn = async phone =>
  shownPart(
    await readStoredDevice(phone, name => phone.device.stored.photos.get(name)),
  );

/** History and picks stay on the phone that made them. */
const sharedPart = ({ items, photos, inventories, settings }) => ({
  items,
  photos,
  money: settings.money,
  inventories: inventories.map(({ history, sharedCodeMeans, ...rest }) => rest),
});

// The tests of one fixture follow each other, as its owner's morning would.
describe.each(listDeviceFixtures())('%s', fixture => {
  const folder = mkdtempSync(`${tmpdir()}/stock-count-`);
  const pulls = [];
  let isServing = false;
  let server, expected, phone, newPhone;

  beforeAll(async () => {
    server = await restoreServer(fixture, folder);
    server.addHook('onRequest', async (request, reply) => {
      if (!isServing) {
        return reply.code(503).send();
      }
      if (request.url.startsWith('/sync/pull')) {
        pulls.push(request.query);
      }
    });
    const url = await server.listen({ host: '127.0.0.1', port: 0 });
    const stored = readDeviceFixture(fixture, url);
    expected = stored.expected;
    phone = await startPhone(url, restoreDevice(fixture, folder, stored));
    newPhone = await startPhone(url);
  });

  afterAll(async () => {
    await Promise.all([phone?.stop(), newPhone?.stop()]);
    await server.close();
    rmSync(folder, { recursive: true });
  });

  test('opens whole and signed in, before it reaches its server', async () => {
    expect(await shownOn(phone)).toMatchObject(shownPart(expected.atLaunch));
    expect(phone.status.lastSyncedAt).toBe(expected.lastSyncedAt);
    expect(phone.workspace.db.clock.offset).toBe(expected.clockOffset);
  });

  test('holds no setting under a name that the app has stopped reading', () => {
    const namesIn = ({ money, exportPreset, ...others }) =>
      [money, exportPreset, others]
        .flatMap(Object.keys)
        .concat(exportPreset.order);
    expect(namesIn(newPhone.workspace.settings.get())).toEqual(
      expect.arrayContaining(namesIn(expected.atLaunch.settings)),
    );
  });

  test('goes on syncing from where it stopped, with its stored token', async () => {
    isServing = true;
    await phone.sync();
    expect(phone.status.error).toBeNull();
    expect(await shownOn(phone)).toMatchObject({
      ...shownPart(expected.afterSync),
      pending: 0,
    });
    expect(Number(pulls[0].since)).toBe(expected.cursor.seen);
  });

  test('gives a new phone the same shop, with the stored password', async () => {
    await newPhone.signIn(OWNER);
    expect(sharedPart(await shownOn(newPhone))).toEqual(
      sharedPart(await shownOn(phone)),
    );
  });

  test('undoes a count from before the update, on both phones', async () => {
    const { id, units, history } = expected.afterSync.inventories.find(
      inventory => inventory.name === 'Bodega enero',
    );
    await phone.write(undoLastChange, id);
    await phone.sync();
    await newPhone.sync();
    expect(await newPhone.read(getInventory, id)).toMatchObject({
      units: units - history[0].difference,
    });
  });
});
