// A fixture of a signed-in device is a folder, named after the release that wrote it:
//   Documents/           the app's files, laid out as on a phone
//   asyncStorage.json    its key-value store
//   keychain.json        its secrets, by keychain service
//   server.db or .sql    its server's SQLite file, or a dump of its PostgreSQL database
//   expected.json        what that release showed at launch, and after the next sync
import { readdirSync, readFileSync } from 'node:fs';
import { readStoredData } from './storedData.js';

export const DEVICE_FIXTURES = 'tests/fixtures/devices';
export const SERVER_ENGINE = process.env.TEST_POSTGRES_URL
  ? 'postgres'
  : 'sqlite';

export const listDeviceFixtures = () =>
  readdirSync(DEVICE_FIXTURES)
    .filter(name => name.endsWith(SERVER_ENGINE))
    .map(name => `${DEVICE_FIXTURES}/${name}`);

/** The fixture's three JSON files. `serverUrl` takes the place of the address stored in them. */
export function readDeviceFixture(folder, serverUrl) {
  const textOf = name => readFileSync(`${folder}/${name}.json`, 'utf8');
  const storedUrl = JSON.parse(textOf('expected')).atLaunch.account.serverUrl;
  const read = name =>
    JSON.parse(textOf(name).replaceAll(storedUrl, serverUrl ?? storedUrl));
  return {
    asyncStorage: Object.entries(read('asyncStorage')),
    keychain: Object.entries(read('keychain')),
    expected: read('expected'),
  };
}

/** Everything that a started phone holds. `readPhoto` gives a photo's bytes by its name. */
export async function readStoredDevice({ workspace, status }, readPhoto) {
  const data = await workspace.db.read(readStoredData);
  const photos = {};
  for (const { name, photoLocalPath } of data.items) {
    if (photoLocalPath) {
      photos[name] = (await readPhoto(photoLocalPath)).toString('hex');
    }
  }
  return {
    ...data,
    photos,
    settings: workspace.settings.get(),
    account: status.account,
    signedIn: status.signedIn,
  };
}
