import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Fastify from 'fastify';
import { webApp } from './webApp.js';

let root;
beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'stock-count-'));
});
afterEach(() => rmSync(root, { recursive: true }));

test('the page is checked at each visit, and hashed files are cached with their type', async () => {
  const wasm = `sqlite.${'a'.repeat(32)}.wasm`;
  writeFileSync(join(root, 'index.html'), '');
  writeFileSync(join(root, wasm), '');
  const app = Fastify().register(webApp, { root });
  expect((await app.inject('/')).headers['cache-control']).toBe('no-cache');
  expect((await app.inject(`/${wasm}`)).headers).toMatchObject({
    'content-type': 'application/wasm',
    'cache-control': 'max-age=31536000, immutable',
  });
});

test('a missing build is reported with the command that makes it', async () => {
  await expect(Fastify().register(webApp, { root }).ready()).rejects.toThrow(
    'npm run build:web',
  );
});
