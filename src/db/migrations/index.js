import initial from './001-initial.js';
import search from './002-search.js';

/** A database's `user_version` is the number of these that it has run. */
export const MIGRATIONS = [initial, search];
