import { countedShop, presetOf } from '../../../tests/support/countedShop.js';
import { readWorkbook } from '../../../tests/support/readWorkbook.js';
import { shopItems, stockShop } from '../../../tests/support/shopData.js';
import { openShop } from '../../../tests/support/testShop.js';
import { removeLine, setCount } from '../../db/count/countWrites.js';
import { getInventory } from '../../db/inventories/inventoryReads.js';
import { closeInventory } from '../../db/inventories/inventoryWrites.js';
import { deleteItem, updateItem } from '../../db/catalogue/itemWrites.js';
import { setLocale } from '../../i18n/index.js';
import {
  buildExport,
  previewExport,
} from '../../store/spreadsheets/exportFiles.js';

afterEach(() => setLocale({ languageTag: 'en', languageCodes: ['en'] }));

describe('an inventory’s rows', () => {
  test('have exactly the chosen columns in the chosen order, sorted by name', async () => {
    const { rows } = await countedShop();
    expect(
      await rows(['quantity', 'sku', 'item', 'total'], { off: ['sku'] }),
    ).toEqual([
      ['Quantity', 'Item', 'Total'],
      [0.35, 'Ácido', 451.5],
      [2, 'brocha', null],
      [3, 'Martillo', 26970],
    ]);
  });

  test('have their header in the app’s language', async () => {
    setLocale({ languageTag: 'es-CL', languageCodes: ['es'] });
    const [header] = await (await countedShop()).rows(['item', 'barcode']);
    expect(header).toEqual(['Artículo', 'Código de barras']);
  });

  test.each([
    [0, 2],
    [1, 1.7],
    [2, 1.68],
  ])(
    'have totals rounded as on screen with %i decimals',
    async (decimals, total) => {
      const shop = await openShop({ decimals });
      const { inventoryId, itemIds } = await stockShop(shop.db, [
        { name: 'Té', price: 479 },
      ]);
      await shop.db.write(tx => setCount(tx, inventoryId, itemIds[0], 350));
      const preset = presetOf(['total'], { totalsSheet: true });
      const { bytes } = await buildExport(shop, { inventoryId, preset });
      const [table, totals] = await readWorkbook(bytes);
      expect(table.rows[1]).toEqual([total]);
      expect(totals.rows).toContainEqual(['Value', total]);
    },
  );

  test('have the snapshot price, counted zeros and deleted items, but no removed lines', async () => {
    const { db, inventoryId, itemIds, rows } = await countedShop();
    await db.write(async tx => {
      await updateItem(tx, itemIds[0], { price: 1 });
      await deleteItem(tx, itemIds[1]);
      await removeLine(tx, inventoryId, itemIds[2]);
      await setCount(tx, inventoryId, itemIds[3], 0);
      await closeInventory(tx, inventoryId);
    });
    expect((await rows(['item', 'price', 'quantity'])).slice(1)).toEqual([
      ['Ácido', 1290, 0.35],
      ['Martillo', 8990, 3],
      ['Zinc', 500, 0],
    ]);
  });

  test('include items not counted when asked, with quantity and total blank', async () => {
    const { rows } = await countedShop();
    const all = await rows(['item', 'price', 'quantity', 'total'], {
      includeNotCounted: true,
    });
    expect(all).toHaveLength(5);
    expect(all[4]).toEqual(['Zinc', 500, null, null]);
  });

  test('end with the lines whose item has not synced, so that the column adds up', async () => {
    const { db, itemIds, rows } = await countedShop();
    await db.write(tx =>
      tx.run('DELETE FROM items WHERE id = ?', [itemIds[1]]),
    );
    expect((await rows(['item', 'total'])).at(-1)).toEqual([
      '(item not synced yet)',
      451.5,
    ]);
  });

  test('come from the same moment as the totals sheet, even if a write lands meanwhile', async () => {
    const { db, inventoryId, itemIds, build } = await countedShop();
    const file = build(['total'], { totalsSheet: true });
    await db.write(tx => setCount(tx, inventoryId, itemIds[0], 9000));
    const [table, totals] = await readWorkbook((await file).bytes);
    expect(table.rows.at(-1)).toEqual([26970]);
    expect(totals.rows).toContainEqual(['Value', 27421.5]);
  });

  test.each([
    [0, 40],
    [1, 40],
    [2, 2100],
  ])(
    'add up to the inventory’s value with %i decimals and %i lines',
    async (decimals, counted) => {
      const shop = await openShop({ decimals });
      const items = shopItems(counted + 10).map((item, index) => ({
        ...item,
        price: item.price && item.price + index,
      }));
      const { inventoryId } = await stockShop(shop.db, items, {
        counted,
      });
      const { bytes } = await buildExport(shop, {
        inventoryId,
        preset: presetOf(['total', 'item']),
      });
      const [{ rows }] = await readWorkbook(bytes);
      const sum = rows
        .slice(1)
        .reduce((all, [total]) => all + Math.round(total * 100), 0);
      const inventory = await shop.db.read(tx => getInventory(tx, inventoryId));
      expect([rows.length, sum]).toEqual([
        counted + 1,
        inventory[`value${decimals}`],
      ]);
    },
  );
});

test('the catalogue has no deleted items, quantities, totals or totals sheet', async () => {
  const shop = await countedShop();
  await shop.db.write(tx => deleteItem(tx, shop.itemIds[2]));
  const preset = presetOf(['item', 'quantity', 'total'], { totalsSheet: true });
  const { name, bytes } = await buildExport(shop, {
    inventoryId: null,
    preset,
  });
  expect(name).toMatch(/^Catalogue \d{4}-\d\d-\d\d\.xlsx$/);
  const rows = ['Ácido', 'Martillo', 'Zinc'].map(item => [item, null, null]);
  expect(await readWorkbook(bytes)).toEqual([
    { name: 'Catalogue', rows: [['Item', 'Quantity', 'Total'], ...rows] },
  ]);
});

test('the preview has the file’s first rows, row count and name', async () => {
  const shop = await countedShop();
  const preset = presetOf(['item'], { includeNotCounted: true });
  const choice = { inventoryId: shop.inventoryId, preset };
  expect(await previewExport(shop, choice, 1)).toMatchObject({
    rows: [
      {
        item: 'Ácido',
        sku: null,
        barcode: null,
        price: 129000,
        quantity: 350,
        total: 45150,
        notes: 'Por litro',
      },
    ],
    rowCount: 4,
    fileName: (await shop.build(['item'])).name,
  });
});

test('rows of one name are each written once, however the reading is sliced', async () => {
  const shop = await openShop();
  const items = shopItems(2001).map(item => ({ ...item, name: 'Clavo' }));
  await stockShop(shop.db, items);
  const choice = { inventoryId: null, preset: presetOf(['sku']) };
  const { rows } = await previewExport(shop, choice, Infinity);
  expect(rows.map(row => row.sku).sort()).toEqual(items.map(item => item.sku));
});
