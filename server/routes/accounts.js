import rateLimit from '@fastify/rate-limit';
import { AppError } from '../../src/rules/AppError.js';
import { CREDENTIAL_FIELDS } from '../../src/rules/credentials.js';
import { hashPassword, passwordMatches } from '../passwords.js';
import {
  createAccount,
  deleteAccount,
  findAccount,
} from '../storage/accounts.js';
import { hasData } from '../storage/syncedRows.js';
import { endSession, startSession } from '../storage/sessions.js';

const schema = {
  body: {
    type: 'object',
    required: ['email', 'password'],
    properties: { email: { type: 'string' }, password: { type: 'string' } },
  },
};

const readCredentials = body => ({
  email: CREDENTIAL_FIELDS.email(body.email),
  password: CREDENTIAL_FIELDS.password(body.password),
});

export async function signInRoutes(
  app,
  { db, signInsPerMinute, passwordCost },
) {
  await app.register(rateLimit, {
    max: signInsPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: () => new AppError('tooManyAttempts'),
  });

  const admit = async userId => ({
    token: await startSession(db, userId),
    userId,
    hasData: await hasData(db, userId),
  });

  app.post('/auth/signup', { schema }, async request => {
    const { email, password } = readCredentials(request.body);
    const passwordHash = await hashPassword(password, passwordCost);
    return admit(await createAccount(db, email, passwordHash));
  });

  app.post('/auth/signin', { schema }, async request => {
    const { email, password } = readCredentials(request.body);
    const account = await findAccount(db, email);
    if (!account || !(await passwordMatches(password, account.passwordHash))) {
      throw new AppError('wrongCredentials');
    }
    return admit(account.id);
  });
}

export async function accountRoutes(app, { db }) {
  app.post('/auth/signout', async (request, reply) => {
    await endSession(db, request.session);
    return reply.code(204).send();
  });

  app.delete('/account', async (request, reply) => {
    await deleteAccount(db, request.session.accountId);
    return reply.code(204).send();
  });
}
