import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export async function readSecret(key) {
  const entry = await getGenericPassword({ service: key });
  return entry ? entry.password : null;
}

export async function writeSecret(key, value) {
  await setGenericPassword(key, value, {
    service: key,
    // Readable while the phone is locked, never asks for a fingerprint, and
    // does not travel to another phone in a backup.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

export async function deleteSecret(key) {
  await resetGenericPassword({ service: key });
}
