import { t } from '../i18n/index.js';
import { ONE } from '../rules/quantity.js';
import {
  formatDifference,
  formatMoney,
  formatNumber,
  formatQuantity,
  shorten,
} from './format.js';

/** Sync can bring a line before its item. */
export const nameOf = ({ name }) => name ?? t('count.itemNotSynced');

export const valueOf = (inventory, money) =>
  inventory[`value${money.decimals}`];

/** A plural message. The form is picked here because the phones' engine has no Intl.PluralRules. */
export const counting = (key, count) =>
  t(`${key}_${count === 1 ? 'one' : 'other'}`, { number: formatNumber(count) });

export const describeTotals = (inventory, money) =>
  [
    counting('totals.products', inventory.products),
    counting('totals.units', inventory.units / ONE),
    formatMoney(valueOf(inventory, money), money),
  ].join(' · ');

/** What a step of the history changed: its item or, for a step over many lines, how many. */
export const subjectOfChange = entry =>
  entry.lines > 1 && entry.kind !== 'merge'
    ? counting('change.lines', entry.lines)
    : nameOf(entry);

/** A step of the history: `+1 · now 3`. */
export const describeChange = ({ kind, difference, result, details }) =>
  t(`change.${kind}`, {
    difference: formatDifference(difference),
    result: formatQuantity(result),
    code: shorten(details?.code ?? ''),
  });

export const describePrice = (price, money) =>
  price === null ? t('count.noPriceShort') : formatMoney(price, money);

/** What Undo took back, or why it could not, as the props of a FeedbackCard. */
export function describeUndone(entry) {
  const { kind, difference, details, lines, overtaken } = entry;
  const title = subjectOfChange(entry);
  if (overtaken) {
    const detail =
      overtaken < lines
        ? counting('change.partlyUndone', overtaken)
        : t('change.overtaken');
    return { title, detail, tone: 'danger' };
  }
  const detail = t('change.undoneAs', {
    context: kind,
    difference: formatDifference(difference),
    code: shorten(details?.code ?? ''),
  });
  return { title, detail, tone: 'slate' };
}

/** What a screen reader says of a line. A null quantity is not counted. */
export const describeQuantity = (name, quantity) =>
  t('count.quantityOf', {
    name,
    quantity:
      quantity === null ? t('count.notCountedShort') : formatQuantity(quantity),
  });
