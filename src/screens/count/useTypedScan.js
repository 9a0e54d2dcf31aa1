import { useRef } from 'react';
import useTypedCode from '../common/useTypedCode.js';
import useCountScan from './useCountScan.js';

/**
 * The props of a count's SearchField, which counts the codes that a scanner types into it or into
 * a sheet that they opened. `mayCount` resolves to whether the count can be changed.
 */
export default function useTypedScan(inventoryId, { mayCount, onScanned }) {
  const unsettled = useRef(0);
  const scan = useCountScan(inventoryId, { onTyped: take });
  const search = useTypedCode(async code => (await mayCount()) && take(code));

  async function take(code) {
    unsettled.current += 1;
    await scan(code);
    unsettled.current -= 1;
    onScanned();
    // Until then a sheet is open, and needs the focus itself.
    if (unsettled.current === 0) {
      search.ref.current?.focus();
    }
  }

  return search;
}
