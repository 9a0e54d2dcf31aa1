import { randomUUID } from 'node:crypto';
import { photoIdOf, photoUrlOf } from '../../src/rules/records/protocol.js';
import { writeToAccount } from './accounts.js';

/** An upload that no item ever names, because its reply was lost, is kept this long. */
const UNUSED_LIFE_MS = 24 * 60 * 60 * 1000;

const photosAt = (db, accountId, urls) =>
  db('photos').where({ accountId }).whereIn('id', urls.map(photoIdOf));

export function savePhoto(db, accountId, bytes) {
  return writeToAccount(db, accountId, async tx => {
    const id = randomUUID();
    await tx('photos').insert({
      id,
      accountId,
      bytes,
      unusedSince: Date.now(),
    });
    return photoUrlOf(id);
  });
}

export async function readPhoto(db, accountId, url) {
  return (await photosAt(db, accountId, [url]).first('bytes'))?.bytes;
}

/** Deletes the `dropped` photos and keeps the `used` ones. Returns the used ones that are missing. */
export async function keepUsedPhotos(tx, accountId, { used, dropped }) {
  if (!used.length && !dropped.length) {
    return [];
  }
  await photosAt(tx, accountId, dropped).delete();
  await photosAt(tx, accountId, used)
    .whereNotNull('unusedSince')
    .update({ unusedSince: null });
  await tx('photos')
    .where({ accountId })
    .where('unusedSince', '<', Date.now() - UNUSED_LIFE_MS)
    .delete();
  const present = new Set(await photosAt(tx, accountId, used).pluck('id'));
  return used.filter(url => !present.has(photoIdOf(url)));
}
