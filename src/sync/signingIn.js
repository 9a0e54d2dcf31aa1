import { visitWorkspace } from '../db/storage/workspace.js';
import { AppError } from '../rules/AppError.js';
import { CREDENTIAL_FIELDS } from '../rules/credentials.js';
import { connect, isAccountGone, revoke } from './connection.js';
import { holdsData, planMove } from './guest.js';
import { saveAccount, saveLogin } from './savedAccount.js';
import { listSetAside } from './setAside.js';

/** To a phone whose account is gone, "wrong password" would be untrue. */
async function explainRefusal(current, error, { email, serverUrl }) {
  const { account } = current;
  const isGone =
    error.code === 'wrongCredentials' &&
    account?.email === email &&
    account.serverUrl === serverUrl &&
    (await isAccountGone(account).catch(() => false));
  if (!isGone) {
    return error;
  }
  await current.exclusively(
    () =>
      current.account === account &&
      current.note({ gone: true, expired: false }),
  );
  return new AppError('signInToGone');
}

/** Signs in or up on the server, by `mode`. */
export async function authenticate(current, { mode, ...typed }) {
  const [email, password, serverUrl] = ['email', 'password', 'serverUrl'].map(
    field => CREDENTIAL_FIELDS[field](typed[field]),
  );
  try {
    const { userId, token } = await connect({ serverUrl })[mode]({
      email,
      password,
    });
    return {
      account: { userId, email, serverUrl },
      login: { userId, serverUrl, token },
    };
  } catch (error) {
    throw await explainRefusal(current, error, { email, serverUrl });
  }
}

/**
 * The step that brings this phone's data into the account, as `{ unfinished, from }`: the guest's,
 * or that of a former account with the same e-mail. `unfinished` is null if the user cancels.
 */
async function planEntry(current, { account, login }, chooseMerge) {
  const { device, workspace } = current;
  const plan = async (source, from) => ({
    from,
    unfinished: await planMove(device, source, login, {
      chooseMerge,
      fromAccount: Boolean(from),
    }),
  });
  const isFormer = other =>
    other?.email === account.email && other.userId !== account.userId;

  if (isFormer(current.account)) {
    return plan(workspace, current.account);
  }
  const former = (await listSetAside(device)).find(isFormer);
  if (!current.account && (!former || (await holdsData(workspace)))) {
    return plan(workspace);
  }
  return former && workspace.owner !== account.userId
    ? visitWorkspace(device, former.userId, source => plan(source, former))
    : {};
}

async function enter(current, account, login) {
  const { device } = current;
  if (current.workspace.owner === account.userId) {
    await saveLogin(device, login);
    await saveAccount(device, account);
    Object.assign(current, { account, login });
    current.report({ error: null });
  } else {
    // A file that cannot open must fail while the present one is still in use.
    await visitWorkspace(device, account.userId, () => {});
    await saveLogin(device, login);
    await current.switchTo(account);
  }
}

/** Opens an authenticated account. Resolves to false if the user backs out of the merge. */
export async function admit(current, { account, login }, chooseMerge) {
  const previousLogin = current.login;
  try {
    const step = await planEntry(current, { account, login }, chooseMerge);
    if (step.unfinished === null) {
      return false;
    }
    await current.exclusively(() =>
      enter(current, { ...account, ...step }, login),
    );
    return true;
  } finally {
    await revoke(current.login?.token === login.token ? previousLogin : login);
  }
}

export async function changePassword({ login }, passwords) {
  if (!login) {
    throw new AppError('sessionExpired');
  }
  await connect(login).changePassword(passwords);
}
