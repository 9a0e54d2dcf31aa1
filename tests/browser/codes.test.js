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

const HAMMER_CASE = '17801234567891';
const [SIX_PACK, PADLOCK] = ['7805550001117', '96385074'];

test('more codes are edited in the form, shown, searched and counted', async context => {
  const shop = await openShop(context, {
    film: [{ code: SIX_PACK, ms: 200 }],
  });
  const user = await shop.newDevice();
  await stockCatalogue(user);
  await user.tapText('Martillo 16oz');
  await user.tap('Edit');

  await user.tap('Add another code');
  await user.type('Code 2', `0${HAMMER}`);
  await user.tap('Save');
  await user.sees('This item already has this code.');
  await user.tap('Scan code 2');
  await user.page.locator(`input[value="${SIX_PACK}"]`).waitFor();
  await user.type('Units per scan', '1.5');
  await user.tap('Save');
  await user.sees('Type a whole number');
  await user.picture('more-codes-form');
  await user.type('Units per scan', '6');

  await typeAsScanner(user.page, [HAMMER_CASE, '0036000291452']);
  await user.field('Code 4').waitFor();
  await user.tap('Save');
  await user.sees('“Brocha 2 pulgadas” has the same barcode');
  await user.picture('more-codes-warning');
  await user.tap('Cancel');
  await user.tap('Remove code 4');
  await user.tap('Save');
  await user.sees('Counts 6 units');
  await user.sees('its size is asked at the first scan');
  await user.tap('Back');
  await user.type('Search', '555000');
  await user.page.getByText('Brocha 2 pulgadas').waitFor({ state: 'hidden' });
  await user.sees('Martillo 16oz');

  await startCount(user);
  await user.tap('Back');
  await startCount(user);
  await switchOnContinuous(user);
  await typeAsScanner(user.page, [SIX_PACK, HAMMER]);
  await user.role('button', 'Martillo 16oz: 7').waitFor();
  await user.tap('Back');
  await user.tap('Catalogue', 'tab');
  await user.tapText('Martillo 16oz');
  const dated = user.page
    .getByText(/^Bodega enero · \d/)
    .filter({ visible: true });
  await dated.last().scrollIntoViewIfNeeded();
  assert.equal(await dated.count(), 2);
  await user.picture('more-codes-page');
});

test('unnamed items are named or linked, and Undo takes a link back', async context => {
  const user = await (await openShop(context)).newDevice();
  await stockCatalogue(user);
  await startCount(user);
  await switchOnContinuous(user);
  await typeAsScanner(user.page, [PADLOCK]);
  await user.tap('Name later, and stop asking in this count');
  await typeAsScanner(user.page, [HAMMER, SIX_PACK, SIX_PACK]);
  await user.role('button', `${SIX_PACK}: 2`).waitFor();
  await user.sees('2 items have no name');
  await user.picture('unnamed-banner');
  await user.tap('Name or link');
  await user.picture('unnamed-list');

  async function linkAs(packSize) {
    await user.role('button', `Link ${SIX_PACK}`).dblclick();
    await user.role('heading', 'Link to an existing item').waitFor();
    await user.picture('unnamed-link');
    await user.tapText('Martillo 16oz');
    for (const digit of String(packSize)) {
      await user.tap(digit);
    }
    await user.sees(`Adds 2 × ${packSize} = ${2 * packSize} to its line.`);
    await user.picture('unnamed-pack');
    await user.tap('Save');
    await user.sees(`now ${2 * packSize + 1}`);
  }
  await linkAs(60);
  await user.tap('Undo');
  await linkAs(6);

  await user.tap(`Name ${PADLOCK}`);
  await user.type('Name', 'Candado');
  await user.type('Price', '30');
  await user.picture('unnamed-name');
  await user.tap('Save');
  await user.sees('Every counted item has a name');
  await user.tap('Done');
  await user.role('button', 'Martillo 16oz: 13').waitFor();
  await user.role('button', 'Candado: 1').waitFor();
  await user.role('radio', 'Counted 2').waitFor();
  await user.sees('$116,900.00');
  await user.picture('unnamed-done');
});
