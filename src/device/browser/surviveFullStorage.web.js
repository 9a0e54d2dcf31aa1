// When storage is full, the browser's exception passes straight through expo-sqlite's WebAssembly.
// SQLite never rolls back, and could later commit a change that was reported as not saved.
import { isStorageFull } from './storageErrors.web.js';

const TRIAL_CACHE = 'room';
const TRIAL_BYTES = 1024 * 1024;

/** In SQLite's own words, as on a phone. */
const diskFull = cause =>
  Object.assign(new Error('database or disk is full', { cause }), {
    code: 'diskFull',
  });

/** By trying, since browsers report a made-up quota. */
async function checkRoom() {
  try {
    const cache = await caches.open(TRIAL_CACHE);
    await cache.put('/room', new Response(new Uint8Array(TRIAL_BYTES)));
  } finally {
    await caches.delete(TRIAL_CACHE);
  }
}

/** The driver that `connect` gives, replaced by a new one each time that storage runs out. */
export async function surviveFullStorage(connect) {
  let driver = null;
  let wasFull = false;

  async function withDriver(work) {
    try {
      driver ??= await connect();
      return await work(driver);
    } catch (error) {
      if (!isStorageFull(error)) {
        throw error;
      }
      // Dropped without closing, which could write. A new connection sees only whole commits.
      driver = null;
      wasFull = true;
      throw diskFull(error);
    }
  }

  const exec = sql => withDriver(open => open.exec(sql));
  const all = (sql, params) => withDriver(open => open.all(sql, params));

  /** Each dropped connection leaks memory, so writes are refused here until there is room. */
  async function begin(sql) {
    if (wasFull) {
      await checkRoom().catch(cause => Promise.reject(diskFull(cause)));
      wasFull = false;
    }
    await exec(sql);
  }

  /** Storage can run out just after the change is saved. A mark in a spare header field tells. */
  async function commit() {
    const [mark] = crypto.getRandomValues(new Int32Array(1));
    try {
      await exec(`PRAGMA application_id = ${mark}; COMMIT`);
    } catch (error) {
      const [stored] =
        error.code === 'diskFull' ? await all('PRAGMA application_id') : [];
      if (stored?.application_id !== mark) {
        throw error;
      }
    }
  }

  await withDriver(() => {});
  return {
    exec(sql) {
      if (sql.startsWith('BEGIN')) {
        return begin(sql);
      }
      return sql === 'COMMIT' ? commit() : exec(sql);
    },
    run: (sql, params) => withDriver(open => open.run(sql, params)),
    all,
    // With no room to fold the log into the database, the log stays, and nothing is lost.
    close: async () =>
      driver
        ?.close()
        .catch(error => isStorageFull(error) || Promise.reject(error)),
  };
}
