import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServerProcess } from '../support/serverProcess.js';
import {
  EMAIL,
  PASSWORD,
  deleteAccount,
  openAccount,
  seesAlert,
  signIn,
} from './support/account.js';
import { ownPhone } from './support/ownPhone.js';
import { stockCatalogue } from './support/steps.js';

async function openTwoPhones(context) {
  const { shop, owner } = await openAccount(context);
  const staff = await shop.newDevice({ online: true });
  await signIn(staff, 'Sign in');
  await staff.sees(/^Synced$/);
  return { owner, staff };
}

async function seesInCatalogue(user, text) {
  await user.tap('Catalogue', 'tab');
  await user.sees(text);
  await user.tap('Settings', 'tab');
}

test('a deletion outlives its dialog and its reply, and the other phone takes its data to a new account', async context => {
  const { owner, staff } = await openTwoPhones(context);
  await owner.tap('Catalogue', 'tab');
  await owner.type('Search', 'mart');
  await owner.tap('Settings', 'tab');
  const held = new Promise(resolve =>
    owner.page
      .context()
      .route('**/account', route =>
        route.request().method() === 'DELETE'
          ? resolve(route)
          : route.continue(),
      ),
  );
  await deleteAccount(owner);
  const deletion = await held;
  await owner.tap('Close');
  await owner.sees('Deleting the account…');
  await owner.picture('deleting');
  await deletion.fetch();
  await deletion.abort();
  await owner.sees('Account deleted');
  await owner.tap('Catalogue', 'tab');
  await owner.sees('Your catalogue is empty');
  assert.equal(await owner.field('Search').inputValue(), '');

  await staff.tap('Sync now');
  await staff.sees(/is no longer on its server/);
  await staff.picture('gone');
  await signIn(staff, 'Sign in');
  await seesAlert(staff, /no longer on the server/);
  await staff.tap('Create an account');
  await staff.tap('Create account');
  await staff.sees(/an earlier account with the same e-mail/);
  await staff.picture('merge-former');
  await staff.tap('Merge');
  await staff.sees(/^Synced$/);
  await signIn(owner, 'Sign in');
  await seesInCatalogue(owner, 'Martillo 16oz');
});

test('a locked-out phone erases its data, and one that signs out offline keeps it as a guest', async context => {
  const { owner, staff } = await openTwoPhones(context);
  await owner.tap('Change password');
  await owner.type('Current password', 'not the one');
  await owner.type('New password', 'otra clave larga');
  await owner.tap('Change password');
  await seesAlert(owner, 'The current password is wrong.');
  await owner.picture('change-password');
  await owner.type('Current password', PASSWORD);
  await owner.tap('Change password');
  await owner.sees('Password changed');

  await staff.tap('Sync now');
  await staff.tap('Back');
  await staff.tap('Erase from this phone');
  await staff.picture('erase');
  await staff.tap('Erase');
  await staff.sees(/Everything works without an account/);
  await seesInCatalogue(staff, 'Your catalogue is empty');

  await owner.setOnline(false);
  await owner.tap('0', 'radio');
  await owner.sees(/^Pending changes\s*1$/);
  await owner.tap('Sign out');
  await owner.sees(/1 change has not reached the server/);
  await owner.picture('sign-out-pending');
  await owner.tap('Sign out');
  await owner.tap('Use without an account');
  await owner.picture('as-guest');
  await owner.tap('Keep the data');
  await owner.sees(/Everything works without an account/);
  await seesInCatalogue(owner, 'Martillo 16oz');
});

test('a browser that is killed right after Create account opens that account', async context => {
  const phone = ownPhone(context);
  const server = await startServerProcess({ web: true });
  context.after(() => server.stop());
  const before = await phone.start(server.url);
  await stockCatalogue(before);
  await signIn(before, 'Create account');
  await before.sees(/^Synced$/);
  await phone.kill();
  const after = await phone.start(server.url);
  await seesInCatalogue(after, 'Martillo 16oz');
  await after.sees(EMAIL);
  await after.sees(/^Synced$/);
});
