import JSZip from 'jszip';
import { joinBytes } from './joinBytes.js';
import { numberRepeats } from './names.js';
import { splitReporter } from '../../rules/progress.js';

/** As quick as level 1 on a sheet's XML, and 5% smaller. */
const DEFLATE_LEVEL = 2;

function zipOf(files, date) {
  const zip = new JSZip();
  // A zip holds local time, and JSZip writes a date's UTC fields.
  const local = new Date(date.getTime() - date.getTimezoneOffset() * 60000);
  for (const [path, bytes] of files) {
    zip.file(path, bytes, { date: local, createFolders: false });
  }
  return zip;
}

/** Collects a JSZip stream, holding it still after each piece until `report` has resolved. */
async function collect(stream, report) {
  const pieces = [];
  let fraction;
  let hasEnded = false;
  let onPiece;
  const end = new Promise((resolve, reject) => {
    stream.on('error', reject).on('end', () => {
      hasEnded = true;
      resolve();
    });
  });
  stream.on('data', (piece, { percent }) => {
    stream.pause();
    pieces.push(piece);
    fraction = percent / 100;
    onPiece();
  });
  while (!hasEnded) {
    const nextPiece = new Promise(resolve => (onPiece = resolve));
    stream.resume();
    await Promise.race([nextPiece, end]);
    await report(fraction);
  }
  return joinBytes(pieces);
}

/** An .xlsx file from its `parts`, which map each path to its bytes. */
export function deflateParts(parts, report) {
  const stream = zipOf(parts, new Date()).generateInternalStream({
    type: 'uint8array',
    compression: 'DEFLATE',
    compressionOptions: { level: DEFLATE_LEVEL },
    // Otherwise nothing comes out, and so nothing pauses, until a whole part is deflated.
    streamFiles: true,
  });
  // JSZip's progress gives each part an equal share, though two hold nearly all the bytes.
  const reports = splitReporter(
    report,
    Array.from(parts.values(), bytes => bytes.length),
  );
  return collect(stream, fraction => {
    const partsDone = fraction * parts.size;
    const part = Math.min(Math.floor(partsDone), parts.size - 1);
    return reports[part](partsDone - part);
  });
}

/** A zip of `{ stem, bytes }` workbooks. They are deflated already, so it only stores them. */
export function writeArchive(workbooks, date, report) {
  const unique = numberRepeats();
  const files = workbooks.map(({ stem, bytes }) => [
    `${unique(stem)}.xlsx`,
    bytes,
  ]);
  const stream = zipOf(files, date).generateInternalStream({
    type: 'uint8array',
  });
  return collect(stream, report);
}
