import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { countUnsent } from '../../db/storage/workspace.js';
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
export const signOut = confirmPending =>
  withManager(manager => manager.signOut(confirmPending));
export const syncNow = () => withManager(manager => manager.syncNow());
export const deleteAccount = () =>
  withManager(manager => manager.deleteAccount());
export const changePassword = passwords =>
  withManager(manager => manager.changePassword(passwords));
export const keepAsGuest = () => withManager(manager => manager.keepAsGuest());
export const eraseFromPhone = () =>
  withManager(manager => manager.eraseFromPhone());
export const openSetAside = owner =>
  withManager(manager => manager.openSetAside(owner));

// The database can close under this read when the account changes; the next status counts again.
export const refreshPending = () => dispatch =>
  dispatch(withWorkspace(countUnsent)).then(
    count => dispatch(pendingCounted(count)),
    () => {},
  );

export const useAccount = () => useSelector(state => state.account);

export const useOwner = () => useSelector(state => state.account.owner);
export const useWasDeleted = () => useSelector(state => state.account.deleted);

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
    if (account.gone) {
      return 'gone';
    }
    if (!account.signedIn) {
      return account.expired ? 'expired' : 'local';
    }
    if (account.syncing) {
      return 'syncing';
    }
    return account.pending > 0 || account.error ? 'pending' : 'synced';
  });
}
