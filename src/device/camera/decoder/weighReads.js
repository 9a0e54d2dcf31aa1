// A bar code's `lineCount` is how many lines across it gave the same digits. A square code's is 0.

/** In a picture as taken, misreads have been seen on up to 14 lines. */
const SURE_LINES = 20;
const CLEAR_LINES = 12;

export const isSure = ({ lineCount }) => lineCount >= SURE_LINES;

function isSamePlace({ box: a }, { box: b }) {
  const apart = Math.hypot(
    a.x + a.width / 2 - (b.x + b.width / 2),
    a.y + a.height / 2 - (b.y + b.height / 2),
  );
  return apart < Math.max(a.width, a.height) / 2;
}

/**
 * One picture's codes, from its reads as taken and sharpened. Sharpened lines are misread far less
 * often, so they settle a disagreement. A code `isFaint` if few lines of one try alone gave it.
 */
export function weighReads(asTaken, sharpened) {
  const isIn = (reads, { value }) => reads.some(read => read.value === value);
  const isReplaced = read =>
    !isSure(read) &&
    read.lineCount > 0 &&
    sharpened.some(other => isSamePlace(other, read));
  const isFaint = read =>
    read.lineCount > 0 &&
    read.lineCount < CLEAR_LINES &&
    !(isIn(asTaken, read) && isIn(sharpened, read));

  return [...asTaken.filter(read => !isReplaced(read)), ...sharpened].map(
    read => ({ ...read, isFaint: isFaint(read) }),
  );
}
