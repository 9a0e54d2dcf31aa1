import { utils } from 'xlsx';
import { decimalsToShow } from '../../rules/money.js';
import { ONE } from '../../rules/quantity.js';
import {
  TEXT_FORMAT,
  numberCell,
  numberFormat,
  quantityDecimals,
  textCell,
} from './cells.js';

// Widths are in characters. A header also holds its filter button.
const PADDING = 2;
const HEADER_PADDING = 5;
const WIDEST = { item: 60, sku: 30, barcode: 30, notes: 60 };

const AMOUNTS = {
  price: { unit: 100, decimalsOf: decimalsToShow },
  quantity: { unit: ONE, decimalsOf: quantityDecimals },
  total: { unit: 100, decimalsOf: decimalsToShow },
};

export const holdsAmounts = column => column in AMOUNTS;

function textColumn(column, values) {
  // The text format keeps a code whole when its cell is edited.
  const format = ['sku', 'barcode'].includes(column) ? TEXT_FORMAT : undefined;
  const longest = values.reduce(
    (most, text) => (text?.length > most ? text.length : most),
    0,
  );
  return {
    toCell: text => textCell(text, format),
    width: Math.min(longest, WIDEST[column]),
  };
}

/** One format for the column, so that decimal marks line up and no digit is hidden. */
function amountColumn(column, values, decimals) {
  const { unit, decimalsOf } = AMOUNTS[column];
  const shown = [...new Set(values)].reduce(
    (most, amount) => Math.max(most, decimalsOf(amount ?? 0, decimals)),
    0,
  );
  const format = numberFormat(shown);
  const largest = values.reduce((a, b) => (b > a ? b : a), 0);
  const digits = (largest / unit).toFixed(shown).length;
  return {
    toCell: amount => numberCell(amount / unit, format),
    width: digits + Math.floor(digits / 3),
  };
}

/** The sheet of rows: `columns` in their order, under one row of `headers`. */
export function tableSheet({ rows, columns, headers, decimals }) {
  const data = [headers.map(header => textCell(header)), ...rows.map(() => [])];
  const widths = columns.map((column, index) => {
    const values = rows.map(row => row[column]);
    const { toCell, width } = holdsAmounts(column)
      ? amountColumn(column, values, decimals)
      : textColumn(column, values);
    for (let row = 0; row < values.length; row++) {
      data[row + 1][index] =
        values[row] === null ? undefined : toCell(values[row]);
    }
    return Math.max(width + PADDING, headers[index].length + HEADER_PADDING);
  });
  const ref = `A1:${utils.encode_cell({ r: rows.length, c: columns.length - 1 })}`;
  return {
    '!data': data,
    '!ref': ref,
    '!autofilter': { ref },
    '!cols': widths.map(width => ({ width })),
  };
}
