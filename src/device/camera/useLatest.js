import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and calls the newest callback, so the camera is not restarted. */
export function useLatest(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
