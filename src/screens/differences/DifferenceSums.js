import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import Fact from '../../components/display/Fact.js';
import { t } from '../../i18n/index.js';
import { ONE } from '../../rules/quantity.js';
import { surfaces } from '../../theme/index.js';
import { counting } from '../../utils/describe.js';
import { SIDES, signedMoney } from './sides.js';

function Side({ side, sums: { items, units, value }, money }) {
  const { sign, tone } = SIDES[side];
  const title = t(`differences.groups.${side}`);
  const figure = signedMoney(sign * value, money);
  const unitsText = counting('totals.units', units / ONE);
  const itemsText = counting('totals.products', items);
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${figure}, ${unitsText}, ${itemsText}`}
      style={styles.side}
    >
      <AppText kind="caption">{title}</AppText>
      <AppText kind="figure" tone={items > 0 && tone}>
        {figure}
      </AppText>
      <AppText kind="note" tone="text">
        {unitsText}
      </AppText>
      <AppText kind="caption">{itemsText}</AppText>
    </View>
  );
}

/** Draws a `sumDifferences`. */
export default function DifferenceSums({ sums, money }) {
  const { short, over } = sums;
  const unpriced = short.unpriced + over.unpriced;
  return (
    <>
      <View style={styles.sides}>
        <Side side="short" sums={short} money={money} />
        <Side side="over" sums={over} money={money} />
      </View>
      <View style={styles.net}>
        <Fact
          label={t('differences.net')}
          value={signedMoney(over.value - short.value, money)}
        />
        {unpriced > 0 && (
          <AppText kind="caption" tone="warning">
            {counting('differences.unpriced', unpriced)}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, margin: 1 },
  side: {
    ...surfaces.recordCard,
    borderRadius: 16,
    paddingVertical: 8,
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    gap: 1,
  },
  net: { paddingHorizontal: 12, gap: 2 },
});
