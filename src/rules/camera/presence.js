const LEFT_AFTER_MS = { steady: 600, flickering: 2000, barelyRead: 4000 };
/** Steadiness is time spent reading well, less lapses. Its bounds keep it to the recent past. */
const STEADINESS = { least: -300, steady: 180, most: 400 };
const LAPSE_WEIGHT = 2;
const FEW_READS = 5;

/**
 * Whether a label is still in view. A poor one goes unread for long stretches without moving, so
 * it is given longer than one that read steadily.
 */
export function createPresence() {
  let steadiness = 0;
  let missingMs = 0;
  let excusedMs = 0;
  let reads = 0;

  function manner() {
    if (steadiness >= STEADINESS.steady) {
      return 'steady';
    }
    return steadiness < 0 && reads <= FEW_READS ? 'barelyRead' : 'flickering';
  }

  return {
    seenFor(ms, { isFaint }) {
      const change = (isFaint ? -ms : ms) - LAPSE_WEIGHT * missingMs;
      // After an excused absence it starts afresh, no worse than a new label.
      const least = excusedMs > 0 ? 0 : STEADINESS.least;
      steadiness = Math.max(
        least,
        Math.min(steadiness + change, STEADINESS.most),
      );
      missingMs = 0;
      excusedMs = 0;
      reads += 1;
    },

    missedFor(ms) {
      missingMs += ms;
    },

    /** Its absence so far, and for `moreMs`, is no sign that it has left. */
    excuse(moreMs) {
      excusedMs = missingMs + moreMs;
    },

    hasLeft() {
      return missingMs >= LEFT_AFTER_MS[manner()] + excusedMs;
    },
  };
}
