import { useOverlay } from '../../components/overlays/Overlays.js';
import { readCombinePreview } from '../../store/inventories/longWrites.js';
import useConflictCheck from '../conflicts/useConflictCheck.js';
import CombinePanel from './CombinePanel.js';
import CombinePickPanel from './CombinePickPanel.js';
import useFlow from './useFlow.js';

/** Asks which of `inventories` to combine. `onCombined` gets the new one's id. */
export default function useCombine(inventories, onCombined) {
  const open = useOverlay();
  const mayGoOn = useConflictCheck();
  return useFlow(async dispatch => {
    const ids = await open(close => (
      <CombinePickPanel inventories={inventories} close={close} />
    ));
    if (!ids || !(await mayGoOn(ids))) {
      return;
    }
    const preview = await dispatch(readCombinePreview(ids));
    const id = await open(
      close => <CombinePanel preview={preview} close={close} />,
      {
        holdsText: true,
      },
    );
    if (id) {
      onCombined(id);
    }
  });
}
