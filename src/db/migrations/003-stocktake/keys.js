import { codeKey } from '../../../rules/codes.js';

// Without the limit, importing thousands of codes for one item would take quadratic time.
const copyCodesTo = itemId => `
  UPDATE items SET codesText = (
    SELECT group_concat(searchText, ' ') FROM (
      SELECT searchText FROM itemCodes WHERE itemId = ${itemId} AND deletedAt IS NULL LIMIT 100)
  ) WHERE id = ${itemId}`;

// An item's more codes are copied into the index that a search walks. Sync can bring either first.
const SEARCH_BY_MORE_CODES = `
ALTER TABLE itemCodes ADD COLUMN searchText TEXT NOT NULL DEFAULT '';
ALTER TABLE items ADD COLUMN codesText TEXT;
DROP INDEX itemsByName;
CREATE INDEX itemsByName ON items (searchText, id, deletedAt, codesText);

CREATE TRIGGER codeAdded AFTER INSERT ON itemCodes BEGIN
  ${copyCodesTo('new.itemId')};
END;
CREATE TRIGGER codeChanged AFTER UPDATE OF searchText, deletedAt ON itemCodes
WHEN new.searchText <> old.searchText OR new.deletedAt IS NOT old.deletedAt BEGIN
  ${copyCodesTo('new.itemId')};
END;
CREATE TRIGGER itemAddedAfterCodes AFTER INSERT ON items
WHEN EXISTS (SELECT 1 FROM itemCodes WHERE itemId = new.id) BEGIN
  ${copyCodesTo('new.id')};
END;
CREATE TRIGGER codesTextChanged AFTER UPDATE OF codesText ON items BEGIN
  UPDATE searchBlocks SET words = NULL
  WHERE low = (SELECT max(low) FROM searchBlocks WHERE low <= new.searchText) AND words IS NOT NULL;
END;`;

const NAMES_WITH_LONG_NUMBERS = `
CREATE INDEX namesWithLongNumbers ON items (name)
WHERE NOT unnamed AND name GLOB '*[0-9][0-9][0-9][0-9][0-9][0-9][0-9][0-9]*';`;

// Codes that had keys of their own, such as two lots of one product, now share one. Each keeps its
// pick, so the item joins the primary key.
const PICKS = `
DROP TABLE codePicks;
CREATE TABLE codePicks (
  inventoryId TEXT NOT NULL,
  codeKey TEXT NOT NULL,
  itemId TEXT NOT NULL,
  PRIMARY KEY (inventoryId, codeKey, itemId)
) WITHOUT ROWID;`;

export default async function keys(tx) {
  const picks = await tx.all(
    `SELECT inventoryId, codeKey AS oldKey, itemId,
       CASE codeKey WHEN barcodeKey THEN barcode WHEN skuKey THEN sku END AS code
     FROM codePicks LEFT JOIN items ON items.id = itemId`,
  );
  await tx.exec(SEARCH_BY_MORE_CODES + NAMES_WITH_LONG_NUMBERS + PICKS);
  const rows = picks.map(({ inventoryId, oldKey, itemId, code }) => [
    inventoryId,
    codeKey(code ?? oldKey),
    itemId,
  ]);
  await tx.run(
    'INSERT OR IGNORE INTO codePicks SELECT value->>0, value->>1, value->>2 FROM json_each(?)',
    [JSON.stringify(rows)],
  );
}
