import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
} from '@reduxjs/toolkit';
import { refreshSearchBlocks } from '../../db/catalogue/searchBlocks.js';
import { setLocale } from '../../i18n/index.js';
import { createAccountManager } from '../../sync/accountManager.js';
import { refreshPending } from '../account/account.js';
import { device } from './device.js';
import {
  accountSlice,
  dataSynced,
  dataWritten,
  statusChanged,
  totalsSlice,
  workspaceOpened,
  workspaceSlice,
} from './slices.js';

/** The store holds totals and status; rows stay in SQLite. Thunks get `{ workspace, manager }`. */
export function createAppStore() {
  setLocale(device.deviceLocale());
  const services = { workspace: null, manager: null };
  const listeners = createListenerMiddleware();
  const store = configureStore({
    reducer: combineSlices(workspaceSlice, totalsSlice, accountSlice),
    middleware: defaults =>
      defaults({ thunk: { extraArgument: services } }).prepend(
        listeners.middleware,
      ),
  });

  listeners.startListening({
    matcher: isAnyOf(workspaceOpened, dataWritten, statusChanged),
    // If this fails, say on a full disk, searches are slower but just as right.
    effect: (action, { getState }) =>
      services.workspace &&
      !getState().account.syncing &&
      refreshSearchBlocks(services.workspace.db).catch(() => {}),
  });

  services.manager = createAccountManager(device, {
    onWorkspace(workspace) {
      services.workspace = workspace;
      store.dispatch(workspaceOpened(workspace.settings.get()));
    },
    onStatus(status) {
      store.dispatch(statusChanged(status));
      if (status.signedIn && !status.syncing) {
        store.dispatch(refreshPending());
      }
    },
    onDataChanged: () =>
      store.dispatch(dataSynced(services.workspace.settings.get())),
  });
  return store;
}
