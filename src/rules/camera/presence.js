const LEFT_AFTER_MS = { steady: 600, flickering: 2000 };
// A camera that has just started sees nothing until it has focused.
const FOCUS_MS = 1000;
/** Steadiness is time spent reading well, less lapses. Its bounds keep it to the recent past. */
const STEADINESS = { least: -300, steady: 180, most: 500 };
const LAPSE_WEIGHT = 2;

/**
 * Whether a label is still in view. A poor one goes unread for long stretches without moving, so
 * it is given longer than one that read steadily.
 */
export function createPresence() {
  let steadiness = 0;
  let missingMs = 0;
  let graceMs = 0;

  return {
    seenFor(ms, { isFaint }) {
      const change = (isFaint ? -ms : ms) - LAPSE_WEIGHT * missingMs;
      steadiness = Math.max(
        STEADINESS.least,
        Math.min(steadiness + change, STEADINESS.most),
      );
      missingMs = 0;
      graceMs = 0;
    },

    missedFor(ms) {
      missingMs += ms;
    },

    awaitFocus() {
      missingMs = 0;
      graceMs = FOCUS_MS;
    },

    hasLeft() {
      const manner = steadiness >= STEADINESS.steady ? 'steady' : 'flickering';
      return missingMs >= LEFT_AFTER_MS[manner] + graceMs;
    },
  };
}
