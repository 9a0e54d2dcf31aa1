import { StyleSheet, View } from 'react-native';
import { t } from '../i18n/index.js';
import { colors, GUTTER, layout, surfaces } from '../theme/index.js';
import { describeTotals, valueOf } from '../utils/describe.js';
import { formatMoney, formatNumber, formatQuantity } from '../utils/format.js';
import AppText from './AppText.js';

function Figure({ label, value, grow }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.figure, { flexGrow: grow }]}
    >
      <AppText kind="caption" inBar>
        {label}
      </AppText>
      {/* One line that shrinks: wrapping as the value grows would move the rows below. */}
      <AppText
        kind="figure"
        inBar
        numberOfLines={1}
        adjustsFontSizeToFit
        style={value.length > 11 && styles.long}
      >
        {value}
      </AppText>
    </View>
  );
}

/** An inventory's live totals: three cards over the header, or one line when `slim`. */
export default function TotalsHeader({ inventory, money, slim }) {
  if (slim) {
    return (
      <View style={styles.strip}>
        <AppText kind="note" tone="onDark" inBar style={layout.centredText}>
          {describeTotals(inventory, money)}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.figures}>
      <View style={styles.behind} />
      <Figure
        label={t('totals.productsLabel')}
        value={formatNumber(inventory.products)}
        grow={1}
      />
      <Figure
        label={t('totals.unitsLabel')}
        value={formatQuantity(inventory.units)}
        grow={2}
      />
      <Figure
        label={t('totals.valueLabel')}
        value={formatMoney(valueOf(inventory, money), money)}
        grow={2}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    backgroundColor: colors.slate,
    paddingVertical: 8,
    paddingHorizontal: GUTTER,
  },
  figures: { flexDirection: 'row', gap: 6, paddingHorizontal: GUTTER },
  behind: {
    position: 'absolute',
    top: -1,
    left: 0,
    right: 0,
    height: 32,
    backgroundColor: colors.slate,
  },
  figure: {
    ...surfaces.recordCard,
    borderRadius: 16,
    paddingVertical: 9,
    paddingHorizontal: 10,
    minHeight: 58,
    flexShrink: 1,
  },
  long: { fontSize: 15 },
});
