import { listUnsent, savePushAnswer } from '../db/syncing/pushQueue.js';
import { readProgress } from '../db/syncing/syncProgress.js';
import { RECORD_KINDS } from '../rules/records/kinds.js';
import { PROTOCOL, fitPage, toSyncedRow } from '../rules/records/protocol.js';
import { markMoneySent, unsentMoney } from './money.js';

const rowOf = ({ kind, record }) => ({
  ...toSyncedRow(kind, record),
  version: record.version,
});

const listsOf = page =>
  Object.fromEntries(
    RECORD_KINDS.map(kind => [
      kind,
      page.filter(row => row.kind === kind).map(rowOf),
    ]),
  );

/** Sends every unsent row once, a page at a time. The currency goes with the first page. */
export async function pushChanges({ db, settings, server, noteChange }) {
  const after = {};
  for (let money = unsentMoney(settings); ; money = null) {
    const page = fitPage(
      await db.read(tx => listUnsent(tx, after)),
      row => JSON.stringify(rowOf(row)).length,
    );
    if (!page.length && !money) {
      return;
    }
    const { seen } = await db.read(readProgress);
    const answer = await server.push({
      ...listsOf(page),
      settings: money,
      seen,
      protocol: PROTOCOL,
    });
    if (await db.write(tx => savePushAnswer(tx, page, answer))) {
      noteChange();
    }
    if (money && !answer.rejected.some(row => row.kind === 'settings')) {
      await markMoneySent(settings, money);
    }
    for (const { kind, position } of page) {
      after[kind] = position;
    }
  }
}
