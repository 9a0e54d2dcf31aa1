import { renderHook, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import {
  audio,
  netInfo,
  setConnection,
} from '../../tests/native/mocks/system.js';
import { phone } from '../../tests/native/phone.js';
import { signal, useKeepAwake } from './feedback';
import { newId } from './ids';
import { deleteSecret, readSecret, writeSecret } from './keychain';
import { keyValue } from './keyValue';
import { deviceLocale } from './locale';
import { onForeground, onReconnect } from './network';
import { openSystemSettings } from './systemSettings';

describe('feedback', () => {
  test('each kind has its own sound and vibration, and can repeat', async () => {
    const kinds = ['counted', 'counted', 'found', 'unknown', 'failed'];
    for (const kind of kinds) {
      signal(kind, { sound: true });
      await Promise.resolve();
    }
    expect(phone.signals).toEqual({
      sounds: kinds,
      haptics: ['heavy', 'heavy', 'light', 'warning', 'error'],
    });
  });

  test('with sound off it only vibrates', async () => {
    signal('counted', { sound: false });
    await Promise.resolve();
    expect(phone.signals).toEqual({ sounds: [], haptics: ['heavy'] });
  });

  test('it still beeps when vibration fails', async () => {
    jest.spyOn(Haptics, 'impactAsync').mockRejectedValueOnce(new Error());
    signal('counted', { sound: true });
    await waitFor(() => expect(phone.signals.sounds).toEqual(['counted']));
  });

  test('beeps pass the silent switch and leave music playing', () => {
    expect(audio.mode).toEqual({
      playsInSilentMode: true,
      interruptionMode: 'mixWithOthers',
    });
  });

  test('the screen stays awake only while asked', () => {
    const { unmount } = renderHook(useKeepAwake);
    expect(phone.keptAwake).toBe(1);
    unmount();
    expect(phone.keptAwake).toBe(0);
  });
});

describe('network', () => {
  test('no outside address is probed', () => {
    expect(netInfo.configuration.reachabilityShouldRun()).toBe(false);
  });

  test('only a returning or different connection is a reconnect', () => {
    const listener = jest.fn();
    const unsubscribe = onReconnect(listener);
    ['wifi', 'none'].forEach(setConnection);
    expect(listener).not.toHaveBeenCalled();
    ['wifi', 'cellular'].forEach(setConnection);
    expect(listener).toHaveBeenCalledTimes(2);
    unsubscribe();
    setConnection('wifi');
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('coming to the foreground is reported until unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = onForeground(listener);
    ['background', 'active'].forEach(phone.setAppState);
    unsubscribe();
    ['background', 'active'].forEach(phone.setAppState);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('locale', () => {
  test("languages come in order, with the phone's own currency", () => {
    phone.locale = [
      { languageTag: 'es-US', currencyCode: 'CLP' },
      { languageTag: 'es-ES' },
      { languageTag: 'en-GB' },
    ];
    expect(deviceLocale()).toEqual({
      languageTag: 'es-US',
      languageCodes: ['es', 'en'],
      currencyCode: 'CLP',
    });
  });

  test('a language with no region has no currency', () => {
    phone.locale = { languageTag: 'es' };
    expect(deviceLocale().currencyCode).toBeNull();
  });
});

test('secrets are kept apart by key', async () => {
  await writeSecret('a', 'first');
  await writeSecret('b', 'second');
  await deleteSecret('a');
  expect([await readSecret('a'), await readSecret('b')]).toEqual([
    null,
    'second',
  ]);
});

test('settings are stored and removed', async () => {
  await keyValue.setItem('decimals', '2');
  expect(await keyValue.getItem('decimals')).toBe('2');
  await keyValue.removeItem('decimals');
  expect(await keyValue.getItem('decimals')).toBeNull();
});

test('ids are uuids', () => {
  expect(newId()).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
});

test("the app's page in system settings opens", async () => {
  expect(await openSystemSettings()).toBe(true);
  expect(phone.settingsOpened).toBe(1);
});
