import { killAtEachWrite } from '../../tests/support/killedPhone.js';
import { stockShop } from '../../tests/support/shopData.js';
import { setUpSync } from '../../tests/support/syncShop.js';
import { jpegOf, newEmail } from '../../tests/support/testPhone.js';
import { setCount } from '../db/count/countWrites.js';

jest.setTimeout(120_000);
const world = setUpSync();

/** A guest who has counted one item, which has a photo. */
async function guestScene(email = newEmail()) {
  const phone = await world.phone();
  const photoLocalPath = await phone.device.writePhoto(jpegOf('tea'));
  const { inventoryId, itemIds } = await stockShop(phone.workspace.db, [
    { name: 'Tea', photoLocalPath },
  ]);
  await phone.write(setCount, inventoryId, itemIds[0], 2000);
  return { phone, email };
}

async function accountScene() {
  const scene = await guestScene();
  await scene.phone.signUp(scene.email);
  return scene;
}

/** Everything that is on the phone, in whichever workspace. */
const leftOn = async ({ rows, status, device: { stored } }) => ({
  items: (await rows('items')).map(item =>
    stored.photos.get(item.photoLocalPath),
  ),
  counts: (await rows('countLines')).map(line => line.quantity),
  files: [stored.databases.size, stored.photos.size],
  others: status.others,
});
const WHOLE = {
  items: [jpegOf('tea')],
  counts: [2000],
  files: [1, 1],
  others: [],
};
const NOTHING = { items: [], counts: [], files: [1, 0], others: [] };

describe('a phone killed at any write', () => {
  test('of a merge loses and doubles nothing', () =>
    killAtEachWrite(world, {
      async prepare() {
        const [owner, scene] = [await world.phone(), await guestScene()];
        await stockShop(owner.workspace.db, [{ name: 'Tea' }]);
        await owner.signUp(scene.email);
        return scene;
      },
      act: (phone, { email }) => phone.signIn(email),
      async check(phone, { email }) {
        await phone.signIn(email);
        expect([await leftOn(phone), await phone.pending()]).toEqual([
          WHOLE,
          0,
        ]);
      },
    }));

  test('of moving to a new account with the same e-mail loses nothing', () =>
    killAtEachWrite(world, {
      async prepare() {
        const scene = await accountScene();
        await world.server
          .db('accounts')
          .where({ email: scene.email })
          .delete();
        return scene;
      },
      act: (phone, { email }) => phone.signUp(email),
      async check(phone, { email }) {
        await phone.signIn(email);
        expect([await leftOn(phone), await phone.pending()]).toEqual([
          WHOLE,
          0,
        ]);
      },
    }));

  test('of becoming a guest loses nothing', () =>
    killAtEachWrite(world, {
      prepare: accountScene,
      act: ({ manager }) => manager.signOut().then(manager.keepAsGuest),
      check: async phone => expect(await leftOn(phone)).toEqual(WHOLE),
    }));

  test('of a deletion ends as the server does', () =>
    killAtEachWrite(world, {
      prepare: accountScene,
      act: phone => phone.manager.deleteAccount(),
      async check(phone, { email }) {
        await phone.sync();
        const kept = await world.server.db('accounts').where({ email }).first();
        expect(await leftOn(phone)).toEqual(kept ? WHOLE : NOTHING);
      },
    }));
});
