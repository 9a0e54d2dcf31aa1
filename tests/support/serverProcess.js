import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export function addressPrintedBy(child) {
  return new Promise((resolve, reject) => {
    let output = '';
    child.stdout.on('data', text => {
      output += text;
      const [, url] = output.match(/(http:\S+)\n/) ?? [];
      if (url) {
        resolve(url);
      }
    });
    child.stderr.on('data', text => (output += text));
    child.once('close', () => reject(new Error(output)));
  });
}

/**
 * The real server as a child process on a free loopback port, run from the package at `root`. Its data
 * is in a temporary folder unless `env` says where. Returns `{ url, stop(signal) }`.
 */
export async function startServerProcess({
  web = false,
  env = {},
  root = '.',
} = {}) {
  const scratch = mkdtempSync(join(tmpdir(), 'stock-count-'));
  const child = spawn(
    process.execPath,
    ['server/main.js', ...(web ? ['--web'] : [])],
    {
      cwd: root,
      env: {
        PORT: '0',
        DATA_DIR: scratch,
        SIGN_INS_PER_MINUTE: '10000',
        RESERVE_MB: '0',
        ...env,
      },
    },
  );
  const ended = once(child, 'close').then(() =>
    rmSync(scratch, { recursive: true }),
  );
  return {
    url: await addressPrintedBy(child),
    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return ended;
    },
  };
}
