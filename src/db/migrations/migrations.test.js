import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { openNodeDriver } from '../../../tests/support/nodeDriver.js';
import {
  readStoredData,
  shownPart,
} from '../../../tests/support/storedData.js';
import { openTestDatabase } from '../../../tests/support/testDatabase.js';
import { getInventory } from '../inventories/inventoryReads.js';
import { listItems } from '../catalogue/itemReads.js';
import { refreshSearchBlocks } from '../catalogue/searchBlocks.js';
import { undoLastChange } from '../count/undo.js';
import { MIGRATIONS } from './index.js';

const folder = mkdtempSync(`${tmpdir()}/stock-count-`);
afterAll(() => rmSync(folder, { recursive: true }));

test.each(MIGRATIONS.map((_, index) => index + 1))(
  'a database written in format %i opens whole, and can be searched and changed',
  async format => {
    const fixture = `tests/fixtures/databases/format-${format}`;
    const stored = JSON.parse(readFileSync(`${fixture}.json`, 'utf8'));
    copyFileSync(`${fixture}.db`, `${folder}/${format}.db`);
    const db = await openTestDatabase(`${folder}/${format}.db`);
    expect(shownPart(await db.read(readStoredData))).toEqual(shownPart(stored));

    await refreshSearchBlocks(db);
    expect(
      await db.read(tx => listItems(tx, { query: 'caneria', limit: 9 })),
    ).toMatchObject([{ sku: 'FER-0012' }]);
    const [{ id, units }] = stored.inventories;
    await db.write(tx => undoLastChange(tx, id));
    expect(await db.read(tx => getInventory(tx, id))).toMatchObject({
      units: units + 4000,
    });
    await db.close();
  },
);

test('a database from a later release is refused untouched', async () => {
  const path = `${folder}/later.db`;
  const later = openNodeDriver(path);
  await later.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await later.close();
  const before = readFileSync(path);
  await expect(openTestDatabase(path)).rejects.toThrow('databaseNewer');
  expect(readFileSync(path).equals(before)).toBe(true);
});
