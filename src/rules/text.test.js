import { cleanText, fold, searchTextOf } from './text.js';

test.each([
  ['Ñ', 'n'],
  ['½”', '1/2"'],
  ['‘Ｔé’', "'te'"],
])('%j is searched as %j', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test('missing text is blank, and half an emoji is replaced', () => {
  expect(searchTextOf({ name: 'Té', sku: null })).toBe('te\n\n');
  expect([null, '\ud83d'].map(cleanText)).toEqual([null, '\ufffd']);
});
