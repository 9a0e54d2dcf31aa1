import { isFilled } from './cells.js';

// Rows that parse without complaint, but whose cells are not where their writer meant them.

const LONGEST_QUOTE = 40;

function usualLength(rows) {
  const lengths = rows.map(({ cells }) => cells.length).sort((a, b) => a - b);
  return lengths[Math.floor((lengths.length - 1) / 2)];
}

/** A stray quote that a later inch mark closes makes one cell of what were whole rows. */
function swallowedLines(cells, { separator, usual }) {
  if (!cells.some(cell => cell.includes('\n') && cell.includes(separator))) {
    return 0;
  }
  const lines = cells.join(separator).split('\n').filter(isFilled);
  const isWholeRow = line => line.split(separator).length === usual;
  return lines.length > 1 && lines.every(isWholeRow) ? lines.length : 0;
}

function faultOf(cells, shape) {
  const lines = swallowedLines(cells, shape);
  if (lines) {
    return { code: 'rowsSwallowed', params: { lines } };
  }
  const { separator, columns, longest } = shape;
  const extra = cells.length > columns && cells.slice(columns).find(isFilled);
  if (extra) {
    const value = extra.trim().slice(0, LONGEST_QUOTE);
    return { code: 'extraCell', params: { value } };
  }
  // `Mug,4,79,` spills only a blank cell, and would pass for a price of 4.
  const maybeSplit =
    separator === ',' && cells.length > longest && isFilled(cells[columns - 1]);
  return maybeSplit ? { code: 'splitCell', params: {} } : undefined;
}

/** Sets `fault` on each such row. `headerCells` is empty for a file without a header. */
export function markFaults(rows, headerCells, separator) {
  const usual = usualLength(rows);
  const shape = {
    separator,
    usual: headerCells.length || usual,
    longest: Math.max(headerCells.length, usual),
    columns: headerCells.map(isFilled).lastIndexOf(true) + 1 || usual,
  };
  for (const row of rows) {
    row.fault = faultOf(row.cells, shape);
  }
}
