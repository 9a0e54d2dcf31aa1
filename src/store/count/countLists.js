import { addListener } from '@reduxjs/toolkit';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { getLastChange, listHistory } from '../../db/count/history.js';
import { getCountRows, listCountView } from '../../db/count/lineReads.js';
import { lineChanged } from '../app/slices.js';
import usePagedList from '../queries/usePagedList.js';
import useQuery from '../queries/useQuery.js';
import { read } from '../app/workspace.js';

/**
 * The rows of the count screen. After `holdOrder()` they change where they stand, whatever is
 * written or synced, until `reorder()`: someone tapping without looking must hit the same item.
 */
export function useCountList(inventoryId, view, query) {
  const dispatch = useDispatch();
  const held = useRef(false);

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
      return dispatch(read(tx => getCountRows(tx, inventoryId, ids))).then(
        pager.patch,
        pager.reload,
      );
    },
    [dispatch, inventoryId],
  );
  const list = usePagedList(listRows, { refresh, ignoreLines: true });
  const { patch, reload, restart } = list;

  useEffect(() => {
    held.current = false;
  }, [listRows]);

  useEffect(() => {
    const effect = ({ payload }) =>
      payload.inventory.id === inventoryId && patch([payload.row]);
    return dispatch(addListener({ actionCreator: lineChanged, effect }));
  }, [dispatch, inventoryId, patch]);

  const order = useMemo(
    () => ({
      holdOrder() {
        held.current = true;
      },
      reorder({ fromTop } = {}) {
        held.current = false;
        return fromTop ? restart() : reload();
      },
    }),
    [reload, restart],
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

/** The change that Undo would take back, if any. */
export function useLastChange(inventoryId) {
  return useQuery(
    useMemo(() => read(tx => getLastChange(tx, inventoryId)), [inventoryId]),
  ).data;
}

export function useHistory(inventoryId) {
  return usePagedList(
    useCallback(
      (tx, page) => listHistory(tx, inventoryId, page),
      [inventoryId],
    ),
  );
}
