import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { editCount } from '../src/rules/records/countEdits.js';
import { blankRecord, editRecord } from '../src/rules/records/edits.js';
import { lineIdOf } from '../src/rules/records/kinds.js';
import { apiCalls, credentials } from '../tests/support/apiCalls.js';
import { PASSWORD, jpegOf, newEmail } from '../tests/support/testPhone.js';
import { startTestServer } from '../tests/support/testServer.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { readSettings } from './settings.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const { call, signUp, push, pull, upload } = apiCalls(() => server);

const clock = { deviceId: 'a1', now: Date.now };
const item = (values, id = randomUUID()) =>
  editRecord(
    'items',
    blankRecord({ id }),
    { name: 'Martillo', ...values },
    clock,
  );
function line(values) {
  const [inventoryId, itemId] = [randomUUID(), randomUUID()];
  const blank = blankRecord({
    id: lineIdOf(inventoryId, itemId),
    inventoryId,
    itemId,
  });
  return { ...editCount(blank, { quantity: 1000 }, clock), ...values };
}

describe('accounts', () => {
  test('an e-mail has one account whatever its case, even when two sign up at once', async () => {
    const email = newEmail();
    const answers = await Promise.all([
      signUp(email),
      signUp(email.toUpperCase()),
    ]);
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
  });

  test('neither the password nor the token is stored', async () => {
    const { token } = await signUp();
    const stored = JSON.stringify([
      await server.db('accounts'),
      await server.db('sessions'),
    ]);
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(PASSWORD);
  });

  test('a password is salted, and matches however its accents are encoded', async () => {
    const hash = await hashPassword('contrase\u00f1a');
    expect(hash).not.toBe(await hashPassword('contrase\u00f1a'));
    expect(await passwordMatches('contrasen\u0303a', hash)).toBe(true);
    expect(await passwordMatches('contrasena', hash)).toBe(false);
  });

  test('signing out ends that token and no other', async () => {
    const email = newEmail();
    const [first, second] = [
      await signUp(email),
      await call('POST /auth/signin', credentials(email)),
    ];
    expect(
      (await call('POST /auth/signout', { token: first.token })).status,
    ).toBe(204);
    expect([(await pull(first)).status, (await pull(second)).status]).toEqual([
      401, 200,
    ]);
  });

  test('neither a currency nor a deleted item is data', async () => {
    const email = newEmail();
    const user = await signUp(email);
    const hasData = async () =>
      (await call('POST /auth/signin', credentials(email))).hasData;
    await push(user, {
      settings: { currencyCode: 'CLP', decimals: 0, stamp: item().stamps.name },
    });
    await push(user, {
      items: [item({ deletedAt: 1, notes: '"deletedAt":null' })],
      countLines: [line({ deletedAt: null })],
    });
    expect(await hasData()).toBe(false);
    await push(user, { items: [item()] });
    expect(await hasData()).toBe(true);
  });

  test.each([
    ['loopback', [401, 401, 429, 401]],
    ['192.0.2.1', [401, 401, 429, 429]],
  ])(
    'attempts are limited per client, trusting the proxy %s',
    async (trustProxy, expected) => {
      const strict = await startTestServer({ signInsPerMinute: 2, trustProxy });
      const statuses = [];
      for (const client of [7, 7, 7, 8]) {
        const headers = { 'x-forwarded-for': `203.0.113.${client}` };
        statuses.push(
          (
            await call('POST /auth/signin', {
              ...credentials(),
              headers,
              url: strict.url,
            })
          ).status,
        );
      }
      await strict.stop();
      expect(statuses).toEqual(expected);
    },
  );
});

test.each([
  'POST /auth/signout',
  'GET /account',
  'POST /account/password',
  'DELETE /account',
  'POST /sync/push',
  'GET /sync/pull',
  'POST /media',
  `GET /media/${'0'.repeat(8)}`,
])('%s needs a token', async route => {
  expect(await call(route, { token: 'unknown' })).toMatchObject({
    status: 401,
    code: 'sessionExpired',
  });
});

test('rows and photos are reachable only by their owner, even under the same id', async () => {
  const [owner, other] = [await signUp(), await signUp()];
  const { url } = await upload(owner, jpegOf('own'));
  const own = item({ photoRemoteUrl: url });
  await push(owner, { items: [own] });
  expect((await pull(other)).items).toEqual([]);
  await push(other, {
    items: [item({ name: 'Other', photoRemoteUrl: url, deletedAt: 1 }, own.id)],
  });
  expect((await pull(owner)).items).toMatchObject([
    { name: 'Martillo', deletedAt: null },
  ]);
  expect((await call(`GET ${url}`, { token: other.token })).status).toBe(404);
  expect((await call(`GET ${url}`, { token: owner.token })).status).toBe(200);
});

test('media must be a JPEG of at most 5 MB', async () => {
  const user = await signUp();
  const sized = bytes => jpegOf('x'.repeat(bytes - 3));
  expect((await upload(user, sized(5 * 2 ** 20))).status).toBe(200);
  expect(await upload(user, sized(5 * 2 ** 20 + 1))).toMatchObject({
    status: 413,
    code: 'photoTooLarge',
  });
  expect(await upload(user, Buffer.from('<svg>'))).toMatchObject({
    status: 415,
    code: 'photoNotJpeg',
  });
  expect(
    (await call('POST /media', { token: user.token, body: {} })).status,
  ).toBe(400);
  expect(
    (await call('GET /media/nonsense', { token: user.token })).status,
  ).toBe(404);
});

test('a photo whose one byte too many arrives alone is refused', async () => {
  const { token, userId } = await signUp();
  const reading = new Promise(resolve => (server.interfere = resolve));
  async function* form() {
    yield Buffer.from(
      '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n',
    );
    await reading;
    yield jpegOf('x'.repeat(5 * 2 ** 20 - 3));
    for (let turn = 0; turn < 10; turn++) {
      await nextTurn();
    }
    yield Buffer.from('x\r\n--edge--\r\n');
  }
  const { statusCode } = await server.app.inject({
    method: 'POST',
    url: '/media',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
    payload: Readable.from(form()),
  });
  expect(statusCode).toBe(413);
  expect(await server.db('photos').where({ accountId: userId })).toEqual([]);
});

test('each invalid row is rejected alone, with its reason', async () => {
  const user = await signUp();
  const { rejected } = await push(user, {
    items: [
      null,
      item({ price: 1.5 }),
      item({ photoRemoteUrl: 'https://shop.example/a.jpg' }),
      { ...item(), stamps: {} },
      item({ name: ' ' }),
      item(),
    ],
    countLines: [
      line({ quantity: -1 }),
      line({ id: randomUUID() }),
      line({ deletedAt: 5 }),
      line(),
    ],
    settings: { currencyCode: 'CLP', decimals: 3 },
  });
  expect(
    rejected.map(({ reason }) => reason.params.field ?? reason.code),
  ).toEqual([
    'id',
    'price',
    'photoRemoteUrl',
    'stamps',
    'nameRequired',
    'quantity',
    'id',
    'quantity',
    'decimals',
  ]);
  expect(await pull(user)).toMatchObject({
    items: [{}],
    countLines: [{}],
    settings: null,
  });
});

test('malformed and oversized requests are refused', async () => {
  const user = await signUp();
  const answers = [
    await call('POST /auth/signup', { body: { email: {} } }),
    await call('POST /auth/signup', {
      body: { email: newEmail(), password: 'short' },
    }),
    await push(user, []),
    await push(user, { items: Array(251).fill({}) }),
    await pull(user, 'yesterday'),
    await call('POST /auth/signin', credentials('x'.repeat(20_000))),
  ];
  expect(answers.map(answer => answer.status)).toEqual([
    400, 400, 400, 400, 400, 413,
  ]);
});

test('a bad setting is named', () => {
  expect(() => readSettings({ PORT: 'eighty' })).toThrow(
    'PORT must be a whole number',
  );
  expect(() => readSettings({ SIGN_UP: 'no' })).toThrow(
    'SIGN_UP must be open or closed',
  );
});
