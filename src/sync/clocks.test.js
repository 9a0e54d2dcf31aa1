import { shopItems, stockShop } from '../../tests/support/shopData.js';
import { setUpSync, syncInTurn } from '../../tests/support/syncShop.js';
import { createTestDevice, newEmail } from '../../tests/support/testPhone.js';
import { getItem } from '../db/catalogue/itemReads.js';
import { updateItem } from '../db/catalogue/itemWrites.js';
import { setCount } from '../db/count/countWrites.js';
import { getInventory } from '../db/inventories/inventoryReads.js';
import { createInventory } from '../db/inventories/inventoryWrites.js';
import { editMoney } from '../db/storage/settings.js';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const YEAR = 365 * 24 * HOUR;

const world = setUpSync();

// True time, for the phones and the server alike, can be moved on.
let skipped = 0;
const { now: trueNow } = Date;
const uptime = performance;
Date.now = () => trueNow() + skipped;
global.performance = { now: () => uptime.now() + skipped };
const minutesPass = () => (skipped += 5 * MINUTE);

function deviceWithClock(error) {
  const clock = { error };
  return Object.assign(
    createTestDevice({ now: () => Date.now() + clock.error }),
    { clock },
  );
}

async function edit(phone, { inventoryId, itemIds: [itemId] }, value) {
  minutesPass();
  await phone.write(updateItem, itemId, { price: value });
  await phone.write(setCount, inventoryId, itemId, value);
  const { settings, db } = phone.workspace;
  await settings.update(editMoney({ decimals: value }, db.clock));
  minutesPass();
}

async function expectValue(phone, { inventoryId, itemIds: [itemId] }, value) {
  expect([
    (await phone.read(getItem, itemId)).price,
    (await phone.read(getInventory, inventoryId)).units,
    phone.workspace.settings.get().money.decimals,
  ]).toEqual([value, value, value]);
  const bodies = await world.server.db('records').pluck('body');
  const times = bodies
    .join()
    .match(/\d{15}(?=\.)/g)
    .map(Number);
  expect(Math.max(...times)).toBeLessThanOrEqual(Date.now());
}

async function restartOffline(phone) {
  await phone.stop();
  world.goOffline();
  const restarted = await world.phone(phone.device);
  await restarted.sync();
  world.goOnline();
  return restarted;
}

describe.each([
  ['an hour ahead', HOUR],
  ['a year ahead', YEAR],
  ['a year behind', -YEAR],
])('with a clock %s, the later edit wins', (_, error) => {
  describe.each([
    ['that phone’s', 2],
    ['the other phone’s', 1],
  ])('when it is %s', (__, own) => {
    /** Makes the two edits in order: the later one writes 2. */
    async function race(shop, ownEdit) {
      if (own === 2) {
        await edit(shop.a, shop, 1);
      }
      const b = await ownEdit();
      if (own === 1) {
        await edit(shop.a, shop, 2);
      }
      await syncInTurn(shop.a, b, shop.a);
      await expectValue(shop.a, shop, 2);
      await expectValue(b, shop, 2);
    }

    test.each(['stays wrong', 'is corrected', 'is corrected between launches'])(
      'and the clock goes wrong offline, then %s',
      async then => {
        const shop = await world.shop(deviceWithClock(0));
        const { clock } = shop.b.device;
        await race(shop, async () => {
          clock.error = error;
          await edit(shop.b, shop, own);
          clock.error = then === 'stays wrong' ? error : 0;
          return then.endsWith('launches') ? restartOffline(shop.b) : shop.b;
        });
      },
    );

    test.each(['while running', 'between launches'])(
      'and the clock is corrected %s, after its error was learnt',
      async when => {
        const shop = await world.shop(deviceWithClock(error));
        await race(shop, async () => {
          shop.b.device.clock.error = 0;
          const b =
            when === 'while running' ? shop.b : await restartOffline(shop.b);
          await edit(b, shop, own);
          return b;
        });
      },
    );
  });

  test('after a guest who used that clock signs up', async () => {
    const a = await world.phone(deviceWithClock(error));
    const shop = await stockShop(a.workspace.db, shopItems(1), { counted: 1 });
    a.device.clock.error = 0;
    const [b, email] = [await world.phone(), newEmail()];
    await a.signUp(email);
    await b.signIn(email);
    await edit(a, shop, 0);
    await edit(a, shop, 1);
    await edit(b, shop, 2);
    await syncInTurn(b, a);
    await expectValue(a, shop, 2);
  });
});

test('dates follow a corrected clock at once, with no server to ask', async () => {
  const guest = await world.phone(deviceWithClock(YEAR));
  guest.device.clock.error = 0;
  const before = Date.now();
  const id = await guest.write(createInventory, { name: 'Sala' });
  const { createdAt } = await guest.read(getInventory, id);
  expect(createdAt).toBeGreaterThanOrEqual(before);
  expect(createdAt).toBeLessThanOrEqual(Date.now());
});
