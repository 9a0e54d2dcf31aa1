import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import {
  CompareIcon,
  LockIcon,
  TagIcon,
} from '../../components/display/icons.js';
import Notice from '../../components/feedback/Notice.js';
import MenuRow from '../../components/controls/MenuRow.js';
import RadioRow from '../../components/controls/RadioRow.js';
import { t } from '../../i18n/index.js';
import { keepPrices, updatePrices } from '../../store/count/counting.js';
import { colors, GUTTER, layout } from '../../theme/index.js';
import { counting } from '../../utils/describe.js';
import { formatNumber, shorten } from '../../utils/format.js';
import ConflictBanner from '../conflicts/ConflictBanner.js';
import LateChangesBanner from '../conflicts/LateChangesBanner.js';
import UnnamedBanner from '../unnamed/UnnamedBanner.js';

export function ColumnBand({ title, column = t('count.quantity') }) {
  return (
    <View style={[layout.row, styles.band]}>
      <AppText kind="note" tone="text" role="heading" style={layout.fill}>
        {title}
      </AppText>
      <AppText kind="note" tone="text" aria-hidden>
        {column}
      </AppText>
    </View>
  );
}

/** The notices and the view switch above a count's rows. */
export default function CountListHeader({
  inventory,
  view,
  onView,
  hasRows,
  perform,
}) {
  const navigation = useNavigation();
  const { id, status, lines, notCounted, repriced, baselineName } = inventory;
  const views = [
    { value: 'counted', title: `${t('count.counted')} ${formatNumber(lines)}` },
    {
      value: 'notCounted',
      title: `${t('count.notCounted')} ${formatNumber(notCounted)}`,
    },
  ];
  const answers = [
    { title: t('count.updateAll'), onPress: () => perform(updatePrices(id)) },
    { title: t('count.keepAll'), onPress: () => perform(keepPrices(id)) },
  ];
  return (
    <View style={styles.header}>
      {status === 'closed' && (
        <Notice icon={LockIcon} text={t('count.closedNotice')} />
      )}
      <LateChangesBanner inventory={inventory} />
      <ConflictBanner inventory={inventory} />
      <UnnamedBanner inventory={inventory} />
      {status === 'open' && repriced > 0 && (
        <Notice
          icon={TagIcon}
          text={counting('count.repriced', repriced)}
          actions={answers}
        />
      )}
      {baselineName !== null && (
        <MenuRow
          icon={CompareIcon}
          tone="navy"
          title={t('differences.from', { name: shorten(baselineName) })}
          onPress={() =>
            navigation.navigate('Differences', { inventoryId: id })
          }
        />
      )}
      <RadioRow
        label={t('count.views')}
        options={views}
        value={view}
        onChange={onView}
      />
      {hasRows && <ColumnBand title={t('item.title')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 6, gap: 2 },
  band: {
    marginBottom: 8,
    paddingVertical: 5,
    paddingHorizontal: GUTTER,
    borderRadius: 8,
    backgroundColor: colors.band,
  },
});
