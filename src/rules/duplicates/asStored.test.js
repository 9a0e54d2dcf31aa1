import { restoreStoredValues } from './asStored.js';

const BLANK = {
  name: 'Salt',
  price: null,
  barcode: null,
  sku: null,
  notes: null,
};
const STORED = {
  ...BLANK,
  price: 479,
  barcode: '1,2',
  sku: 'NA',
  notes: 'a\r\nb',
};
const PACK = { code: 'P', packSize: 6 };

function restore(values) {
  const row = {
    item: BLANK,
    error: null,
    remarks: [],
    moreCodes: [],
    ...values,
  };
  return { restored: restoreStoredValues([row], [STORED]), ...row };
}

test('only what the item of that name holds is put back, and loses its remark', () => {
  const written = { price: 479, sku: '000', notes: 'a\nb' };
  const remarks = [{ field: 'price' }, { field: 'sku' }];
  const moreCodes = [{ code: '2' }];
  expect(restore({ written, remarks, moreCodes })).toMatchObject({
    restored: true,
    item: { ...BLANK, price: 479, notes: 'a\r\nb' },
    remarks: [{ field: 'sku' }],
    moreCodes,
  });
  expect(restore({ written: { notes: 'ab' } }).restored).toBe(false);
  expect(restore({ written: { ...written, name: 'Sand' } }).restored).toBe(
    false,
  );
});

test('a barcode that is stored whole is not split', () => {
  const row = restore({
    written: { barcode: '1,2' },
    moreCodes: [{ code: '2' }, PACK],
  });
  expect([row.item.barcode, row.moreCodes]).toEqual(['1,2', [PACK]]);
});

test.each([
  ['sku', { sku: 'NA' }, true],
  ['sku', { sku: 'NA', price: 500 }, false],
  ['quantity', { sku: 'NA' }, false],
])('an error in the %s of %j is lifted: %s', (field, values, isLifted) => {
  const written = { ...BLANK, ...values };
  const row = restore({ item: null, error: { field }, written });
  expect([row.item, row.error]).toEqual(
    isLifted ? [written, null] : [null, { field }],
  );
});
