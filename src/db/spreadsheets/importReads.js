import {
  restoreStoredValues,
  writtenName,
} from '../../rules/duplicates/asStored.js';
import {
  adoptFallbackKeys,
  ownCodes,
  rowEntry,
  storedEntry,
  withFallbackKeys,
} from '../../rules/duplicates/entries.js';
import { groupBy } from '../../rules/duplicates/groupBy.js';
import { fold } from '../../rules/text.js';

// Only what the file's rows could be is read, so a small file is quick in a large catalogue.
// `searchText` starts with the folded name and a line feed.
const CANDIDATES = `
  WITH keys AS (SELECT value FROM json_each(?))
  SELECT * FROM items WHERE deletedAt IS NULL AND rowid IN (
    SELECT rowid FROM items WHERE barcodeKey IN keys
    UNION ALL SELECT rowid FROM items WHERE skuKey IN keys
    UNION ALL SELECT items.rowid FROM itemCodes CROSS JOIN items ON items.id = itemId
      WHERE codeKey IN keys AND itemCodes.deletedAt IS NULL
    UNION ALL SELECT items.rowid FROM json_each(?) CROSS JOIN items
      ON searchText >= value || char(10) AND searchText < value || char(11))`;

const EXTRA_CODES = `
  SELECT itemId, code, packSize FROM itemCodes
  WHERE deletedAt IS NULL AND itemId IN (SELECT value FROM json_each(?))`;

/** Makes the function that gives, as JSON, the values that it has not been given before. */
function firstTimes() {
  const seen = new Set();
  return values =>
    JSON.stringify(
      values.filter(value => value && !seen.has(value) && seen.add(value)),
    );
}

/** Makes the function that adds to `found` the items with any of some keys or names. */
function candidateFinder(tx, found) {
  const [newKeys, newNames] = [firstTimes(), firstTimes()];
  return async (keys, names = []) => {
    for (const item of await tx.all(CANDIDATES, [
      newKeys(keys),
      newNames(names.filter(Boolean).map(fold)),
    ])) {
      found.set(item.id, item);
    }
  };
}

async function storedEntries(tx, found) {
  const codes = await tx.all(EXTRA_CODES, [JSON.stringify([...found.keys()])]);
  const codesOf = groupBy(codes, code => [code.itemId]);
  return Array.from(found.values(), item =>
    storedEntry(item, codesOf.get(item.id)),
  );
}

/** The entries that `matchRows` compares: the `rows` without errors, and the stored `items` that they could be. */
export async function readEntries(tx, read, inBatches) {
  let rows = read.filter(row => row.item).map(rowEntry);
  const [catalogue] = await tx.all('SELECT items FROM catalogueTotals');
  if (!catalogue.items) {
    return { rows, items: [] };
  }
  const found = new Map();
  const find = candidateFinder(tx, found);
  await inBatches(rows, batch =>
    find(
      batch.flatMap(ownCodes),
      batch.map(row => row.item.name),
    ),
  );
  const tidied = read.filter(row => row.written);
  if (tidied.length) {
    await find([], tidied.map(writtenName));
    if (restoreStoredValues(tidied, found.values())) {
      rows = read.filter(row => row.item).map(rowEntry);
    }
  }
  const fallbacks = withFallbackKeys(rows, [...found.values()]);
  await find(fallbacks.flatMap(({ keys }) => keys));
  const entries = { rows, items: await storedEntries(tx, found) };
  if (fallbacks.length) {
    adoptFallbackKeys(fallbacks, entries);
  }
  return entries;
}
