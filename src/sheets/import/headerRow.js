import { cellText, isFilled } from './cells.js';
import { HEADER_SEARCH_ROWS, MOST_COLUMNS } from './limits.js';
import { countKnownHeaders } from './mapping.js';

const AMOUNT = /^\W{0,3}\d[\d.,]{0,20}\W{0,3}$/;

function describe(row, position) {
  const cells = row.cells.slice(0, MOST_COLUMNS);
  const texts = cells.filter(isFilled).map(cellText);
  const known = countKnownHeaders(cells);
  return {
    position,
    cells,
    hasDigits: texts.some(text => /\d/.test(text)),
    // An item can be called "Producto", but then it stands beside its price or code.
    known: known < 2 && texts.some(text => AMOUNT.test(text)) ? 0 : known,
    filled: texts.length,
  };
}

/** Sorts the likelier header first. */
export const byLikelihood = (a, b) => b.known - a.known || b.filled - a.filled;

/**
 * Finds the header among a table's first filled rows, under any titles. Gives its `cells` (none in
 * a file without a header), how many of them are `known`, and `start`, where the items begin.
 */
export function findHeader(rows) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map(describe);
  const [best] = [...candidates].sort(byLikelihood);
  if (best?.known) {
    return { ...best, start: best.position + 1 };
  }
  // With no word to go by, a row that could be an item is kept as one.
  const [first] = candidates;
  return first?.filled > 1 && !first.hasDigits
    ? { ...first, start: 1 }
    : { cells: [], known: 0, filled: 0, start: 0 };
}
