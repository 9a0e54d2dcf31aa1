import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';
import { useKeepAwake as useExpoKeepAwake } from 'expo-keep-awake';
import countedSound from '../assets/sounds/counted.wav';
import failedSound from '../assets/sounds/failed.wav';
import foundSound from '../assets/sounds/found.wav';
import unknownSound from '../assets/sounds/unknown.wav';
import { loadSound } from './sound';
import { ignoreFailure } from './support/deviceError.js';

// One, two and three pulses, each lower in pitch, so that they differ by touch and by ear.
const SIGNALS = {
  counted: {
    play: loadSound(countedSound),
    vibrate: () => impactAsync(ImpactFeedbackStyle.Heavy),
  },
  unknown: {
    play: loadSound(unknownSound),
    vibrate: () => notificationAsync(NotificationFeedbackType.Warning),
  },
  failed: {
    play: loadSound(failedSound),
    vibrate: () => notificationAsync(NotificationFeedbackType.Error),
  },
  // A mere click: nothing is saved yet, so it must not pass for a count.
  found: {
    play: loadSound(foundSound),
    vibrate: () => impactAsync(ImpactFeedbackStyle.Light),
  },
};

/** Vibrates, and beeps if `sound` is on. A missing speaker or motor never stops a count. */
export function signal(kind, { sound = true } = {}) {
  const { play, vibrate } = SIGNALS[kind];
  vibrate().catch(ignoreFailure);
  if (sound) {
    play().catch(ignoreFailure);
  }
}

export function useKeepAwake() {
  // Releasing a lock that the browser refused would reject.
  useExpoKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
