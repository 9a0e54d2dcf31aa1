// What a user does to the whole app under Jest.
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../../App.js';
import { phone } from '../native/phone.js';
import { stockShop } from '../support/shopData.js';
import { openTestDatabase } from '../support/testDatabase.js';

jest.setTimeout(90000);
export const WAIT = { timeout: Number(process.env.WAIT_MS ?? 15000) };
// The whole app runs on real promises and timers, so its updates cannot all fall inside act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

export const HAMMER = '7801234567894';
export const sees = async text =>
  (await screen.findAllByText(text, {}, WAIT)).at(-1);
export const labelled = async label =>
  (await screen.findAllByLabelText(label, {}, WAIT)).at(-1);
async function press(element) {
  await waitFor(() => expect(element).toBeEnabled(), WAIT);
  // Not returned: a handler that opens a sheet settles only when the sheet closes.
  fireEvent.press(element);
}
export const tap = async text => press(await sees(text));
export const tapLabel = async label => press(await labelled(label));
export const type = async (label, text) =>
  fireEvent.changeText(await labelled(label), text);
export const gone = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0), WAIT);
export const show = code => phone.camera.show(code);

/** Opens the app on an empty count of two items. They are stored beforehand, which is quicker. */
export async function startCount() {
  const path = phone.databasePath('stock-guest.db');
  mkdirSync(dirname(path), { recursive: true });
  const db = await openTestDatabase(path);
  await stockShop(db, [
    { name: 'Martillo 16oz', price: 899000, barcode: HAMMER, sku: 'FER-0012' },
    { name: 'Brocha', price: 123450, barcode: 'B-1', sku: 'PIN-1' },
  ]);
  await db.close();
  const app = render(<App />);
  await tap('Inventories');
  await tap('Bodega enero');
  await sees('Nothing counted yet');
  return app;
}
