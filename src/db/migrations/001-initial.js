// Released migrations are never edited, so this file imports nothing.

/** What one line adds to each of its inventory's totals. `$` stands for the line. */
const SHARE_OF_TOTAL = {
  lines: '($.deletedAt IS NULL)',
  products: '($.quantity > 0)',
  units: '$.quantity',
  value0: '$.total0',
  value1: '$.total1',
  value2: '$.total2',
  unpriced: '($.deletedAt IS NULL AND $.unitPriceSnapshot IS NULL)',
  listed: '($.deletedAt IS NULL AND $.listed)',
  repriced: '$.repriced',
};
const TOTALS = Object.keys(SHARE_OF_TOTAL);
const share = (total, line) => SHARE_OF_TOTAL[total].replaceAll('$', line);
const eachTotal = clause => TOTALS.map(clause).join(', ');

const SYNC_COLUMNS = `
  updatedAt INTEGER NOT NULL,
  deletedAt INTEGER,
  version INTEGER NOT NULL,
  dirty INTEGER NOT NULL,
  stamps TEXT NOT NULL`;

const COPY_ITEM_TO_LINES = `
  UPDATE countLines SET listed = new.deletedAt IS NULL, itemPrice = new.price
  WHERE itemId = new.id`;

export default `
CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

CREATE TABLE items (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  price INTEGER,
  barcode TEXT,
  sku TEXT,
  notes TEXT,
  photoLocalPath TEXT,
  photoRemoteUrl TEXT,
  createdAt INTEGER NOT NULL,
  ${SYNC_COLUMNS},
  searchText TEXT NOT NULL,
  barcodeKey TEXT,
  skuKey TEXT
);
CREATE INDEX itemsByName ON items (searchText, id, deletedAt);
CREATE INDEX itemsByBarcode ON items (barcodeKey) WHERE barcodeKey IS NOT NULL;
CREATE INDEX itemsBySku ON items (skuKey) WHERE skuKey IS NOT NULL;
CREATE INDEX dirtyItems ON items (dirty) WHERE dirty = 1;
CREATE INDEX photosToUpload ON items (id)
WHERE photoLocalPath IS NOT NULL AND photoRemoteUrl IS NULL;
CREATE INDEX photosToDownload ON items (id)
WHERE photoLocalPath IS NULL AND photoRemoteUrl IS NOT NULL AND deletedAt IS NULL;

CREATE TABLE inventories (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  location TEXT,
  status TEXT NOT NULL CHECK (status IN ('open', 'closed')),
  closedAt INTEGER,
  createdAt INTEGER NOT NULL,
  ${SYNC_COLUMNS}
);

-- No foreign keys: sync can bring a line before its item or inventory.
CREATE TABLE countLines (
  id TEXT PRIMARY KEY NOT NULL,
  inventoryId TEXT NOT NULL,
  itemId TEXT NOT NULL,
  quantity INTEGER NOT NULL CHECK (quantity >= 0 AND (deletedAt IS NULL OR quantity = 0)),
  unitPriceSnapshot INTEGER,
  declinedPrice INTEGER,
  replaces TEXT,
  rivalQuantity INTEGER,
  ${SYNC_COLUMNS},
  countedAt INTEGER NOT NULL,
  total0 INTEGER NOT NULL,
  total1 INTEGER NOT NULL,
  total2 INTEGER NOT NULL,
  listed INTEGER NOT NULL,
  itemPrice INTEGER,
  repriced INTEGER GENERATED ALWAYS AS (
    deletedAt IS NULL AND listed AND itemPrice IS NOT unitPriceSnapshot
    AND declinedPrice IS NOT coalesce(itemPrice, -1)
  ),
  UNIQUE (itemId, inventoryId)
);
CREATE INDEX linesByTime ON countLines (inventoryId, countedAt, itemId);
CREATE INDEX dirtyLines ON countLines (dirty) WHERE dirty = 1;

CREATE TABLE inventoryTotals (
  inventoryId TEXT PRIMARY KEY,
  ${eachTotal(total => `${total} INTEGER NOT NULL DEFAULT 0`)}
) WITHOUT ROWID;

CREATE TRIGGER lineAdded AFTER INSERT ON countLines BEGIN
  INSERT INTO inventoryTotals VALUES (new.inventoryId, ${eachTotal(total => share(total, 'new'))})
  ON CONFLICT DO UPDATE SET ${eachTotal(total => `${total} = ${total} + excluded.${total}`)};
END;
CREATE TRIGGER lineChanged
AFTER UPDATE OF quantity, deletedAt, unitPriceSnapshot, declinedPrice, listed, itemPrice
ON countLines BEGIN
  UPDATE inventoryTotals
  SET ${eachTotal(total => `${total} = ${total} - ${share(total, 'old')} + ${share(total, 'new')}`)}
  WHERE inventoryId = new.inventoryId;
END;
CREATE TRIGGER lineErased AFTER DELETE ON countLines BEGIN
  UPDATE inventoryTotals SET ${eachTotal(total => `${total} = ${total} - ${share(total, 'old')}`)}
  WHERE inventoryId = old.inventoryId;
END;

CREATE TABLE catalogueTotals (items INTEGER NOT NULL);
INSERT INTO catalogueTotals VALUES (0);

CREATE TRIGGER itemAdded AFTER INSERT ON items BEGIN
  UPDATE catalogueTotals SET items = items + (new.deletedAt IS NULL);
  ${COPY_ITEM_TO_LINES};
END;
CREATE TRIGGER itemChanged AFTER UPDATE OF price, deletedAt ON items
WHEN new.price IS NOT old.price OR new.deletedAt IS NOT old.deletedAt BEGIN
  UPDATE catalogueTotals SET items = items - (old.deletedAt IS NULL) + (new.deletedAt IS NULL);
  ${COPY_ITEM_TO_LINES};
END;
CREATE TRIGGER itemErased AFTER DELETE ON items BEGIN
  UPDATE catalogueTotals SET items = items - (old.deletedAt IS NULL);
  UPDATE countLines SET listed = 0, itemPrice = NULL WHERE itemId = old.id;
END;

-- This device's changes. Rows that share a step were made by one action and are undone together.
CREATE TABLE history (
  inventoryId TEXT NOT NULL,
  step INTEGER NOT NULL,
  itemId TEXT NOT NULL,
  at INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('add', 'set', 'remove', 'price')),
  difference INTEGER NOT NULL,
  result INTEGER NOT NULL,
  openedLine INTEGER NOT NULL,
  priceBefore INTEGER,
  undone INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (inventoryId, step, itemId)
) WITHOUT ROWID;

-- Which item a shared code means in one count.
CREATE TABLE codePicks (
  inventoryId TEXT NOT NULL,
  codeKey TEXT NOT NULL,
  itemId TEXT NOT NULL,
  PRIMARY KEY (inventoryId, codeKey)
) WITHOUT ROWID;

-- \`event\` names what happened, so that hearing of it twice logs it once.
CREATE TABLE syncLog (
  id INTEGER PRIMARY KEY,
  event TEXT NOT NULL UNIQUE,
  at INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('lostQuantity', 'lateCount', 'rejected')),
  itemId TEXT,
  inventoryId TEXT,
  lostQuantity INTEGER,
  keptQuantity INTEGER,
  keptStamp TEXT,
  reason TEXT
);
CREATE INDEX conflictsByLine ON syncLog (itemId, inventoryId) WHERE kind = 'lostQuantity';
`;
