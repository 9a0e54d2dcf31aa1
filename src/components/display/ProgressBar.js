import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/index.js';

export default function ProgressBar({ fraction, label }) {
  // Rounded down, so that a full bar means finished.
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: 2,
    borderRadius: 6,
    backgroundColor: colors.tint,
    alignSelf: 'stretch',
  },
  bar: { height: 8, borderRadius: 4, backgroundColor: colors.navy },
});
