// Builds the browser app into dist/, unless it is newer than everything that it is made from.
import { execSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { modifiedAt } from './modifiedAt.js';

const filesIn = folder =>
  readdirSync(folder, { recursive: true }).map(name => `${folder}/${name}`);
const sources = [
  'App.js',
  'app.json',
  'index.js',
  'metro.config.cjs',
  'package-lock.json',
  ...filesIn('public'),
  ...filesIn('src'),
];

// `npm ci --omit=dev` installs the server alone, and still runs this as the `prepare` script.
const isServerInstall =
  ['ci', 'install'].includes(process.env.npm_command) &&
  !existsSync('node_modules/expo');

const built = modifiedAt('dist/index.html');
if (
  !process.env.SKIP_WEB_BUILD &&
  !isServerInstall &&
  sources.some(path => modifiedAt(path) > built)
) {
  execSync('npx --no -- expo export --platform web', {
    // Progress goes to stderr, so that commands whose output is data can build first.
    stdio: ['ignore', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
