import { openDatabase } from './database.js';
import { openSettings } from './settings.js';

export const GUEST = 'guest';

export const databaseFileOf = owner => `stock-${owner}.db`;

/** The guest and each account have their own database file and settings, so nothing crosses. */
export async function openWorkspace(device, owner) {
  const settings = await openSettings(
    device.keyValue,
    owner,
    device.deviceLocale(),
  );
  const db = await openDatabase(
    await device.openDriver(databaseFileOf(owner)),
    device,
  );
  return { owner, db, settings };
}
