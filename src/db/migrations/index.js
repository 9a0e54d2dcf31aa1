import initial from './001-initial.js';
import search from './002-search.js';
import differences from './003-stocktake/differences.js';
import keys from './003-stocktake/keys.js';
import tables from './003-stocktake/tables.js';
import unnamed from './003-stocktake/unnamed.js';

/**
 * A database's `user_version` is the number of these that it has run. Each is one step or several,
 * and a step is SQL or a function of the transaction.
 */
export const MIGRATIONS = [
  initial,
  search,
  [tables, keys, unnamed, differences],
];
