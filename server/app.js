import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { AppError } from '../src/rules/AppError.js';
import { answerError } from './errors.js';
import {
  accountRoutes,
  authenticate,
  signInRoutes,
} from './routes/accounts.js';
import { mediaRoutes } from './routes/media.js';
import { syncRoutes } from './routes/sync.js';

const SMALL_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 5 * 60 * 1000;

/** Checks the token before any body is read. */
async function signedInRoutes(app, { db, settings }) {
  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    request.session = await authenticate(db, request.headers);
  });
  app.register(accountRoutes, { db, settings });
  app.register(syncRoutes, { db });
  app.register(mediaRoutes, { db, settings });
}

/** The HTTP API on an open store, which it closes when it is closed. */
export function buildApp(db, settings) {
  const app = Fastify({
    trustProxy: settings.trustProxy,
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
  app.register(rateLimit, {
    global: false,
    errorResponseBuilder: () => new AppError('tooManyAttempts'),
  });
  app.register(signInRoutes, { db, settings });
  app.register(signedInRoutes, { db, settings });
  return app;
}
