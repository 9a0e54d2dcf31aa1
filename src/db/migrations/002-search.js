const MARK_STALE = `
  UPDATE searchBlocks SET words = NULL
  WHERE low = (SELECT max(low) FROM searchBlocks WHERE low <= new.searchText) AND words IS NOT NULL`;

export default `
-- Runs of items in name order, from \`low\` up to the next block's, with the words that occur in
-- them. Null means that the words are not known.
CREATE TABLE searchBlocks (low TEXT NOT NULL UNIQUE, words TEXT);
CREATE INDEX staleBlocks ON searchBlocks (low) WHERE words IS NULL;
INSERT INTO searchBlocks VALUES ('', NULL);

CREATE TRIGGER textAdded AFTER INSERT ON items BEGIN
  ${MARK_STALE};
END;
CREATE TRIGGER textChanged AFTER UPDATE OF searchText ON items
WHEN new.searchText <> old.searchText BEGIN
  ${MARK_STALE};
END;

CREATE INDEX removedLines ON countLines (inventoryId, itemId) WHERE deletedAt IS NOT NULL;
`;
