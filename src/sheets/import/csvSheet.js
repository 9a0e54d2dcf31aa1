import Papa from 'papaparse';
import { AppError } from '../../rules/AppError.js';
import { isFilled } from './cells.js';
import { markFaults } from './csvFaults.js';
import { byLikelihood, findHeader } from './headerRow.js';
import { FIRST_ROWS, HEADER_SEARCH_ROWS, checkRowCount } from './limits.js';

const SEPARATORS = [';', ',', '\t', '|'];
const SAMPLE_LENGTH = 20000;
/** Tells Excel the separator. Excel does not show it as a row. */
const SEPARATOR_HINT = /^"?sep=."?\n/i;

const parseSample = (sample, options) =>
  Papa.parse(sample, {
    newline: '\n',
    skipEmptyLines: 'greedy',
    ...options,
  });

/**
 * The separator that yields the best header, since titles and decimal commas mislead a count of
 * cells, and whether that header has a space after each one.
 */
function guessDialect(text) {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const [best] = SEPARATORS.map(delimiter => {
    const { data } = parseSample(sample, { delimiter });
    const rows = data.slice(0, HEADER_SEARCH_ROWS).map(cells => ({ cells }));
    return { delimiter, ...findHeader(rows) };
  }).sort(byLikelihood);
  if (!best.known) {
    const { meta } = parseSample(sample, { delimitersToGuess: SEPARATORS });
    return { separator: meta.delimiter, spaced: false };
  }
  return { separator: best.delimiter, spaced: /^ /.test(best.cells[1] ?? '') };
}

/** papaparse takes a quote for text when a space comes before it, as in `4.79, "Mug, blue"`. */
function closeUpQuotes(text, separator) {
  const opening = `[${separator}] +(?="[^"]|"" *(?:[${separator}\\n]|$))`;
  return text.replace(new RegExp(opening, 'g'), separator);
}

/** Quotes each cell that only starts with a quotation, such as `"Don Juan" mayonesa`. */
function quoteQuotations(text, separator) {
  const end = `[${separator}\\n]`;
  const plain = `[^"${separator}\\n]`;
  const quoted = `"[^"]*(?:""[^"]*)*"(?= *(?:${end}|$))`;
  const quotation = `"${plain}+"${plain}[^${separator}\\n]*`;
  return text.replace(
    new RegExp(`(^|${end})(?:${quoted}|(${quotation}))`, 'g'),
    (whole, before, cell) =>
      cell ? `${before}"${cell.replaceAll('"', '""')}"` : whole,
  );
}

function parseRows(text, delimiter) {
  const rows = [];
  let row = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text first, however far past the limit it goes.
    fastMode: false,
    step({ data: cells, errors }) {
      row += 1;
      // From here on there is no telling where a row ends.
      if (errors.length) {
        throw new AppError('strayQuote', { row });
      }
      if (cells.some(isFilled)) {
        rows.push({ row, cells });
        checkRowCount(rows.length - HEADER_SEARCH_ROWS);
      }
    },
  });
  return rows;
}

/** A CSV file's text as a sheet. It is parsed whole, which is the only way to count its rows. */
export function csvSheet(content) {
  const text = content.replace(/\r\n?/g, '\n').replace(SEPARATOR_HINT, '');
  const { separator, spaced } = guessDialect(text);
  const rows = parseRows(
    quoteQuotations(spaced ? closeUpQuotes(text, separator) : text, separator),
    separator,
  );
  const header = findHeader(rows);
  markFaults(rows.slice(header.start), header.cells, separator);
  return {
    header,
    filledRows: rows.length,
    firstRows: rows.slice(0, FIRST_ROWS),
    readRows: () => rows,
  };
}
