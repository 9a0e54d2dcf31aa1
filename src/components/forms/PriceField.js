import { useWatch } from 'react-hook-form';
import { t } from '../../i18n/index.js';
import { parsePrice } from '../../rules/money.js';
import { formatMoney } from '../../utils/format.js';
import { tryReading } from '../../utils/formSchema.js';
import FormField from './FormField.js';

/** The price shown back as it is typed, since `8.990` could be read two ways. */
export function priceHint(typed, money) {
  const { value = null } = tryReading(parsePrice, typed, money.decimals);
  return (
    value !== null &&
    t('item.priceShownBack', { price: formatMoney(value, money) })
  );
}

export default function PriceField({ form, money, ...props }) {
  const typed = useWatch({ control: form.control, name: 'price' });
  return (
    <FormField
      form={form}
      name="price"
      label={t('item.price')}
      inputMode="decimal"
      hint={priceHint(typed, money)}
      {...props}
    />
  );
}
