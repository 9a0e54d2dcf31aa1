import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../i18n/index.js';
import {
  changesSinceClosing,
  totalsWhenClosed,
} from '../../rules/closedTotals.js';
import { surfaces } from '../../theme/index.js';
import { counting, valueOf } from '../../utils/describe.js';
import {
  formatDate,
  formatMoney,
  formatNumber,
  formatQuantity,
} from '../../utils/format.js';
import AppText from '../display/AppText.js';
import Fact from '../display/Fact.js';
import { FlagIcon, TriangleAlertIcon } from '../display/icons.js';
import ProgressBar from '../display/ProgressBar.js';
import Tap from '../controls/Tap.js';
import Notice from '../feedback/Notice.js';

const LEAST_COLUMN_WIDTH = 120;

function Progress({ totals: { linesInCatalogue: counted, notCounted } }) {
  const all = counted + notCounted;
  const label = t('inventories.progress', {
    counted: formatNumber(counted),
    all: formatNumber(all),
  });
  return (
    <View style={styles.progress}>
      <View style={styles.bar}>
        <ProgressBar fraction={all && counted / all} label={label} />
      </View>
      <AppText kind="caption">{`${Math.floor(all && (100 * counted) / all)}%`}</AppText>
    </View>
  );
}

export default function InventoryCard({ inventory, money, onPress }) {
  const { name, location, status, createdAt, lines, units, conflicts } =
    inventory;
  const { fontScale } = useWindowDimensions();
  const column = [styles.column, { flexBasis: LEAST_COLUMN_WIDTH * fontScale }];
  // A closed count is measured against the catalogue of its day.
  const progress = status === 'open' ? inventory : totalsWhenClosed(inventory);
  return (
    <Tap onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <AppText kind="title" style={styles.shrinks}>
          {name}
        </AppText>
        <AppText kind="caption" numberOfLines={1} style={styles.shrinks}>
          {location}
        </AppText>
      </View>
      <View style={styles.columns}>
        <View style={column}>
          <Fact
            label={t('inventories.status')}
            value={t(`inventories.${status}`)}
            tone={status === 'open' && 'successText'}
          />
          <Fact label={t('inventories.lines')} value={formatNumber(lines)} />
          <Fact label={t('totals.unitsLabel')} value={formatQuantity(units)} />
        </View>
        <View style={column}>
          <Fact label={t('inventories.date')} value={formatDate(createdAt)} />
          <Fact
            label={t('totals.valueLabel')}
            value={formatMoney(valueOf(inventory, money), money)}
          />
          {progress && <Progress totals={progress} />}
        </View>
      </View>
      {conflicts > 0 && (
        <Notice icon={FlagIcon} text={counting('conflicts.open', conflicts)} />
      )}
      {changesSinceClosing(inventory, money.decimals).length > 0 && (
        <Notice icon={TriangleAlertIcon} text={t('lateChanges.title')} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: {
    ...surfaces.recordCard,
    gap: 8,
    marginHorizontal: 1,
    marginBottom: 2,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  shrinks: { flexShrink: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 18, rowGap: 5 },
  column: { flexGrow: 1, flexShrink: 1, gap: 5 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { flex: 1 },
});
