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
