import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { compressFiles } from '../scripts/web/compressFiles.js';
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
  expect((await app.inject('/')).headers['cache-control']).toMatch('no-cache');
  expect((await app.inject(`/${wasm}`)).headers).toMatchObject({
    'content-type': 'application/wasm',
    'cache-control': expect.stringContaining('max-age=31536000, immutable'),
  });
});

test.each([
  ['gzip, deflate, br, zstd', 'br', brotliDecompressSync],
  ['gzip, deflate', 'gzip', gunzipSync],
  ['identity', undefined, bytes => bytes],
])('a browser that accepts %s is sent %s', async (accepted, sent, decode) => {
  const script = 'count();'.repeat(100);
  writeFileSync(join(root, 'index.html'), '');
  writeFileSync(join(root, 'app.js'), script);
  await compressFiles(root);
  const { headers, rawPayload } = await Fastify()
    .register(webApp, { root })
    .inject({ url: '/app.js', headers: { 'accept-encoding': accepted } });
  expect(headers['content-encoding']).toBe(sent);
  expect(headers['content-type']).toMatch('javascript');
  expect(headers.vary).toBe('accept-encoding');
  expect(String(decode(rawPayload))).toBe(script);
});

test('a missing build is reported with the command that makes it', async () => {
  await expect(Fastify().register(webApp, { root }).ready()).rejects.toThrow(
    'npm run build:web',
  );
});
