// Hears the keys of a Bluetooth or USB scanner, as presses for src/rules/scanning/keyRuns.js.
//
// React Native reports hardware keys only as changes to the focused TextInput. So every field
// reports its changes here, and an unseen one holds the focus whenever no other does.
import { useEffect, useRef } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput } from 'react-native';

/** Both systems use Tab to move the focus, and say nothing of the key. */
export const HEARS_TAB = false;

const ENDINGS = { '\n': 'Enter', '\r': 'Enter', '\t': 'Tab' };
/** A tap on a field blurs the last one a moment before it reports its own focus. */
const FOCUS_SETTLES_MS = 50;
const EMPTY_WHEN_IDLE_MS = 5000;
const EMPTY_WHEN_LONGER_THAN = 200;

/** The unseen fields: the screen's, then the modal's while it shows. */
const catchers = [];
let lastTypedIn = null;

function catchKeys() {
  if (catchers.length && !TextInput.State.currentlyFocusedInput()) {
    catchers.at(-1).current?.focus();
  }
}

function catchKeysSoon() {
  if (catchers.length) {
    setTimeout(catchKeys, FOCUS_SETTLES_MS);
  }
}

/** What was put into `before`, ending at the caret, to make `text`. Null for any other change. */
function insertion(before, { text, selection }) {
  const end = selection?.end ?? text.length;
  const start = end - (text.length - before.length);
  return start >= 0 &&
    start < end &&
    text.slice(0, start) + text.slice(end) === before
    ? text.slice(start, end)
    : null;
}

/**
 * The keys that a change stands for. Android merges the changes that a busy app has not taken yet,
 * and `eventCount` says how many there were. A phone also refuses the app's own text when a key has
 * come meanwhile, so the change may follow either that `value` or the text last reported.
 */
function keysOf(change, last, { value, autoCorrect }) {
  const changes =
    (change.eventCount - last.eventCount) / (Platform.OS === 'android' ? 2 : 1);
  const found = [last.text, value]
    .map(before => insertion(before ?? '', change))
    .filter(Boolean);
  const keyed = found.find(text => text.length === changes);
  if (!keyed && change.text === last.text.slice(0, -1)) {
    return [{ key: 'Backspace' }];
  }
  // Scanners built into a phone write a whole code at once. So does autocorrection, a word.
  const text = keyed ?? (autoCorrect === false ? found[0] : null);
  return (text?.match(/[\n\r\t]|[^\n\r\t]+/g) ?? []).map(part =>
    Object.hasOwn(ENDINGS, part)
      ? { key: ENDINGS[part] }
      : { text: part, isPasted: !keyed },
  );
}

/**
 * The props to lay over a TextInput's own `props`, so that it reports its keys. The field's owner
 * hears nothing of a key for which `onPress` returns true.
 */
export function useFieldKeys(onPress, props) {
  const field = useRef({ text: props.value ?? '', eventCount: 0 }).current;
  useEffect(() => catchKeysSoon, []);

  // The native event's time is when the key came, however long it then waited for the app.
  function report(press, { timeStamp = performance.now() } = {}) {
    lastTypedIn = field;
    return onPress({ ...press, at: timeStamp }, { inField: !field.wasLeft });
  }

  // Left to the system, Enter drops the focus before the app has moved it, and the next keys are lost.
  const leavesAtEnter = !props.multiline && !props.submitBehavior;

  return {
    ...(leavesAtEnter && { submitBehavior: 'submit' }),
    onChange({ nativeEvent: change }) {
      const keys = keysOf(change, field, props);
      field.text = change.text;
      field.eventCount = change.eventCount;
      field.isTaken = keys.map(press => report(press, change)).includes(true);
    },
    // React Native calls this straight after `onChange`.
    onChangeText(text) {
      if (!field.isTaken) {
        props.onChangeText?.(text);
      }
      field.isTaken = false;
    },
    onSubmitEditing(event) {
      if (report({ key: 'Enter' }, event?.nativeEvent)) {
        return;
      }
      if (leavesAtEnter) {
        Keyboard.dismiss();
      }
      props.onSubmitEditing?.(event);
    },
    onFocus(event) {
      field.wasLeft = false;
      props.onFocus?.(event);
    },
    onBlur(event) {
      catchKeysSoon();
      props.onBlur?.(event);
    },
  };
}

/** Takes the focus from its field. Keys that were already on their way there count as outside it. */
export function leaveField() {
  if (lastTypedIn) {
    lastTypedIn.wasLeft = true;
  }
  if (!catchers.some(catcher => catcher.current?.isFocused())) {
    Keyboard.dismiss();
    catchKeys();
  }
}

/** Reports the keys that no field gets. A modal needs its own: on Android it is another window. */
export function KeyListener({ onPress, inModal }) {
  const input = useRef(null);
  const idle = useRef(null);
  const { onChangeText, ...reporting } = useFieldKeys(onPress, {
    autoCorrect: false,
    submitBehavior: 'submit',
  });

  useEffect(() => {
    catchers.push(input);
    catchKeysSoon();
    return () => {
      clearTimeout(idle.current);
      catchers.splice(catchers.indexOf(input), 1);
    };
  }, []);

  // Never while keys are coming, since new text restarts the system's input method.
  function emptyWhenIdle(text) {
    clearTimeout(idle.current);
    if (text.length > EMPTY_WHEN_LONGER_THAN) {
      idle.current = setTimeout(
        () => input.current.clear(),
        EMPTY_WHEN_IDLE_MS,
      );
    }
  }

  return (
    <TextInput
      ref={input}
      testID="key-listener"
      autoFocus={inModal}
      showSoftInputOnFocus={false}
      caretHidden
      contextMenuHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      // With any other, iOS turns ' and -- into typographic marks.
      keyboardType="ascii-capable"
      submitBehavior="submit"
      accessibilityElementsHidden
      importantForAccessibility="no"
      {...reporting}
      onChangeText={emptyWhenIdle}
      style={styles.speck}
    />
  );
}

// A view with no size cannot take the focus.
const styles = StyleSheet.create({
  speck: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
