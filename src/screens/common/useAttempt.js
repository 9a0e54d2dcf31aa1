import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { showFailure, withdrawUndo } from '../../components/feedback/toasts.js';
import { signalScan } from '../../store/app/phone.js';

/**
 * Dispatches a thunk. If it fails, the user sees, hears and feels that, and the promise resolves
 * to undefined.
 */
export default function useAttempt() {
  const dispatch = useDispatch();
  return useCallback(
    async thunk => {
      withdrawUndo();
      try {
        return await dispatch(thunk);
      } catch (error) {
        dispatch(signalScan('failed'));
        showFailure(error);
      }
    },
    [dispatch],
  );
}
