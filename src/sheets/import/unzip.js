import { unzipSync } from 'fflate';
import JSZip from 'jszip';
import { AppError } from '../../rules/AppError.js';
import { checkUnpackedSize } from './limits.js';

// SheetJS's own unzip checks neither sizes nor checksums, and can loop for ever on a damaged file.
// JSZip checks checksums, and fflate gives sizes without inflating. Neither does both.

/** The unpacked size that the zip's directory declares. */
function declaredSize(bytes) {
  let size = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  return size;
}

/** Gives the stretch of `room` that it fills. A false size cannot make it fill more. */
function inflateInto(room, entry) {
  let length = 0;
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    stream.on('error', reject);
    stream.on('data', chunk => {
      if (length + chunk.length > room.length) {
        stream.pause();
        reject(new AppError('fileDamaged'));
        return;
      }
      room.set(chunk, length);
      length += chunk.length;
    });
    stream.on('end', () => resolve(room.subarray(0, length)));
    stream.resume();
  });
}

async function readParts(bytes) {
  const zip = await JSZip.loadAsync(bytes);
  const entries = zip.filter((_, entry) => !entry.dir);
  if (!entries.some(({ name }) => /^\/?xl[\\/]workbook\d*\.xml$/i.test(name))) {
    throw new AppError('fileKind');
  }
  const size = declaredSize(bytes);
  checkUnpackedSize(size);
  let room = new Uint8Array(size);
  const parts = new Map();
  for (const entry of entries) {
    const part = await inflateInto(room, entry);
    room = room.subarray(part.length);
    if (/\.(xml|rels)$/i.test(entry.name)) {
      parts.set(entry.name.replaceAll('\\', '/'), part);
    }
  }
  // This inflates with no bound, so it waits until the sizes are known to be true.
  await JSZip.loadAsync(bytes, { checkCRC32: true });
  return parts;
}

/** A workbook's XML parts, as a map from path to bytes. */
export function unzipWorkbook(bytes) {
  return readParts(bytes).catch(cause => {
    const code = /encrypted/i.test(cause.message)
      ? 'fileProtected'
      : 'fileDamaged';
    throw cause instanceof AppError ? cause : new AppError(code, {}, { cause });
  });
}
