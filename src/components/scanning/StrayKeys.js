import { Platform, StyleSheet, View } from 'react-native';

/**
 * Goes first in a screen or sheet. When keys arrive with no field focused, Android focuses the
 * first thing that it can, and a barcode scanner's Enter would then press Back or Close.
 */
export default function StrayKeys() {
  return Platform.OS === 'android' ? (
    <View
      focusable
      collapsable={false}
      importantForAccessibility="no"
      style={styles.speck}
    />
  ) : null;
}

// A view with no size cannot take the focus.
const styles = StyleSheet.create({
  speck: { position: 'absolute', width: 1, height: 1 },
});
