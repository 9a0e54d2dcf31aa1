const SLOWEST_SCANNER_KEY_MS = 60;
/** Text that has stood this long is a search, and no part of the code that follows it. */
const REST_MS = 1500;

/** Tells a Bluetooth or USB scanner's typing from a person's, by its speed. */
export function createBurstWatch() {
  let last = { text: '', at: 0 };
  let start = { before: '', at: -Infinity };
  return {
    changed(text, at) {
      if (!last.text || at - last.at > REST_MS) {
        start = { before: last.text, at };
      }
      last = { text, at };
    },

    /** The end of the field's text that came at a scanner's speed, or null. */
    burstIn(text, at) {
      const burst = text.startsWith(start.before)
        ? text.slice(start.before.length)
        : text;
      const isFast = at - start.at < burst.length * SLOWEST_SCANNER_KEY_MS;
      return isFast && burst.trim() ? burst : null;
    },
  };
}
