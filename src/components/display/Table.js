import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { BAR_FONT_SCALE, colors, surfaces } from '../../theme/index.js';
import AppText from './AppText.js';

/**
 * A small table that scrolls sideways. `columns` are `{ key, title, width, numeric }`. A row maps
 * those keys to text.
 */
export default function Table({ label, columns, rows }) {
  const scale = Math.min(useWindowDimensions().fontScale, BAR_FONT_SCALE);
  const cell = ({ key, width, numeric }, text, header) => (
    <AppText
      key={key}
      role={header ? 'columnheader' : 'cell'}
      inBar
      numberOfLines={1}
      style={[
        styles.cell,
        { width: width * scale, flexGrow: width },
        numeric && styles.numeric,
        header && styles.bold,
      ]}
    >
      {text?.slice(0, 60)}
    </AppText>
  );
  return (
    <ScrollView
      horizontal
      style={styles.card}
      contentContainerStyle={styles.wide}
    >
      <View role="table" aria-label={label} style={styles.wide}>
        <View role="row" style={[styles.row, styles.header]}>
          {columns.map(column => cell(column, column.title, true))}
        </View>
        {rows.map((row, place) => (
          <View key={place} role="row" style={styles.row}>
            {columns.map(column => cell(column, row[column.key]))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.lineCard, flexGrow: 0 },
  wide: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  header: { backgroundColor: colors.band, borderTopWidth: 0 },
  cell: { fontSize: 13, paddingHorizontal: 8, paddingVertical: 7 },
  numeric: { textAlign: 'right' },
  bold: { fontWeight: '700' },
});
