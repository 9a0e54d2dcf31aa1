// The last release's own code, from git's history, for tests that run it beside today's.
// It runs on today's node_modules.
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  renameSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import { startServerProcess } from './serverProcess.js';

const COMMIT = '791195d';
const KEPT_BUILD = `node_modules/.cache/stock-count/${COMMIT}`;

/** Unpacks version 1.0.0 into a temporary folder. Returns `{ root, remove }`. */
export function unpackRelease() {
  const root = mkdtempSync(`${tmpdir()}/stock-count-release-`);
  execFileSync('git', ['archive', `--output=${root}/source.tar`, COMMIT]);
  execFileSync('tar', ['-xf', 'source.tar'], { cwd: root });
  symlinkSync(resolve('node_modules'), `${root}/node_modules`, 'junction');
  return { root, remove: () => rmSync(root, { recursive: true }) };
}

/** The same, with its browser app. That takes minutes to build, so it is kept for the next run. */
export function buildRelease() {
  const release = unpackRelease();
  const dist = `${release.root}/dist`;
  if (existsSync(KEPT_BUILD)) {
    cpSync(KEPT_BUILD, dist, { recursive: true });
  } else {
    execFileSync(process.execPath, ['scripts/buildWeb.js'], {
      cwd: release.root,
      env: { ...process.env, EXPO_PUBLIC_SERVER_URL: '' },
      stdio: 'pipe',
    });
    cpSync(dist, `${KEPT_BUILD}.part`, { recursive: true });
    renameSync(`${KEPT_BUILD}.part`, KEPT_BUILD);
  }
  return release;
}

/** The release's server. `update` puts today's in its place, on the same port and data. */
export async function startReleasedServer({ root }, { web, databaseUrl }) {
  const env = {
    DATA_DIR: mkdtempSync(`${root}/data-`),
    DATABASE_URL: databaseUrl ?? '',
  };
  let server = await startServerProcess({ web, root, env });
  const { url } = server;
  return {
    url,
    stop: () => server.stop(),
    async update() {
      await server.stop();
      server = await startServerProcess({
        web,
        env: { ...env, PORT: new URL(url).port },
      });
    },
  };
}
