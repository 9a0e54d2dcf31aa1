import { showToast } from '../../components/feedback/toasts.js';
import { useOverlay } from '../../components/overlays/Overlays.js';
import { readRest } from '../../store/inventories/longWrites.js';
import { counting } from '../../utils/describe.js';
import useUndo from '../count/useUndo.js';
import useFlow from './useFlow.js';
import ZeroRestPanel from './ZeroRestPanel.js';

/** Counts the rest as zero if the user confirms, and offers to undo that. */
export default function useZeroRest(inventoryId) {
  const open = useOverlay();
  const undo = useUndo(inventoryId);
  return useFlow(async dispatch => {
    const rest = await dispatch(readRest(inventoryId));
    const zeroed = await open(
      close => (
        <ZeroRestPanel inventoryId={inventoryId} rest={rest} close={close} />
      ),
      { dialog: true, holdsText: true },
    );
    if (zeroed) {
      showToast({ title: counting('zeroRest.done', zeroed), onUndo: undo });
    }
  });
}
