import {
  isomorphicDecode,
  isomorphicEncode,
} from '@exodus/bytes/encoding-lite.js';
import { CFB } from 'xlsx';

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

/** Rewrites one stretch of a part, so that a large sheet is never turned into text. */
function edit(zip, path, [start, end], change) {
  const part = CFB.find(zip, path);
  const before = part.content.subarray(0, start);
  const after = part.content.subarray(end ?? part.content.length);
  const changed = isomorphicEncode(
    change(isomorphicDecode(part.content.subarray(start, end))),
  );
  part.size = before.length + changed.length + after.length;
  part.content = new Uint8Array(part.size);
  part.content.set(before);
  part.content.set(changed, before.length);
  part.content.set(after, before.length + changed.length);
}

/** Returns the numbers of the styles that it adds. */
function addStyles(zip) {
  let first;
  edit(zip, '/xl/styles.xml', [0], xml => {
    first = Number(xml.match(/<cellXfs count="(\d+)"/)[1]);
    return xml
      .replace('<fonts count="1"', '<fonts count="2"')
      .replace('</fonts>', `${BOLD_FONT}$&`)
      .replace(/(<cellXfs count=)"\d+"/, `$1"${first + ADDED_STYLES.length}"`)
      .replace('</cellXfs>', `${ADDED_STYLES.join('')}$&`);
  });
  return { bold: first, boldRight: first + 1 };
}

function layOutTable(zip, styles, alignsRight) {
  const path = '/xl/worksheets/sheet1.xml';
  let column = 0;
  const headerStyle = () =>
    alignsRight[column++] ? styles.boldRight : styles.bold;
  edit(zip, path, [0, EDGE], xml =>
    xml
      .replace('<dimension', `${FIT_TO_PAGE}$&`)
      .replace(/(<sheetView [^>]*)\/>/, `$1>${FROZEN_HEADER}</sheetView>`)
      .replace(/<c r="[A-Z]1"/g, tag => `${tag} s="${headerStyle()}"`),
  );
  edit(zip, path, [-EDGE], xml =>
    xml.replace('<ignoredErrors', `${RULED_ONE_PAGE_WIDE}$&`),
  );
}

function layOutTotals(zip, styles) {
  edit(zip, '/xl/worksheets/sheet2.xml', [0], xml =>
    xml
      .replace('<dimension', `${FIT_TO_PAGE}$&`)
      .replace(/<c r="A\d+"/g, `$& s="${styles.bold}"`),
  );
}

/** Adds the window that the frozen pane belongs to, and makes the filter's range a valid one. */
function completeWorkbook(zip) {
  edit(zip, '/xl/workbook.xml', [0], xml =>
    xml
      .replace('<sheets>', `${WINDOW}$&`)
      // SheetJS leaves a one-word sheet name unquoted, even `2027` or `B1`.
      .replace(/(_FilterDatabase"[^>]*>)(?!&apos;)([^<]*)!/, "$1'$2'!")
      .replace('_FilterDatabase"', '$& hidden="1"'),
  );
}

/** `alignsRight` says for each column whether its header stands over numbers. */
export function addLayout(zip, { alignsRight, hasTotals }) {
  const styles = addStyles(zip);
  completeWorkbook(zip);
  layOutTable(zip, styles, alignsRight);
  if (hasTotals) {
    layOutTotals(zip, styles);
  }
}
