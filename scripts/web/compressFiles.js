import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesIn } from './filesIn.js';

const COMPRESSIBLE = /\.(html|js|wasm|wav)$/;
const ENCODERS = {
  br: promisify(brotliCompress),
  gz: bytes => promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION }),
};

/** Writes `x.br` and `x.gz` beside each `x`, for the server to send as they are. */
export function compressFiles(folder) {
  const compress = async name => {
    const bytes = await readFile(`${folder}/${name}`);
    for (const [suffix, encode] of Object.entries(ENCODERS)) {
      await writeFile(`${folder}/${name}.${suffix}`, await encode(bytes));
    }
  };
  return Promise.all(
    filesIn(folder)
      .filter(name => COMPRESSIBLE.test(name))
      .map(compress),
  );
}
