import { hearPress, hearSilence, NO_KEYS } from './keyRuns.js';

const NAMES = { '\n': 'Enter', '\t': 'Tab', '\b': 'Backspace' };
const CODE = '7801234567894';

/** Each part is `[pause before it, its keys, ms between them]`. */
function hear(parts) {
  const heard = { keys: NO_KEYS, scans: [], typed: '' };
  let at = 1000;
  for (const [pause, text, gap = 5] of parts) {
    at += pause - gap;
    for (const character of text) {
      at += gap;
      const key = NAMES[character];
      const { keys, typed, scan } = hearPress(
        heard.keys,
        key ? { key, at, character } : { text: character, at, character },
      );
      heard.keys = keys;
      heard.typed += typed.map(press => press.character).join('');
      heard.scans.push(...(scan ? [scan.code] : []));
    }
  }
  return heard;
}

// prettier-ignore
test.each([
  ['Enter ends a code', [[0, `${CODE}\n`]], [CODE], ''],
  ['Tab ends a code', [[0, `${CODE}\t`]], [CODE], ''],
  ['Tab and Enter end one code', [[0, `${CODE}\t\nA-1\n\n`]], [CODE, 'A-1'], ''],
  ['keys with one time are a code', [[0, `${CODE}\n`, 0]], [CODE], ''],
  ['a slow Bluetooth scanner is heard', [[0, `${CODE}\n`, 60]], [CODE], ''],
  ['a little slower is typing', [[0, '1234\n', 61]], [], '1234\n'],
  ['a stall does not split a code', [[0, '78012'], [300, '34567894\n']], [CODE], ''],
  ['a hiccup after the first key does not split a code', [[0, '7'], [90, '801234567894\n']], [CODE], ''],
  ['nor does a stall after the second', [[0, '78', 60], [300, '01234567894\n']], [CODE], ''],
  ['brisk typing is not waited for', [[0, '24', 61], [100, `${CODE}\n`]], [CODE], '24'],
  ['Enter may stall after Tab', [[0, `${CODE}\t`], [300, '\n']], [CODE], ''],
  ['a stall before Enter does not lose it', [[0, CODE], [250, '\n']], [CODE], ''],
  ['a longer pause is a person', [[0, CODE], [301, '\n']], [], `${CODE}\n`],
  ['a one-character code is a scan', [[0, '1\n']], ['1'], ''],
  ['fingers that roll over two keys are typing', [[0, '24\n', 40]], [], '24\n'],
  ['a quick pair and a slow Enter are typing', [[0, '24'], [90, '\n']], [], '24\n'],
  ['a number before a code is no part of it', [[0, '5'], [100, `${CODE}\n`]], [CODE], '5'],
  ['a number straight after a code is typing', [[0, `${CODE}\n`], [50, '2\n', 100]], [CODE], '2\n'],
  ['Enter a moment after a code is typing', [[0, `${CODE}\n`], [100, '\n']], [CODE], '\n'],
  ['Backspace after a code is typing', [[0, `${CODE}\n\b`]], [CODE], '\b'],
  ['no scanner presses Backspace', [[0, 'abcd\b']], [], 'abcd\b'],
])('%s', (name, parts, scans, typed) => {
  expect(hear(parts)).toMatchObject({ scans, typed });
});

test.each([
  [[0, CODE], CODE],
  [[0, 'A-12'], 'A-12'],
  [[0, 'the'], undefined],
  [[0, 'hammer', 90], undefined],
  [[0, '000000', 30], undefined],
])('with no ending that can be heard, %j is the scan %s', (part, code) => {
  expect(hearSilence(hear([part]).keys)?.scan.code).toBe(code);
});

test('text that a phone reports in pieces is one run, and a scan unless it was pasted', () => {
  const pieces = ['78', '0123', '4567', '894'];
  const codeOf = (gap, isPasted) =>
    hearSilence(
      pieces.reduce(
        (keys, text, i) =>
          hearPress(keys, { text, at: i * gap, isPasted }).keys,
        NO_KEYS,
      ),
    )?.scan.code;
  expect(codeOf(240, false)).toBe(CODE);
  expect(codeOf(241, false)).toBeUndefined();
  expect(codeOf(240, true)).toBeUndefined();
});
