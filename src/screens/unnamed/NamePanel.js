import { useDispatch } from 'react-redux';
import Pill from '../../components/controls/Pill.js';
import CodeText from '../../components/display/CodeText.js';
import Message from '../../components/feedback/Message.js';
import FormField from '../../components/forms/FormField.js';
import PriceField from '../../components/forms/PriceField.js';
import useFieldsForm from '../../components/forms/useFieldsForm.js';
import Panel from '../../components/overlays/Panel.js';
import { t } from '../../i18n/index.js';
import { ITEM_FIELDS } from '../../rules/fields.js';
import { useMoney } from '../../store/app/workspace.js';
import { giveName } from '../../store/catalogue/unnamed.js';
import { priceToText } from '../../utils/format.js';

const FIELDS = { name: ITEM_FIELDS.name, price: ITEM_FIELDS.price };

export default function NamePanel({ row, close }) {
  const dispatch = useDispatch();
  const money = useMoney();
  const initial = { name: '', price: priceToText(row.price, money.decimals) };
  const form = useFieldsForm(FIELDS, initial, { context: money });
  const save = form.submit(async ({ name, price }) => {
    // An untouched price is not written, so one that another phone has set stays.
    await dispatch(
      giveName(row.id, price === row.price ? { name } : { name, price }),
    );
    close();
  });
  return (
    <Panel title={t('unnamed.nameTitle')} onClose={close}>
      <CodeText code={row.barcode} kind="strong" />
      <FormField
        form={form}
        name="name"
        next="price"
        label={t('item.name')}
        autoFocus
      />
      <PriceField form={form} money={money} onSubmitEditing={save} />
      <Message text={form.failure} />
      <Pill title={t('common.save')} busy={form.busy} onPress={save} />
    </Panel>
  );
}
