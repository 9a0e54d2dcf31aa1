import { useCallback } from 'react';
import useConfirm from '../../components/overlays/useConfirm.js';
import { t } from '../../i18n/index.js';
import { reopenInventory } from '../../store/inventories/inventories.js';
import useAttempt from '../common/useAttempt.js';

/** Says that the inventory is closed. Resolves to true if the user then reopened it. */
export default function useOfferReopen(inventoryId) {
  const attempt = useAttempt();
  const confirm = useConfirm();
  return useCallback(
    () =>
      attempt(async dispatch => {
        const wanted = await confirm({
          title: t('count.closedTitle'),
          text: t('errors.inventoryClosed'),
          yes: t('count.reopen'),
        });
        if (wanted) {
          await dispatch(reopenInventory(inventoryId));
        }
        return wanted;
      }),
    [attempt, confirm, inventoryId],
  );
}
