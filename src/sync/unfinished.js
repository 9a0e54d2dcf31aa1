import { eraseWorkspace } from '../db/storage/workspace.js';
import { forgetDeviceId } from './deviceId.js';
import { copyGuest, eraseGuest } from './guest.js';
import { forgetLogin, readAccount, saveAccount } from './savedAccount.js';

// Moving or erasing a workspace spans several files, so no transaction covers it. Each step is
// named in the saved account before it starts, can be run twice, and returns the account to save.

async function takeOverGuest(device, account) {
  try {
    await copyGuest(device, account.userId, account.unfinished);
  } catch (error) {
    await saveAccount(device, null);
    await forgetLogin(device);
    throw error;
  }
  return { ...account, unfinished: 'eraseGuest' };
}

const STEPS = {
  upload: takeOverGuest,
  merge: takeOverGuest,
  replace: takeOverGuest,
  async eraseGuest(device, { unfinished, ...account }) {
    await eraseGuest(device, account.userId);
    return account;
  },
  async eraseAccount(device, { userId }) {
    await forgetLogin(device);
    await forgetDeviceId(device, userId);
    await eraseWorkspace(device, userId);
    return null;
  },
};

/** Completes the saved account's steps, with no workspace open. Returns the account, or null. */
export async function finishSteps(device) {
  let account = await readAccount(device);
  while (account?.unfinished) {
    account = await STEPS[account.unfinished](device, account);
    await saveAccount(device, account);
  }
  return account;
}
