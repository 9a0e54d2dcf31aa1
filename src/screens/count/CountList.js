import {
  useCallback,
  useImperativeHandle,
  useReducer,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import DoubleTapShield from '../../components/controls/DoubleTapShield.js';
import Pill from '../../components/controls/Pill.js';
import { PlusIcon } from '../../components/display/icons.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import SearchField from '../../components/forms/SearchField.js';
import PagedList from '../../components/lists/PagedList.js';
import { useKeyboardOpen } from '../../components/page/keyboard.js';
import { t } from '../../i18n/index.js';
import { useMoney } from '../../store/app/workspace.js';
import { useCountList } from '../../store/count/countLists.js';
import { layout } from '../../theme/index.js';
import { shorten } from '../../utils/format.js';
import NoMatches from '../common/NoMatches.js';
import CountListHeader, { ColumnBand } from './CountListHeader.js';
import CountRow from './CountRow.js';
import useRowActions from './useRowActions.js';

const OTHER_VIEW = { counted: 'notCounted', notCounted: 'counted' };

function NoRows({ inventory, view, query, onAddItem }) {
  const name = query.trim();
  if (name) {
    return (
      <NoMatches>
        {inventory.status === 'open' && (
          <Pill
            look="outlined"
            icon={PlusIcon}
            title={t('search.addAndCount', { name: shorten(name) })}
            onPress={() => onAddItem(name)}
          />
        )}
      </NoMatches>
    );
  }
  const hasNoItems = inventory.notCounted === 0 && inventory.lines === 0;
  const reason = view === 'notCounted' && hasNoItems ? 'catalogue' : view;
  return (
    <EmptyState
      title={t(`count.empty.${reason}Title`)}
      text={t(`count.empty.${reason}Text`)}
    />
  );
}

/** A count's search field and rows. `counting` is the screen's `useCounting`. */
export default function CountList({ ref, inventory, counting, undo, onScan }) {
  const { id: inventoryId } = inventory;
  const locked = inventory.status === 'closed';
  const money = useMoney();
  const typing = useKeyboardOpen();
  const search = useRef(null);
  const [view, setView] = useState('counted');
  const [query, setQuery] = useState('');
  const list = useCountList(inventoryId, view, query);
  const { rows, holdOrder, reorder } = list;
  const [shifts, onShift] = useReducer(count => count + 1, 0);
  const actions = useRowActions({
    inventoryId,
    holdOrder,
    reorder,
    openSheet: counting.openSheet,
    undo,
    onShift,
  });

  useImperativeHandle(ref, () => ({
    clearSearch: () => search.current.clear(),
    typeInSearch: key => search.current.type(key),
    showLatest: list.showLatest,
  }));

  const renderRow = useCallback(
    ({ item: row, index }) => (
      <>
        {row.elsewhere && !rows[index - 1]?.elsewhere && (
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
    ),
    [actions, inventoryId, locked, money, rows, view],
  );
  const header = (
    <CountListHeader
      inventory={inventory}
      view={view}
      onView={setView}
      hasRows={rows.length > 0 && !rows[0].elsewhere}
      perform={actions.perform}
    />
  );

  return (
    <>
      <SearchField ref={search} onSearch={setQuery} onScan={onScan} />
      <View style={layout.fill}>
        <PagedList
          list={list}
          renderRow={renderRow}
          // A search looks in both views, so over the keyboard its results take the header's place.
          header={typing && query ? null : header}
          empty={
            <NoRows
              inventory={inventory}
              view={view}
              query={query}
              onAddItem={counting.addItem}
            />
          }
        />
        <DoubleTapShield key={shifts} />
      </View>
    </>
  );
}
