import { fold, searchWords } from '../../rules/text.js';
import { findItemsByCode, listItems } from './itemReads.js';

const hasLetter = text => /\p{L}/u.test(text);
const looksLikeCode = text => /\d/.test(text) && !/\s/.test(text.trim());

async function isSearch(tx, text, burst) {
  const matches = await listItems(tx, { query: text, limit: 20 });
  if (!burst) {
    return matches.length > 0 || !looksLikeCode(text);
  }
  // A pasted or dictated name arrives as fast as a scanner's code.
  const words = searchWords(text);
  return matches.some(({ name }) =>
    words.every(word => fold(name).includes(word)),
  );
}

/**
 * The code that Enter in a search field means, or null if the text is a person's search. `burst` is
 * the end of the text that came at a scanner's speed, if any.
 */
export async function readEnteredCode(tx, text, burst) {
  if (burst === text && !hasLetter(text)) {
    return text;
  }
  for (const code of new Set([text, burst ?? text])) {
    if ((await findItemsByCode(tx, code)).length) {
      return code;
    }
  }
  return (await isSearch(tx, text, burst)) ? null : (burst ?? text);
}
