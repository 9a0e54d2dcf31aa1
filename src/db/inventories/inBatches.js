const BATCH = 1000;

/** Hands `rows` to `work` a batch at a time. `report(fraction)` follows each, and may throw to stop. */
export async function inBatches(rows, report, work) {
  for (let start = 0; start < rows.length; start += BATCH) {
    const batch = rows.slice(start, start + BATCH);
    await work(batch);
    await report?.((start + batch.length) / rows.length);
  }
}
