import { randomUUID } from 'node:crypto';
import knex from 'knex';
import { buildApp } from '../../server/app.js';
import { readSettings } from '../../server/settings.js';
import { openStore } from '../../server/storage/openStore.js';

const CHEAP_PASSWORDS = { N: 16, r: 1, p: 1 };

/** A new, empty database in the cluster that .ci/postgres starts, or null when there is none. */
export async function createPostgresDatabase() {
  const cluster = process.env.TEST_POSTGRES_URL;
  if (!cluster) {
    return null;
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = knex({ client: 'pg', connection: `${cluster}/postgres` });
  await admin.raw('CREATE DATABASE ??', [name]);
  await admin.destroy();
  return `${cluster}/${name}`;
}

/**
 * The real server on a free loopback port, in memory. Returns `{ url, app, db, settings, stop }`.
 * Set `interfere` to a function of `(stage, request)` to act while a call is under way: the stage
 * is 'request' or 'reply', and returning 'drop' cuts the connection there.
 */
export async function startTestServer(overrides = {}) {
  const db = await openStore({ databaseUrl: await createPostgresDatabase() });
  const settings = {
    ...readSettings({ SIGN_INS_PER_MINUTE: '1000000', RESERVE_MB: '0' }),
    passwordCost: CHEAP_PASSWORDS,
    ...overrides,
  };
  const app = buildApp(db, settings);
  const server = {
    app,
    db,
    settings,
    interfere: null,
    stop: () => app.close(),
  };
  const at = stage => async (request, reply) => {
    if ((await server.interfere?.(stage, request)) === 'drop') {
      request.raw.socket.destroy();
      if (stage === 'request') {
        reply.hijack();
      }
    }
  };
  app.addHook('preHandler', at('request'));
  app.addHook('onSend', at('reply'));
  server.url = await app.listen({ host: '127.0.0.1', port: 0 });
  return server;
}
