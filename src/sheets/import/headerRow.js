import { isFilled } from './cells.js';
import { HEADER_SEARCH_ROWS } from './limits.js';
import { countKnownHeaders } from './mapping.js';

/** Spares a file that is one endless line from being searched to its end. */
const WIDEST_SEARCH = 1000;

const holdsNumber = cell =>
  typeof cell === 'string'
    ? /^\W*\d[\d.,\s]*\W?$/.test(cell.slice(0, 40))
    : isFilled(cell);

function describe({ cells: all }, position) {
  const cells = all.slice(0, WIDEST_SEARCH);
  const hasNumbers = cells.some(holdsNumber);
  const known = countKnownHeaders(cells);
  return {
    position,
    cells,
    hasNumbers,
    // An item can be called "Producto 1", but then it stands beside its price or code.
    known: hasNumbers && known < 2 ? 0 : known,
    filled: cells.filter(isFilled).length,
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
  if (!best) {
    return { cells: [], known: 0, filled: 0, start: 0 };
  }
  // With no word to go by, only a lone cell without a number is taken for a title.
  const first = best.known
    ? best
    : (candidates.find(row => row.filled > 1 || row.hasNumbers) ?? null);
  const isHeader = first && (first.known > 0 || !first.hasNumbers);
  return {
    cells: isHeader ? first.cells : [],
    known: best.known,
    filled: best.filled,
    start: (first?.position ?? 0) + (isHeader ? 1 : 0),
  };
}
