import { distinctWords } from '../../rules/text.js';

// A search skips every block of items whose words cannot match. Writing an item only marks its
// block as stale, and stale blocks are always searched, so results never depend on this upkeep.

const BLOCK_SIZE = 64;
const STEP_SIZE = 32 * BLOCK_SIZE;

/** Sorts after any text, since SQLite puts blobs last. */
export const PAST_THE_END = "x''";

/** Rebuilds the start of the first run of stale blocks. Returns false if there is none. */
async function rebuildSome(tx) {
  const [run] = await tx.all(
    `SELECT low, (SELECT min(low) FROM searchBlocks WHERE low > stale.low AND words NOT NULL) AS high
     FROM searchBlocks stale WHERE words IS NULL ORDER BY low LIMIT 1`,
  );
  if (!run) {
    return false;
  }
  const [{ json }] = await tx.all(
    `SELECT json_group_array(json_array(searchText, codes) ORDER BY searchText) AS json FROM (
       SELECT searchText, group_concat(codesText, ' ') AS codes FROM items
       WHERE searchText >= ? AND searchText < coalesce(?, ${PAST_THE_END})
       GROUP BY searchText ORDER BY searchText LIMIT ${STEP_SIZE + 1})`,
    [run.low, run.high],
  );
  const texts = JSON.parse(json);
  const leftOver = texts.splice(STEP_SIZE)[0]?.[0];

  // Even sizes, or a block that gains one item would shed a block of one.
  const count = Math.max(1, Math.round(texts.length / BLOCK_SIZE));
  const startOf = index => Math.floor((index * texts.length) / count);
  const blocks = Array.from({ length: count }, (_, index) => {
    const own = texts.slice(startOf(index), startOf(index + 1));
    const words = distinctWords(own.flat().join(' '));
    return [index ? own[0][0] : run.low, words.join(' ')];
  });
  if (leftOver) {
    blocks.push([leftOver, null]);
  }
  await tx.run(
    `DELETE FROM searchBlocks WHERE low >= ? AND low < coalesce(?, ${PAST_THE_END})`,
    [run.low, leftOver ?? run.high],
  );
  await tx.run(
    'INSERT OR REPLACE INTO searchBlocks SELECT value->>0, value->>1 FROM json_each(?)',
    [JSON.stringify(blocks)],
  );
  return true;
}

/** Works in short transactions, so that a scan never waits long behind it. */
export async function refreshSearchBlocks(db) {
  let more = true;
  while (more) {
    more = await db.write(rebuildSome);
  }
}
