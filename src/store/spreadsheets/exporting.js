import { useMemo } from 'react';
import { saveFile, shareFile } from '../../device/files';
import { withWorkspace } from '../app/workspace.js';
import { afterScans } from '../count/scanning.js';
import useQuery from '../queries/useQuery.js';
import { buildArchive, buildExport, previewExport } from './exportFiles.js';

const PREVIEW_ROWS = 5;
const DELIVER = { share: shareFile, save: saveFile };

export function useExportPreview(inventoryId, preset) {
  return useQuery(
    useMemo(
      () =>
        withWorkspace(workspace =>
          previewExport(workspace, { inventoryId, preset }, PREVIEW_ROWS),
        ),
      [inventoryId, preset],
    ),
  );
}

/** Resolves to false if the user cancelled, or dismissed the system's sheet. */
const buildAndDeliver = (build, deliver) => async dispatch => {
  try {
    return await deliver(await dispatch(afterScans(withWorkspace(build))));
  } catch (error) {
    if (error.code === 'cancelled') {
      return false;
    }
    throw error;
  }
};

/** `how` is 'share' or 'save'. */
export const exportSpreadsheet = (choice, how, watch) =>
  buildAndDeliver(
    workspace => buildExport(workspace, choice, watch),
    DELIVER[how],
  );

export const exportAllData = watch =>
  buildAndDeliver(workspace => buildArchive(workspace, watch), shareFile);
