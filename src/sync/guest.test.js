import { stockShop } from '../../tests/support/shopData.js';
import { aMomentLater, setUpSync } from '../../tests/support/syncShop.js';
import {
  createTestDevice,
  jpegOf,
  newEmail,
} from '../../tests/support/testPhone.js';
import { saveItemCodes } from '../db/catalogue/itemCodes.js';
import {
  createItem,
  deleteItem,
  updateItem,
} from '../db/catalogue/itemWrites.js';
import { countNewItem, linkCode, setCount } from '../db/count/countWrites.js';
import { undoLastChange } from '../db/count/undo.js';
import {
  closeInventory,
  createInventory,
} from '../db/inventories/inventoryWrites.js';

const world = setUpSync();

/** An account's owner and a guest, each with these items and an inventory, yet to `merge`. */
async function twoSides(ownItems, guestItems, guestCurrency) {
  const stocked = async (items, currencyCode) => {
    const phone = await world.phone(createTestDevice({ currencyCode }));
    return Object.assign(phone, await stockShop(phone.workspace.db, items));
  };
  const owner = await stocked(ownItems);
  const guest = await stocked(guestItems, guestCurrency);
  /** Returns what the guest was asked. */
  async function merge(plan = 'merge') {
    const email = newEmail();
    const choose = jest.fn(async () => plan);
    await owner.signUp(email);
    await guest.signIn(email, choose);
    await owner.sync();
    expect([guest.status.error, await guest.pending()]).toEqual([null, 0]);
    return choose.mock.calls[0][0];
  }
  return { owner, guest, merge };
}

const select = (phone, sql) =>
  phone.read(async tx => (await tx.all(sql)).map(Object.values));
const catalogueOf = (phone, columns = 'name') =>
  select(
    phone,
    `SELECT ${columns} FROM items WHERE deletedAt IS NULL ORDER BY name`,
  );
const countsOf = (phone, columns = 'name, quantity') =>
  select(
    phone,
    `SELECT ${columns} FROM countLines line JOIN items ON items.id = itemId
     WHERE line.deletedAt IS NULL ORDER BY quantity`,
  );
const codesOf = phone =>
  select(
    phone,
    'SELECT code, packSize FROM itemCodes WHERE deletedAt IS NULL ORDER BY code',
  );
const lostOn = async phone =>
  (await phone.log()).map(entry => entry.reason.lost);
const count = (phone, quantity) =>
  phone.write(setCount, phone.inventoryId, phone.itemIds[0], quantity);

async function scanNew(phone, values, quantity) {
  await aMomentLater();
  const { change } = await phone.write(
    countNewItem,
    phone.inventoryId,
    { barcode: '777', ...values },
    quantity,
  );
  return change.itemId;
}

test('one SKU with two barcodes is two items, and a name alone joins', async () => {
  const { owner, merge } = await twoSides(
    [{ name: 'Tea', barcode: '444', sku: 'T1' }, { name: 'Clay pot' }],
    [
      { name: 'Tuna', barcode: '555', sku: 'T1' },
      { name: 'Clay pot' },
      { name: 'Rope' },
    ],
  );
  await count(owner, 1000);
  expect(await merge()).toEqual({
    local: { items: 3, inventories: 1, lines: 0 },
    account: { items: 2, inventories: 1, lines: 1 },
    joined: 1,
    currencies: null,
    fromAccount: false,
  });
  expect((await catalogueOf(owner)).flat()).toEqual([
    'Clay pot',
    'Rope',
    'Tea',
    'Tuna',
  ]);
  expect(await countsOf(owner)).toEqual([['Tea', 1000]]);
});

test('the account’s values stay, the guest’s fill blanks, and the rest are logged', async () => {
  const { owner, guest, merge } = await twoSides(
    [{ name: 'Tea', barcode: '036000291452', price: 100 }],
    [
      {
        name: 'Té',
        barcode: '0036000291452',
        price: 200,
        sku: 'T1',
        notes: 'Top shelf',
      },
    ],
  );
  for (const [phone, label] of [
    [owner, 'own'],
    [guest, 'guest'],
  ]) {
    const photoLocalPath = await phone.device.writePhoto(jpegOf(label));
    await phone.write(updateItem, phone.itemIds[0], { photoLocalPath });
  }
  await merge();
  for (const phone of [owner, guest]) {
    expect(
      await catalogueOf(phone, 'name, barcode, price, sku, notes'),
    ).toEqual([['Tea', '036000291452', 100, 'T1', 'Top shelf']]);
    expect([...phone.device.stored.photos.values()]).toEqual([jpegOf('own')]);
  }
  expect(await lostOn(guest)).toEqual([
    { name: 'Té', price: 200, photoLocalPath: expect.any(String) },
  ]);
  expect(await codesOf(owner)).toEqual([]);
});

test.each([
  ['merge', null, null, [{ unitPriceSnapshot: 350000 }, { price: 398000 }]],
  ['relabel', 398000, 350000, []],
])('prices in another currency, on %s', async (plan, price, snapshot, lost) => {
  const { owner, guest, merge } = await twoSides(
    [{ name: 'Tea' }],
    [{ name: 'Tea', price: 350000 }],
    'CLP',
  );
  await count(guest, 1000);
  await guest.write(closeInventory, guest.inventoryId);
  await guest.write(updateItem, guest.itemIds[0], { price: 398000 });
  expect((await merge(plan)).currencies).toEqual({
    local: 'CLP',
    account: 'USD',
  });
  expect(await countsOf(owner, 'quantity, price, unitPriceSnapshot')).toEqual([
    [1000, price, snapshot],
  ]);
  expect(
    await select(
      owner,
      "SELECT closedTotals->>'value2' FROM inventories WHERE closedAt",
    ),
  ).toEqual([[snapshot]]);
  expect(await lostOn(guest)).toEqual(lost);
  expect(guest.workspace.settings.get().money.currencyCode).toBe('USD');
});

test('an account whose only item was deleted asks nothing', async () => {
  const [owner, guest, email] = [
    await world.phone(),
    await world.phone(),
    newEmail(),
  ];
  await owner.signUp(email);
  await owner.write(
    deleteItem,
    await owner.write(createItem, { name: 'Gone' }),
  );
  await owner.sync();
  await guest.write(createItem, { name: 'Tea' });
  await guest.signIn(email, async () => 'replace');
  expect(await catalogueOf(guest)).toEqual([['Tea']]);
});

test('extra codes join items, move with them, and can still be undone', async () => {
  const { owner, guest, merge } = await twoSides(
    [{ name: 'Tea', barcode: '111' }],
    [
      { name: 'Té', barcode: '222' },
      { name: 'Case of tea', barcode: '900' },
    ],
  );
  const codes = (phone, ...packs) =>
    packs.map(([code, packSize]) => ({
      itemId: phone.itemIds[0],
      code,
      packSize,
    }));
  await owner.write(
    saveItemCodes,
    codes(owner, ['333', 1], ['800', 6], ['900', 12]),
  );
  await guest.write(saveItemCodes, codes(guest, ['333', null], ['800', 8]));
  await guest.write(linkCode, guest.inventoryId, ...codes(guest, ['444', 1]));
  await merge();
  expect(await catalogueOf(owner, 'name, barcode')).toEqual([
    ['Case of tea', '900'],
    ['Tea', '111'],
  ]);
  expect(await codesOf(owner)).toEqual([
    ['222', 1],
    ['333', 1],
    ['444', 1],
    ['800', 6],
    ['900', 12],
  ]);
  expect(await lostOn(guest)).toEqual([{ packSize: 8 }, { name: 'Té' }]);
  await guest.write(undoLastChange, guest.inventoryId);
  expect(await codesOf(guest)).toEqual([
    ['222', 1],
    ['333', 1],
    ['800', 6],
    ['900', 12],
  ]);
});

test('an inventory keeps its baseline', async () => {
  const { owner, guest, merge } = await twoSides([], []);
  await guest.write(createInventory, {
    name: 'Febrero',
    baselineId: guest.inventoryId,
  });
  await merge();
  expect(
    await select(
      owner,
      "SELECT baselineId FROM inventories WHERE name = 'Febrero'",
    ),
  ).toEqual([[guest.inventoryId]]);
});

describe('an item that each side made from the same scanned code', () => {
  test.each([
    [{}, { name: 'Tea' }],
    [{ name: 'Tea' }, {}],
  ])('takes the real name (%j, %j)', async (own, guests) => {
    const { owner, guest, merge } = await twoSides([], []);
    await scanNew(owner, own, 1000);
    await scanNew(guest, guests, 2000);
    await merge();
    expect([await catalogueOf(owner), await lostOn(guest)]).toEqual([
      [['Tea']],
      [],
    ]);
    expect(await countsOf(owner)).toEqual([
      ['Tea', 1000],
      ['Tea', 2000],
    ]);
  });

  test.each([
    ['their SKUs differ', null, ['Tea', 'Tuna']],
    ['the account deleted its own', 'owner', ['Tuna']],
    ['the guest deleted its own', 'guest', ['Tea']],
  ])('stays two when %s', async (_, deleter, names) => {
    const sides = await twoSides([], []);
    const id = await scanNew(sides.owner, { name: 'Tea', sku: 'A' }, 1000);
    await scanNew(
      sides.guest,
      { name: 'Tuna', sku: deleter ? null : 'B' },
      2000,
    );
    await sides[deleter]?.write(deleteItem, id);
    await sides.merge();
    expect((await catalogueOf(sides.owner)).flat()).toEqual(names);
    expect(await countsOf(sides.owner)).toEqual([
      ['Tea', 1000],
      ['Tuna', 2000],
    ]);
  });
});
