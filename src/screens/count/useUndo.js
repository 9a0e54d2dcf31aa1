import { useCallback } from 'react';
import { showToast } from '../../components/feedback/toasts.js';
import { undo } from '../../store/count/counting.js';
import { afterScans } from '../../store/count/scanning.js';
import { describeUndone } from '../../utils/describe.js';
import useAttempt from '../common/useAttempt.js';

/** Undoes the newest change. `show` gets a FeedbackCard's props that say so, and the entry. */
export default function useUndo(inventoryId, show = showToast) {
  const attempt = useAttempt();
  return useCallback(async () => {
    const entry = await attempt(afterScans(undo(inventoryId)));
    if (entry) {
      show(describeUndone(entry), entry);
    }
  }, [attempt, inventoryId, show]);
}
