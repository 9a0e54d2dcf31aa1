import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { newId } from './ids';
import { failingAs, ignoreFailure } from './support/deviceError.js';
import {
  pathToUri,
  readBytes,
  uriToPath,
  writeBytes,
} from './support/localFiles.js';

// Android's share provider serves only the cache folder.
const EXPORTS_FOLDER = `${RNFS.CachesDirectoryPath}/exports`;
// A mail app may read its attachment only when it sends, after the signal returns.
const EXPORT_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

function nullIfDismissed(error) {
  if (error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

async function readDocument({ uri, size }) {
  // Android reports the copy of an empty file as failed.
  if (size === 0) {
    return new Uint8Array(0);
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(copy.copyError);
  }
  const path = uriToPath(copy.localUri);
  try {
    return await readBytes(path);
  } finally {
    // The picker makes a folder for each copy.
    await RNFS.unlink(path.slice(0, path.lastIndexOf('/'))).catch(
      ignoreFailure,
    );
  }
}

export async function pickSpreadsheet() {
  // No type filter: providers give .csv files all sorts of MIME types.
  const picked = await failingAs('fileNotRead', () =>
    pick().catch(nullIfDismissed),
  );
  if (!picked) {
    return null;
  }
  const [document] = picked;
  let bytes = null;
  // On iOS the copy moves the picked file, so it can be made only once.
  const read = () =>
    (bytes ??= failingAs('fileNotRead', () => readDocument(document)));
  return {
    name: document.name ?? '',
    // Some Android providers do not know the size.
    size: document.size ?? (await read()).length,
    read,
  };
}

async function clearOldExports() {
  const oldest = Date.now() - EXPORT_LIFETIME_MS;
  for (const entry of await RNFS.readDir(EXPORTS_FOLDER)) {
    if (entry.mtime.getTime() < oldest) {
      await RNFS.unlink(entry.path);
    }
  }
}

/** Each export has its own folder, so it never replaces a file that is being read. */
async function writeExport(name, bytes) {
  await clearOldExports().catch(ignoreFailure);
  const folder = `${EXPORTS_FOLDER}/${newId()}`;
  await writeBytes(folder, name, bytes);
  return pathToUri(`${folder}/${name}`);
}

/** Android can report a good share as dismissed, so false is never a failure. */
export function shareFile({ name, mimeType, bytes }) {
  return failingAs('fileNotWritten', async () => {
    const { success } = await Share.open({
      url: await writeExport(name, bytes),
      type: mimeType,
      failOnCancel: false,
    });
    return success;
  });
}

export function saveFile({ name, mimeType, bytes }) {
  return failingAs('fileNotWritten', async () => {
    const saved = await saveDocuments({
      sourceUris: [await writeExport(name, bytes)],
      fileName: name,
      mimeType,
      copy: true,
    }).catch(nullIfDismissed);
    if (saved?.[0].error) {
      throw new Error(saved[0].error);
    }
    return saved !== null;
  });
}
