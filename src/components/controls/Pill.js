import { useId } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, layout } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import Tap from './Tap.js';

const LOOKS = {
  filled: { fill: 'navy', edge: 'navy', ink: 'onDark', gloss: 0.26 },
  outlined: { fill: 'tint', edge: 'navy', ink: 'navy', gloss: 1 },
  danger: { fill: 'danger', edge: 'danger', ink: 'onDark', gloss: 0.16 },
  disabled: { fill: 'disabled', edge: 'disabled', ink: 'muted', gloss: 0.5 },
};

function Gloss({ strength }) {
  const id = useId().replace(/\W/g, '');
  return (
    <Svg style={styles.gloss} width="100%" height="100%" aria-hidden>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.card} stopOpacity={strength} />
          <Stop offset="0.65" stopColor={colors.card} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

export default function Pill({
  title,
  detail,
  look = 'filled',
  icon: Icon,
  busy,
  disabled,
  style,
  ...props
}) {
  const { fill, edge, ink, gloss } = LOOKS[disabled ? 'disabled' : look];
  return (
    <Tap
      disabled={Boolean(disabled || busy)}
      aria-busy={busy}
      label={detail ? title : undefined}
      accessibilityHint={detail || undefined}
      style={[
        layout.row,
        styles.pill,
        { backgroundColor: colors[fill], borderColor: colors[edge] },
        style,
      ]}
      {...props}
    >
      <Gloss strength={gloss} />
      {busy && (
        <ActivityIndicator
          color={colors[ink]}
          style={styles.mark}
          aria-hidden
        />
      )}
      {Icon && !busy && (
        <Icon size={20} color={colors[ink]} style={styles.mark} />
      )}
      <View style={styles.words}>
        <AppText kind="strong" tone={ink} inBar style={styles.title}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText kind="caption" tone={ink} inBar style={layout.centredText}>
            {detail}
          </AppText>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  // No padding: the gloss is sized in percent, which phones and browsers measure differently then.
  pill: { minHeight: 48, borderRadius: 24, borderWidth: 1, overflow: 'hidden' },
  gloss: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  mark: { marginLeft: 10, marginRight: -2, zIndex: 1, flexShrink: 0 },
  words: { flexShrink: 1, marginHorizontal: 10, marginVertical: 4 },
  title: { fontSize: 16, textAlign: 'center' },
});
