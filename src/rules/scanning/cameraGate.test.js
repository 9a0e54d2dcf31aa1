import { createScanGate } from './cameraGate.js';

const seen = (value, x = 0.4, format = 'code-128') => ({
  value,
  format,
  box: { x, y: 0.4, width: 0.1, height: 0.1 },
});
const [A, B, C, D] = ['A', 'B', 'C', 'D'].map(value => seen(value));
const COVERED = null;

/** Plays `[ms, codes]` scenes at 20 frames a second. While covered, the gate gets no frames. */
function scansIn(scenes) {
  const gate = createScanGate();
  let at = 0;
  return scenes
    .flatMap(([ms, codes]) => Array(ms / 50).fill(codes))
    .map(codes => {
      at += 50;
      return codes && gate.read({ at, codes });
    })
    .filter(Boolean);
}

test.each([
  [
    'a held code with a blur counts once',
    [
      [1500, [A]],
      [300, []],
      [1200, [A]],
    ],
    ['A'],
  ],
  [
    'a code that leaves and returns counts again',
    [
      [250, [A]],
      [1000, []],
      [250, [A]],
      [1000, []],
      [250, [A]],
    ],
    ['A', 'A', 'A'],
  ],
  [
    'a different code needs no pause',
    [A, B, C, D].map(code => [250, [code]]),
    ['A', 'B', 'C', 'D'],
  ],
  [
    'a bar code needs two agreeing reads',
    [
      [50, [A]],
      [100, [B]],
    ],
    ['B'],
  ],
  ['single reads count nothing', [A, B, C].map(code => [50, [code]]), []],
  ['a QR needs one read', [[50, [seen('Q', 0.4, 'qr')]]], ['Q']],
  ['a code at the edge is left alone', [[500, [seen('B', 0), A]]], ['A']],
  [
    'a code still in view after a sheet is not counted again',
    [
      [250, [A]],
      [5000, COVERED],
      [50, []],
      [500, [A]],
    ],
    ['A'],
  ],
])('%s', (name, scenes, scans) => expect(scansIn(scenes)).toEqual(scans));
