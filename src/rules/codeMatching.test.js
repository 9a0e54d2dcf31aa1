import {
  equivalentSpans,
  fallbackKeys,
  isScalePattern,
  scaleLabelsLike,
  spansToSearch,
} from './codeMatching.js';
import { onOtherLayouts } from './keyboardLayouts.js';

test.each([
  '17',
  '123456789',
  'A71234500067',
  '71234500067A',
  'A9638507',
  '9638507A',
  '00071234500067',
  'X10L42010780555000111717270630',
])('%j is not taken for a barcode that lost something', code => {
  expect(fallbackKeys(code)).toEqual([]);
  expect(equivalentSpans(code)).toEqual([[code, code]]);
});

test('a label that lost the GS after its lot falls back to its GTIN', () => {
  expect(fallbackKeys('10L42010780555000111717270630')).toEqual([
    '07805550001117',
  ]);
});

test('a scale label is a valid GTIN that starts with 2', () => {
  const others = ['2300456007509', '7802345678905', '7805550001117'];
  expect(others.map(scaleLabelsLike)).toEqual([null, null, null]);
  expect(['2300456*', 'A2300456*', '2300456*A'].filter(isScalePattern)).toEqual(
    ['2300456*'],
  );
});

test.each(['16oz', 'fer-00420abc', 'a]'])(
  'a search for %j needs no keys',
  query => {
    expect(spansToSearch(query)).toEqual([]);
  },
);

test.each([
  ['A·1', 'A#1'],
  ['A¿1', 'A=1'],
  ['A;1', 'A/1'],
  ['A£1', 'A#1'],
])('a scanner that types %j may have read %j', (typed, label) => {
  expect(onOtherLayouts(typed)).toContain(label);
});
