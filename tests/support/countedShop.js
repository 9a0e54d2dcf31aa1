import { deleteItem } from '../../src/db/catalogue/itemWrites.js';
import { setCount } from '../../src/db/count/countWrites.js';
import {
  createInventory,
  updateInventory,
} from '../../src/db/inventories/inventoryWrites.js';
import { FIRST_EXPORT_PRESET } from '../../src/rules/exportPreset.js';
import { buildExport } from '../../src/store/spreadsheets/exportFiles.js';
import { readWorkbook } from './readWorkbook.js';
import { stockShop } from './shopData.js';
import { openShop } from './testShop.js';

const ITEMS = [
  { name: 'Martillo', price: 899000, barcode: '0036000291452', sku: '1E5' },
  { name: 'Ácido', price: 129000, notes: 'Por litro' },
  { name: 'brocha' },
  { name: 'Zinc', price: 50000 },
];

export const presetOf = (order, switches) => ({
  ...FIRST_EXPORT_PRESET,
  order,
  off: [],
  ...switches,
});

/** Adds `build(order, switches, watch)` for the inventory's file, and `rows` for its first sheet. */
function withExports(shop) {
  const { inventoryId } = shop;
  const build = (order, switches, watch) =>
    buildExport(
      shop,
      { inventoryId, preset: presetOf(order, switches) },
      watch,
    );
  const rows = async (...choice) =>
    (await readWorkbook((await build(...choice)).bytes))[0].rows;
  return { ...shop, build, rows };
}

/** Three hammers, 0.35 litres of acid and two brushes with no price. The zinc is not counted. */
export async function countedShop(options) {
  const shop = await openShop(options);
  const { inventoryId, itemIds } = await stockShop(shop.db, ITEMS);
  for (const [index, quantity] of [3000, 350, 2000].entries()) {
    await shop.db.write(tx =>
      setCount(tx, inventoryId, itemIds[index], quantity),
    );
  }
  return withExports({ ...shop, inventoryId, itemIds });
}

/**
 * A count that is compared with the inventory "Caja". Each of `stock` is `{ item, expected,
 * counted, isDeleted }`, and has no line where a quantity is null or missing.
 */
export async function comparedShop({ stock, decimals }) {
  const shop = await openShop({ decimals });
  const { inventoryId, itemIds } = await stockShop(
    shop.db,
    stock.map(({ item }) => item),
  );
  return shop.db.write(async tx => {
    const baselineId = await createInventory(tx, { name: 'Caja' });
    await updateInventory(tx, inventoryId, { baselineId });
    for (const [index, itemId] of itemIds.entries()) {
      const { expected = null, counted = null, isDeleted } = stock[index];
      if (expected !== null) {
        await setCount(tx, baselineId, itemId, expected);
      }
      if (counted !== null) {
        await setCount(tx, inventoryId, itemId, counted);
      }
      if (isDeleted) {
        await deleteItem(tx, itemId);
      }
    }
    return withExports({ ...shop, inventoryId, baselineId, itemIds });
  });
}
