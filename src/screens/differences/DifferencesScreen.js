import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Pill from '../../components/controls/Pill.js';
import RadioRow from '../../components/controls/RadioRow.js';
import AppText from '../../components/display/AppText.js';
import {
  CompareIcon,
  ShareIcon,
  TriangleAlertIcon,
} from '../../components/display/icons.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import Notice from '../../components/feedback/Notice.js';
import PagedList from '../../components/lists/PagedList.js';
import { useOverlayShowing } from '../../components/overlays/Overlays.js';
import { t } from '../../i18n/index.js';
import { useMoney } from '../../store/app/workspace.js';
import { useDifferences } from '../../store/inventories/differences.js';
import { useInventory } from '../../store/inventories/inventories.js';
import { GUTTER, layout } from '../../theme/index.js';
import { counting } from '../../utils/describe.js';
import AbsentPage from '../common/AbsentPage.js';
import Page from '../common/Page.js';
import ConflictBanner from '../conflicts/ConflictBanner.js';
import { ColumnBand } from '../count/CountListHeader.js';
import useCounting from '../count/useCounting.js';
import useZeroRest from '../inventories/useZeroRest.js';
import DifferenceRow from './DifferenceRow.js';
import DifferenceSums from './DifferenceSums.js';
import useCompare from './useCompare.js';

const VIEWS = ['all', 'short', 'over', 'notCounted'];
const titleOf = group => t(`differences.groups.${group}`);

function Differences({ inventory }) {
  const money = useMoney();
  const { bottom } = useSafeAreaInsets();
  const [view, setView] = useState('all');
  const { sums, list } = useDifferences(inventory, view, {
    paused: useOverlayShowing(),
  });
  const { openSheet } = useCounting(inventory.id);

  const zeroRest = {
    title: t('zeroRest.title'),
    onPress: useZeroRest(inventory.id),
  };
  const header = sums && (
    <View style={styles.header}>
      <AppText kind="note">{t('differences.between', inventory)}</AppText>
      <DifferenceSums sums={sums} money={money} />
      <ConflictBanner inventory={inventory} />
      {sums.notCounted > 0 && (
        <Notice
          icon={TriangleAlertIcon}
          text={counting('differences.notCounted', sums.notCounted)}
          actions={inventory.status === 'open' ? [zeroRest] : []}
        />
      )}
      <RadioRow
        label={t('count.views')}
        options={VIEWS.map(value => ({ value, title: titleOf(value) }))}
        value={view}
        onChange={setView}
      />
    </View>
  );
  const renderRow = ({ item: row, index }) => (
    <>
      {row.group !== list.rows[index - 1]?.group && (
        <ColumnBand
          title={titleOf(row.group)}
          column={t('differences.column')}
        />
      )}
      <DifferenceRow row={row} money={money} onRecount={openSheet} />
    </>
  );
  return (
    <View style={layout.fill}>
      <PagedList
        list={list}
        renderRow={renderRow}
        header={header}
        empty={<EmptyState title={t(`differences.empty.${view}`)} />}
        bottomSpace={GUTTER + bottom}
      />
    </View>
  );
}

function Comparison({ inventory, navigation }) {
  const { id: inventoryId, name } = inventory;
  const compare = useCompare(inventory);
  const exportIt = () => navigation.navigate('Export', { inventoryId, name });
  return (
    <Page
      title={t('differences.title')}
      actions={[
        { icon: CompareIcon, label: t('compare.title'), onPress: compare },
        { icon: ShareIcon, label: t('export.title'), onPress: exportIt },
      ]}
    >
      {inventory.baselineId ? (
        <Differences inventory={inventory} />
      ) : (
        <EmptyState
          icon={CompareIcon}
          title={t('differences.noBaselineTitle')}
          text={t('differences.noBaselineText')}
        >
          <Pill title={t('compare.title')} onPress={compare} />
        </EmptyState>
      )}
    </Page>
  );
}

export default function DifferencesScreen({ navigation, route }) {
  const query = useInventory(route.params.inventoryId);
  return query.data ? (
    <Comparison inventory={query.data} navigation={navigation} />
  ) : (
    <AbsentPage
      title={t('differences.title')}
      query={query}
      gone={t('errors.inventoryGone')}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: 10, gap: 6 } });
