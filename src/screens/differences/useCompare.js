import { useNavigation } from '@react-navigation/native';
import { useOverlay } from '../../components/overlays/Overlays.js';
import {
  editInventory,
  readInventories,
} from '../../store/inventories/inventories.js';
import useFlow from '../inventories/useFlow.js';
import ComparePanel from './ComparePanel.js';

/** Asks which inventory holds the expected stock, and shows the differences from it. */
export default function useCompare({ id, baselineId, lines }) {
  const navigation = useNavigation();
  const open = useOverlay();
  return useFlow(async dispatch => {
    const all = await dispatch(readInventories);
    const others = all.filter(other => other.id !== id);
    const choice = await open(close => (
      <ComparePanel others={others} baselineId={baselineId} close={close} />
    ));
    if (choice?.fromFile) {
      navigation.navigate('Import', { asInventory: true });
    } else if (choice) {
      await dispatch(editInventory(id, choice));
    }
    // Before the count has begun, they would only give the expected numbers away.
    if (choice?.baselineId && lines > 0) {
      navigation.navigate('Differences', { inventoryId: id });
    }
  });
}
