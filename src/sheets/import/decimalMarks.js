import { splitAmount } from '../../rules/money.js';

/** `8.990` is a thousand times more in Chile than in Mexico. */
const AMBIGUOUS = /^[1-9]\d{0,2}([.,])\d{3}$/;
export const OTHER_MARK = { '.': ',', ',': '.' };

/** The mark in a number whose value depends on how the rest of its column is written. */
export const ambiguousMark = number => number.match(AMBIGUOUS)?.[1];

function decimalMarkShown(number, parts) {
  const last = number.match(/([.,])\d+$/)?.[1];
  return parts.fraction ? last : OTHER_MARK[last];
}

/**
 * What a column's text shows about `.` and `,`. For each: how many numbers have it as their decimal
 * mark, the first of those, the most decimals after it, and how many numbers could go either way.
 * It reads the whole file, so it is worked out only when a cell needs it, and once.
 */
export function marksIn(column, bareNumber) {
  return (column.marks ??= tallyMarks(column, bareNumber));
}

function tallyMarks({ table, index }, bareNumber) {
  const tally = () => ({ shown: 0, first: null, decimals: 0, ambiguous: 0 });
  const marks = { '.': tally(), ',': tally() };
  for (const { row, cells, fault } of table.allRows()) {
    const number = fault ? '' : bareNumber(cells[index]);
    const unsure = ambiguousMark(number);
    const parts = !unsure && /[.,]/.test(number) && splitAmount(number);
    const mark = parts && marks[decimalMarkShown(number, parts)];
    if (unsure) {
      marks[unsure].ambiguous += 1;
    } else if (mark) {
      mark.shown += 1;
      mark.first ??= { otherRow: row, other: cells[index].trim() };
      mark.decimals = Math.max(mark.decimals, parts.fraction.length);
    }
  }
  return marks;
}
