import cors from '@fastify/cors';
import Fastify from 'fastify';
import { AppError } from '../src/rules/AppError.js';
import { answerError } from './errors.js';
import { accountRoutes, signInRoutes } from './routes/accounts.js';
import { mediaRoutes } from './routes/media.js';
import { syncRoutes } from './routes/sync.js';
import { findSession } from './storage/sessions.js';

const SMALL_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 5 * 60 * 1000;

/** Checks the token before any body is read. */
async function signedInRoutes(app, { db }) {
  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    request.session = token && (await findSession(db, token));
    if (!request.session) {
      throw new AppError('sessionExpired');
    }
  });
  app.register(accountRoutes, { db });
  app.register(syncRoutes, { db });
  app.register(mediaRoutes, { db });
}

/** The HTTP API on an open store, which it closes when it is closed. */
export function buildApp(db, { trustProxy, signInsPerMinute, passwordCost }) {
  const app = Fastify({
    trustProxy,
    bodyLimit: SMALL_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    logger: { level: 'error', stream: process.stderr },
  });
  app.setErrorHandler(answerError);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('x-content-type-options', 'nosniff');
  });
  app.addHook('onClose', () => db.destroy());
  // Any page may call: there are no cookies, so a page has only the token that it was given.
  app.register(cors, { methods: ['GET', 'POST', 'DELETE'], maxAge: 7200 });
  app.register(signInRoutes, { db, signInsPerMinute, passwordCost });
  app.register(signedInRoutes, { db });
  return app;
}
