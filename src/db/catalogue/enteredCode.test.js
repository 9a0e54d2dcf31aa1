import { stockShop } from '../../../tests/support/shopData.js';
import { openTestDatabase } from '../../../tests/support/testDatabase.js';
import { readEnteredCode } from './enteredCode.js';

const BY_HAND = null;
const STAYS_A_SEARCH = null;

test.each([
  ['FER-0012', BY_HAND, 'FER-0012'],
  ['96385074', BY_HAND, '96385074'],
  ['0012', BY_HAND, STAYS_A_SEARCH],
  ['martilo', BY_HAND, STAYS_A_SEARCH],
  ['martilo 16', BY_HAND, STAYS_A_SEARCH],
  ['martillo', 'martillo', STAYS_A_SEARCH],
  ['01234567', '01234567', '01234567'],
  ['FER-001', 'FER-001', 'FER-001'],
  ['martFER-0012', 'FER-0012', 'FER-0012'],
  ['mart96385074', '96385074', '96385074'],
  ['FER-0012', '0012', 'FER-0012'],
])('%j, ending in the burst %j, means %j', async (text, burst, code) => {
  const db = await openTestDatabase();
  await stockShop(db, [
    { name: 'Martillo 16oz', sku: 'FER-0012', barcode: '7801234567894' },
  ]);
  expect(await db.read(tx => readEnteredCode(tx, text, burst))).toBe(code);
});
