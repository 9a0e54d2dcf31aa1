import { randomUUID } from 'node:crypto';
import { countPending } from '../../src/db/syncing/pushQueue.js';
import { listSyncLog } from '../../src/db/syncing/syncLog.js';
import { createAccountManager } from '../../src/sync/accountManager.js';
import { openMigratedDriver } from './testDatabase.js';

export const PASSWORD = 'correct horse';

export const newEmail = () => `${randomUUID()}@shop.example`;

/** Enough of a JPEG for the server, made distinct by its label. */
export const jpegOf = label =>
  Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), Buffer.from(label)]);

function subscribeTo(listeners) {
  return listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
}

/** A device whose storage is in Maps and in-memory SQLite, and outlives the app that runs on it. */
export function createTestDevice({ currencyCode = 'USD', ...overrides } = {}) {
  const [values, secrets, photos, databases] = Array.from(
    { length: 4 },
    () => new Map(),
  );
  const listeners = { reconnect: new Set(), foreground: new Set() };
  return {
    stored: { values, secrets, photos, databases },
    listeners,
    newId: randomUUID,
    deviceLocale: () => ({ currencyCode }),
    keyValue: {
      getItem: async key => values.get(key) ?? null,
      setItem: async (key, value) => values.set(key, value),
      removeItem: async key => values.delete(key),
    },
    readSecret: async key => secrets.get(key) ?? null,
    writeSecret: async (key, value) => secrets.set(key, value),
    deleteSecret: async key => secrets.delete(key),
    async openDriver(fileName) {
      if (!databases.has(fileName)) {
        databases.set(fileName, await openMigratedDriver());
      }
      return { ...databases.get(fileName), close: async () => {} };
    },
    async deleteDatabase(fileName) {
      await databases.get(fileName)?.close();
      databases.delete(fileName);
    },
    async writePhoto(bytes) {
      const name = `${randomUUID()}.jpg`;
      photos.set(name, Buffer.from(bytes));
      return name;
    },
    deletePhoto: async name => photos.delete(name),
    photoFormPart: async name =>
      photos.has(name)
        ? new File([photos.get(name)], name, { type: 'image/jpeg' })
        : null,
    onReconnect: subscribeTo(listeners.reconnect),
    onForeground: subscribeTo(listeners.foreground),
    ...overrides,
  };
}

/** The app's real account manager on a test device, started, with shorthands for tests. */
export async function startPhone(serverUrl, device = createTestDevice()) {
  const phone = { device, workspace: null, status: null, dataChanges: 0 };
  const manager = createAccountManager(device, {
    onWorkspace: workspace => (phone.workspace = workspace),
    onStatus: status => (phone.status = status),
    onDataChanged: () => (phone.dataChanges += 1),
  });
  const enter =
    mode =>
    async (email, chooseMerge = async () => 'merge') => {
      const credentials = { mode, email, password: PASSWORD, serverUrl };
      const entered = await manager.signIn(credentials, chooseMerge);
      await manager.syncNow();
      return entered;
    };
  await manager.start();
  return Object.assign(phone, {
    manager,
    signUp: enter('signUp'),
    signIn: enter('signIn'),
    sync: manager.syncNow,
    stop: manager.stop,
    write: (work, ...args) => phone.workspace.db.write(tx => work(tx, ...args)),
    read: (work, ...args) => phone.workspace.db.read(tx => work(tx, ...args)),
    rows: table =>
      phone.read(tx => tx.all(`SELECT * FROM ${table} ORDER BY id`)),
    pending: () => phone.read(countPending),
    log: () => phone.read(listSyncLog, { limit: 10000 }),
  });
}
