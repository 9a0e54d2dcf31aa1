import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { NOT_CALCULATED_TEXT } from './cells.js';

// What is done to a workbook's XML before SheetJS reads it. Each character here is one byte.
// `includes` goes before the slower patterns, since most workbooks have nothing for them.

export const SHEET_PART = /worksheets\/[^/]+\.xml$/i;

const CHARACTER_REFERENCE = /&#(x[\da-f]{1,6}|\d{1,7});/gi;
const ESCAPE = /_x([\da-f]{4})_/gi;
const FORMULA_WITHOUT_RESULT =
  /<c ([^<>]*)><f\b[^<>]*(?:\/>|>[^<]*<\/f>)(?:<v ?\/>|<v><\/v>)?<\/c>/g;
const SHARED_STRING_CELL = /\bt=["']s["'][^<>]*>\s*<[^<>]*>\s*(\d+)/g;
// SheetJS reads no further than plain text that comes before a formatted run.
const PLAIN_BEFORE_RUN =
  /<((?:\w+:)?)(?:si|is)>(?=\s*<\1t\b[^<>]*(?:\/>|>[^<]*<\/\1t>)\s*<\1r>)/g;
// Only those that give their own place: the others are counted to find what comes next.
const BLANK_CELL =
  /<(?:\w+:)?c r=[^<>]*(?:\/>|><\/(?:\w+:)?c>)(?!<(?:\w+:)?c(?:>| [^r]))/g;
const BLANK_ROW = /<(?:\w+:)?row r=[^<>]*(?:\/>|>\s*<\/(?:\w+:)?row>)\s*/g;

function asUtf8(reference, digits) {
  const point = Number(`0${digits}`);
  return point < 0x80
    ? reference
    : isomorphicDecode(utf8fromStringLoose(String.fromCodePoint(point)));
}

// SheetJS folds CR LF into LF, which would change a QR code. A NUL between the two stops that,
// and is dropped with every other NUL as the cell is read.
const keepReturn = (escape, code) =>
  code.toUpperCase() === '000D' ? `${escape}_x0000_` : escape;

function markNotCalculated(cell, attributes) {
  return /\bt="str"/.test(attributes)
    ? cell
    : `<c ${attributes.replace(/\bt="\w+"/, '')} t="e"><v>${NOT_CALCULATED_TEXT}</v></c>`;
}

const withWholeRuns = xml =>
  xml.includes('r>') ? xml.replace(PLAIN_BEFORE_RUN, '$&<$1r></$1r>') : xml;

/**
 * Rewrites what SheetJS would misread in silence: `&#128512;`, CR LF, a formula with no result, and
 * a cell that is partly formatted.
 */
function repairXml(xml) {
  const repaired = xml
    .replace(CHARACTER_REFERENCE, asUtf8)
    .replace(ESCAPE, keepReturn);
  return withWholeRuns(
    xml.includes('<f')
      ? repaired.replace(FORMULA_WITHOUT_RESULT, markNotCalculated)
      : repaired,
  );
}

const withoutBlanks = xml =>
  xml.includes('/>') || xml.includes('"></')
    ? xml.replace(BLANK_CELL, '').replace(BLANK_ROW, '')
    : xml;

/**
 * Gathers a part's chunks of bytes into the text for SheetJS. A sheet's blank rows are dropped as
 * they arrive: formatting whole columns can leave a million of them.
 */
export function xmlCollector(path) {
  const keep = SHEET_PART.test(path) ? withoutBlanks : xml => xml;
  const kept = [];
  let lastRow = '';
  return {
    take(chunk) {
      const xml = lastRow + isomorphicDecode(chunk);
      const start = xml.lastIndexOf('<', xml.lastIndexOf('row r='));
      const cut = start > 0 ? start : xml.length;
      kept.push(keep(xml.slice(0, cut)));
      lastRow = xml.slice(cut);
    },
    text: () => repairXml(kept.join('') + keep(lastRow)),
  };
}

/** Counts a sheet's filled rows without parsing it, and cuts it off after the first `keep`. */
export function surveySheet(xml, keep) {
  const value = /[^>]<\/(?:\w+:)?[vt]>/g;
  const rowEnd = /<\/(?:\w+:)?row>/g;
  let filledRows = 0;
  let cut = 0;
  while (value.test(xml)) {
    rowEnd.lastIndex = value.lastIndex;
    if (!rowEnd.test(xml)) {
      break;
    }
    value.lastIndex = rowEnd.lastIndex;
    filledRows += 1;
    cut = filledRows <= keep ? rowEnd.lastIndex : cut;
  }
  const dataEnd = xml.search(/<\/(?:\w+:)?sheetData>/);
  const start =
    filledRows > keep ? xml.slice(0, cut) + xml.slice(dataEnd) : xml;
  return { filledRows, start };
}

/** The shared strings, cut off after the last one that these sheets use. */
export function stringsUsedBy(sheets, xml) {
  let last = 0;
  for (const sheet of sheets) {
    for (const [, index] of sheet.matchAll(SHARED_STRING_CELL)) {
      last = Math.max(last, Number(index));
    }
  }
  const stringEnd = /<\/(?:\w+:)?si>/g;
  for (let index = 0; index <= last; index++) {
    if (!stringEnd.test(xml)) {
      return xml;
    }
  }
  return xml.slice(0, stringEnd.lastIndex) + xml.slice(xml.lastIndexOf('</'));
}
