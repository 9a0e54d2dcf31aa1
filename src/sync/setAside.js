import { saveValue } from '../db/storage/settings.js';
import { holdsData } from './guest.js';

// The workspaces that were left with data in them, as `{ userId, email, serverUrl, gone }`. The
// guest's has only a `userId`. Without this list, an account that can no longer be signed in to
// would keep its data out of reach.
const KEY = 'setAside';

export const listSetAside = async ({ keyValue }) =>
  JSON.parse((await keyValue.getItem(KEY)) ?? '[]');

export const findSetAside = async (device, owner) =>
  (await listSetAside(device)).find(entry => entry.userId === owner);

async function replaceEntry(device, owner, entries) {
  const others = (await listSetAside(device)).filter(
    entry => entry.userId !== owner,
  );
  await saveValue(device.keyValue, KEY, [...others, ...entries]);
}

export async function setAside(device, { workspace, account }) {
  const { email, serverUrl, gone } = account ?? {};
  const entry = { userId: workspace.owner, email, serverUrl, gone };
  await replaceEntry(
    device,
    workspace.owner,
    (await holdsData(workspace)) ? [entry] : [],
  );
}

export const forgetSetAside = (device, owner) =>
  replaceEntry(device, owner, []);
