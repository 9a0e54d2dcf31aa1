import { cellText } from './cells.js';
import { gtinsIn, hasCode } from './codeCells.js';
import { MOST_COLUMNS } from './limits.js';
import { detectMapping, headerWords, rankUnder } from './mapping.js';

/** Under the barcode and the SKU, headers up to this rank mean nothing else. `Código` can. */
const LAST_PLAIN_RANK = 1;
const CELLS_TO_JUDGE = 200;
const ANOTHER =
  /\b(?:additional|alt|alternat(?:e|ive)|extra|other|second(?:ary)?|adicional(?:es)?|altern(?:ativ)?os?|otros?|secundario)\b/;
const OF_A_PACK = /\b(?:case|pack|outer|box|carton|caja|bulto|paquete)\b/;

const saysPlainly = (field, header) =>
  rankUnder(field, header) <= LAST_PLAIN_RANK;

/** How many of a column's first codes are GTINs: 0 unless most are, and null if it has no codes. */
function countGtins(rows, index) {
  let codes = 0;
  let gtins = 0;
  for (let at = 0; at < rows.length && codes < CELLS_TO_JUDGE; at++) {
    const cell = rows[at].cells[index];
    if (cell && hasCode(cell)) {
      codes += 1;
      gtins += gtinsIn(cell).length ? 1 : 0;
    }
  }
  if (!codes) {
    return null;
  }
  // One number in ten has a valid check digit by chance.
  return gtins * 2 >= codes ? gtins : 0;
}

function columnOfGtins(table, mapping) {
  const { headerCells, firstRows } = table;
  const { name, price, quantity } = mapping;
  const width = Math.max(headerCells.length, firstRows[0].cells.length);
  const free = [...Array(Math.min(width, MOST_COLUMNS)).keys()].filter(
    index =>
      ![name, price, quantity].includes(index) &&
      !saysPlainly('sku', headerCells[index]) &&
      !OF_A_PACK.test(headerWords(headerCells[index])),
  );
  const best = counts => {
    const most = Math.max(0, ...counts);
    return most ? free[counts.indexOf(most)] : null;
  };
  const atTop = free.map(index => countGtins(firstRows, index));
  // Files often start with the loose goods, which have short codes or none.
  const mayHoldMore = (index, place) =>
    atTop[place] === null ||
    firstRows.every(({ cells }) => /^\d*$/.test(cellText(cells[index])));
  return (
    best(atTop) ??
    best(
      free.map((index, place) =>
        mayHoldMore(index, place) ? countGtins(table.allRows(), index) : 0,
      ),
    )
  );
}

/** The header's mapping. Where that leaves the barcode open, a column of GTINs is the barcode. */
export function mappingOf(table) {
  const mapping = detectMapping(table.headerCells);
  const index = saysPlainly('barcode', table.headerCells[mapping.barcode])
    ? null
    : columnOfGtins(table, mapping);
  return index === null
    ? mapping
    : detectMapping(
        Object.assign([...table.headerCells], { [index]: 'barcode' }),
      );
}

/** The unmapped columns that hold barcodes too: `EAN` beside `UPC`, `Barcode 2`, `Código alterno`. */
export function otherBarcodeColumns(headerCells, mapping) {
  const mapped = Object.values(mapping);
  const holdsBarcodes = words =>
    !OF_A_PACK.test(words) &&
    (ANOTHER.test(words)
      ? rankUnder('barcode', words.replace(ANOTHER, '')) !== undefined
      : saysPlainly('barcode', words));
  return headerCells.flatMap((cell, index) =>
    !mapped.includes(index) && holdsBarcodes(headerWords(cell)) ? index : [],
  );
}
