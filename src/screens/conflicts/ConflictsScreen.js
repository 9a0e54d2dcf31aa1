import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '../../components/controls/DoubleTapShield.js';
import Pill from '../../components/controls/Pill.js';
import AppText from '../../components/display/AppText.js';
import Details from '../../components/display/Details.js';
import { CheckIcon } from '../../components/display/icons.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import { showToast } from '../../components/feedback/toasts.js';
import PagedList from '../../components/lists/PagedList.js';
import Footer from '../../components/page/Footer.js';
import { t } from '../../i18n/index.js';
import { useConflicts } from '../../store/conflicts/conflicts.js';
import { useInventory } from '../../store/inventories/inventories.js';
import { layout, NAME_LINES, surfaces } from '../../theme/index.js';
import { describeChange, nameOf } from '../../utils/describe.js';
import Page from '../common/Page.js';
import useAttempt from '../common/useAttempt.js';
import { useRefusedScans } from '../common/useScans.js';
import useOfferReopen from '../count/useOfferReopen.js';
import useUndo from '../count/useUndo.js';
import ConflictNotice from './ConflictNotice.js';

export default function ConflictsScreen({ navigation, route }) {
  const { inventoryId } = route.params;
  const list = useConflicts(inventoryId);
  const locked = useInventory(inventoryId).data?.status === 'closed';
  const attempt = useAttempt();
  const offerReopen = useOfferReopen(inventoryId);
  const undo = useUndo(inventoryId);
  const readyAt = useRef(0);
  useRefusedScans();

  async function perform(answer) {
    // The next conflict moves up under the finger, and must not take the second tap of a double.
    if (performance.now() < readyAt.current) {
      return;
    }
    readyAt.current = Infinity;
    const settled =
      (!locked || (await offerReopen())) && (await attempt(answer));
    readyAt.current = performance.now() + DOUBLE_TAP_MS;
    if (settled) {
      showToast({
        title: nameOf(list.rows.find(row => row.id === settled.change.itemId)),
        detail: describeChange(settled.change),
        onUndo: undo,
      });
    }
  }

  const renderRow = ({ item: row }) => (
    <View style={styles.card}>
      <AppText kind="strong" numberOfLines={NAME_LINES}>
        {nameOf(row)}
      </AppText>
      <Details parts={[row.sku ?? row.barcode]} />
      <ConflictNotice inventoryId={inventoryId} row={row} perform={perform} />
    </View>
  );
  return (
    <Page title={t('conflicts.title')}>
      <View style={layout.fill}>
        <PagedList
          list={list}
          renderRow={renderRow}
          header={
            list.rows.length ? (
              <AppText kind="note" style={styles.advice}>
                {t('conflicts.advice')}
              </AppText>
            ) : null
          }
          empty={<EmptyState icon={CheckIcon} title={t('conflicts.none')} />}
        />
      </View>
      <Footer>
        <Pill title={t('common.done')} onPress={() => navigation.goBack()} />
      </Footer>
    </Page>
  );
}

const styles = StyleSheet.create({
  advice: { paddingVertical: 12 },
  card: { ...surfaces.lineCard, padding: 10, gap: 6 },
});
