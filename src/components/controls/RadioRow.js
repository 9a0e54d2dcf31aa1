import { StyleSheet, View } from 'react-native';
import { colors, layout } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import Tap from './Tap.js';

export function RadioMark({ chosen }) {
  return <View style={[styles.ring, chosen && styles.chosen]} />;
}

/** `options` are `{ value, title }`. */
export default function RadioRow({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            label={option.title}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[layout.row, styles.option]}
          >
            <RadioMark chosen={chosen} />
            <AppText
              kind={chosen ? 'strong' : 'body'}
              tone="navy"
              style={styles.title}
            >
              {option.title}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
  option: { gap: 6, maxWidth: '100%' },
  title: { flexShrink: 1 },
  ring: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.slate,
    backgroundColor: colors.card,
  },
  chosen: { borderWidth: 6, borderColor: colors.navy },
});
