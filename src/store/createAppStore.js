import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import { setLocale } from '../i18n/index.js';
import { createAccountManager } from '../sync/accountManager.js';
import { refreshPending } from './account.js';
import { device } from './device.js';
import {
  accountSlice,
  dataSynced,
  statusChanged,
  totalsSlice,
  workspaceOpened,
  workspaceSlice,
} from './slices.js';

/** The store holds totals and status; rows stay in SQLite. Thunks get `{ workspace, manager }`. */
export function createAppStore() {
  setLocale(device.deviceLocale());
  const services = { workspace: null, manager: null };
  const store = configureStore({
    reducer: combineSlices(workspaceSlice, totalsSlice, accountSlice),
    middleware: defaults =>
      defaults({ thunk: { extraArgument: services } }).prepend(
        createListenerMiddleware().middleware,
      ),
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
