import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useDispatch } from 'react-redux';
import createPager from './createPager.js';
import useRevision from './useRevision.js';
import { read } from '../app/workspace.js';

const reloadRows = pager => pager.reload();

/**
 * Pages through a memoised `listRows(tx, { after, limit })`. When the data changes it calls
 * `refresh(pager)`, which reads the loaded rows again unless told otherwise.
 */
export default function usePagedList(
  listRows,
  { refresh = reloadRows, ...options } = {},
) {
  const dispatch = useDispatch();
  const [pager] = useState(createPager);
  const revision = useRevision(options);
  const loaded = useRef(revision);

  useEffect(() => {
    pager.readFrom(page => dispatch(read(tx => listRows(tx, page))));
  }, [dispatch, pager, listRows]);

  useEffect(() => {
    if (loaded.current !== revision) {
      loaded.current = revision;
      refresh(pager);
    }
  }, [pager, refresh, revision]);

  return { ...pager, ...useSyncExternalStore(pager.subscribe, pager.getState) };
}
