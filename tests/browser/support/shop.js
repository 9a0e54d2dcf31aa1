import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { chromium } from 'playwright-core';
import { startServerProcess } from '../../support/serverProcess.js';
import { asUser } from './asUser.js';
import { writeFilm } from './film.js';
import { launchOptions } from './launchOptions.js';
import { workerIs } from './ownPhone.js';

/** Starts the real server and Chromium for one test. `film` is what the camera sees, on a loop. */
export async function openShop(
  test,
  {
    film = [{ ms: 100 }],
    cameraAllowed = true,
    startServer = startServerProcess,
  } = {},
) {
  const folder = mkdtempSync(`${tmpdir()}/stock-count-`);
  writeFilm(`${folder}/film.y4m`, film);
  const { url, stop } = await startServer({ web: true });
  const browser = await chromium.launch(
    launchOptions(`${folder}/film.y4m`, cameraAllowed),
  );
  test.after(async () => {
    await browser.close();
    await stop();
    rmSync(folder, { recursive: true });
  });

  /** One browser context, made with `options`, is one device. It is offline once the app has loaded. */
  async function newDevice({ online = false, ...options } = {}) {
    const context = await browser.newContext({
      viewport: { width: 360, height: 640 },
      locale: 'en-US',
      ...options,
    });
    context.setDefaultTimeout(Number(process.env.WAIT_MS ?? 30000));
    const page = await context.newPage();
    page.on('pageerror', error => test.diagnostic(error.stack));
    await page.goto(url, { waitUntil: 'networkidle' });
    const user = {
      ...asUser(page),
      setOnline: on => context.setOffline(!on),
      requests: [],
    };
    await page.getByRole('tablist').waitFor();
    await workerIs('active', user);
    await user.setOnline(online);
    page.on(
      'request',
      request =>
        request.url().startsWith('http') && user.requests.push(request.url()),
    );
    return user;
  }
  return { newDevice };
}
