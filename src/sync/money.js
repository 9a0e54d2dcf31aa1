import { editMoney } from '../db/storage/settings.js';

// The currency and decimals live in the settings, outside the database, and sync as one record.

const change = (settings, changesFor) =>
  settings.update(({ money }) => ({
    money: { ...money, ...changesFor(money) },
  }));

export function unsentMoney(settings) {
  const { dirty, ...money } = settings.get().money;
  return dirty ? money : null;
}

export const markMoneySent = (settings, sent) =>
  change(settings, money => ({ dirty: money.stamp !== sent.stamp }));

export const markMoneyUnsent = settings =>
  change(settings, money => ({ dirty: money.stamp !== null }));

/** Returns whether the screens now have another currency to show. */
export async function savePulledMoney(settings, pulled) {
  const before = settings.get().money;
  const { money } = await change(settings, ({ dirty }) =>
    dirty ? {} : pulled,
  );
  return (
    money.currencyCode !== before.currencyCode ||
    money.decimals !== before.decimals
  );
}

/**
 * Gives an account that has no currency this device's, so that phones from two regions agree.
 * It is stamped at time zero, so any real choice beats it. Returns whether it did.
 */
export async function proposeMoney(settings, { deviceId }) {
  if (settings.get().money.stamp !== null) {
    return false;
  }
  await settings.update(editMoney({}, { deviceId, now: () => 0 }));
  return true;
}
