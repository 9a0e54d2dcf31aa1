import { render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import App from '../../App.js';
import { phone } from '../native/phone.js';
import { typeInto } from '../native/typeInto.js';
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

// The list reuses its views, so their order in the tree is not their order on screen.
const placeOf = view => view.props.index ?? placeOf(view.parent);
const rowOrder = () =>
  screen
    .getAllByLabelText(/^One more /)
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map(button => button.props.accessibilityLabel.replace('One more ', ''));

async function switchOnContinuous() {
  await tapLabel('More');
  await tap('Continuous: each scan adds 1');
  await tapLabel('Close');
  await gone('History');
}

const typeCode = code =>
  typeInto(
    () => screen.getAllByTestId('key-listener', { hidden: true }).at(-1),
    `${code}\n`,
  );

test('after a quick-create with the torch on, it scans again and torch and button agree', async () => {
  await startCount();
  await tap('Scan');
  await tap('Continuous');
  await tapLabel('Torch');
  await show('96385074');
  await type('Name', 'Candado');
  await tap('Save and count 1');
  await gone('Unknown code');
  await show(HAMMER);
  await sees('2 products · 2 units · $8,990.00');
  expect(phone.camera.torch).toBe(true);
  expect(await labelled('Torch')).toBeChecked();
  expect(phone.keptAwake).toBeGreaterThan(0);
  await tapLabel('Back');
  await waitFor(() => expect(phone.camera.isRunning).toBe(false), WAIT);
});

test('only a scan that was saved sounds like a count', async () => {
  await startCount();
  typeCode(HAMMER);
  await sees('+10');
  await tapLabel('Close');
  await gone('+10');
  expect(phone.signals.sounds).toEqual(['found']);
  await switchOnContinuous();
  typeCode(HAMMER);
  await labelled('Units: 1');
  expect(phone.signals.sounds).toEqual(['found', 'counted']);
});

test('rows hold still while they are tapped, and a scan brings its line to the top', async () => {
  await startCount();
  await switchOnContinuous();
  typeCode(HAMMER);
  typeCode('PIN-1');
  await waitFor(
    () => expect(rowOrder()).toEqual(['Brocha', 'Martillo 16oz']),
    WAIT,
  );
  for (const quantity of [2, 3]) {
    await tapLabel('One more Martillo 16oz');
    await labelled(`Martillo 16oz: ${quantity}`);
  }
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Martillo 16oz: 3',
  );
  await tapLabel('Undo');
  await labelled('Martillo 16oz: 2');
  expect(rowOrder()).toEqual(['Brocha', 'Martillo 16oz']);
  typeCode('FER-0012');
  await waitFor(
    () => expect(rowOrder()).toEqual(['Martillo 16oz', 'Brocha']),
    WAIT,
  );
});

test('the history, undo and continuous mode survive a restart', async () => {
  const app = await startCount();
  await switchOnContinuous();
  typeCode(HAMMER);
  await tapLabel('Martillo 16oz: 1');
  await type('Quantity', '4×12');
  await sees('1 + 48 = 49');
  await tap('Add 48');
  await labelled('Units: 49');
  phone.kill();
  app.unmount();

  render(<App />);
  await tap('Inventories');
  await tap('Bodega enero');
  await tapLabel('More');
  expect(await labelled('Continuous: each scan adds 1')).toBeChecked();
  await tap('History');
  await sees(/\+48 · now 49/);
  await tap('Undo the last change');
  await tapLabel('Back');
  expect(await labelled('Units: 1')).toBeTruthy();
});

test('changing the decimals to 0 and back leaves every price as it was', async () => {
  await startCount();
  await tapLabel('Back');
  for (const [decimals, hammer] of [
    ['0', '$8,990'],
    ['2', '$8,990.00'],
  ]) {
    await tap('Settings');
    await tapLabel(decimals);
    await tap('Catalogue');
    await sees(hammer);
    expect(await sees(/^\$1,234\.50?$/)).toBeTruthy();
  }
});
