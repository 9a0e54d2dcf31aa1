import {
  GUEST,
  eraseWorkspace,
  visitWorkspace,
} from '../db/storage/workspace.js';
import { listPhotoFiles } from '../db/syncing/photoQueue.js';
import { forgetDeviceId } from './deviceId.js';
import { copyWorkspace } from './guest.js';
import {
  forgetLogin,
  ownerOf,
  readAccount,
  saveAccount,
} from './savedAccount.js';
import { forgetSetAside } from './setAside.js';

// Moving or erasing a workspace spans several files, so no transaction covers it. Each step is
// named in the saved account before it starts, can be run twice, and returns the account to save.

/** Photo files are in one folder, so those that the `heir` took over stay. */
async function erase(device, owner, heir) {
  const taken = await visitWorkspace(device, heir, ({ db }) =>
    db.read(listPhotoFiles),
  );
  await forgetDeviceId(device, owner);
  await forgetSetAside(device, owner);
  await eraseWorkspace(device, owner, new Set(taken));
}

/** The data is the guest's, unless `from` names a former account. */
async function takeOver(device, account) {
  const { userId, from = null, unfinished: plan } = account;
  try {
    await copyWorkspace(device, { from: ownerOf(from), to: userId, plan });
  } catch (error) {
    await saveAccount(device, from);
    await forgetLogin(device);
    throw error;
  }
  return { ...account, unfinished: 'eraseGuest' };
}

const STEPS = {
  upload: takeOver,
  merge: takeOver,
  relabel: takeOver,
  replace: takeOver,
  async eraseGuest(device, { unfinished, from, ...account }) {
    await erase(device, ownerOf(from), account.userId);
    return account;
  },
  async becomeGuest(device, { unfinished, ...account }) {
    try {
      await erase(device, GUEST, account.userId);
      await copyWorkspace(device, {
        from: account.userId,
        to: GUEST,
        plan: 'upload',
      });
    } catch (error) {
      await saveAccount(device, account);
      throw error;
    }
    return { ...account, unfinished: 'eraseAccount' };
  },
  async eraseAccount(device, { userId }) {
    await forgetLogin(device);
    await erase(device, userId, GUEST);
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
