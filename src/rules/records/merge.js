import { RECORDS } from './kinds.js';
import { mergeCounts } from './lineCounts.js';
import { isLater } from './stamps.js';

/**
 * Field by field, the larger stamp wins, and a line keeps the counts that are in conflict. The
 * order in which versions arrive does not matter.
 */
export function mergeRecord(kind, stored, pushed) {
  if (!stored) {
    return pushed;
  }
  const merged = {
    ...stored,
    stamps: { ...stored.stamps },
    updatedAt: Math.max(stored.updatedAt, pushed.updatedAt),
  };
  for (const [field, name] of Object.entries(RECORDS[kind].stampOf)) {
    if (isLater(pushed.stamps[name], stored.stamps[name])) {
      merged[field] = pushed[field];
      merged.stamps[name] = pushed.stamps[name];
    }
  }
  return kind === 'countLines' ? mergeCounts(merged, stored, pushed) : merged;
}

export const mergeSettings = (stored, pushed) =>
  isLater(pushed.stamp, stored?.stamp) ? pushed : stored;
