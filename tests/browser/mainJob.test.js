// The job that the app is for, in a hurry. LibreOffice must be on the path as `soffice`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { test } from 'node:test';
import Papa from 'papaparse';
import { seededRandom, shopItems } from '../support/shopData.js';
import { openShop } from './support/shop.js';
import { importFile, startCount, switchOnContinuous } from './support/steps.js';
import { typeAsScanner, typeByHand } from './support/wedge.js';

const UTF8_CSV = 'Text - txt - csv (StarCalc):44,34,76';
const items = shopItems(3000);

const libreOffice = (folder, ...args) =>
  execFileSync(
    'soffice',
    [`-env:UserInstallation=file://${folder}/profile`, '--headless', ...args],
    { cwd: folder, stdio: 'pipe' },
  );

test('a LibreOffice catalogue is counted offline, and LibreOffice reads back what was scanned', async context => {
  const folder = mkdtempSync(`${tmpdir()}/stock-count-job-`);
  context.after(() => rmSync(folder, { recursive: true }));
  writeFileSync(`${folder}/items.csv`, Papa.unparse(items));
  libreOffice(
    folder,
    `--infilter=${UTF8_CSV}`,
    '--convert-to',
    'xlsx',
    'items.csv',
  );

  const expected = {};
  const found = (item, units = 1) => {
    expected[item.barcode] = (expected[item.barcode] ?? 0) + units;
    return item;
  };
  const film = items
    .slice(0, 5)
    .map(item => ({ code: found(item).barcode, ms: 1500 }));
  const shop = await openShop(context, {
    film: [{ ms: 3000 }, ...film, { ms: 15000 }],
  });
  const user = await shop.newDevice();
  await importFile(user, 'items.xlsx', readFileSync(`${folder}/items.xlsx`));
  await user.tap('Done');
  await startCount(user);

  // Each number is saved by the next scan, and the last by Enter.
  for (const units of [24, 5, 130, 7]) {
    await typeAsScanner(user.page, [found(items[units], units).barcode]);
    await typeByHand(user.page, String(units));
  }
  await typeByHand(user.page, '\n');

  await switchOnContinuous(user);
  await user.tap('Scan');
  await user.sees('9 products · 171 units');
  await user.tap('Back');

  const random = seededRandom(11);
  const codes = Array.from({ length: 300 }, (_, i) => {
    const item = found(items[Math.floor(random() ** 3 * items.length)]);
    return i % 4 ? item.barcode : item.sku;
  });
  await typeAsScanner(user.page, codes);
  await user.tap('Export');
  await user.role('button', 'Generate').waitFor({ timeout: 240_000 });
  const download = user.page.waitForEvent('download');
  await user.tap('Generate');
  await (await download).saveAs(`${folder}/count.xlsx`);

  libreOffice(folder, '--convert-to', `csv:${UTF8_CSV}`, 'count.xlsx');
  const { data } = Papa.parse(readFileSync(`${folder}/count.csv`, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  assert.deepEqual(
    data.map(row => [row.Barcode, row.Item, Number(row.Quantity)]).sort(),
    items
      .filter(item => expected[item.barcode])
      .map(item => [item.barcode, item.name, expected[item.barcode]]),
  );
});
