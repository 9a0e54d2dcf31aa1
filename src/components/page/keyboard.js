import { useSyncExternalStore } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// With a Bluetooth scanner connected, phones report a slim toolbar as the keyboard.
const TALLEST_TOOLBAR = 120;

// Kept outside React, so that a screen that opens over a showing keyboard knows of it.
let height = null;
const listeners = new Set();

function setHeight(next) {
  height = next;
  listeners.forEach(listener => listener());
}

// Only iOS tells in advance.
for (const when of ['Will', 'Did']) {
  Keyboard.addListener(`keyboard${when}Show`, ({ endCoordinates }) =>
    setHeight(endCoordinates.height),
  );
  Keyboard.addListener(`keyboard${when}Hide`, () => setHeight(null));
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const isOpen = () => height > TALLEST_TOOLBAR;

export function useKeyboardOpen() {
  return useSyncExternalStore(subscribe, isOpen);
}

/**
 * The padding that lifts a full-screen view above the keyboard. Neither system shrinks the window.
 * Content adds the bottom safe area itself whenever the keyboard is not open.
 */
export function useKeyboardSpace() {
  const reported = useSyncExternalStore(subscribe, () => height);
  const open = useKeyboardOpen();
  const { bottom } = useSafeAreaInsets();
  if (reported === null) {
    return 0;
  }
  // Android measures from the top of its navigation bar, and iOS from the screen's edge.
  const covered = reported + (Platform.OS === 'android' ? bottom : 0);
  return open ? covered : Math.max(0, covered - bottom);
}

/** True when the keyboard or a large font leaves so little height that decoration should go. */
export function useTightSpace() {
  const screen = useWindowDimensions();
  return useKeyboardOpen() || screen.height / screen.fontScale < 480;
}
