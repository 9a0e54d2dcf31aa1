import { openTestDatabase } from './testDatabase.js';

/** A workspace on real SQLite, with fixed settings. */
export async function openShop({ decimals = 2, path } = {}) {
  const money = { currencyCode: 'CLP', decimals };
  return {
    db: await openTestDatabase(path),
    settings: { get: () => ({ money }) },
  };
}

/** Bytes as the file picker gives them. */
export const pickedFile = (name, bytes) => ({
  name,
  size: bytes.length,
  read: async () => bytes,
});
