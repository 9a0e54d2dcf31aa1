import { AppError } from '../../rules/AppError.js';
import { ITEM_FIELDS } from '../../rules/fields.js';
import { otherBarcodeColumns } from './barcodeColumns.js';
import {
  cellText,
  checkNoError,
  isFilled,
  noteWritten,
  remark,
} from './cells.js';
import { addCodes, gtinsIn, hasCode } from './codeCells.js';
import { headerOf } from './columns.js';
import { IMPORT_FIELDS } from './fields.js';

const TOTAL_LABEL = /^(?:sub ?|grand? )?total(?:e?s| general)?:?$/i;
const NONE = [];
const BLANK_ITEM = Object.fromEntries(
  Object.keys(IMPORT_FIELDS)
    .filter(field => field in ITEM_FIELDS)
    .map(field => [field, null]),
);

/** Any other bad cell is only left blank, since an item that is missing cannot be counted. */
const refusesRow = ({ field }, { code }) =>
  ['name', 'quantity'].includes(field) ||
  ['codeScientific', 'codeTooLong'].includes(code);

/** The app's own export holds each value as it was stored, so nothing is taken for a slip. */
const readAsWritten = (cell, { field }) => ITEM_FIELDS[field](cellText(cell));

function readCell(cell, column, row) {
  let value = null;
  try {
    if (column.read !== readAsWritten) {
      checkNoError(cell);
    }
    value = column.read(cell, column, row);
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    const { code, params } = error;
    if (refusesRow(column, error)) {
      row.error ??= {
        code,
        params,
        field: column.field,
        column: column.header,
      };
    } else {
      remark(row, column, code, params);
    }
  }
  // The program that saved a line break may have changed it.
  if (!column.isAmount && (value !== cell || value.includes('\n'))) {
    noteWritten(row, column, cellText(cell));
  }
  return value;
}

/** The barcode is in the first of its columns that has one. The others may add GTINs. */
function barcodeColumnOf(cells, column, row) {
  const [first = column, ...rest] = [column, ...column.others].filter(
    ({ index }) => hasCode(cells[index]),
  );
  addCodes(
    row,
    rest.flatMap(({ index }) => gtinsIn(cells[index])),
  );
  return first;
}

function wholeRowError({ name, barcode, sku }, { nameHeader, table, isStock }) {
  const isCoded = barcode !== null || sku !== null;
  const isNameless = name === null && !(isStock && isCoded);
  const isTotal = !isCoded && !table.isOwnExport && TOTAL_LABEL.test(name);
  const code = isNameless ? 'nameRequired' : 'totalsRow';
  return isNameless || isTotal
    ? { code, params: {}, field: 'name', column: nameHeader }
    : null;
}

function readRow({ row: number, cells, fault = null, moreCodes = NONE }, plan) {
  const item = { ...BLANK_ITEM };
  const row = {
    row: number,
    item: null,
    error: fault,
    quantity: null,
    moreCodes,
    remarks: NONE,
    written: null,
    fingerprint: null,
  };
  if (fault) {
    return row;
  }
  for (const mapped of plan.columns) {
    const column = mapped.others ? barcodeColumnOf(cells, mapped, row) : mapped;
    const cell = cells[column.index];
    if (isFilled(cell)) {
      const holder = column.field in item ? item : row;
      holder[column.field] = readCell(cell, column, row);
    }
  }
  row.error ??= wholeRowError(item, plan);
  if (row.error) {
    row.written = { ...item, ...row.written };
    return row;
  }
  row.item = item;
  if (item.barcode === null && item.sku === null) {
    row.fingerprint = JSON.stringify(cells);
  }
  return row;
}

/**
 * Makes the function that reads some of a table's rows. Each becomes:
 *
 * - `row`, its number, and either `item` or `error`
 * - `quantity`, and `moreCodes` as `{ code, packSize }`
 * - `remarks` on cells that were not taken as they stood, and what those held as `written`
 * - if it has no code, a `fingerprint` of all its cells, mapped or not
 */
export function itemReader(table, mapping, decimals) {
  const columnAt = (field, index) => {
    const { read, isAmount } = IMPORT_FIELDS[field];
    return {
      field,
      index,
      header: headerOf(table, index),
      read: table.isOwnExport && !isAmount ? readAsWritten : read,
      isAmount,
      table,
      decimals,
    };
  };
  const others = otherBarcodeColumns(table.headerCells, mapping).map(index =>
    columnAt('barcode', index),
  );
  const columns = Object.keys(IMPORT_FIELDS)
    .filter(field => Number.isInteger(mapping[field]))
    .map(field => ({
      ...columnAt(field, mapping[field]),
      others: field === 'barcode' && others.length ? others : null,
    }));
  const plan = {
    table,
    columns,
    nameHeader: columns.find(({ field }) => field === 'name')?.header,
    isStock: Number.isInteger(mapping.quantity),
  };
  return rows => rows.map(row => readRow(row, plan));
}
