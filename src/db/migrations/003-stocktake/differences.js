export default `
-- Comparing two inventories walks both in step, and reads nothing but this index.
CREATE INDEX linesByItem ON countLines (inventoryId, itemId, quantity, unitPriceSnapshot)
WHERE deletedAt IS NULL;
`;
