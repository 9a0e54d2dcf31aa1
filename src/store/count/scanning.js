import { useMemo } from 'react';
import {
  readAsksNames,
  SCAN_READS,
  SCAN_WRITES,
  writeAsksNames,
} from '../../db/count/scanTasks.js';
import { isWrite } from '../../rules/scanning/countFlow.js';
import { numberMarks } from '../../utils/format.js';
import { signalScan } from '../app/phone.js';
import { dataWritten } from '../app/slices.js';
import { read, withWorkspace, write } from '../app/workspace.js';
import useQuery from '../queries/useQuery.js';
import { changeLine } from './counting.js';
import createScanSession from './createScanSession.js';

const CHANGES_CATALOGUE = ['create', 'link'];

/** For each open database, its counts' sessions by inventory id. */
const sessions = new WeakMap();

function startSession(inventoryId, dispatch, getState) {
  let hasCatalogueNews = false;

  // Once for a run of unknown codes, since it makes every list read again.
  async function reportCatalogueChange() {
    if (!hasCatalogueNews) {
      hasCatalogueNews = true;
      await session.whenIdle();
      hasCatalogueNews = false;
      dispatch(dataWritten());
    }
  }

  const session = createScanSession({
    async perform(task) {
      const { name } = task;
      if (!isWrite(task)) {
        return dispatch(read(tx => SCAN_READS[name](tx, inventoryId, task)));
      }
      const result = await dispatch(
        changeLine(tx => SCAN_WRITES[name](tx, inventoryId, task)),
      );
      if (CHANGES_CATALOGUE.includes(name)) {
        reportCatalogueChange();
      }
      return result;
    },
    playSound: sound => dispatch(signalScan(sound)),
    getSettings() {
      const { continuousScan, money } = getState().workspace.settings;
      const { groupMark } = numberMarks();
      return {
        continuous: continuousScan,
        decimals: money.decimals,
        groupMark,
      };
    },
  });
  return session;
}

/** A count's one scan session. It outlives the screens, so leaving one drops no waiting scan. */
export const scanSession =
  inventoryId =>
  (dispatch, getState, { workspace: { db } }) => {
    const byId = sessions.get(db) ?? {};
    sessions.set(db, byId);
    byId[inventoryId] ??= startSession(inventoryId, dispatch, getState);
    return byId[inventoryId];
  };

/** Resolves once no scan is waiting to be saved. */
export const scansSaved = () =>
  withWorkspace(({ db }) =>
    Promise.all(
      Object.values(sessions.get(db) ?? {}).map(session => session.whenIdle()),
    ),
  );

/** Keeps a tap from overtaking the scans before it: Undo must take back the last, not an earlier one. */
export const afterScans = thunk => async dispatch => {
  await dispatch(scansSaved());
  return dispatch(thunk);
};

export const useAsksNames = inventoryId =>
  useQuery(
    useMemo(() => read(tx => readAsksNames(tx, inventoryId)), [inventoryId]),
    { ignoreLines: true },
  ).data;

export const setAsksNames = (inventoryId, asks) =>
  write(tx => writeAsksNames(tx, inventoryId, asks));
