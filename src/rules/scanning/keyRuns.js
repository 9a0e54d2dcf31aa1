// Tells a Bluetooth or USB scanner's keys from a person's, by their speed.
//
// A press is `{ text, at }`, or `{ key, at }` for 'Enter', 'Tab' and 'Backspace'. `text` holds
// several characters when a phone reports several keys at once, or text that `isPasted` or dictated.
// A run is presses in quick succession: it ends as a scan or as typing.

const SLOWEST_KEY_MS = 60;
/** Fingers can roll over two or three keys at that speed, so a short code must come faster. */
const MS_PER_KEY_IN_SHORT_CODES = [15, 30, 45];
/** A Bluetooth link can stall this long in the middle of a code. */
const LONGEST_STALL_MS = 300;
/** Until its speed shows, a run waits only this long: a typed digit must not join the next code. */
const LONGEST_FIRST_GAP_MS = 90;
const FEWEST_PRESSES_WITH_NO_END = 4;

export const NO_KEYS = { run: [], endingUntil: -Infinity };

const textOf = run => run.map(press => press.text).join('');

const isScannerSpeed = (keys, ms) =>
  ms <= keys * (MS_PER_KEY_IN_SHORT_CODES[keys - 1] ?? SLOWEST_KEY_MS);

export const mayBeScan = run =>
  run.length > 1 &&
  run.at(-1).at - run[0].at <= (textOf(run).length - 1) * SLOWEST_KEY_MS;

/** How long after its last key a run may still go on. */
export const patienceMs = run =>
  mayBeScan(run) ? LONGEST_STALL_MS : LONGEST_FIRST_GAP_MS;

function goesOn(run, { text = '', at }) {
  const gap = at - (run.at(-1)?.at ?? -Infinity);
  return (
    gap <= LONGEST_STALL_MS &&
    (gap <= text.length * SLOWEST_KEY_MS || gap <= patienceMs(run))
  );
}

const asScan = (run, endingUntil) => ({
  keys: { run: [], endingUntil },
  typed: [],
  scan: { code: textOf(run), run },
});

/** Returns the new `keys`, the presses now known to be `typed`, and the `scan` that ended, if any. */
export function hearPress(keys, press) {
  const { run, endingUntil } = keys;
  if (press.text) {
    return goesOn(run, press)
      ? { keys: { ...NO_KEYS, run: [...run, press] }, typed: [] }
      : { keys: { ...NO_KEYS, run: [press] }, typed: run };
  }
  if (press.key !== 'Backspace') {
    // Some scanners end a code with two keys, such as Tab and Enter.
    if (press.at <= endingUntil) {
      return { keys, typed: [] };
    }
    if (
      goesOn(run, press) &&
      isScannerSpeed(textOf(run).length, press.at - run[0].at)
    ) {
      const wait = press.key === 'Tab' ? LONGEST_STALL_MS : SLOWEST_KEY_MS;
      return asScan(run, press.at + wait);
    }
  }
  return { keys: NO_KEYS, typed: [...run, press] };
}

/** Where Tab cannot be heard, a scanner's run that just stops is a scan too. Else returns null. */
export function hearSilence({ run }) {
  const isHeldKey = new Set(textOf(run)).size === 1;
  const keyed = run.filter(press => !press.isPasted);
  return keyed.length >= FEWEST_PRESSES_WITH_NO_END &&
    isScannerSpeed(textOf(run).length - 1, run.at(-1).at - run[0].at) &&
    !isHeldKey
    ? asScan(run, run.at(-1).at + LONGEST_STALL_MS)
    : null;
}

/** The text after one more key, which is 'Backspace' or what it types. */
export const withKey = (text, key) =>
  key === 'Backspace' ? text.slice(0, -1) : text + key;
