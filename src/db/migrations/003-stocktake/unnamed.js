const IS_UNNAMED = '(SELECT unnamed FROM items WHERE id = new.itemId)';

const addTo = rows => `
  INSERT INTO unnamedTotals ${rows}
  ON CONFLICT DO UPDATE SET unnamed = unnamed + excluded.unnamed`;

const addToCountsOfItem = difference =>
  addTo(`SELECT inventoryId, ${difference} FROM countLines
    WHERE itemId = new.id AND deletedAt IS NULL`);

// How many of each inventory's lines are of unnamed items. A whole shop may be, so no scan counts them.
export default `
CREATE TABLE unnamedTotals (inventoryId TEXT PRIMARY KEY, unnamed INTEGER NOT NULL) WITHOUT ROWID;
CREATE INDEX unnamedItems ON items (createdAt, id) WHERE unnamed;

CREATE TRIGGER unnamedLineAdded AFTER INSERT ON countLines
WHEN new.deletedAt IS NULL AND ${IS_UNNAMED} BEGIN
  ${addTo('VALUES (new.inventoryId, 1)')};
END;
CREATE TRIGGER unnamedLineChanged AFTER UPDATE OF deletedAt ON countLines
WHEN (new.deletedAt IS NULL) <> (old.deletedAt IS NULL) AND ${IS_UNNAMED} BEGIN
  ${addTo('VALUES (new.inventoryId, iif(new.deletedAt IS NULL, 1, -1))')};
END;
CREATE TRIGGER unnamedItemAdded AFTER INSERT ON items WHEN new.unnamed BEGIN
  ${addToCountsOfItem('1')};
END;
CREATE TRIGGER itemNamed AFTER UPDATE OF unnamed ON items WHEN new.unnamed <> old.unnamed BEGIN
  ${addToCountsOfItem('new.unnamed - old.unnamed')};
END;
`;
