import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';

export const workspaceOpened = createAction('workspace/opened');
export const workspaceFailed = createAction('workspace/failed');
export const settingsSaved = createAction('workspace/settingsSaved');
/** This device committed a change that may touch any screen. */
export const dataWritten = createAction('workspace/dataWritten');
/** Sync committed changes from elsewhere. The payload is the settings. */
export const dataSynced = createAction('workspace/dataSynced');
/** One line of a count changed: `{ inventory, row }`. */
export const lineChanged = createAction('totals/lineChanged');
export const totalsRead = createAction('totals/read');
export const statusChanged = createAction('account/statusChanged');
export const pendingCounted = createAction('account/pendingCounted');

/** `revision` and `lineRevision` tell mounted queries when to read again. */
export const workspaceSlice = createSlice({
  name: 'workspace',
  initialState: { settings: null, failure: null, revision: 0, lineRevision: 0 },
  extraReducers: builder =>
    builder
      .addCase(workspaceFailed, (state, { payload }) => {
        state.failure = payload;
      })
      .addCase(lineChanged, state => {
        state.lineRevision += 1;
      })
      .addMatcher(
        isAnyOf(workspaceOpened, settingsSaved, dataSynced),
        (state, { payload }) => {
          state.settings = payload;
          state.failure = null;
        },
      )
      .addMatcher(isAnyOf(workspaceOpened, dataWritten, dataSynced), state => {
        state.revision += 1;
      }),
});

/** The inventories that have been opened, with their totals, by id. Null once one is deleted. */
export const totalsSlice = createSlice({
  name: 'totals',
  initialState: {},
  extraReducers: builder =>
    builder
      .addCase(workspaceOpened, () => ({}))
      .addCase(totalsRead, (state, { payload }) => {
        state[payload.id] = payload.inventory;
      })
      .addCase(lineChanged, (state, { payload }) => {
        state[payload.inventory.id] = payload.inventory;
      }),
});

export const accountSlice = createSlice({
  name: 'account',
  initialState: {
    owner: null,
    account: null,
    others: [],
    signedIn: false,
    expired: false,
    gone: false,
    deleting: false,
    deletionSent: false,
    deleted: false,
    syncing: false,
    lastSyncedAt: null,
    error: null,
    pending: 0,
  },
  extraReducers: builder =>
    builder
      .addCase(statusChanged, (state, { payload }) => ({
        ...state,
        ...payload,
      }))
      .addCase(pendingCounted, (state, { payload }) => {
        state.pending = payload;
      })
      .addMatcher(isAnyOf(dataWritten, lineChanged), state => {
        // Not counted on each tap: the header only needs to know that there is some.
        state.pending ||= 1;
      }),
});
