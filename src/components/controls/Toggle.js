import { StyleSheet, View } from 'react-native';
import { colors, layout } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import Tap from './Tap.js';

/** A label and its switch, as one target. */
export default function Toggle({
  label,
  value,
  onChange,
  onDark,
  kind,
  style,
  ...props
}) {
  const onColor = onDark ? colors.success : colors.navy;
  return (
    <Tap
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[layout.row, styles.toggle, style]}
      {...props}
    >
      <AppText
        kind={kind}
        tone={onDark && 'onDark'}
        inBar={onDark}
        style={styles.label}
      >
        {label}
      </AppText>
      <View
        style={[
          styles.track,
          value && styles.on,
          value && { backgroundColor: onColor },
        ]}
      >
        <View style={styles.thumb} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  toggle: { gap: 10, justifyContent: 'space-between' },
  label: { flexShrink: 1 },
  track: {
    width: 44,
    padding: 2,
    borderRadius: 13,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end' },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: colors.card,
  },
});
