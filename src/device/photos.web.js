import { chooseFile } from './browser/chooseFile.web.js';
import { failInStorage } from './browser/storageErrors.web.js';
import { failingAs } from './support/deviceError.js';
import {
  PHOTO_QUALITY,
  PHOTO_TYPE,
  centredSquare,
  newPhotoName,
} from './support/photoFormat.js';

const shownUris = new Map();

const openStore = () => caches.open('photos');
const storeKey = name => `/photos/${name}`;

async function readPhoto(name) {
  const response = await (await openStore()).match(storeKey(name));
  return response ? response.blob() : null;
}

/** A canvas holds only upright pixels, so no EXIF data survives it. */
async function toSquareJpeg(file) {
  const picture = await createImageBitmap(file);
  const { left, top, side, edge } = centredSquare(picture);
  const canvas = new OffscreenCanvas(edge, edge);
  const context = canvas.getContext('2d');
  // JPEG would turn transparent pixels black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, edge, edge);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, left, top, side, side, 0, 0, edge, edge);
  picture.close();
  return canvas.convertToBlob({ type: PHOTO_TYPE, quality: PHOTO_QUALITY });
}

export async function pickPhoto(source) {
  const file = await chooseFile({
    accept: 'image/*',
    ...(source === 'camera' && { capture: 'environment' }),
  });
  if (!file) {
    return null;
  }
  const jpeg = await failingAs('photoNotRead', () => toSquareJpeg(file));
  return { uri: URL.createObjectURL(jpeg) };
}

export async function discardPhoto(draft) {
  URL.revokeObjectURL(draft.uri);
}

export async function writePhoto(bytes) {
  const name = newPhotoName();
  const photo = new Response(new Blob([bytes], { type: PHOTO_TYPE }));
  await openStore()
    .then(store => store.put(storeKey(name), photo))
    .catch(cause => failInStorage(cause, 'fileNotWritten'));
  return name;
}

export async function keepPhoto(draft) {
  return writePhoto(
    await failingAs('photoNotRead', async () =>
      (await fetch(draft.uri)).arrayBuffer(),
    ),
  );
}

export function photoUri(name) {
  if (!shownUris.has(name)) {
    shownUris.set(
      name,
      readPhoto(name).then(photo => photo && URL.createObjectURL(photo)),
    );
  }
  return shownUris.get(name);
}

export async function deletePhoto(name) {
  await (await openStore()).delete(storeKey(name));
  const shown = shownUris.get(name);
  shownUris.delete(name);
  URL.revokeObjectURL(await shown);
}

/** The value to append to FormData, or null if the file is gone. */
export async function photoFormPart(name) {
  const photo = await readPhoto(name);
  return photo && new File([photo], name, { type: PHOTO_TYPE });
}
