import {
  isomorphicDecode,
  isomorphicEncode,
} from '@exodus/bytes/encoding-lite.js';
import { AppError } from '../../rules/AppError.js';
import { joinBytes } from './joinBytes.js';

// SheetJS's free edition writes no fonts, alignment, frozen panes or page setup.
// They are added here, to the XML that it wrote.

/** A sheet's settings and header row lie within this many bytes of its ends. */
const EDGE = 4096;
const HEAD = { end: EDGE };
const TAIL = { start: -EDGE };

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

/**
 * Replaces `find`, which must occur exactly `times` times: a file that is not as expected could
 * open blank. `within` is a stretch of the part, so that megabytes of rows never become text.
 */
function edit(parts, path, { find, put, times = 1, within = {} }) {
  const { start = 0, end = Infinity } = within;
  const bytes = parts.get(path) ?? new Uint8Array();
  const xml = isomorphicDecode(bytes.subarray(start, end));
  const found = xml.match(find)?.length ?? 0;
  if (found !== times) {
    const cause = `${path} has ${find} ${found} times, not ${times}`;
    throw new AppError('exportUnsound', {}, { cause });
  }
  const changed = isomorphicEncode(xml.replace(find, put));
  parts.set(
    path,
    joinBytes([bytes.subarray(0, start), changed, bytes.subarray(end)]),
  );
}

/** Returns the numbers of the styles that it adds. */
function addStyles(parts) {
  const path = 'xl/styles.xml';
  edit(parts, path, {
    find: /<fonts count="1">(.*)<\/fonts>/g,
    put: `<fonts count="2">$1${BOLD_FONT}</fonts>`,
  });
  let first;
  edit(parts, path, {
    find: /<cellXfs count="(\d+)">(.*)<\/cellXfs>/g,
    put(_, count, styles) {
      first = Number(count);
      return `<cellXfs count="${first + ADDED_STYLES.length}">${styles}${ADDED_STYLES.join('')}</cellXfs>`;
    },
  });
  return { bold: first, boldRight: first + 1 };
}

function layOutTable(parts, path, styles, alignsRight) {
  const headerStyles = alignsRight.map(isRight =>
    isRight ? styles.boldRight : styles.bold,
  );
  edit(parts, path, {
    within: HEAD,
    find: /<c r="[A-Z]1"(?= t="s">)/g,
    times: alignsRight.length,
    put: tag => `${tag} s="${headerStyles.shift()}"`,
  });
  edit(parts, path, {
    within: HEAD,
    find: /(<sheetView workbookViewId="0")\/>/g,
    put: `$1>${FROZEN_HEADER}</sheetView>`,
  });
  edit(parts, path, {
    within: TAIL,
    find: /<ignoredErrors>/g,
    put: `${RULED_ONE_PAGE_WIDE}$&`,
  });
}

function layOutSheet(parts, path, styles, { alignsRight, labels }) {
  edit(parts, path, {
    within: HEAD,
    find: /<worksheet [^>]*>(?=<dimension )/g,
    put: `$&${FIT_TO_PAGE}`,
  });
  if (alignsRight) {
    layOutTable(parts, path, styles, alignsRight);
  } else {
    edit(parts, path, {
      find: /<c r="A\d+"(?= t="s">)/g,
      times: labels,
      put: `$& s="${styles.bold}"`,
    });
  }
}

/** Adds the window that the frozen panes belong to, and makes each filter's range a valid one. */
function completeWorkbook(parts, tables) {
  const path = 'xl/workbook.xml';
  edit(parts, path, {
    find: /<workbookPr [^>]*\/>(?=<sheets>)/g,
    put: `$&${WINDOW}`,
  });
  // SheetJS leaves a one-word sheet name unquoted, even `2027` or `B1`.
  edit(parts, path, {
    find: /(<definedName name="_xlnm._FilterDatabase" localSheetId="\d")>(&apos;|)([^<]*)\2!/g,
    times: tables,
    put: `$1 hidden="1">'$3'!`,
  });
}

/**
 * `parts` maps each path in the file to its bytes. `layouts` has an entry for each sheet. A table's
 * `alignsRight` says for each column whether its header stands over numbers. Any other sheet has a
 * number of `labels` down its first column.
 */
export function addLayout(parts, layouts) {
  const styles = addStyles(parts);
  completeWorkbook(parts, layouts.filter(sheet => sheet.alignsRight).length);
  layouts.forEach((layout, index) =>
    layOutSheet(parts, `xl/worksheets/sheet${index + 1}.xml`, styles, layout),
  );
}
