// What a user does to the whole app under Jest.
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../../App.js';
import { phone } from '../native/phone.js';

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
// Not returned: a handler that opens a sheet settles only when the sheet closes.
const press = element => {
  fireEvent.press(element);
};
export const tap = async text => press(await sees(text));
export const tapLabel = async label => press(await labelled(label));
export const type = async (label, text) =>
  fireEvent.changeText(await labelled(label), text);
export const gone = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0), WAIT);
export const show = code => phone.camera.show(code);

export async function startCount() {
  phone.locale = { languageTag: 'en-US', currencyCode: 'USD' };
  const app = render(<App />);
  await tap('Import a file');
  const csv = `nombre;precio;código;sku\nMartillo 16oz;8990;${HAMMER};FER-0012\nBrocha;1.234,50;B-1;PIN-1`;
  phone.nextDocument = { name: 'lista.csv', bytes: Buffer.from(csv) };
  await tap('Choose a file');
  await sees('$1,234.50');
  await tap('Import');
  await tap('Done');
  await tap('Inventories');
  await tap('New inventory');
  await type('Name', 'Bodega enero');
  await tap('Start counting');
  await sees('Nothing counted yet');
  return app;
}
