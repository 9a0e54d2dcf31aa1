import JSZip from 'jszip';
import { numberRepeats } from './names.js';

/** A zip of `{ stem, bytes }` workbooks. They are deflated already, so it only stores them. */
export function writeArchive(workbooks, date) {
  const zip = new JSZip();
  const unique = numberRepeats();
  // A zip holds local time, and JSZip writes a date's UTC fields.
  const local = new Date(date.getTime() - date.getTimezoneOffset() * 60000);
  for (const { stem, bytes } of workbooks) {
    zip.file(`${unique(stem)}.xlsx`, bytes, { date: local });
  }
  return zip.generateAsync({ type: 'uint8array' });
}
