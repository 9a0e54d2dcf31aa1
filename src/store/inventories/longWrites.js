import {
  combineInventories,
  previewCombined,
} from '../../db/inventories/combine.js';
import { countRest, zeroRest } from '../../db/inventories/zeroRest.js';
import { AppError } from '../../rules/AppError.js';
import { letScreenPaint } from '../../sheets/letScreenPaint.js';
import { read, write } from '../app/workspace.js';

/** One transaction that shows its progress. Cancelled, it keeps nothing and resolves to undefined. */
const longWrite =
  (work, { onProgress, isCancelled }) =>
  async dispatch => {
    const cancelled = new AppError('cancelled');
    async function report(fraction) {
      onProgress(fraction);
      await letScreenPaint();
      if (isCancelled()) {
        throw cancelled;
      }
    }
    try {
      return await dispatch(write(tx => work(tx, report)));
    } catch (error) {
      if (error !== cancelled) {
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
