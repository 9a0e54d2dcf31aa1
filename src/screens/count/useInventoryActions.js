import { useNavigation } from '@react-navigation/native';
import {
  HistoryIcon,
  PencilIcon,
  TrashIcon,
} from '../../components/display/icons.js';
import MenuRow from '../../components/controls/MenuRow.js';
import { useOverlay } from '../../components/overlays/Overlays.js';
import Panel from '../../components/overlays/Panel.js';
import useConfirm from '../../components/overlays/useConfirm.js';
import { t } from '../../i18n/index.js';
import {
  closeInventory,
  deleteInventory,
  reopenInventory,
} from '../../store/inventories/inventories.js';
import { counting } from '../../utils/describe.js';
import InventoryFormPanel from '../inventories/InventoryFormPanel.js';
import useAttempt from '../common/useAttempt.js';
import ContinuousToggle from './ContinuousToggle.js';

function closingSummary({ notCounted, unpriced }) {
  return [
    notCounted
      ? counting('count.closeNotCounted', notCounted)
      : t('count.closeAllCounted'),
    unpriced > 0 && counting('count.closeUnpriced', unpriced),
    t('count.closeText'),
  ]
    .filter(Boolean)
    .join('\n');
}

/** What can be done to a whole inventory from its count screen. */
export default function useInventoryActions(inventory) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const open = useOverlay();
  const { id: inventoryId, name } = inventory;

  const showHistory = () => navigation.navigate('History', { inventoryId });
  const rename = () =>
    open(close => <InventoryFormPanel inventory={inventory} close={close} />, {
      holdsText: true,
    });

  async function remove() {
    const question = {
      title: t('inventories.deleteTitle'),
      text: t('inventories.deleteText', { name }),
      yes: t('common.delete'),
      danger: true,
    };
    if (await confirm(question)) {
      await attempt(async dispatch => {
        await dispatch(deleteInventory(inventoryId));
        navigation.goBack();
      });
    }
  }

  return {
    export: () => navigation.navigate('Export', { inventoryId, name }),
    reopen: () => attempt(reopenInventory(inventoryId)),
    async close() {
      const question = {
        title: t('count.closeTitle'),
        text: closingSummary(inventory),
        yes: t('count.close'),
        no: t('count.keepCounting'),
      };
      if (await confirm(question)) {
        await attempt(closeInventory(inventoryId));
      }
    },
    async showMenu() {
      const chosen = await open(close => (
        <Panel title={name} onClose={close}>
          <ContinuousToggle label={t('count.continuousLong')} />
          <MenuRow
            icon={HistoryIcon}
            title={t('history.title')}
            onPress={() => close(showHistory)}
          />
          <MenuRow
            icon={PencilIcon}
            title={t('inventories.rename')}
            onPress={() => close(rename)}
          />
          <MenuRow
            icon={TrashIcon}
            tone="danger"
            title={t('inventories.delete')}
            onPress={() => close(remove)}
          />
        </Panel>
      ));
      await chosen?.();
    },
  };
}
