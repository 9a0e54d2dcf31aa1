import { useLayoutEffect, useReducer, useRef } from 'react';

const CLEAR_ARRIVES_MS = 250;

/**
 * A text input that a Bluetooth or USB scanner can type into at full speed. It is uncontrolled,
 * keeps the focus, and empties itself at Enter.
 *
 * A phone ignores `clear()` if another key has arrived meanwhile. The old text is then still at
 * the start of the field, and is cut off here so that two codes never run together.
 */
export default function useCodeInput({ onChange, onEnter }) {
  const ref = useRef(null);
  const sent = useRef({ text: '', at: 0, stuck: false });
  const keyedSinceEnter = useRef(true);
  const [enters, countEnter] = useReducer(count => count + 1, 0);

  // A phone also ignores `clear()` until the last key has been rendered, and a scanner's Enter
  // comes sooner than that.
  useLayoutEffect(() => {
    if (!keyedSinceEnter.current) {
      ref.current?.clear();
    }
  }, [enters]);

  function withoutSent(text) {
    const last = sent.current;
    const extendsSent =
      text.startsWith(last.text) && text.length > last.text.length;
    last.stuck ||= extendsSent && Date.now() - last.at < CLEAR_ARRIVES_MS;
    if (!last.stuck || !text.startsWith(last.text)) {
      sent.current = { text: '', at: 0, stuck: false };
    }
    return text.slice(sent.current.text.length);
  }

  return {
    ref,
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onChangeText: text => {
      keyedSinceEnter.current = true;
      const typed = withoutSent(text);
      onChange?.(typed);
    },
    onSubmitEditing: ({ nativeEvent: { text } }) => {
      // A scanner that ends with CR and LF presses Enter twice.
      const isRepeat =
        text === sent.current.text &&
        Date.now() - sent.current.at < CLEAR_ARRIVES_MS;
      const code = isRepeat ? '' : withoutSent(text);
      if (text) {
        sent.current = { text, at: Date.now(), stuck: false };
      }
      ref.current.clear();
      keyedSinceEnter.current = false;
      countEnter();
      if (code.trim()) {
        onEnter(code);
      }
    },
  };
}
