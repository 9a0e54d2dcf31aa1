import { once } from 'node:events';
import { createServer } from 'node:http';
import { ean13, stockShop } from '../../tests/support/shopData.js';
import { setUpSync } from '../../tests/support/syncShop.js';
import {
  PASSWORD,
  createTestDevice,
  jpegOf,
  newEmail,
} from '../../tests/support/testPhone.js';
import { setCount } from '../db/count/countWrites.js';
import { createItem, updateItem } from '../db/catalogue/itemWrites.js';
import { undoLastChange } from '../db/count/undo.js';
import { connect } from './connection.js';

const world = setUpSync();
const namesOn = async phone =>
  (await phone.rows('items')).map(item => item.name).sort();

/** A guest with a photo and two counted items, the first of which the shop also has. */
async function guestWithData(device) {
  const guest = await world.phone(device);
  const items = [{ name: 'Shared', barcode: `0${ean13(0)}` }, { name: 'Own' }];
  const { inventoryId, itemIds } = await stockShop(guest.workspace.db, items);
  await guest.write(setCount, inventoryId, itemIds[1], 2000);
  await guest.write(setCount, inventoryId, itemIds[0], 1000);
  const photoLocalPath = await guest.device.writePhoto(jpegOf('own'));
  await guest.write(updateItem, itemIds[1], { photoLocalPath });
  return Object.assign(guest, { inventoryId });
}

describe('a guest', () => {
  test('makes no request and listens for nothing', async () => {
    world.server.interfere = jest.fn();
    const guest = await guestWithData();
    await guest.sync();
    expect(world.server.interfere).not.toHaveBeenCalled();
    expect(guest.device.listeners.reconnect.size).toBe(0);
  });

  test('is not asked anything when the account is new, and brings its settings', async () => {
    const guest = await guestWithData(
      createTestDevice({ currencyCode: 'CLP' }),
    );
    await guest.workspace.settings.update(() => ({ sound: false }));
    const choose = jest.fn();
    await guest.signUp(newEmail(), choose);
    expect(choose).not.toHaveBeenCalled();
    expect([await namesOn(guest), await guest.pending()]).toEqual([
      ['Own', 'Shared'],
      0,
    ]);
    expect(guest.workspace.settings.get()).toMatchObject({
      sound: false,
      money: { currencyCode: 'CLP' },
    });
    expect(guest.device.stored.databases.has('stock-guest.db')).toBe(false);
  });

  test('who merges has matching items joined, with their counts and undo', async () => {
    const { a, email, itemId } = await world.shop();
    const guest = await guestWithData();
    await guest.signIn(email);
    await a.sync();
    expect(await a.rows('items')).toHaveLength(4);
    expect(await a.rows('countLines')).toContainEqual(
      expect.objectContaining({ itemId, quantity: 1000 }),
    );
    expect([...a.device.stored.photos.values()]).toEqual([jpegOf('own')]);
    expect(await guest.write(undoLastChange, guest.inventoryId)).toMatchObject({
      itemId,
    });
  });

  test('who replaces loses nothing until the download is complete', async () => {
    const { a, email } = await world.shop();
    const guest = await guestWithData();
    world.once('reply', '/sync/pull', () => 'drop');
    await expect(guest.signIn(email, async () => 'replace')).rejects.toThrow(
      'serverUnreachable',
    );
    expect([await namesOn(guest), guest.status.account]).toEqual([
      ['Own', 'Shared'],
      null,
    ]);
    await guest.signIn(email, async () => 'replace');
    expect([await namesOn(guest), guest.device.stored.photos.size]).toEqual([
      await namesOn(a),
      0,
    ]);
  });

  test('who cancels is left as before, with no token anywhere', async () => {
    const { a, email } = await world.shop();
    const guest = await guestWithData();
    expect(await guest.signIn(email, async () => null)).toBe(false);
    expect([await namesOn(guest), guest.device.stored.secrets.size]).toEqual([
      ['Own', 'Shared'],
      0,
    ]);
    expect([...guest.device.stored.databases.keys()]).toEqual([
      'stock-guest.db',
    ]);
    expect(
      await world.server.db('sessions').where({ accountId: a.workspace.owner }),
    ).toHaveLength(2);
  });

  test('who starts a second sign-in during the first is asked once', async () => {
    const { email } = await world.shop();
    const guest = await guestWithData();
    const choose = jest.fn(async () => 'merge');
    await Promise.all([1, 2].map(() => guest.signIn(email, choose)));
    expect(choose).toHaveBeenCalledTimes(1);
    expect(await guest.rows('items')).toHaveLength(4);
  });
});

test('a restart resumes the account, and reconnecting syncs', async () => {
  const { a, b, email, count } = await world.shop();
  await a.stop();
  const again = await world.phone(a.device);
  expect(again.status).toMatchObject({
    signedIn: true,
    account: { email },
    lastSyncedAt: a.status.lastSyncedAt,
  });
  await again.sync();
  await count(again, 1000);
  await Promise.all(
    [...a.device.listeners.reconnect].map(listener => listener()),
  );
  await b.sync();
  expect(await b.rows('countLines')).toHaveLength(1);
});

test('signing out offline leaves the data usable, and signing in again sends it', async () => {
  const { a, b, email, count } = await world.shop();
  world.goOffline();
  await a.manager.signOut();
  await count(a, 1000);
  expect(a.status).toMatchObject({
    signedIn: false,
    expired: false,
    account: { email },
  });
  expect([...a.device.stored.secrets.values()].join()).not.toContain('token');
  world.goOnline();
  await a.signIn(email.toUpperCase());
  await b.sync();
  expect(await b.rows('countLines')).toHaveLength(1);
});

test('another account opens other data, and unsent changes wait for their own', async () => {
  const { a, email } = await world.shop();
  await a.write(createItem, { name: 'Unsent' });
  await a.signUp(newEmail());
  expect(await namesOn(a)).toEqual([]);
  await a.signIn(email);
  expect(await namesOn(a)).toContain('Unsent');
});

test('a wrong password changes nothing', async () => {
  const { a, email } = await world.shop();
  const typed = {
    mode: 'signIn',
    email,
    password: `${PASSWORD}!`,
    serverUrl: world.server.url,
  };
  await expect(a.manager.signIn(typed)).rejects.toThrow('wrongCredentials');
  expect(a.status.signedIn).toBe(true);
});

test('a Wi-Fi sign-in page is never taken for an acknowledgement', async () => {
  const portal = createServer((request, response) =>
    response.end('<html>'),
  ).listen(0, '127.0.0.1');
  await once(portal, 'listening');
  const server = connect({
    serverUrl: `http://127.0.0.1:${portal.address().port}`,
  });
  for (const call of [
    server.push,
    server.pull,
    server.signIn,
    server.deleteAccount,
  ]) {
    await expect(call({})).rejects.toThrow('notOurServer');
  }
  portal.close();
});

test.each([
  ['broken off', response => response.destroy()],
  ['ended early by a proxy', response => response.end()],
])('a reply that is %s does not blame the address', async (_, cut) => {
  const proxy = createServer((request, response) => {
    response.setHeader('content-type', 'application/json');
    response.write('{"items":[', () => cut(response));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  const server = connect({
    serverUrl: `http://127.0.0.1:${proxy.address().port}`,
  });
  await expect(server.pull({}).finally(() => proxy.close())).rejects.toThrow(
    'replyCutShort',
  );
});
