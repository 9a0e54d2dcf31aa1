import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../i18n/index.js';
import {
  BAR_FONT_SCALE,
  colors,
  GUTTER,
  layout,
  surfaces,
  type,
} from '../../theme/index.js';
import { describeTotals, valueOf } from '../../utils/describe.js';
import {
  formatMoney,
  formatNumber,
  formatQuantity,
} from '../../utils/format.js';
import AppText from '../display/AppText.js';

const DIGIT_WIDTH = 0.54;
/** A card is at least as wide as its label, which takes about this many digits. */
const LABEL_DIGITS = 7;
const CARD_MARGINS = 2 * GUTTER + 2 * 6 + 3 * 20;

function OneLine({ fontSize, style, ...text }) {
  return (
    <AppText
      inBar
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[style, { fontSize }]}
      {...text}
    />
  );
}

/** An inventory's live totals: three cards over the header, or one line when `slim`. */
export default function TotalsHeader({ inventory, money, slim }) {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, BAR_FONT_SCALE);
  // Totals shrink to fit, since wrapping as they grow would move the rows below.
  const sizeToFit = ({ fontSize }, digits, room) =>
    Math.min(
      fontSize,
      Math.max(type.caption.fontSize, Math.floor(room / digits / DIGIT_WIDTH)) /
        scale,
    );

  if (slim) {
    const line = describeTotals(inventory, money);
    return (
      <View style={styles.strip}>
        <OneLine
          kind="note"
          tone="onDark"
          fontSize={sizeToFit(type.note, line.length, width)}
          style={layout.centredText}
        >
          {line}
        </OneLine>
      </View>
    );
  }

  const figures = [
    [t('totals.productsLabel'), formatNumber(inventory.products)],
    [t('totals.unitsLabel'), formatQuantity(inventory.units)],
    [t('totals.valueLabel'), formatMoney(valueOf(inventory, money), money)],
  ];
  const digits = figures.reduce(
    (sum, [, value]) => sum + Math.max(LABEL_DIGITS, value.length),
    0,
  );
  const fontSize = sizeToFit(type.figure, digits, width - CARD_MARGINS);
  return (
    <View style={styles.figures}>
      <View style={styles.behind} />
      {figures.map(([label, value], place) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.figure, place > 0 && styles.wide]}
        >
          <AppText kind="caption" inBar numberOfLines={1}>
            {label}
          </AppText>
          <OneLine kind="figure" fontSize={fontSize}>
            {value}
          </OneLine>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    backgroundColor: colors.slate,
    minHeight: 36,
    justifyContent: 'center',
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
    paddingVertical: 4,
    justifyContent: 'center',
    paddingHorizontal: 10,
    minHeight: 58,
    flexGrow: 1,
  },
  wide: { flexGrow: 2, flexShrink: 1 },
});
