import { copyGuestRows } from '../db/syncing/guestCopy.js';
import {
  countContents,
  hasPrices,
  pairItems,
} from '../db/syncing/guestReads.js';
import { readProgress, saveProgress } from '../db/syncing/syncProgress.js';
import { editMoney } from '../db/storage/settings.js';
import {
  GUEST,
  countUnsent,
  eraseWorkspace,
  visitWorkspace,
} from '../db/storage/workspace.js';
import { connect } from './connection.js';
import { greetServer } from './greeting.js';
import { exchangeRows } from './run.js';

// A plan says what becomes of a source's data in an account: 'upload' (the account is empty),
// 'merge', 'relabel' (merge, and take its prices as being in the account's currency) or 'replace'.

const isEmpty = ({ items, inventories }) => !items && !inventories;

export const holdsData = async ({ db }) =>
  !isEmpty(await db.read(countContents));

const moneyOf = ({ settings }) => settings.get().money;

/** The two currency codes if they differ, else null. An account that has none takes the source's. */
function currenciesOf(source, target) {
  const [local, account] = [source, target].map(moneyOf);
  return account.stamp && account.currencyCode !== local.currencyCode
    ? { local: local.currencyCode, account: account.currencyCode }
    : null;
}

const compare = (source, target) =>
  source.db.read(sourceTx =>
    target.db.read(async tx => ({
      local: await countContents(sourceTx),
      account: await countContents(tx),
      joined: (await pairItems(tx, sourceTx)).onBothSides,
      currencies: (await hasPrices(sourceTx))
        ? currenciesOf(source, target)
        : null,
    })),
  );

const wasNeverUsed = async workspace =>
  (await workspace.db.read(readProgress)).finishedAt === null &&
  (await countUnsent(workspace)) === 0;

/** Gives the source's edits their true times. This account issued none of its sync times. */
const checkClock = (source, server) =>
  greetServer({
    ...source,
    server: { pull: query => server.pull({ ...query, since: 0 }) },
  });

/** Downloads the account, and returns a plan, or null if the user cancels. */
export async function planMove(
  device,
  source,
  login,
  { chooseMerge, fromAccount },
) {
  if (!(await holdsData(source))) {
    return 'merge';
  }
  const server = connect(login);
  await checkClock(source, server);
  const sides = await visitWorkspace(device, login.userId, async target => {
    await exchangeRows({ ...target, server, device, noteChange: () => {} });
    return compare(source, target);
  });
  // Whoever deleted an account and made it again may want it empty, so they are always asked.
  const plan =
    isEmpty(sides.account) && !fromAccount
      ? 'merge'
      : await chooseMerge({ ...sides, fromAccount });
  if (!plan && (await visitWorkspace(device, login.userId, wasNeverUsed))) {
    await eraseWorkspace(device, login.userId);
  }
  return plan === 'merge' && isEmpty(sides.account) ? 'upload' : (plan ?? null);
}

/** Prices keep their meaning: the currency is the source's only where the target has no other. */
function withSettingsOf(source, plan, clock) {
  const { money, ...preferences } = source.settings.get();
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

/** Without this, a later correction of the guest's clock would also move the account's stamps. */
async function inheritClock(tx, sourceTx) {
  const { checkedAt, seen } = await readProgress(sourceTx);
  await saveProgress(tx, { checkedAt, seen });
  const { offset, stampLead } = sourceTx.clock;
  Object.assign(tx.clock, { offset, stampLead });
}

/** The rows go last and in one transaction, so if this throws the target has none of them. */
export function copyWorkspace(device, { from, to, plan }) {
  return visitWorkspace(device, from, source =>
    visitWorkspace(device, to, async target => {
      const { db, settings } = target;
      await settings.update(withSettingsOf(source, plan, db.clock));
      if (plan === 'replace' || !(await holdsData(source))) {
        return;
      }
      const foreignPrices =
        plan === 'merge' && currenciesOf(source, target) !== null;
      const { stamp, dirty, ...money } = moneyOf(
        foreignPrices ? source : target,
      );
      await source.db.read(sourceTx =>
        db.write(async tx => {
          if (to === GUEST) {
            await inheritClock(tx, sourceTx);
          }
          await copyGuestRows(tx, sourceTx, { foreignPrices, money });
        }),
      );
    }),
  );
}
