import { deviceError } from '../support/deviceError.js';

// Matched in the text, since an error that comes from a worker has lost its class.
const CODES = {
  QuotaExceededError: 'diskFull',
  NoModificationAllowedError: 'databaseInUse',
  SecurityError: 'storageBlocked',
};

/** Throws a failure of the browser's storage again, under its code if the user can act on it. */
export function failInStorage(cause, otherwise) {
  const name = Object.keys(CODES).find(key => String(cause).includes(key));
  const code = CODES[name] ?? otherwise;
  throw code ? deviceError(code, cause) : cause;
}
