import { decodeHTMLStrict } from 'entities/decode';
import { MAX_LENGTH } from '../../rules/limits.js';
import { cleanText } from '../../rules/text.js';
import { cellText, remark } from './cells.js';

// Known tags only, since `Bolt <M8>` is text.
const HOLDS_HTML =
  /<(?:\/(?:p|div|span|[uo]l|li|h[1-6]|strong|em|[abiu]|t[dr])>|(?:p|br|img|meta)(?:\s[^<>]*|\/)?>)/i;
const UNSEEN = /<(style|script)\b[^<>]*>[^<]*<\/\1>/gi;
const LINE_BREAK = /<\/?(?:p|div|br|li|tr|h[1-6])\b[^<>]*>/gi;
const CELL_END = /<\/t[dh]>/gi;
const TAG = /<[/!]?[a-z-][^<>]*>/gi;
const HALF_AN_EMOJI = /[\ud800-\udbff]$/;

/** Web shops keep their descriptions as HTML, and `&` as `&amp;` even in names. */
function withoutHtml(text) {
  const plain = HOLDS_HTML.test(text)
    ? text
        .replace(UNSEEN, '')
        .replace(/\s+/g, ' ')
        .replace(LINE_BREAK, '\n')
        .replace(CELL_END, ' ')
        .replace(TAG, '')
        .replace(/\s+/g, space => (space.includes('\n') ? '\n' : ' '))
    : text;
  return decodeHTMLStrict(plain).replaceAll('\r\n', '\n');
}

/** Plain text, cut to its field's length. */
export function readText(cell, column, row) {
  const written = cellText(cell);
  const text = cleanText(
    /[<&\r]/.test(written) ? withoutHtml(written) : written,
  );
  const max = MAX_LENGTH[column.field === 'name' ? 'itemName' : column.field];
  if (text?.length > max) {
    remark(row, column, 'cut');
    return text.slice(0, max).replace(HALF_AN_EMOJI, '').trimEnd();
  }
  return text;
}
