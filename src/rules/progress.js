import { AppError } from './AppError.js';

/** Resolves in a later turn of the event loop, so that progress is drawn and taps are heard. */
export const letScreenPaint = () =>
  new Promise(resolve => setTimeout(resolve, 0));

/** Each pause can cost a frame, so not every slice takes one. */
const PAINT_EVERY_MS = 80;

/**
 * Makes the `report(fraction)` that a long job awaits between its slices. It lets the screen draw
 * and hear taps, and throws once the job is cancelled. `mustPaint` is for before a long step.
 */
export function createReporter({ onProgress, isCancelled } = {}) {
  let paintedAt = performance.now();
  return async (fraction, { mustPaint } = {}) => {
    onProgress?.(fraction);
    if (mustPaint || performance.now() - paintedAt >= PAINT_EVERY_MS) {
      await letScreenPaint();
      paintedAt = performance.now();
    }
    if (isCancelled?.()) {
      throw new AppError('cancelled');
    }
  };
}

/** A `report` for each step of a job, given how long each takes beside the others. */
export function splitReporter(report, weights) {
  const total = weights.reduce((sum, weight) => sum + weight);
  let next = 0;
  return weights.map(weight => {
    const start = next;
    next += weight;
    return (fraction, options) =>
      report((start + fraction * weight) / total, options);
  });
}
