import { View } from 'react-native';
import EmptyState from '../../components/feedback/EmptyState.js';
import {
  ClipboardListIcon,
  CombineIcon,
  FileDownIcon,
  MenuIcon,
} from '../../components/display/icons.js';
import InventoryCard from '../../components/lists/InventoryCard.js';
import { useOverlay } from '../../components/overlays/Overlays.js';
import PagedList from '../../components/lists/PagedList.js';
import Pill from '../../components/controls/Pill.js';
import RoundButton, {
  ROUND_BUTTON_SPACE,
} from '../../components/controls/RoundButton.js';
import { t } from '../../i18n/index.js';
import { useInventories } from '../../store/inventories/inventories.js';
import { useMoney } from '../../store/app/workspace.js';
import { layout } from '../../theme/index.js';
import Page from '../common/Page.js';
import InventoryFormPanel from './InventoryFormPanel.js';
import useCombine from './useCombine.js';
import useMenu from './useMenu.js';

export default function InventoriesScreen({ navigation }) {
  const { data, error, retry } = useInventories();
  const money = useMoney();
  const open = useOverlay();
  const showMenu = useMenu();
  const openCount = inventoryId =>
    navigation.navigate('Count', { inventoryId });
  const combine = useCombine(data, openCount);

  async function startInventory() {
    const id = await open(close => <InventoryFormPanel close={close} />, {
      holdsText: true,
    });
    if (id) {
      openCount(id);
    }
  }

  const menu = {
    title: t('tabs.inventories'),
    rows: [
      {
        icon: FileDownIcon,
        title: t('inventories.fromFile'),
        action: () => navigation.navigate('Import', { asInventory: true }),
      },
      data?.length > 1 && {
        icon: CombineIcon,
        title: t('combine.title'),
        action: combine,
      },
    ],
  };

  return (
    <Page
      isTab
      title={t('tabs.inventories')}
      actions={[
        {
          icon: MenuIcon,
          label: t('count.menu'),
          onPress: () => showMenu(menu),
        },
      ]}
    >
      <View style={layout.fill}>
        <PagedList
          list={{ rows: data ?? [], loading: !data, error, restart: retry }}
          renderRow={({ item }) => (
            <InventoryCard
              inventory={item}
              money={money}
              onPress={() => openCount(item.id)}
            />
          )}
          bottomSpace={ROUND_BUTTON_SPACE}
          empty={
            <EmptyState
              icon={ClipboardListIcon}
              title={t('inventories.emptyTitle')}
              text={t('inventories.emptyText')}
            >
              <Pill title={t('inventories.new')} onPress={startInventory} />
            </EmptyState>
          }
        />
        {data?.length > 0 && (
          <RoundButton label={t('inventories.new')} onPress={startInventory} />
        )}
      </View>
    </Page>
  );
}
