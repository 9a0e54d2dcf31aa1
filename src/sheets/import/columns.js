import { utils } from 'xlsx';
import { cellText, isFilled } from './cells.js';
import { MOST_COLUMNS } from './limits.js';

const LONGEST_SAMPLE = 80;

const shortText = cell => cellText(cell).trim().slice(0, LONGEST_SAMPLE);

/** What a message calls a column: its header, or else its letter. */
export const headerOf = ({ headerCells }, index) =>
  shortText(headerCells[index]) || utils.encode_col(index);

/** The columns to choose from: those with a header or a value in the first rows. */
export function listColumns({ headerCells, firstRows }, t) {
  const rows = firstRows.filter(row => !row.fault).map(row => row.cells);
  const width = Math.max(headerCells.length, ...rows.map(row => row.length));
  return Array.from({ length: Math.min(width, MOST_COLUMNS) }, (_, index) => ({
    index,
    header: shortText(headerCells[index]),
    sample: shortText(rows.map(cells => cells[index]).find(isFilled)),
  }))
    .filter(({ header, sample }) => header || sample)
    .map(column => ({
      ...column,
      header:
        column.header ||
        t('sheet.unnamedColumn', { letter: utils.encode_col(column.index) }),
    }));
}
