import { findMatches } from '../../db/catalogue/codeLookup.js';
import { read } from '../app/workspace.js';

/** Names what a code counts, so that the camera can tell two codes of one pack. Null if unknown. */
export const packOf = code =>
  read(async tx => {
    const matches = await findMatches(tx, code);
    const packs = matches.map(({ item, packSize }) => `${item.id}×${packSize}`);
    return packs.sort().join() || null;
  });
