// The names under which released apps stored things: a phone's folders and keychain services, and a
// browser's photo cache. Changing one loses what users have.
import { cpSync, readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { phone } from '../../tests/native/phone.js';
import { folders, pathOfUri } from '../../tests/native/state.js';
import { shownPart } from '../../tests/support/storedData.js';
import {
  listDeviceFixtures,
  readDeviceFixture,
  readStoredDevice,
} from '../../tests/support/storedDevice.js';
import { device } from '../store/app/device.js';
import { createAccountManager } from '../sync/accountManager.js';
import { photoUri } from './photos.js';
import * as browserPhotos from './photos.web.js';

// This phone has no signal.
jest.mock('axios', () => ({
  create: () => ({ request: () => Promise.reject(new Error('Network Error')) }),
}));

test.each(listDeviceFixtures())(
  '%s opens whole through the phone’s own modules',
  async fixture => {
    const { asyncStorage, keychain, expected } = readDeviceFixture(fixture);
    cpSync(`${fixture}/Documents`, folders.documents, { recursive: true });
    await AsyncStorage.multiSet(asyncStorage);
    for (const [service, password] of keychain) {
      phone.secrets.set(service, { service, username: service, password });
    }

    const app = {};
    const manager = createAccountManager(device, {
      onWorkspace: workspace => (app.workspace = workspace),
      onStatus: status => (app.status = status),
      onDataChanged: () => {},
    });
    await manager.start();
    const stored = await readStoredDevice(app, async name =>
      readFileSync(pathOfUri(await photoUri(name))),
    ).finally(manager.stop);
    expect(shownPart(stored)).toMatchObject(shownPart(expected.atLaunch));
  },
);

test('a browser looks for photos where 1.0.0 put them', async () => {
  const match = jest.fn();
  global.caches = { open: jest.fn(async () => ({ match })) };
  await browserPhotos.photoUri('a.jpg');
  expect(global.caches.open.mock.calls).toEqual([['photos']]);
  expect(match.mock.calls).toEqual([['/photos/a.jpg']]);
});
