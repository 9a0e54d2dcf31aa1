import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import Pill from '../../components/controls/Pill.js';
import AppText from '../../components/display/AppText.js';
import { useOverlay } from '../../components/overlays/Overlays.js';
import Panel from '../../components/overlays/Panel.js';
import { t } from '../../i18n/index.js';
import { inventoriesInConflict } from '../../store/conflicts/conflicts.js';
import { layout } from '../../theme/index.js';
import { counting } from '../../utils/describe.js';

/**
 * `mayGoOn(inventoryIds)` resolves to true if they have no conflict, or if the user chooses to go on
 * with them unsettled.
 */
export default function useConflictCheck() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const open = useOverlay();
  return async inventoryIds => {
    const inventories = await dispatch(inventoriesInConflict(inventoryIds));
    if (!inventories.length) {
      return true;
    }
    const total = inventories.reduce((sum, each) => sum + each.conflicts, 0);
    const question = close => (
      <Panel title={counting('conflicts.open', total)} onClose={close}>
        <AppText style={layout.centredText}>{t('conflicts.unsettled')}</AppText>
        <Pill title={t('conflicts.review')} onPress={() => close('review')} />
        <Pill
          look="outlined"
          title={t('conflicts.goOn')}
          onPress={() => close('goOn')}
        />
      </Panel>
    );
    const answer = await open(question, { dialog: true });
    if (answer === 'review') {
      navigation.navigate('Conflicts', { inventoryId: inventories[0].id });
    }
    return answer === 'goOn';
  };
}
