import { fold } from '../../rules/text.js';
import { ITEMS_BY_NAME, nameOrder } from './nameOrder.js';
import { ITEM_ROW } from './storedCodes.js';

/** A shorter code is in many names by chance. */
const SHORTEST = 4;

/** Most unknown codes are long numbers, and few names hold one, so this spares most scans a search. */
async function mayBeInName(tx, code) {
  const [number] = /\d{8,}/.exec(code) ?? [];
  if (!number) {
    return true;
  }
  const names = await tx.all(
    `SELECT 1 FROM items INDEXED BY namesWithLongNumbers
     WHERE NOT unnamed AND name GLOB '*${'[0-9]'.repeat(8)}*' AND instr(name, ?) LIMIT 1`,
    [number],
  );
  return names.length > 0;
}

/** The named items whose name contains the code. */
export async function listItemsNaming(tx, code, limit) {
  const query = fold(code);
  if (query.length < SHORTEST || !(await mayBeInName(tx, query))) {
    return [];
  }
  const { sql, params } = nameOrder({ query, limit });
  return tx.all(
    `SELECT ${ITEM_ROW} FROM ${ITEMS_BY_NAME} WHERE deletedAt IS NULL
     AND instr(searchText, ?) BETWEEN 1 AND instr(searchText, char(10)) AND NOT unnamed AND ${sql}`,
    [query, ...params],
  );
}
