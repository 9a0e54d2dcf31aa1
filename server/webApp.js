import { existsSync } from 'node:fs';
import { join } from 'node:path';
import staticFiles from '@fastify/static';

const HASHED_NAME = /[-.][0-9a-f]{32}[.@]/;

/** Serves the built app. Files named by their content's hash are cached for good, and no others. */
export async function webApp(app, { root }) {
  if (!existsSync(join(root, 'index.html'))) {
    throw new Error(`No built app in ${root}. Run "npm run build:web" first.`);
  }
  await app.register(staticFiles, {
    root,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  });
}
