import { CFB } from 'xlsx';
import { workbookParts } from './workbookParts.js';

/** Deflating is slow in JavaScript, and a smaller file is easy to send as it is. */
const DEFLATE_OVER_BYTES = 5000000;
/** What the zip adds for a part: two headers, each with the path. */
const ENTRY_BYTES = 200;

/** The bytes of an .xlsx file. The arguments are those of `workbookParts`. */
export function writeWorkbook(content, t) {
  const zip = CFB.utils.cfb_new();
  let size = 0;
  for (const { path, bytes } of workbookParts(content, t)) {
    // Unless told that the path is new, CFB sorts all its entries again for each one.
    CFB.utils.cfb_add(zip, path, bytes, { unsafe: true });
    size += bytes.length + ENTRY_BYTES;
  }
  const compression = size > DEFLATE_OVER_BYTES;
  return CFB.write(zip, { fileType: 'zip', type: 'array', compression });
}
