import { toRecord } from '../../src/db/storage/tables.js';
import { RECORD_KINDS } from '../../src/rules/records/kinds.js';
import { toSyncedRow } from '../../src/rules/records/protocol.js';
import { startPhone } from './testPhone.js';

export const OWNER = 'rosa@shop.example';

/** What a new phone gets by signing in as the owner of the server's fixtures. */
export async function downloadAccount(serverUrl) {
  const phone = await startPhone(serverUrl);
  await phone.signIn(OWNER);
  const account = {
    money: phone.workspace.settings.get().money,
    photos: [...phone.device.stored.photos.values()].map(bytes =>
      bytes.toString('hex'),
    ),
  };
  for (const kind of RECORD_KINDS) {
    const rows = await phone.rows(kind);
    account[kind] = rows.map(row => toSyncedRow(kind, toRecord(kind, row)));
  }
  await phone.stop();
  return account;
}
