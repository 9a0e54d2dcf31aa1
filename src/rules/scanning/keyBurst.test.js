import { createBurstWatch } from './keyBurst.js';

const [SCANNER, PERSON] = [8, 200];

/** Types each `[pause before, keys, ms a key]` run, then presses Enter at the last run's pace. */
function burstAfter(runs) {
  const watch = createBurstWatch();
  let [text, at] = ['', 0];
  for (const [pause, keys, pace] of runs) {
    at += pause;
    for (const key of keys) {
      watch.changed((text += key), at);
      at += pace;
    }
  }
  return watch.burstIn(text, at);
}

test.each([
  ['a scanner', '96385074', [0, '96385074', SCANNER]],
  ['a person', null, [0, '96385074', PERSON]],
  ['a person who pauses', null, [0, '9638', PERSON], [3000, '5074', PERSON]],
  ['a stutter', '96385074', [0, '9638', SCANNER], [300, '5074', SCANNER]],
  [
    'a search, then a scanner',
    'B-1',
    [0, 'ma', PERSON],
    [3000, 'B-1', SCANNER],
  ],
])('%s gives the burst %j', (name, burst, ...runs) =>
  expect(burstAfter(runs)).toBe(burst),
);
