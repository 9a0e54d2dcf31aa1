import { useEffect } from 'react';
import { useLatest } from './useLatest.js';

export const STARTING = { state: 'starting', hasTorch: false };
export const DENIED = { state: 'denied', hasTorch: false };
export const UNAVAILABLE = { state: 'unavailable', hasTorch: false };

/** Tells the screen of each change of status. */
export function useStatusReport({ state, hasTorch }, onStatus) {
  const report = useLatest(onStatus);
  useEffect(() => {
    report({ state, hasTorch });
  }, [report, state, hasTorch]);
}
