import { useState } from 'react';
import AppText from '../../components/display/AppText.js';
import Card from '../../components/display/Card.js';
import Field from '../../components/forms/Field.js';
import RadioRow from '../../components/controls/RadioRow.js';
import { t } from '../../i18n/index.js';
import { readCurrencyCode } from '../../rules/fields.js';
import { DECIMAL_CHOICES } from '../../rules/money.js';
import { saveMoney, useMoney } from '../../store/app/workspace.js';
import { formatMoney } from '../../utils/format.js';
import { tryReading } from '../../utils/formSchema.js';
import useAttempt from '../common/useAttempt.js';

const EXAMPLE_PRICE = 899000;

export default function MoneyCard() {
  const attempt = useAttempt();
  const money = useMoney();
  // The text being typed, and the currency from before it.
  const [draft, setDraft] = useState(null);

  // A whole code is saved at once, and taken back if more follows: `pesos` passes through `pes`.
  function type(text) {
    const before = draft?.before ?? money.currencyCode;
    const { value, error } = tryReading(readCurrencyCode, text);
    setDraft({ text, error, before });
    if (value || (draft && !draft.error)) {
      attempt(saveMoney({ currencyCode: value ?? before }));
    }
  }

  return (
    <Card title={t('settings.money')}>
      <Field
        label={t('settings.currency')}
        value={draft?.text ?? money.currencyCode}
        onChangeText={type}
        onBlur={() => setDraft(typed => (typed?.error ? typed : null))}
        error={draft?.error}
        hint={t('settings.example', {
          price: formatMoney(EXAMPLE_PRICE, money),
        })}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
      />
      <AppText kind="note" aria-hidden>
        {t('settings.decimals')}
      </AppText>
      <RadioRow
        label={t('settings.decimals')}
        options={DECIMAL_CHOICES.map(value => ({
          value,
          title: String(value),
        }))}
        value={money.decimals}
        onChange={decimals => attempt(saveMoney({ decimals }))}
      />
    </Card>
  );
}
