// Builds the browser app into dist/, unless it was built from these same sources and settings.
import { execSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { compressFiles } from './web/compressFiles.js';
import { fingerprintSources } from './web/fingerprintSources.js';
import { prefetchDatabase } from './web/prefetchDatabase.js';

const OUTPUT = 'dist';
const STAMP = `${OUTPUT}/.sources`;

async function build() {
  const sources = fingerprintSources('.', process.env);
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) {
    return;
  }
  rmSync(STAMP, { force: true });
  execSync('npx --no -- expo export --platform web', {
    // Progress goes to stderr, so that commands whose output is data can build first.
    stdio: ['ignore', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  prefetchDatabase(OUTPUT);
  // Imported late, since an install of the server alone has no Workbox.
  const { writeServiceWorker } = await import('./web/writeServiceWorker.js');
  await writeServiceWorker(OUTPUT);
  await compressFiles(OUTPUT);
  writeFileSync(STAMP, sources);
}

// `npm ci --omit=dev` installs the server alone, and still runs this as the `prepare` script.
const isServerInstall =
  ['ci', 'install'].includes(process.env.npm_command) &&
  !existsSync('node_modules/expo');

if (!process.env.SKIP_WEB_BUILD && !isServerInstall) {
  await build();
}
