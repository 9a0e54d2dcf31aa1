import { t } from '../i18n/index.js';
import { ONE } from '../rules/quantity.js';
import {
  formatDifference,
  formatMoney,
  formatNumber,
  formatQuantity,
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

/** A history entry: `+1 · now 3`. */
export const describeChange = ({ kind, difference, result }) =>
  t(`change.${kind}`, {
    difference: formatDifference(difference),
    result: formatQuantity(result),
  });

export const describePrice = (price, money) =>
  price === null ? t('count.noPriceShort') : formatMoney(price, money);

/** What Undo took back: `Undone: +1`. */
export const describeUndone = ({ kind, difference }) =>
  t('change.undoneAs', {
    context: kind,
    difference: formatDifference(difference),
  });

/** What a screen reader says of a line. A null quantity is not counted. */
export const describeQuantity = (name, quantity) =>
  t('count.quantityOf', {
    name,
    quantity:
      quantity === null ? t('count.notCountedShort') : formatQuantity(quantity),
  });
