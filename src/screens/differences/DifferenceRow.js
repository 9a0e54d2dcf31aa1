import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Tap from '../../components/controls/Tap.js';
import AppText from '../../components/display/AppText.js';
import Details from '../../components/display/Details.js';
import { CheckIcon } from '../../components/display/icons.js';
import { t } from '../../i18n/index.js';
import { colors, layout, NAME_LINES, surfaces } from '../../theme/index.js';
import { nameOf } from '../../utils/describe.js';
import { formatDifference, formatQuantity } from '../../utils/format.js';
import { signedMoney, SIDES } from './sides.js';

function Outcome({ row: { group, difference, differenceValue }, money }) {
  if (group === 'matching') {
    return <CheckIcon size={20} color={colors.successText} />;
  }
  if (group === 'notCounted') {
    return (
      <AppText kind="note" tone="warning">
        {t('count.notCountedShort')}
      </AppText>
    );
  }
  const { tone } = SIDES[group];
  return (
    <>
      <AppText kind="title" tone={tone}>
        {formatDifference(difference)}
      </AppText>
      {differenceValue === null ? (
        <AppText kind="note" tone="warning">
          {t('count.noPrice')}
        </AppText>
      ) : (
        <AppText kind="note" tone={tone}>
          {signedMoney(differenceValue, money)}
        </AppText>
      )}
    </>
  );
}

function DifferenceRow({ row, money, onRecount }) {
  const quantities = [
    row.quantity !== null &&
      t('differences.counted', { quantity: formatQuantity(row.quantity) }),
    t('differences.expected', { quantity: formatQuantity(row.expected) }),
  ];
  return (
    <Tap
      accessibilityHint={t('differences.recount')}
      onPress={() => onRecount(row.id)}
      style={[layout.row, styles.card]}
    >
      <View style={styles.words}>
        <AppText kind="strong" numberOfLines={NAME_LINES}>
          {nameOf(row)}
        </AppText>
        <Details parts={[row.sku ?? row.barcode]} />
        <AppText kind="note" tone="text">
          {quantities.filter(Boolean).join(' · ')}
        </AppText>
        {Boolean(row.itemDeleted) && (
          <AppText kind="caption" tone="warning">
            {t('count.itemDeleted')}
          </AppText>
        )}
      </View>
      <View style={styles.outcome}>
        <Outcome row={row} money={money} />
      </View>
    </Tap>
  );
}

export default memo(DifferenceRow);

const styles = StyleSheet.create({
  card: {
    ...surfaces.lineCard,
    flexWrap: 'wrap',
    paddingVertical: 8,
    paddingHorizontal: 12,
    columnGap: 8,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140, minWidth: 0, gap: 3 },
  outcome: { alignItems: 'flex-end', marginLeft: 'auto', gap: 2 },
});
