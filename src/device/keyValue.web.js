import { claimStorage } from './browser/claimStorage.web.js';
import { deviceError } from './support/deviceError.js';

// IndexedDB, since localStorage reaches the disk many seconds after a write has returned. The
// steps that move a workspace erase files on the strength of what they have just noted here.
const STORE = 'values';
/** What version 1.0 kept in localStorage. */
const FORMER_KEY = /^(account$|settings\.|secret:)/;

function openValues() {
  const formerKeys = Object.keys(localStorage).filter(key =>
    FORMER_KEY.test(key),
  );
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('stock-count');
    request.onupgradeneeded = () => {
      const store = request.result.createObjectStore(STORE);
      formerKeys.forEach(key => store.put(localStorage.getItem(key), key));
    };
    request.onsuccess = () => {
      formerKeys.forEach(key => localStorage.removeItem(key));
      resolve(request.result);
    };
    request.onerror = () => reject(request.error);
  });
}

/** Opened for each request, since a browser can close a connection that is kept. */
async function transact(mode, makeRequest) {
  await claimStorage();
  const database = await openValues();
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(STORE, mode, {
      durability: 'strict',
    });
    const request = makeRequest(transaction.objectStore(STORE));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => {
      const { error } = transaction;
      reject(
        error.name === 'QuotaExceededError'
          ? deviceError('diskFull', error)
          : error,
      );
    };
  }).finally(() => database.close());
}

export const keyValue = {
  getItem: async key =>
    (await transact('readonly', store => store.get(key))) ?? null,
  setItem: (key, value) =>
    transact('readwrite', store => store.put(value, key)),
  removeItem: key => transact('readwrite', store => store.delete(key)),
};
