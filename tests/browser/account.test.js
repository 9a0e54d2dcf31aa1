import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  EMAIL,
  PASSWORD,
  deleteAccount,
  nextAuthorization,
  openAccount,
  seesAlert,
  signIn,
  sync,
} from './support/account.js';
import { setQuantity, startCount, stockCatalogue } from './support/steps.js';

async function openCount(user) {
  await user.tap('Inventories', 'tab');
  await user.tapText('Bodega enero');
}

test('a guest with data is asked to merge or replace, and can back out', async context => {
  const { shop, owner } = await openAccount(context);
  const [merger, replacer] = [
    await shop.newDevice({ online: true }),
    await shop.newDevice({ online: true }),
  ];
  for (const [guest, quantity] of [
    [merger, '4'],
    [replacer, '9'],
  ]) {
    await stockCatalogue(guest);
    await startCount(guest);
    await setQuantity(guest, 'Martillo 16oz', quantity);
    await guest.tap('Back');
    await signIn(guest, 'Sign in');
    await guest.sees(/2\sitems, 1\sinventory, 1\scount line/);
  }
  await merger.picture('merge');
  await merger.tap('Close');
  await merger.tap('Sign in');
  await merger.tap('Merge');
  await merger.sees(/^Synced$/);
  await replacer.tap('Replace this phone’s data');
  await replacer.sees(/^Synced$/);

  await sync(owner);
  for (const user of [owner, replacer]) {
    await user.tap('Catalogue', 'tab');
    await user.tapText('Martillo 16oz');
    await user.sees(/^Bodega enero ·.*M\s*4$/);
    assert.equal(
      await user.page.getByText(/^Bodega enero ·.*M\s*9$/).count(),
      0,
    );
  }
});

test('a line that two devices counted is logged', async context => {
  const { shop, owner } = await openAccount(context);
  const staff = await shop.newDevice({ online: true });
  await signIn(staff, 'Sign in');
  await staff.sees(/^Synced$/);
  await staff.tap('Sync log');
  await staff.sees('Nothing to report');
  await staff.picture('sync-log-empty');
  await staff.tap('Back');
  for (const [user, quantity] of [
    [staff, '5'],
    [owner, '7'],
  ]) {
    await openCount(user);
    await setQuantity(user, 'Martillo 16oz', quantity);
    await user.tap('Back');
  }
  for (const user of [staff, owner, staff]) {
    await sync(user);
  }

  await staff.tap('Sync log');
  await staff.sees('Counted on two phones: 5, then 7.');
  await staff.picture('sync-log');
});

test('a guest in another currency is told so, and finds its prices in the sync log', async context => {
  const { shop } = await openAccount(context);
  const guest = await shop.newDevice({ online: true, locale: 'en-GB' });
  await stockCatalogue(guest);
  await signIn(guest, 'Sign in');
  await guest.sees('This phone’s prices are in GBP, and the account’s in USD.');
  await guest.sees(/2 items are on both sides/);
  await guest.picture('merge-currencies');
  await guest.tap('Merge');
  await guest.tap('Sync log');
  await guest.sees('Price: GBP 8,990.00');
  await guest.picture('sync-log-merge');
});

test('a 401 leads to sign-in, and counts made meanwhile sync afterwards', async context => {
  const { owner } = await openAccount(context);
  const authorization = nextAuthorization(owner);
  await sync(owner);
  await fetch(new URL('/auth/signout', owner.page.url()), {
    method: 'POST',
    headers: { authorization: await authorization },
  });
  await owner.tap('Sync now');
  assert.equal(await owner.field('E-mail').inputValue(), EMAIL);
  await owner.picture('expired-sign-in');
  await owner.type('E-mail', 'rosa@example.com');
  await owner.sees(/Another account opens its own data/);
  await owner.picture('other-account');
  await owner.tap('Back');

  await openCount(owner);
  await setQuantity(owner, 'Martillo 16oz', '3');
  await owner.tap('Back');
  await owner.tap('Settings', 'tab');
  await owner.sees(/^Pending changes\s*1$/);
  await owner.role('button', 'Sync log').waitFor();
  await owner.picture('expired-settings');
  await signIn(owner, 'Sign in');
  await owner.sees(/^Synced$/);
  await owner.sees(/^Pending changes\s*0$/);
});

test('deleting the account offline explains, and changes nothing', async context => {
  const { owner } = await openAccount(context);
  await owner.setOnline(false);
  await deleteAccount(owner);
  await seesAlert(owner, /needs a connection/);
  await owner.picture('delete-offline');
  await owner.tap('Close');
  await owner.setOnline(true);
  await sync(owner);
  await owner.tap('Catalogue', 'tab');
  await owner.sees('Martillo 16oz');
});

test('each way in which signing in fails is explained, and keeps what was typed', async context => {
  const { shop } = await openAccount(context);
  const user = await shop.newDevice({ online: true });
  await signIn(user, 'Create account');
  await seesAlert(user, /already has an account/);
  await user.picture('email-taken');
  await user.tap('I already have an account');
  await user.role('alert').waitFor({ state: 'hidden' });

  await user.type('E-mail', 'ana');
  await user.type('Password', 'corta');
  await user.tap('Sign in');
  await user.sees(/such as name@shop.com/);
  await user.sees(/8 to 200 characters/);
  await user.picture('sign-in-invalid');

  await user.type('E-mail', EMAIL);
  await user.type('Password', `${PASSWORD}!`);
  await user.tap('Sign in');
  await seesAlert(user, /password is wrong/);
  await user.picture('wrong-password');

  await user.type('Password', PASSWORD);
  await user.setOnline(false);
  await user.tap('Sign in');
  await seesAlert(user, /could not be reached/);
  await user.picture('sign-in-offline');
  await user.setOnline(true);
  await user.tap('Sign in');
  await user.sees(/^Synced$/);
});
