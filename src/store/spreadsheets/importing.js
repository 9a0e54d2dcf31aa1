import { useMemo } from 'react';
import { pickSpreadsheet } from '../../device/files';
import { openImport, previewImport, runImport } from './importFiles.js';
import { dataWritten } from '../app/slices.js';
import useQuery from '../queries/useQuery.js';
import { withWorkspace } from '../app/workspace.js';

/** Resolves to the opened file, or null if the user picked none. */
export async function pickImport(options) {
  const file = await pickSpreadsheet();
  return file && openImport(file, options);
}

export function useImportPreview(source, mapping, decimals) {
  return useQuery(
    useMemo(
      () => async () => previewImport(source, mapping, { decimals }),
      [source, mapping, decimals],
    ),
  );
}

export const importFile = (source, choices, watch) => async dispatch => {
  const summary = await dispatch(
    withWorkspace(workspace => runImport(workspace, source, choices, watch)),
  );
  dispatch(dataWritten());
  return summary;
};
