import JSZip from 'jszip';
import { numberRepeats } from './names.js';
import { workbookParts } from './workbookParts.js';

/** The last of zlib's fast levels. Its default takes twice as long. */
const DEFLATE_LEVEL = 3;

function zipOf(files, date) {
  const zip = new JSZip();
  // A zip holds local time, and JSZip writes a date's UTC fields.
  const local = new Date(date.getTime() - date.getTimezoneOffset() * 60000);
  for (const { path, bytes } of files) {
    zip.file(path, bytes, { date: local, createFolders: false });
  }
  return zip;
}

/** An .xlsx file for the archive. JSZip's deflate is slower than SheetJS's, and leaves under half. */
export function writeSmallWorkbook(content, t) {
  return zipOf(workbookParts(content, t), new Date()).generateAsync({
    type: 'uint8array',
    compression: 'DEFLATE',
    compressionOptions: { level: DEFLATE_LEVEL },
  });
}

/** A zip of `{ stem, bytes }` workbooks. They are deflated already, so it only stores them. */
export function writeArchive(workbooks, date) {
  const unique = numberRepeats();
  const files = workbooks.map(({ stem, bytes }) => ({
    path: `${unique(stem)}.xlsx`,
    bytes,
  }));
  return zipOf(files, date).generateAsync({ type: 'uint8array' });
}
