import { newId } from '../../device/ids';
import { deleteSecret, readSecret, writeSecret } from '../../device/keychain';
import { keyValue } from '../../device/keyValue';
import { deviceLocale } from '../../device/locale';
import { onForeground, onReconnect } from '../../device/network';
import { deletePhoto, photoFormPart, writePhoto } from '../../device/photos';
import { deleteDatabase, openDriver } from '../../device/sqlite';

/** The device parts that are handed to the code that also runs in plain Node. */
export const device = {
  deleteDatabase,
  deletePhoto,
  deleteSecret,
  deviceLocale,
  keyValue,
  newId,
  onForeground,
  onReconnect,
  openDriver,
  photoFormPart,
  readSecret,
  writePhoto,
  writeSecret,
};
