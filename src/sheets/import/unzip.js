import { crc32 } from '@exodus/bytes/crc.js';
import JSZip from 'jszip';
import { AppError } from '../../rules/AppError.js';
import { checkUnpackedSize } from './limits.js';

// SheetJS's own unzip checks neither sizes nor checksums, and can loop for ever on a damaged file.

/** JSZip reads sizes and checksums as signed numbers. */
const unsigned = (number = 0) => (number < 0 ? number + 2 ** 32 : number);

/** Stops at the size that the zip declares, so a false one cannot fill the memory. */
function inflate(entry) {
  const { uncompressedSize = 0, crc32: checksum } = entry._data;
  const bytes = new Uint8Array(uncompressedSize);
  let length = 0;
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    const fail = cause => reject(new AppError('fileDamaged', {}, { cause }));
    stream.on('error', fail);
    stream.on('data', chunk => {
      if (length + chunk.length > bytes.length) {
        stream.pause();
        fail();
        return;
      }
      bytes.set(chunk, length);
      length += chunk.length;
    });
    stream.on('end', () =>
      crc32(bytes) === unsigned(checksum) ? resolve(bytes) : fail(),
    );
    stream.resume();
  });
}

/** A workbook's XML parts, as a map from path to bytes. Pictures stay packed. */
export async function unzipWorkbook(bytes) {
  const zip = await JSZip.loadAsync(bytes).catch(cause => {
    const code = /encrypted/i.test(cause.message)
      ? 'fileProtected'
      : 'fileDamaged';
    throw new AppError(code, {}, { cause });
  });
  const entries = zip.filter((_, entry) => !entry.dir);
  if (!entries.some(({ name }) => /^\/?xl[\\/]workbook\d*\.xml$/i.test(name))) {
    throw new AppError('fileKind');
  }
  // JSZip has no public way to give sizes before inflating.
  const sizes = entries.map(entry => unsigned(entry._data.uncompressedSize));
  checkUnpackedSize(sizes.reduce((sum, size) => sum + size, 0));
  const parts = new Map();
  for (const entry of entries) {
    if (/\.(xml|rels)$/i.test(entry.name)) {
      parts.set(entry.name.replaceAll('\\', '/'), await inflate(entry));
    }
  }
  return parts;
}
