import fs from 'node:fs';

// These load only in a browser: one starts a worker, the other is an ES module.
jest.mock('./browser/decoder.web.js', () => ({}));
jest.mock('country-to-currency', () => ({}));

const twins = fs
  .readdirSync(__dirname)
  .filter(name => name.endsWith('.web.js'));

const exportsOf = name => Object.keys(require(`./${name}`)).sort();

test.each(twins)('%s exports the same names as the phone module', name => {
  expect(exportsOf(name)).toEqual(exportsOf(name.replace('.web', '')));
});
