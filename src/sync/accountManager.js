import { createQueue } from '../rules/queue.js';
import {
  deleteAccount,
  eraseFromPhone,
  keepAsGuest,
  openSetAside,
  signOut,
} from './leaving.js';
import { createOpenAccount } from './openAccount.js';
import { admit, authenticate, changePassword } from './signingIn.js';

/** What the user can do with accounts on this device. docs/accounts.md has the rules. */
export function createAccountManager(device, listeners) {
  const current = createOpenAccount(device, listeners);
  // A user can leave a slow sign-in and start another; both must not plan for the same guest.
  const signInTurn = createQueue().run;
  const whileSignedOut = work =>
    signInTurn(() =>
      current.exclusively(() => (current.login ? null : work(current))),
    );

  return {
    start: current.start,
    stop: current.stop,
    syncNow: current.syncNow,
    async signIn(typed, chooseMerge) {
      const answer = await authenticate(current, typed);
      return signInTurn(() => admit(current, answer, chooseMerge));
    },
    changePassword: passwords => changePassword(current, passwords),
    signOut: confirmPending => signOut(current, confirmPending),
    deleteAccount: () => deleteAccount(current),
    keepAsGuest: () => whileSignedOut(keepAsGuest),
    eraseFromPhone: () => whileSignedOut(eraseFromPhone),
    openSetAside: owner => whileSignedOut(() => openSetAside(current, owner)),
  };
}
