import RNFS from 'react-native-fs';
import { failingAs } from './support/deviceError.js';
import {
  pathToUri,
  readBytes,
  removeIfPresent,
  uriToPath,
  writeBytes,
} from './support/localFiles.js';
import { PHOTO_TYPE, newPhotoName } from './support/photoFormat.js';

export { discardPhoto, pickPhoto } from './support/takePhoto.js';

// iOS moves this folder at each update, so only names are stored.
const PHOTOS_FOLDER = `${RNFS.DocumentDirectoryPath}/photos`;

const photoPath = name => `${PHOTOS_FOLDER}/${name}`;

export async function writePhoto(bytes) {
  const name = newPhotoName();
  await failingAs('fileNotWritten', () =>
    writeBytes(PHOTOS_FOLDER, name, bytes),
  );
  return name;
}

export async function keepPhoto(draft) {
  return writePhoto(
    await failingAs('photoNotRead', () => readBytes(uriToPath(draft.uri))),
  );
}

export async function photoUri(name) {
  const path = photoPath(name);
  return (await RNFS.exists(path)) ? pathToUri(path) : null;
}

export const deletePhoto = name => removeIfPresent(photoPath(name));

/** The value to append to FormData, or null if the file is gone. */
export async function photoFormPart(name) {
  const uri = await photoUri(name);
  return uri && { uri, name, type: PHOTO_TYPE };
}
