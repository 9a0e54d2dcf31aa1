// @react-native-documents/picker and react-native-share.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import {
  folders,
  nativeError,
  pathOfUri,
  readFileBytes,
  state,
  writeFileBytes,
} from '../state.js';

const pickedBytes = new Map();

const cancelled = () =>
  nativeError('OPERATION_CANCELED', 'user canceled the document picker');

async function pick() {
  if (!state.nextDocument) {
    throw cancelled();
  }
  const { name, bytes, size = bytes.length } = state.nextDocument;
  state.nextDocument = null;
  const uri =
    Platform.OS === 'android'
      ? `content://com.android.providers.downloads.documents/document/msf%3A${pickedBytes.size}`
      : pathToFileURL(`${folders.temporary}/Inbox/${name}`).href;
  pickedBytes.set(uri, bytes);
  return [{ uri, name, size, type: null, error: null, hasRequestedType: true }];
}

function copyPicked({ uri, fileName }) {
  const folder = `${folders.caches}/${randomUUID()}`;
  const bytes = pickedBytes.get(uri);
  try {
    if (Platform.OS === 'ios') {
      // iOS moves the file rather than copying it.
      pickedBytes.delete(uri);
    } else if (bytes.length === 0) {
      throw new Error('No data was copied to the destination file');
    }
    fs.mkdirSync(folder);
    writeFileBytes(`${folder}/${fileName}`, bytes);
  } catch (error) {
    return { status: 'error', sourceUri: uri, copyError: error.message };
  }
  const localUri = pathToFileURL(`${folder}/${fileName}`).href;
  return { status: 'success', sourceUri: uri, localUri };
}

async function saveDocuments({ sourceUris: [uri], fileName, mimeType }) {
  if (state.dismissSheets) {
    throw cancelled();
  }
  const file = pathOfUri(uri);
  // iOS ignores fileName.
  const name = Platform.OS === 'ios' ? path.basename(file) : fileName;
  state.saved.push({ name, mimeType, bytes: readFileBytes(file) });
  return [{ uri: 'content://saved/1', name, error: null }];
}

export const documentPicker = {
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick,
  keepLocalCopy: async ({ files }) => files.map(copyPicked),
  saveDocuments,
};

async function open({ url, type, failOnCancel = true }) {
  const file = pathOfUri(url);
  if (!file.startsWith(`${folders.caches}/`)) {
    throw new Error('The share provider serves only the cache folder');
  }
  if (state.dismissSheets) {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { dismissedAction: true, success: false, message: 'CANCELED' };
  }
  const name = path.basename(file);
  state.shared.push({ name, mimeType: type, bytes: readFileBytes(file) });
  return { success: true, message: 'net.whatsapp.WhatsApp.ShareExtension' };
}

export const share = { open };
