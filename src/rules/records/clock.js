import { originOf } from './countOrigins.js';
import { retimeStamp } from './stamps.js';

/** Smaller errors are no more than the uncertainty of asking a server for the time. */
export const NOTICEABLE_MS = 1000;
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/**
 * The device's time, moved by the `offset` that the server last taught it. When the user sets the
 * device's clock back, dates follow it, but stamps run on evenly, `stampLead` ahead. They then all
 * have one error, which the next call to the server measures.
 */
export function createClock(deviceTime, uptime = () => performance.now()) {
  let startedAt = deviceTime() - uptime();

  function deviceClockSet(jump) {
    clock.stampLead += clock.offset - Math.round(jump);
    clock.offset = 0;
  }

  const clock = {
    deviceId: null,
    offset: 0,
    stampLead: 0,
    now() {
      const time = deviceTime();
      const jump = time - uptime() - startedAt;
      startedAt += jump;
      // Uptime stops while a phone sleeps, so a jump forward counts only if it cancels the offset.
      const catchesUp =
        jump > MINUTE_MS && Math.abs(jump - clock.offset) < MINUTE_MS;
      if (jump < -MINUTE_MS || catchesUp) {
        deviceClockSet(jump);
      }
      return time + clock.offset;
    },
    /** Takes over from the last launch, when the device's clock read `lastReading`. */
    resume({ lastReading, ...state }) {
      Object.assign(clock, state);
      // It went back by this and the time between launches. Wrong zones and dates are whole hours.
      const setBack = lastReading - deviceTime();
      if (setBack > MINUTE_MS) {
        deviceClockSet(-Math.ceil(setBack / HOUR_MS) * HOUR_MS);
      }
    },
  };
  return clock;
}

/** How far ahead a clock is, from its readings before and after the server read its own. */
export const clockError = (before, serverTime, after) =>
  serverTime < before || serverTime > after
    ? Math.round((before + after) / 2 - serverTime)
    : 0;

/**
 * Makes the function that gives an edit's true time, on a clock that was right at `checkedAt` and
 * is `error` ahead `now`. A time that cannot be placed goes first, so that it beats no later edit.
 */
export const timeCorrector =
  ({ checkedAt, error, now }) =>
  time => {
    const corrected = time - error;
    if (time <= checkedAt) {
      return time;
    }
    if (corrected > checkedAt && corrected <= now + NOTICEABLE_MS) {
      return Math.min(corrected, now);
    }
    return time <= now ? time : checkedAt + 1;
  };

/** The record with the times of its edits passed through `correct`. */
export function retimeRecord(kind, record, correct) {
  const retime = stamp => retimeStamp(stamp, correct);
  const retimed = {
    ...record,
    updatedAt: correct(record.updatedAt),
    stamps: Object.fromEntries(
      Object.entries(record.stamps).map(([name, at]) => [name, retime(at)]),
    ),
  };
  if (record.createdAt) {
    retimed.createdAt = Math.min(record.createdAt, retimed.updatedAt);
  }
  if (kind === 'countLines') {
    retimed.origin = originOf(record);
    retimed.replaces = retime(record.replaces);
    delete retimed.countedAt;
    retimed.otherCounts &&= record.otherCounts.map(count => ({
      ...count,
      stamp: retime(count.stamp),
    }));
  }
  return retimed;
}
