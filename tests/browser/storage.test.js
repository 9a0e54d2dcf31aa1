import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startServerProcess } from '../support/serverProcess.js';
import { openCount, ownPhone, workerIs } from './support/ownPhone.js';
import {
  importFile,
  setQuantity,
  startCount,
  stockCatalogue,
} from './support/steps.js';

const MAY_ERASE = 'The browser may erase your data.';

let server;
before(async () => {
  server = await startServerProcess({ web: true });
});
after(() => server.stop());

const noticeGoes = ({ page }) =>
  page.getByText(MAY_ERASE).waitFor({ state: 'hidden' });

test('data that the browser may erase gets an offer to install or export, until it is protected', async context => {
  const user = await ownPhone(context).start(server.url);
  await user.sees('Your catalogue is empty');
  await workerIs('active', user);
  assert.equal(await user.page.getByText(MAY_ERASE).count(), 0);
  await stockCatalogue(user);
  await user.sees(MAY_ERASE);
  await user.picture('only-copy');
  await startCount(user);
  await noticeGoes(user);
  await user.tap('Back');

  const download = user.page.waitForEvent('download');
  await user.tap('Export a copy');
  assert.match((await download).suggestedFilename(), /\.zip$/);
  await noticeGoes(user);
  await user.page.reload();
  await user.sees(MAY_ERASE);

  // Headless Chromium has no install dialog, so its two events are played here.
  await user.page.exposeFunction('grantProtection', () =>
    user.cdp('Browser.setPermission', {
      permission: { name: 'persistent-storage' },
      setting: 'granted',
    }),
  );
  await user.page.evaluate(() => {
    const prompt = async () => {
      await window.grantProtection();
      dispatchEvent(new Event('appinstalled'));
    };
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await user.tap('Install');
  await noticeGoes(user);
  await user.tap('Settings', 'tab');
  await user.sees(/^Protects your data\s*Yes$/);
});

test('a browser with no install question is told the steps, in the page’s language', async context => {
  const user = await ownPhone(context, { locale: 'es-CL' }).start(
    'about:blank',
  );
  await user.page.addInitScript(() =>
    addEventListener('beforeinstallprompt', event =>
      event.stopImmediatePropagation(),
    ),
  );
  await user.page.goto(server.url);
  await user.tap('Ajustes', 'tab');
  await user.tap('Instalar la app');
  await user.sees('Agregar a inicio');
  await user.picture('install-steps');
  assert.equal(await user.page.getAttribute('html', 'lang'), 'es');
});

test('full storage is named, stores no refused tap, loses no saved one, and works again once there is room', async context => {
  const phone = ownPhone(context);
  let user = await phone.start(server.url);
  const limitStorage = quotaSize =>
    user.cdp('Storage.overrideQuotaForOrigin', {
      origin: server.url,
      quotaSize,
    });
  await workerIs('active', user);
  // At this size, room runs out as SQLite moves its log into the database, after a tap is saved.
  const rows = Array.from({ length: 7000 }, (_, i) => `Item ${i},B-${i}`);
  await importFile(
    user,
    'items.csv',
    Buffer.from(['name,barcode', 'Martillo 16oz,X', ...rows].join('\n')),
  );
  await user.tap('Done');
  await startCount(user);
  await setQuantity(user, 'Martillo 16oz', '1');

  // The browser reserves space ahead, so some taps still fit.
  await limitStorage(1);
  const refusal = user.page.getByText(/^Not saved/);
  let units = 1;
  for (;;) {
    await user.tap('One more Martillo 16oz');
    await refusal
      .or(user.role('group', `Units: ${units + 1}`))
      .first()
      .waitFor();
    if (await refusal.count()) {
      break;
    }
    units += 1;
  }
  assert.match(await refusal.first().textContent(), /the storage is full/);
  await user.seesFigure(`Units: ${units}`);
  await user.page.reload();
  await openCount(user);
  await user.seesFigure(`Units: ${units}`);
  await user.tap('One more Martillo 16oz');
  await user.sees('the storage is full');

  await limitStorage(undefined);
  await user.tap('One more Martillo 16oz');
  await user.seesFigure(`Units: ${units + 1}`);
  user = await phone.start(server.url);
  await openCount(user);
  await user.seesFigure(`Units: ${units + 1}`);
});

test('storage that is full at the first start is named too', async context => {
  const user = await ownPhone(context).start('about:blank');
  const origin = server.url;
  await user.cdp('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await user.page.goto(origin);
  await user.sees('The storage is full.');
  await user.cdp('Storage.overrideQuotaForOrigin', { origin });
  await user.tap('Try again');
  await user.sees('Your catalogue is empty');
});

test('plain HTTP at any address but localhost says that it needs HTTPS', async context => {
  const args = [
    '--host-resolver-rules=MAP till.test 127.0.0.1',
    '--no-proxy-server',
  ];
  const user = await ownPhone(context, { args }).start(
    server.url.replace('127.0.0.1', 'till.test'),
  );
  await user.sees('This address needs HTTPS');
  await user.picture('needs-https');
});
