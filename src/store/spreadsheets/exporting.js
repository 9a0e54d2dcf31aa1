import { useMemo } from 'react';
import { saveFile, shareFile } from '../../device/files';
import { buildArchive, buildExport, previewExport } from './exportFiles.js';
import useQuery from '../queries/useQuery.js';
import { withWorkspace } from '../app/workspace.js';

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
