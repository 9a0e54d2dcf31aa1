import { codeKey } from '../codes.js';

/** The aiming frame, as fractions of the camera view. */
export const AIM = { x: 0.1, y: 0.26, width: 0.8, height: 0.34 };

const OUT_OF_VIEW_MS = 600;
// A longer gap between frames is a stall, which says nothing about what was in view.
const LONGEST_FRAME_MS = 200;
// A camera that has just started sees nothing until it has focused.
const FOCUS_MS = 1000;

const centre = box => [box.x + box.width / 2, box.y + box.height / 2];

/** Of the codes centred inside the aiming frame, the nearest to its middle. */
function aimedCode(codes) {
  const [aimX, aimY] = centre(AIM);
  let nearest = null;
  let least = Infinity;
  for (const code of codes) {
    const [x, y] = centre(code.box);
    const [dx, dy] = [Math.abs(x - aimX), Math.abs(y - aimY)];
    const distance = Math.hypot(dx, dy);
    if (dx <= AIM.width / 2 && dy <= AIM.height / 2 && distance < least) {
      nearest = code;
      least = distance;
    }
  }
  return nearest;
}

/**
 * Turns camera frames into scans. A frame is `{ at, codes: [{ value, format, box }] }`.
 * While a sheet covers the scanner, feed it nothing: a held code then stays held.
 */
export function createScanGate() {
  /** Codes that were scanned and have not left the view: key → ms for which each was missing. */
  const held = new Map();
  /** A bar code read once, waiting for a second read that agrees. */
  let unconfirmed = null;
  let previousAt = null;

  function forgetDeparted(codes, elapsed) {
    const inView = new Set(codes.map(code => codeKey(code.value)));
    for (const [key, missing] of held) {
      if (inView.has(key)) {
        held.set(key, 0);
      } else if (missing + elapsed >= OUT_OF_VIEW_MS) {
        held.delete(key);
      } else {
        held.set(key, missing + elapsed);
      }
    }
    if (unconfirmed && !inView.has(unconfirmed.key)) {
      unconfirmed.missing += elapsed;
      unconfirmed = unconfirmed.missing < OUT_OF_VIEW_MS ? unconfirmed : null;
    }
  }

  return {
    /** The scanned string that this frame completes, or null. */
    read({ at, codes }) {
      forgetDeparted(
        codes,
        Math.min(at - (previousAt ?? at), LONGEST_FRAME_MS),
      );
      previousAt = at;

      const aimed = aimedCode(codes);
      const key = codeKey(aimed?.value);
      if (!key) {
        return null;
      }
      if (held.has(key)) {
        unconfirmed = null;
        return null;
      }
      // QR has error correction; a bar code can be misread with a valid check digit.
      if (aimed.format !== 'qr' && unconfirmed?.key !== key) {
        unconfirmed = { key, missing: 0 };
        return null;
      }
      unconfirmed = null;
      held.set(key, 0);
      return aimed.value;
    },

    cameraRestarted() {
      unconfirmed = null;
      for (const key of held.keys()) {
        held.set(key, -FOCUS_MS);
      }
    },
  };
}
