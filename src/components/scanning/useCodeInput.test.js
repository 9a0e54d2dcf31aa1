import { act, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import useCodeInput from './useCodeInput.js';

// The real TextInput, since its clear() carries the event count of its last render.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock(
  'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent',
  () => ({
    __esModule: true,
    default: 'NativeField',
    Commands: {
      setTextAndSelection(view, eventCount, text) {
        if (eventCount === mockField.eventCount) {
          mockField.text = text;
        }
      },
    },
  }),
);

const mockField = {};

/** Returns a function that types keys whose events reach JavaScript together, as in one frame. */
function renderField(onEnter) {
  Object.assign(mockField, { text: '', eventCount: 0 });
  const Field = () => <TextInput {...useCodeInput({ onEnter })} />;
  render(<Field />, { createNodeMock: () => ({}) });
  return keys => {
    const events = [...keys].map(key => {
      if (key !== '\n') {
        mockField.text += key;
        mockField.eventCount += 1;
      }
      return [key === '\n' ? 'onSubmitEditing' : 'onChange', { ...mockField }];
    });
    const { props } = screen.UNSAFE_getByType('NativeField');
    act(() =>
      events.forEach(([name, nativeEvent]) => props[name]({ nativeEvent })),
    );
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['Enter alone', ['123', '\n', 2000, '456', '\n']],
  ['Enter with the last key', ['12', '3\n', 2000, '45', '6\n']],
  ['Enter with the next code', ['12', '3\n4', '5', '6\n']],
  ['two Enters', ['123\n\n', 2000, '456\n', '\n']],
])('codes stay apart when a frame brings %s', (name, steps) => {
  const codes = [];
  const type = renderField(code => codes.push(code));
  for (const step of steps) {
    if (typeof step === 'number') {
      jest.advanceTimersByTime(step);
    } else {
      type(step);
    }
  }
  expect(codes).toEqual(['123', '456']);
  expect(mockField.text).toBe('');
});
