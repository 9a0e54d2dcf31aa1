import { readFileSync } from 'node:fs';
import { readWorkbook } from '../../support/readWorkbook.js';

export const HAMMER = '7801234567894';
const CATALOGUE = `name,price,barcode,sku
Martillo 16oz,8990,${HAMMER},FER-0012
Brocha 2 pulgadas,2190,036000291452,PIN-0031`;

export async function importFile(user, name, buffer) {
  await user.tap('Import a file');
  await user.pickFile('Choose a file', {
    name,
    mimeType: 'application/octet-stream',
    buffer,
  });
  await user.sees('First rows');
  await user.picture('import');
  await user.tap('Import');
  await user.sees('Import finished');
}

export async function stockCatalogue(user) {
  await importFile(user, 'items.csv', Buffer.from(CATALOGUE));
  await user.tap('Done');
  await user.sees('Martillo 16oz');
  await user.picture('catalogue');
}

export async function startCount(user) {
  await user.tap('Inventories', 'tab');
  await user.tap('New inventory');
  await user.type('Name', 'Bodega enero');
  await user.tap('Start counting');
  await user.sees('Nothing counted yet');
}

export async function switchOnContinuous(user) {
  await user.tap('More');
  await user.tap('Continuous: each scan adds 1', 'switch');
  await user.tap('Close');
}

export async function setQuantity(user, name, quantity) {
  await user.type('Search', name.slice(0, 4));
  await user.tapText(name);
  await user.type('Quantity', quantity);
  await user.picture('sheet');
  await user.tap(`Set to ${quantity}`);
  await user.field('Quantity').waitFor({ state: 'hidden' });
}

/** Taps Generate and reads the download's first sheet with a reader other than SheetJS. */
export async function generate(user) {
  const download = user.page.waitForEvent('download');
  await user.tap('Generate');
  const [sheet] = await readWorkbook(
    readFileSync(await (await download).path()),
  );
  return sheet.rows;
}
