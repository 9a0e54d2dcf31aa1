/**
 * The same database, with `isWanted()`: asked from within a read or write, it says whether another
 * one waits behind it. A long save can then commit early, and not hold up a scan.
 */
export function withQueueWatch(db) {
  let queued = 0;
  const counted = enqueue => work => {
    queued += 1;
    return enqueue(work).finally(() => (queued -= 1));
  };
  return {
    ...db,
    read: counted(db.read),
    write: counted(db.write),
    isWanted: () => queued > 1,
  };
}
