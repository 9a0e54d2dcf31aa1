import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { countPending } from '../../db/syncing/pushQueue.js';
import { listSyncLog } from '../../db/syncing/syncLog.js';
import { pendingCounted } from '../app/slices.js';
import usePagedList from '../queries/usePagedList.js';
import useRevision from '../queries/useRevision.js';
import { withWorkspace } from '../app/workspace.js';

export { DEFAULT_SERVER_URL } from '../../config/server.js';

const withManager =
  work =>
  (dispatch, getState, { manager }) =>
    work(manager);

export const signIn = (credentials, chooseMerge) =>
  withManager(manager => manager.signIn(credentials, chooseMerge));
export const signOut = () => withManager(manager => manager.signOut());
export const syncNow = () => withManager(manager => manager.syncNow());
export const deleteAccount = () =>
  withManager(manager => manager.deleteAccount());

const pendingChanges = withWorkspace(
  async ({ db, settings }) =>
    (await db.read(countPending)) + Number(settings.get().money.dirty),
);

// The database can close under this read when the account changes; the next status counts again.
export const refreshPending = () => dispatch =>
  dispatch(pendingChanges).then(
    count => dispatch(pendingCounted(count)),
    () => {},
  );

export const useAccount = () => useSelector(state => state.account);

export function usePendingChanges() {
  const dispatch = useDispatch();
  const revision = useRevision();
  useEffect(() => {
    dispatch(refreshPending());
  }, [dispatch, revision]);
  return useSelector(state => state.account.pending);
}

export const useSyncLog = () => usePagedList(listSyncLog);

/** The key of the few words in the header that say where the data stands. */
export function useSavedState() {
  return useSelector(({ account }) => {
    if (!account.signedIn) {
      return account.expired ? 'expired' : 'local';
    }
    if (account.syncing) {
      return 'syncing';
    }
    return account.pending > 0 || account.error ? 'pending' : 'synced';
  });
}
