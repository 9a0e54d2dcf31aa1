import { unzipSync } from 'fflate';
import JSZip from 'jszip';
import { AppError } from '../../rules/AppError.js';
import { letScreenPaint } from '../../rules/progress.js';
import { checkUnpackedSize } from './limits.js';
import { xmlCollector } from './sheetXml.js';
import { refusalFor } from './workbooks.js';

// SheetJS's own unzip checks neither sizes nor checksums, and can loop for ever on a damaged file.
// JSZip checks checksums, and fflate gives sizes without inflating. Neither does both.

const BYTES_BETWEEN_PAINTS = 2000000;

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

/** Hands over an entry in chunks, and resolves to its size. A false size cannot take it past `room`. */
function inflate(entry, room, take) {
  let length = 0;
  let painted = 0;
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    stream.on('error', reject);
    stream.on('data', chunk => {
      length += chunk.length;
      if (length > room) {
        stream.pause();
        reject(new AppError('fileDamaged'));
        return;
      }
      take?.(chunk);
      if (length - painted > BYTES_BETWEEN_PAINTS) {
        painted = length;
        stream.pause();
        letScreenPaint().then(() => length <= room && stream.resume());
      }
    });
    stream.on('end', () => resolve(length));
    stream.resume();
  });
}

async function readParts(bytes) {
  const zip = await JSZip.loadAsync(bytes);
  const entries = zip.filter((_, entry) => !entry.dir);
  if (!entries.some(({ name }) => /^\/?xl[\\/]workbook\d*\.xml$/i.test(name))) {
    throw new AppError('fileKind');
  }
  let room = declaredSize(bytes);
  checkUnpackedSize(room);
  const parts = new Map();
  for (const entry of entries) {
    const path = entry.name.replaceAll('\\', '/');
    const xml = /\.(xml|rels)$/i.test(path) ? xmlCollector(path) : null;
    room -= await inflate(entry, room, xml?.take);
    if (xml) {
      parts.set(path, xml.text());
    }
  }
  // This inflates with no bound, so it waits until the sizes are known to be true.
  await JSZip.loadAsync(bytes, { checkCRC32: true });
  return parts;
}

/** A workbook's XML parts, as a map from path to text with one character for each byte. */
export const unzipWorkbook = bytes =>
  readParts(bytes).catch(cause => {
    throw refusalFor(cause);
  });
