// Starts a long write, says so when it is half-way, and waits there to be killed.
import { writeSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { combineInventories } from '../../src/db/inventories/combine.js';
import { zeroRest } from '../../src/db/inventories/zeroRest.js';
import { openTestDatabase } from './testDatabase.js';

const [path, name, ...ids] = process.argv.slice(2);

async function report(fraction) {
  if (fraction >= 0.5) {
    writeSync(1, String(fraction));
    await setTimeout(600_000);
  }
}

const WRITES = {
  combine: tx => combineInventories(tx, ids, { name: 'Both' }, report),
  zeroRest: tx => zeroRest(tx, ids[0], report),
};

const db = await openTestDatabase(path);
// With so little memory the unfinished write spills to the disk, as a large one does.
await db.read(tx => tx.exec('PRAGMA cache_size = 10'));
await db.write(WRITES[name]);
