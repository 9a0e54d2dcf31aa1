import { randomUUID } from 'node:crypto';
import { blankRecord, editRecord } from '../src/rules/records/edits.js';
import { apiCalls } from '../tests/support/apiCalls.js';
import { PASSWORD, jpegOf, newEmail } from '../tests/support/testPhone.js';
import { startTestServer } from '../tests/support/testServer.js';
import { findAccount } from './storage/accounts.js';
import { finishDeletions } from './storage/deletion.js';
import { startSession } from './storage/sessions.js';

const DAY_MS = 24 * 60 * 60 * 1000;

let server;
let defaults;
beforeAll(async () => {
  server = await startTestServer();
  defaults = { ...server.settings };
});
afterEach(() => Object.assign(server.settings, defaults));
afterAll(() => server.stop());

const { call, signUp, signIn, push, upload } = apiCalls(() => server);
const check = ({ token, userId }) =>
  call('GET /account', { token, headers: { 'x-account-id': userId } });
const changePassword = ({ token }, password, newPassword) =>
  call('POST /account/password', { token, body: { password, newPassword } });
const statusesOf = answers => answers.map(answer => answer.status);
const itemShowing = photoRemoteUrl =>
  editRecord(
    'items',
    blankRecord({ id: randomUUID() }),
    { name: 'Martillo', photoRemoteUrl },
    { deviceId: 'a1', now: Date.now },
  );

test('a deleted account is told from an ended sign-in', async () => {
  const email = newEmail();
  const [first, second] = [await signUp(email), await signIn(email)];
  await call('POST /auth/signout', first);
  expect(await check(first)).toMatchObject({ code: 'sessionExpired' });
  await call('DELETE /account', second);
  await signUp(email);
  expect(await check(first)).toMatchObject({
    status: 410,
    code: 'accountGone',
  });
  expect((await check({ ...first, userId: 'nonsense' })).status).toBe(401);
});

test('a deletion that was cut short is finished, and no other account is touched', async () => {
  const [deleted, other] = [await signUp(), await signUp()];
  const owners = [deleted.userId, other.userId];
  for (const user of [deleted, other]) {
    const { url } = await upload(user, jpegOf('one'));
    await push(user, { items: [{ ...itemShowing(url), id: other.userId }] });
  }
  await server
    .db('accounts')
    .where({ id: deleted.userId })
    .update({ deletedAt: 1 });
  expect(await push(deleted, {})).toMatchObject({ code: 'accountGone' });
  await finishDeletions(server.db);
  for (const table of ['photos', 'records', 'syncRanges', 'sessions']) {
    expect(
      await server.db(table).whereIn('accountId', owners).pluck('accountId'),
    ).toEqual([other.userId]);
  }
});

test('changing the password needs the current one, and signs the other devices out', async () => {
  const email = newEmail();
  const [own, lost] = [await signUp(email), await signIn(email)];
  const checkedBefore = await findAccount(server.db, { email });
  expect(
    statusesOf([
      await changePassword(own, 'a bad guess', 'a new secret'),
      await changePassword(own, PASSWORD, 'short'),
      await check(lost),
    ]),
  ).toEqual([403, 400, 204]);
  expect(
    statusesOf([
      await changePassword(own, PASSWORD, 'a new secret'),
      await changePassword(own, PASSWORD, 'a new secret'),
      await check(own),
      await check(lost),
      await signIn(email),
      await signIn(email, 'a new secret'),
    ]),
  ).toEqual([204, 204, 204, 401, 401, 200]);
  await expect(startSession(server.db, checkedBefore)).rejects.toThrow(
    'wrongCredentials',
  );
});

test('a token lapses after 90 days unused, and each use starts them again', async () => {
  const user = await signUp();
  const statuses = [];
  for (const days of [89, 89, 91]) {
    await server
      .db('sessions')
      .where({ accountId: user.userId })
      .decrement('usedAt', days * DAY_MS);
    statuses.push((await check(user)).status);
  }
  expect(statuses).toEqual([204, 204, 401]);
});

test.each([
  { reserveMegabytes: 1e9 },
  ...(process.env.TEST_POSTGRES_URL
    ? [{ reserveMegabytes: 500, postgresMegabytes: 501 }]
    : []),
])('near full (%j), only photos and sign-ups are refused', async settings => {
  const email = newEmail();
  const user = await signUp(email);
  Object.assign(server.settings, settings);
  const full = { status: 507, code: 'serverFull' };
  expect([await signUp(), await upload(user, jpegOf('one'))]).toMatchObject([
    full,
    full,
  ]);
  expect(
    statusesOf([
      await push(user, { items: [itemShowing(null)] }),
      await signIn(email),
      await call('DELETE /account', user),
    ]),
  ).toEqual([200, 200, 204]);
});

test.each([
  ['many', 199, 10],
  ['large', 1, 50 * 2 ** 20 - 10],
])(
  'uploads that no item names are limited when %s, until one does',
  async (_, count, size) => {
    const user = await signUp();
    await server.db('photos').insert(
      Array.from({ length: count }, () => ({
        id: randomUUID(),
        accountId: user.userId,
        unusedSince: Date.now(),
        bytes: Buffer.alloc(size),
      })),
    );
    const { url } = await upload(user, jpegOf('last'));
    expect(await upload(user, jpegOf('more'))).toMatchObject({
      status: 429,
      code: 'tooManyUploads',
    });
    await push(user, { items: [itemShowing(url)] });
    expect((await upload(user, jpegOf('more'))).status).toBe(200);
  },
);

test('with sign-up closed, accounts still sign in', async () => {
  const email = newEmail();
  await signUp(email);
  server.settings.signUp = 'closed';
  expect([await signUp(), await signIn(email)]).toMatchObject([
    { status: 403, code: 'signUpClosed' },
    { status: 200 },
  ]);
});
