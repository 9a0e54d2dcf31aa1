import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import JSZip from 'jszip';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Share from 'react-native-share';
import { Provider } from 'react-redux';
import App from '../../App.js';
import { Overlays } from '../../src/components/overlays/Overlays.js';
import { setCount } from '../../src/db/count/countWrites.js';
import { t } from '../../src/i18n/index.js';
import ExportScreen from '../../src/screens/export/ExportScreen.js';
import { createAppStore } from '../../src/store/app/createAppStore.js';
import { closeApp, openApp, read } from '../../src/store/app/workspace.js';
import { phone } from '../native/phone.js';
import { readWorkbook } from '../support/readWorkbook.js';
import { stockShop } from '../support/shopData.js';
import { openTestDatabase } from '../support/testDatabase.js';
import { HAMMER, labelled, sees, tap, tapLabel, WAIT } from './user.js';

const NOT_WRITTEN = /^The file could not be written/;
const XLSX_NAME = /^Bodega enero \d{4}-\d\d-\d\d\.xlsx$/;

const button = name => screen.getAllByRole('button', { name }).at(-1);
const isReady = name => waitFor(() => expect(button(name)).toBeEnabled(), WAIT);
const isWorking = name => waitFor(() => expect(button(name)).toBeBusy(), WAIT);
const columnOrder = () =>
  screen
    .getAllByLabelText(/^Move /)
    .map(handle => handle.props.accessibilityLabel.match(/^Move (\w+)/)[1]);
const perform = async (label, actionName) =>
  fireEvent(await labelled(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

/** Taps a button, and gives the one file that it adds to `phone.shared` or `phone.saved`. */
async function fileFrom(name, files = phone.shared) {
  const before = files.length;
  await tap(name);
  await waitFor(() => expect(files).toHaveLength(before + 1), WAIT);
  await isReady(name);
  return files.at(-1);
}
const generate = async () => readWorkbook((await fileFrom('Generate')).bytes);

const ITEMS = [
  { name: 'Martillo 16oz', price: 899000, barcode: HAMMER, sku: 'FER-0012' },
  { name: 'Brocha', price: 123450, barcode: 'B-1', sku: 'PIN-1' },
];

// Tapping a count in, and drawing the screens under this one, would take most of these tests' time.

/** Stores a count of three hammers, with the brush not counted, and gives its id. */
async function storeCount(change = () => {}) {
  phone.locale = { languageTag: 'en-US', currencyCode: 'USD' };
  const path = phone.databasePath('stock-guest.db');
  mkdirSync(dirname(path), { recursive: true });
  const db = await openTestDatabase(path);
  const { inventoryId, itemIds } = await stockShop(db, ITEMS);
  await db.write(tx => setCount(tx, inventoryId, itemIds[0], 3000));
  await db.write(change);
  await db.close();
  return inventoryId;
}

const Stack = createNativeStackNavigator();
let store;

/** Draws that count's Export screen alone, on the app's own store. */
async function openExport(change) {
  const params = {
    inventoryId: await storeCount(change),
    name: 'Bodega enero',
  };
  store = createAppStore();
  await store.dispatch(openApp());
  render(
    <GestureHandlerRootView>
      <Provider store={store}>
        <Overlays>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen
                name="Export"
                component={ExportScreen}
                initialParams={params}
              />
            </Stack.Navigator>
          </NavigationContainer>
        </Overlays>
      </Provider>
    </GestureHandlerRootView>,
  );
  await sees(/^1 row · /);
}

async function closeStore() {
  await store?.dispatch(closeApp());
  store = null;
}

async function restartAsWholeApp() {
  screen.unmount();
  await closeStore();
  phone.kill();
  render(<App />);
}

/** Taps Generate, and holds the export at its first read until the function it gives is called. */
async function startGenerating() {
  let release;
  const held = new Promise(resolve => (release = resolve));
  fireEvent.press(button('Generate'));
  store.dispatch(read(() => held));
  await labelled('Making the file');
  return release;
}

afterEach(closeStore);
afterEach(() => jest.restoreAllMocks());

test('the preview and the file follow the columns and both switches', async () => {
  await openExport();
  expect(await labelled('Include items not counted')).not.toBeChecked();
  expect(await labelled('Add a totals sheet')).not.toBeChecked();
  for (const label of ['SKU', 'Barcode', 'Include items not counted']) {
    await tapLabel(label);
  }
  await tapLabel('Add a totals sheet');
  await perform('Move Item, column 1', 'moveDown');
  await perform('Total', 'moveUp');
  const summary = (await sees(/^2 rows · /)).props.children;
  expect(await labelled('Preview')).toHaveTextContent(
    'ItemPriceTotalQuantityBrocha1,234.50Martillo 16oz8,990.0026,970.003',
  );

  const { name, mimeType, bytes } = await fileFrom('Generate');
  expect(name).toMatch(XLSX_NAME);
  expect(summary).toContain(name);
  expect(mimeType).toMatch(/spreadsheetml\.sheet$/);
  const [table, totals] = await readWorkbook(bytes);
  expect(table.rows).toEqual([
    ['Item', 'Price', 'Total', 'Quantity'],
    ['Brocha', 1234.5, null, null],
    ['Martillo 16oz', 8990, 26970, 3],
  ]);
  expect(totals.rows).toContainEqual(['Value', 26970]);
});

test('the switches work again after a press on a handle that was no drag', async () => {
  await openExport();
  const handle = await labelled('Move SKU, column 2');
  const { onPressOut } = screen.UNSAFE_getAllByProps({
    label: 'Move SKU, column 2',
  })[0].props;
  fireEvent(handle, 'pressIn', { nativeEvent: {} });
  await tapLabel('Price');
  expect(await labelled('Price')).toBeChecked();

  // fireEvent skips a held row, but a phone ends the touch on the view where it began.
  act(onPressOut);
  await waitFor(() => expect(handle).not.toBeOnTheScreen(), WAIT);
  await tapLabel('Price');
  expect(await labelled('Price')).not.toBeChecked();
});

test('the choice is there after a restart, with the place of a column that is off', async () => {
  await openExport();
  const actionsOf = async label =>
    (await labelled(label)).props.accessibilityActions.map(a => a.label);
  expect(await actionsOf('Item')).toEqual(['Move down']);
  expect(await actionsOf('Notes')).toEqual(['Move up']);
  await perform('Notes', 'moveUp');
  await perform('Item', 'moveDown');
  await tapLabel('Barcode');
  await tapLabel('Add a totals sheet');
  const [before] = await generate();

  await restartAsWholeApp();
  await tap('Inventories');
  await tap('Bodega enero');
  await sees('Close inventory');
  await tapLabel('Export');
  await sees(/^1 row · /);
  expect(columnOrder().join(' ')).toBe(
    'SKU Item Barcode Price Quantity Notes Total',
  );
  const [after, totals] = await generate();
  expect(after.rows[0]).toEqual(['SKU', 'Item', 'Price', 'Quantity', 'Total']);
  expect([after, totals.name]).toEqual([before, 'Totals']);
});

test('a choice that cannot be saved says so, and still makes this file', async () => {
  await openExport();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await tapLabel('Notes');
  await sees(/not saved/i);
  expect((await generate())[0].rows[0]).toContain('Notes');
});

test('with no column chosen, both buttons are disabled and the screen says why', async () => {
  await openExport();
  for (const name of ['Item', 'SKU', 'Barcode', 'Price', 'Quantity', 'Total']) {
    await tapLabel(name);
  }
  await sees('Switch on at least one column.');
  expect(button('Generate')).toBeDisabled();
  expect(button('Save to…')).toBeDisabled();
  await tapLabel('Barcode');
  expect((await generate())[0].rows).toEqual([['Barcode'], [HAMMER]]);
});

test('Generate shows that it is working, and a second tap starts nothing', async () => {
  await openExport();
  let closeSheet;
  const open = jest
    .spyOn(Share, 'open')
    .mockReturnValue(new Promise(resolve => (closeSheet = resolve)));
  // All three land before the screen is drawn again.
  ['Generate', 'Generate', 'Save to…']
    .map(button)
    .forEach(pill => fireEvent.press(pill));
  await isWorking('Generate');
  await waitFor(() => expect(open).toHaveBeenCalled(), WAIT);
  await waitFor(() => expect(button('Save to…')).toBeDisabled(), WAIT);
  closeSheet({ success: true });
  await isReady('Generate');
  expect(open).toHaveBeenCalledTimes(1);
  expect(phone.scratchFiles()).toHaveLength(1);
});

test('Cancel makes no file and is no error, and the next export works', async () => {
  await openExport();
  const release = await startGenerating();
  await tap('Cancel');
  release();
  await isReady('Generate');
  expect([phone.shared, phone.scratchFiles()].flat()).toEqual([]);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.queryByRole('progressbar')).toBeNull();
  expect((await generate())[0].rows).toHaveLength(2);
});

test('an item that was counted twice is asked about before a file is made', async () => {
  const otherCounts = JSON.stringify([{ quantity: 5000 }]);
  await openExport(tx =>
    tx.run('UPDATE countLines SET otherCounts = ?', [otherCounts]),
  );
  await tap('Generate');
  await sees('1 item was counted twice');
  expect(phone.shared).toEqual([]);
  await tap(t('conflicts.goOn'));
  await waitFor(() => expect(phone.shared).toHaveLength(1), WAIT);
});

test.each(['ios', 'android'])(
  'on %s, dismissing a sheet is no error, and Save to… keeps the file',
  async platform => {
    phone.setPlatform(platform);
    await openExport();
    phone.dismissSheets = true;
    for (const name of ['Generate', 'Save to…']) {
      await tap(name);
      await isWorking(name);
      await isReady(name);
      expect(screen.queryByText(NOT_WRITTEN)).toBeNull();
      expect(screen.queryByText('File saved')).toBeNull();
    }

    phone.dismissSheets = false;
    const { name, bytes } = await fileFrom('Save to…', phone.saved);
    await sees('File saved');
    expect(name).toMatch(XLSX_NAME);
    expect((await readWorkbook(bytes))[0].rows[1]).toContain(26970);
    expect(phone.shared).toEqual([]);
  },
);

test('a failed write says what to do, leaves no file, and can be tried again', async () => {
  await openExport();
  phone.diskFull = true;
  for (const name of ['Generate', 'Save to…']) {
    await tap(name);
    await isWorking(name);
    await sees(NOT_WRITTEN);
  }
  expect([phone.shared, phone.saved, phone.scratchFiles()].flat()).toEqual([]);
  phone.diskFull = false;
  await generate();
  expect(screen.queryByText(NOT_WRITTEN)).toBeNull();
});

test('the catalogue has no switches, its own choice, and blank quantities and totals', async () => {
  await openExport();
  await tapLabel('SKU');
  await restartAsWholeApp();
  await tapLabel('Export the catalogue');
  await sees(/^2 rows · Catalogue /);
  expect(screen.queryByLabelText('Add a totals sheet')).toBeNull();
  for (const name of ['Quantity', 'Total', 'Notes']) {
    await tapLabel(name);
  }
  expect((await generate())[0].rows).toEqual([
    ['Item', 'SKU', 'Barcode', 'Price', 'Quantity', 'Total'],
    ['Brocha', 'PIN-1', 'B-1', 1234.5, null, null],
    ['Martillo 16oz', 'FER-0012', HAMMER, 8990, null, null],
  ]);
});

test('Export all data shows its progress, reports a failed write, and shares a zip offline', async () => {
  await storeCount();
  render(<App />);
  await phone.setOnline(false);
  await tap('Settings');
  phone.diskFull = true;
  await tap('Export all data');
  await screen.findByRole('progressbar', { name: 'Export all data' }, WAIT);
  await sees(NOT_WRITTEN);

  phone.diskFull = false;
  const { name, mimeType, bytes } = await fileFrom('Export all data');
  expect([name.slice(-4), mimeType]).toEqual(['.zip', 'application/zip']);
  expect(screen.queryByText(NOT_WRITTEN)).toBeNull();
  const [catalogue, count] = (await JSZip.loadAsync(bytes)).file(/./);
  expect(catalogue.name).toMatch(/^Catalogue /);
  expect(count.name).toMatch(XLSX_NAME);
  const [table] = await readWorkbook(await count.async('uint8array'));
  expect(table.rows).toEqual([
    ['Item', 'SKU', 'Barcode', 'Price', 'Quantity', 'Total', 'Notes'],
    ['Martillo 16oz', 'FER-0012', HAMMER, 8990, 3, 26970, null],
  ]);
});
