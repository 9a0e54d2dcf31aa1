import { useRef } from 'react';
import { namesAnItem } from '../../store/counting.js';
import useAttempt from './useAttempt.js';

/**
 * The `ref` and `onEnter` of a SearchField that takes scans from a Bluetooth or USB scanner.
 * Words from an item's name stay a search: that Enter was a person's.
 */
export default function useTypedCode(onCode) {
  const attempt = useAttempt();
  const ref = useRef(null);
  return {
    ref,
    async onEnter(text) {
      if (await attempt(namesAnItem(text))) {
        ref.current?.restore(text);
      } else {
        await onCode(text);
      }
    },
  };
}
