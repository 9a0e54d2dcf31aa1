import { StyleSheet, View } from 'react-native';
import { GUTTER, surfaces } from '../../theme/index.js';
import { formatDateTime } from '../../utils/format.js';
import AppText from '../display/AppText.js';

/** A line of the history or the sync log. `undone` is the word that marks one that was taken back. */
export default function LogEntry({ title, text, at, undone }) {
  return (
    <View accessible style={styles.entry}>
      <AppText kind="strong" numberOfLines={2}>
        {title}
      </AppText>
      <View style={styles.facts}>
        <AppText
          tone={undone && 'muted'}
          style={[styles.text, undone && styles.struck]}
        >
          {text}
        </AppText>
        <AppText kind="caption">
          {[undone, formatDateTime(at)].filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { ...surfaces.lineCard, padding: GUTTER, gap: 2 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  text: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
