import { errorText, t } from '../../i18n/index.js';
import { headerOf } from '../../sheets/import/columns.js';

/** Remarks that the summary only counts. The others are listed by row. */
export const COUNTED_REMARKS = ['rounded', 'priceless', 'cut'];

/** What is listed for a row: its error, or else the cells that it was `kept` without. */
export function problemsOf({ row, error, remarks }) {
  return error
    ? [{ row, ...error }]
    : remarks
        .filter(({ code }) => !COUNTED_REMARKS.includes(code))
        .map(remark => ({ row, ...remark, kept: true }));
}

const isNegative = ({ code }) => code === 'stockNegative';

export const problemText = problem =>
  problem.kept && !isNegative(problem)
    ? `${errorText(problem)} ${t('import.keptWithout')}`
    : errorText(problem);

/** How many rows had each outcome and remark, the `errors` in row order, and the rows of `negative` stock. */
export function summarise({ table, mapping }, rows, entries) {
  const summary = {
    created: 0,
    updated: 0,
    unchanged: 0,
    skipped: 0,
    repeated: 0,
  };
  COUNTED_REMARKS.forEach(code => (summary[code] = 0));
  for (const { row, error, outcome, stored } of entries) {
    if (error) {
      const index = mapping[error.field];
      row.error = {
        ...error,
        column: index === null ? undefined : headerOf(table, index),
      };
    }
    if (outcome) {
      summary[outcome] += 1;
    }
    for (const { code, field } of error || outcome === 'skipped'
      ? []
      : row.remarks) {
      const isAsStored = stored && row.written?.[field] === stored.item[field];
      if (code in summary && !isAsStored) {
        summary[code] += 1;
      }
    }
  }
  const problems = rows
    .filter(row => row.error || row.remarks.length)
    .flatMap(problemsOf);
  return {
    ...summary,
    errors: problems.filter(problem => !isNegative(problem)),
    negative: problems.filter(isNegative),
  };
}
