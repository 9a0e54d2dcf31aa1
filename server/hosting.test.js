import { execFile } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { updateItem } from '../src/db/catalogue/itemWrites.js';
import { startServerProcess } from '../tests/support/serverProcess.js';
import { shopItems, stockShop } from '../tests/support/shopData.js';
import { OWNER, downloadAccount } from '../tests/support/storedAccount.js';
import { jpegOf, startPhone } from '../tests/support/testPhone.js';
import { createPostgresDatabase } from '../tests/support/testServer.js';
import { visitStore } from './storage/openStore.js';

jest.setTimeout(120_000);

let folder;
let running;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'stock-count-'));
  running = [];
});
afterEach(async () => {
  await Promise.all(running.map(started => started.stop()));
  rmSync(folder, { recursive: true });
});

const runNode = (args, env) =>
  new Promise(resolve =>
    execFile(process.execPath, args, { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, text: (stdout + stderr).trim() }),
    ),
  );
const stockCount = (env, ...args) => runNode(['server/bin.js', ...args], env);
const failure = (text, code = 1) => ({
  code,
  text: expect.stringContaining(text),
});

async function start(env) {
  running.push(await startServerProcess({ env }));
  return running.at(-1);
}

/** A server with one account, whose phone has synced a count and a photo. */
async function openShop(env) {
  const server = await start(env);
  const phone = await startPhone(server.url);
  running.push(phone);
  const { itemIds } = await stockShop(phone.workspace.db, shopItems(300), {
    counted: 5,
  });
  const edit = values => phone.write(updateItem, itemIds[0], values);
  await edit({ photoLocalPath: await phone.device.writePhoto(jpegOf('one')) });
  await phone.signUp(OWNER);
  return { server, phone, edit };
}

test('reset-password signs every device out, and prints a password that works', async () => {
  const env = {
    DATA_DIR: folder,
    DATABASE_URL: (await createPostgresDatabase()) ?? '',
  };
  const { server, phone } = await openShop(env);
  const [reset, ...refusals] = await Promise.all([
    stockCount(env, 'reset-password', OWNER.toUpperCase()),
    stockCount(env, 'reset-password', 'nobody@shop.example'),
    stockCount({ DATA_DIR: join(folder, 'typo') }, 'reset-password', OWNER),
    stockCount(env, 'reset-password'),
  ]);
  expect(refusals).toEqual([
    failure('No account has'),
    failure('Set DATA_DIR'),
    failure('needs EMAIL', 2),
  ]);
  await phone.sync();
  expect(phone.status.expired).toBe(true);
  await expect(phone.signIn(OWNER)).rejects.toThrow('wrongCredentials');
  await phone.manager.signIn({
    mode: 'signIn',
    email: OWNER,
    password: reset.text.split('\n').at(-1),
    serverUrl: server.url,
  });
  expect(phone.status.signedIn).toBe(true);
});

test('the documented SQLite backup finishes amid pushes, and restores the account', async () => {
  const { server, phone, edit } = await openShop({
    DATA_DIR: join(folder, 'data'),
  });
  const [, file, statement] = readFileSync('docs/server.md', 'utf8').match(
    /^sqlite3 (\S+) "(.+)"$/m,
  );
  const script = `const Database = require('better-sqlite3');
    process.chdir(process.argv[1]);
    new Database(process.argv[2]).exec(process.argv[3]);`;
  let result = null;
  runNode(['-e', script, folder, file, statement]).then(end => (result = end));
  for (let price = 1; !result; price++) {
    await edit({ price });
    await phone.sync();
    expect(phone.status.error).toBeNull();
  }
  expect(result).toEqual({ code: 0, text: '' });

  const restored = join(folder, 'restored');
  mkdirSync(restored);
  renameSync(join(folder, 'backup.db'), join(restored, 'stock-count.db'));
  const { items, ...rest } = await downloadAccount(server.url);
  const copy = await downloadAccount((await start({ DATA_DIR: restored })).url);
  expect(copy).toMatchObject({
    ...rest,
    items: items.map(({ id, name }) => ({ id, name })),
  });
});

if (process.env.TEST_POSTGRES_URL) {
  test('an empty PostgreSQL is refused until the data is copied, and then phones sync on', async () => {
    const { server, phone, edit } = await openShop({ DATA_DIR: folder });
    const env = {
      DATA_DIR: folder,
      DATABASE_URL: await createPostgresDatabase(),
      PORT: new URL(server.url).port,
    };
    const copy = () => stockCount(env, 'copy-to-postgres');
    const before = await downloadAccount(server.url);
    expect(await copy()).toEqual(failure('Stop the server first'));
    await server.stop();
    await expect(start(env)).rejects.toThrow('copy-to-postgres');
    expect(await copy()).toMatchObject({ code: 0 });
    expect(await copy()).toEqual(failure('already has accounts'));

    await start(env);
    expect(await downloadAccount(server.url)).toEqual(before);
    const syncedAt = Date.now() * 1000;
    await edit({ name: 'Moved' });
    await phone.sync();
    const sent = await visitStore({ databaseUrl: env.DATABASE_URL }, db =>
      db('records').where('syncedAt', '>=', syncedAt).pluck('body'),
    );
    expect(sent).toEqual([expect.stringContaining('Moved')]);
  });
}
