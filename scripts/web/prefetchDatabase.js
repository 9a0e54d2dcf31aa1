import { readFileSync, writeFileSync } from 'node:fs';
import { filesIn } from './filesIn.js';

const DATABASE_FILE = /\/(filePoolWorker-|worker-|wa-sqlite\.)[^/]+$/;

/**
 * The first screen waits for SQLite, whose files would each be asked for only once the one before
 * has run. This makes the page fetch them alongside the app's script.
 */
export function prefetchDatabase(folder) {
  const links = filesIn(folder)
    .filter(name => DATABASE_FILE.test(name))
    .map(name => `<link rel="prefetch" href="/${name}" />`);
  const page = `${folder}/index.html`;
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace('</head>', `${links.join('')}</head>`),
  );
}
