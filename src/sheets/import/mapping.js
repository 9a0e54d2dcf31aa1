import { fold } from '../../rules/text.js';
import { isCurrencyCode } from './currencies.js';
import { IMPORT_FIELDS } from './fields.js';

const FILLERS = 'de del el la al of the o or y and';

/** Words that may follow a header without changing what it is, as may a currency or a number. */
const SUFFIXES = `product producto item articulo required optional obligatorio requerido
  opcional ean upc gtin isbn number no unit unitario unidad each per por incl inc with con incluido
  iva vat tax actual current pesos euros`;

/** Words that make a header something other than the shop's own name, price or code. */
const DISQUALIFIERS = `cost costo coste compra purchase buy supplier vendor proveedor
  wholesale mayor mayorista mayoreo discount discounted descuento oferta offer promo rebajado old
  anterior total category categoria type tipo min minimum minimo max maximum maximo`;

const LONGEST_HEADER = 80;
const BRACKETED = /\([^)]*\)|\[[^\]]*\]/g;
const [fillers, suffixes, disqualifiers] = [
  FILLERS,
  SUFFIXES,
  DISQUALIFIERS,
].map(words => new Set(words.split(/\s+/)));

const wordsOf = text =>
  (
    fold(text.replace(/([a-z])([A-Z])/g, '$1 $2')).match(/\p{L}+|\d+/gu) ?? []
  ).filter(word => !fillers.has(word));

const couldBeHeader = cell =>
  typeof cell === 'string' && cell.length <= LONGEST_HEADER;

/** A header folded to its words, with one space between them. */
export const headerWords = cell =>
  couldBeHeader(cell) ? wordsOf(cell).join(' ') : '';

const isSuffix = word =>
  suffixes.has(word) || /^\d+$/.test(word) || isCurrencyCode(word);

/** For each known header, without its spaces, its rank under each field. Lower is better. */
const RANKS = new Map();
for (const [field, { headers }] of Object.entries(IMPORT_FIELDS)) {
  headers.forEach((entry, rank) => {
    for (const key of entry.replaceAll(' ', '').split(',')) {
      RANKS.set(key, { ...RANKS.get(key), [field]: rank });
    }
  });
}

function ranksPerShop(header) {
  const [field, described] =
    Object.entries(IMPORT_FIELDS).find(([, { perShop }]) =>
      perShop?.test(header),
    ) ?? [];
  return field && { [field]: described.headers.length };
}

/** `{ ranks, suffixed }` for a header that is known, else null. */
function recognise(cell) {
  // Under a question, such as `In stock?`, stands yes or no.
  if (!couldBeHeader(cell) || cell.endsWith('?')) {
    return null;
  }
  const whole = wordsOf(cell);
  const exact = RANKS.get(whole.join(''));
  if (exact) {
    return { ranks: exact, suffixed: false };
  }
  if (whole.some(word => disqualifiers.has(word))) {
    return null;
  }
  const words = wordsOf(cell.replace(BRACKETED, ' '));
  while (!RANKS.has(words.join('')) && isSuffix(words.at(-1) ?? '')) {
    words.pop();
  }
  const ranks = RANKS.get(words.join('')) ?? ranksPerShop(cell);
  return ranks ? { ranks, suffixed: true } : null;
}

/** How good a header is for a field, from 0 up. Undefined if it is not one of its headers. */
export const rankUnder = (field, cell) => recognise(cell)?.ranks[field];

/**
 * Each field's column in a header row. Null where none fits, or where several fit equally. Of
 * several barcodes the first is taken, since the others are read too.
 */
export function detectMapping(cells) {
  let free = cells.flatMap((cell, index) => {
    const known = recognise(cell);
    return known ? [{ index, ...known }] : [];
  });
  const mapping = {};
  for (const field of Object.keys(IMPORT_FIELDS)) {
    const rankOf = ({ ranks, suffixed }) => ranks[field] + (suffixed ? 0.5 : 0);
    const fitting = free
      .filter(column => field in column.ranks)
      .sort((a, b) => rankOf(a) - rankOf(b));
    const best = fitting.filter(
      column => rankOf(column) === rankOf(fitting[0]),
    );
    const isSettled =
      best.length === 1 ||
      (field === 'barcode' && best[0]?.ranks.sku === undefined);
    mapping[field] = isSettled ? (best[0]?.index ?? null) : null;
    free = free.filter(column => !best.includes(column));
  }
  return mapping;
}

/** How many of a row's cells are known headers. `Item 1` and `SKU-1` are likelier to be values. */
export const countKnownHeaders = cells =>
  cells.filter(cell => {
    const known = recognise(cell);
    return known && !(known.suffixed && /\d\s*$/.test(cell));
  }).length;
