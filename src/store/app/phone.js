import { signal } from '../../device/feedback';

// What screens may ask of the device directly.
export { useKeepAwake } from '../../device/feedback';
export { openSystemSettings } from '../../device/systemSettings';

/** A beep and a vibration: 'counted', 'found', 'unknown' or 'failed'. */
export const signalScan = kind => (dispatch, getState) =>
  signal(kind, { sound: getState().workspace.settings.sound });
