import { setCount } from '../../src/db/count/countWrites.js';
import { shopItems, stockShop } from './shopData.js';
import { createTestDevice, newEmail, startPhone } from './testPhone.js';
import { startTestServer } from './testServer.js';

/** A server for one test file. Returns it with ways to start phones, which stop after each test. */
export function setUpSync() {
  const phones = [];
  const world = {
    server: null,
    async phone(device = createTestDevice()) {
      phones.push(await startPhone(world.server.url, device));
      return phones.at(-1);
    },
    /** Two synced phones on a new account, with three items and an empty inventory. */
    async shop(secondDevice) {
      const [a, b] = [await world.phone(), await world.phone(secondDevice)];
      const email = newEmail();
      const { inventoryId, itemIds } = await stockShop(
        a.workspace.db,
        shopItems(3),
      );
      await a.signUp(email);
      await b.signIn(email);
      const count = (phone, quantity) =>
        phone.write(setCount, inventoryId, itemIds[0], quantity);
      return { a, b, email, inventoryId, itemId: itemIds[0], itemIds, count };
    },
    /** Runs `work` at one stage of the next call to a path. It can return 'drop'. */
    once(stage, path, work) {
      world.server.interfere = (now, { url }) => {
        if (now !== stage || !url.startsWith(path)) {
          return null;
        }
        world.server.interfere = null;
        return work();
      };
    },
    /** Backs up a phone's account on the server. Returns the function that restores it. */
    async backUp(phone) {
      const { db } = world.server;
      const tables = ['records', 'syncRanges', 'photos'];
      const own = table =>
        db(table).where({ accountId: phone.workspace.owner });
      const backup = await Promise.all(tables.map(own));
      return async () => {
        for (const [index, table] of tables.entries()) {
          await own(table).delete();
          await db.batchInsert(table, backup[index]);
        }
      };
    },
    goOffline() {
      world.server.interfere = () => 'drop';
    },
    goOnline() {
      world.server.interfere = null;
    },
  };
  beforeAll(async () => {
    world.server = await startTestServer();
  });
  afterEach(async () => {
    world.goOnline();
    await Promise.all(phones.splice(0).map(phone => phone.stop()));
  });
  afterAll(() => world.server.stop());
  return world;
}

/** Lets the clock move on, so that the next edit is the later one. */
export const aMomentLater = () =>
  new Promise(resolve => setTimeout(resolve, 5));

export async function syncInTurn(...phones) {
  for (const phone of phones) {
    await phone.sync();
  }
}
