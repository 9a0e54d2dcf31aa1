import { codeChanges, firstRepeat } from './moreCodes.js';

const EAN = '7805550001117';

test.each([
  [EAN, ['17805550001114', null, null], -1],
  ['', [null, `0${EAN}`, EAN], 2],
  [EAN, [`010${EAN}10L1`], 0],
])(
  'beside the barcode %j, %j repeats a code at %i',
  (barcode, codes, place) => {
    expect(firstRepeat(barcode, codes)).toBe(place);
  },
);

test('only the codes that an edit touched are written', () => {
  const [a, b, c, d] = [...'ABCD'].map(code => ({ code, packSize: 2 }));
  const resized = { ...b, packSize: 6 };
  expect(codeChanges([a, b, c], [a, resized, d])).toEqual({
    saved: [resized, d],
    removed: [c],
    added: ['D'],
  });
});
