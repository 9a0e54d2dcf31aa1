import { fold } from '../../rules/text.js';
import { CURRENCY_CODES } from './currencies.js';
import { DISQUALIFIERS, FILLERS, HEADERS, SUFFIXES } from './headerWords.js';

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

const isSuffix = word =>
  suffixes.has(word) ||
  /^\d+$/.test(word) ||
  CURRENCY_CODES.has(word.toUpperCase());

/** For each known header, without its spaces, its rank under each field. Lower is better. */
const RANKS = new Map();
for (const [field, entries] of Object.entries(HEADERS)) {
  entries.forEach((entry, rank) => {
    for (const key of entry.replaceAll(' ', '').split(',')) {
      RANKS.set(key, { ...RANKS.get(key), [field]: rank });
    }
  });
}

/** `{ ranks, suffixed }` for a header that is known, else null. */
function recognise(cell) {
  if (typeof cell !== 'string' || cell.length > LONGEST_HEADER) {
    return null;
  }
  const whole = wordsOf(cell);
  if (whole.some(word => disqualifiers.has(word))) {
    return null;
  }
  const exact = RANKS.get(whole.join(''));
  if (exact) {
    return { ranks: exact, suffixed: false };
  }
  const words = wordsOf(cell.replace(BRACKETED, ' '));
  while (!RANKS.has(words.join('')) && isSuffix(words.at(-1) ?? '')) {
    words.pop();
  }
  const ranks = RANKS.get(words.join(''));
  return ranks ? { ranks, suffixed: true } : null;
}

/** Each field's column in a header row. Null where none fits, or where several fit equally. */
export function detectMapping(cells) {
  let free = cells.flatMap((cell, index) => {
    const known = recognise(cell);
    return known ? [{ index, ...known }] : [];
  });
  const mapping = {};
  for (const field of Object.keys(HEADERS)) {
    const rankOf = ({ ranks, suffixed }) => ranks[field] + (suffixed ? 0.5 : 0);
    const fitting = free
      .filter(column => field in column.ranks)
      .sort((a, b) => rankOf(a) - rankOf(b));
    const best = fitting.filter(
      column => rankOf(column) === rankOf(fitting[0]),
    );
    mapping[field] = best.length === 1 ? best[0].index : null;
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
