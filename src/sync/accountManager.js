import { readProgress } from '../db/syncing/syncProgress.js';
import {
  GUEST,
  openWorkspace,
  visitWorkspace,
} from '../db/storage/workspace.js';
import { AppError } from '../rules/AppError.js';
import { CREDENTIAL_FIELDS } from '../rules/credentials.js';
import { createQueue } from '../rules/queue.js';
import { connect } from './connection.js';
import { claimDeviceId } from './deviceId.js';
import { planForGuest } from './guest.js';
import {
  forgetLogin,
  readLogin,
  saveAccount,
  saveLogin,
} from './savedAccount.js';
import { startSyncSession } from './syncSession.js';
import { finishSteps } from './unfinished.js';

const ignore = () => {};

/** Best effort, so that signing out works offline. */
const revoke = login => login && connect(login).signOut().catch(ignore);

/** Owns the open workspace, who is signed in to it, and its sync. docs/sync.md has the rules. */
export function createAccountManager(
  device,
  { onWorkspace, onStatus, onDataChanged },
) {
  let workspace = null;
  let account = null;
  let login = null;
  let session = null;
  let sync = { syncing: false, lastSyncedAt: null, error: null };

  const inTurn = createQueue().run;
  // A user can leave a slow sign-in and start another; both must not plan for the same guest.
  const signInTurn = createQueue().run;

  function report(changes) {
    sync = { ...sync, ...changes };
    onStatus({
      account: account && {
        email: account.email,
        serverUrl: account.serverUrl,
      },
      signedIn: login !== null,
      expired: Boolean(account?.expired),
      ...sync,
    });
  }

  /** It can be called from within a run, so it does not wait for the run to end. */
  async function expire() {
    session?.stop();
    login = null;
    account = { ...account, expired: true };
    await Promise.allSettled([
      saveAccount(device, account),
      forgetLogin(device),
    ]);
  }

  function startSync() {
    session =
      login &&
      startSyncSession(device, {
        workspace,
        login,
        report,
        onDataChanged,
        onExpired: expire,
      });
  }

  async function stopSync() {
    await session?.stop();
    session = null;
  }

  /** Accounts change one at a time, and never under a sync run. */
  const exclusively = work =>
    inTurn(async () => {
      await stopSync();
      try {
        return await work();
      } finally {
        startSync();
      }
    });

  async function close() {
    await stopSync();
    const closing = workspace;
    workspace = null;
    login = null;
    await closing?.db.close();
  }

  async function open() {
    account = await finishSteps(device);
    workspace = await openWorkspace(device, account?.userId ?? GUEST);
    if (account) {
      await claimDeviceId(device, workspace);
    }
    login = await readLogin(device, account);
    const { finishedAt } = await workspace.db.read(readProgress);
    onWorkspace(workspace);
    report({ lastSyncedAt: finishedAt, error: null });
  }

  /** The old workspace closes first, so a late write fails in view instead of being left behind. */
  async function reopen() {
    await close();
    try {
      await open();
    } catch (error) {
      // A failed copy has fallen back on the guest's workspace, which the screens need.
      await open().catch(ignore);
      throw error;
    }
  }

  async function enter(nextAccount, nextLogin) {
    const isOpen = workspace.owner === nextAccount.userId;
    if (!isOpen) {
      // A file that cannot open must fail while the present one is still in use.
      await visitWorkspace(device, nextAccount.userId, ignore);
    }
    await saveLogin(device, nextLogin);
    await saveAccount(device, nextAccount);
    if (isOpen) {
      account = nextAccount;
      login = nextLogin;
      report({ error: null });
    } else {
      await reopen();
    }
  }

  async function admit(
    { email, serverUrl, token, userId, hasData },
    chooseMerge,
  ) {
    const nextLogin = { userId, serverUrl, token };
    const nextAccount = { userId, email, serverUrl };
    const previousLogin = login;
    try {
      if (workspace.owner === GUEST) {
        const server = connect(nextLogin);
        nextAccount.unfinished = await planForGuest(device, workspace, {
          userId,
          hasData,
          server,
          chooseMerge,
        });
        if (!nextAccount.unfinished) {
          return false;
        }
      }
      await exclusively(() => enter(nextAccount, nextLogin));
      return true;
    } finally {
      await revoke(login?.token === token ? previousLogin : nextLogin);
    }
  }

  async function signIn({ mode, ...typed }, chooseMerge) {
    const [email, password, serverUrl] = ['email', 'password', 'serverUrl'].map(
      field => CREDENTIAL_FIELDS[field](typed[field]),
    );
    const answer = await connect({ serverUrl })[mode]({
      email,
      password,
    });
    return signInTurn(() =>
      admit({ ...answer, email, serverUrl }, chooseMerge),
    );
  }

  async function signOut() {
    const ended = login;
    await forgetLogin(device);
    login = null;
    report({ error: null });
    return ended;
  }

  async function deleteAccount() {
    if (!login) {
      throw new AppError('signInToDelete');
    }
    try {
      await connect(login).deleteAccount();
    } catch (error) {
      if (error.code === 'sessionExpired') {
        await expire();
        report();
      }
      throw error;
    }
    await saveAccount(device, { ...account, unfinished: 'eraseAccount' });
    await reopen();
  }

  return {
    start: () => exclusively(() => workspace ?? open()).then(ignore),
    stop: () => inTurn(close),
    signIn,
    signOut: () => exclusively(signOut).then(revoke).then(ignore),
    syncNow: async () => {
      await session?.request();
    },
    deleteAccount: () => exclusively(deleteAccount),
  };
}
