import fc from 'fast-check';
import { stockShop } from '../../../tests/support/shopData.js';
import { openTestDatabase } from '../../../tests/support/testDatabase.js';
import { updateItem } from '../catalogue/itemWrites.js';
import { setCount } from '../count/countWrites.js';
import { copyGuestRows } from './guestCopy.js';

const FIELDS = ['name', 'price', 'barcode', 'sku', 'notes'];
const orBlank = (...values) => fc.constantFrom(null, ...values);
const catalogue = fc.array(
  fc.record({
    name: fc.constantFrom('Tea', 'Tuna', 'Pot', 'Rope'),
    price: orBlank(0, 100, 200),
    barcode: orBlank('444', '555', '666'),
    sku: orBlank('A', 'B'),
    notes: orBlank('top', 'bottom'),
  }),
  { maxLength: 5 },
);

/** A shop in which item `i` has the quantity `i`, so that its line can be followed. */
async function shopWith(items) {
  const db = await openTestDatabase();
  const shop = await stockShop(db, items);
  for (const [index, itemId] of shop.itemIds.entries()) {
    await db.write(tx => setCount(tx, shop.inventoryId, itemId, index));
  }
  return { db, ...shop };
}

const copy = (guest, account, foreignPrices = false) =>
  guest.db.read(guestTx =>
    account.db.write(tx => copyGuestRows(tx, guestTx, { foreignPrices })),
  );

const countedItems = ({ db }, inventoryId) =>
  db.read(tx =>
    tx.all(
      `SELECT ${FIELDS}, reason->'lost' AS lost FROM countLines line
       JOIN items ON items.id = line.itemId LEFT JOIN syncLog ON syncLog.itemId = items.id
       WHERE line.inventoryId = ? ORDER BY quantity`,
      [inventoryId],
    ),
  );

test('every count is kept, no value of the account changes, and each of the guest’s is kept or logged', () =>
  fc.assert(
    fc.asyncProperty(
      catalogue,
      catalogue,
      fc.boolean(),
      async (own, guests, foreignPrices) => {
        const [account, guest] = [await shopWith(own), await shopWith(guests)];
        await copy(guest, account, foreignPrices);
        await copy(guest, account, foreignPrices);

        const filled = item =>
          Object.fromEntries(
            Object.entries(item).filter(([, value]) => value !== null),
          );
        expect(await countedItems(account, account.inventoryId)).toMatchObject(
          own.map(item => ({
            ...filled(item),
            ...(foreignPrices && { price: item.price }),
          })),
        );
        const moved = await countedItems(account, guest.inventoryId);
        expect(
          moved.map(item => ({ ...item, ...JSON.parse(item.lost) })),
        ).toMatchObject(guests.map(filled));
        expect(moved).toMatchObject(
          guests.map(({ barcode, sku }) => filled({ barcode, sku })),
        );
        await Promise.all([account.db.close(), guest.db.close()]);
      },
    ),
    { seed: 15, numRuns: 25 },
  ));

test('a guest who went on after being copied is copied again, with nothing doubled', async () => {
  const [account, guest] = [
    await shopWith([]),
    await shopWith([{ name: 'Tea' }]),
  ];
  await copy(guest, account);
  await guest.db.write(tx => updateItem(tx, guest.itemIds[0], { price: 100 }));
  await copy(guest, account);
  expect(await countedItems(account, guest.inventoryId)).toMatchObject([
    { name: 'Tea', price: 100 },
  ]);
});
