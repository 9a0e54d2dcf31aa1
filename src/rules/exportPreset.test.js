import {
  FIRST_EXPORT_PRESET,
  chosenColumns,
  moveColumn,
  presetFor,
  presetSetting,
  savedPreset,
  toggleColumn,
  withHiddenColumns,
} from './exportPreset.js';

const PLAIN = { baselineId: null };
const COMPARED = { baselineId: 'till' };
const DIFFERENCES = ['expected', 'difference', 'differenceValue'];
const SAVED_BY_1_0 = {
  order: ['quantity', 'item', 'total', 'notes', 'sku', 'barcode', 'price'],
  off: ['notes', 'sku', 'barcode', 'price'],
  includeNotCounted: true,
  totalsSheet: false,
};

test('an inventory starts with every column but the notes and differences, and no extras', () => {
  const preset = presetFor(COMPARED, FIRST_EXPORT_PRESET);
  expect(chosenColumns(preset).join()).toBe(
    'item,sku,barcode,price,quantity,total',
  );
  expect(preset).toMatchObject({
    includeNotCounted: false,
    totalsSheet: false,
  });
});

test('a choice saved by 1.0.0 keeps its order, and a comparison adds its columns last, off', () => {
  expect(presetFor(PLAIN, SAVED_BY_1_0)).toEqual(SAVED_BY_1_0);
  expect(presetFor(COMPARED, SAVED_BY_1_0)).toEqual({
    ...SAVED_BY_1_0,
    order: [...SAVED_BY_1_0.order, ...DIFFERENCES],
    off: [...SAVED_BY_1_0.off, ...DIFFERENCES],
  });
});

test('exporting an inventory that is not compared leaves the differences’ places and switches', () => {
  const compared = toggleColumn(
    moveColumn(presetFor(COMPARED, SAVED_BY_1_0), 8, 1),
    'difference',
  );
  const saved = withHiddenColumns(SAVED_BY_1_0, compared);
  expect(presetFor(COMPARED, saved)).toEqual(compared);
  expect(presetFor(PLAIN, saved)).toEqual(SAVED_BY_1_0);

  const plain = toggleColumn(moveColumn(SAVED_BY_1_0, 1, 0), 'total');
  const next = withHiddenColumns(saved, { ...plain, totalsSheet: true });
  expect(presetFor(PLAIN, next)).toEqual({ ...plain, totalsSheet: true });
  expect(chosenColumns(presetFor(COMPARED, next)).join()).toBe(
    'item,difference,quantity',
  );
});

test('the catalogue has a choice of its own, which starts with all that an item holds', () => {
  const settings = { exportPreset: SAVED_BY_1_0 };
  expect(savedPreset(settings, 'bodega')).toBe(SAVED_BY_1_0);
  expect(chosenColumns(savedPreset(settings, null)).join()).toBe(
    'item,sku,barcode,price,notes',
  );
  const own = { order: ['sku'], off: [] };
  expect(presetSetting(null)).toBe('catalogueExportPreset');
  expect(savedPreset({ ...settings, catalogueExportPreset: own }, null)).toBe(
    own,
  );
});

test.each([
  [0, 1, 'bac'],
  [2, 0, 'cab'],
  [0, -1, 'abc'],
  [2, 3, 'abc'],
])('moving column %i to %i gives %s', (from, to, order) => {
  const preset = { order: [...'abc'], off: ['b'] };
  expect(moveColumn(preset, from, to)).toEqual({
    order: [...order],
    off: ['b'],
  });
  expect(preset.order).toEqual([...'abc']);
});
