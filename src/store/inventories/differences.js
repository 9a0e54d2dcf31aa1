import { useCallback, useMemo } from 'react';
import {
  listDifferences,
  sumDifferences,
} from '../../db/inventories/differences.js';
import { read, useMoney } from '../app/workspace.js';
import usePagedList from '../queries/usePagedList.js';
import useQuery from '../queries/useQuery.js';

/**
 * The `sums` of an inventory's differences, and the `list` of one group's rows or of 'all'. Each
 * read goes through the whole count, so while `paused` a change does not set one off.
 */
export function useDifferences({ id, baselineId }, view, { paused }) {
  const { decimals } = useMoney();
  const comparison = useMemo(
    () => ({ inventoryId: id, baselineId, decimals }),
    [id, baselineId, decimals],
  );
  const sums = useQuery(
    useMemo(() => read(tx => sumDifferences(tx, comparison)), [comparison]),
    { paused },
  );
  const listRows = useCallback(
    (tx, page) =>
      listDifferences(tx, comparison, {
        ...page,
        groups: view === 'all' ? undefined : [view],
      }),
    [comparison, view],
  );
  return { sums: sums.data, list: usePagedList(listRows, { paused }) };
}
