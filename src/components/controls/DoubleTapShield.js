import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android allows a double tap 300 ms between its taps. */
export const DOUBLE_TAP_MS = 350;
let lastTapAt = -Infinity;

export function noteTap() {
  lastTapAt = performance.now();
}

const msLeft = () => lastTapAt + DOUBLE_TAP_MS - performance.now();

/** Covers what a tap has just brought up under the finger, so that a double tap counts as one. */
export default function DoubleTapShield() {
  const [isUp, setUp] = useState(() => msLeft() > 0);
  useEffect(() => {
    if (isUp) {
      const timer = setTimeout(() => setUp(false), msLeft());
      return () => clearTimeout(timer);
    }
  }, [isUp]);
  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
