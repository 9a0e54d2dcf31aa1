// The service worker keeps one whole release of the app. It downloads a newer one in the
// background, and that one waits until it is told to take over, or until every tab is closed.
import { ignoreFailure } from '../support/deviceError.js';

const TAKE_OVER_WAIT_MS = 5000;
const QUIET_MS = 1000;

// Private windows may have no service workers, and the development server has no sw.js.
const workers = () => (__DEV__ ? undefined : navigator.serviceWorker);

/** Starts the download, unless it is done. One that the signal cut short needs another call. */
export function keepRelease() {
  workers()?.register('/sw.js').catch(ignoreFailure);
}

/** Calls the listener once the app can start with no network. */
export function onReleaseKept(listener) {
  workers()?.ready.then(listener);
}

/** Resolves once the page has stopped loading files. */
const whenQuiet = () =>
  new Promise(resolve => {
    const finish = () => {
      loads.disconnect();
      resolve();
    };
    let timer = setTimeout(finish, QUIET_MS);
    const loads = new PerformanceObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(finish, QUIET_MS);
    });
    loads.observe({ type: 'resource' });
  });

/**
 * Restarts the page in a newer release, if one is waiting. Only the tab that holds the storage lock
 * may call this, before it opens any data: then nobody is counting.
 */
export async function switchToWaitingRelease() {
  const registration = await workers()?.getRegistration().catch(ignoreFailure);
  const newer = registration?.active && registration.waiting;
  if (!newer) {
    return;
  }
  // A request that reaches the old worker as it stops can stall Chromium's handover.
  await whenQuiet();
  await new Promise(carryOn => {
    // The shop must be able to count even if the browser stalls.
    const timer = setTimeout(() => {
      newer.onstatechange = null;
      carryOn();
    }, TAKE_OVER_WAIT_MS);
    newer.onstatechange = () => {
      newer.onstatechange = null;
      clearTimeout(timer);
      window.location.reload();
    };
    newer.postMessage({ type: 'SKIP_WAITING' });
  });
}
