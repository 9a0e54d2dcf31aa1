import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn } from './support/account.js';
import { openShop } from './support/shop.js';
import {
  generate,
  setQuantity,
  startCount,
  stockCatalogue,
} from './support/steps.js';

/** Reconnects for one run of sync, in turn. */
async function reconnect(...users) {
  for (const user of users) {
    const pulled = user.page.waitForResponse(/\/sync\/pull(?!.*limit)/);
    await user.setOnline(true);
    await pulled;
    await user.sees(/^Synced$/);
    await user.setOnline(false);
  }
}

test('two phones count one item: both are told, Close and Generate ask, and one answer settles it', async context => {
  const shop = await openShop(context);
  const [a, b] = [
    await shop.newDevice({ online: true }),
    await shop.newDevice({
      online: true,
      viewport: { width: 320, height: 568 },
    }),
  ];
  await stockCatalogue(a);
  await startCount(a);
  await a.tap('Back');
  for (const [user, button] of [
    [a, 'Create account'],
    [b, 'Sign in'],
  ]) {
    await signIn(user, button);
    await user.sees(/^Synced$/);
    await user.tap('Inventories', 'tab');
    await user.tapText('Bodega enero');
    await user.setOnline(false);
    await reconnect(user);
  }
  await setQuantity(a, 'Martillo 16oz', '47');
  await setQuantity(b, 'Martillo 16oz', '157');
  await reconnect(a, b, a);

  await a.tap('Undo');
  await a.sees(/another phone/i);
  await a.seesFigure('Units: 157');
  await a.picture('conflict-line');
  await a.tap('Scan');
  await a.sees('1 item was counted twice');
  await a.picture('conflict-scan');
  await a.tap('Back');
  await a.tap('Export');
  await a.tap('Generate');
  await a.role('button', 'Go on without settling').waitFor();
  await a.tap('Close');

  await b.tap('Back');
  await b.sees('1 item was counted twice');
  await b.picture('conflict-card');
  await b.tapText('Bodega enero');
  await b.tap('Close inventory');
  await b.role('button', 'Go on without settling').waitFor();
  await b.picture('conflict-question');
  await b.tap('Settle');
  await b.sees('Add counts of different shelves');
  await b.picture('conflict-list');
  await b.role('button', 'Add both (204)').dblclick();
  await b.sees('Nothing left to settle');
  await b.tap('Done');
  await b.tap('Close inventory');
  await b.sees('Close this inventory?');
  await b.tap('Close inventory');
  await b.sees('Closed: the count is read-only.');

  await a.tap('Back');
  await setQuantity(a, 'Brocha 2 pulgadas', '3');
  await reconnect(b, a, b);
  await b.sees('Units: from 204 to 207');
  await b.picture('late-change');
  await b.tap('Got it');
  await reconnect(b, a);
  await a.page.getByText('Units: from').waitFor({ state: 'hidden' });
  await a.tap('Export');
  const [header, ...rows] = await generate(a);
  assert.deepEqual(
    rows.map(row => row[header.indexOf('Quantity')]),
    [3, 204],
  );
});
