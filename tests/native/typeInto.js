import { fireEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

const nativeFields = new WeakMap();
let timeStamp = 0;

/**
 * Sends the events of hardware keys to the TextInput that `find` returns. `\n` is Enter and `\b`
 * Backspace. A key of several characters is one change or, if `merged`, one for each character.
 * With `refusesText` the field ignores its `value`, as a phone's does while keys keep coming.
 */
export function typeInto(
  find,
  keys,
  { keyMs = 5, pauseMs = 1000, merged, refusesText } = {},
) {
  const field = nativeFields.get(find()) ?? { text: '', eventCount: 0 };
  nativeFields.set(find(), field);
  timeStamp += pauseMs;
  for (const key of keys) {
    const changes = merged ? key.length : 1;
    timeStamp += keyMs * changes;
    const before = refusesText
      ? field.text
      : (find().props.value ?? field.text);
    if (key === '\n') {
      const nativeEvent = { text: before, timeStamp };
      fireEvent(find(), 'submitEditing', { nativeEvent });
    } else {
      field.text = key === '\b' ? before.slice(0, -1) : before + key;
      field.eventCount += changes * (Platform.OS === 'android' ? 2 : 1);
      const selection = { start: field.text.length, end: field.text.length };
      const nativeEvent = { ...field, selection, timeStamp };
      fireEvent(find(), 'change', { nativeEvent });
      fireEvent.changeText(find(), field.text);
    }
  }
}
