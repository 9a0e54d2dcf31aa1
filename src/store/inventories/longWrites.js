import {
  combineInventories,
  previewCombined,
} from '../../db/inventories/combine.js';
import { countRest, zeroRest } from '../../db/inventories/zeroRest.js';
import { createReporter } from '../../rules/progress.js';
import { read, write } from '../app/workspace.js';
import { afterScans } from '../count/scanning.js';

/** One transaction that shows its progress. Cancelled, it keeps nothing and resolves to undefined. */
const longWrite = (work, watch) => async dispatch => {
  try {
    return await dispatch(
      afterScans(write(tx => work(tx, createReporter(watch)))),
    );
  } catch (error) {
    if (!watch.isCancelled()) {
      throw error;
    }
  }
};

export const readCombinePreview = ids => read(tx => previewCombined(tx, ids));

export const combine = (ids, values, watch) =>
  longWrite((tx, report) => combineInventories(tx, ids, values, report), watch);

export const readRest = inventoryId => read(tx => countRest(tx, inventoryId));

export const countRestAsZero = (inventoryId, watch) =>
  longWrite((tx, report) => zeroRest(tx, inventoryId, report), watch);
