import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { filesIn } from './filesIn.js';

const FOLDERS = ['public', 'scripts', 'src'];
const ROOT_FILE = /^\.env|\.(js|cjs|json)$/;

/** A hash of everything that the browser app is made from: its files and its build settings. */
export function fingerprintSources(root, env) {
  const paths = [
    ...readdirSync(root).filter(name => ROOT_FILE.test(name)),
    ...FOLDERS.flatMap(folder =>
      filesIn(`${root}/${folder}`).map(name => `${folder}/${name}`),
    ),
  ].filter(path => !path.endsWith('.test.js'));

  const hash = createHash('sha256').update(env.EXPO_PUBLIC_SERVER_URL ?? '');
  for (const path of paths) {
    hash.update(`\0${path}\0`).update(readFileSync(`${root}/${path}`));
  }
  return hash.digest('hex');
}
