import { Platform, StyleSheet, View } from 'react-native';

/**
 * Follows a text field. On Android a scanner's Tab moves the focus to the next thing that can take
 * it, and an Enter after that would press it. This takes both, and does nothing.
 */
export default function StrayKeys({ inRow }) {
  return Platform.OS === 'android' ? (
    <View
      focusable
      collapsable={false}
      importantForAccessibility="no"
      style={[styles.speck, !inRow && styles.inCorner]}
    />
  ) : null;
}

// A view with no size cannot take the focus.
const styles = StyleSheet.create({
  speck: { width: 1, height: 1 },
  inCorner: { position: 'absolute', left: 1 },
});
