import { codeKey, isGtin } from '../codes.js';
import { createQueue } from '../queue.js';
import { aimedCodes } from './aiming.js';
import { createPresence } from './presence.js';

// A longer gap between frames is a stall, which says nothing about what was in view.
const LONGEST_FRAME_MS = 200;
// A camera that has just started sees nothing until it has focused.
const FOCUS_MS = 1000;
// A misread can have a valid check digit and come again, but it is hardly ever in the catalogue.
// QR and DataMatrix correct their own errors.
const READS_NEEDED = { knownSquare: 1, known: 2, unknown: 6 };

const isSquare = ({ format }) => format === 'qr' || format === 'data-matrix';

/** Part of an ITF code reads as a shorter one, so only a whole ITF-14 is believed. */
const isBelievable = ({ value, format }) =>
  format === 'itf' ? value.length === 14 && isGtin(value) : value.trim() !== '';

function readsNeeded(code) {
  if (!code.label.pack) {
    return READS_NEEDED.unknown;
  }
  return isSquare(code) ? READS_NEEDED.knownSquare : READS_NEEDED.known;
}

/**
 * Turns camera frames into scans: a label in view counts once, however badly it reads, and a
 * misread counts nothing. A frame is `{ at, codes: [{ value, format, box, isFaint }], isCovered }`.
 * `packOf(value)` resolves to a name for what that code counts, or to null if it is unknown.
 */
export function createScanGate(packOf) {
  const frames = createQueue();
  let labelsInView = [];
  let previousAt = null;

  async function labelOf({ value, format }) {
    const key = codeKey(value);
    const again = labelsInView.find(label => label.keys.has(key));
    if (again) {
      return again;
    }
    const pack = await packOf(value);
    // One pack can carry two kinds of code, such as its EAN and the shop's own sticker.
    let label = labelsInView.find(
      other => pack && other.pack === pack && other.format !== format,
    );
    if (!label) {
      label = {
        pack,
        format,
        keys: new Set(),
        seenWith: new WeakSet(),
        presence: createPresence(),
        reads: 0,
        isScanned: false,
      };
      labelsInView.push(label);
    }
    label.keys.add(key);
    return label;
  }

  function followLabels(codes, aimed, elapsed) {
    for (const label of labelsInView) {
      const own = codes.find(code => code.label === label);
      // iOS reports one bar code a frame, so a neighbour can stand in for a label that is still there.
      const mayBeHidden =
        aimed.length === 0 &&
        codes.some(code => !label.seenWith.has(code.label));
      if (own) {
        label.presence.seenFor(elapsed, own);
        codes.forEach(code => label.seenWith.add(code.label));
      } else if (!mayBeHidden) {
        label.presence.missedFor(elapsed);
      }
    }
  }

  function holdLabels(moreMs) {
    for (const label of labelsInView) {
      label.reads = 0;
      label.presence.excuse(moreMs);
    }
  }

  const isMakersCode = code =>
    isSquare(code) &&
    labelsInView.some(
      other =>
        (other.pack || other.isScanned) &&
        !isSquare(other) &&
        code.label.seenWith.has(other),
    );

  const chooseTarget = aimed =>
    aimed.find(code => code.label.pack) ??
    aimed.find(code => !isSquare(code)) ??
    aimed.find(code => !isMakersCode(code));

  /** Each read speaks against the other codes that were read in its place. */
  function doubtOthers({ label: read }) {
    for (const other of labelsInView.filter(label => label !== read)) {
      if (read.isScanned || (read.pack && !other.pack)) {
        other.reads = 0;
      } else if (!other.pack) {
        other.reads = Math.max(0, other.reads - 1);
      }
    }
  }

  async function readFrame(frame) {
    const codes = [];
    for (const code of frame.codes.filter(isBelievable)) {
      codes.push({ ...code, label: await labelOf(code) });
    }
    const aimed = aimedCodes(codes);
    const elapsed = frame.at - (previousAt ?? frame.at);
    previousAt = frame.at;
    followLabels(codes, aimed, Math.min(elapsed, LONGEST_FRAME_MS));
    // A phone drifts while its user answers a sheet, so meanwhile nothing is scanned or leaves.
    if (frame.isCovered) {
      holdLabels(0);
      return null;
    }
    labelsInView = labelsInView.filter(label => !label.presence.hasLeft());

    const target = chooseTarget(aimed);
    if (!target) {
      return null;
    }
    doubtOthers(target);
    const { label } = target;
    label.reads += 1;
    if (label.isScanned || label.reads < readsNeeded(target)) {
      return null;
    }
    label.isScanned = true;
    return target.value;
  }

  return {
    /** Resolves to the scanned string that this frame completes, or null. Frames keep their order. */
    read: frame => frames.run(() => readFrame(frame)),

    cameraRestarted: () => holdLabels(FOCUS_MS),
  };
}
