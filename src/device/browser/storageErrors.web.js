import { deviceError } from '../support/deviceError.js';

// Matched in the text, since an error that comes from a worker has lost its class.
const CODES = {
  QuotaExceededError: 'diskFull',
  NoModificationAllowedError: 'databaseInUse',
  SecurityError: 'storageBlocked',
};

const codeOf = error =>
  CODES[Object.keys(CODES).find(name => String(error).includes(name))];

export const isStorageFull = error => codeOf(error) === 'diskFull';

/** Throws a failure of the browser's storage again, under its code if the user can act on it. */
export function failInStorage(cause, otherwise) {
  const code = codeOf(cause) ?? otherwise;
  throw code ? deviceError(code, cause) : cause;
}
