import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/index.js';
import AppText from './AppText.js';

/**
 * Short facts on one line, split by thin dividers. The first is cut short when they do not fit:
 * a second line would change the row's height while it is being tapped.
 */
export default function Details({ parts }) {
  return (
    <View style={styles.details}>
      {parts.filter(Boolean).map((part, place) => (
        <AppText
          key={place}
          kind="caption"
          numberOfLines={1}
          style={place ? styles.divided : styles.first}
        >
          {part.slice(0, 60)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', gap: 6, overflow: 'hidden' },
  first: { flexShrink: 1 },
  divided: {
    paddingLeft: 6,
    borderLeftWidth: 1,
    borderLeftColor: colors.outline,
    flexShrink: 0,
  },
});
