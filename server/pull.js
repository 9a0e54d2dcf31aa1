import { PAGE_ROWS, fitPage } from '../src/rules/records/protocol.js';
import { listChanges } from './storage/syncedRows.js';
import { assertIssued } from './storage/syncTimes.js';

const jsonList = bodies => `[${bodies.join()}]`;

function withoutReceived(body) {
  const { received, ...line } = JSON.parse(body);
  return JSON.stringify(line);
}

/** One page of what changed after `since`, in commit order, as JSON text. */
export async function pull(db, accountId, { since, seen }) {
  await assertIssued(db, accountId, Math.max(since, seen));
  const changes = await listChanges(db, accountId, since, PAGE_ROWS + 1);
  const page = fitPage(changes, change => change.body.length);
  // Bodies are stored as JSON, so they go out without being parsed.
  const bodiesOf = kind =>
    page.filter(change => change.kind === kind).map(change => change.body);
  const fields = Object.entries({
    items: jsonList(bodiesOf('items')),
    inventories: jsonList(bodiesOf('inventories')),
    countLines: jsonList(bodiesOf('countLines').map(withoutReceived)),
    settings: bodiesOf('settings')[0] ?? null,
    lostQuantities: jsonList(bodiesOf('lostQuantities')),
    lateCounts: jsonList(bodiesOf('lateCounts')),
    lastSyncAt: page.at(-1)?.syncedAt ?? since,
    more: changes.length > page.length,
    serverTime: Date.now(),
  });
  return `{${fields.map(([name, json]) => `"${name}":${json}`).join()}}`;
}
