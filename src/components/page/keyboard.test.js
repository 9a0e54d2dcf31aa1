import {
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { phone } from '../../../tests/native/phone.js';
import ScrollBody from './ScrollBody.js';
import { useKeyboardOpen, useKeyboardSpace } from './keyboard.js';

const INSETS = { top: 40, bottom: 34, left: 0, right: 0 };

const renderKeyboard = () =>
  renderHook(() => ({ open: useKeyboardOpen(), space: useKeyboardSpace() }), {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    ),
  }).result;

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'its keys', 336, { open: true, space: 336 }],
  ['android', 'its keys', 280, { open: true, space: 314 }],
  ['ios', "a scanner's toolbar", 69, { open: false, space: 35 }],
  ['android', "a scanner's toolbar", 48, { open: false, space: 48 }],
  ['android', 'a floating keyboard', -34, { open: false, space: 0 }],
])('%s makes room for %s', async (system, kind, height, expected) => {
  phone.setPlatform(system);
  const keyboard = renderKeyboard();
  await phone.setKeyboard(height);
  expect(keyboard.current).toEqual(expected);
  await phone.setKeyboard(null);
  expect(keyboard.current).toEqual({ open: false, space: 0 });
});

test('a screen that opens over a showing keyboard makes room for it', async () => {
  await phone.setKeyboard(336);
  expect(renderKeyboard().current).toEqual({ open: true, space: 336 });
});

test.each([
  ['below the keyboard', 0, [[{ y: 212 }]]],
  ['still in sight', 250, []],
])('iOS scrolls as needed for a field %s', (place, scrolled, calls) => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (content, answer) => answer(12, 416, 336, 84),
  });
  render(<ScrollBody />);
  const view = screen.UNSAFE_getByType(ScrollView);
  view.instance.scrollTo.mockClear();
  fireEvent.scroll(view, { nativeEvent: { contentOffset: { y: scrolled } } });
  fireEvent(view, 'layout', { nativeEvent: { layout: { height: 300 } } });
  expect(view.instance.scrollTo.mock.calls).toEqual(calls);
});
