import { countedShop, presetOf } from '../../../tests/support/countedShop.js';
import {
  loadWorkbook,
  readWorkbook,
  soundParts,
} from '../../../tests/support/readWorkbook.js';
import { stockShop } from '../../../tests/support/shopData.js';
import { openShop } from '../../../tests/support/testShop.js';
import { setCount } from '../../db/count/countWrites.js';
import {
  deleteInventory,
  updateInventory,
} from '../../db/inventories/inventoryWrites.js';
import { COMMON_COLUMNS } from '../../rules/exportColumns.js';
import { buildExport } from '../../store/spreadsheets/exportFiles.js';

const widthsOf = sheet => sheet.columns.map(({ width }) => Math.round(width));

describe('the workbook', () => {
  const firstSheet = async file =>
    (await loadWorkbook((await file).bytes)).worksheets[0];
  const totalsOf = async build =>
    (await loadWorkbook((await build(['item'], { totalsSheet: true })).bytes))
      .worksheets[1];

  test('has a bold, frozen header, a filter and fitted columns', async () => {
    const sheet = await firstSheet(
      (await countedShop()).build(['barcode', 'total']),
    );
    expect(
      ['A1', 'B1', 'A2'].map(at => Boolean(sheet.getCell(at).font?.bold)),
    ).toEqual([true, true, false]);
    expect(sheet.views[0]).toMatchObject({ state: 'frozen', ySplit: 1 });
    expect(sheet.autoFilter).toBe('A1:B4');
    expect(sheet.getColumn(1).width).toBeGreaterThan('0036000291452'.length);
    expect(sheet.getColumn(2).width).toBeGreaterThan('26,970.00'.length);
    expect(sheet.pageSetup).toMatchObject({
      fitToPage: true,
      fitToHeight: 0,
      printTitlesRow: '1:1',
    });
  });

  test('fits each column to its header or its longest cell, up to a limit', async () => {
    const shop = await openShop();
    await stockShop(shop.db, [
      { name: 'a'.repeat(20), sku: 'S'.repeat(99), notes: 'n'.repeat(99) },
      { name: 'b', price: 123456789 },
    ]);
    const preset = presetOf(['item', 'sku', 'notes', 'price', 'barcode']);
    const sheet = await firstSheet(
      buildExport(shop, { inventoryId: null, preset }),
    );
    expect(widthsOf(sheet)).toEqual([22, 32, 62, 15, 12]);
  });

  test('puts a header on the side of its column’s cells, and prints the grid', async () => {
    const sheet = await firstSheet(
      (await countedShop()).build(['price', 'sku']),
    );
    expect(
      ['A1', 'B1'].map(at => sheet.getCell(at).alignment.horizontal),
    ).toEqual(['right', 'left']);
    expect(sheet.pageSetup.showGridLines).toBe(true);
  });

  test('names its author, and has the window and the count of styles that Excel expects', async () => {
    const { bytes, mimeType } = await (
      await countedShop()
    ).build(COMMON_COLUMNS);
    const { creator, views } = await loadWorkbook(bytes);
    expect([creator, views.length]).toEqual(['Stock Count', 1]);
    expect(mimeType).toMatch(/spreadsheetml\.sheet$/);
    const [styles, count] = (await soundParts(bytes))['xl/styles.xml'].match(
      /<cellXfs count="(\d+)".*<\/cellXfs>/,
    );
    expect(styles.match(/<xf /g)).toHaveLength(Number(count));
    expect(styles).not.toMatch(/>[^<]/);
  });

  test('formats codes as text and amounts as numbers', async () => {
    const { build } = await countedShop({ decimals: 0 });
    const sheet = await firstSheet(
      build(['sku', 'barcode', 'price', 'quantity']),
    );
    const cells = ['A4', 'B4', 'C4', 'D4'].map(at => sheet.getCell(at));
    expect(cells.map(({ value, numFmt }) => [value, numFmt])).toEqual([
      ['1E5', '@'],
      ['0036000291452', '@'],
      [8990, '#,##0'],
      [3, '#,##0.00'],
    ]);
  });

  test('never hides decimals that a stored price has', async () => {
    const shop = await openShop({ decimals: 0 });
    await stockShop(shop.db, [{ name: 'Clavo', price: 479 }]);
    const sheet = await firstSheet(
      buildExport(shop, { inventoryId: null, preset: presetOf(['price']) }),
    );
    expect(sheet.getCell('A2').numFmt).toBe('#,##0.00');
  });

  test('keeps all its text in the shared string table', async () => {
    const { bytes } = await (await countedShop()).build(COMMON_COLUMNS);
    const xml = (await soundParts(bytes))['xl/worksheets/sheet1.xml'];
    expect(new Set(xml.match(/ t="\w+"/g))).toEqual(new Set([' t="s"']));
  });

  test.each(['2027', 'B1', 'Bodega 1', 'Ojo!', 'x_FilterDatabase'])(
    'quotes the sheet name %s in the filter’s range',
    async name => {
      const shop = await openShop();
      const { inventoryId } = await stockShop(shop.db, [], { name });
      const { bytes } = await buildExport(shop, {
        inventoryId,
        preset: presetOf(['item']),
      });
      const xml = (await soundParts(bytes))['xl/workbook.xml'];
      const [, range] = xml.match(/_xlnm._FilterDatabase[^>]*>([^<]*)/);
      expect(range.replaceAll('&apos;', "'")).toMatch(
        new RegExp(`^'${name}'!`),
      );
    },
  );

  test('has a totals sheet only when asked', async () => {
    const { build } = await countedShop();
    expect(await readWorkbook((await build(['item'])).bytes)).toHaveLength(1);
    const { name, bytes } = await build(['item'], { totalsSheet: true });
    const [, totals] = await readWorkbook(bytes);
    expect(totals.rows).toEqual([
      ['Name', 'Bodega enero'],
      ['Location', null],
      ['Date', new Date(name.match(/\d{4}-\d\d-\d\d/)[0])],
      ['Currency', 'CLP'],
      ['Products counted', 3],
      ['Units', 5.35],
      ['Value', 27421.5],
      ['Lines without a price', 1],
    ]);
  });

  test.each([
    [0, 27422, '#,##0'],
    [1, 27421.5, '#,##0.0'],
    [2, 27421.5, '#,##0.00'],
  ])(
    'shows its totals as the screen does with %i decimals',
    async (decimals, ...value) => {
      const { build } = await countedShop({ decimals });
      const sheet = await totalsOf(build);
      const cells = ['B3', 'B5', 'B6', 'B7'].map(at => sheet.getCell(at));
      expect(cells.map(cell => [cell.value, cell.numFmt])).toEqual([
        [expect.any(Date), 'yyyy-mm-dd'],
        [3, '#,##0'],
        [5.35, '#,##0.00'],
        value,
      ]);
    },
  );

  test('has the location and the day of creation in its totals, and no zero among the products', async () => {
    const { db, inventoryId, itemIds, build } = await countedShop();
    const createdAt = new Date(2026, 11, 31, 23, 30).getTime();
    await db.write(async tx => {
      await setCount(tx, inventoryId, itemIds[3], 0);
      await tx.run("UPDATE inventories SET location = 'Patio', createdAt = ?", [
        createdAt,
      ]);
    });
    const sheet = await totalsOf(build);
    expect(['B2', 'B3', 'B5'].map(at => sheet.getCell(at).value)).toEqual([
      'Patio',
      new Date('2026-12-31'),
      3,
    ]);
    expect(
      ['A1', 'A8', 'B1'].map(at => Boolean(sheet.getCell(at).font?.bold)),
    ).toEqual([true, true, false]);
    expect(sheet.pageSetup.printTitlesRow).toBeUndefined();
  });

  test.each([
    [1, 22],
    [40, 42],
    [99, 62],
  ])(
    'gives a location of %i letters a column of %i',
    async (letters, width) => {
      const { db, inventoryId, build } = await countedShop();
      const location = 'x'.repeat(letters);
      await db.write(tx => updateInventory(tx, inventoryId, { location }));
      expect(widthsOf(await totalsOf(build))).toEqual([23, width]);
    },
  );

  test.each([
    'totals',
    'History',
    "'A'",
    "Ana's <&> $1",
    '#2?',
    'x'.repeat(60),
  ])('opens for an empty inventory named %s', async name => {
    const shop = await openShop();
    const { inventoryId } = await stockShop(shop.db, [], { name });
    const preset = presetOf(['item'], { totalsSheet: true });
    const [table, totals] = await readWorkbook(
      (await buildExport(shop, { inventoryId, preset })).bytes,
    );
    expect(table.rows).toEqual([['Item']]);
    expect(totals.rows[0]).toEqual(['Name', name]);
  });

  test('calls its sheet Inventory when nothing of the name is legal there', async () => {
    const { db, inventoryId, build } = await countedShop();
    await db.write(tx => updateInventory(tx, inventoryId, { name: '???' }));
    expect((await firstSheet(build(['item']))).name).toBe('Inventory');
  });

  test('is deflated, however small', async () => {
    const { bytes } = await (await countedShop()).build(['item']);
    const xml = Object.values(await soundParts(bytes)).join('');
    expect(bytes.length).toBeLessThan(xml.length / 2);
  });

  test('is refused with no columns, or for a deleted inventory', async () => {
    const { db, inventoryId, build } = await countedShop();
    await expect(build([])).rejects.toMatchObject({ code: 'noColumns' });
    await db.write(tx => deleteInventory(tx, inventoryId));
    await expect(build(['item'])).rejects.toMatchObject({
      code: 'inventoryGone',
    });
  });
});
