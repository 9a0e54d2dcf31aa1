import { statSync } from 'node:fs';

/** When a file last changed, or 0 if it is missing. */
export const modifiedAt = path =>
  statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
