import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * `follow(watch => thunk)` runs a long job, which gets `{ onProgress, isCancelled }`. `fraction` is
 * null unless it is running. `cancel` asks it to stop, as does unmounting.
 */
export default function useProgress() {
  const dispatch = useDispatch();
  const [fraction, setFraction] = useState(null);
  const cancelled = useRef(false);
  const cancel = useCallback(() => {
    cancelled.current = true;
  }, []);
  useEffect(() => cancel, [cancel]);

  function follow(job) {
    cancelled.current = false;
    setFraction(0);
    const watch = {
      onProgress: setFraction,
      isCancelled: () => cancelled.current,
    };
    return dispatch(job(watch)).finally(() => setFraction(null));
  }

  return { fraction, follow, cancel };
}
