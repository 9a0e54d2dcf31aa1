import { useMemo } from 'react';
import { pickSpreadsheet, saveFile, shareFile } from '../device/files';
import { buildArchive, buildExport, previewExport } from './exportFiles.js';
import { openImport, previewImport, runImport } from './importFiles.js';
import { dataWritten } from './slices.js';
import useQuery from './useQuery.js';
import { withWorkspace } from './workspace.js';

const PREVIEW_ROWS = 5;
const DELIVER = { share: shareFile, save: saveFile };

export function useExportPreview(inventoryId, includeNotCounted) {
  return useQuery(
    useMemo(
      () =>
        withWorkspace(workspace =>
          previewExport(
            workspace,
            { inventoryId, includeNotCounted },
            PREVIEW_ROWS,
          ),
        ),
      [inventoryId, includeNotCounted],
    ),
  );
}

/** `how` is 'share' or 'save'. Resolves to false if the user dismissed the sheet. */
export const exportSpreadsheet = (choice, how) =>
  withWorkspace(async workspace =>
    DELIVER[how](await buildExport(workspace, choice)),
  );

export const exportAllData = onProgress =>
  withWorkspace(async workspace =>
    shareFile(await buildArchive(workspace, onProgress)),
  );

/** Resolves to the opened file, or null if the user picked none. */
export async function pickImport() {
  const file = await pickSpreadsheet();
  return file && openImport(file);
}

export function useImportPreview(source, mapping, decimals) {
  return useQuery(
    useMemo(
      () => async () => previewImport(source, mapping, { decimals }),
      [source, mapping, decimals],
    ),
  );
}

export const importItems = (source, choices, watch) => async dispatch => {
  const summary = await dispatch(
    withWorkspace(workspace => runImport(workspace, source, choices, watch)),
  );
  dispatch(dataWritten());
  return summary;
};
