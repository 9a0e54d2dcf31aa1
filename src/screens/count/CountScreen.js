import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import EmptyState from '../../components/feedback/EmptyState.js';
import Footer from '../../components/page/Footer.js';
import {
  MenuIcon,
  ScanBarcodeIcon,
  ShareIcon,
  UndoIcon,
} from '../../components/display/icons.js';
import PagedList from '../../components/lists/PagedList.js';
import Pill from '../../components/controls/Pill.js';
import SearchField from '../../components/forms/SearchField.js';
import { withdrawUndo } from '../../components/feedback/toasts.js';
import TotalsHeader from '../../components/count/TotalsHeader.js';
import useKeyboardOpen from '../../components/page/useKeyboardOpen.js';
import useTightSpace from '../../components/page/useTightSpace.js';
import { t } from '../../i18n/index.js';
import { useCountList, useLastChange } from '../../store/count/countLists.js';
import { useInventory } from '../../store/inventories/inventories.js';
import { useKeepAwake } from '../../store/app/phone.js';
import { useMoney } from '../../store/app/workspace.js';
import { layout } from '../../theme/index.js';
import AbsentPage from '../common/AbsentPage.js';
import NoMatches from '../common/NoMatches.js';
import Page from '../common/Page.js';
import CountListHeader, { ColumnBand } from './CountListHeader.js';
import CountRow from './CountRow.js';
import useInventoryActions from './useInventoryActions.js';
import useOfferReopen from './useOfferReopen.js';
import useRowActions from './useRowActions.js';
import useTypedScan from './useTypedScan.js';
import useUndo from './useUndo.js';

const OTHER_VIEW = { counted: 'notCounted', notCounted: 'counted' };

function Count({ inventory, navigation }) {
  const { id: inventoryId } = inventory;
  const locked = inventory.status === 'closed';
  const money = useMoney();
  const [view, setView] = useState('counted');
  const [query, setQuery] = useState('');
  const list = useCountList(inventoryId, view, query);
  const { holdOrder, reorder } = list;
  const whole = useInventoryActions(inventory);
  const offerReopen = useOfferReopen(inventoryId);
  const undo = useUndo(inventoryId);
  const canUndo = Boolean(useLastChange(inventoryId)) && !locked;
  const tight = useTightSpace();
  const typing = useKeyboardOpen();
  useKeepAwake();

  // The latest line is on top of Counted; in Not counted the user keeps their place.
  const showLatest = useCallback(
    () => reorder({ fromTop: view === 'counted' }),
    [reorder, view],
  );

  const mayCount = async () => !locked || offerReopen();
  const search = useTypedScan(inventoryId, { mayCount, onScanned: showLatest });

  const searchField = search.ref;
  const onCounted = useCallback(
    () => (query ? searchField.current?.clear() : showLatest()),
    [query, searchField, showLatest],
  );
  const actions = useRowActions({
    inventoryId,
    locked,
    holdOrder,
    reorder,
    onCounted,
  });

  const scanned = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (scanned.current) {
        scanned.current = false;
        showLatest();
      }
      return withdrawUndo;
    }, [showLatest]),
  );

  async function openScanner() {
    if (await mayCount()) {
      scanned.current = true;
      navigation.navigate('CountScanner', { inventoryId });
    }
  }

  const renderRow = ({ item: row, index }) => (
    <>
      {row.elsewhere && !list.rows[index - 1]?.elsewhere && (
        <ColumnBand title={t(`count.${OTHER_VIEW[view]}`)} />
      )}
      <CountRow
        inventoryId={inventoryId}
        row={row}
        money={money}
        locked={locked}
        actions={actions}
      />
    </>
  );
  const hasOwnRows = list.rows.length > 0 && !list.rows[0].elsewhere;
  // A search looks in both views, so over the keyboard its results take the header's place.
  const header = (
    <CountListHeader
      inventory={inventory}
      view={view}
      onView={setView}
      hasRows={hasOwnRows}
      perform={actions.perform}
    />
  );
  const emptyReason =
    view === 'notCounted' && inventory.linesInCatalogue === 0
      ? 'catalogue'
      : view;
  const [lesser, main] = locked
    ? [
        { title: t('count.reopen'), onPress: whole.reopen },
        { title: t('export.title'), icon: ShareIcon, onPress: whole.export },
      ]
    : [
        { title: t('count.close'), onPress: whole.close },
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
        { icon: ShareIcon, label: t('export.title'), onPress: whole.export },
        { icon: MenuIcon, label: t('count.menu'), onPress: whole.showMenu },
      ]}
    >
      <TotalsHeader inventory={inventory} money={money} slim={tight} />
      <SearchField {...search} onSearch={setQuery} onScan={openScanner} />
      <View style={layout.fill}>
        <PagedList
          list={list}
          renderRow={renderRow}
          header={typing && query ? null : header}
          empty={
            query ? (
              <NoMatches />
            ) : (
              <EmptyState
                title={t(`count.empty.${emptyReason}Title`)}
                text={t(`count.empty.${emptyReason}Text`)}
              />
            )
          }
        />
      </View>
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
  const query = useInventory(route.params.inventoryId);
  return query.data ? (
    <Count inventory={query.data} navigation={navigation} />
  ) : (
    <AbsentPage title="" query={query} gone={t('errors.inventoryGone')} />
  );
}
