import { groupBy } from '../../rules/duplicates/groupBy.js';
import { AppError } from '../../rules/AppError.js';
import { CODE_FIELDS } from '../../rules/fields.js';
import { cellText, quoted } from './cells.js';
import { codeText } from './codeCells.js';
import { detectMapping, headerWords } from './mapping.js';

// The second sheet of the catalogue in "Export all data": a row for each extra code, with its pack
// size, beside the name, SKU and barcode of its item.

const CODE = /^(?:extra code|codigo adicional)$/;
const PACK_SIZE = /^(?:pack size|unidades por paquete)$/;

const columnOf = ({ header }, words) =>
  header.cells.findIndex(cell => words.test(headerWords(cell)));

export const isCodeSheet = sheet =>
  columnOf(sheet, CODE) >= 0 && columnOf(sheet, PACK_SIZE) >= 0;

/** What finds a row's item on the other sheet. Its codes alone do, if one sheet has renamed it. */
function identityReader(headerCells) {
  const mapping = detectMapping(headerCells);
  return ({ cells }) => {
    const [name, ...codes] = ['name', 'sku', 'barcode'].map(field =>
      cellText(cells[mapping[field]]),
    );
    const identities = codes.some(Boolean) ? [[name, codes], codes] : [[name]];
    return identities.map(identity => JSON.stringify(identity));
  };
}

/** The table's rows with the sheet's codes as `moreCodes`, then a fault for each code that is left out. */
export function withSheetCodes(rows, { headerCells, codeSheet: sheet }) {
  if (!sheet) {
    return rows;
  }
  const items = groupBy(rows, identityReader(headerCells));
  const identitiesOf = identityReader(sheet.header.cells);
  const [codeColumn, sizeColumn] = [CODE, PACK_SIZE].map(words =>
    columnOf(sheet, words),
  );
  const found = [];
  const faults = [];
  for (const row of sheet.readRows().slice(sheet.header.start)) {
    const cell = row.cells[codeColumn];
    try {
      const code = CODE_FIELDS.code(
        typeof cell === 'string' ? cell : codeText(cell),
      );
      const packSize = CODE_FIELDS.packSize(cellText(row.cells[sizeColumn]));
      const item = identitiesOf(row)
        .map(identity => items.get(identity)?.[0])
        .find(Boolean);
      if (!item || !code) {
        throw new AppError('codeWithoutItem', { value: quoted(cell) });
      }
      found.push({ item, code: { code, packSize } });
    } catch ({ code, params }) {
      faults.push({
        row: row.row,
        cells: [],
        fault: { code, params, sheet: sheet.name },
      });
    }
  }
  const codesOf = groupBy(found, ({ item }) => [item]);
  return rows
    .map(row => ({
      ...row,
      moreCodes: codesOf.get(row)?.map(({ code }) => code),
    }))
    .concat(faults);
}
