// Counts until it is killed, printing the units after each change that is reported as saved.
import { writeSync } from 'node:fs';
import { addToCount } from '../../src/db/count/countWrites.js';
import { openTestDatabase } from './testDatabase.js';

const [path, inventoryId, ...itemIds] = process.argv.slice(2);
const db = await openTestDatabase(path);
for (let tap = 0; ; tap++) {
  const itemId = itemIds[tap % itemIds.length];
  const { inventory } = await db.write(tx =>
    addToCount(tx, inventoryId, itemId, 1000),
  );
  writeSync(1, `${inventory.units}\n`);
}
