import { RECORD_KINDS } from '../../src/rules/records/kinds.js';
import {
  PAGE_CHARACTERS,
  PAGE_ROWS,
} from '../../src/rules/records/protocol.js';
import { pull } from '../pull.js';
import { push } from '../push.js';

const syncTime = {
  type: 'integer',
  minimum: 0,
  maximum: Number.MAX_SAFE_INTEGER,
  default: 0,
};
const protocol = { type: 'integer', minimum: 1, default: 1 };
const limit = {
  type: 'integer',
  minimum: 0,
  maximum: PAGE_ROWS,
  default: PAGE_ROWS,
};
// Rows are checked one by one later, so that a bad one is rejected alone.
const rows = { type: 'array', maxItems: PAGE_ROWS, default: [] };

const pushOptions = {
  // A character is at most three bytes; the rest is room for the envelope.
  bodyLimit: 4 * PAGE_CHARACTERS,
  schema: {
    body: {
      type: 'object',
      properties: {
        seen: syncTime,
        protocol,
        ...Object.fromEntries(RECORD_KINDS.map(kind => [kind, rows])),
      },
    },
  },
};

const pullOptions = {
  schema: {
    querystring: {
      type: 'object',
      properties: { since: syncTime, seen: syncTime, limit, protocol },
    },
  },
};

export async function syncRoutes(app, { db }) {
  app.post('/sync/push', pushOptions, request =>
    push(db, request.session.accountId, request.body),
  );
  app.get('/sync/pull', pullOptions, async (request, reply) => {
    const page = await pull(db, request.session.accountId, request.query);
    return reply.type('application/json').send(page);
  });
}
