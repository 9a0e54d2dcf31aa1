import { spansToSearch } from '../../rules/codeMatching.js';
import { searchWords } from '../../rules/text.js';
import { PAST_THE_END } from './searchBlocks.js';
import { CODES_IN_SPANS } from './storedCodes.js';

const MOST_WORDS = 12;

export const ITEMS_BY_NAME =
  'searchBlocks block CROSS JOIN items INDEXED BY itemsByName';

const ITEMS_WITH_CODE = `SELECT itemId FROM (${CODES_IN_SPANS})`;
const BLOCKS_WITH_CODE = `
  SELECT (SELECT max(low) FROM searchBlocks WHERE low <= owner.searchText)
  FROM items owner WHERE owner.id IN (${ITEMS_WITH_CODE})`;

/**
 * The clauses that walk `ITEMS_BY_NAME` from a cursor, keeping the items that hold every word of
 * the query, or a code that is equivalent to it. The index covers them, so a miss never touches
 * the table.
 */
export function nameOrder({ query = '', after, limit }) {
  // The longest word rules out the most items, so it is tried first.
  const words = searchWords(query)
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_WORDS);
  const eachWord = test => words.map(() => test).join(' AND ') || 'true';
  const spans = spansToSearch(query);
  const orByCode = test => (spans.length ? `OR ${test}` : '');
  const code = spans.length ? [JSON.stringify(spans)] : [];
  const from = after?.searchText ?? '';
  return {
    sql: `block.low >= (SELECT max(low) FROM searchBlocks WHERE low <= ?)
      AND (words IS NULL OR ${eachWord('instr(words, ?)')}
        ${orByCode(`+block.low IN (${BLOCKS_WITH_CODE})`)})
      AND searchText >= max(block.low, ?)
      AND searchText < coalesce(
        (SELECT min(low) FROM searchBlocks WHERE low > block.low), ${PAST_THE_END})
      AND (${eachWord('(instr(searchText, ?) OR instr(codesText, ?))')}
        ${orByCode(`+items.id IN (${ITEMS_WITH_CODE})`)})
      AND (+searchText, items.id) > (?, ?)
      ORDER BY block.low, searchText, items.id LIMIT ?`,
    params: [
      ...[from, ...words, ...code],
      ...[from, ...words.flatMap(word => [word, word]), ...code],
      ...[from, after?.id ?? '', limit],
    ],
  };
}
