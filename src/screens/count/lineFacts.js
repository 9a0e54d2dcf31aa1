import { TagIcon } from '../../components/display/icons.js';
import { t } from '../../i18n/index.js';
import { lineTotal } from '../../rules/money.js';
import { keepPrices, updatePrices } from '../../store/count/counting.js';
import { formatMoney } from '../../utils/format.js';

// What a row of the count and its quantity sheet both say.

export function describeLineTotal(row, money) {
  return row.quantity === null || row.unitPriceSnapshot === null
    ? null
    : formatMoney(
        lineTotal(row.quantity, row.unitPriceSnapshot, money.decimals),
        money,
      );
}

/** The props of a Notice. `perform` dispatches the answer. */
export function priceNotice(inventoryId, row, money, perform) {
  const update = {
    title: t('count.updatePrice'),
    onPress: () => perform(updatePrices(inventoryId, row.id)),
  };
  const keep = {
    title: t('count.keepPrice'),
    onPress: () => perform(keepPrices(inventoryId, row.id)),
  };
  return {
    icon: TagIcon,
    text:
      row.price === null
        ? t('count.priceGone')
        : t('count.priceNow', { price: formatMoney(row.price, money) }),
    actions: row.repriced ? [update, keep] : [update],
  };
}
