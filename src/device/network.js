import NetInfo from '@react-native-community/netinfo';

export { onForeground } from './support/foreground.js';

// By default NetInfo polls a Google address to see whether the internet answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls the listener when a connection returns, or another kind takes over. */
export function onReconnect(listener) {
  let previous = null;
  return NetInfo.addEventListener(state => {
    // The first call only reports the present state.
    const isNewConnection =
      previous !== null &&
      state.isConnected &&
      (!previous.isConnected || previous.type !== state.type);
    previous = state;
    if (isNewConnection) {
      listener();
    }
  });
}
