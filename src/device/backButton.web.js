import { useEffect, useRef } from 'react';

const entriesHeld = () => window.history.state?.entry ?? 0;

/**
 * Makes the browser's Back call `onBack` while `depth` screens and panels are open. Each gets its
 * history entry as it opens, since Chrome skips entries that are added just after a Back.
 */
export function useBackButton(depth, onBack) {
  const latest = useRef({ entry: entriesHeld() }).current;
  Object.assign(latest, { depth, onBack });

  useEffect(() => {
    while (latest.entry < depth) {
      window.history.pushState({ entry: ++latest.entry }, '');
    }
  }, [depth, latest]);

  useEffect(() => {
    function onMoved() {
      const isBack = entriesHeld() < latest.entry;
      latest.entry = entriesHeld();
      if (isBack && latest.depth) {
        latest.onBack();
      } else if (isBack) {
        // These entries are left from what the app's own buttons closed.
        window.history.go(-Math.max(1, latest.entry));
      }
    }
    window.addEventListener('popstate', onMoved);
    return () => window.removeEventListener('popstate', onMoved);
  }, [latest]);
}
