import { fold, storable } from '../../rules/text.js';

const LONGEST_SHEET_NAME = 31;
const INVISIBLE = /[\s\p{Cc}\p{Bidi_Control}\ufffe\uffff]+/gu;
// `#` and `%` are legal on disk, but break the file:// address that the share sheet is given.
const NOT_IN_FILE_NAME = /[*?"<>|#%]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d) *\./i;
// Readers decode `_x0041_` in a sheet's name, and SheetJS does not escape it.
const NOT_IN_SHEET_NAME = /[*?[\]]|_(?=x[\da-f]{1,4}_)/gi;

const without = (illegal, name) =>
  storable(name)
    .replace(/[\\/:]/g, '-')
    .replace(illegal, ' ')
    .replace(INVISIBLE, ' ');

/** The phone's own calendar date, as `2027-01-06`. */
export function localDate(date) {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

/** A file name, less its extension, that Android, iOS, Windows and macOS all accept. */
export function fileStem(title, date) {
  const name = without(NOT_IN_FILE_NAME, title)
    .replace(/^[. ]+/, '')
    .replace(WINDOWS_DEVICE, '$1 ');
  return `${name.trim()} ${localDate(date)}`.trim();
}

/** The title as Excel accepts it for a sheet, or `fallback` when nothing of it is left. */
export function sheetName(title, fallback) {
  const name = without(NOT_IN_SHEET_NAME, title)
    .replace(/^[' ]+/, '')
    .slice(0, LONGEST_SHEET_NAME)
    .replace(/[\ud800-\udbff]$/, '')
    .replace(/[' ]+$/, '')
    // A straight apostrophe would need escaping in each reference to the sheet.
    .replaceAll("'", '’');
  return /^history$/i.test(name) ? `${name}_` : name || fallback;
}

/** Makes a function that numbers a name it has had before, whatever its case or accents. */
export function numberRepeats() {
  const taken = new Set();
  return wanted => {
    let name = wanted;
    for (let copy = 2; taken.has(fold(name)); copy++) {
      name = `${wanted} (${copy})`;
    }
    taken.add(fold(name));
    return name;
  };
}
