import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { generateSW } from 'workbox-build';
import { HASHED_NAME } from '../../server/webApp.js';

const LARGEST_FILE_BYTES = 20 * 1024 * 1024;

const integrityOf = path =>
  `sha256-${createHash('sha256').update(readFileSync(path)).digest('base64')}`;

/** Writes `sw.js`, which keeps every file of the build and answers for nothing else. */
export async function writeServiceWorker(folder) {
  // A server updated during the download would otherwise leave a mix of two releases.
  const withIntegrity = entries => ({
    manifest: entries.map(entry => ({
      ...entry,
      integrity: integrityOf(`${folder}/${entry.url}`),
    })),
  });
  const { warnings } = await generateSW({
    swDest: `${folder}/sw.js`,
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Replaces the default, which leaves out assets/node_modules and so SQLite and the decoder.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    // The page has just fetched these, so they are copied from the browser's cache.
    dontCacheBustURLsMatching: HASHED_NAME,
    manifestTransforms: [withIntegrity],
    ignoreURLParametersMatching: [/./],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length) {
    throw new Error(warnings.join('\n'));
  }
}
