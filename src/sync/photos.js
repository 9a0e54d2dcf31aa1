import {
  attachDownload,
  listDownloads,
  listUploads,
  finishUpload,
} from '../db/syncing/photoQueue.js';
import { addToSyncLog, rejection } from '../db/syncing/syncLog.js';

/** Rows are exchanged again after this many, so a backlog of photos never holds up a count. */
const PHOTOS_PER_TURN = 20;
const REFUSALS = ['photoTooLarge', 'photoNotJpeg', 'requestTooLarge'];
/** These would meet every other photo too, so the rest wait for the next run. */
const NO_ROOM = ['serverFull', 'tooManyUploads'];

async function upload({ db, server, device, noteChange }, item) {
  const part = await device.photoFormPart(item.photoLocalPath);
  if (!part) {
    await db.write(tx => finishUpload(tx, item, { photoLocalPath: null }));
    noteChange();
    return;
  }
  try {
    const { url } = await server.uploadPhoto(part);
    await db.write(tx => finishUpload(tx, item, { photoRemoteUrl: url }));
  } catch (error) {
    if (![...REFUSALS, ...NO_ROOM].includes(error.code)) {
      throw error;
    }
    const refused = {
      kind: 'items',
      record: item,
      version: item.photoLocalPath,
      reason: { code: error.code, params: error.params },
    };
    const logged = await db.write(tx =>
      addToSyncLog(tx, [rejection(tx, refused)]),
    );
    if (logged.length) {
      noteChange();
    }
    return { isLast: NO_ROOM.includes(error.code) };
  }
}

async function download({ db, server, device, noteChange }, item) {
  let bytes;
  try {
    bytes = new Uint8Array(await server.downloadPhoto(item.photoRemoteUrl));
  } catch (error) {
    // It has just been replaced, and a later pull brings the new address.
    if (error.code === 'photoNotFound') {
      return;
    }
    throw error;
  }
  const name = await device.writePhoto(bytes);
  let attached = false;
  try {
    attached = await db.write(tx => attachDownload(tx, item, name));
  } finally {
    await (attached ? noteChange() : device.deletePhoto(name));
  }
}

/** Each call of the result moves the next few photos, and says whether there were any. */
function inTurns(run, list, move) {
  let after = '';
  let isOver = false;
  return async () => {
    if (isOver) {
      return false;
    }
    const items = await run.db.read(tx =>
      list(tx, { after, limit: PHOTOS_PER_TURN }),
    );
    for (const item of items) {
      isOver = (await move(run, item))?.isLast;
      if (isOver) {
        break;
      }
      after = item.id;
    }
    return items.length > 0;
  };
}

export const photoUploads = run => inTurns(run, listUploads, upload);
export const photoDownloads = run => inTurns(run, listDownloads, download);
