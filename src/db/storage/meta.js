export async function readMeta(tx, key) {
  const [row] = await tx.all('SELECT value FROM meta WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
}

export function writeMeta(tx, key, value) {
  return tx.run('INSERT OR REPLACE INTO meta VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
