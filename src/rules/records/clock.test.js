import {
  clockError,
  createClock,
  retimeRecord,
  timeCorrector,
} from './clock.js';
import { nextStamp, stampTime } from './stamps.js';

const HOUR = 3_600_000;
const NOON = 12 * HOUR;

/** A clock at noon, and a reader of its date and its next stamp's time. */
function startClock(saved) {
  const device = { time: NOON, uptime: 5000 };
  const clock = createClock(
    () => device.time,
    () => device.uptime,
  );
  clock.resume({ deviceId: 'a', ...saved });
  return {
    device,
    read: () => [clock.now(), stampTime(nextStamp(null, clock))],
  };
}

test.each([
  ['set back, stamps run on', 0, -HOUR, [NOON - HOUR, NOON]],
  [
    'set back to the true time, its offset goes',
    -HOUR,
    -HOUR,
    [NOON - HOUR, NOON - HOUR],
  ],
  [
    'set forward to the true time, its offset goes',
    HOUR,
    HOUR,
    [NOON + HOUR, NOON + HOUR],
  ],
  [
    'asleep, its offset stays',
    HOUR,
    3 * HOUR,
    [NOON + 4 * HOUR, NOON + 4 * HOUR],
  ],
  ['nudged back, its offset stays', 900, -500, [NOON + 400, NOON + 400]],
  ['nudged forward, its offset stays', 900, 500, [NOON + 1400, NOON + 1400]],
])('a device %s', (_, offset, jump, times) => {
  const { device, read } = startClock({ offset });
  device.time += jump;
  expect([read(), read()]).toEqual([times, times]);
});

test.each([
  [NOON - HOUR, 0],
  [NOON + 2000, 0],
  [NOON + 1.2 * HOUR, 2 * HOUR],
])(
  'a launch at noon after one that ended at %i stamps %i ahead',
  (lastReading, lead) => {
    expect(startClock({ lastReading }).read()).toEqual([NOON, NOON + lead]);
  },
);

test('a clock is wrong only by more than the call could have taken', () => {
  expect([50, 100, 200, 250].map(time => clockError(100, time, 200))).toEqual([
    100, 0, 0, -100,
  ]);
});

test.each([
  ['before the last check stays', -5000, 10_000, 10_000],
  ['on the wrong clock moves', 5000, 17_000, 12_000],
  ['on a slow clock moves, but not past now', -5000, 15_500, 20_000],
  ['from before the clock went fast stays', 5000, 15_000, 15_000],
  ['from before the clock went slow stays', -5000, 20_000, 20_000],
  ['that cannot be placed goes first', 0, 90_000, 10_001],
])('an edit %s', (_, error, time, corrected) => {
  expect(timeCorrector({ checkedAt: 10_000, error, now: 20_000 })(time)).toBe(
    corrected,
  );
});

test('retiming a line moves every stamp and keeps the ids of its counts', () => {
  const line = {
    createdAt: 95,
    updatedAt: 90,
    countedAt: 90,
    stamps: { quantity: '000000000000090.a' },
    replaces: '000000000000080.b',
    otherCounts: [{ stamp: '000000000000070.c', origin: { id: 'c:70' } }],
  };
  expect(retimeRecord('countLines', line, time => time - 60)).toEqual({
    createdAt: 30,
    updatedAt: 30,
    stamps: { quantity: '000000000000030.a' },
    replaces: '000000000000020.b',
    origin: { id: 'a:90', seen: ['b:80'] },
    otherCounts: [{ stamp: '000000000000010.c', origin: { id: 'c:70' } }],
  });
});

test('a stamp follows the one that it replaces, whatever the clock says', () => {
  expect(nextStamp('000000000000090.b', { deviceId: 'a', now: () => 5 })).toBe(
    '000000000000091.a',
  );
});
