import initial from './001-initial.js';
import searchBlocks from './002-searchBlocks.js';

/** A database's `user_version` is the number of these that it has run. */
export const MIGRATIONS = [initial, searchBlocks];
