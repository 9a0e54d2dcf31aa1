import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { getLastChange, listHistory } from '../../db/count/history.js';
import { getCountRows, listCountView } from '../../db/count/lineReads.js';
import { getInventory } from '../../db/inventories/inventoryReads.js';
import { dataWritten, lineChanged } from '../app/slices.js';
import usePagedList from '../queries/usePagedList.js';
import useQuery from '../queries/useQuery.js';
import useRevision from '../queries/useRevision.js';
import { read } from '../app/workspace.js';

export { OVERTAKEN } from '../../db/count/history.js';

/** How many of the count's lines are not among these rows. */
const linesUnseen = (inventory, rows) =>
  inventory?.lines - rows.filter(row => row.quantity !== null).length;

function useLineChanges(inventoryId, onRow) {
  const dispatch = useDispatch();
  useEffect(() => {
    const effect = ({ payload }) =>
      payload.inventory.id === inventoryId && onRow(payload.row);
    return dispatch(addListener({ actionCreator: lineChanged, effect }));
  }, [dispatch, inventoryId, onRow]);
}

/**
 * The rows of the count screen. After `holdOrder()` they change where they stand, until `reorder()`:
 * someone tapping without looking must hit the same item. Sync never ends the hold. A write on this
 * device, such as Undo, ends it if it adds or removes a line that is not among the rows.
 */
export function useCountList(inventoryId, view, query) {
  const dispatch = useDispatch();
  const held = useRef(false);
  const unseenAtWrite = useRef(null);

  const listRows = useCallback(
    (tx, page) => listCountView(tx, inventoryId, view, { ...page, query }),
    [inventoryId, view, query],
  );
  const refresh = useCallback(
    pager => {
      if (!held.current) {
        return pager.reload();
      }
      const ids = pager.getState().rows.map(row => row.id);
      const before = unseenAtWrite.current;
      unseenAtWrite.current = null;
      const refreshInPlace = async tx => {
        const rows = await getCountRows(tx, inventoryId, ids);
        const unseen = linesUnseen(await getInventory(tx, inventoryId), rows);
        if (before === null || before === unseen) {
          pager.patch(rows);
        } else {
          held.current = false;
          pager.reload();
        }
      };
      return dispatch(read(refreshInPlace)).catch(pager.reload);
    },
    [dispatch, inventoryId],
  );
  const list = usePagedList(listRows, { refresh, ignoreLines: true });
  const { getState, patch, reload, restart } = list;

  useEffect(() => {
    held.current = false;
  }, [listRows]);

  useEffect(() => {
    const effect = (action, store) => {
      const inventory = store.getState().totals[inventoryId];
      unseenAtWrite.current = held.current
        ? linesUnseen(inventory, getState().rows)
        : null;
    };
    return dispatch(addListener({ actionCreator: dataWritten, effect }));
  }, [dispatch, getState, inventoryId]);

  const order = useMemo(
    () => ({
      holdOrder() {
        held.current = true;
      },
      reorder() {
        held.current = false;
        return reload();
      },
      // The latest line is on top of Counted; in Not counted the user keeps their place.
      showLatest() {
        held.current = false;
        return view === 'counted' ? restart() : reload();
      },
    }),
    [reload, restart, view],
  );

  // Lines that change on another screen, such as Scan, are read on coming back.
  const navigation = useNavigation();
  const isBehind = useRef(false);
  useLineChanges(
    inventoryId,
    useCallback(
      row => {
        if (navigation.isFocused()) {
          patch([row]);
        } else {
          isBehind.current = true;
        }
      },
      [navigation, patch],
    ),
  );
  useFocusEffect(
    useCallback(() => {
      if (isBehind.current) {
        isBehind.current = false;
        order.showLatest();
      }
    }, [order]),
  );
  return { ...list, ...order };
}

export function useCountRow(inventoryId, itemId) {
  return useQuery(
    useMemo(
      () =>
        read(async tx => (await getCountRows(tx, inventoryId, [itemId]))[0]),
      [inventoryId, itemId],
    ),
  );
}

async function readLastChange(tx, inventoryId) {
  const change = await getLastChange(tx, inventoryId);
  if (!['add', 'set'].includes(change?.kind)) {
    return change;
  }
  const [{ quantity }] = await getCountRows(tx, inventoryId, [change.itemId]);
  return {
    ...change,
    changedTo: quantity === change.result ? undefined : (quantity ?? 0),
  };
}

/** The change that Undo would take back, if any, with what another phone has since `changedTo`. */
export function useLastChange(inventoryId) {
  return useQuery(
    useMemo(() => read(tx => readLastChange(tx, inventoryId)), [inventoryId]),
  ).data;
}

/** A change to a line can always be undone, so a run of scans asks the database nothing here. */
export function useCanUndo(inventoryId) {
  const dispatch = useDispatch();
  const revision = useRevision({ ignoreLines: true });
  const [canUndo, setCanUndo] = useState(false);
  useEffect(() => {
    // Set inside the queue, so it cannot overtake a later scan.
    const check = async tx =>
      setCanUndo((await getLastChange(tx, inventoryId)) !== null);
    dispatch(read(check)).catch(() => setCanUndo(false));
  }, [dispatch, inventoryId, revision]);
  useLineChanges(
    inventoryId,
    useCallback(() => setCanUndo(true), []),
  );
  return canUndo;
}

export function useHistory(inventoryId) {
  return usePagedList(
    useCallback(
      (tx, page) => listHistory(tx, inventoryId, page),
      [inventoryId],
    ),
  );
}
