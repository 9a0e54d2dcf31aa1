import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import RadioRow from '../../components/controls/RadioRow.js';
import AppText from '../../components/display/AppText.js';
import { TriangleAlertIcon } from '../../components/display/icons.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import Notice from '../../components/feedback/Notice.js';
import PagedList from '../../components/lists/PagedList.js';
import { useOverlayShowing } from '../../components/overlays/Overlays.js';
import { t } from '../../i18n/index.js';
import { useMoney } from '../../store/app/workspace.js';
import { useDifferences } from '../../store/inventories/differences.js';
import { GUTTER, layout } from '../../theme/index.js';
import { counting } from '../../utils/describe.js';
import ConflictBanner from '../conflicts/ConflictBanner.js';
import { ColumnBand } from '../count/CountListHeader.js';
import useZeroRest from '../inventories/useZeroRest.js';
import DifferenceRow from './DifferenceRow.js';
import DifferenceSums from './DifferenceSums.js';

const VIEWS = ['all', 'short', 'over', 'notCounted'];
const titleOf = group => t(`differences.groups.${group}`);

/** The sums of a compared inventory, over its rows. */
export default function DifferenceList({ inventory, onRecount }) {
  const { id, name, baselineName, status } = inventory;
  const money = useMoney();
  const { bottom } = useSafeAreaInsets();
  const [view, setView] = useState('all');
  const { sums, list } = useDifferences(inventory, view, {
    paused: useOverlayShowing(),
  });

  const zeroRest = {
    title: t('zeroRest.title'),
    onPress: useZeroRest(id),
  };
  // Offered only beside the list of what it would write off.
  const offersZero = view === 'notCounted' && status === 'open';
  const header = sums && (
    <View style={styles.header}>
      <AppText kind="note">
        {t('differences.between', { name, baselineName })}
      </AppText>
      <DifferenceSums sums={sums} money={money} />
      <ConflictBanner inventory={inventory} />
      {sums.notCounted > 0 && (
        <Notice
          icon={TriangleAlertIcon}
          text={counting('differences.notCounted', sums.notCounted)}
          actions={offersZero ? [zeroRest] : []}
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
      <DifferenceRow row={row} money={money} onRecount={onRecount} />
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

const styles = StyleSheet.create({ header: { paddingTop: 10, gap: 6 } });
