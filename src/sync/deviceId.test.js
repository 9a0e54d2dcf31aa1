import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openNodeDriver } from '../../tests/support/nodeDriver.js';
import { setUpSync, syncInTurn } from '../../tests/support/syncShop.js';
import { createTestDevice } from '../../tests/support/testPhone.js';

const world = setUpSync();
const folder = mkdtempSync(join(tmpdir(), 'stock-count-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** What a phone's backup carries over: its databases and settings, but not its keychain. */
async function restoreOnNewDevice({ stored }) {
  const device = createTestDevice();
  stored.values.forEach((value, key) => device.stored.values.set(key, value));
  for (const [name, driver] of stored.databases) {
    await driver.run('VACUUM INTO ?', [join(folder, name)]);
    device.stored.databases.set(name, openNodeDriver(join(folder, name)));
  }
  return device;
}

test('a phone set up from the backup of another has its counts told apart', async () => {
  const { a, email, count } = await world.shop();
  const copy = await world.phone(await restoreOnNewDevice(a.device));
  await count(a, 5000);
  await count(copy, 7000);
  await copy.signIn(email);
  await syncInTurn(a);
  const [entry] = await a.log();
  expect([entry.lostQuantity, entry.keptQuantity].sort()).toEqual([5000, 7000]);
});

test('a phone keeps its id through a restart, signed out or with a locked keychain', async () => {
  const { a } = await world.shop();
  const { deviceId } = a.workspace.db.clock;
  await a.manager.signOut();
  await a.stop();
  const readSecret = () => Promise.reject(new Error('locked'));
  for (const device of [{ ...a.device, readSecret }, a.device]) {
    const again = await world.phone(device);
    expect(again.workspace.db.clock.deviceId).toBe(deviceId);
    await again.stop();
  }
});
