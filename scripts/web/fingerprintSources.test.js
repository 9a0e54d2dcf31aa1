import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { fingerprintSources } from './fingerprintSources.js';

const SERVER = { EXPO_PUBLIC_SERVER_URL: 'https://stock.example.com' };

test('a build is out of date after any change of a source or of the server’s address', () => {
  const root = mkdtempSync(`${tmpdir()}/stock-count-`);
  for (const folder of ['public', 'scripts', 'src']) {
    mkdirSync(`${root}/${folder}`);
    writeFileSync(`${root}/${folder}/a.js`, '1');
  }
  const seen = new Set([fingerprintSources(root, {})]);
  const isNew = (env = {}) =>
    seen.size < seen.add(fingerprintSources(root, env)).size;

  writeFileSync(`${root}/src/a.test.js`, '1');
  expect(isNew()).toBe(false);
  expect(isNew(SERVER)).toBe(true);
  writeFileSync(
    `${root}/.env.local`,
    'EXPO_PUBLIC_SERVER_URL=https://a.example',
  );
  expect(isNew()).toBe(true);
  writeFileSync(`${root}/src/a.js`, '2');
  expect(isNew()).toBe(true);
  rmSync(`${root}/public/a.js`);
  expect(isNew()).toBe(true);
  rmSync(root, { recursive: true });
});

test('Metro does not reuse code that was compiled for another server', () => {
  const cacheVersion = env =>
    execFileSync(
      process.execPath,
      ['--print', 'require("./metro.config.cjs").cacheVersion'],
      { env, encoding: 'utf8' },
    );
  expect(cacheVersion(SERVER)).not.toBe(cacheVersion({}));
});
