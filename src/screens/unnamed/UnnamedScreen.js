import { StyleSheet, View } from 'react-native';
import Pill from '../../components/controls/Pill.js';
import AppText from '../../components/display/AppText.js';
import { CheckIcon } from '../../components/display/icons.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import { showToast } from '../../components/feedback/toasts.js';
import useTask from '../../components/forms/useTask.js';
import PagedList from '../../components/lists/PagedList.js';
import { useOverlay } from '../../components/overlays/Overlays.js';
import Footer from '../../components/page/Footer.js';
import { t } from '../../i18n/index.js';
import { suggestionsFor, useUnnamed } from '../../store/catalogue/unnamed.js';
import { useInventory } from '../../store/inventories/inventories.js';
import { GUTTER, layout } from '../../theme/index.js';
import { describeChange } from '../../utils/describe.js';
import Page from '../common/Page.js';
import useAttempt from '../common/useAttempt.js';
import { useRefusedScans } from '../common/useScans.js';
import useOfferReopen from '../count/useOfferReopen.js';
import useUndo from '../count/useUndo.js';
import LinkSteps from './LinkSteps.js';
import NamePanel from './NamePanel.js';
import UnnamedRow from './UnnamedRow.js';

const HOLDS_TEXT = { holdsText: true };

export default function UnnamedScreen({ navigation, route }) {
  const { inventoryId } = route.params;
  const list = useUnnamed(inventoryId);
  const isClosed = useInventory(inventoryId).data?.status === 'closed';
  const attempt = useAttempt();
  const open = useOverlay();
  const offerReopen = useOfferReopen(inventoryId);
  const undo = useUndo(inventoryId);
  // One at a time, or a double tap would leave a second panel waiting.
  const task = useTask();
  useRefusedScans();

  const name = row =>
    open(close => <NamePanel row={row} close={close} />, HOLDS_TEXT);

  async function link(row) {
    if (isClosed && !(await offerReopen())) {
      return;
    }
    const offers = (await attempt(suggestionsFor(row.barcode))) ?? [];
    const linked = await open(
      close => (
        <LinkSteps
          inventoryId={inventoryId}
          row={row}
          offers={offers}
          close={close}
        />
      ),
      HOLDS_TEXT,
    );
    if (linked) {
      const detail = describeChange(linked.change);
      showToast({ title: linked.name, detail, onUndo: undo });
    }
  }

  const advice = (
    <AppText kind="note" style={styles.advice}>
      {t('unnamed.advice')}
    </AppText>
  );
  return (
    <Page title={t('unnamed.title')}>
      <View style={layout.fill}>
        <PagedList
          list={list}
          renderRow={({ item: row }) => (
            <UnnamedRow
              row={row}
              onName={() => task.run(() => name(row))}
              onLink={() => task.run(() => link(row))}
            />
          )}
          header={list.rows.length ? advice : null}
          empty={<EmptyState icon={CheckIcon} title={t('unnamed.none')} />}
        />
      </View>
      <Footer>
        <Pill title={t('common.done')} onPress={() => navigation.goBack()} />
      </Footer>
    </Page>
  );
}

const styles = StyleSheet.create({ advice: { paddingVertical: GUTTER } });
