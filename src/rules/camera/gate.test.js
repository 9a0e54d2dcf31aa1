import fc from 'fast-check';
import { codeKey } from '../codes.js';
import { createScanGate } from './gate.js';

const EAN = '7805550001117';
const CASE = '17805550001114';
const LOT = '\x1d01078055500011171727063010L42';
const CATALOGUE = new Map([
  ...['A', 'B', 'C', 'D', 'Q', 'ABCDEF001', 'ABCDEG001'].map(code => [
    code,
    code,
  ]),
  [codeKey(EAN), 'tin'],
  ['TIN-1', 'tin'],
  [codeKey('7805550002220'), 'tin'],
  [codeKey(CASE), 'case of tins'],
]);

/** A read whose centre is at `x`, `y`. */
const seen = (value, { x = 0.5, y = 0.5, ...rest } = {}) => ({
  value,
  format: 'code-128',
  box: { x: x - 0.15, y: y - 0.05, width: 0.3, height: 0.1 },
  ...rest,
});
const ean = (value, place) => seen(value, { format: 'ean-13', ...place });
const qr = (value, place) => seen(value, { format: 'qr', ...place });

const [A, B, C, D] = [...'ABCD'].map(value => seen(value));
const [NEW, WRONG] = [seen('NEW'), ean('7801234567894')];
const AT_EDGE = { y: 0.1 };

// Frames, at 30 a second.
const FRAME_MS = 1000 / 30;
const times = (count, ...codes) => Array(count).fill(codes);
const during = (ms, ...codes) => times(Math.round(ms / FRAME_MS), ...codes);
const gap = ms => during(ms);
const covered = (...scenes) => ['sheet', ...scenes.flat(), 'sheet'];
const RESTART = ['restart'];
const repeat = (count, ...scenes) => Array(count).fill(scenes.flat()).flat();

async function scansIn(...scenes) {
  const gate = createScanGate(async code => CATALOGUE.get(codeKey(code)));
  const scans = [];
  let isCovered = false;
  for (const [frame, codes] of scenes.flat().entries()) {
    if (codes === 'restart') {
      gate.cameraRestarted();
    } else if (codes === 'sheet') {
      isCovered = !isCovered;
    } else {
      scans.push(await gate.read({ at: frame * FRAME_MS, codes, isCovered }));
    }
  }
  return scans.filter(Boolean).join(' ');
}

const gives = (name, scans, ...scenes) =>
  test(name, async () => expect(await scansIn(...scenes)).toBe(scans));

describe('a label in view counts once', () => {
  gives('through a blur', 'A', during(1500, A), gap(300), during(1200, A));
  gives(
    'and again on each return',
    'A A A',
    repeat(3, during(250, A), gap(1000)),
  );
  gives(
    'and a different one needs no pause',
    'A B C D',
    ...[A, B, C, D].map(code => during(250, code)),
  );
  gives(
    'and again after another took its place',
    'A B A',
    ...[A, B, A].map(code => during(700, code)),
  );
  gives(
    'when it is still there after a sheet',
    'A',
    times(2, A),
    covered(gap(5000)),
    gap(100),
    during(500, A),
  );
  gives(
    'until it leaves and returns after a sheet',
    'A A',
    times(2, A),
    covered(gap(5000)),
    repeat(2, during(250, A), gap(1000)),
  );
  gives(
    'when it is unknown and its sheet was closed',
    'NEW',
    during(300, NEW),
    covered(gap(5000)),
    during(1000, NEW),
  );
  gives(
    'while a restarted camera focuses',
    'A',
    during(500, A),
    RESTART,
    gap(1200),
    during(500, A),
  );
  gives(
    'when it is read only now and then',
    'A',
    repeat(4, times(1, A), gap(1500)),
  );
  gives(
    'when it is read in short bursts',
    'A',
    repeat(3, times(4, A), gap(1500)),
  );
  gives(
    'when it flickers after a good start',
    'A',
    during(1000, A),
    repeat(2, gap(400), times(1, A)),
    gap(1500),
    during(300, A),
  );
  gives(
    'when it reads well only briefly after a lapse',
    'A',
    times(2, A),
    repeat(2, gap(1000), during(300, A)),
  );
  gives(
    'when it fades out of focus and back',
    'A',
    during(1000, A),
    during(270, seen('A', { isFaint: true })),
    gap(1000),
    during(300, A),
  );
  gives(
    'when every read of it is faint',
    'A',
    repeat(2, during(500, seen('A', { isFaint: true })), gap(1500)),
  );
  gives(
    'and one that flickered has left after 2 s',
    'A A',
    repeat(2, repeat(3, gap(200), times(2, A)), gap(1900)),
  );
  gives(
    'as has one that only flashed by',
    'A A',
    repeat(2, times(2, A), gap(2100)),
  );
  gives(
    'but one that was barely read has not',
    'A',
    repeat(2, repeat(5, gap(200), times(1, A)), gap(3500)),
  );
  gives(
    'until 4 s have passed',
    'A A',
    repeat(2, repeat(2, gap(200), times(1, A)), gap(3900)),
  );
  gives(
    'and one that settled has left after 0.6 s',
    'A A',
    times(1, A),
    gap(1000),
    during(600, A),
    gap(700),
    times(2, A),
  );
  gives(
    'while iOS reports only its neighbour',
    'A',
    during(300, A),
    during(700, seen('B', AT_EDGE)),
    during(300, A),
  );
  gives(
    'and again beside a neighbour that never hid it',
    'A A',
    repeat(
      2,
      during(300, A, seen('B', AT_EDGE)),
      during(700, seen('B', AT_EDGE)),
    ),
  );
});

describe('under a sheet', () => {
  gives(
    'nothing is scanned',
    '',
    times(1, A),
    covered(during(1000, A)),
    times(1, A),
  );
  gives(
    'a label can come into view, to be scanned after it',
    'A',
    covered(during(1000, A)),
    times(2, A),
  );
  gives(
    'a label can show itself steady, so that its twin follows soon',
    'A A',
    times(2, A),
    covered(during(300, A), gap(3000)),
    gap(700),
    times(2, A),
  );
});

describe('one pack counts once', () => {
  const inTurn = (...codes) =>
    repeat(2, ...codes.map(code => during(700, code)));
  gives(
    'by its EAN and its GS1 DataMatrix',
    EAN,
    inTurn(ean(EAN), seen(LOT, { format: 'data-matrix' })),
  );
  gives(
    "by its EAN and the shop's sticker",
    EAN,
    inTurn(ean(EAN), seen('TIN-1')),
  );
  gives(
    'but two EANs of an item are two packs',
    `${EAN} 7805550002220`,
    times(2, ean(EAN)),
    times(2, ean('7805550002220')),
  );
  gives(
    'and its case is another',
    `${EAN} ${CASE}`,
    times(2, ean(EAN)),
    times(2, seen(CASE, { format: 'itf' })),
  );
});

describe('a misread counts nothing', () => {
  gives(
    'even if it is in the catalogue',
    'ABCDEF001',
    times(1, seen('ABCDEG001')),
    times(2, seen('ABCDEF001')),
  );
  gives(
    'nor if it comes again between good reads',
    'A',
    repeat(3, times(2, A), times(1, B)),
  );
  gives(
    'in three single reads',
    '',
    ...[ean(EAN), WRONG, ean('7801234567009')].map(code => times(1, code)),
  );
  gives(
    'when read twice in a row',
    'A',
    repeat(5, times(3, A), times(2, WRONG)),
  );
  gives(
    'when read more often than the known code',
    'A',
    repeat(2, times(5, WRONG), times(1, A)),
  );
  gives('when read beside the known code', 'A', during(1000, WRONG, A));
  gives(
    'between the reads of an unknown label',
    'NEW',
    repeat(12, times(1, WRONG), times(2, NEW)),
  );
  test.each(['17805550001115', '17805550', '96385074', '0017805550001114'])(
    'and ITF %s is one',
    async value =>
      expect(await scansIn(times(9, seen(value, { format: 'itf' })))).toBe(''),
  );
});

describe('an unknown label', () => {
  gives('follows a known one', 'A NEW', during(400, A), during(400, NEW));
  gives('needs more than five reads', '', times(5, NEW));
  gives(
    'gets through when it is poor',
    'NEW',
    repeat(6, times(1, NEW), gap(1000)),
  );
  gives(
    'gets through with a known one at the edge',
    'NEW',
    times(6, NEW, seen('A', AT_EDGE)),
  );
  gives('may be a QR', 'www', times(6, qr('www')));
  gives(
    'is its bar code, not the QR beside it',
    'NEW',
    during(1000, qr('www'), seen('NEW', { y: 0.6 })),
  );
  gives(
    "is passed over as the maker's QR beside a known code",
    'A',
    during(500, qr('www'), seen('A', AT_EDGE)),
    during(500, qr('www'), seen('A', { y: 0.6 })),
    during(500, qr('www')),
  );
  gives(
    "is passed over as the maker's QR beside a code just scanned",
    'NEW',
    during(500, qr('www'), NEW),
    during(500, qr('www')),
  );
  gives(
    'may be a QR beside a known QR, or beside an unknown bar code',
    'www',
    times(6, qr('www'), qr('Q', AT_EDGE), seen('NEW', AT_EDGE)),
  );
  gives(
    'is not believed while another is read as often',
    '',
    repeat(12, times(1, NEW), times(1, WRONG)),
  );
  gives('is not a blank', '', times(9, qr(' \n')));
});

describe('aiming', () => {
  gives(
    'a known QR or DataMatrix needs one read',
    'Q A',
    times(1, qr('Q')),
    times(1, seen('A', { format: 'data-matrix' })),
  );
  gives(
    'a code at the edge is left alone',
    'A',
    during(500, seen('B', AT_EDGE), A),
  );
  gives(
    'reads at the edge confirm nothing',
    '',
    during(500, seen('A', AT_EDGE)),
    times(1, A),
  );
  gives(
    'a label that strays to the edge has not left',
    'A',
    during(300, A),
    during(3000, seen('A', AT_EDGE)),
    during(300, A),
  );

  test.each([
    [{ x: 0.11 }, { x: 0.09 }],
    [{ x: 0.89 }, { x: 0.91 }],
    [{ y: 0.34 }, { y: 0.32 }],
    [{ y: 0.66 }, { y: 0.68 }],
  ])('the frame takes %j but not %j', async (inside, outside) => {
    expect(await scansIn(times(9, seen('A', inside)))).toBe('A');
    expect(await scansIn(times(9, seen('A', outside)))).toBe('');
  });

  test.each([{ x: 0.3 }, { x: 0.7 }, { y: 0.4 }, { y: 0.6 }])(
    'the code in the middle beats one at %j, in either order',
    async place => {
      expect(await scansIn(times(9, seen('B', place), A))).toBe('A');
      expect(await scansIn(times(9, A, seen('B', place)))).toBe('A');
    },
  );
});

test('frames wait in order for a slow lookup, which is made once for a label', async () => {
  const packOf = jest.fn(
    code =>
      new Promise(resolve => setTimeout(resolve, code === 'A' ? 20 : 0, code)),
  );
  const gate = createScanGate(packOf);
  const scans = await Promise.all(
    [A, A, A, B, B].map((code, at) => gate.read({ at, codes: [code] })),
  );
  expect(scans).toEqual([null, 'A', null, null, 'B']);
  expect(packOf).toHaveBeenCalledTimes(2);
});

test('labels that flicker and are misread each count once', () => {
  const burst = fc.record({
    reads: fc.integer({ min: 1, max: 4 }),
    misreads: fc.integer({ min: 0, max: 5 }),
    gapMs: fc.integer({ min: 100, max: 1500 }),
  });
  const label = fc.record({
    code: fc.constantFrom(A, B, C),
    bursts: fc.array(burst, { minLength: 2, maxLength: 6 }),
  });
  const framesOf = ({ code, bursts }) => [
    ...bursts.flatMap(({ reads, misreads, gapMs }) =>
      [times(reads, code), times(misreads, WRONG), gap(gapMs)].flat(),
    ),
    ...gap(4100),
  ];
  return fc.assert(
    fc.asyncProperty(fc.array(label, { maxLength: 4 }), async labels => {
      expect(await scansIn(...labels.map(framesOf))).toBe(
        labels.map(({ code }) => code.value).join(' '),
      );
    }),
    { seed: 11, numRuns: 50 },
  );
});
