import { AMOUNTS, formatTable, numberFormat, textCell } from './cells.js';

test.each([
  ['a_b\tc\n📦', 'a_b\tc\n📦'],
  ['01\x1d21\r', '01_x001D_21_x000D_'],
  ['\uffff', '_xFFFF_'],
  ['Caja \ud83d', 'Caja \ufffd'],
  ['_x0041_x00e9_', '_x005F_x0041_x005F_x00e9_'],
  ['_x41_', '_x005F_x41_'],
  ['_x0041\x0b', '_x005F_x0041_x000B_'],
  ['_x0041 _xyz_', '_x0041 _xyz_'],
])('the text %j is written as %j', (text, written) => {
  expect(textCell(text)).toEqual({ t: 's', v: written });
});

test.each([
  [12000, '#,##0'],
  [-1500, '#,##0.0'],
  [350, '#,##0.00'],
  [1, '#,##0.000'],
])(
  '%i thousandths are shown as %s, which the workbook lists',
  (quantity, format) => {
    expect(numberFormat(AMOUNTS.quantity.decimalsOf(quantity))).toBe(format);
    expect(Object.values(formatTable())).toContain(format);
  },
);
