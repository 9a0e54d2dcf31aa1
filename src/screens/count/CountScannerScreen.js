import { StyleSheet } from 'react-native';
import FeedbackCard from '../../components/feedback/FeedbackCard.js';
import TotalsHeader from '../../components/count/TotalsHeader.js';
import { t } from '../../i18n/index.js';
import { useLastChange } from '../../store/count/countLists.js';
import { useInventory } from '../../store/inventories/inventories.js';
import { useMoney } from '../../store/app/workspace.js';
import { describeChange, nameOf } from '../../utils/describe.js';
import Scanner from '../scanner/Scanner.js';
import AbsentPage from '../common/AbsentPage.js';
import ContinuousToggle from './ContinuousToggle.js';
import useCountScan from './useCountScan.js';
import useUndo from './useUndo.js';

function LastChange({ inventoryId }) {
  const change = useLastChange(inventoryId);
  const undo = useUndo(inventoryId, { quiet: true });
  return change ? (
    <FeedbackCard
      title={nameOf(change)}
      detail={describeChange(change)}
      onUndo={undo}
    />
  ) : null;
}

export default function CountScannerScreen({ route }) {
  const { inventoryId } = route.params;
  const query = useInventory(inventoryId);
  const money = useMoney();
  const scan = useCountScan(inventoryId);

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
      banner={<TotalsHeader slim inventory={query.data} money={money} />}
      card={<LastChange inventoryId={inventoryId} />}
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
  switchFirst: { flexDirection: 'row-reverse' },
});
