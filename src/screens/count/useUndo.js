import { useCallback } from 'react';
import { showToast } from '../../components/feedback/toasts.js';
import { t } from '../../i18n/index.js';
import { undo } from '../../store/count/counting.js';
import { describeUndone, nameOf } from '../../utils/describe.js';
import useAttempt from '../common/useAttempt.js';

/** Undoes the newest change, and says which one that was unless the screen shows it (`quiet`). */
export default function useUndo(inventoryId, { quiet } = {}) {
  const attempt = useAttempt();
  return useCallback(async () => {
    const entry = await attempt(undo(inventoryId));
    if (entry && !quiet) {
      showToast({
        title: entry.kind === 'price' ? t('change.price') : nameOf(entry),
        detail: describeUndone(entry),
        tone: 'slate',
      });
    }
  }, [attempt, inventoryId, quiet]);
}
