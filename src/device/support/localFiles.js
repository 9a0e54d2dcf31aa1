import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import RNFS from 'react-native-fs';
import { newId } from '../ids';

// react-native-fs takes plain paths; pickers, sharing and <Image> take escaped URIs.
export const pathToUri = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const uriToPath = uri =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const readBytes = async path =>
  fromBase64(await RNFS.readFile(path, 'base64'));

/** Gives the file its name only once it is whole. */
export async function writeBytes(folder, name, bytes) {
  // On Android writeFile parses its path as a URI, which breaks on # and %; moveFile does not.
  const scratchPath = `${folder}/${newId()}.part`;
  await RNFS.mkdir(folder);
  try {
    await RNFS.writeFile(scratchPath, toBase64(bytes), 'base64');
    await RNFS.moveFile(scratchPath, `${folder}/${name}`);
  } finally {
    await removeIfPresent(scratchPath);
  }
}

/** Removes a file, or a folder with its contents. */
export async function removeIfPresent(path) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}
