// Replaces the native libraries, and nothing of the app's own: src/device runs for real.
import fs from 'node:fs';
import { Linking } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { phone } from './phone.js';
import { folders, resetState } from './state.js';

jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () =>
  require('./mocks/sqlite.js'),
);
jest.mock('react-native-fs', () => require('./mocks/fileSystem.js'));
jest.mock(
  '@react-native-documents/picker',
  () => require('./mocks/documents.js').documentPicker,
);
jest.mock('react-native-share', () => require('./mocks/documents.js').share);
jest.mock(
  'react-native-image-picker',
  () => require('./mocks/images.js').imagePicker,
);
jest.mock(
  'react-native-image-crop-picker',
  () => require('./mocks/images.js').cropper,
);
jest.mock(
  'expo-image-manipulator',
  () => require('./mocks/images.js').imageManipulator,
);
jest.mock(
  'react-native-vision-camera',
  () => require('./mocks/camera.js').visionCamera,
);
jest.mock(
  'react-native-vision-camera-barcode-scanner',
  () => require('./mocks/camera.js').barcodeScanner,
);
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: require('./mocks/system.js').appState,
}));
jest.mock('react-native/Libraries/Modal/Modal', () =>
  require('./mocks/modal.js'),
);
jest.mock(
  '@react-native-community/netinfo',
  () => require('./mocks/system.js').netInfo,
);
jest.mock('react-native-keychain', () => require('./mocks/system.js').keychain);
jest.mock('expo-localization', () => require('./mocks/system.js').localization);
jest.mock('expo-audio', () => require('./mocks/system.js').audio);
jest.mock('expo-haptics', () => require('./mocks/system.js').haptics);
jest.mock('expo-keep-awake', () => require('./mocks/system.js').keepAwake);
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Metro turns each sound into an asset id; here its name serves as one.
jest.mock('../../src/assets/sounds/counted.wav', () => 'counted');
jest.mock('../../src/assets/sounds/found.wav', () => 'found');
jest.mock('../../src/assets/sounds/unknown.wav', () => 'unknown');
jest.mock('../../src/assets/sounds/failed.wav', () => 'failed');

// Metro picks this file by platform; here phone.camera.reader picks it.
jest.mock('../../src/device/camera/useCodeOutput', () => ({
  useCodeOutput(options) {
    const { reader } = require('./state.js').cameraState;
    return jest
      .requireActual(`../../src/device/camera/useCodeOutput.${reader}.js`)
      .useCodeOutput(options);
  },
}));

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Nothing is laid out under Jest, so the list is told its size: nine rows fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = height => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: size(900),
    measureFirstChildLayout: size(0),
    measureItemLayout: size(100),
  };
});

Linking.openSettings = async () => {
  phone.settingsOpened += 1;
};

// Libraries raise these about their own code, each with a page of stack trace.
const LIBRARY_NOTICES = [
  'InteractionManager has been deprecated',
  'SafeAreaView has been deprecated',
  'outdated JSX transform',
  // Jest loads the swipeable row's compiled build, in which Babel misses some worklets.
  'Some of the callbacks in the gesture are worklets',
];
for (const level of ['warn', 'error']) {
  const print = console[level];
  console[level] = (message, ...rest) => {
    if (!LIBRARY_NOTICES.some(notice => String(message).includes(notice))) {
      print(message, ...rest);
    }
  };
}

// Phones have no Buffer. Seeing Node's, this library would trust Expo's UTF-8-only TextDecoder.
const nodeBuffer = global.Buffer;
global.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
global.Buffer = nodeBuffer;

// Modules may read the locale as they load, before the first test.
resetState();

beforeEach(() => {
  // React records a stack for every element, and Jest makes each 100 frames long.
  Error.stackTraceLimit = 10;
  return phone.reset();
});

afterAll(() => {
  phone.kill();
  fs.rmSync(folders.root, { recursive: true, force: true });
});
