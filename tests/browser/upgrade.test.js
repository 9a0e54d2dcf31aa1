// Version 1.0.0's real build stores a shop in a browser, and today's build takes over at its address.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildRelease, startReleasedServer } from '../support/release.js';
import { EMAIL, PASSWORD, signIn } from './support/account.js';
import { openCount, ownPhone, workerIs } from './support/ownPhone.js';
import { generate } from './support/steps.js';

// These steps follow 1.0.0's screens, so they share nothing with the other tests.
async function stockInOldApp(user) {
  await user.tap('Add item');
  await user.type('Name', 'Martillo');
  await user.type('Price', '8990');
  await user.pickFile('Choose from gallery', 'public/icons/icon-192.png');
  await user.role('button', 'Remove photo').waitFor();
  await user.tap('Save');
  await user.tap('Inventories', 'tab');
  await user.tap('New inventory');
  await user.type('Name', 'Bodega enero');
  await user.tap('Start counting');
  await countInOldApp(user, '7');
  await user.tap('Export');
  await user.tap('SKU', 'switch');
  await Promise.all([user.page.waitForEvent('download'), user.tap('Generate')]);
  await user.page.reload();
}

async function countInOldApp(user, quantity) {
  await user.role('button', 'Close inventory').waitFor();
  await user.type('Search', 'mart');
  await user.tapText('Martillo');
  await user.type('Quantity', quantity);
  await user.tap(`Set to ${quantity}`);
  await user.seesFigure(`Units: ${quantity}`);
}

async function signUpInOldApp(user) {
  await user.tap('Settings', 'tab');
  await user.tap('Create account');
  await user.type('E-mail', EMAIL);
  await user.type('Password', PASSWORD);
  await user.tap('Create account');
  await user.sees(/^Synced$/);
}

async function startOldServer(context) {
  const release = buildRelease();
  const server = await startReleasedServer(release, { web: true });
  context.after(() => server.stop().then(release.remove));
  return server;
}

const seesPhoto = ({ page }) =>
  page.waitForFunction(() =>
    [...document.images].some(
      image => image.src.startsWith('blob:') && image.naturalWidth === 192,
    ),
  );

test('a guest’s count, photo and export columns from 1.0.0 open, also offline', async context => {
  const server = await startOldServer(context);
  const phone = ownPhone(context);
  await stockInOldApp(await phone.start(server.url));

  await server.update();
  await workerIs('active', await phone.start(server.url));
  await server.stop();
  const user = await phone.start(server.url);
  await seesPhoto(user);
  await openCount(user);
  await user.tap('Export');
  assert.deepEqual(await generate(user), [
    ['Item', 'Barcode', 'Price', 'Quantity', 'Total'],
    ['Martillo', null, 8990, 7, 62930],
  ]);
});

test('a browser signed in under 1.0.0 stays signed in, and sends the count that was pending', async context => {
  const server = await startOldServer(context);
  const phone = ownPhone(context);
  let user = await phone.start(server.url);
  await stockInOldApp(user);
  await signUpInOldApp(user);
  await server.stop();
  await openCount(user);
  await countInOldApp(user, '12');

  await server.update();
  user = await phone.start(server.url);
  await user.sees(/^Synced$/);
  await seesPhoto(user);

  const colleague = await ownPhone(context).start(server.url);
  await signIn(colleague, 'Sign in');
  await colleague.sees(/^Synced$/);
  await openCount(colleague);
  await colleague.seesFigure('Units: 12');
});
