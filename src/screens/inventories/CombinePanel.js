import AppText from '../../components/display/AppText.js';
import Fact from '../../components/display/Fact.js';
import { TagIcon } from '../../components/display/icons.js';
import Notice from '../../components/feedback/Notice.js';
import FormField from '../../components/forms/FormField.js';
import useFieldsForm from '../../components/forms/useFieldsForm.js';
import Panel from '../../components/overlays/Panel.js';
import { t } from '../../i18n/index.js';
import { combinedName } from '../../rules/combine.js';
import { INVENTORY_FIELDS } from '../../rules/fields.js';
import { combine } from '../../store/inventories/longWrites.js';
import { counting } from '../../utils/describe.js';
import { formatNumber, formatQuantity } from '../../utils/format.js';
import { LongWriteButtons, useLongWrite } from './LongWrite.js';

/** Confirms a `previewCombined`, writes it, and closes with the new inventory's id. */
export default function CombinePanel({ preview, close }) {
  const { inventories, lines, units, inSeveral, pricesDiffer } = preview;
  const ids = inventories.map(({ id }) => id);
  const names = inventories.map(({ name }) => name);
  const form = useFieldsForm(
    { name: INVENTORY_FIELDS.name },
    { name: combinedName(names) ?? t('combine.name') },
  );
  const write = useLongWrite(close);
  const save = form.submit(values =>
    write.run(watch => combine(ids, values, watch)),
  );
  return (
    <Panel title={t('combine.title')} onClose={write.cancel}>
      <AppText>{t('combine.text', { names: names.join(' + ') })}</AppText>
      <Fact label={t('inventories.lines')} value={formatNumber(lines)} />
      <Fact label={t('totals.unitsLabel')} value={formatQuantity(units)} />
      <Fact label={t('combine.inSeveral')} value={formatNumber(inSeveral)} />
      {pricesDiffer > 0 && (
        <Notice
          icon={TagIcon}
          text={counting('combine.pricesDiffer', pricesDiffer)}
        />
      )}
      <FormField
        form={form}
        name="name"
        label={t('item.name')}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <LongWriteButtons
        write={write}
        failure={form.failure}
        title={t('combine.yes')}
        busy={form.busy}
        onPress={save}
      />
    </Panel>
  );
}
