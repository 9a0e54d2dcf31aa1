import { openDatabase } from './database.js';
import { listPhotoFiles } from '../syncing/photoQueue.js';
import { countPending } from '../syncing/pushQueue.js';
import { openSettings } from './settings.js';

export const GUEST = 'guest';

const databaseFileOf = owner => `stock-${owner}.db`;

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

/** Opens a workspace that no screen shows, for as long as `work` takes. */
export async function visitWorkspace(device, owner, work) {
  const workspace = await openWorkspace(device, owner);
  try {
    return await work(workspace);
  } finally {
    await workspace.db.close();
  }
}

/** How many rows, photos and settings are not on the server yet. */
export const countUnsent = async ({ db, settings }) =>
  (await db.read(countPending)) + Number(settings.get().money.dirty);

/** The database goes last: until then it lists the photos, so an interrupted erase can be run again. */
export async function eraseWorkspace(device, owner, keptPhotos = new Set()) {
  await visitWorkspace(device, owner, async ({ db, settings }) => {
    for (const name of await db.read(listPhotoFiles)) {
      if (!keptPhotos.has(name)) {
        await device.deletePhoto(name);
      }
    }
    await settings.erase();
  });
  await device.deleteDatabase(databaseFileOf(owner));
}
