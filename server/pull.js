import { PAGE_ROWS, fitPage } from '../src/rules/syncProtocol.js';
import { listChanges } from './storage/records.js';
import { assertIssued } from './storage/syncTimes.js';

/** One page of what changed after `since`, in commit order. */
export async function pull(db, accountId, { since, seen }) {
  await assertIssued(db, accountId, Math.max(since, seen));
  const changes = await listChanges(db, accountId, since, PAGE_ROWS + 1);
  const page = fitPage(changes, change => change.body.length);
  const recordsOf = kind =>
    page
      .filter(change => change.kind === kind)
      .map(change => JSON.parse(change.body));
  return {
    items: recordsOf('items'),
    inventories: recordsOf('inventories'),
    countLines: recordsOf('countLines').map(({ received, ...line }) => line),
    settings: recordsOf('settings')[0] ?? null,
    lostQuantities: recordsOf('lostQuantities'),
    lateCounts: recordsOf('lateCounts'),
    lastSyncAt: page.at(-1)?.syncedAt ?? since,
    more: changes.length > page.length,
    serverTime: Date.now(),
  };
}
