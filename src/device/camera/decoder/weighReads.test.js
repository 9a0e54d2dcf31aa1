import { weighReads } from './weighReads.js';

const read = (value, lineCount, y = 100) => ({
  value,
  lineCount,
  box: { x: 100, y, width: 200, height: 20 },
});

test.each([
  [
    'a sharpened read replaces a weak one',
    [read('X', 14)],
    [read('A', 12, 150)],
    'A',
  ],
  ['but not one elsewhere', [read('B', 14)], [read('A', 12, 250)], 'B A'],
  ['nor a sure one', [read('B', 20)], [read('A', 12)], 'B A'],
  ['nor a square code', [read('Q', 0)], [read('A', 12)], 'Q A'],
  ['few lines as taken are faint', [read('A', 11)], [], 'A?'],
  ['few sharpened lines are faint', [], [read('A', 11)], 'A?'],
  [
    'a low label that both tries read is clear',
    [read('A', 4)],
    [read('A', 2)],
    'A',
  ],
])('%s', (_, asTaken, sharpened, expected) => {
  const codes = weighReads(asTaken, sharpened);
  expect(
    codes.map(code => code.value + (code.isFaint ? '?' : '')).join(' '),
  ).toBe(expected);
});
