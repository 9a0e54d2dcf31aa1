import { useRef } from 'react';
import { enteredCode } from '../../store/catalogue/items.js';
import useAttempt from './useAttempt.js';

/** The `ref` and `onEnter` of a SearchField that takes scans from a Bluetooth or USB scanner. */
export default function useTypedCode(onCode) {
  const attempt = useAttempt();
  const ref = useRef(null);
  return {
    ref,
    async onEnter(text, burst) {
      const code = await attempt(enteredCode(text, burst));
      if (code) {
        await onCode(code);
      } else {
        ref.current?.restore(text);
      }
    },
  };
}
