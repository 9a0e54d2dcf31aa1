import { shopItems, stockShop } from '../../tests/support/shopData.js';
import { setUpSync } from '../../tests/support/syncShop.js';
import { createTestDevice } from '../../tests/support/testPhone.js';
import { PAGE_ROWS } from '../rules/records/protocol.js';

const world = setUpSync();
const FIRST_ITEMS = 3;
const NEW_ITEMS = 4 * PAGE_ROWS;

/** A shop whose second phone has several pages to download. */
async function shopAhead(secondDevice) {
  const shop = await world.shop(secondDevice);
  await stockShop(shop.a.workspace.db, shopItems(NEW_ITEMS));
  await shop.a.sync();
  return shop;
}

const countItems = async tx =>
  (await tx.all('SELECT count(*) AS items FROM items'))[0].items;

test('a scan during a long download waits for one page at most', async () => {
  const device = createTestDevice();
  const { openDriver } = device;
  let onItemsSaved = null;
  device.openDriver = async name => {
    const driver = await openDriver(name);
    const run = async (sql, params) => {
      await driver.run(sql, params);
      if (sql.includes('INTO items')) {
        onItemsSaved?.();
      }
    };
    return { ...driver, run };
  };
  const { b } = await shopAhead(device);
  let itemsAtScan;
  onItemsSaved = () => (itemsAtScan ??= b.write(countItems));
  await b.sync();
  expect(await itemsAtScan).toBeLessThanOrEqual(FIRST_ITEMS + PAGE_ROWS);
  expect(await b.read(countItems)).toBe(FIRST_ITEMS + NEW_ITEMS);
});

test('a download that is cut keeps its pages and resumes', async () => {
  const { b } = await shopAhead();
  let pulls = 0;
  world.server.interfere = stage =>
    stage === 'request' && ++pulls === 4 ? 'drop' : null;
  await b.sync();
  expect(b.status.error.code).toBe('serverUnreachable');
  expect(await b.read(countItems)).toBeGreaterThan(FIRST_ITEMS + PAGE_ROWS);
  await b.sync();
  expect(await b.read(countItems)).toBe(FIRST_ITEMS + NEW_ITEMS);
});
