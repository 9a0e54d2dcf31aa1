import {
  aMomentLater,
  setUpSync,
  syncInTurn,
} from '../../tests/support/syncShop.js';
import {
  PASSWORD,
  createTestDevice,
  jpegOf,
  newEmail,
} from '../../tests/support/testPhone.js';
import {
  createItem,
  deleteItem,
  updateItem,
} from '../db/catalogue/itemWrites.js';
import { setCount } from '../db/count/countWrites.js';
import { undoLastChange } from '../db/count/undo.js';
import { getRecord } from '../db/storage/tables.js';

const world = setUpSync();

const itemsOn = async phone =>
  (await phone.rows('items')).filter(item => item.deletedAt === null).length;
/** Each line's quantity, then those in conflict with it. */
const countsOn = async phone =>
  (await phone.rows('countLines'))
    .map(line =>
      [line, ...JSON.parse(line.otherCounts ?? '[]')].map(
        count => count.quantity,
      ),
    )
    .sort();
const filesOn = phone => [...phone.device.stored.photos.values()];

/** A shop whose two phones have synced a photo, and a count of 5. */
async function shopWithPhoto(secondDevice) {
  const shop = await world.shop(secondDevice);
  const { a, b, itemId, count } = shop;
  await a.write(updateItem, itemId, {
    photoLocalPath: await a.device.writePhoto(jpegOf('one')),
  });
  await count(a, 5000);
  await syncInTurn(a, b);
  return shop;
}

/** Two phones' clocks agree only to within a call to the server. */
async function untilLater(phone, other) {
  const time = other.workspace.db.clock.now();
  while (phone.workspace.db.clock.now() <= time || Date.now() <= time) {
    await aMomentLater();
  }
}

function expectNoTraceOf(accountId, phone) {
  const { values, secrets, photos, databases } = phone.device.stored;
  expect([secrets.size, photos.size, phone.status.account]).toEqual([
    0,
    0,
    null,
  ]);
  expect([...values, ...databases.keys()].join()).not.toContain(accountId);
}

describe('deleting the account', () => {
  test('wipes the server and this phone, and tells the other, whose data stays usable', async () => {
    const { a, b, email, count } = await shopWithPhoto();
    const accountId = a.workspace.owner;
    await a.manager.deleteAccount();
    expectNoTraceOf(accountId, a);
    for (const table of ['sessions', 'records', 'syncRanges', 'photos']) {
      expect(await world.server.db(table).where({ accountId })).toEqual([]);
    }
    await expect(a.signIn(email)).rejects.toThrow('wrongCredentials');
    await b.sync();
    expect(b.status).toMatchObject({
      signedIn: false,
      gone: true,
      expired: false,
      syncing: false,
    });
    await count(b, 1000);
    await b.manager.eraseFromPhone();
    expectNoTraceOf(accountId, b);
  });

  test('offline changes nothing, even if another phone deletes it later', async () => {
    const { a, b } = await world.shop();
    world.goOffline();
    await expect(a.manager.deleteAccount()).rejects.toThrow(
      'serverUnreachable',
    );
    await a.sync();
    world.goOnline();
    await b.manager.deleteAccount();
    await a.sync();
    expect([a.status.gone, await itemsOn(a)]).toEqual([true, 3]);
  });

  test('finishes when only its reply is lost', async () => {
    const { a } = await world.shop();
    world.server.interfere = (stage, { method }) =>
      stage === 'reply' && method === 'DELETE' && 'drop';
    await a.manager.deleteAccount();
    expect(a.status).toMatchObject({ account: null, deleted: true });
  });

  test.each([
    ['reply', { account: null, deleted: true }, 0],
    ['request', { signedIn: true, deletionSent: false }, 3],
  ])(
    'ends at the next sync when the signal goes with its %s',
    async (lost, status, items) => {
      const { a } = await world.shop();
      let isOffline = false;
      world.server.interfere = (stage, { method }) =>
        (isOffline ||= stage === lost && method === 'DELETE') && 'drop';
      await expect(a.manager.deleteAccount()).rejects.toThrow(
        'deleteUnconfirmed',
      );
      await a.sync();
      expect([a.status.deletionSent, await itemsOn(a)]).toEqual([true, 3]);
      world.goOnline();
      await a.sync();
      expect([a.status, await itemsOn(a)]).toMatchObject([status, items]);
    },
  );
});

test('signing out syncs first, and asks only if changes are left', async () => {
  const { a, b, email, count } = await world.shop();
  const refuse = jest.fn(() => false);
  await count(a, 1000);
  world.goOffline();
  await a.manager.signOut(refuse);
  expect([refuse.mock.calls, a.status.signedIn]).toEqual([[[1]], true]);
  world.goOnline();
  await a.manager.signOut(refuse);
  await b.sync();
  expect([a.status.signedIn, await countsOn(b)]).toEqual([false, [[1000]]]);

  await b.manager.deleteAccount();
  await expect(a.signIn(email)).rejects.toThrow('signInToGone');
  expect(a.status.gone).toBe(true);
});

test('a changed password signs the other phone out, as expired', async () => {
  const { a, b } = await world.shop();
  await a.manager.changePassword({
    password: PASSWORD,
    newPassword: 'a new secret',
  });
  await syncInTurn(a, b);
  expect([a.status, b.status]).toMatchObject([
    { signedIn: true, error: null },
    { signedIn: false, expired: true, gone: false },
  ]);
});

test('two orphans bring their data to a new account with the same e-mail, doubling nothing', async () => {
  const { a, b, email, inventoryId, itemIds } = await shopWithPhoto();
  await world.server.db('accounts').where({ email }).delete();
  await syncInTurn(a, b);
  await a.write(setCount, inventoryId, itemIds[1], 7000);
  await aMomentLater();
  await b.write(setCount, inventoryId, itemIds[1], 8000);
  const choose = jest.fn(async () => 'merge');
  await a.signUp(email, choose);
  await b.signIn(email, choose);
  expect(choose.mock.calls.flat()).toMatchObject([
    { fromAccount: true, joined: 0, account: { items: 0 } },
    { fromAccount: true, joined: 3, account: { items: 3 } },
  ]);
  const fresh = await world.phone();
  await fresh.signIn(email);
  await a.sync();
  for (const phone of [a, b, fresh]) {
    expect([
      await itemsOn(phone),
      await countsOn(phone),
      filesOn(phone),
      phone.status.others,
    ]).toEqual([3, [[5000], [8000, 7000]], [jpegOf('one')], []]);
  }
});

describe('a phone used without its account', () => {
  async function leave({ manager }) {
    await manager.signOut();
    await manager.keepAsGuest();
  }

  test('keeps its photos and its Undo', async () => {
    const { a, inventoryId } = await shopWithPhoto();
    await leave(a);
    expect([a.status.account, await countsOn(a), filesOn(a)]).toEqual([
      null,
      [[5000]],
      [jpegOf('one')],
    ]);
    await a.write(undoLastChange, inventoryId);
    expect(await countsOn(a)).toEqual([[0]]);
  });

  test('merges back as a sync would, whatever its clock says, and deletes nothing', async () => {
    const yearAhead = createTestDevice({
      now: () => Date.now() + 365 * 86_400_000,
    });
    const { a, b, email, itemIds, count } = await shopWithPhoto(yearAhead);
    await leave(b);
    await count(b, 6000);
    await b.write(updateItem, itemIds[0], { name: 'By the guest', price: 1 });
    await b.write(deleteItem, itemIds[1]);
    await untilLater(a, b);
    await a.write(updateItem, itemIds[0], { price: 2 });
    await a.write(deleteItem, itemIds[2]);
    await a.sync();
    await b.signIn(email);
    await a.sync();
    expect(await a.read(getRecord, 'items', itemIds[0])).toMatchObject({
      name: 'By the guest',
      price: 2,
    });
    for (const phone of [a, b]) {
      expect([
        await itemsOn(phone),
        await countsOn(phone),
        filesOn(phone),
        await phone.log(),
      ]).toEqual([3, [[6000]], [jpegOf('one')], []]);
    }
  });
});

test('data that another account hid can be opened again with no server', async () => {
  const { a, email } = await world.shop();
  const { owner } = a.workspace;
  await a.signUp(newEmail());
  await a.write(createItem, { name: 'Of the second' });
  world.goOffline();
  await a.manager.signOut();
  await a.manager.keepAsGuest();
  expect(a.status.others).toMatchObject([{ userId: owner, email }]);

  await a.manager.openSetAside(owner);
  expect([await itemsOn(a), a.status.others]).toEqual([
    3,
    [{ userId: 'guest' }],
  ]);
  await expect(a.manager.keepAsGuest()).rejects.toThrow('guestHasData');
  await a.manager.eraseFromPhone();
  expect([await itemsOn(a), a.status.others]).toEqual([1, []]);
});
