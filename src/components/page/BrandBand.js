import { StyleSheet, View } from 'react-native';
import { colors, layout } from '../../theme/index.js';
import { formatDate } from '../../utils/format.js';
import AppText from '../display/AppText.js';
import { ScanBarcodeIcon } from '../display/icons.js';

/** The header's navy band: the brand, whether the data is saved or synced, and the date. */
export default function BrandBand({ state }) {
  return (
    <View style={[layout.row, styles.band]}>
      <ScanBarcodeIcon size={22} color={colors.onDark} />
      <AppText kind="title" tone="onDark" inBar>
        Stock Count
      </AppText>
      <View style={styles.side}>
        <AppText
          kind="caption"
          tone="onDark"
          inBar
          numberOfLines={1}
          style={styles.state}
        >
          {state}
        </AppText>
        <AppText kind="caption" tone="onDark" inBar>
          {formatDate(Date.now())}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    backgroundColor: colors.navy,
    minHeight: 48,
    paddingHorizontal: 16,
    gap: 8,
  },
  side: { flex: 1, alignItems: 'flex-end' },
  state: { fontStyle: 'italic', maxWidth: '100%' },
});
