export const EXPORT_COLUMNS = [
  'item',
  'sku',
  'barcode',
  'price',
  'quantity',
  'total',
  'notes',
];

/** `order` holds all seven columns, so one that is switched off keeps its place. */
export const FIRST_EXPORT_PRESET = {
  order: EXPORT_COLUMNS,
  off: ['notes'],
  includeNotCounted: false,
  totalsSheet: false,
};

export const chosenColumns = ({ order, off }) =>
  order.filter(column => !off.includes(column));

export function toggleColumn(preset, column) {
  const off = preset.off.includes(column)
    ? preset.off.filter(other => other !== column)
    : [...preset.off, column];
  return { ...preset, off };
}

export function moveColumn(preset, from, to) {
  const order = [...preset.order];
  order.splice(Math.max(0, to), 0, ...order.splice(from, 1));
  return { ...preset, order };
}
