import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import JSZip from 'jszip';
import { readWorkbook } from '../support/readWorkbook.js';
import { shopItems } from '../support/shopData.js';
import { centreOf, slide } from './support/finger.js';
import { openShop } from './support/shop.js';
import {
  generate,
  importFile,
  setQuantity,
  startCount,
  stockCatalogue,
} from './support/steps.js';

const ROW = 45;

async function exporter(context, device) {
  const user = await (await openShop(context)).newDevice(device);
  await stockCatalogue(user);
  await startCount(user);
  await setQuantity(user, 'Martillo 16oz', '3');
  await user.tap('Export');
  await user.sees(/^1 row · /);
  return user;
}

const handle = (user, name, place) =>
  user.role('button', `Move ${name}, column ${place}`);

async function downloadFrom(user, button) {
  const started = user.page.waitForEvent('download');
  await user.tap(button);
  const download = await started;
  const bytes = readFileSync(await download.path());
  return { name: download.suggestedFilename(), bytes };
}

test('on a small screen, a finger drags the columns and scrolls to the switches', async context => {
  const viewport = { width: 320, height: 568 };
  const user = await exporter(context, { viewport, hasTouch: true });
  await user.picture('export-small');
  await slide(user, handle(user, 'Quantity', 5), -190);
  await handle(user, 'Quantity', 1).waitFor();
  await slide(user, handle(user, 'Item', 2), 95);
  await handle(user, 'Item', 4).waitFor();

  const totals = user.role('switch', 'Add a totals sheet');
  const footer = await user.role('button', 'Generate').boundingBox();
  await slide(user, user.role('switch', 'Total'), -330);
  assert.ok((await centreOf(totals)).y < footer.y, 'The list did not scroll');
  await user.picture('export-small-scrolled');
  assert.deepEqual((await generate(user))[0], [
    'Quantity',
    'SKU',
    'Barcode',
    'Item',
    'Price',
    'Total',
  ]);
});

test('a column lands where it is dropped when the screen is scrolled', async context => {
  const user = await exporter(context, { hasTouch: true });
  await user.role('switch', 'Total').hover();
  await user.page.mouse.wheel(0, 2 * ROW);
  for (const place of [6, 5, 4]) {
    await slide(user, handle(user, 'Total', place), -ROW);
  }
  await slide(user, handle(user, 'Quantity', 6), -ROW);
  await handle(user, 'Quantity', 5).waitFor();
  assert.deepEqual((await generate(user))[0], [
    'Item',
    'SKU',
    'Total',
    'Barcode',
    'Quantity',
    'Price',
  ]);
});

test('a handle that is pressed and let go leaves the list working', async context => {
  const user = await exporter(context, { hasTouch: true });
  const item = handle(user, 'Item', 1);
  const presses = {
    'a tap': () => item.tap(),
    'a click': () => item.click(),
    Enter: () => item.press('Enter'),
    'a touch that the system cancels': () =>
      slide(user, item, 0, 'touchCancel'),
    'a click after a swipe over the switches': async () => {
      await user
        .role('switch', 'SKU')
        .dragTo(user.role('switch', 'Price'), { steps: 10 });
      await item.click();
    },
  };
  for (const [name, press] of Object.entries(presses)) {
    context.diagnostic(name);
    await press();
    await slide(user, handle(user, 'Total', 6), -2 * ROW);
    await slide(user, handle(user, 'Total', 4), 2 * ROW);
    await handle(user, 'Total', 6).waitFor();
  }
  await user.tap('SKU', 'switch');
  assert.deepEqual((await generate(user))[0], [
    'Item',
    'Barcode',
    'Price',
    'Quantity',
    'Total',
  ]);
});

test('the arrow keys move a column, and the choice is there after a reload', async context => {
  const user = await exporter(context, { online: true });
  await handle(user, 'Item', 1).focus();
  const keys = ['ArrowUp', 'ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowUp'];
  for (const [index, place] of [1, 2, 3, 4, 3].entries()) {
    await user.page.keyboard.press(keys[index]);
    await handle(user, 'Item', place).waitFor();
  }
  await user.tap('SKU', 'switch');
  await user.tap('Include items not counted', 'switch');
  await user.sees(/^2 rows · /);

  await user.page.reload();
  await user.tap('Inventories', 'tab');
  await user.tapText('Bodega enero');
  await user.tap('Export');
  await handle(user, 'SKU', 1).waitFor();
  await user.sees(/^2 rows · /);
  await user.picture('export-remembered');
  const { name, bytes } = await downloadFrom(user, 'Save to…');
  await user.sees('File saved');
  await user.picture('export-saved');
  assert.match(name, /^Bodega enero \d{4}-\d\d-\d\d\.xlsx$/);
  assert.deepEqual((await readWorkbook(bytes))[0].rows.slice(0, 2), [
    ['Barcode', 'Item', 'Price', 'Quantity', 'Total'],
    ['036000291452', 'Brocha 2 pulgadas', 2190, null, null],
  ]);
});

test('Export all data downloads the zip with no network', async context => {
  const user = await exporter(context);
  await user.tap('Back');
  await user.tap('Back');
  await user.tap('Settings', 'tab');
  const { name, bytes } = await downloadFrom(user, 'Export all data');
  await user.picture('export-all');
  assert.match(name, /\.zip$/);
  const rowCounts = [];
  for (const file of (await JSZip.loadAsync(bytes)).file(/\.xlsx$/)) {
    const [{ rows }] = await readWorkbook(await file.async('uint8array'));
    rowCounts.push(rows.length - 1);
  }
  assert.deepEqual(rowCounts, [2, 1]);
  assert.deepEqual(user.requests, []);
});

test('a compared inventory offers the differences, which others never show', async context => {
  const user = await exporter(context, { hasTouch: true });
  const leaveExport = async () => {
    await user.tap('Back');
    await user.role('button', 'Generate').waitFor({ state: 'hidden' });
    await user.tap('Back');
  };
  await leaveExport();
  await user.tap('New inventory');
  await user.type('Name', 'Bodega febrero');
  await user.tap('Start counting');
  await user.sees('Nothing counted yet');
  await setQuantity(user, 'Brocha 2 pulgadas', '2');
  await user.tap('More');
  await user.tapText('Compare with');
  await user.tap(/Bodega enero/, 'radio');
  await user.sees('Differences');
  await user.tap('Back');
  await user.tap('Export');
  await user.sees(/^1 row · /);
  for (const name of [
    'SKU',
    'Barcode',
    'Price',
    'Total',
    'Expected',
    'Difference in value',
  ]) {
    await user.tap(name, 'switch');
  }
  await slide(user, handle(user, 'Expected', 8), -3 * ROW);
  await handle(user, 'Expected', 5).waitFor();
  await user.sees(/^2 rows · /);
  await user.picture('export-compared');
  assert.deepEqual(await generate(user), [
    ['Item', 'Expected', 'Quantity', 'Difference in value'],
    ['Brocha 2 pulgadas', 0, 2, 4380],
    ['Martillo 16oz', 3, null, null],
  ]);

  await leaveExport();
  await user.tapText('Bodega enero');
  await user.tap('Export');
  await handle(user, 'Notes', 7).waitFor();
  assert.equal(await user.role('switch', 'Expected').count(), 0);
  assert.deepEqual((await generate(user))[0], ['Item', 'Quantity']);
});

/** The second tap comes from within the page: sent from here, it could arrive after the file. */
async function interrupt(user, start, stop) {
  await user.page.evaluate(name => {
    window.hasInterrupted = false;
    const observer = new MutationObserver(() => {
      if (document.querySelector('[aria-valuenow]')?.ariaValueNow > 5) {
        observer.disconnect();
        [...document.querySelectorAll('[role=button]')]
          .findLast(button => (button.ariaLabel ?? button.innerText) === name)
          .click();
        window.hasInterrupted = true;
      }
    });
    observer.observe(document.body, { subtree: true, attributes: true });
  }, stop);
  await user.tap(start);
  await user.page.waitForFunction(() => window.hasInterrupted);
}

test('Cancel, or leaving the screen, stops a long export', async context => {
  const user = await (await openShop(context)).newDevice();
  const rows = shopItems(5000).map(
    ({ barcode, sku }) => `Item ${sku},${barcode}`,
  );
  await importFile(
    user,
    'items.csv',
    Buffer.from(['name,barcode', ...rows].join('\n')),
  );
  await user.tap('Done');
  const downloads = [];
  user.page.on('download', file => downloads.push(file.suggestedFilename()));

  await user.tap('Export the catalogue');
  await interrupt(user, 'Generate', 'Cancel');
  await interrupt(user, 'Generate', 'Back');
  await user.tap('Settings', 'tab');
  await interrupt(user, 'Export all data', 'Cancel');
  const { name } = await downloadFrom(user, 'Export all data');
  assert.deepEqual(downloads, [name]);
});
