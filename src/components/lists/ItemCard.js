import { StyleSheet, View } from 'react-native';
import { GUTTER, layout, NAME_LINES, surfaces } from '../../theme/index.js';
import { formatMoney } from '../../utils/format.js';
import AppText from '../display/AppText.js';
import Photo from '../display/Photo.js';
import Tap from '../controls/Tap.js';

export default function ItemCard({ item, photoUri, money, onPress }) {
  const code = item.sku ?? item.barcode;
  return (
    <Tap onPress={onPress} style={[layout.row, styles.card]}>
      <Photo uri={photoUri} size={46} />
      <View style={[layout.row, styles.facts]}>
        <View style={styles.names}>
          <AppText kind="strong" numberOfLines={NAME_LINES}>
            {item.name}
          </AppText>
          {code !== null && (
            <AppText kind="caption" numberOfLines={1}>
              {code.slice(0, 60)}
            </AppText>
          )}
        </View>
        <AppText kind="strong">
          {item.price === null ? '—' : formatMoney(item.price, money)}
        </AppText>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.lineCard, padding: GUTTER, gap: GUTTER },
  facts: { flex: 1, flexWrap: 'wrap', columnGap: 8 },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 130, minWidth: 0, gap: 2 },
});
