import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import Pill from '../../components/controls/Pill.js';
import TotalsHeader from '../../components/count/TotalsHeader.js';
import {
  MenuIcon,
  ScanBarcodeIcon,
  ShareIcon,
  UndoIcon,
} from '../../components/display/icons.js';
import { withdrawUndo } from '../../components/feedback/toasts.js';
import Footer from '../../components/page/Footer.js';
import {
  useKeyboardOpen,
  useTightSpace,
} from '../../components/page/keyboard.js';
import { t } from '../../i18n/index.js';
import { useKeepAwake } from '../../store/app/phone.js';
import { useMoney } from '../../store/app/workspace.js';
import { useCanUndo } from '../../store/count/countLists.js';
import { useInventory } from '../../store/inventories/inventories.js';
import AbsentPage from '../common/AbsentPage.js';
import Page from '../common/Page.js';
import CountList from './CountList.js';
import useCounting from './useCounting.js';
import useInventoryActions from './useInventoryActions.js';
import useOfferReopen from './useOfferReopen.js';
import useUndo from './useUndo.js';

/**
 * `start(name)` runs one of `actions` once every scan is saved and drawn, so that it sees the whole
 * count. If the last scan raised a question, that comes first and the action is dropped.
 */
function useAfterScans(counting, actions) {
  const [request, setRequest] = useState({});
  useEffect(() => {
    if (request.isDue) {
      setRequest({});
      actions[request.name]();
    }
  }, [actions, request]);

  async function start(name) {
    setRequest({ name });
    setRequest((await counting.isSettled()) ? { name, isDue: true } : {});
  }
  return { waiting: request.name, start };
}

function Count({ inventory, counting, list, navigation }) {
  const { id: inventoryId } = inventory;
  const locked = inventory.status === 'closed';
  const whole = useInventoryActions(inventory);
  const { waiting, start } = useAfterScans(counting, whole);
  const offerReopen = useOfferReopen(inventoryId);
  const undo = useUndo(inventoryId);
  const canUndo = useCanUndo(inventoryId) && !locked;
  const typing = useKeyboardOpen();
  useKeepAwake();
  useFocusEffect(useCallback(() => withdrawUndo, []));

  async function openScanner() {
    if (!locked || (await offerReopen())) {
      navigation.navigate('CountScanner', { inventoryId });
    }
  }

  const exporting = { icon: ShareIcon, onPress: () => start('export') };
  const [lesser, main] = locked
    ? [
        { title: t('count.reopen'), onPress: whole.reopen },
        { title: t('export.title'), ...exporting },
      ]
    : [
        {
          title: t('count.close'),
          busy: waiting === 'close',
          onPress: () => start('close'),
        },
        { title: t('count.scan'), icon: ScanBarcodeIcon, onPress: openScanner },
      ];

  return (
    <Page
      title={inventory.name}
      actions={[
        {
          icon: UndoIcon,
          label: t('count.undo'),
          disabled: !canUndo,
          onPress: undo,
        },
        { label: t('export.title'), ...exporting },
        {
          icon: MenuIcon,
          label: t('count.menu'),
          onPress: () => start('showMenu'),
        },
      ]}
    >
      <TotalsHeader
        inventory={inventory}
        money={useMoney()}
        slim={useTightSpace()}
      />
      <CountList
        ref={list}
        inventory={inventory}
        counting={counting}
        undo={undo}
        onScan={openScanner}
      />
      {!typing && (
        <Footer>
          <Pill look="outlined" {...lesser} />
          <Pill {...main} />
        </Footer>
      )}
    </Page>
  );
}

export default function CountScreen({ navigation, route }) {
  const { inventoryId } = route.params;
  const query = useInventory(inventoryId);
  const list = useRef(null);
  // Out here, so that a scan is heard even before the inventory has loaded.
  const counting = useCounting(inventoryId, {
    onScan: () => list.current?.clearSearch(),
    onSearchKey: key => list.current?.typeInSearch(key),
    onCounted({ byAnswer }) {
      if (byAnswer) {
        list.current?.clearSearch();
      }
      list.current?.showLatest();
    },
  });
  return query.data ? (
    <Count
      inventory={query.data}
      counting={counting}
      list={list}
      navigation={navigation}
    />
  ) : (
    <AbsentPage title="" query={query} gone={t('errors.inventoryGone')} />
  );
}
