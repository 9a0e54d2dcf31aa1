import { groupBy } from '../../rules/duplicates/groupBy.js';
import { MAX_LENGTH } from '../../rules/limits.js';
import { cellText, isFilled } from './cells.js';
import { headerWords } from './mapping.js';

// Tills and web shops give each size or colour a row. The name stands on the first or on all of
// them, and what tells them apart is in other columns.

const NUMBERING =
  /\b(?:\d+|one|two|three|e?s|matrix|product|producto|item|articulo)\b/g;
const VARIANT =
  '(?:variants?|variations?|variantes?|variacion(?:es)?|price point|punto precio)';
const OPTION = `(?:${VARIANT}|(?:variant |variation )?option|opcion|propiedad)`;
const HEADERS = {
  handle: /^(?:(?:url )?handle(?: id)?|identificador(?: url)?)$/,
  whole: new RegExp(`^(?:nombre |titulo )?${VARIANT}(?: name| title)?$`),
  option: new RegExp(
    `^(?:${OPTION} (?:values?|valor)|valor(?:es)? ${OPTION})$`,
  ),
  // These also describe items that have no variants.
  trait:
    /^(?:size|colou?r|flavou?r|brand|tall[ae]|tamano|sabor|marca|medida|presentacion|option(?: description)?|opcion|attribute(?: values?)?|(?:valor(?:es)? )?atributo)$/,
};
const NO_VARIANT =
  /^(?:regular|normal|default(?: title)?|standard|est[aá]ndar|habitual|predeterminad[oa]|-|n\/a)$/i;
const LIST = /, |[;|]/;
/** Odoo gives each value after the first a row of its own: `Size: M`. */
const LABELLED = /^[^:]+: /;

function columnsOf(headerCells, mapped) {
  const headers = Array.from(headerCells, cell =>
    headerWords(cell).replace(NUMBERING, '').replace(/ +/g, ' ').trim(),
  );
  return Object.fromEntries(
    Object.entries(HEADERS).map(([kind, header]) => [
      kind,
      [...headers.keys()].filter(
        index => !mapped.includes(index) && header.test(headers[index]),
      ),
    ]),
  );
}

const textIn = (cells, columns) =>
  columns
    .map(index => cellText(cells[index]).trim())
    .filter(Boolean)
    .join(' ');

/** Where both do not fit, the name gives way: the variant is what tells its rows apart. */
function fullName(name, variant) {
  const ending = ` ${variant}`;
  if (
    !name ||
    !variant ||
    NO_VARIANT.test(variant) ||
    name === variant ||
    name.endsWith(ending)
  ) {
    return name;
  }
  const room = Math.max(
    MAX_LENGTH.itemName - ending.length,
    MAX_LENGTH.itemName / 2,
  );
  return name.slice(0, room) + ending;
}

function joinOptions(rows, columns, nameColumn, mapped) {
  const names = new Map();
  const named = [];
  for (const row of rows) {
    const { cells, fault } = row;
    const own = textIn(cells, [nameColumn]);
    // Without handles, every row has the blank one, which leads to the name above.
    const handle = textIn(cells, columns.handle);
    const variant =
      textIn(cells, columns.whole) || textIn(cells, columns.option);
    const hasHandles = columns.handle.length > 0;
    const isBare = !fault && !mapped.some(index => isFilled(cells[index]));
    if (own) {
      names.set(handle, own);
    }
    if (isBare && !hasHandles && named.length && LABELLED.test(variant)) {
      named.at(-1).name = fullName(named.at(-1).name, variant);
    } else if (!(isBare && hasHandles && !variant)) {
      const inherits = hasHandles ? handle : variant;
      const name = own || (inherits && names.get(handle));
      named.push({ row, own, name: fullName(name, variant) });
    }
  }
  return named;
}

/** Rows that share a name take the traits in which they differ. */
function joinTraits(named, traits) {
  for (const group of groupBy(named, ({ name }) => [name]).values()) {
    const valuesIn = index =>
      new Set(group.map(({ row }) => textIn(row.cells, [index])));
    const differing =
      group.length > 1 ? traits.filter(index => valuesIn(index).size > 1) : [];
    for (const entry of group) {
      const { cells } = entry.row;
      const single = differing.filter(
        index => !LIST.test(cellText(cells[index])),
      );
      entry.name = fullName(entry.name, textIn(cells, single));
    }
  }
}

/**
 * The rows with each variant's full name in the name's cell, less those that only add a picture or
 * a component to the item above.
 */
export function withVariantNames(rows, headerCells, mapping) {
  const mapped = Object.values(mapping).filter(Number.isInteger);
  const columns = columnsOf(headerCells, mapped);
  if (mapping.name === null || !Object.values(columns).flat().length) {
    return rows;
  }
  const named = joinOptions(rows, columns, mapping.name, mapped);
  joinTraits(named, columns.trait);
  return named.map(({ row, own, name }) =>
    name && name !== own
      ? {
          ...row,
          cells: Object.assign([...row.cells], { [mapping.name]: name }),
        }
      : row,
  );
}
