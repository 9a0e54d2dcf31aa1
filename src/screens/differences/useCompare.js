import { useNavigation } from '@react-navigation/native';
import { useOverlay } from '../../components/overlays/Overlays.js';
import {
  editInventory,
  readInventories,
} from '../../store/inventories/inventories.js';
import useAttempt from '../common/useAttempt.js';
import ComparePanel from './ComparePanel.js';

/** Asks which inventory holds the expected stock. Resolves to its id if the user chose one. */
export default function useCompare({ id, baselineId }) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const open = useOverlay();
  return () =>
    attempt(async dispatch => {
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
      return choice?.baselineId;
    });
}
