import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/display/AppText.js';
import CodeText from '../../components/display/CodeText.js';
import { TrashIcon } from '../../components/display/icons.js';
import Message from '../../components/feedback/Message.js';
import Notice from '../../components/feedback/Notice.js';
import Panel from '../../components/overlays/Panel.js';
import Pill from '../../components/controls/Pill.js';
import PillRow from '../../components/controls/PillRow.js';
import TextButton from '../../components/controls/TextButton.js';
import { withdrawUndo } from '../../components/feedback/toasts.js';
import useAnnouncement from '../../components/feedback/useAnnouncement.js';
import useKeyboardOpen from '../../components/page/useKeyboardOpen.js';
import useTask from '../../components/forms/useTask.js';
import Waiting from '../../components/feedback/Waiting.js';
import { errorText, t } from '../../i18n/index.js';
import { ONE } from '../../rules/quantity.js';
import {
  addQuantity,
  removeFromCount,
  setQuantity,
} from '../../store/count/counting.js';
import { useCountRow } from '../../store/count/countLists.js';
import { signalScan } from '../../store/app/phone.js';
import { useMoney } from '../../store/app/workspace.js';
import { layout } from '../../theme/index.js';
import {
  describePrice,
  describeQuantity,
  nameOf,
} from '../../utils/describe.js';
import { formatDifference, formatQuantity } from '../../utils/format.js';
import ConflictNotice from '../conflicts/ConflictNotice.js';
import { describeLineTotal, priceNotice, unitPriceOf } from './lineFacts.js';
import QuantityEntry from './QuantityEntry.js';

const STEPS = [-ONE, ONE, 10 * ONE];

export default function QuantitySheet({ inventoryId, itemId, onSaved, close }) {
  const dispatch = useDispatch();
  const query = useCountRow(inventoryId, itemId);
  const money = useMoney();
  const typing = useKeyboardOpen();
  const closing = useTask();
  const [failure, setFailure] = useState(null);

  async function perform(thunk) {
    withdrawUndo();
    try {
      await dispatch(thunk);
      setFailure(null);
      onSaved?.();
      return true;
    } catch (error) {
      dispatch(signalScan('failed'));
      setFailure(errorText(error));
      return false;
    }
  }
  const saveAndClose = thunk =>
    closing.run(async () => (await perform(thunk)) && close());

  const row = query.data;
  useAnnouncement(row && describeQuantity(nameOf(row), row.quantity));
  if (!row) {
    return (
      <Panel title="" onClose={close}>
        <Waiting {...query} />
      </Panel>
    );
  }
  const counted = row.quantity !== null;
  const code = row.sku ?? row.barcode;
  const priceDiffers =
    counted &&
    row.name !== null &&
    !row.itemDeleted &&
    row.price !== row.unitPriceSnapshot;

  return (
    <Panel title={nameOf(row)} onClose={close}>
      <ConflictNotice inventoryId={inventoryId} row={row} perform={perform} />
      {priceDiffers && (
        <Notice {...priceNotice(inventoryId, row, money, perform)} />
      )}
      {!typing && (
        <>
          <View style={styles.figure}>
            {code !== null && (
              <CodeText code={code} kind="note" style={layout.centredText} />
            )}
            <AppText
              kind="display"
              tone={!counted && 'muted'}
              inBar
              role="status"
              aria-live="polite"
              testID="sheet-quantity"
            >
              {formatQuantity(row.quantity ?? 0)}
            </AppText>
            <AppText kind="note" numberOfLines={1}>
              {[
                describePrice(unitPriceOf(row), money),
                counted
                  ? describeLineTotal(row, money)
                  : t('count.notCountedShort'),
              ]
                .filter(Boolean)
                .join(' · ')}
            </AppText>
          </View>
          <PillRow>
            {STEPS.map(step => (
              <Pill
                key={step}
                look={step === ONE ? 'filled' : 'outlined'}
                title={formatDifference(step)}
                style={step === ONE && styles.wide}
                onPress={() => perform(addQuantity(inventoryId, itemId, step))}
              />
            ))}
          </PillRow>
        </>
      )}
      <Message text={failure} />
      <QuantityEntry
        current={row.quantity}
        busy={closing.busy}
        onSet={quantity =>
          saveAndClose(setQuantity(inventoryId, itemId, quantity))
        }
        onAdd={quantity =>
          saveAndClose(addQuantity(inventoryId, itemId, quantity))
        }
      />
      {/* Always there, so that the first +1 does not move the buttons. */}
      {!typing && (
        <TextButton
          icon={TrashIcon}
          tone={counted ? 'danger' : 'muted'}
          disabled={!counted}
          title={t('count.removeLine')}
          onPress={() => saveAndClose(removeFromCount(inventoryId, itemId))}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center' },
  wide: { flexGrow: 2 },
});
