import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { chromium } from 'playwright-core';
import { asUser } from './asUser.js';
import { writeFilm } from './film.js';
import { launchOptions } from './launchOptions.js';

/**
 * A browser whose profile is on disk, as on a real phone. `start(url)` ends its process if it is
 * running, starts a new one and returns the user, with `cdp` to send it DevTools commands.
 */
export function ownPhone(
  test,
  { film = [{ ms: 100 }], args = [], ...options } = {},
) {
  const folder = mkdtempSync(`${tmpdir()}/stock-count-`);
  writeFilm(`${folder}/film.y4m`, film);
  const launch = launchOptions(`${folder}/film.y4m`);
  let browser = null;
  test.after(async () => {
    await browser?.close();
    rmSync(folder, { recursive: true });
  });

  async function start(url) {
    await browser?.close();
    browser = await chromium.launchPersistentContext(`${folder}/profile`, {
      ...launch,
      args: [...launch.args, ...args],
      viewport: { width: 360, height: 640 },
      locale: 'en-US',
      ...options,
    });
    browser.setDefaultTimeout(Number(process.env.WAIT_MS ?? 30000));
    const [page] = browser.pages();
    page.on('pageerror', error => test.diagnostic(error.stack));
    const session = await browser.newCDPSession(page);
    // Browsers drop this cache at will, so the app may not count on it.
    await session.send('Network.clearBrowserCache');
    await page.goto(url);
    return { ...asUser(page), cdp: (...call) => session.send(...call) };
  }

  /** Ends the browser with no chance to write anything. Playwright makes it a process group's leader. */
  async function kill() {
    const session = await browser.browser().newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const closed = browser.waitForEvent('close');
    process.kill(
      -processInfo.find(({ type }) => type === 'browser').id,
      'SIGKILL',
    );
    await closed;
  }
  return { start, kill };
}

/** Waits until the page's service worker registration has a worker in that place. */
export async function workerIs(place, { page }) {
  await page.evaluate(async wanted => {
    const deadline = Date.now() + 60_000;
    while (!(await navigator.serviceWorker.getRegistration())?.[wanted]) {
      if (Date.now() > deadline) {
        throw new Error(`No service worker is ${wanted}`);
      }
      await new Promise(resolve => setTimeout(resolve, 50));
    }
  }, place);
}

/** Goes back to the count after a restart. */
export async function openCount(user) {
  await user.tap('Inventories', 'tab');
  await user.tapText('Bodega enero');
}
