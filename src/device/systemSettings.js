import { Linking } from 'react-native';

export async function openSystemSettings() {
  await Linking.openSettings();
  return true;
}
