import { AppError } from '../../rules/AppError.js';
import { FIRST_EXPORT_PRESET } from '../../rules/exportPreset.js';
import { createQueue } from '../../rules/queue.js';
import { nextStamp } from '../../rules/records/stamps.js';

const firstSettings = currencyCode => ({
  // One stamped record, since it travels with the account. No stamp means never chosen.
  money: {
    currencyCode: currencyCode ?? 'USD',
    decimals: 2,
    stamp: null,
    dirty: false,
  },
  continuousScan: false,
  sound: true,
  exportPreset: FIRST_EXPORT_PRESET,
});

export function failWrite(cause) {
  const code = cause.code === 'diskFull' ? 'diskFull' : 'writeFailed';
  throw new AppError(code, {}, { cause });
}

export const saveValue = (keyValue, key, value) =>
  keyValue.setItem(key, JSON.stringify(value)).catch(failWrite);

/** One owner's settings, kept as one JSON value in the key-value store. */
export async function openSettings(keyValue, owner, { currencyCode }) {
  const key = `settings.${owner}`;
  const stored = await keyValue.getItem(key);
  let current = {
    ...firstSettings(currencyCode),
    ...JSON.parse(stored ?? '{}'),
  };
  if (!stored) {
    // Saved at once, so the currency stays when the phone changes region.
    await keyValue.setItem(key, JSON.stringify(current));
  }

  const queue = createQueue();
  return {
    get: () => current,
    /** `change` maps the settings to the entries to replace. They show only once saved. */
    update: change =>
      queue.run(async () => {
        const next = { ...current, ...change(current) };
        await saveValue(keyValue, key, next);
        current = next;
        return next;
      }),
    erase: () => queue.run(() => keyValue.removeItem(key)),
  };
}

export const editMoney =
  (changes, clock) =>
  ({ money }) => ({
    money: {
      ...money,
      ...changes,
      stamp: nextStamp(money.stamp, clock),
      dirty: true,
    },
  });
