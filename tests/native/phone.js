/**
 * The phone that Jest's tests hold. It is a fresh install before each test.
 *
 * Camera (await the three functions)
 *   phone.camera.permission       'granted', 'denied' or 'unasked'
 *   phone.camera.answer           what the user says when asked; timesAsked counts the questions
 *   phone.camera.present          false for a device with no camera; also hasTorch
 *   phone.camera.torch            whether the torch is lit; isRunning, whether the camera is on
 *   phone.camera.show(codes, { ms = 400 })
 *                                 waits for the camera, then holds codes in view at 20 frames a
 *                                 second, on a clock that jumps. A code is a string (centred), or
 *                                 { value, format, x, y } with its centre in fractions of the view
 *   phone.camera.showNothing(ms)  empty frames
 *   phone.camera.send('onError')  fires a session callback, such as onInterruptionStarted
 *   phone.camera.reader           'android', or 'ios', which needs Jest's fake timers
 *
 * Files and photos (a pick with nothing set is a cancel)
 *   phone.nextDocument            { name, bytes, size? }
 *   phone.nextPhoto               { width?, height?, isDamaged? }; cancelCrop backs out of the cropper
 *   phone.galleryPermission       'granted' or 'denied'
 *   phone.shared, phone.saved     [{ name, mimeType, bytes }]; dismissSheets closes both sheets
 *   phone.photoFiles()            names of the kept photos
 *   phone.scratchFiles()          paths of all cached and temporary files
 *   phone.databasePath(fileName)
 *   phone.diskFull                true makes SQLite writes and file writes fail
 *
 * System
 *   phone.locale                  { languageTag, currencyCode }, or a list of them
 *   phone.setOnline(isOnline), phone.setAppState('background' | 'active')
 *   phone.setPlatform('android', version)
 *   phone.setKeyboard(height)     shows the keyboard as that system reports it; null hides it
 *   phone.losesDismissals         true makes iOS close a modal without saying so
 *   phone.signals                 { sounds: ['counted', 'unknown', 'failed'],
 *                                   haptics: ['heavy', 'warning', 'error'] }
 *   phone.settingsOpened, phone.keptAwake    counts
 *   phone.secrets                 the keychain, a Map
 *   phone.kill()                  drops open databases as a killed app does; files stay
 *   phone.reset()
 */
import fs from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { VIEW } from './mocks/camera.js';
import { closeAllDatabases } from './mocks/sqlite.js';
import { resetSystem, setAppState, setConnection } from './mocks/system.js';
import { cameraState, folders, resetState, state } from './state.js';

const FRAME_MS = 50;
const CODE_SIZE = { width: 144, height: 64 };
const FORMATS_BY_LENGTH = { 8: 'ean-8', 12: 'upc-a', 13: 'ean-13' };
const LONGEST_BAR_CODE = 48;

let skippedMs = 0;
global.performance.now = () => process.uptime() * 1000 + skippedMs;

function likelyFormat(value) {
  const barFormat = /^\d+$/.test(value) && FORMATS_BY_LENGTH[value.length];
  return barFormat || (value.length > LONGEST_BAR_CODE ? 'qr' : 'code-128');
}

function placeCode(code) {
  const {
    value,
    format = likelyFormat(value),
    x = 0.5,
    y = 0.5,
  } = typeof code === 'string' ? { value: code } : code;
  const box = {
    x: x * VIEW.width - CODE_SIZE.width / 2,
    y: y * VIEW.height - CODE_SIZE.height / 2,
    ...CODE_SIZE,
  };
  return { value, format, box };
}

async function film(codes, ms) {
  for (let elapsed = 0; elapsed < ms; elapsed += FRAME_MS) {
    await act(async () => {
      if (cameraState.reader === 'ios') {
        jest.advanceTimersByTime(FRAME_MS);
      } else {
        skippedMs += FRAME_MS;
      }
      cameraState.session?.current.outputs.forEach(output => output.see(codes));
    });
  }
}

const camera = Object.assign(cameraState, {
  async show(codes, { ms = 400 } = {}) {
    await waitFor(() => {
      if (!camera.isRunning) {
        throw new Error('The camera is not running');
      }
    });
    await film([codes].flat().map(placeCode), ms);
  },
  showNothing: ms => film([], ms),
  send: name => act(async () => cameraState.session.current[name]()),
});
Object.defineProperty(camera, 'isRunning', {
  get: () => cameraState.session !== null,
});

function filesUnder(folder) {
  return fs.existsSync(folder)
    ? fs
        .readdirSync(folder, { recursive: true })
        .filter(name => fs.statSync(`${folder}/${name}`).isFile())
    : [];
}

function setPlatform(os, version = os === 'android' ? 34 : '18.0') {
  Platform.OS = os;
  Object.defineProperty(Platform, 'Version', { value: version });
}

function setKeyboard(height) {
  const change = height === null ? 'Hide' : 'Show';
  for (const when of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
    DeviceEventEmitter.emit(`keyboard${when}${change}`, {
      endCoordinates: { height: height ?? 0, width: VIEW.width },
    });
  }
}

export const phone = Object.assign(state, {
  camera,
  setPlatform,
  setKeyboard: height => act(() => setKeyboard(height)),
  setOnline: isOnline => act(() => setConnection(isOnline ? 'wifi' : 'none')),
  setAppState: next => act(() => setAppState(next)),
  databasePath: fileName => `${folders.databases}/${fileName}`,
  photoFiles: () => [...filesUnder(`${folders.documents}/photos`)],
  scratchFiles: () =>
    [folders.caches, folders.temporary].flatMap(folder =>
      filesUnder(folder).map(name => `${folder}/${name}`),
    ),
  kill: closeAllDatabases,
  async reset() {
    closeAllDatabases();
    resetState();
    resetSystem();
    setPlatform('ios');
    setKeyboard(null);
    await AsyncStorage.clear();
  },
});
