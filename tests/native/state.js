import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const root = path.join(
  os.tmpdir(),
  `stock-count-phone-${process.pid}-${Math.random().toString(36).slice(2)}`,
);

export const folders = {
  root,
  documents: `${root}/Documents`,
  databases: `${root}/Documents/SQLite`,
  caches: `${root}/Caches`,
  temporary: `${root}/tmp`,
};

/** What the mocks read and record. phone.js describes the fields. */
export const state = {};
export const cameraState = {};

export function resetState() {
  Object.assign(state, {
    locale: { languageTag: 'en-US', currencyCode: 'USD' },
    diskFull: false,
    shared: [],
    saved: [],
    dismissSheets: false,
    nextDocument: null,
    nextPhoto: null,
    cancelCrop: false,
    galleryPermission: 'granted',
    signals: { sounds: [], haptics: [] },
    losesDismissals: false,
    keptAwake: 0,
    settingsOpened: 0,
    secrets: new Map(),
  });
  Object.assign(cameraState, {
    permission: 'granted',
    answer: 'granted',
    timesAsked: 0,
    present: true,
    hasTorch: true,
    torch: false,
    zoom: 1,
    maxZoom: 8,
    reader: 'android',
    session: null,
  });
  fs.rmSync(root, { recursive: true, force: true });
  for (const folder of [folders.documents, folders.caches, folders.temporary]) {
    fs.mkdirSync(folder, { recursive: true });
  }
}

export const nativeError = (code, message) =>
  Object.assign(new Error(message), { code });

export const readFileBytes = file => new Uint8Array(fs.readFileSync(file));

export function writeFileBytes(file, bytes) {
  if (state.diskFull) {
    throw nativeError('EUNSPECIFIED', 'ENOSPC (No space left on device)');
  }
  fs.writeFileSync(file, bytes);
}

/** The path that a phone finds in a file URI: unescaped, and ending at any # or ?. */
export function pathOfUri(uri) {
  if (!uri.startsWith('file:///')) {
    throw new Error(`Not a file URI: ${uri}`);
  }
  return decodeURIComponent(uri.slice('file://'.length).split(/[#?]/)[0]);
}
