import { readdirSync, statSync } from 'node:fs';
import { sep } from 'node:path';

/** The files at any depth of a folder, relative to it, with forward slashes. */
export const filesIn = folder =>
  readdirSync(folder, { recursive: true })
    .map(name => name.replaceAll(sep, '/'))
    .filter(name => statSync(`${folder}/${name}`).isFile())
    .sort();
