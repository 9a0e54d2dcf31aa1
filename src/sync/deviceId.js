import { saveDeviceId } from '../db/syncing/syncProgress.js';

const keyOf = userId => `stock-count.device.${userId}`;

/**
 * A phone set up from another's backup has its database, device id included, and the server would
 * take the two phones' counts for one phone's corrections. The keychain is not backed up, so a
 * database whose id is not the one kept there takes a new id.
 */
export async function claimDeviceId(device, { owner, db }) {
  try {
    if ((await device.readSecret(keyOf(owner))) !== db.clock.deviceId) {
      const deviceId = device.newId().slice(-12);
      await device.writeSecret(keyOf(owner), deviceId);
      await db.write(tx => saveDeviceId(tx, deviceId));
    }
  } catch {
    // A locked keychain or a full disk must not keep the data from opening. The next launch retries.
  }
}

export const forgetDeviceId = (device, userId) =>
  device.deleteSecret(keyOf(userId));
