import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { blankRecord, editRecord } from '../src/rules/records/edits.js';
import { connect } from '../src/sync/connection.js';
import { startServerProcess } from '../tests/support/serverProcess.js';
import { shopItems } from '../tests/support/shopData.js';
import { PASSWORD, newEmail } from '../tests/support/testPhone.js';
import { createPostgresDatabase } from '../tests/support/testServer.js';

const clock = { deviceId: 'a1', now: Date.now };
const newItems = count =>
  shopItems(count).map(values =>
    editRecord('items', blankRecord({ id: randomUUID() }), values, clock),
  );

let env;
let servers;
beforeEach(async () => {
  servers = [];
  env = {
    DATA_DIR: mkdtempSync(join(tmpdir(), 'stock-count-')),
    DATABASE_URL: (await createPostgresDatabase()) ?? '',
  };
});
afterEach(async () => {
  await Promise.all(servers.map(server => server.stop()));
  rmSync(env.DATA_DIR, { recursive: true });
});

async function start() {
  const server = await startServerProcess({ env });
  servers.push(server);
  return server;
}
const signUp = ({ url }) =>
  connect({ serverUrl: url }).signUp({ email: newEmail(), password: PASSWORD });

/** Adds to `pulled.ids` whatever has come since the last call. */
async function pullInto(pulled, api) {
  let page;
  do {
    page = await api.pull({ since: pulled.since });
    pulled.since = page.lastSyncAt;
    pulled.ids.push(...page.items.map(item => item.id));
  } while (page.more);
  return pulled.ids;
}

test('a server killed amid pushes keeps all that it acknowledged, and no half of a push', async () => {
  let server = await start();
  const { token } = await signUp(server);
  const acknowledged = [];
  for (const killAfter of [1, 4, 7]) {
    const api = connect({ serverUrl: server.url, token });
    let answers = 0;
    const keepPushing = async () => {
      for (;;) {
        const items = newItems(100);
        await api.push({ items });
        acknowledged.push(...items.map(item => item.id));
        if (++answers === killAfter) {
          server.stop('SIGKILL');
        }
      }
    };
    await Promise.allSettled([keepPushing(), keepPushing(), keepPushing()]);
    server = await start();
  }
  const stored = new Set(
    await pullInto(
      { since: 0, ids: [] },
      connect({ serverUrl: server.url, token }),
    ),
  );
  expect(acknowledged.length).toBeGreaterThanOrEqual(1200);
  expect(acknowledged.filter(id => !stored.has(id))).toEqual([]);
  expect(stored.size % 100).toBe(0);
});

test('a reader that pages during concurrent pushes gets every row once', async () => {
  // Only PostgreSQL can be shared by processes.
  const running = await Promise.all(
    env.DATABASE_URL ? [start(), start()] : [start()],
  );
  const { token } = await signUp(running[0]);
  const apis = running.map(({ url }) => connect({ serverUrl: url, token }));
  const pulled = { since: 0, ids: [] };
  const batches = Array.from({ length: 40 }, (_, i) =>
    newItems(i % 2 ? 100 : 1),
  );
  let isPushing = true;
  const pushes = Promise.all(
    batches.map((items, i) => apis[i % apis.length].push({ items })),
  ).finally(() => {
    isPushing = false;
  });
  while (isPushing) {
    await pullInto(pulled, apis[0]);
  }
  await pushes;
  expect((await pullInto(pulled, apis[0])).sort()).toEqual(
    batches
      .flat()
      .map(item => item.id)
      .sort(),
  );
});

test('a deleted account leaves nothing readable in the SQLite files', async () => {
  env.DATABASE_URL = '';
  const server = await start();
  const api = connect({ serverUrl: server.url, ...(await signUp(server)) });
  const items = newItems(100);
  await api.push({ items });
  const traces = () => {
    const stored = readdirSync(env.DATA_DIR)
      .map(name => readFileSync(join(env.DATA_DIR, name), 'latin1'))
      .join();
    return ['@shop.example', ...items.map(item => item.sku)].filter(text =>
      stored.includes(text),
    );
  };
  expect(traces()).toHaveLength(101);
  await api.deleteAccount();
  expect(traces()).toEqual([]);
});
