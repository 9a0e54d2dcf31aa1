import { CREDENTIAL_FIELDS } from './credentials.js';

const { email, password, serverUrl } = CREDENTIAL_FIELDS;

test('an e-mail is trimmed and lower-cased, and a password is left as typed', () => {
  expect([email(' Ana@Tienda.CL '), password(' spaces  ')]).toEqual([
    'ana@tienda.cl',
    ' spaces  ',
  ]);
});

test.each([
  ['Stock.Example.com/', 'https://stock.example.com'],
  ['https://example.com:8443/Stock/', 'https://example.com:8443/Stock'],
  ['http://192.168.1.15:8080', 'http://192.168.1.15:8080'],
  ['http://localhost', 'http://localhost'],
])('the address %s is read as %s', (typed, read) => {
  expect(serverUrl(typed)).toBe(read);
});

test.each([
  ['emailInvalid', email, ['', 'ana', 'ana@tienda', 'a b@c.cl', 'a\0@b.cl']],
  ['passwordLength', password, ['short', 'x'.repeat(201)]],
  [
    'serverUrlInvalid',
    serverUrl,
    ['', 'ftp://a.example', 'a@b.example', 'a.example:99999'],
  ],
  [
    'serverUrlInsecure',
    serverUrl,
    ['http://a.example', 'http://10.0.0.1.example'],
  ],
])('%s is the reason given for what cannot be used', (code, read, texts) => {
  texts.forEach(text => expect(() => read(text)).toThrow(code));
});

test.each([
  'shop.local',
  '[::1]',
  '10.20.30.40',
  '127.10.0.1',
  '172.16.0.1',
  '172.25.0.1',
  '172.31.0.1:65535',
])('plain HTTP is accepted for %s', host => {
  expect(CREDENTIAL_FIELDS.serverUrl(` http://${host} `)).toBe(
    `http://${host}`,
  );
});

test.each([
  ['email', 'ana@shop.co.uk', 'ana@shop.co uk'],
  ['email', `${'a'.repeat(249)}@b.cl`, `${'a'.repeat(250)}@b.cl`],
  ['password', 'x'.repeat(8), 'x'.repeat(7)],
  ['password', 'x'.repeat(200), 'x'.repeat(201)],
])('the %s is read up to its limit (%#)', (field, good, bad) => {
  expect(CREDENTIAL_FIELDS[field](good)).toBe(good);
  expect(() => CREDENTIAL_FIELDS[field](bad)).toThrow(field);
});
