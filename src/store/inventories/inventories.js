import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  getInventory,
  listInventories,
} from '../../db/inventories/inventoryReads.js';
import * as inventories from '../../db/inventories/inventoryWrites.js';
import { totalsRead } from '../app/slices.js';
import { afterScans } from '../count/scanning.js';
import useQuery from '../queries/useQuery.js';
import { read, write } from '../app/workspace.js';

export const readInventories = read(listInventories);

export const useInventories = () => useQuery(readInventories);

/** An inventory with its live totals: undefined while it loads, null once it is deleted. */
export function useInventory(id) {
  const load = useMemo(
    () => dispatch =>
      dispatch(
        // Dispatched inside the queue, so it cannot overtake the totals of a later tap.
        read(
          async tx =>
            dispatch(totalsRead({ id, inventory: await getInventory(tx, id) }))
              .payload,
        ),
      ),
    [id],
  );
  const { error, retry } = useQuery(load, { ignoreLines: true });
  return { data: useSelector(state => state.totals[id]), error, retry };
}

export const addInventory = values =>
  write(tx => inventories.createInventory(tx, values));
export const editInventory = (id, values) =>
  write(tx => inventories.updateInventory(tx, id, values));
export const closeInventory = id =>
  afterScans(write(tx => inventories.closeInventory(tx, id)));
export const reopenInventory = id =>
  write(tx => inventories.reopenInventory(tx, id));
export const deleteInventory = id =>
  write(tx => inventories.deleteInventory(tx, id));
