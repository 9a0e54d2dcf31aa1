import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import ExcelJS from 'exceljs';
import App from '../../App.js';
import { phone } from '../native/phone.js';
import { readWorkbook } from '../support/readWorkbook.js';
import {
  gone,
  HAMMER,
  labelled,
  sees,
  show,
  startCount,
  tap,
  tapLabel,
  type,
  WAIT,
} from './user.js';

test('acceptance 1: an item added by its barcode is found by a search', async () => {
  render(<App />);
  await tap('Add item');
  await type('Name', 'Martillo 16oz');
  await type('Price', '8990');
  await tapLabel('Scan the barcode');
  await show(HAMMER);
  await screen.findByDisplayValue(HAMMER, {}, WAIT);
  await tap('Save');
  await type('Search', 'zzz');
  await sees('Nothing matches');
  await type('Search', 'mart');
  expect(await sees('Martillo 16oz')).toBeTruthy();
});

test('acceptance 2, 12, 4, 6 and 7: import, count, close and share', async () => {
  render(<App />);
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

  await tap('Scan');
  await show('PIN-1');
  await type('Quantity', '5');
  await tap('Set to 5');
  await gone('+10');
  await tap('Continuous');
  for (const quantity of [1, 2, 3]) {
    await phone.camera.showNothing(1000);
    await show(HAMMER);
    await sees(`+1 · now ${quantity}`);
  }
  await sees('2 products · 8 units · $33,142.50');
  await tapLabel('Back');

  await tap('Close inventory');
  await sees('Close this inventory?');
  await tap('Close inventory');
  await sees('Closed: the count is read-only.');
  await tapLabel('Brocha: 5');
  await sees('Inventory closed');
  await tap('Cancel');
  await gone('Inventory closed');

  await tapLabel('Export');
  for (const column of ['SKU', 'Barcode', 'Price']) {
    await tapLabel(column);
  }
  for (const place of [5, 4, 3, 2]) {
    fireEvent(
      await labelled(`Move Quantity, column ${place}`),
      'accessibilityAction',
      { nativeEvent: { actionName: 'moveUp' } },
    );
  }
  await tap('Generate');
  await waitFor(() => expect(phone.shared).toHaveLength(1), WAIT);
  expect((await readWorkbook(phone.shared[0].bytes))[0].rows).toEqual([
    ['Quantity', 'Item', 'Total'],
    [5, 'Brocha', 6172.5],
    [3, 'Martillo 16oz', 26970],
  ]);
});

test('acceptance 5: an unknown code is created and counted once', async () => {
  await startCount();
  await tap('Scan');
  await show('96385074');
  await screen.findByDisplayValue('96385074', {}, WAIT);
  await type('Name', 'Candado');
  await tap('Save and count 1');
  await gone('Unknown code');
  await show('96385074');
  expect(await sees('1 product · 1 unit · $0.00')).toBeTruthy();
  expect(phone.signals.sounds).toEqual(['unknown', 'counted']);
});

test('acceptance 10: a denied camera offers settings and a typed code; a full disk fails the tap', async () => {
  phone.camera.permission = 'denied';
  await startCount();
  await tap('Scan');
  await tap('Open settings');
  expect(phone.settingsOpened).toBe(1);
  await type('Barcode or SKU', HAMMER);
  await tapLabel('Use this code');
  await tap('+1');
  await sees('+1 · now 1');
  phone.diskFull = true;
  await tap('+10');
  await sees(/Not saved/);
  expect(screen.getByTestId('sheet-quantity')).toHaveTextContent('1');
});

test('acceptance 3: a 300-character QR is imported, scanned and exported whole', async () => {
  const code = 'Q123-'.repeat(60);
  const workbook = new ExcelJS.Workbook();
  workbook.addWorksheet('Items').addRows([
    ['name', 'barcode'],
    ['Caja', code],
  ]);
  phone.nextDocument = {
    name: 'items.xlsx',
    bytes: await workbook.xlsx.writeBuffer(),
  };
  render(<App />);
  await tap('Import a file');
  await tap('Choose a file');
  await sees('First rows');
  await tap('Import');
  await tap('Done');
  await tapLabel('Scan a code');
  await show(code);
  await sees('Quantity in each inventory');
  await tapLabel('Back');
  await tapLabel('Export the catalogue');
  await tap('Generate');
  await waitFor(() => expect(phone.shared).toHaveLength(1), WAIT);
  expect((await readWorkbook(phone.shared[0].bytes))[0].rows[1][2]).toBe(code);
});

test('a photo and its item survive a restart', async () => {
  const app = render(<App />);
  await tap('Add item');
  await type('Name', 'Caja');
  phone.nextPhoto = {};
  await tap('Choose from gallery');
  await sees('Remove photo');
  await tap('Save');
  await sees('Caja');
  app.unmount();
  render(<App />);
  await tap('Caja');
  await labelled('Photo of Caja');
  expect(phone.photoFiles()).toHaveLength(1);
  expect(phone.scratchFiles()).toEqual([]);
});
