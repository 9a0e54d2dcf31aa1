import { useOverlay } from '../../components/overlays/Overlays.js';
import { readCombinePreview } from '../../store/inventories/longWrites.js';
import useAttempt from '../common/useAttempt.js';
import useConflictCheck from '../conflicts/useConflictCheck.js';
import CombinePanel from './CombinePanel.js';
import CombinePickPanel from './CombinePickPanel.js';

/** Asks which of `inventories` to combine. Resolves to the new one's id, if it was made. */
export default function useCombine(inventories) {
  const attempt = useAttempt();
  const open = useOverlay();
  const mayGoOn = useConflictCheck();
  return () =>
    attempt(async dispatch => {
      const ids = await open(close => (
        <CombinePickPanel inventories={inventories} close={close} />
      ));
      if (!ids || !(await mayGoOn(ids))) {
        return null;
      }
      const preview = await dispatch(readCombinePreview(ids));
      return open(close => <CombinePanel preview={preview} close={close} />, {
        holdsText: true,
      });
    });
}
