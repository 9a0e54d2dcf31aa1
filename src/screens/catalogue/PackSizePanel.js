import { useWatch } from 'react-hook-form';
import Pill from '../../components/controls/Pill.js';
import AppText from '../../components/display/AppText.js';
import CodeText from '../../components/display/CodeText.js';
import Message from '../../components/feedback/Message.js';
import FormField from '../../components/forms/FormField.js';
import useFieldsForm from '../../components/forms/useFieldsForm.js';
import Panel from '../../components/overlays/Panel.js';
import { t } from '../../i18n/index.js';
import { readPackSize } from '../../rules/fields.js';
import { tryReading } from '../../utils/formSchema.js';

const FIELDS = { packSize: readPackSize };

/**
 * Asks how many of the item one scan of the code stands for. `onAnswer` may fail, and be tried again.
 * `describe(packSize)` says what the answer will do.
 */
export default function PackSizePanel({
  item,
  code,
  initial,
  describe,
  onAnswer,
  onClose,
}) {
  const form = useFieldsForm(FIELDS, { packSize: String(initial ?? '') });
  const typed = useWatch({ control: form.control, name: 'packSize' });
  const { value } = tryReading(readPackSize, typed);
  const answer = form.submit(({ packSize }) => onAnswer(packSize));
  return (
    <Panel title={t('pack.question')} onClose={onClose}>
      <AppText kind="strong">{item.name}</AppText>
      <CodeText code={code} kind="note" />
      <FormField
        form={form}
        name="packSize"
        label={t('pack.size')}
        hint={value && describe ? describe(value) : t('pack.hint')}
        inputMode="numeric"
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={answer}
      />
      <Message text={form.failure} />
      <Pill title={t('common.save')} busy={form.busy} onPress={answer} />
    </Panel>
  );
}
