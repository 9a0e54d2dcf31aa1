import { randomUUID } from 'node:crypto';
import { folders } from '../../../tests/native/state.js';
import { openNodeDriver } from '../../../tests/support/nodeDriver.js';
import { openDatabase } from '../../db/storage/database.js';
import { readMeta, writeMeta } from '../../db/storage/meta.js';
import { surviveFullStorage } from './surviveFullStorage.web.js';

const noRoom = () => Promise.reject(new Error('QuotaExceededError: No space'));
let storage;
let db;

/** Real SQLite, on storage that runs out before or after the statement that `storage` names. */
function connect() {
  storage.connections += 1;
  const driver = openNodeDriver(`${folders.documents}/test.db`);
  const failing = call => async (sql, params) => {
    for (const moment of ['before', 'after']) {
      if (moment === 'after') {
        await call(sql, params);
      }
      if (storage[moment]?.test(sql)) {
        storage.isFull = true;
        await driver.close().then(noRoom);
      }
    }
  };
  return { ...driver, exec: failing(driver.exec), run: failing(driver.run) };
}

const save = units => db.write(tx => writeMeta(tx, 'units', units));
const saved = () => db.read(tx => readMeta(tx, 'units'));

beforeEach(async () => {
  storage = { connections: 0 };
  global.caches = {
    open: async () => ({ put: async () => storage.isFull && noRoom() }),
    delete: async () => {},
  };
  db = await openDatabase(await surviveFullStorage(connect), {
    newId: randomUUID,
  });
  await save(1);
});
afterEach(() => db.close());

test.each([/INSERT/, /COMMIT/])(
  'with no room for %s, nothing is saved until there is room',
  async statement => {
    storage.before = statement;
    for (const units of [2, 3, 4]) {
      await expect(save(units)).rejects.toMatchObject({ code: 'diskFull' });
      expect(await saved()).toBe(1);
    }
    expect(storage.connections).toBe(2);

    storage = {};
    await save(5);
    expect(await saved()).toBe(5);
  },
);

test('a change that was saved as the room ran out is reported as saved', async () => {
  storage.after = /COMMIT/;
  await save(2);
  expect(await saved()).toBe(2);
  await expect(save(3)).rejects.toMatchObject({ code: 'diskFull' });
});
