import { GUEST, countUnsent, visitWorkspace } from '../db/storage/workspace.js';
import { AppError } from '../rules/AppError.js';
import { connect, isAccountGone, revoke } from './connection.js';
import { forgetLogin } from './savedAccount.js';
import { findSetAside } from './setAside.js';

/** A weak signal must not hold a sign-out for a whole timeout. */
const LAST_SYNC_MS = 10_000;

function tryToSync(current) {
  let timer;
  return Promise.race([
    current.syncNow(),
    new Promise(resolve => (timer = setTimeout(resolve, LAST_SYNC_MS))),
  ]).finally(() => clearTimeout(timer));
}

/** `confirmPending(count)` is asked if changes are still unsent after one more sync. */
export async function signOut(current, confirmPending = () => true) {
  await tryToSync(current);
  const { login, workspace } = current;
  const pending = login && (await countUnsent(workspace));
  if (!login || (pending && !(await confirmPending(pending)))) {
    return;
  }
  await current.exclusively(async () => {
    await forgetLogin(current.device);
    current.login = null;
    current.report({ error: null });
  });
  await revoke(login);
}

/** The request is noted first, so that a later sync can finish a deletion whose reply is lost. */
async function deleteOnServer(current) {
  const { login } = current;
  await current.note({ deletionSent: true });
  try {
    await connect(login).deleteAccount();
  } catch (error) {
    const isGone = await isAccountGone(login).catch(() => {
      throw new AppError('deleteUnconfirmed');
    });
    if (!isGone) {
      await current.note({ deletionSent: false });
      throw error;
    }
  }
}

export async function deleteAccount(current) {
  current.report({ deleting: true });
  try {
    await current.exclusively(async () => {
      if (!current.login) {
        throw new AppError('signInToDelete');
      }
      // Offline, this fails before anything is noted. An older server cannot tell, but can delete.
      const isGone = await isAccountGone(current.login).catch(error =>
        error.code === 'serverTooOld' ? false : Promise.reject(error),
      );
      if (!isGone) {
        await deleteOnServer(current);
      }
      await current.finishDeletion();
    });
  } finally {
    current.report({ deleting: false });
  }
}

const startStep = ({ account, switchTo }, unfinished) =>
  account && switchTo({ ...account, unfinished });

export const eraseFromPhone = current => startStep(current, 'eraseAccount');

export async function keepAsGuest(current) {
  if (await findSetAside(current.device, GUEST)) {
    throw new AppError('guestHasData');
  }
  await startStep(current, 'becomeGuest');
}

export async function openSetAside({ device, workspace, switchTo }, owner) {
  const account = await findSetAside(device, owner);
  if (account && owner !== workspace.owner) {
    await visitWorkspace(device, owner, () => {});
    await switchTo(owner === GUEST ? null : account);
  }
}
