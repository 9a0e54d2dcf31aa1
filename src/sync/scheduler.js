const INTERVAL_MS = 2 * 60 * 1000;
const FIRST_RETRY_MS = 10 * 1000;

const delayAfter = failures =>
  failures
    ? Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), INTERVAL_MS)
    : INTERVAL_MS;

/**
 * Calls `sync(signal)` now, on reconnect, on foreground, on a timer and on request, one at a time.
 * `sync` resolves to whether it succeeded, and never rejects.
 */
export function startScheduler(device, sync) {
  const controller = new AbortController();
  const { signal } = controller;
  let latest = Promise.resolve();
  let isQueued = false;
  let failures = 0;
  let timer;

  async function takeTurn() {
    isQueued = false;
    clearTimeout(timer);
    if (signal.aborted) {
      return;
    }
    failures = (await sync(signal)) ? 0 : failures + 1;
    if (!signal.aborted) {
      timer = setTimeout(request, delayAfter(failures));
    }
  }

  /** A run in progress may have passed the newest edit, so requests share the run after it. */
  function request() {
    if (!isQueued) {
      isQueued = true;
      latest = latest.then(takeTurn);
    }
    return latest;
  }

  const unsubscribes = [
    device.onReconnect(request),
    device.onForeground(request),
  ];
  request();
  return {
    request,
    /** Cancels the call in flight, and resolves once the run has let go of the database. */
    stop() {
      controller.abort();
      clearTimeout(timer);
      unsubscribes.splice(0).forEach(unsubscribe => unsubscribe());
      return latest;
    },
  };
}
