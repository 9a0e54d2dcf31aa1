import { useNavigation } from '@react-navigation/native';
import {
  CircleSlashIcon,
  CompareIcon,
  HistoryIcon,
  PencilIcon,
  TrashIcon,
} from '../../components/display/icons.js';
import { useOverlay } from '../../components/overlays/Overlays.js';
import useConfirm from '../../components/overlays/useConfirm.js';
import { t } from '../../i18n/index.js';
import {
  closeInventory,
  deleteInventory,
  readInventories,
  reopenInventory,
} from '../../store/inventories/inventories.js';
import { counting } from '../../utils/describe.js';
import useConflictCheck from '../conflicts/useConflictCheck.js';
import useCompare from '../differences/useCompare.js';
import InventoryFormPanel from '../inventories/InventoryFormPanel.js';
import useFlow from '../inventories/useFlow.js';
import useMenu from '../inventories/useMenu.js';
import useZeroRest from '../inventories/useZeroRest.js';
import useAttempt from '../common/useAttempt.js';
import AskNamesToggle from './AskNamesToggle.js';
import ContinuousToggle from './ContinuousToggle.js';

function closingSummary({ notCounted, unnamed, unpriced }) {
  return [
    notCounted
      ? counting('count.closeNotCounted', notCounted)
      : t('count.closeAllCounted'),
    unnamed > 0 && counting('count.closeUnnamed', unnamed),
    unpriced > 0 && counting('count.closeUnpriced', unpriced),
    t('count.closeText'),
  ]
    .filter(Boolean)
    .join('\n');
}

function deletingSummary({ id, name }, inventories) {
  return [
    t('inventories.deleteText', { name }),
    ...inventories
      .filter(other => other.baselineId === id)
      .map(other => t('inventories.deleteCompared', { name: other.name })),
  ].join('\n');
}

/** What can be done to a whole inventory from its count screen. */
export default function useInventoryActions(inventory) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const open = useOverlay();
  const { id: inventoryId, name, status, notCounted } = inventory;
  const showMenu = useMenu();
  const mayGoOn = useConflictCheck();
  const compare = useCompare(inventory);
  const zeroRest = useZeroRest(inventoryId);

  const showHistory = () => navigation.navigate('History', { inventoryId });
  const rename = () =>
    open(close => <InventoryFormPanel inventory={inventory} close={close} />, {
      holdsText: true,
    });

  const remove = useFlow(async dispatch => {
    const question = {
      title: t('inventories.deleteTitle'),
      text: deletingSummary(inventory, await dispatch(readInventories)),
      yes: t('common.delete'),
      danger: true,
    };
    if (await confirm(question)) {
      await dispatch(deleteInventory(inventoryId));
      navigation.goBack();
    }
  });

  const confirmAndClose = useFlow(async dispatch => {
    const question = {
      title: t('count.closeTitle'),
      text: closingSummary(inventory),
      yes: t('count.close'),
      no: t('count.keepCounting'),
    };
    if ((await mayGoOn([inventoryId])) && (await confirm(question))) {
      await dispatch(closeInventory(inventoryId));
    }
  });

  const toggles = (
    <>
      <ContinuousToggle label={t('count.continuousLong')} />
      <AskNamesToggle inventoryId={inventoryId} />
    </>
  );
  const rows = [
    { icon: HistoryIcon, title: t('history.title'), action: showHistory },
    { icon: CompareIcon, title: t('compare.title'), action: compare },
    status === 'open' &&
      notCounted > 0 && {
        icon: CircleSlashIcon,
        title: t('zeroRest.title'),
        action: zeroRest,
      },
    { icon: PencilIcon, title: t('inventories.rename'), action: rename },
    {
      icon: TrashIcon,
      tone: 'danger',
      title: t('inventories.delete'),
      action: remove,
    },
  ];

  return {
    export: () => navigation.navigate('Export', { inventoryId, name }),
    reopen: () => attempt(reopenInventory(inventoryId)),
    close: confirmAndClose,
    showMenu: () => showMenu({ title: name, top: toggles, rows }),
  };
}
