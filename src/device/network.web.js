export { onForeground } from './support/foreground.js';

export function onReconnect(listener) {
  const notify = () => listener();
  window.addEventListener('online', notify);
  return () => window.removeEventListener('online', notify);
}
