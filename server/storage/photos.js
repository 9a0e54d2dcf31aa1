import { randomUUID } from 'node:crypto';
import { AppError } from '../../src/rules/AppError.js';
import { photoIdOf, photoUrlOf } from '../../src/rules/records/photoUrls.js';
import { writeToAccount } from './accounts.js';
import { MEGABYTE, assertRoom } from './reserve.js';

/** An upload that no item ever names, because its reply was lost, is kept this long. */
const UNUSED_LIFE_MS = 24 * 60 * 60 * 1000;
/** A device names its uploads after every 20, so a shop's own use stays well below this. */
const MOST_UNUSED = { photos: 200, bytes: 50 * MEGABYTE };

const photosAt = (db, accountId, urls) =>
  db('photos').where({ accountId }).whereIn('id', urls.map(photoIdOf));

const sweepUnused = (tx, accountId) =>
  tx('photos')
    .where({ accountId })
    .where('unusedSince', '<', Date.now() - UNUSED_LIFE_MS)
    .delete();

async function assertFewUnused(tx, accountId, bytes) {
  const unused = await tx('photos')
    .where({ accountId })
    .whereNotNull('unusedSince')
    .select({ size: tx.raw('length(bytes)') });
  const total = unused.reduce((sum, { size }) => sum + size, bytes.length);
  if (unused.length >= MOST_UNUSED.photos || total > MOST_UNUSED.bytes) {
    throw new AppError('tooManyUploads');
  }
}

export function savePhoto(db, accountId, bytes, settings) {
  return writeToAccount(db, accountId, async tx => {
    await sweepUnused(tx, accountId);
    await assertRoom(tx, settings);
    await assertFewUnused(tx, accountId, bytes);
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
  await sweepUnused(tx, accountId);
  const present = new Set(await photosAt(tx, accountId, used).pluck('id'));
  return used.filter(url => !present.has(photoIdOf(url)));
}
