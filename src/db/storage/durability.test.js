import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import {
  seededRandom,
  shopItems,
  stockShop,
} from '../../../tests/support/shopData.js';
import { openTestDatabase } from '../../../tests/support/testDatabase.js';
import { getInventory } from '../inventories/inventoryReads.js';

const KILLS = Number(process.env.KILLS ?? 20);

/** Resolves to the last total that the writer reported as saved before it was killed. */
async function tapUntilKilled(args, afterMs) {
  const writer = spawn(process.execPath, [
    'tests/support/tapForever.js',
    ...args,
  ]);
  let output = '';
  writer.stdout.on('data', text => (output += text));
  await once(writer.stdout, 'data');
  setTimeout(() => writer.kill('SIGKILL'), afterMs);
  await once(writer, 'close');
  return Number(output.trim().split('\n').at(-1));
}

test('a kill at any moment loses no change that was reported as saved', async () => {
  const folder = mkdtempSync(`${tmpdir()}/stock-count-`);
  const path = `${folder}/stock.db`;
  const random = seededRandom(3);
  let db = await openTestDatabase(path);
  const { inventoryId, itemIds } = await stockShop(db, shopItems(5));
  for (let kill = 0; kill < KILLS; kill++) {
    await db.close();
    const reported = await tapUntilKilled(
      [path, inventoryId, ...itemIds],
      random() * 25,
    );
    db = await openTestDatabase(path);
    const { units } = await db.read(tx => getInventory(tx, inventoryId));
    // The kill can fall between a commit and its report.
    expect([reported, reported + 1000]).toContain(units);
    expect(
      await db.read(tx =>
        tx.all('SELECT sum(quantity) AS units FROM countLines'),
      ),
    ).toEqual([{ units }]);
  }
  await db.close();
  rmSync(folder, { recursive: true });
}, 300000);
