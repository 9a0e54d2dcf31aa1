import { useMemo } from 'react';
import { showToast } from '../../components/feedback/toasts.js';
import { announce } from '../../components/feedback/useAnnouncement.js';
import { t } from '../../i18n/index.js';
import { addQuantity, removeFromCount } from '../../store/count/counting.js';
import { afterScans } from '../../store/count/scanning.js';
import { describeQuantity, nameOf } from '../../utils/describe.js';
import useAttempt from '../common/useAttempt.js';

/** What a row of the count can do. `onShift` runs for a tap that will move the rows below it. */
export default function useRowActions({
  inventoryId,
  holdOrder,
  reorder,
  openSheet,
  undo,
  onShift,
}) {
  const attempt = useAttempt();

  return useMemo(() => {
    const save = thunk => {
      holdOrder();
      return attempt(afterScans(thunk));
    };
    const perform = thunk => {
      onShift();
      return save(thunk);
    };
    return {
      perform,
      edit: row => openSheet(row.id),
      async add(row, difference) {
        const added = await save(addQuantity(inventoryId, row.id, difference));
        announce(added && describeQuantity(nameOf(row), added.change.result));
      },
      async remove(row) {
        if (await perform(removeFromCount(inventoryId, row.id))) {
          reorder();
          showToast({
            title: nameOf(row),
            detail: t('count.removed'),
            onUndo: undo,
          });
        }
      },
    };
  }, [attempt, holdOrder, inventoryId, onShift, openSheet, reorder, undo]);
}
