import { existsSync } from 'node:fs';
import { join } from 'node:path';
import staticFiles from '@fastify/static';

export const HASHED_NAME = /[-.][0-9a-f]{32}[.@]/;

// no-transform: the service worker refuses a file that a proxy has rewritten.
const FOR_GOOD = 'max-age=31536000, immutable, no-transform';
const UNTIL_CHANGED = 'no-cache, no-transform';

/** Serves the built app. Files named by their content's hash are cached for good, and no others. */
export async function webApp(app, { root }) {
  if (!existsSync(join(root, 'index.html'))) {
    throw new Error(`No built app in ${root}. Run "npm run build:web" first.`);
  }
  await app.register(staticFiles, {
    root,
    cacheControl: false,
    preCompressed: true,
    setHeaders(response, path) {
      response.setHeader('vary', 'accept-encoding');
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(path) ? FOR_GOOD : UNTIL_CHANGED,
      );
    },
  });
}
