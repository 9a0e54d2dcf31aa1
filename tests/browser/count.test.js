import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openShop } from './support/shop.js';
import {
  generate,
  HAMMER,
  importFile,
  setQuantity,
  startCount,
  stockCatalogue,
  switchOnContinuous,
} from './support/steps.js';
import { typeAsScanner } from './support/wedge.js';

const holding = (code, format) => [{ code, format, ms: 200 }];

async function counter(context, options) {
  const user = await (await openShop(context, options)).newDevice();
  await stockCatalogue(user);
  await startCount(user);
  return user;
}

test('acceptance 1: an item added offline by its barcode is found, also after a reload', async context => {
  const user = await (
    await openShop(context, { film: holding(HAMMER) })
  ).newDevice();
  await user.tap('Add item');
  await user.type('Name', 'Martillo 16oz');
  await user.type('Price', '8990');
  await user.tap('Scan the barcode');
  await user.page.waitForFunction(
    code =>
      [...document.querySelectorAll('input')].some(
        input => input.value === code,
      ),
    HAMMER,
  );
  await user.picture('form');
  await user.tap('Save');
  await user.sees('$8,990.00');
  await user.type('Search', 'zzz');
  await user.sees('Nothing matches');
  await user.type('Search', 'mart');
  await user.sees('Martillo 16oz');
  assert.deepEqual(user.requests, []);
  await user.setOnline(true);
  await user.page.reload();
  await user.sees(HAMMER);
});

test('acceptance 4: three continuous scans and a set quantity give the totals', async context => {
  const pass = [{ ms: 1500 }, { code: HAMMER, ms: 700 }];
  const user = await counter(context, {
    film: [...pass, ...pass, ...pass, { ms: 8000 }],
  });
  await switchOnContinuous(user);
  await user.tap('Scan');
  await user.sees('+1 · now 3');
  await user.picture('scanner');
  await user.tap('Back');
  await setQuantity(user, 'Brocha 2 pulgadas', '5');
  await user.seesFigure('Products: 2');
  await user.seesFigure('Units: 8');
  await user.seesFigure('Value: $37,920.00');
  await user.picture('count');
});

test('acceptance 5: an unknown code opens quick-create and is then counted once', async context => {
  const user = await counter(context, { film: holding('96385074', 'ean8') });
  await user.tap('Scan');
  assert.equal(await user.field('Barcode').inputValue(), '96385074');
  await user.type('Name', 'Candado');
  await user.picture('quick-create');
  await user.tap('Save and count 1');
  await user.sees('1 product · 1 unit');
});

test('acceptance 6: a closed inventory blocks edits and offers Reopen', async context => {
  const user = await counter(context);
  await setQuantity(user, 'Martillo 16oz', '2');
  await user.tap('Close inventory');
  await user.sees('1 item is not counted.');
  await user.tap('Close inventory');
  await user.sees('Closed: the count is read-only.');
  await user.tap('Martillo 16oz: 2');
  await user.sees('Reopen it to change the count');
  await user.tap('Reopen');
  await user.tap('+1');
  await user.tap('Close');
  await user.seesFigure('Units: 3');
});

test('acceptance 7: the file has exactly the chosen columns, in the dragged order', async context => {
  const user = await counter(context);
  await setQuantity(user, 'Martillo 16oz', '3');
  await user.tap('Export');
  for (const column of ['SKU', 'Barcode', 'Price']) {
    await user.tap(column, 'switch');
  }
  const { mouse } = user.page;
  const { x, y } = await user
    .role('button', 'Move Quantity, column 5')
    .boundingBox();
  await mouse.move(x + 20, y + 20);
  await mouse.down();
  await user.page.waitForTimeout(400);
  await mouse.move(x + 20, y - 185, { steps: 30 });
  await user.page.waitForTimeout(400);
  await mouse.up();
  await user.role('button', 'Move Quantity, column 1').waitFor();
  await user.picture('export');
  assert.deepEqual(await generate(user), [
    ['Quantity', 'Item', 'Total'],
    [3, 'Martillo 16oz', 26970],
  ]);
});

test('acceptance 10: a denied camera is explained, with a settings link and a typed field', async context => {
  const user = await counter(context, { cameraAllowed: false });
  await user.tap('Scan');
  await user.sees('needs the camera');
  await user.role('button', 'Open settings').waitFor();
  await user.picture('denied');
  await user.type('Barcode or SKU', HAMMER);
  await user.tap('Use this code');
  await user.tap('+1');
  await user.sees('1 product · 1 unit');
});

test('acceptance 12: a label with the SKU opens the quantity sheet', async context => {
  const user = await counter(context, { film: holding('FER-0012', 'code128') });
  await user.tap('Scan');
  await user.role('heading', 'Martillo 16oz').waitFor();
  await user.role('button', '+10').waitFor();
});

test('a typing scanner loses no code, and Undo takes back the last', async context => {
  const user = await counter(context);
  await switchOnContinuous(user);
  const codes = Array(20).fill([HAMMER, '0036000291452']).flat();
  await typeAsScanner(user.page, codes);
  await user.tap('Undo');
  await user.role('button', 'Martillo 16oz: 20').waitFor();
  await user.role('button', 'Brocha 2 pulgadas: 19').waitFor();
});

test('a swiped line is removed and brought back, and a price change asks first', async context => {
  const user = await counter(context);
  await user.page.setViewportSize({ width: 320, height: 600 });
  await setQuantity(user, 'Martillo 16oz', '2');
  await user.role('button', 'Clear the search').waitFor({ state: 'hidden' });
  await user.page.waitForTimeout(500);
  const { y } = await user.role('button', 'Martillo 16oz: 2').boundingBox();
  const { mouse } = user.page;
  // The swipe starts on the stepper's +, and must not press it.
  await mouse.move(278, y + 20);
  await mouse.down();
  await mouse.move(130, y + 20, { steps: 15 });
  await mouse.up();
  await user.picture('swipe');
  await user.tap('Remove');
  await user.seesFigure('Units: 0');
  await user.tap('Undo');
  await user.seesFigure('Units: 2');

  await user.tap('Back');
  await user.tap('Catalogue', 'tab');
  await user.tapText('FER-0012');
  await user.picture('detail');
  await user.tap('Edit');
  await user.type('Price', '10');
  await user.tap('Save');
  await user.sees('Quantity in each inventory');
  await user.tap('Back');
  await user.tap('Inventories', 'tab');
  await user.tapText('Bodega enero');
  await user.seesFigure('Value: $17,980.00');
  await user.picture('repriced');
  await user.tap('Update all');
  await user.seesFigure('Value: $20.00');
  await user.tap('More');
  await user.tap('History');
  await user.sees('Price updated');
  await user.picture('history');
});

test('on the Scan screen a code is linked, Undo says so, and the card opens the sheet', async context => {
  const user = await counter(context, { film: holding('96385074', 'ean8') });
  await user.tap('Scan');
  await user.tap('Link to an existing item');
  await user.picture('link');
  await user.tapText('Martillo 16oz');
  await user.tap('+1');
  await user.tap('+10');
  await user.tap('Close');
  await user.sees('+10 · now 11');
  await user.tap('Undo');
  await user.sees('Undone: +10');
  await user.picture('undone');
  await user.tapText('Undone: +10');
  await user.tap('4');
  await user.tap('Set to 4');
  await user.sees('Set to 4 (+3)');
  await user.sees('1 product · 4 units · $35,960.00');
});

test('the keypad fits a small phone, and a tap outside keeps what it typed', async context => {
  const user = await counter(context);
  await setQuantity(user, 'Martillo 16oz', '1,300');
  await user.tap('Martillo 16oz: 1,300');
  for (const key of ['4', 'Times', '1', '2', 'Plus', '7', 'Backspace', '5']) {
    await user.tap(key);
  }
  await user.sees('1,300 + 53 = 1,353');
  await user.picture('keypad');
  for (const name of ['Close', '−1', '+1', '+10', '.', 'Add 53']) {
    const { y, height } = await user.role('button', name).boundingBox();
    assert.ok(y >= 0 && y + height <= 640 && height > 43.9, name);
  }
  await user.page.mouse.click(180, 8);
  await user.tap('Add 53');
  await user.seesFigure('Units: 1,353');
});

test('a removed line returns to the list, although another was tapped before Undo', async context => {
  const user = await counter(context);
  await setQuantity(user, 'Martillo 16oz', '2');
  await setQuantity(user, 'Brocha 2 pulgadas', '5');
  await user.tap('Martillo 16oz: 2');
  await user.tap('Remove from this count');
  await user.tap('One more Brocha 2 pulgadas');
  await user.seesFigure('Units: 6');
  await user.tap('Undo');
  await user.tap('Undo');
  await user.role('button', 'Martillo 16oz: 2').waitFor();
  await user.seesFigure('Units: 7');
});

test('a search that finds nothing adds that item and counts it', async context => {
  const user = await counter(context);
  await user.type('Search', 'Loose nails');
  await user.sees('Nothing matches');
  await user.picture('add-from-search');
  await user.tap('Add “Loose nails” and count it');
  await user.type('How many', '40');
  await user.picture('add-from-search-form');
  await user.tap('Save and count 40');
  await user.role('button', 'Loose nails: 40').waitFor();
  assert.equal(await user.field('Search').inputValue(), '');
});

test('a long code is cut short in the quantity sheet, and a tap shows it within the screen', async context => {
  const code = 'Q1'.repeat(150);
  const user = await (await openShop(context)).newDevice();
  await importFile(user, 'a.csv', Buffer.from(`name,barcode\nCaja,${code}`));
  await user.tap('Done');
  await startCount(user);
  await user.tap('Not counted 1', 'radio');
  await user.tap('Caja: Not counted');
  await user.tap(`${code.slice(0, 24)}…`);
  const { x, width } = await user.role('button', code).boundingBox();
  await user.picture('long-code');
  assert.ok(x >= 0 && x + width <= user.page.viewportSize().width);
});
