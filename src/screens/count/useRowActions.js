import { useMemo } from 'react';
import { useOverlay } from '../../components/overlays/Overlays.js';
import { showToast } from '../../components/feedback/toasts.js';
import { announce } from '../../components/feedback/useAnnouncement.js';
import { t } from '../../i18n/index.js';
import { addQuantity, removeFromCount } from '../../store/count/counting.js';
import { describeQuantity, nameOf } from '../../utils/describe.js';
import useAttempt from '../common/useAttempt.js';
import QuantitySheet from './QuantitySheet.js';
import useOfferReopen from './useOfferReopen.js';
import useUndo from './useUndo.js';

/** What a row of the count can do. `onCounted` runs after its sheet has saved a change. */
export default function useRowActions({
  inventoryId,
  locked,
  holdOrder,
  reorder,
  onCounted,
}) {
  const attempt = useAttempt();
  const open = useOverlay();
  const offerReopen = useOfferReopen(inventoryId);
  const undo = useUndo(inventoryId);

  return useMemo(() => {
    const perform = thunk => {
      holdOrder();
      return attempt(thunk);
    };
    return {
      perform,
      async add(row, difference) {
        const added = await perform(
          addQuantity(inventoryId, row.id, difference),
        );
        announce(added && describeQuantity(nameOf(row), added.change.result));
      },
      async edit(row) {
        if (locked && !(await offerReopen())) {
          return;
        }
        let saved = false;
        const onSaved = () => {
          saved = true;
        };
        await open(close => (
          <QuantitySheet
            inventoryId={inventoryId}
            itemId={row.id}
            onSaved={onSaved}
            close={close}
          />
        ));
        if (saved) {
          onCounted();
        }
      },
      async remove(row) {
        if (await attempt(removeFromCount(inventoryId, row.id))) {
          reorder();
          showToast({
            title: nameOf(row),
            detail: t('count.removed'),
            onUndo: undo,
          });
        }
      },
    };
  }, [
    attempt,
    holdOrder,
    inventoryId,
    locked,
    offerReopen,
    onCounted,
    open,
    reorder,
    undo,
  ]);
}
