import fs from 'node:fs';
import { phone } from '../../tests/native/phone.js';
import { deleteDatabase, openDriver } from './sqlite';

const INSERT = 'INSERT INTO items VALUES (?, ?)';

async function openWithTable() {
  const driver = await openDriver('shop.db');
  await driver.exec('CREATE TABLE items (id INTEGER PRIMARY KEY, name TEXT)');
  return driver;
}

test('every commit is synced to a write-ahead log', async () => {
  const driver = await openDriver('shop.db');
  expect(await driver.all('PRAGMA journal_mode')).toEqual([
    { journal_mode: 'wal' },
  ]);
  expect(await driver.all('PRAGMA synchronous')).toEqual([{ synchronous: 2 }]);
  expect(await driver.all('PRAGMA fullfsync')).toEqual([{ fullfsync: 1 }]);
});

test('rows written with a reused statement are there after a restart', async () => {
  const driver = await openWithTable();
  await driver.run(INSERT, [1, 'Cañería']);
  await driver.run(INSERT, [2, null]);
  await driver.close();

  const reopened = await openDriver('shop.db');
  expect(await reopened.all('SELECT * FROM items')).toEqual([
    { id: 1, name: 'Cañería' },
    { id: 2, name: null },
  ]);
  expect(await reopened.all('SELECT * FROM items WHERE id > 2')).toEqual([]);
});

test('a failed statement reports its error, and works the next time', async () => {
  const driver = await openWithTable();
  await driver.run(INSERT, [1, 'a']);
  await expect(driver.run(INSERT, [1, 'b'])).rejects.toThrow('UNIQUE');
  await expect(driver.all('SELECT nothing')).rejects.toThrow('syntax error');
  await driver.run(INSERT, [2, 'b']);
  expect(await driver.all('SELECT id FROM items')).toHaveLength(2);
  await driver.close();
});

test('a bulk statement can be run again', async () => {
  const driver = await openWithTable();
  const names = JSON.stringify(Array(20_000).fill('Martillo'));
  const sql = 'INSERT INTO items (name) SELECT value FROM json_each(?)';
  await driver.run(sql, [names]);
  await driver.run(sql, [names]);
  expect(await driver.all('SELECT count(*) AS n FROM items')).toEqual([
    { n: 40_000 },
  ]);
});

test('a full disk fails writes but not reads', async () => {
  const driver = await openWithTable();
  phone.diskFull = true;
  await expect(driver.run(INSERT, [1, 'a'])).rejects.toThrow('disk is full');
  expect(await driver.all('SELECT * FROM items')).toEqual([]);
});

test('a damaged file is refused and left as it was', async () => {
  await (await openDriver('shop.db')).close();
  const damaged = 'not a database '.repeat(100);
  fs.writeFileSync(phone.databasePath('shop.db'), damaged);
  await expect(openDriver('shop.db')).rejects.toThrow('not a database');
  expect(fs.readFileSync(phone.databasePath('shop.db'), 'utf8')).toBe(damaged);
});

test('deleting removes the log files too, and a missing database is fine', async () => {
  await (await openWithTable()).close();
  fs.writeFileSync(phone.databasePath('shop.db-wal'), '');
  fs.writeFileSync(phone.databasePath('shop.db-shm'), '');
  await deleteDatabase('shop.db');
  await deleteDatabase('shop.db');
  expect(fs.readdirSync(phone.databasePath(''))).toEqual([]);
});
