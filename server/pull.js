import { RECORD_KINDS } from '../src/rules/records/kinds.js';
import { PROTOCOL, fitPage } from '../src/rules/records/protocol.js';
import { listChanges } from './storage/syncedRows.js';
import { assertIssued } from './storage/syncTimes.js';

const LISTS = [...RECORD_KINDS, 'lostQuantities', 'lateCounts'];

/** One page of what changed after `since`, in commit order, as JSON text. */
export async function pull(db, accountId, { since, seen, limit }) {
  await assertIssued(db, accountId, Math.max(since, seen));
  const changes = await listChanges(db, accountId, since, limit + 1);
  const page = fitPage(changes.slice(0, limit), change => change.body.length);
  // Bodies are stored as JSON, so they go out without being parsed.
  const bodiesOf = kind =>
    page.filter(change => change.kind === kind).map(change => change.body);
  const fields = Object.entries({
    ...Object.fromEntries(LISTS.map(kind => [kind, `[${bodiesOf(kind)}]`])),
    settings: bodiesOf('settings')[0] ?? null,
    lastSyncAt: page.at(-1)?.syncedAt ?? since,
    more: changes.length > page.length,
    serverTime: Date.now(),
    protocol: PROTOCOL,
  });
  return `{${fields.map(([name, json]) => `"${name}":${json}`).join()}}`;
}
