import {
  isomorphicDecode,
  isomorphicEncode,
} from '@exodus/bytes/encoding-lite.js';

// SheetJS's free edition writes no fonts, alignment, frozen panes or page setup.
// They are added here, to the XML that it wrote.

/** A sheet's settings and header row lie within this many bytes of its ends. */
const EDGE = 4096;

const BOLD_FONT =
  '<font><b/><sz val="12"/><color theme="1"/><name val="Calibri"/><family val="2"/><scheme val="minor"/></font>';
const FROZEN_HEADER =
  '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/><selection pane="bottomLeft"/>';
const FIT_TO_PAGE = '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>';
const RULED_ONE_PAGE_WIDE =
  '<printOptions gridLines="1"/><pageSetup fitToHeight="0"/>';
const WINDOW = '<bookViews><workbookView/></bookViews>';

const boldStyle = alignment =>
  `<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1" applyAlignment="1"><alignment ${alignment}/></xf>`;
const ADDED_STYLES = [
  boldStyle('horizontal="left"'),
  // The indent keeps a header clear of its filter button.
  boldStyle('horizontal="right" indent="2"'),
];

/** Rewrites a part, or one stretch of it, so that megabytes of rows are never turned into text. */
function edit(parts, path, change, { start = 0, end = Infinity } = {}) {
  const bytes = parts.get(path);
  const before = bytes.subarray(0, start);
  const changed = isomorphicEncode(
    change(isomorphicDecode(bytes.subarray(start, end))),
  );
  const after = bytes.subarray(end);
  const joined = new Uint8Array(before.length + changed.length + after.length);
  joined.set(before);
  joined.set(changed, before.length);
  joined.set(after, before.length + changed.length);
  parts.set(path, joined);
}

/** Returns the numbers of the styles that it adds. */
function addStyles(parts) {
  let first;
  edit(parts, 'xl/styles.xml', xml => {
    first = Number(xml.match(/<cellXfs count="(\d+)"/)[1]);
    return xml
      .replace('<fonts count="1"', '<fonts count="2"')
      .replace('</fonts>', `${BOLD_FONT}$&`)
      .replace(/(<cellXfs count=)"\d+"/, `$1"${first + ADDED_STYLES.length}"`)
      .replace('</cellXfs>', `${ADDED_STYLES.join('')}$&`);
  });
  return { bold: first, boldRight: first + 1 };
}

function layOutTable(parts, styles, alignsRight) {
  let column = 0;
  const headerStyle = () =>
    alignsRight[column++] ? styles.boldRight : styles.bold;
  const path = 'xl/worksheets/sheet1.xml';
  const changeStart = xml =>
    xml
      .replace('<dimension', `${FIT_TO_PAGE}$&`)
      .replace(/(<sheetView [^>]*)\/>/, `$1>${FROZEN_HEADER}</sheetView>`)
      .replace(/<c r="[A-Z]1"/g, tag => `${tag} s="${headerStyle()}"`);
  const changeEnd = xml =>
    xml.replace('<ignoredErrors', `${RULED_ONE_PAGE_WIDE}$&`);
  edit(parts, path, changeStart, { end: EDGE });
  edit(parts, path, changeEnd, { start: -EDGE });
}

function layOutTotals(parts, styles) {
  edit(parts, 'xl/worksheets/sheet2.xml', xml =>
    xml
      .replace('<dimension', `${FIT_TO_PAGE}$&`)
      .replace(/<c r="A\d+"/g, `$& s="${styles.bold}"`),
  );
}

/** Adds the window that the frozen pane belongs to, and makes the filter's range a valid one. */
function completeWorkbook(parts) {
  edit(parts, 'xl/workbook.xml', xml =>
    xml
      .replace('<sheets>', `${WINDOW}$&`)
      // SheetJS leaves a one-word sheet name unquoted, even `2027` or `B1`.
      .replace(/(_FilterDatabase"[^>]*>)(?!&apos;)([^<]*)!/, "$1'$2'!")
      .replace('_FilterDatabase"', '$& hidden="1"'),
  );
}

/**
 * `parts` maps each path in the file to its bytes. `alignsRight` says for each column whether its
 * header stands over numbers.
 */
export function addLayout(parts, { alignsRight, hasTotals }) {
  const styles = addStyles(parts);
  completeWorkbook(parts);
  layOutTable(parts, styles, alignsRight);
  if (hasTotals) {
    layOutTotals(parts, styles);
  }
}
