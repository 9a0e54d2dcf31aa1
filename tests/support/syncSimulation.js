import assert from 'node:assert/strict';
import { removeLine, setCount } from '../../src/db/count/countWrites.js';
import {
  closeInventory,
  createInventory,
  reopenInventory,
} from '../../src/db/inventories/inventoryWrites.js';
import {
  createItem,
  deleteItem,
  updateItem,
} from '../../src/db/catalogue/itemWrites.js';
import {
  keepSnapshots,
  updateSnapshots,
} from '../../src/db/count/priceWrites.js';
import { toRecord } from '../../src/db/storage/tables.js';
import { editMoney } from '../../src/db/storage/settings.js';
import { RECORD_KINDS } from '../../src/rules/records/kinds.js';
import { toSyncedRow } from '../../src/rules/records/protocol.js';
import { ean13, seededRandom } from './shopData.js';
import {
  PASSWORD,
  createTestDevice,
  jpegOf,
  newEmail,
  startPhone,
} from './testPhone.js';

const STEPS = 70;
const DAY_MS = 86_400_000;
const REFUSED_EDITS = ['inventoryClosed', 'itemGone'];

// Every count is a quantity used only once, so it can be traced wherever it ends up.
const EDITS = {
  async addItem({ phone, shop, serial, pick }) {
    const barcode = ean13(pick([1, 2, 3, 4]));
    await phone.write(createItem, {
      name: `${shop.email} ${serial}`,
      barcode,
      price: serial,
    });
  },
  addInventory: ({ phone, shop }) =>
    phone.write(createInventory, { name: shop.email }),
  editItem: ({ phone, item, serial, pick }) =>
    phone.write(
      updateItem,
      item.id,
      pick([{ price: serial }, { notes: `${serial}` }, { notes: null }]),
    ),
  async changePhoto({ phone, item, serial, pick }) {
    const name = pick([true, true, false])
      ? await phone.device.writePhoto(jpegOf(`${serial}`))
      : null;
    const before = await phone.write(updateItem, item.id, {
      photoLocalPath: name,
      photoRemoteUrl: null,
    });
    await phone.device.deletePhoto(before.photoLocalPath);
  },
  async deleteItem({ phone, item }) {
    await phone.device.deletePhoto(
      (await phone.write(deleteItem, item.id)).photoLocalPath,
    );
  },
  closeOrReopen: ({ phone, inventory }) =>
    phone.write(
      inventory.status === 'open' ? closeInventory : reopenInventory,
      inventory.id,
    ),
  reprice: ({ phone, inventory, pick }) =>
    phone.write(pick([updateSnapshots, keepSnapshots]), inventory.id),
  changeMoney: ({ phone: { workspace }, pick }) =>
    workspace.settings.update(
      editMoney({ decimals: pick([0, 1, 2]) }, workspace.db.clock),
    ),
  async count({ phone, shop, inventory, item, serial }) {
    const { change } = await phone.write(
      setCount,
      inventory.id,
      item.id,
      serial,
    );
    shop.counts.add(serial);
    shop.replaced.add(change.result - change.difference);
  },
  async remove({ phone, shop, inventory, item }) {
    const removed = await phone.write(removeLine, inventory.id, item.id);
    shop.replaced.add(-removed?.change.difference);
  },
};
const EDIT_MIX = [
  ...Object.keys(EDITS),
  'changePhoto',
  ...Array(12).fill('count'),
];

async function visibleState(phone) {
  const { dirty, ...money } = phone.workspace.settings.get().money;
  const state = {
    money,
    log: (await phone.log())
      .map(({ id, ...entry }) => JSON.stringify(entry))
      .sort(),
  };
  for (const kind of RECORD_KINDS) {
    state[kind] = (await phone.rows(kind)).map(row => ({
      ...toSyncedRow(kind, toRecord(kind, row)),
      photo: phone.device.stored.photos.get(row.photoLocalPath)?.toString(),
    }));
  }
  return state;
}

async function checkShop(server, shop, phones) {
  for (const phone of phones) {
    await phone.signIn(shop.email);
  }
  for (const phone of [...phones, ...phones]) {
    await phone.sync();
  }
  const [state, ...others] = await Promise.all(phones.map(visibleState));
  others.forEach(other => assert.deepEqual(other, state));
  for (const phone of phones) {
    assert.deepEqual([phone.status.error, await phone.pending()], [null, 0]);
  }

  const kept = state.countLines.map(line => line.quantity).filter(Boolean);
  const logged = (await phones[0].log())
    .map(entry => entry.lostQuantity)
    .filter(Boolean);
  const accounted = new Set([...kept, ...logged, ...shop.replaced]);
  assert.deepEqual(
    [...shop.counts].filter(count => !accounted.has(count)),
    [],
    'lost counts',
  );
  assert.equal(new Set(kept).size, kept.length, 'doubled counts');
  assert.ok(
    [...kept, ...logged].every(count => shop.counts.has(count)),
    'counts crossed accounts',
  );
  assert.ok(
    [...state.items, ...state.inventories].every(row =>
      row.name.startsWith(shop.email),
    ),
    'rows crossed accounts',
  );

  const pictured = state.items.filter(
    item => item.photoRemoteUrl && !item.deletedAt,
  );
  const onServer = await server
    .db('photos')
    .where({ accountId: phones[0].workspace.owner, unusedSince: null });
  assert.ok(
    pictured.every(item => item.photo),
    'missing photos',
  );
  assert.equal(onServer.length, pictured.length, 'photos left on the server');
  return { conflicts: logged.length, photos: pictured.length };
}

/**
 * Three phones with wrong clocks start as guests, edit, sync and move between two accounts, while a
 * fifth of the calls lose their request or reply, and edits and other phones' syncs cut in. Throws
 * unless they end up agreeing, with every count accounted for. Returns the number of conflicts.
 */
export async function simulateShops(server, seed) {
  const random = seededRandom(seed);
  const pick = choices => choices[Math.floor(random() * choices.length)];
  const shops = [newEmail(), newEmail()].map(email => ({
    email,
    counts: new Set(),
    replaced: new Set(),
  }));
  for (const { email } of shops) {
    await fetch(`${server.url}/auth/signup`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email, password: PASSWORD }),
    }).then(response => response.json());
  }
  const phones = [];
  for (const currencyCode of ['CLP', 'MXN', 'USD']) {
    const clock = { error: pick([0, 5000, -DAY_MS, 400 * DAY_MS]) };
    const device = createTestDevice({
      currencyCode,
      now: () => Date.now() + clock.error,
    });
    phones.push(
      Object.assign(await startPhone(server.url, device), {
        clock,
        home: shops[0],
      }),
    );
  }
  phones[2].home = pick(shops);
  const shopOf = phone =>
    shops.find(shop => shop.email === phone.status.account?.email) ??
    phone.home;

  let serial = 0;
  async function edit(phone) {
    // In order of arrival, and mostly the first, so that the phones meet on the same lines.
    const early = async table => {
      const rows = await phone.read(tx =>
        tx.all(
          `SELECT * FROM ${table} WHERE deletedAt IS NULL ORDER BY createdAt, rowid`,
        ),
      );
      return rows[Math.floor(random() ** 3 * rows.length)];
    };
    const [item, inventory] = [
      await early('items'),
      await early('inventories'),
    ];
    const name =
      (!item && 'addItem') || (!inventory && 'addInventory') || pick(EDIT_MIX);
    serial += 1;
    try {
      await EDITS[name]({
        phone,
        shop: shopOf(phone),
        item,
        inventory,
        serial,
        pick,
      });
    } catch (error) {
      assert.ok(REFUSED_EDITS.includes(error.code), error);
    }
  }

  const busy = [];
  const hookErrors = [];
  async function online(phone, work) {
    busy.push(phone);
    await work();
    busy.pop();
  }
  async function cutIn() {
    const other = pick(phones);
    if (random() < 0.2) {
      await edit(busy.at(-1));
    } else if (random() < 0.1 && !busy.includes(other)) {
      await online(other, other.sync);
    }
  }
  server.interfere = async (stage, { url }) => {
    if (!url.startsWith('/auth')) {
      await cutIn().catch(error => hookErrors.push(error));
    }
    return random() < 0.1 ? 'drop' : null;
  };
  const signIn = (phone, { email }) =>
    phone
      .signIn(email)
      .catch(error => assert.equal(error.code, 'serverUnreachable', error));

  try {
    for (let step = 0; step < STEPS; step++) {
      const phone = pick(phones);
      const roll = random();
      if (roll < 0.6) {
        await edit(phone);
      } else if (!phone.status.signedIn) {
        await online(phone, () => signIn(phone, shopOf(phone)));
      } else if (roll < 0.93) {
        await online(phone, phone.sync);
      } else if (roll < 0.96) {
        await online(phone, () => signIn(phone, pick(shops)));
      } else if (roll < 0.98) {
        await phone.manager.signOut();
      } else {
        phone.clock.error += pick([DAY_MS, -DAY_MS]);
      }
    }
    server.interfere = null;
    assert.deepEqual(hookErrors, []);
    for (const phone of phones.filter(({ status }) => !status.account)) {
      await phone.signIn(phone.home.email);
    }
    const first = await checkShop(server, shops[0], phones);
    const second = await checkShop(server, shops[1], phones);
    for (const { device } of phones) {
      assert.equal(
        device.stored.photos.size,
        first.photos + second.photos,
        'stray photo files',
      );
    }
    return first.conflicts + second.conflicts;
  } finally {
    server.interfere = null;
    for (const { stop, device } of phones) {
      await stop();
      await Promise.all(
        [...device.stored.databases.keys()].map(device.deleteDatabase),
      );
    }
  }
}
