/** Resolves in a later turn of the event loop, so that progress is drawn and taps are heard. */
export const letScreenPaint = () =>
  new Promise(resolve => setTimeout(resolve, 0));
