// The smaller services: app state, network, keychain, locale, sound, vibration, screen.
import { useEffect } from 'react';
import { state } from '../state.js';

const appStateListeners = new Set();

export const appState = {
  currentState: 'active',
  addEventListener(type, listener) {
    const entry = { type, listener };
    appStateListeners.add(entry);
    return { remove: () => appStateListeners.delete(entry) };
  },
};

export function setAppState(next) {
  appState.currentState = next;
  [...appStateListeners]
    .filter(({ type }) => type === 'change')
    .forEach(({ listener }) => listener(next));
}

const networkListeners = new Set();
let connection;

export const netInfo = {
  configuration: {},
  configure(configuration) {
    netInfo.configuration = configuration;
  },
  addEventListener(listener) {
    networkListeners.add(listener);
    listener(connection);
    return () => networkListeners.delete(listener);
  },
};

export function setConnection(type) {
  connection = { type, isConnected: type !== 'none' };
  [...networkListeners].forEach(listener => listener(connection));
}

export function resetSystem() {
  appStateListeners.clear();
  networkListeners.clear();
  setAppState('active');
  setConnection('wifi');
}

export const keychain = {
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: async ({ service }) =>
    state.secrets.get(service) ?? false,
  async setGenericPassword(username, password, { service, storage }) {
    state.secrets.set(service, { service, username, password, storage });
    return { service, storage };
  },
  async resetGenericPassword({ service }) {
    state.secrets.delete(service);
    return true;
  },
};

export const localization = {
  getLocales: () =>
    [state.locale].flat().map(({ languageTag, currencyCode = null }) => {
      const [languageCode, regionCode = null] = languageTag.split('-');
      return { languageTag, languageCode, regionCode, currencyCode };
    }),
};

export const audio = {
  mode: null,
  async setAudioModeAsync(mode) {
    audio.mode = mode;
  },
  createAudioPlayer(name) {
    let isAtEnd = false;
    return {
      async seekTo(seconds) {
        isAtEnd = seconds > 0;
      },
      // A player that has finished stays silent until it is wound back.
      play() {
        if (!isAtEnd) {
          state.signals.sounds.push(name);
        }
        isAtEnd = true;
      },
    };
  },
};

async function vibrate(kind) {
  state.signals.haptics.push(kind);
}

export const haptics = {
  ImpactFeedbackStyle: { Heavy: 'heavy', Light: 'light' },
  NotificationFeedbackType: { Warning: 'warning', Error: 'error' },
  impactAsync: vibrate,
  notificationAsync: vibrate,
};

export const keepAwake = {
  useKeepAwake() {
    useEffect(() => {
      state.keptAwake += 1;
      return () => {
        state.keptAwake -= 1;
      };
    }, []);
  },
};
