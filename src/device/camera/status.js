import { useEffect } from 'react';
import { useLatest } from './useLatest.js';

/** Enough to read a small label from the 20 cm at which some cameras begin to focus. */
export const ZOOM = 2;

export const STARTING = { state: 'starting', hasTorch: false, hasZoom: false };
export const DENIED = { state: 'denied', hasTorch: false, hasZoom: false };
export const UNAVAILABLE = {
  state: 'unavailable',
  hasTorch: false,
  hasZoom: false,
};

/** Tells the screen of each change of status. */
export function useStatusReport({ state, hasTorch, hasZoom }, onStatus) {
  const report = useLatest(onStatus);
  useEffect(() => {
    report({ state, hasTorch, hasZoom });
  }, [report, state, hasTorch, hasZoom]);
}
