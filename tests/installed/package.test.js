// Installs `npm pack`'s tarball in an empty folder, with no lockfile, and uses it. Needs the registry.
import assert from 'node:assert/strict';
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { openShop } from '../browser/support/shop.js';
import {
  HAMMER,
  generate,
  startCount,
  stockCatalogue,
} from '../browser/support/steps.js';
import { addressPrintedBy } from '../support/serverProcess.js';

const SQLITE_BINARY =
  'node_modules/better-sqlite3/build/Release/better_sqlite3.node';

const folder = mkdtempSync(join(tmpdir(), 'stock-count-installed-'));
const command = join(folder, 'node_modules/.bin/stock-count');
const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, stdio: 'pipe' });

before(() => {
  npm('.', 'pack', '--pack-destination', folder);
  const [tarball] = readdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--engine-strict', '--ignore-scripts', `./${tarball}`);
  // Its install script would compile SQLite for minutes wherever no binary can be downloaded.
  cpSync(SQLITE_BINARY, join(folder, SQLITE_BINARY));
});

after(() => rmSync(folder, { recursive: true }));

async function startServer() {
  const env = { PATH: process.env.PATH, PORT: '0' };
  const child = spawn(command, { cwd: folder, env });
  const ended = once(child, 'close');
  return {
    url: await addressPrintedBy(child),
    stop: () => child.kill() && ended,
  };
}

test('none of the phone app’s tools are installed with it', () => {
  const names = readdirSync(join(folder, 'node_modules'));
  assert.deepEqual(
    names.filter(name => /^@?(react|expo|metro|babel)/.test(name)),
    [],
  );
});

test('an argument that it does not know is refused, with the settings that it has', () => {
  const { status, stderr } = spawnSync(command, ['--port', '3000']);
  assert.equal(status, 2);
  assert.match(String(stderr), /"--port"[^]*PORT/);
});

test('a count is scanned, exported and synced, and the data is outside node_modules', async context => {
  const film = [{ code: HAMMER, ms: 1000 }];
  const shop = await openShop(context, { film, startServer });
  const user = await shop.newDevice({ online: true });
  await stockCatalogue(user);
  await startCount(user);
  await user.tap('Scan');
  await user.tap('+10');
  await user.sees('1 product · 10 units');
  await user.page.reload();

  await user.tap('Inventories', 'tab');
  await user.tapText('Bodega enero');
  await user.tap('Export');
  assert.deepEqual((await generate(user)).slice(1), [
    ['Martillo 16oz', 'FER-0012', HAMMER, 8990, 10, 89900],
  ]);
  await user.page.reload();

  await user.tap('Settings', 'tab');
  await user.tap('Create account');
  await user.type('E-mail', 'ana@example.com');
  await user.type('Password', 'una clave larga');
  await user.tap('Create account');
  await user.sees(/^Synced$/);
  assert.ok(existsSync(join(folder, 'data/stock-count.db')));
});
