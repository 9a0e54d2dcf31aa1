import { execSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { chromium } from 'playwright-core';
import { startServerProcess } from '../../support/serverProcess.js';
import { writeFilm } from './film.js';

const CHROMIUM =
  process.env.CHROMIUM ??
  execSync('command -v chromium', { encoding: 'utf8' }).trim();

function asUser(page) {
  const shown = locator => locator.filter({ visible: true }).last();
  const role = (kind, name) =>
    shown(page.getByRole(kind, { name, exact: true }));
  const field = label =>
    shown(
      page
        .getByLabel(label, { exact: true })
        .and(page.locator('input, textarea')),
    );
  return {
    page,
    role,
    field,
    tap: (name, kind = 'button') => role(kind, name).click(),
    tapText: text => shown(page.getByText(text, { exact: true })).click(),
    type: (label, text) => field(label).fill(text),
    sees: text => shown(page.getByText(text)).waitFor(),
    seesFigure: name => role('group', name).waitFor(),
    async pickFile(button, file) {
      const chooser = page.waitForEvent('filechooser');
      await role('button', button).click();
      await (await chooser).setFiles(file);
    },
    /** With SCREENSHOTS set to a folder, saves the screen there. */
    async picture(name) {
      if (process.env.SCREENSHOTS) {
        await page.waitForTimeout(300);
        await page.screenshot({
          path: `${process.env.SCREENSHOTS}/${name}.png`,
        });
      }
    },
  };
}

/** Starts the real server and Chromium for one test. `film` is what the camera sees, on a loop. */
export async function openShop(
  test,
  { film = [{ ms: 100 }], cameraAllowed = true } = {},
) {
  const folder = mkdtempSync(`${tmpdir()}/stock-count-`);
  writeFilm(`${folder}/film.y4m`, film);
  const { url, stop } = await startServerProcess({ web: true });
  const browser = await chromium.launch({
    executablePath: CHROMIUM,
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${folder}/film.y4m`,
      cameraAllowed
        ? '--use-fake-ui-for-media-stream'
        : '--use-fake-ui-for-media-stream=deny',
    ],
  });
  test.after(async () => {
    await browser.close();
    await stop();
    rmSync(folder, { recursive: true });
  });

  /** One browser context is one device. Its network is off once the app has loaded. */
  async function newDevice({ online = false } = {}) {
    const context = await browser.newContext({
      viewport: { width: 360, height: 700 },
      locale: 'en-US',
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
    await user.sees('Your catalogue is empty');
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
