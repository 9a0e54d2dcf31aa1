import { searchWords } from '../../rules/text.js';
import { PAST_THE_END } from './searchBlocks.js';

const MOST_WORDS = 12;

export const ITEMS_BY_NAME =
  'searchBlocks block CROSS JOIN items INDEXED BY itemsByName';

/**
 * The clauses that walk `ITEMS_BY_NAME` from a cursor, keeping the items that hold every word of
 * the query. The index covers them, so a miss never touches the table.
 */
export function nameOrder({ query = '', after, limit }) {
  // The longest word rules out the most items, so it is tried first.
  const words = searchWords(query)
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_WORDS);
  const holdsAll = column =>
    words.map(() => `instr(${column}, ?)`).join(' AND ') || 'true';
  const from = after?.searchText ?? '';
  return {
    sql: `block.low >= (SELECT max(low) FROM searchBlocks WHERE low <= ?)
      AND (words IS NULL OR ${holdsAll('words')})
      AND searchText >= max(block.low, ?)
      AND searchText < coalesce(
        (SELECT min(low) FROM searchBlocks WHERE low > block.low), ${PAST_THE_END})
      AND ${holdsAll('searchText')} AND (+searchText, items.id) > (?, ?)
      ORDER BY block.low, searchText, items.id LIMIT ?`,
    params: [from, ...words, from, ...words, from, after?.id ?? '', limit],
  };
}
