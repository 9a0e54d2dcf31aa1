import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { VERBATIM } from '../../components/forms/Field.js';
import FormField from '../../components/forms/FormField.js';
import Message from '../../components/feedback/Message.js';
import Panel from '../../components/overlays/Panel.js';
import Pill from '../../components/controls/Pill.js';
import PriceField from '../../components/forms/PriceField.js';
import useFieldsForm from '../../components/forms/useFieldsForm.js';
import { t } from '../../i18n/index.js';
import { ITEM_FIELDS } from '../../rules/fields.js';
import { createAndCount } from '../../store/count/counting.js';
import { useMoney } from '../../store/app/workspace.js';
import LinkItemPanel from './LinkItemPanel.js';

const { name, price, barcode } = ITEM_FIELDS;
const FIELDS = { name, price, barcode };

/** For an unknown code. Closes with `{ created }` once a new item is counted, or `{ linked }`. */
export default function QuickCreatePanel({ inventoryId, code, close }) {
  const dispatch = useDispatch();
  const money = useMoney();
  const [linking, setLinking] = useState(false);
  const form = useFieldsForm(
    FIELDS,
    { name: '', price: '', barcode: code },
    { context: money },
  );
  const save = form.submit(async values => {
    await dispatch(createAndCount(inventoryId, values));
    close({ created: true });
  });

  if (linking) {
    return (
      <LinkItemPanel
        code={code}
        onLinked={linked => close({ linked })}
        onBack={() => setLinking(false)}
      />
    );
  }
  return (
    <Panel title={t('scanner.unknownTitle')} onClose={close}>
      <FormField
        form={form}
        name="barcode"
        next="name"
        label={t('item.barcode')}
        {...VERBATIM}
      />
      <FormField form={form} name="name" next="price" label={t('item.name')} />
      <PriceField form={form} money={money} />
      <Message text={form.failure} />
      <Pill title={t('count.saveAndCount')} busy={form.busy} onPress={save} />
      <Pill
        look="outlined"
        title={t('link.title')}
        onPress={() => setLinking(true)}
      />
    </Panel>
  );
}
