import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import TotalsHeader from '../../components/count/TotalsHeader.js';
import FeedbackCard from '../../components/feedback/FeedbackCard.js';
import { t } from '../../i18n/index.js';
import { useMoney } from '../../store/app/workspace.js';
import { useLastChange } from '../../store/count/countLists.js';
import { useInventory } from '../../store/inventories/inventories.js';
import { GUTTER } from '../../theme/index.js';
import { describeChange, subjectOfChange } from '../../utils/describe.js';
import { formatQuantity } from '../../utils/format.js';
import AbsentPage from '../common/AbsentPage.js';
import ConflictBanner from '../conflicts/ConflictBanner.js';
import Scanner from '../scanner/Scanner.js';
import ContinuousToggle from './ContinuousToggle.js';
import describeNotice from './describeNotice.js';
import useCounting from './useCounting.js';
import useUndo from './useUndo.js';

const describeChangedSince = ({ changedTo }) => ({
  detail: t('change.since', { result: formatQuantity(changedTo) }),
  tone: 'slate',
});

/** The last change or, until there is a newer one, what Undo took back. */
function LastChange({ inventoryId, counted, onOpen }) {
  const change = useLastChange(inventoryId);
  const [undone, setUndone] = useState(null);
  const undo = useUndo(
    inventoryId,
    useCallback((card, entry) => setUndone({ ...entry, card }), []),
  );

  const shown = !undone || change?.step > undone.step ? change : undone;
  if (!shown) {
    return null;
  }
  const card =
    counted?.change.step === shown.step
      ? describeNotice(counted)
      : { title: subjectOfChange(shown), detail: describeChange(shown) };
  return (
    <FeedbackCard
      {...(shown.card ?? card)}
      {...(shown.changedTo !== undefined && describeChangedSince(shown))}
      onPress={shown.lines === 1 ? () => onOpen(shown.itemId) : undefined}
      onUndo={change ? undo : undefined}
    />
  );
}

export default function CountScannerScreen({ route }) {
  const { inventoryId } = route.params;
  const query = useInventory(inventoryId);
  const money = useMoney();
  const [counted, setCounted] = useState(null);
  const { scan, openSheet } = useCounting(inventoryId, {
    toastsAtTop: true,
    // The card itself tells of a pack.
    onNotice(notice) {
      const isPack = notice.packSize > 1;
      if (isPack) {
        setCounted(notice);
      }
      return isPack;
    },
  });

  if (!query.data) {
    return (
      <AbsentPage
        title={t('count.scan')}
        query={query}
        gone={t('errors.inventoryGone')}
      />
    );
  }
  return (
    <Scanner
      title={query.data.name}
      onCode={scan}
      banner={
        <>
          <TotalsHeader slim inventory={query.data} money={money} />
          {query.data.conflicts > 0 && (
            <View style={styles.conflicts}>
              <ConflictBanner inventory={query.data} />
            </View>
          )}
        </>
      }
      card={
        <LastChange
          inventoryId={inventoryId}
          counted={counted}
          onOpen={openSheet}
        />
      }
      control={
        <ContinuousToggle
          onDark
          label={t('count.continuous')}
          style={styles.switchFirst}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  conflicts: { marginHorizontal: GUTTER, marginVertical: 6 },
  switchFirst: { flexDirection: 'row-reverse' },
});
