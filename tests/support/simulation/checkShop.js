import assert from 'node:assert/strict';
import { toRecord } from '../../../src/db/storage/tables.js';
import { RECORD_KINDS } from '../../../src/rules/records/kinds.js';
import { toSyncedRow } from '../../../src/rules/records/protocol.js';
import { stampTime } from '../../../src/rules/records/stamps.js';

const SHARED_ENTRIES = ['lostQuantity', 'lateCount'];

async function visibleState(phone) {
  const { dirty, ...money } = phone.workspace.settings.get().money;
  const state = {
    money,
    log: (await phone.log())
      .filter(entry => SHARED_ENTRIES.includes(entry.kind))
      .map(({ id, ...entry }) => JSON.stringify(entry))
      .sort(),
  };
  for (const kind of RECORD_KINDS) {
    state[kind] = (await phone.rows(kind)).map(row => ({
      ...toSyncedRow(kind, toRecord(kind, row)),
      photo: phone.device.stored.photos.get(row.photoLocalPath)?.toString(),
    }));
  }
  return state;
}

/** Syncs the phones on a shop's account, and throws unless they agree and nothing is lost. */
export async function checkShop(server, shop, phones) {
  for (const phone of phones) {
    await phone.signIn(shop.email);
  }
  for (const phone of [...phones, ...phones]) {
    await phone.sync();
  }
  const [state, ...others] = await Promise.all(phones.map(visibleState));
  others.forEach(other => assert.deepEqual(other, state));
  for (const phone of phones) {
    assert.deepEqual([phone.status.error, await phone.pending()], [null, 0]);
  }

  const held = state.countLines
    .flatMap(line => [line, ...(line.otherCounts ?? [])])
    .map(count => count.quantity)
    .filter(Boolean);
  const standing = [...shop.counts].filter(count => !shop.replaced.has(count));
  assert.deepEqual(
    standing.filter(count => !held.includes(count)),
    [],
    'lost counts',
  );
  const unchosen = counts =>
    [...counts].filter(count => !shop.chosen.has(count)).sort();
  assert.deepEqual(
    unchosen(held),
    unchosen(standing),
    'counts doubled, revived or from another account',
  );
  const stamps = RECORD_KINDS.flatMap(kind => state[kind]).flatMap(row =>
    Object.values(row.stamps),
  );
  assert.ok(
    stamps.every(stamp => stampTime(stamp) <= Date.now()),
    'stamps from the future',
  );
  assert.ok(
    [...state.items, ...state.inventories].every(
      row => row.name.startsWith(shop.email) || row.name === row.barcode,
    ),
    'rows crossed accounts',
  );

  const pictured = state.items.filter(
    item => item.photoRemoteUrl && !item.deletedAt,
  );
  const onServer = await server
    .db('photos')
    .where({ accountId: phones[0].workspace.owner, unusedSince: null });
  assert.ok(
    pictured.every(item => item.photo),
    'missing photos',
  );
  assert.equal(onServer.length, pictured.length, 'photos left on the server');
  return { photos: pictured.length };
}
