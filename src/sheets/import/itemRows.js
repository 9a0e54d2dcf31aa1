import { AppError } from '../../rules/AppError.js';
import { ITEM_FIELDS } from '../../rules/fields.js';
import { cellText, checkNoError, isFilled } from './cells.js';
import { barcodeText, codeText } from './codeCells.js';
import { needsConvention, priceConvention, readPrice } from './priceCells.js';

const TOTAL_LABEL = /^(?:sub ?|grand? )?total(?:e?s| general)?:?$/i;
const NO_PRICE = { price: null, rounded: false };

const withLineFeeds = cell => cellText(cell).replaceAll('\r\n', '\n');

const TIDIED = { text: withLineFeeds, barcode: barcodeText, sku: codeText };
// The app's own export holds each value as it was stored, so nothing is taken for a slip.
const AS_WRITTEN = { text: cellText, barcode: cellText, sku: cellText };

function readItem(cells, mapping, { isOwnExport, ...priceOptions }) {
  const read = isOwnExport ? AS_WRITTEN : TIDIED;
  const cellOf = field => {
    const cell = cells[mapping[field]];
    if (!isOwnExport) {
      checkNoError(cell);
    }
    return cell;
  };
  const name = ITEM_FIELDS.name(read.text(cellOf('name')));
  const barcode = ITEM_FIELDS.barcode(read.barcode(cellOf('barcode')));
  const sku = ITEM_FIELDS.sku(read.sku(cellOf('sku')));
  const notes = ITEM_FIELDS.notes(read.text(cellOf('notes')));
  if (!barcode && !sku && !isOwnExport && TOTAL_LABEL.test(name)) {
    throw new AppError('totalsRow');
  }
  const priceCell = cellOf('price');
  const { price, rounded } = isFilled(priceCell)
    ? readPrice(priceCell, priceOptions)
    : NO_PRICE;
  return { item: { name, price, barcode, sku, notes }, rounded };
}

function readRow({ row, cells, fault }, mapping, options) {
  if (fault) {
    return { row, item: null, error: fault };
  }
  try {
    const { item, rounded } = readItem(cells, mapping, options);
    return { row, item, rounded, error: null };
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    const { code, params } = error;
    return { row, item: null, error: { code, params } };
  }
}

/** Makes the function that reads some of a table's rows as `{ row, item, rounded, error }`. */
export function itemReader(table, mapping, decimals) {
  const options = { decimals, isOwnExport: table.isOwnExport };
  const isAmbiguous = ({ cells }) => needsConvention(cells[mapping.price]);
  return rows => {
    // Only a price such as `8.990` makes the preview read the whole file.
    if (!options.convention && rows.some(isAmbiguous)) {
      options.convention = priceConvention(table.allRows(), mapping.price);
    }
    return rows.map(row => readRow(row, mapping, options));
  };
}
