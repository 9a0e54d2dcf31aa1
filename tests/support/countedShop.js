import { setCount } from '../../src/db/count/countWrites.js';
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

/** Three hammers, 0.35 litres of acid and two brushes with no price. The zinc is not counted. */
export async function countedShop(options) {
  const shop = await openShop(options);
  const { inventoryId, itemIds } = await stockShop(shop.db, ITEMS);
  for (const [index, quantity] of [3000, 350, 2000].entries()) {
    await shop.db.write(tx =>
      setCount(tx, inventoryId, itemIds[index], quantity),
    );
  }
  const build = (order, switches) =>
    buildExport(shop, { inventoryId, preset: presetOf(order, switches) });
  const rows = async (...choice) =>
    (await readWorkbook((await build(...choice)).bytes))[0].rows;
  return { ...shop, inventoryId, itemIds, build, rows };
}
