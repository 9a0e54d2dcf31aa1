import { listUnsent, settlePush } from '../db/pushQueue.js';
import { readProgress } from '../db/syncProgress.js';
import {
  RECORD_KINDS,
  fitPage,
  travellingPart,
} from '../rules/syncProtocol.js';
import { markMoneySent, unsentMoney } from './money.js';

const rowOf = ({ kind, record }) => ({
  ...travellingPart(kind, record),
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
    });
    if (await db.write(tx => settlePush(tx, page, answer))) {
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
