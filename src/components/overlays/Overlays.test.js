import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text, TextInput } from 'react-native';
import { phone } from '../../../tests/native/phone.js';
import { Overlays, useOverlay } from './Overlays.js';
import { showToast } from '../feedback/toasts.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function wait(ms = 400) {
  for (let passed = 0; passed < ms; passed += 10) {
    await act(async () => jest.advanceTimersByTime(10));
  }
}

/** Returns a function that opens a sheet, which closes with its name when that is pressed. */
function renderOverlays() {
  let open;
  function Opener() {
    open = useOverlay();
    return null;
  }
  render(
    <>
      <Overlays>
        <Opener />
      </Overlays>
    </>,
  );
  return name => open(close => <Text onPress={() => close(name)}>{name}</Text>);
}

async function start(work) {
  await act(async () => {
    work();
  });
  await wait();
}

describe.each(['ios', 'android'])('on %s', system => {
  beforeEach(() => phone.setPlatform(system));

  test('a sheet opened by the answer to another appears', async () => {
    const open = renderOverlays();
    await start(() => open('Menu').then(() => open('Rename')));
    await start(() => fireEvent.press(screen.getByText('Menu')));
    expect(screen.getByText('Rename')).toBeTruthy();
  });

  test('waiting sheets appear in turn, each answered once it has gone', async () => {
    const open = renderOverlays();
    const answers = [];
    const note = answer => answers.push([answer, screen.queryByText(answer)]);
    await start(() => ['A', 'B'].forEach(name => open(name).then(note)));
    await start(() => fireEvent.press(screen.getByText('A')));
    await start(() => fireEvent.press(screen.getByText('B')));
    expect(answers).toEqual([
      ['A', null],
      ['B', null],
    ]);
  });

  test('a toast shows over an open sheet, and is spoken', async () => {
    const open = renderOverlays();
    await start(() => open('Menu'));
    await start(() => showToast({ title: `Not saved on ${system}` }));
    expect(screen.getByTestId('modal')).toContainElement(
      screen.getByText(`Not saved on ${system}`),
    );
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `Not saved on ${system}`,
    );
  });
});

test('opening a sheet takes back a toast that offers Undo', async () => {
  const open = renderOverlays();
  await start(() => showToast({ title: 'Removed', onUndo: () => {} }));
  expect(screen.getByText('Removed')).toBeTruthy();
  await start(() => open('Menu'));
  expect(screen.queryByText('Removed')).toBeNull();
});

test('the next sheet appears even if iOS never reports the dismissal', async () => {
  phone.losesDismissals = true;
  const open = renderOverlays();
  await start(() => ['A', 'B'].forEach(open));
  await start(() => fireEvent.press(screen.getByText('A')));
  await wait(1000);
  expect(screen.getByText('B')).toBeTruthy();
});

test.each([
  ['android', 'requestClose'],
  ['ios', 'accessibilityEscape'],
])('on %s, %s cancels a sheet', async (system, event) => {
  phone.setPlatform(system);
  const open = renderOverlays();
  const answered = jest.fn();
  await start(() => open('Menu').then(answered));
  await start(() => fireEvent(screen.getByText('Menu'), event));
  expect(answered.mock.calls).toEqual([[undefined]]);
});

test('on Android, only a field that the sheet focused is asked again for its keyboard', async () => {
  phone.setPlatform('android');
  const field = () => ({ blur: jest.fn(), focus: jest.fn() });
  const [search, name] = [field(), field()];
  const focused = jest.spyOn(TextInput.State, 'currentlyFocusedInput');
  const open = renderOverlays();

  focused.mockReturnValue(search);
  await start(() => open('Menu'));
  await start(() => fireEvent.press(screen.getByText('Menu')));
  focused.mockReturnValueOnce(search).mockReturnValue(name);
  await start(() => open('Rename'));

  expect(search.focus).not.toHaveBeenCalled();
  expect(name.focus).toHaveBeenCalledTimes(1);
});
