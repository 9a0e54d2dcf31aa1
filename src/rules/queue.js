/** Runs pieces of async work one at a time, in order. One that fails does not stop the next. */
export function createQueue() {
  let last = Promise.resolve();
  let unfinished = 0;
  return {
    run(work) {
      unfinished += 1;
      const result = last.then(work).finally(() => (unfinished -= 1));
      last = result.catch(() => {});
      return result;
    },
    /** Asked from within a piece of work: whether another waits behind it. */
    hasWaiting: () => unfinished > 1,
  };
}
