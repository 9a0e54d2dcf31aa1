import { deviceError } from '../support/deviceError.js';
import { switchToWaitingRelease } from './releases.web.js';
import { failInStorage } from './storageErrors.web.js';

// A page that is being reloaded can hold the lock for a moment longer.
const LOCK_WAIT_MS = 1500;

let claim = null;

/** Resolves to the function that gives the lock up. */
function takeLock() {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(
        'stock-count-databases',
        { signal: AbortSignal.timeout(LOCK_WAIT_MS) },
        () => new Promise(unlock => resolve(unlock)),
      )
      .catch(reject);
  }).catch(cause => failInStorage(cause, 'databaseInUse'));
}

function prepareFilePool() {
  const worker = new Worker(
    new URL('./filePoolWorker.web.js', window.location.href),
  );
  return new Promise((resolve, reject) => {
    worker.onerror = () => reject(new Error('The storage worker did not load'));
    worker.onmessage = ({ data: { error } }) =>
      error ? reject(new Error(error)) : resolve();
  })
    .catch(failInStorage)
    .finally(() => worker.terminate());
}

async function claimOnce() {
  // Browsers give files, locks and the camera only to HTTPS pages and to localhost.
  if (!window.isSecureContext) {
    throw deviceError('needsHttps');
  }
  const unlock = await takeLock();
  try {
    await switchToWaitingRelease();
    await prepareFilePool();
  } catch (error) {
    unlock();
    throw error;
  }
}

/**
 * Makes this tab the only user of the database files, for as long as it is open.
 * expo-sqlite tries to open them once, and stays broken if any is in use.
 */
export function claimStorage() {
  claim ??= claimOnce().catch(error => {
    claim = null;
    throw error;
  });
  return claim;
}
