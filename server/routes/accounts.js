import { validate as isUuid } from 'uuid';
import { AppError } from '../../src/rules/AppError.js';
import { CREDENTIAL_FIELDS } from '../../src/rules/credentials.js';
import { hashPassword, passwordMatches } from '../passwords.js';
import {
  createAccount,
  findAccount,
  setPassword,
} from '../storage/accounts.js';
import { deleteAccount } from '../storage/deletion.js';
import { assertRoom } from '../storage/reserve.js';
import {
  endSession,
  resumeSession,
  startSession,
} from '../storage/sessions.js';
import { hasData } from '../storage/syncedRows.js';

/** The options of a route that checks a password. Its body has these texts. */
const attempt = ({ signInsPerMinute }, ...texts) => ({
  config: { rateLimit: { max: signInsPerMinute, timeWindow: '1 minute' } },
  schema: {
    body: {
      type: 'object',
      required: texts,
      properties: Object.fromEntries(
        texts.map(name => [name, { type: 'string' }]),
      ),
    },
  },
});

const readCredentials = body => ({
  email: CREDENTIAL_FIELDS.email(body.email),
  password: CREDENTIAL_FIELDS.password(body.password),
});

/**
 * The session of a request's token. A deleted account leaves no trace here, and neither does one
 * that a restore lost, so only the device can say which account to look for.
 */
export async function authenticate(db, headers) {
  const token = headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const session = token && (await resumeSession(db, token));
  if (session) {
    return session;
  }
  const id = headers['x-account-id'];
  const isGone = isUuid(id) && !(await findAccount(db, { id }));
  throw new AppError(isGone ? 'accountGone' : 'sessionExpired');
}

export async function signInRoutes(app, { db, settings }) {
  const options = () => attempt(settings, 'email', 'password');
  const admit = async account => ({
    token: await startSession(db, account),
    userId: account.id,
    hasData: await hasData(db, account.id),
  });

  app.post('/auth/signup', options(), async request => {
    if (settings.signUp === 'closed') {
      throw new AppError('signUpClosed');
    }
    const { email, password } = readCredentials(request.body);
    await assertRoom(db, settings);
    const passwordHash = await hashPassword(password, settings.passwordCost);
    return admit(await createAccount(db, email, passwordHash));
  });

  app.post('/auth/signin', options(), async request => {
    const { email, password } = readCredentials(request.body);
    const account = await findAccount(db, { email });
    if (!account || !(await passwordMatches(password, account.passwordHash))) {
      throw new AppError('wrongCredentials');
    }
    return admit(account);
  });
}

export async function accountRoutes(app, { db, settings }) {
  app.post('/auth/signout', async (request, reply) => {
    await endSession(db, request.session);
    return reply.code(204).send();
  });

  app.get('/account', (request, reply) => reply.code(204).send());

  app.post(
    '/account/password',
    attempt(settings, 'password', 'newPassword'),
    async ({ session, body }, reply) => {
      const newPassword = CREDENTIAL_FIELDS.password(body.newPassword);
      const account = await findAccount(db, { id: session.accountId });
      const isCurrent = typed =>
        account && passwordMatches(typed, account.passwordHash);
      // The new one is already current when a change whose reply was lost is sent again.
      if (
        !(await isCurrent(body.password)) &&
        !(await isCurrent(newPassword))
      ) {
        throw new AppError('wrongPassword');
      }
      const hash = await hashPassword(newPassword, settings.passwordCost);
      await setPassword(db, session, hash);
      return reply.code(204).send();
    },
  );

  app.delete('/account', async (request, reply) => {
    await deleteAccount(db, request.session.accountId);
    return reply.code(204).send();
  });
}
