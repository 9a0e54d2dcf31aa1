// A shop updates its phones and its server one at a time. Here 1.0.0's real code meets today's.
import { startReleasedServer, unpackRelease } from '../support/release.js';
import { seededRandom } from '../support/shopData.js';
import { jpegOf, newEmail, startPhone } from '../support/testPhone.js';
import {
  createPostgresDatabase,
  startTestServer,
} from '../support/testServer.js';
import {
  listItemCodes,
  saveItemCodes,
} from '../../src/db/catalogue/itemCodes.js';
import * as itemWrites from '../../src/db/catalogue/itemWrites.js';
import * as countWrites from '../../src/db/count/countWrites.js';
import * as inventoryWrites from '../../src/db/inventories/inventoryWrites.js';
import { getRecord } from '../../src/db/storage/tables.js';
import { errorText } from '../../src/i18n/index.js';

const release = unpackRelease();
const released = path => require(`${release.root}/${path}`);

const OLD = {
  ...released('tests/support/testPhone.js'),
  ...released('src/db/itemWrites.js'),
  ...released('src/db/countWrites.js'),
  ...released('src/db/inventoryWrites.js'),
};
const NEW = { startPhone, ...itemWrites, ...countWrites, ...inventoryWrites };
const CASE = { code: '17805550001114', packSize: 12 };

let server, phones, email, itemId, inventoryId, baselineId;

beforeEach(() => {
  phones = [];
  email = newEmail();
});
afterEach(async () => {
  await Promise.all(phones.map(phone => phone.stop()));
  await server.stop();
});
afterAll(release.remove);

/** `phone.does(name, ...args)` makes a write with the code of that phone's own release. */
async function launch(app, device) {
  const phone = await app.startPhone(server.url, device);
  phone.does = (name, ...args) => phone.write(app[name], ...args);
  phones.push(phone);
  return phone;
}

async function join(app) {
  const phone = await launch(app);
  await phone.signIn(email);
  return phone;
}

/** The first phone makes the account, one item and two inventories. The others sign in. */
async function openShop(firstApp, ...otherApps) {
  const first = await launch(firstApp);
  itemId = await first.does('createItem', { name: 'Martillo', price: 899000 });
  baselineId = await first.does('createInventory', { name: 'Cierre' });
  inventoryId = await first.does('createInventory', { name: 'Bodega' });
  await first.signUp(email);
  return [first, ...(await Promise.all(otherApps.map(join)))];
}

async function restartInNewApp(phone) {
  await phone.stop();
  phones.splice(phones.indexOf(phone), 1);
  return launch(NEW, phone.device);
}

async function syncAll() {
  for (const phone of [...phones, ...phones]) {
    await phone.sync();
  }
}

const count = (phone, quantity) =>
  phone.does('setCount', inventoryId, itemId, quantity);

/** The line's quantity and those in conflict with it, smallest first. */
async function countsOn(phone) {
  const [{ quantity, otherCounts }] = await phone.rows('countLines');
  const others = JSON.parse(otherCounts ?? '[]').map(other => other.quantity);
  return [quantity, ...others].sort((a, b) => a - b);
}

/** What both releases know of a shop. */
async function basicsOn(phone) {
  const select = (columns, table) =>
    phone.read(tx =>
      tx.all(`SELECT ${columns}, deletedAt FROM ${table} ORDER BY id`),
    );
  return {
    items: await select('name, price, barcode, sku, notes', 'items'),
    inventories: await select('name, location, status', 'inventories'),
    lines: await select('quantity, unitPriceSnapshot', 'countLines'),
    photos: [...phone.device.stored.photos.values()],
    money: phone.workspace.settings.get().money,
  };
}

async function addNovelties(phone) {
  await count(phone, 3000);
  await phone.write(saveItemCodes, [{ itemId, ...CASE }]);
  await phone.does('updateInventory', inventoryId, { baselineId });
  await phone.does('closeInventory', inventoryId);
}

async function editSameRecords(phone) {
  await phone.does('updateItem', itemId, { sku: 'FER-0012' });
  await phone.does('updateInventory', inventoryId, { location: 'Sur' });
}

async function expectEverything(phone) {
  expect(await phone.read(listItemCodes, itemId)).toEqual([CASE]);
  expect(await phone.rows('items')).toMatchObject([{ sku: 'FER-0012' }]);
  expect(await phone.read(getRecord, 'inventories', inventoryId)).toMatchObject(
    {
      location: 'Sur',
      baselineId,
      closedTotals: { units: 3000 },
    },
  );
  expect([phone.status.error, await phone.pending()]).toEqual([null, 0]);
}

async function expectOrdinaryWorkToSync(writer, reader) {
  const photoLocalPath = await writer.device.writePhoto(jpegOf('hammer'));
  await writer.does('updateItem', itemId, { photoLocalPath, notes: 'a\nb' });
  await count(writer, 7000);
  await syncAll();
  await reader.does('addToCount', inventoryId, itemId, 1000);
  await syncAll();

  expect(await basicsOn(reader)).toEqual(await basicsOn(writer));
  expect(await basicsOn(reader)).toMatchObject({
    items: [{ notes: 'a\nb' }],
    photos: [jpegOf('hammer')],
  });
  for (const phone of phones) {
    expect(await countsOn(phone)).toEqual([8000]);
    expect([
      phone.status.error,
      await phone.pending(),
      await phone.log(),
    ]).toEqual([null, 0, []]);
  }
}

describe('1.0.0’s app against today’s server', () => {
  beforeEach(async () => {
    server = await startTestServer();
  });

  test('signs up, syncs items, photos and counts, and deletes its account', async () => {
    const [old, current] = await openShop(OLD, NEW);
    await expectOrdinaryWorkToSync(old, current);
    await old.manager.deleteAccount();
    await expect(join(NEW)).rejects.toThrow('wrongCredentials');
  });

  test('blanks no field that it does not know, and gets them all once updated', async () => {
    const [current, old] = await openShop(NEW, OLD);
    await addNovelties(current);
    await syncAll();
    await editSameRecords(old);
    await syncAll();
    await expectEverything(current);

    await old.does('updateInventory', inventoryId, { name: 'Not sent yet' });
    const updated = await restartInNewApp(old);
    await syncAll();
    await expectEverything(updated);
    await expectEverything(await join(NEW));
  });

  test.each([
    ['first', [OLD, NEW]],
    ['last', [NEW, OLD]],
    ['beside another old app', [OLD, OLD, NEW]],
  ])('loses no count when it counts the same line %s', async (_, apps) => {
    const shop = await openShop(...apps);
    const current = shop[apps.indexOf(NEW)];
    await count(shop[0], 5000);
    await count(shop[1], 7000);
    await syncAll();
    expect(await countsOn(current)).toEqual([5000, 7000]);
    expect(await shop[apps.indexOf(OLD)].log()).toMatchObject([
      { kind: 'lostQuantity' },
    ]);

    await current.does('settleLine', inventoryId, itemId, 12000);
    await syncAll();
    await restartInNewApp(shop[apps.indexOf(OLD)]);
    await syncAll();
    for (const phone of phones) {
      expect(await countsOn(phone)).toEqual([12000]);
    }
  });

  test('does not double an open conflict when it is updated', async () => {
    const [old, current] = await openShop(OLD, NEW);
    await count(old, 5000);
    await count(current, 7000);
    await syncAll();
    await restartInNewApp(old);
    await syncAll();
    for (const phone of phones) {
      expect(await countsOn(phone)).toEqual([5000, 7000]);
    }
  });

  test('does not reopen a conflict that was settled before it heard', async () => {
    const [old, current] = await openShop(OLD, NEW);
    await count(old, 5000);
    await count(current, 7000);
    await syncAll();
    await current.does('settleLine', inventoryId, itemId, 12000);
    await current.sync();
    await restartInNewApp(old);
    await syncAll();
    for (const phone of phones) {
      expect(await countsOn(phone)).toEqual([12000]);
    }
  });
});

describe('today’s app against 1.0.0’s server', () => {
  beforeEach(async () => {
    server = await startReleasedServer(release, {
      databaseUrl: await createPostgresDatabase(),
    });
  });

  test('syncs items, photos and counts with no complaint, and deletes its account', async () => {
    const [current, old] = await openShop(NEW, OLD);
    await expectOrdinaryWorkToSync(current, old);
    await current.manager.deleteAccount();
    expect(await current.rows('items')).toEqual([]);
  });

  test('holds what that server cannot store, says so, and sends it after the update', async () => {
    const [first, old, colleague] = await openShop(NEW, OLD, NEW);
    await addNovelties(first);
    await syncAll();
    await editSameRecords(old);
    const current = await restartInNewApp(first);
    await syncAll();
    expect(await basicsOn(old)).toEqual(await basicsOn(current));
    expect(await current.pending()).toBe(2);
    expect(errorText(current.status.error)).toMatch(
      'The server needs updating',
    );

    await server.update();
    await syncAll();
    await expectEverything(current);
    await expectEverything(colleague);
    expect(old.status.error).toBeNull();
  });

  test('keeps a conflict open, once, through the update', async () => {
    const [one, another, old] = await openShop(NEW, NEW, OLD);
    await count(one, 5000);
    await count(another, 7000);
    await syncAll();
    expect(await countsOn(one)).toEqual([5000, 7000]);

    await server.update();
    await restartInNewApp(old);
    await syncAll();
    for (const phone of phones) {
      expect(await countsOn(phone)).toEqual([5000, 7000]);
      expect(await phone.pending()).toBe(0);
    }
  });

  const seeds = Array.from(
    { length: Number(process.env.MIX_SEEDS ?? 1) },
    (_, index) => index + 1,
  );
  test.each(seeds)(
    'phones that count in turn keep every unit, whoever updates when (seed %i)',
    async seed => {
      const random = seededRandom(seed);
      const anyOf = list => list[Math.floor(random() * list.length)];
      const waiting = [server, ...(await openShop(OLD, OLD, OLD))];
      let units = 0;
      while (waiting.length) {
        const next = anyOf(waiting);
        waiting.splice(waiting.indexOf(next), 1);
        await (next === server ? server.update() : restartInNewApp(next));
        for (let turn = 0; turn < 6; turn++) {
          const phone = anyOf(phones);
          await phone.sync();
          await phone.does('addToCount', inventoryId, itemId, 1000);
          await phone.sync();
          units += 1000;
        }
      }
      await syncAll();
      for (const phone of phones) {
        expect(await countsOn(phone)).toEqual([units]);
        expect([await phone.pending(), await phone.log()]).toEqual([0, []]);
      }
    },
  );
});
