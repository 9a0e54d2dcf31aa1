import { useMemo } from 'react';
import { showToast } from '../../components/feedback/toasts.js';
import { announce } from '../../components/feedback/useAnnouncement.js';
import { t } from '../../i18n/index.js';
import { addQuantity, removeFromCount } from '../../store/count/counting.js';
import { afterScans } from '../../store/count/scanning.js';
import { describeQuantity, nameOf } from '../../utils/describe.js';
import useAttempt from '../common/useAttempt.js';

/** What a row of the count can do. */
export default function useRowActions({
  inventoryId,
  holdOrder,
  reorder,
  openSheet,
  undo,
}) {
  const attempt = useAttempt();

  return useMemo(() => {
    const perform = thunk => {
      holdOrder();
      return attempt(afterScans(thunk));
    };
    return {
      perform,
      edit: row => openSheet(row.id),
      async add(row, difference) {
        const added = await perform(
          addQuantity(inventoryId, row.id, difference),
        );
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
  }, [attempt, holdOrder, inventoryId, openSheet, reorder, undo]);
}
