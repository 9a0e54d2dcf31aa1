import { searchWords } from '../rules/text.js';

const MOST_WORDS = 12;

/**
 * The clauses that walk `items` in name order from a cursor, keeping those that hold every word of
 * the query. The index covers them, so a miss never touches the table.
 */
export function nameOrder({ query = '', after, limit }) {
  // The longest word rules out the most items, so it is tried first.
  const words = searchWords(query)
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_WORDS);
  return {
    sql: `(searchText, items.id) > (?, ?) ${words.map(() => 'AND instr(searchText, ?)').join(' ')}
      ORDER BY searchText, items.id LIMIT ?`,
    params: [after?.searchText ?? '', after?.id ?? '', ...words, limit],
  };
}
