import { codeKey } from '../../rules/codes.js';
import { findMatches, lookUpCode } from '../catalogue/codeLookup.js';

/** `lookUpCode` in a count: a shared code has one match once the user has picked among them. */
export async function lookUpInCount(tx, inventoryId, code) {
  const found = await lookUpCode(tx, code, inventoryId);
  if (found.matches.length < 2) {
    return found;
  }
  const picks = await tx.all(
    'SELECT itemId FROM codePicks WHERE inventoryId = ? AND codeKey = ?',
    [inventoryId, codeKey(code)],
  );
  const picked = found.matches.filter(({ item }) =>
    picks.some(({ itemId }) => itemId === item.id),
  );
  return picked.length === 1 ? { ...found, matches: picked } : found;
}

/** Another spelling of the code may match other items, and keeps its own pick. */
export async function savePick(tx, inventoryId, code, itemId) {
  const key = codeKey(code);
  const matches = await findMatches(tx, code, inventoryId);
  await tx.run(
    `DELETE FROM codePicks
     WHERE inventoryId = ? AND codeKey = ? AND itemId IN (SELECT value FROM json_each(?))`,
    [inventoryId, key, JSON.stringify(matches.map(({ item }) => item.id))],
  );
  await tx.run('INSERT OR IGNORE INTO codePicks VALUES (?, ?, ?)', [
    inventoryId,
    key,
    itemId,
  ]);
}

/** Taking an item out of the count is how a wrong pick is put right. */
export function forgetPicks(tx, inventoryId, itemId) {
  return tx.run('DELETE FROM codePicks WHERE inventoryId = ? AND itemId = ?', [
    inventoryId,
    itemId,
  ]);
}
