import { deviceError, ignoreFailure } from '../support/deviceError.js';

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
        () => new Promise(release => resolve(release)),
      )
      .catch(cause => reject(deviceError('databaseInUse', cause)));
  });
}

function prepareFilePool() {
  const worker = new Worker(
    new URL('./filePoolWorker.web.js', window.location.href),
  );
  return new Promise((resolve, reject) => {
    worker.onerror = () => reject(new Error('The storage worker did not load'));
    worker.onmessage = ({ data: { error, isLocked } }) => {
      if (isLocked) {
        reject(deviceError('databaseInUse'));
      } else if (error) {
        reject(new Error(error));
      } else {
        resolve();
      }
    };
  }).finally(() => worker.terminate());
}

async function claimOnce() {
  const release = await takeLock();
  try {
    await prepareFilePool();
  } catch (error) {
    release();
    throw error;
  }
  navigator.storage.persist().catch(ignoreFailure);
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
