import fc from 'fast-check';
import { COUNT_STORIES } from '../../../tests/support/countStories.js';
import { MAX_QUANTITY } from '../limits.js';
import {
  addToQuantity,
  conflictChoices,
  historyEntryOf,
  setQuantity,
  settleConflict,
  undoCount,
} from './countEdits.js';
import { blankRecord, editRecord } from './edits.js';
import { countsOf, reportedCount } from './lineCounts.js';
import { mergeRecord, mergeSettings } from './merge.js';

const at = (time, deviceId = 'a') => ({ deviceId, now: () => time });
const mergeLines = (stored, pushed) =>
  mergeRecord('countLines', stored, pushed);

test('each field takes its later edit, in either order of arrival', () => {
  const item = editRecord(
    'items',
    blankRecord({ id: 'x' }),
    { name: 'Tea', price: 1 },
    at(10),
  );
  const renamed = editRecord('items', item, { name: 'Chai', price: 2 }, at(20));
  const repriced = editRecord('items', item, { price: null }, at(30, 'b'));
  for (const versions of [
    [renamed, repriced],
    [repriced, renamed],
  ]) {
    expect(mergeRecord('items', ...versions)).toMatchObject({
      name: 'Chai',
      price: null,
      createdAt: 10,
      updatedAt: 30,
      stamps: { name: renamed.stamps.name, price: repriced.stamps.price },
    });
  }
});

test('a field left blank at creation beats nothing', () => {
  const create = (values, clock) =>
    editRecord('items', blankRecord({ id: 'x' }), values, clock);
  expect(
    mergeRecord(
      'items',
      create({ price: 5 }, at(1)),
      create({ price: null }, at(2, 'b')),
    ).price,
  ).toBe(5);
});

test('the later currency wins, in either order of arrival', () => {
  const older = { currencyCode: 'USD', stamp: '000000000000001.b' };
  const newer = { currencyCode: 'CLP', stamp: '000000000000002.a' };
  expect([
    mergeSettings(older, newer),
    mergeSettings(newer, older),
    mergeSettings(undefined, newer),
  ]).toEqual([newer, newer, newer]);
});

/** Plays the steps of a story. Returns the versions of the line that were `pushed` and `stored`. */
function play(steps) {
  const phones = Object.fromEntries(
    [...'abc'].map(id => [
      id,
      { line: blankRecord({ quantity: 0 }), history: [] },
    ]),
  );
  const pushed = [];
  const stored = [];
  const sync = phone => {
    if (phone.line.version) {
      pushed.push(phone.line);
      stored.push(mergeLines(stored.at(-1), phone.line));
    }
    phone.line = stored.at(-1) ?? phone.line;
  };
  steps.forEach((step, time) => {
    const [phone, act, n] = [phones[step[0]], step[1], Number(step.slice(2))];
    const clock = at(time + 1, step[0]);
    const { line, history } = phone ?? {};
    const change = (kind, edited) => {
      history.push(historyEntryOf(kind, line, edited));
      phone.line = edited;
    };
    if (!phone) {
      [...'abcabc'].forEach(id => sync(phones[id]));
    } else if (act === '=' || act === '-') {
      change('set', setQuantity(line, act === '=' ? n : null, null, clock));
    } else if (act === '+') {
      change('add', addToQuantity(line, n, null, clock));
    } else if (act === '!' && line.otherCounts) {
      change('settle', settleConflict(line, n, clock));
    } else if (act === '<' && history.length) {
      phone.line = undoCount(line, history.pop(), clock) ?? line;
    } else if (act === '~') {
      sync(phone);
    }
  });
  return { pushed, stored, line: stored.at(-1) };
}

const lineAfter = story => play(`${story} *`.split(' ')).line;
const quantitiesOf = line =>
  countsOf(line).map(count => count.quantity ?? null);

test.each(COUNT_STORIES)('%s: %s', (_, story, counts) => {
  expect(quantitiesOf(lineAfter(story))).toEqual(counts);
});

test.each([
  ['a+47 b+157', 204],
  ['a+36 * a+12 b+24', 72],
  ['a+36 * a+12 a+1 b+24 b+1', 74],
  ['a+30 * b+6 * a+12 b+24 c+100', 172],
  ['a+36 * a=12 b=24', 36],
  ['a+36 * a+12 b+24 b+5 b<', 72],
  ['a+36 * a+12 b+24 * a+1', 73],
  ['a+36 * a+12 b+24 * b+1', 73],
  ['a+36 * a+12 b+24 * a!72 a<', 72],
  ['a+36 * a+12 b+24 * b!72 b<', 72],
  ['a+36 * a+12 b+24 * a!72 * a+1 b+2', 75],
  ['a+47 b+157 * a+1 b+2', 207],
])('after %s the counts add up to %i', (story, sum) => {
  expect(conflictChoices(lineAfter(story)).sum).toBe(sum);
});

test('a version of a line that arrives again changes nothing, and a restored server catches up', () => {
  const step = fc
    .tuple(fc.constantFrom(...'abc'), fc.constantFrom(...'=+-<!~~~'), fc.nat(3))
    .map(parts => parts.join(''));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 30, size: 'max' }), steps => {
      const { pushed, stored, line } = play(steps);
      for (const version of [...pushed, ...stored]) {
        expect(countsOf(mergeLines(line, version))).toEqual(countsOf(line));
        expect(countsOf(mergeLines(version, line))).toEqual(countsOf(line));
      }
    }),
    { seed: 1, numRuns: 150 },
  );
});

test.each([
  ['a=1 * b=2 b=3', '000000000000001.a'],
  ['a=1 a=2', undefined],
  ['a=1 a~ b~ c=9 b=2', '000000000000001.a'],
  ['a=1 a~ b~ b=2 c=9', undefined],
])(
  'after %s, the first protocol is told that the shown count replaces %s',
  (story, stamp) => {
    expect(lineAfter(story).replaces).toBe(stamp);
  },
);

test.each([
  ['opens a conflict', 'a~ b=7', [7, 5]],
  ['joins another', 'a=4 b=7', [7, 4, 5]],
  ['is not listed twice', 'a=5 b=7', [7, 5]],
  ['reopens nothing', 'a=5 b=7 * a!12', [12]],
])('a count that an old server reported as lost %s', (_, story, counts) => {
  const flagged = { ...lineAfter('a~ b=7'), otherCounts: [reportedCount(5)] };
  expect(quantitiesOf(mergeLines(lineAfter(story), flagged))).toEqual(counts);
});

test.each([
  [5, ['x', 'x'], [5]],
  [5, ['x', 'y'], [5, 5]],
  [null, ['x', 'y'], [null, null]],
  [null, ['x', undefined], [null]],
])(
  'two counts of %s by the actions %j leave %j',
  (quantity, actions, counts) => {
    const versions = actions.map((action, index) =>
      setQuantity(blankRecord({}), quantity, null, at(1, `p${index}`), {
        action,
      }),
    );
    expect(quantitiesOf(mergeLines(...versions))).toEqual(counts);
  },
);

test.each([
  [47, [157], 204],
  [null, [2, 3], 5],
  [0, [7], null],
  [MAX_QUANTITY - 1, [1], MAX_QUANTITY],
  [MAX_QUANTITY, [1], null],
])('%s in conflict with %j can be added up to %s', (quantity, others, sum) => {
  const otherCounts = others.map(other => ({ quantity: other }));
  expect(conflictChoices({ quantity, otherCounts })).toEqual({
    quantities: [quantity, ...others],
    sum,
  });
});
