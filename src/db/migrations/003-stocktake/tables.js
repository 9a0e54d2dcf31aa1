export default `
ALTER TABLE countLines RENAME COLUMN listed TO inCatalogue;
ALTER TABLE inventoryTotals RENAME COLUMN listed TO linesInCatalogue;

ALTER TABLE items ADD COLUMN unnamed INTEGER NOT NULL DEFAULT 0;
CREATE INDEX withdrawnItems ON items (id) WHERE deletedAt = 1;

CREATE TABLE itemCodes (
  id TEXT PRIMARY KEY NOT NULL,
  itemId TEXT NOT NULL,
  code TEXT NOT NULL,
  packSize INTEGER,
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER,
  version INTEGER NOT NULL,
  dirty INTEGER NOT NULL,
  stamps TEXT NOT NULL,
  codeKey TEXT NOT NULL
);
CREATE INDEX codesByKey ON itemCodes (codeKey);
CREATE INDEX codesByItem ON itemCodes (itemId);
CREATE INDEX dirtyCodes ON itemCodes (dirty) WHERE dirty = 1;

ALTER TABLE inventories ADD COLUMN baselineId TEXT;
ALTER TABLE inventories ADD COLUMN closedTotals TEXT;
-- Format 2 kept the stamps, but not the values, of fields that a newer phone had synced.
UPDATE inventories SET stamps = json_remove(stamps, '$.baselineId', '$.closedTotals');

-- Rows that wait for a newer server.
CREATE INDEX heldItems ON items (dirty) WHERE dirty = 2;
CREATE INDEX heldCodes ON itemCodes (dirty) WHERE dirty = 2;
CREATE INDEX heldLines ON countLines (dirty) WHERE dirty = 2;

ALTER TABLE countLines ADD COLUMN linkedQuantity INTEGER;
ALTER TABLE countLines ADD COLUMN origin TEXT;
ALTER TABLE countLines ADD COLUMN seenCounts TEXT;
ALTER TABLE countLines ADD COLUMN otherCounts TEXT;
-- A flag that only this device showed becomes a conflict for all of them.
UPDATE countLines SET dirty = 1, version = version + 1, otherCounts = json_array(json_object(
  'quantity', rivalQuantity,
  'stamp', '000000000000000.reported',
  'origin', json_object('id', 'reported-' || rivalQuantity || ':0')
)) WHERE rivalQuantity IS NOT NULL;
ALTER TABLE countLines DROP COLUMN rivalQuantity;
CREATE INDEX linesInConflict ON countLines (inventoryId, itemId) WHERE otherCounts IS NOT NULL;

ALTER TABLE history RENAME TO oldHistory;
CREATE TABLE history (
  inventoryId TEXT NOT NULL,
  step INTEGER NOT NULL,
  itemId TEXT NOT NULL,
  kind TEXT NOT NULL,
  at INTEGER NOT NULL,
  difference INTEGER NOT NULL,
  result INTEGER NOT NULL,
  wasCounted INTEGER NOT NULL,
  priceBefore INTEGER,
  undone INTEGER NOT NULL DEFAULT 0,
  details TEXT,
  PRIMARY KEY (inventoryId, step, itemId, kind)
) WITHOUT ROWID;
INSERT INTO history
SELECT inventoryId, step, itemId, kind, at, difference, result, NOT openedLine, priceBefore, undone, NULL
FROM oldHistory;
DROP TABLE oldHistory;

ALTER TABLE syncLog RENAME TO oldSyncLog;
CREATE TABLE syncLog (
  id INTEGER PRIMARY KEY,
  event TEXT NOT NULL UNIQUE,
  at INTEGER NOT NULL,
  kind TEXT NOT NULL,
  itemId TEXT,
  inventoryId TEXT,
  lostQuantity INTEGER,
  keptQuantity INTEGER,
  keptStamp TEXT,
  reason TEXT
);
INSERT INTO syncLog SELECT * FROM oldSyncLog;
DROP TABLE oldSyncLog;
`;
