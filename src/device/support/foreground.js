import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function onForeground(listener) {
  return onAppStateChange(state => {
    if (state === 'active') {
      listener();
    }
  });
}

// iOS is merely 'inactive' under a system dialog, with the app still in view.
const isInForeground = () => AppState.currentState !== 'background';

export const useIsInForeground = () =>
  useSyncExternalStore(onAppStateChange, isInForeground);
