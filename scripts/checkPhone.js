// Runs the steps of a phone build that need no SDK: autolinking, codegen, bundling, Hermes and loading.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { registeredApps } from './loadPhoneBundle.js';

/** The component that both native projects start. */
const APP_NAME = 'main';
const ANDROID_ONLY = 'react-native-vision-camera-barcode-scanner';
const BROWSER_ONLY = /\.web\.js$|node_modules\/(react-native-web|zxing-wasm)\//;
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);
const root = process.cwd();
const output = fs.mkdtempSync(path.join(os.tmpdir(), 'stock-count-check-'));

const readJson = file => JSON.parse(fs.readFileSync(file, 'utf8'));
const folderOf = name => path.join(root, 'node_modules', name);
const megabytes = file => `${(fs.statSync(file).size / 1e6).toFixed(1)} MB`;

function run(program, args) {
  return execFileSync(program, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

const runNode = (script, ...args) => run(process.execPath, [script, ...args]);

function autolinking(command, platform) {
  const script = require.resolve('expo/bin/autolinking');
  return JSON.parse(runNode(script, command, '--json', '--platform', platform));
}

/** The dependencies that have native code for the platform. */
function nativeDependencies(platform) {
  const { devDependencies } = readJson(path.join(root, 'package.json'));
  return Object.keys(devDependencies).filter(
    name =>
      // Its `android` folder holds a Jest preset.
      name !== 'jest-expo' &&
      fs.existsSync(path.join(folderOf(name), 'android')) &&
      (platform === 'android' || name !== ANDROID_ONLY),
  );
}

function checkLinking(platform) {
  const linked = new Set([
    ...Object.keys(autolinking('react-native-config', platform).dependencies),
    ...autolinking(
      'resolve',
      platform === 'ios' ? 'apple' : platform,
    ).modules.map(module => module.packageName),
  ]);
  const unlinked = nativeDependencies(platform).filter(
    name => !linked.has(name),
  );
  assert.deepEqual(unlinked, [], `Not linked on ${platform}: ${unlinked}`);
  assert.equal(
    linked.has(ANDROID_ONLY),
    platform === 'android',
    `${ANDROID_ONLY} must be linked on Android only`,
  );
  return `${linked.size} native packages`;
}

function checkCodegen(platform) {
  const folder = path.join(output, `codegen-${platform}`);
  runNode(
    path.join(
      folderOf('react-native'),
      'scripts/generate-codegen-artifacts.js',
    ),
    ...['--path', root, '--targetPlatform', platform],
    ...['--outputPath', folder, '--forceOutputPath'],
  );
  const headers = fs
    .readdirSync(folder, { recursive: true })
    .filter(name => name.endsWith('.h'));
  assert.ok(headers.length > 0, `Codegen wrote nothing for ${platform}`);
  return `${headers.length} headers`;
}

const bundlePath = platform => path.join(output, `${platform}.js`);

function checkBundle(platform) {
  const bundle = bundlePath(platform);
  runNode(
    require.resolve('expo/bin/cli'),
    'export:embed',
    ...['--platform', platform, '--dev', 'false', '--entry-file', 'index.js'],
    ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
    ...['--assets-dest', path.join(output, `assets-${platform}`)],
  );
  const sources = readJson(`${bundle}.map`).sources.map(source =>
    source.replaceAll('\\', '/'),
  );
  const misplaced = sources.filter(
    source =>
      BROWSER_ONLY.test(source) ||
      (platform === 'ios' && source.includes(ANDROID_ONLY)),
  );
  assert.deepEqual(misplaced, [], `In the ${platform} bundle: ${misplaced}`);
  assert.ok(
    sources.some(source => source.endsWith(`useCodeOutput.${platform}.js`)),
    `The ${platform} bundle lacks its code reader`,
  );
  return `${sources.length} modules`;
}

function checkHermes(platform) {
  const bytecode = path.join(output, `${platform}.hbc`);
  run(
    path.join(
      folderOf('hermes-compiler'),
      'hermesc',
      HERMESC[process.platform],
    ),
    ['-O', '-w', '-emit-binary', '-out', bytecode, bundlePath(platform)],
  );
  return `${megabytes(bytecode)} of bytecode`;
}

function checkLoading(platform) {
  assert.ok(
    registeredApps(bundlePath(platform)).includes(APP_NAME),
    `The ${platform} bundle does not register "${APP_NAME}"`,
  );
  return `registers "${APP_NAME}"`;
}

const CHECKS = {
  autolinking: checkLinking,
  codegen: checkCodegen,
  bundle: checkBundle,
  hermesc: checkHermes,
  loading: checkLoading,
};

try {
  for (const platform of ['android', 'ios']) {
    for (const [name, check] of Object.entries(CHECKS)) {
      console.log(`${platform} ${name}: ${check(platform)}`);
    }
  }
} catch (error) {
  console.error([error.stdout, error.stack].filter(Boolean).join('\n'));
  process.exitCode = 1;
} finally {
  fs.rmSync(output, { recursive: true, force: true });
}
