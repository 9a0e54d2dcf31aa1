import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openShop } from './support/shop.js';
import {
  HAMMER,
  startCount,
  stockCatalogue,
  switchOnContinuous,
} from './support/steps.js';
import { typeAsScanner } from './support/wedge.js';

const focusIn = (user, label) =>
  user.page
    .locator(`[aria-label="${label}"]:focus`)
    .waitFor({ state: 'attached' });

test('a typing scanner loses no code to an open sheet', async context => {
  const user = await (await openShop(context)).newDevice();
  const scan = (...codes) => typeAsScanner(user.page, codes);
  await stockCatalogue(user);
  await user.field('Search').click();
  await scan('PIN-0031');
  await user.sees('Quantity in each inventory');
  await user.tap('Back');

  await startCount(user);
  await user.field('Search').click();
  await scan(HAMMER);
  await user.tap('+10');
  await scan('PIN-0031');
  await user.role('heading', 'Brocha 2 pulgadas').waitFor();
  await user.tap('+1');
  await user.tap('Close');
  await focusIn(user, 'Search');
  await user.seesFigure('Units: 11');

  await switchOnContinuous(user);
  await user.field('Search').click();
  await scan(...Array(30).fill(HAMMER), '96385074');
  await user.sees('Unknown code');
  await scan(HAMMER, 'PIN-0031', '96385074');
  await user.type('Name', 'Candado');
  await user.tap('Save and count 1');
  await focusIn(user, 'Search');
  await scan(HAMMER);
  await user.seesFigure('Units: 46');
  await user.role('button', 'Candado: 2').waitFor();
});

test('a search and a typing scanner share the field', async context => {
  const user = await (await openShop(context)).newDevice();
  const typeByHand = keys => user.page.keyboard.type(keys, { delay: 120 });
  await stockCatalogue(user);
  await startCount(user);
  await switchOnContinuous(user);
  await user.field('Search').click();
  await typeByHand('0031\n');
  await user.tap('One more Brocha 2 pulgadas');
  assert.equal(await user.field('Search').inputValue(), '0031');

  await user.field('Search').click();
  await user.page.waitForTimeout(2000);
  await typeAsScanner(user.page, [HAMMER]);
  await user.role('button', 'Martillo 16oz: 1').waitFor();
  await user.seesFigure('Units: 2');
});
