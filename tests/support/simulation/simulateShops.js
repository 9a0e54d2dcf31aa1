import assert from 'node:assert/strict';
import { seededRandom } from '../shopData.js';
import {
  PASSWORD,
  createTestDevice,
  newEmail,
  startPhone,
} from '../testPhone.js';
import { checkShop } from './checkShop.js';
import { EDITS, EDIT_MIX } from './edits.js';

const STEPS = 70;
const DAY_MS = 86_400_000;
const CLOCK_ERRORS = [0, 0, 5000, -DAY_MS, 400 * DAY_MS];
const REFUSED_EDITS = ['inventoryClosed', 'itemGone'];

/**
 * Three phones edit, undo, settle and sync, as guests who merge and on two accounts. Their clocks go
 * wrong and are corrected, a fifth of the calls lose their request or reply, and edits and other
 * phones' syncs cut in. Throws unless they end up agreeing, with every count accounted for.
 */
export async function simulateShops(server, seed) {
  const random = seededRandom(seed);
  const pick = choices => choices[Math.floor(random() * choices.length)];
  const shops = [newEmail(), newEmail()].map(email => ({
    email,
    counts: new Set(),
    replaced: new Set(),
    chosen: new Set(),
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
    const clock = { error: pick(CLOCK_ERRORS) };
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
  async function signOut(phone) {
    await phone.manager.signOut();
    if (random() < 0.5) {
      phone.home = shopOf(phone);
      await phone.manager.keepAsGuest();
    }
  }

  try {
    for (let step = 0; step < STEPS; step++) {
      const phone = pick(phones);
      const roll = random();
      if (roll < 0.6) {
        await edit(phone);
      } else if (!phone.status.signedIn) {
        await online(phone, () => signIn(phone, shopOf(phone)));
      } else if (roll < 0.88) {
        await online(phone, phone.sync);
      } else if (roll < 0.91) {
        await online(phone, () => signIn(phone, pick(shops)));
      } else if (roll < 0.95) {
        await online(phone, () => signOut(phone));
      } else {
        phone.clock.error = pick(CLOCK_ERRORS);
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
