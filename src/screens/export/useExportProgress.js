import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * `follow(watch => thunk)` runs an export. `fraction` is null except while its file is being made,
 * which `cancel` stops, as does leaving the screen.
 */
export default function useExportProgress() {
  const dispatch = useDispatch();
  const [fraction, setFraction] = useState(null);
  const cancelled = useRef(false);
  const cancel = useCallback(() => {
    cancelled.current = true;
  }, []);
  useEffect(() => cancel, [cancel]);

  function follow(exporter) {
    cancelled.current = false;
    setFraction(0);
    const watch = {
      onProgress: done => setFraction(done < 1 ? done : null),
      isCancelled: () => cancelled.current,
    };
    return dispatch(exporter(watch)).finally(() => setFraction(null));
  }

  return { fraction, follow, cancel };
}
