import { useSelector } from 'react-redux';
import { editMoney } from '../../db/storage/settings.js';
import { dataWritten, settingsSaved, workspaceFailed } from './slices.js';

export const openApp =
  () =>
  (dispatch, getState, { manager }) =>
    manager.start().catch(({ code = 'databaseUnreadable', params }) => {
      dispatch(workspaceFailed({ code, params }));
    });

export const closeApp =
  () =>
  (dispatch, getState, { manager }) =>
    manager.stop();

/** Hands the open workspace to `work`. */
export const withWorkspace =
  work =>
  (dispatch, getState, { workspace }) =>
    work(workspace);

export const read = work => withWorkspace(({ db }) => db.read(work));

/** Screens hear of a write only once it is committed. */
export const write =
  work =>
  async (dispatch, getState, { workspace }) => {
    const result = await workspace.db.write(work);
    dispatch(dataWritten());
    return result;
  };

export const saveSettings =
  changes =>
  async (dispatch, getState, { workspace }) => {
    dispatch(settingsSaved(await workspace.settings.update(() => changes)));
  };

export const saveMoney =
  changes =>
  async (dispatch, getState, { workspace }) => {
    const { db, settings } = workspace;
    dispatch(
      settingsSaved(await settings.update(editMoney(changes, db.clock))),
    );
    dispatch(dataWritten());
  };

export const useSettings = () => useSelector(state => state.workspace.settings);
export const useMoney = () =>
  useSelector(state => state.workspace.settings.money);
export const useOpenFailure = () =>
  useSelector(state => state.workspace.failure);
export const useIsOpen = () =>
  useSelector(state => state.workspace.settings !== null);
