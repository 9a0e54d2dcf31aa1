import { editMoney } from '../db/storage/settings.js';
import { atTimeZero, retimeStamp, stampTime } from '../rules/records/stamps.js';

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

/** Passes the time of an unsent change that was made after `time` through `correct`. */
export async function retimeMoney(settings, time, correct) {
  const unsent = unsentMoney(settings);
  if (unsent && stampTime(unsent.stamp) > time) {
    await change(settings, ({ stamp }) => ({
      stamp: retimeStamp(stamp, correct),
    }));
  }
}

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
export async function proposeMoney(settings, clock) {
  if (settings.get().money.stamp !== null) {
    return false;
  }
  await settings.update(editMoney({}, atTimeZero(clock)));
  return true;
}
