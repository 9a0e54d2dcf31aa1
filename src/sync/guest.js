import { copyGuestRows, countContents } from '../db/syncing/guestCopy.js';
import { listPhotoFiles } from '../db/syncing/photoQueue.js';
import { editMoney } from '../db/storage/settings.js';
import {
  GUEST,
  eraseWorkspace,
  visitWorkspace,
} from '../db/storage/workspace.js';
import { exchangeRows } from './run.js';

/**
 * Decides what becomes of the guest's data: 'upload' (the account is empty), 'merge', 'replace',
 * or null if the user cancels. It downloads the account first and leaves the guest untouched.
 */
export async function planForGuest(
  device,
  guest,
  { userId, hasData, server, chooseMerge },
) {
  const contents = await guest.db.read(countContents);
  if (!contents.items && !contents.inventories) {
    return 'merge';
  }
  const plan = hasData ? await chooseMerge(contents) : 'upload';
  if (plan) {
    await visitWorkspace(device, userId, workspace =>
      exchangeRows({ ...workspace, server, device, noteChange: () => {} }),
    );
  }
  return plan ?? null;
}

/** Prices keep their meaning: the currency is the guest's only where the account has no other. */
function withGuestSettings(guest, plan, clock) {
  const { money, ...preferences } = guest.settings.get();
  const currency = {
    currencyCode: money.currencyCode,
    decimals: money.decimals,
  };
  return current => {
    if (plan === 'upload') {
      return { ...preferences, ...editMoney(currency, clock)(current) };
    }
    return current.money.stamp
      ? preferences
      : { ...preferences, money: { ...current.money, ...currency } };
  };
}

/** The rows go last and in one transaction, so if this throws the account has none of them. */
export function copyGuest(device, userId, plan) {
  return visitWorkspace(device, GUEST, guest =>
    visitWorkspace(device, userId, async ({ db, settings }) => {
      await settings.update(withGuestSettings(guest, plan, db.clock));
      if (plan !== 'replace') {
        await guest.db.read(guestTx =>
          db.write(tx => copyGuestRows(tx, guestTx)),
        );
      }
    }),
  );
}

/** Photo files are in one folder, so those that the account took over stay. */
export async function eraseGuest(device, userId) {
  const taken = await visitWorkspace(device, userId, ({ db }) =>
    db.read(listPhotoFiles),
  );
  await eraseWorkspace(device, GUEST, new Set(taken));
}
