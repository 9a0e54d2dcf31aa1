import assert from 'node:assert/strict';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { test } from 'node:test';
import Fastify from 'fastify';
import { filesIn } from '../../scripts/web/filesIn.js';
import { writeServiceWorker } from '../../scripts/web/writeServiceWorker.js';
import { webApp } from '../../server/webApp.js';
import { startServerProcess } from '../support/serverProcess.js';
import { signIn } from './support/account.js';
import { openCount, ownPhone, workerIs } from './support/ownPhone.js';
import {
  generate,
  HAMMER,
  setQuantity,
  startCount,
  stockCatalogue,
} from './support/steps.js';

const READY = /^Opens with no signal\s*Yes$/;

/** Serves a copy of the build, which `publish` turns into a later release. */
async function serveReleases(context) {
  const root = mkdtempSync(`${tmpdir()}/stock-count-`);
  cpSync('dist', root, {
    recursive: true,
    filter: path => !/\.(br|gz)$/.test(path),
  });
  const site = {
    root,
    /** Requests whose address matches get no file. */
    failing: null,
    async publish(number) {
      const script = filesIn(root).find(name => /index-\w+\.js$/.test(name));
      const renamed = script.replace(/\w{32}/, String(number).repeat(32));
      renameSync(`${root}/${script}`, `${root}/${renamed}`);
      writeFileSync(`${root}/${renamed}`, `\nwindow.release = ${number};`, {
        flag: 'a',
      });
      const page = readFileSync(`${root}/index.html`, 'utf8');
      writeFileSync(`${root}/index.html`, page.replace(script, renamed));
      await writeServiceWorker(root);
    },
  };
  const app = Fastify({ forceCloseConnections: true });
  app.addHook('onRequest', async (request, reply) =>
    site.failing?.test(request.url) ? reply.code(503).send() : undefined,
  );
  site.url = await app
    .register(webApp, { root })
    .listen({ host: '127.0.0.1', port: 0 });
  context.after(async () => {
    await app.close();
    rmSync(root, { recursive: true });
  });
  return site;
}

async function releaseOf(user) {
  await user.sees('Stock Count');
  return user.page.evaluate(() => window.release ?? 1);
}

/** Makes the browser look for a release now. Resolves to 'installed', or 'redundant' if that fails. */
const fetchRelease = ({ page }) =>
  page.evaluate(async () => {
    const { installing, waiting } = await (
      await navigator.serviceWorker.ready
    ).update();
    if (installing) {
      await new Promise(resolve => (installing.onstatechange = resolve));
    }
    return (installing ?? waiting).state;
  });

test('after one visit it starts, imports, scans and exports with no server, restart after restart', async context => {
  const server = await startServerProcess({ web: true });
  context.after(() => server.stop());
  const phone = ownPhone(context, { film: [{ code: HAMMER, ms: 1000 }] });
  let user = await phone.start(server.url);
  await user.tap('Settings', 'tab');
  await user.sees(READY);
  assert.deepEqual(await user.cdp('Page.getInstallabilityErrors'), {
    installabilityErrors: [],
  });
  await server.stop();

  user = await phone.start(server.url);
  await stockCatalogue(user);
  await startCount(user);
  await user.tap('Scan');
  await user.tap('+10');
  await user.sees('1 product · 10 units');

  user = await phone.start(`${server.url}/?from=a-message`);
  await openCount(user);
  await user.tap('Export');
  assert.deepEqual((await generate(user)).slice(1), [
    ['Martillo 16oz', 'FER-0012', HAMMER, 8990, 10, 89900],
  ]);
});

test('a first download that the signal cut short is finished when the signal returns', async context => {
  const site = await serveReleases(context);
  site.failing = /sw\.js/;
  const user = await ownPhone(context).start(site.url);
  await user.tap('Settings', 'tab');
  await user.sees(/^Opens with no signal\s*Not yet$/);
  await user.page.context().setOffline(true);
  site.failing = null;
  await user.page.context().setOffline(false);
  await user.sees(READY);
});

test('no answer of the API is cached', async context => {
  const server = await startServerProcess({ web: true });
  context.after(() => server.stop());
  const user = await ownPhone(context).start(server.url);
  await workerIs('active', user);
  await stockCatalogue(user);
  const pull = user.page.waitForResponse(/\/sync\/pull/);
  await signIn(user, 'Create account');
  await user.sees(/^Synced$/);
  assert.equal((await pull).fromServiceWorker(), false);

  const cached = await user.page.evaluate(async () => {
    const stores = await Promise.all(
      (await caches.keys()).map(name => caches.open(name)),
    );
    const requests = await Promise.all(stores.map(store => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname.slice(1));
  });
  const built = filesIn('dist');
  assert.ok(cached.includes('index.html'));
  assert.deepEqual(
    cached.filter(path => !built.includes(path)),
    [],
  );
});

test('a new release waits for a later start, and another tab cannot hurry it', async context => {
  const site = await serveReleases(context);
  const phone = ownPhone(context);
  let user = await phone.start(site.url);
  await workerIs('active', user);
  await stockCatalogue(user);
  await startCount(user);

  await site.publish(2);
  assert.equal(await fetchRelease(user), 'installed');
  const otherTab = await user.page.context().newPage();
  await otherTab.goto(site.url);
  await otherTab.getByText('open in another tab').waitFor();
  await otherTab.close();
  await setQuantity(user, 'Martillo 16oz', '7');
  await user.seesFigure('Units: 7');
  await workerIs('waiting', user);
  assert.equal(await releaseOf(user), 1);

  site.failing = /./;
  await user.page.reload({ waitUntil: 'commit' });
  await openCount(user);
  await user.seesFigure('Units: 7');
  assert.equal(await releaseOf(user), 2);

  site.failing = null;
  await site.publish(3);
  assert.equal(await fetchRelease(user), 'installed');
  site.failing = /./;
  user = await phone.start(site.url);
  await openCount(user);
  await user.seesFigure('Units: 7');
  assert.equal(await releaseOf(user), 3);
});

test('a release that arrives in part, or mixed with another, never takes over', async context => {
  const site = await serveReleases(context);
  const phone = ownPhone(context);
  let user = await phone.start(site.url);
  await workerIs('active', user);
  site.failing = /index-/;
  await site.publish(2);
  assert.equal(await fetchRelease(user), 'redundant');
  await site.publish(3);
  writeFileSync(`${site.root}/index.html`, 'The page of release 4');
  site.failing = null;
  assert.equal(await fetchRelease(user), 'redundant');

  user = await phone.start(site.url);
  await user.sees('Your catalogue is empty');
  assert.equal(await releaseOf(user), 1);
});
