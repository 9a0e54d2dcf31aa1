import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openShop } from './support/shop.js';
import {
  HAMMER,
  importFile,
  startCount,
  stockCatalogue,
} from './support/steps.js';
import { typeAsScanner, typeByHand } from './support/wedge.js';

/** Taps twice on one spot. The page's timers stand still between, however slow the machine is. */
async function doubleTap({ page }, button, firstTapShows) {
  await button.hover();
  const { x, y, width, height } = await button.boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await tap();
  await firstTapShows();
  await tap();
  await page.clock.resume();
}

test('a double tap presses nothing that its first half brought up', async context => {
  const user = await (await openShop(context)).newDevice();
  const names = Array.from({ length: 12 }, (_, i) => `Tea ${i},T${i}-00`);
  await importFile(
    user,
    'items.csv',
    Buffer.from(['name,sku', ...names].join('\n')),
  );
  await user.tap('Done');
  await startCount(user);
  for (const code of ['T1-00', 'T2-00']) {
    await typeAsScanner(user.page, [code]);
    await typeByHand(user.page, '5\n');
  }
  await user.role('radio', 'Counted 2').waitFor();

  await typeAsScanner(user.page, ['96385074']);
  // Not earlier, since this clock replaces the times that keys carry.
  await user.sees('Unknown code');
  await user.page.clock.install();
  await doubleTap(user, user.role('button', 'Link to an existing item'), () =>
    user.sees('Tea 11'),
  );
  await user.tap('Close');
  await user.sees('Unknown code');
  await user.tap('Close');

  const line = user.role('button', 'Tea 2: 5');
  await line.hover();
  const { y } = await line.boundingBox();
  await user.page.mouse.move(278, y + 10);
  await user.page.mouse.down();
  await user.page.mouse.move(100, y + 10, { steps: 12 });
  await user.page.mouse.up();
  await doubleTap(user, user.role('button', 'Remove'), () =>
    line.waitFor({ state: 'hidden' }),
  );
  await user.tap('Undo');
  await line.waitFor();
  await user.role('button', 'Tea 1: 5').waitFor();
});

test('the browser’s Back closes a panel, then a screen, and leaves only from the tabs', async context => {
  const user = await (await openShop(context)).newDevice();
  const back = () => user.page.goBack();
  await stockCatalogue(user);

  await user.tap('Add item');
  await user.type('Name', 'Tea');
  await back();
  await user.tap('Discard');

  await startCount(user);
  await typeAsScanner(user.page, [HAMMER]);
  await user.field('Quantity').hover();
  await back();
  await user.field('Quantity').waitFor({ state: 'hidden' });
  await user.role('button', 'Scan').hover();
  await back();
  await user.role('tab', 'Inventories').hover();

  await user.page.evaluate(() => setTimeout(() => window.history.back()));
  await user.page.waitForURL('about:blank');
  assert.equal(await user.page.getByRole('tablist').count(), 0);
});
