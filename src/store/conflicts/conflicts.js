import { useCallback, useMemo } from 'react';
import { settleLine } from '../../db/count/countWrites.js';
import { listConflicts } from '../../db/count/lineReads.js';
import { getInventory } from '../../db/inventories/inventoryReads.js';
import {
  listLateItems,
  markLateChangesSeen,
} from '../../db/syncing/lateChanges.js';
import { read, write } from '../app/workspace.js';
import usePagedList from '../queries/usePagedList.js';
import useQuery from '../queries/useQuery.js';

export function useConflicts(inventoryId) {
  return usePagedList(
    useCallback(
      (tx, page) => listConflicts(tx, inventoryId, page),
      [inventoryId],
    ),
  );
}

/** Those of these inventories that have a conflict. */
export const inventoriesInConflict = ids =>
  read(async tx => {
    const inventories = [];
    for (const id of ids) {
      inventories.push(await getInventory(tx, id));
    }
    return inventories.filter(inventory => inventory?.conflicts);
  });

export const settleConflict = (inventoryId, itemId, quantity) =>
  write(tx => settleLine(tx, inventoryId, itemId, quantity));

export function useLateItems(inventoryId, limit) {
  return useQuery(
    useMemo(
      () => read(tx => listLateItems(tx, inventoryId, limit)),
      [inventoryId, limit],
    ),
  ).data;
}

export const markChangesSeen = inventory =>
  write(tx => markLateChangesSeen(tx, inventory));
