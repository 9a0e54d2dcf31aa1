import { COMMON_COLUMNS, offeredColumns } from './exportColumns.js';

const without = (columns, unwanted) =>
  columns.filter(column => !unwanted.includes(column));

/** `order` also holds the columns that are switched off, so each keeps its place. */
export const FIRST_EXPORT_PRESET = {
  order: COMMON_COLUMNS,
  off: ['notes'],
  includeNotCounted: false,
  totalsSheet: false,
};

const FIRST_CATALOGUE_PRESET = {
  order: COMMON_COLUMNS,
  off: ['quantity', 'total'],
};

export const chosenColumns = ({ order, off }) => without(order, off);

/** Inventories share one setting. The catalogue, whose id is null, has its own. */
export const presetSetting = inventoryId =>
  inventoryId ? 'exportPreset' : 'catalogueExportPreset';

export const savedPreset = (settings, inventoryId) =>
  settings[presetSetting(inventoryId)] ?? FIRST_CATALOGUE_PRESET;

/** A saved preset with just the columns that an inventory offers. Those it lacks come last, off. */
export function presetFor(inventory, saved) {
  const offered = offeredColumns(inventory);
  const hidden = without(saved.order, offered);
  const added = without(offered, saved.order);
  return {
    ...saved,
    order: [...without(saved.order, hidden), ...added],
    off: [...without(saved.off, hidden), ...added],
  };
}

/** What to save after `presetFor`'s result was edited: the columns that it hid stay as they were. */
export function withHiddenColumns(saved, edited) {
  const order = [...edited.order];
  for (const column of without(saved.order, edited.order)) {
    order.splice(saved.order.indexOf(column), 0, column);
  }
  const off = [...edited.off, ...without(saved.off, edited.order)];
  return { ...edited, order, off };
}

export function toggleColumn(preset, column) {
  const off = preset.off.includes(column)
    ? without(preset.off, [column])
    : [...preset.off, column];
  return { ...preset, off };
}

export function moveColumn(preset, from, to) {
  const order = [...preset.order];
  order.splice(Math.max(0, to), 0, ...order.splice(from, 1));
  return { ...preset, order };
}
