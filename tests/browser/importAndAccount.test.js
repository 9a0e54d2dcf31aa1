import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import bwip from 'bwip-js';
import ExcelJS from 'exceljs';
import { nextAuthorization, signIn, sync } from './support/account.js';
import { openShop } from './support/shop.js';
import {
  generate,
  importFile,
  setQuantity,
  startCount,
  stockCatalogue,
} from './support/steps.js';

test('acceptance 2: a CSV with semicolons and Spanish headers is imported', async context => {
  const user = await (await openShop(context)).newDevice();
  await importFile(
    user,
    'lista.csv',
    readFileSync('tests/fixtures/import/spec-semicolons.csv'),
  );
  await user.sees(/^Created\s*3$/);
  await user.tap('Done');
  await user.sees('$1,234.50');
});

test('acceptance 3: a 300-character QR is imported, scanned and exported whole', async context => {
  const code = 'Q123-'.repeat(60);
  const workbook = new ExcelJS.Workbook();
  workbook.addWorksheet('Items').addRows([
    ['name', 'barcode'],
    ['Caja', code],
  ]);
  const user = await (
    await openShop(context, { film: [{ code, format: 'qrcode', ms: 200 }] })
  ).newDevice();
  await importFile(
    user,
    'items.xlsx',
    Buffer.from(await workbook.xlsx.writeBuffer()),
  );
  await user.tap('Done');
  await user.tap('Scan a code');
  await user.sees('Quantity in each inventory');
  await user.tap('Back');
  await user.tap('Export the catalogue');
  assert.equal((await generate(user))[1][2], code);
});

test('acceptance 8, 9 and 11: an offline count and photo reach a second device, then the account is deleted', async context => {
  const shop = await openShop(context);
  const first = await shop.newDevice({ online: true });
  const second = await shop.newDevice({ online: true });
  await stockCatalogue(first);
  await signIn(first, 'Create account');
  await first.sees(/^Synced$/);
  await signIn(second, 'Sign in');
  await second.sees(/^Synced$/);

  await first.setOnline(false);
  await startCount(first);
  await setQuantity(first, 'Martillo 16oz', '7');
  await first.tap('Back');
  await first.picture('inventories');
  await first.tap('Catalogue', 'tab');
  await first.tapText('Martillo 16oz');
  await first.tap('Edit');
  const buffer = await bwip.toBuffer({
    bcid: 'qrcode',
    text: 'photo',
    backgroundcolor: 'ffffff',
  });
  await first.pickFile('Choose from gallery', {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer,
  });
  await first.role('button', 'Remove photo').waitFor();
  await first.tap('Save');
  await first.role('img', 'Photo of Martillo 16oz').waitFor();
  await first.tap('Back');
  await first.setOnline(true);
  await sync(first);

  const download = second.page.waitForRequest(/\/media\//);
  await sync(second);
  const photo = await download;
  const photoStatus = authorization =>
    fetch(photo.url(), { headers: { authorization } }).then(
      response => response.status,
    );
  assert.equal(await photoStatus(photo.headers().authorization), 200);
  await second.picture('settings');
  await second.tap('Catalogue', 'tab');
  await second.tapText('Martillo 16oz');
  await second.sees(/^Bodega enero\s*7$/);
  await second.role('img', 'Photo of Martillo 16oz').waitFor();
  await second.page.reload();
  await second.tapText('Martillo 16oz');
  await second.role('img', 'Photo of Martillo 16oz').waitFor();

  await first.tap('Delete account');
  await first.type('Type DELETE to confirm', 'DELETE');
  await first.tap('Delete everything');
  await first.sees('Account deleted');
  await first.tap('Catalogue', 'tab');
  await first.sees('Your catalogue is empty');
  await signIn(first, 'Sign in');
  await first
    .role('alert')
    .filter({ hasText: /password/ })
    .waitFor();

  // Neither the old account's token nor a new account under its e-mail reaches the photo.
  assert.equal(await photoStatus(photo.headers().authorization), 401);
  const newToken = nextAuthorization(first);
  await first.tap('Create an account');
  await first.tap('Create account');
  assert.equal(await photoStatus(await newToken), 404);
});
