import { readProgress } from '../db/syncing/syncProgress.js';
import { openWorkspace } from '../db/storage/workspace.js';
import { createQueue } from '../rules/queue.js';
import { claimDeviceId } from './deviceId.js';
import {
  forgetLogin,
  ownerOf,
  readLogin,
  saveAccount,
} from './savedAccount.js';
import { listSetAside, setAside } from './setAside.js';
import { startSyncSession } from './syncSession.js';
import { finishSteps } from './unfinished.js';

const ignore = () => {};

/** The open `workspace`, its saved `account` and its `login`, with the sync that runs on them. */
export function createOpenAccount(
  device,
  { onWorkspace, onStatus, onDataChanged },
) {
  const current = { device, workspace: null, account: null, login: null };
  let session = null;
  let status = { syncing: false, deleting: false };
  const inTurn = createQueue().run;

  function report(changes) {
    const { account, login } = current;
    status = { ...status, ...changes };
    onStatus({
      account: account && {
        email: account.email,
        serverUrl: account.serverUrl,
      },
      signedIn: login !== null,
      expired: Boolean(account?.expired),
      gone: Boolean(account?.gone),
      deletionSent: Boolean(account?.deletionSent),
      ...status,
    });
  }

  async function note(changes) {
    const account = { ...current.account, ...changes };
    await saveAccount(device, account);
    current.account = account;
    report();
  }

  /** It is called from within a run, so it waits for nothing that waits for the run to end. */
  async function afterRun(error) {
    const { account } = current;
    if (error?.code === 'accountGone' && account.deletionSent) {
      session?.stop();
      current.login = null;
      exclusively(() => current.account === account && finishDeletion()).catch(
        ignore,
      );
    } else if (['accountGone', 'sessionExpired'].includes(error?.code)) {
      const gone = error.code === 'accountGone';
      session?.stop();
      current.login = null;
      current.account = {
        ...account,
        gone,
        expired: !gone,
        deletionSent: false,
      };
      await Promise.allSettled([
        saveAccount(device, current.account),
        forgetLogin(device),
      ]);
    } else if (error === null && account.deletionSent) {
      await note({ deletionSent: false }).catch(ignore);
    }
  }

  function startSync() {
    const { workspace, login } = current;
    session =
      login &&
      startSyncSession(device, {
        workspace,
        login,
        report,
        onDataChanged,
        afterRun,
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
    const { workspace } = current;
    Object.assign(current, { workspace: null, account: null, login: null });
    await workspace?.db.close();
  }

  async function open() {
    const account = await finishSteps(device);
    const owner = ownerOf(account);
    const others = (await listSetAside(device)).filter(
      other => other.userId !== owner,
    );
    const workspace = await openWorkspace(device, owner);
    if (account) {
      await claimDeviceId(device, workspace);
    }
    const login = await readLogin(device, account);
    Object.assign(current, { workspace, account, login });
    const { finishedAt } = await workspace.db.read(readProgress);
    onWorkspace(workspace);
    report({
      owner,
      others,
      lastSyncedAt: finishedAt,
      error: null,
      deleted: false,
    });
  }

  /** The old workspace closes first, so a late write fails in view instead of being left behind. */
  async function switchTo(account) {
    await setAside(device, current);
    await saveAccount(device, account);
    await close();
    try {
      await open();
    } catch (error) {
      // A failed copy has fallen back on the workspace that it came from, which the screens need.
      await open().catch(ignore);
      throw error;
    }
  }

  async function finishDeletion() {
    await switchTo({ ...current.account, unfinished: 'eraseAccount' });
    report({ deleted: true });
  }

  return Object.assign(current, {
    report,
    note,
    exclusively,
    switchTo,
    finishDeletion,
    start: () => exclusively(() => current.workspace ?? open()).then(ignore),
    stop: () => inTurn(close),
    /** Also waits for a change of account that the run led to. */
    syncNow: async () => session?.request().then(() => inTurn(ignore)),
  });
}
