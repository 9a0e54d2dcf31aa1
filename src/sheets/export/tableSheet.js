import { utils } from 'xlsx';
import {
  AMOUNTS,
  TEXT_FORMAT,
  numberCell,
  numberFormat,
  textCell,
} from './cells.js';

// Widths are in characters. A header also holds its filter button.
const PADDING = 2;
const HEADER_PADDING = 5;

const TEXTS = {
  text: { widest: 60 },
  // The text format keeps a code whole when its cell is edited.
  code: { widest: 30, format: TEXT_FORMAT },
};

function textColumn({ widest, format }, values) {
  const longest = values.reduce(
    (most, text) => Math.max(most, text?.length ?? 0),
    0,
  );
  return {
    toCell: text => textCell(text, format),
    width: Math.min(longest, widest),
  };
}

/** One format for the column, so that decimal marks line up and no digit is hidden. */
function amountColumn({ unit, decimalsOf }, values, decimals) {
  let shown = 0;
  let lowest = 0;
  let highest = 0;
  for (const value of new Set(values)) {
    const amount = value ?? 0;
    shown = Math.max(shown, decimalsOf(amount, decimals));
    lowest = Math.min(lowest, amount);
    highest = Math.max(highest, amount);
  }
  const format = numberFormat(shown);
  const digits = Math.max(
    ...[lowest, highest].map(amount => (amount / unit).toFixed(shown).length),
  );
  return {
    toCell: amount => numberCell(amount / unit, format),
    width: digits + Math.floor(digits / 3),
  };
}

/**
 * A sheet of `rows` under one row of headers, with its layout. `columns` maps the key of each, in
 * order, to its `{ holds }`.
 */
export async function tableSheet({ rows, columns }, { money, t, report }) {
  const keys = Object.keys(columns);
  const data = [[], ...rows.map(() => [])];
  const widths = [];
  for (const [index, key] of keys.entries()) {
    const { holds } = columns[key];
    const header = t(`columns.${key}`);
    const values = rows.map(row => row[key]);
    const { toCell, width } =
      holds in AMOUNTS
        ? amountColumn(AMOUNTS[holds], values, money.decimals)
        : textColumn(TEXTS[holds], values);
    data[0][index] = textCell(header);
    for (let row = 0; row < values.length; row++) {
      data[row + 1][index] =
        values[row] === null ? undefined : toCell(values[row]);
    }
    widths.push(Math.max(width + PADDING, header.length + HEADER_PADDING));
    await report(widths.length / keys.length);
  }
  const ref = `A1:${utils.encode_cell({ r: rows.length, c: keys.length - 1 })}`;
  return {
    cells: {
      '!data': data,
      '!ref': ref,
      '!autofilter': { ref },
      '!cols': widths.map(width => ({ width })),
    },
    layout: { alignsRight: keys.map(key => columns[key].holds in AMOUNTS) },
  };
}
