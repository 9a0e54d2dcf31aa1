import { failWrite, saveValue } from '../db/storage/settings.js';
import { GUEST } from '../db/storage/workspace.js';

const ACCOUNT_KEY = 'account';
const LOGIN_KEY = 'stock-count.login';

/**
 * Whose workspace opens at launch: `{ userId, email, serverUrl }`, or null for the guest's. It can
 * be marked `expired`, `gone` or `deletionSent`. `unfinished` names a step to complete first, in
 * case the app was killed during it.
 */
export async function readAccount({ keyValue }) {
  return JSON.parse((await keyValue.getItem(ACCOUNT_KEY)) ?? 'null');
}

export const saveAccount = ({ keyValue }, account) =>
  saveValue(keyValue, ACCOUNT_KEY, account);

export const ownerOf = account => account?.userId ?? GUEST;

/**
 * The account's `{ userId, serverUrl, token }`, or null when signed out. The token is stored with
 * the address that issued it, so it cannot be paired with another.
 */
export async function readLogin(device, account) {
  if (!account || account.expired || account.gone) {
    return null;
  }
  // A keychain that cannot be read must not keep the shop from counting.
  const login = await device
    .readSecret(LOGIN_KEY)
    .then(JSON.parse)
    .catch(() => null);
  return login?.userId === account.userId ? login : null;
}

export const saveLogin = (device, login) =>
  device.writeSecret(LOGIN_KEY, JSON.stringify(login)).catch(failWrite);

export const forgetLogin = device =>
  device.deleteSecret(LOGIN_KEY).catch(failWrite);
