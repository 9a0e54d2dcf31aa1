import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import Pill from '../../components/controls/Pill.js';
import Keypad from '../../components/count/Keypad.js';
import AppText from '../../components/display/AppText.js';
import CodeText from '../../components/display/CodeText.js';
import Message from '../../components/feedback/Message.js';
import FormField from '../../components/forms/FormField.js';
import useFieldsForm from '../../components/forms/useFieldsForm.js';
import Panel from '../../components/overlays/Panel.js';
import { listenForScans } from '../../components/scanning/keyStream.js';
import { t } from '../../i18n/index.js';
import { PACK_FIELDS } from '../../rules/fields.js';
import { withKey } from '../../rules/scanning/keyRuns.js';
import { numberMarks } from '../../utils/format.js';
import { tryReading } from '../../utils/formSchema.js';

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
  const form = useFieldsForm(
    PACK_FIELDS,
    { packSize: String(initial ?? '') },
    { context: numberMarks() },
  );
  const typed = useWatch({ control: form.control, name: 'packSize' });
  const { value } = tryReading(PACK_FIELDS.packSize, typed, numberMarks());
  const answer = form.submit(({ packSize }) => onAnswer(packSize));
  const suggested = useRef(typed);
  function press(key) {
    // The first key replaces a suggested size, which shows as selected.
    const shown = form.getValues('packSize');
    const text = shown === suggested.current ? '' : shown;
    suggested.current = null;
    form.setValue('packSize', withKey(text, key), {
      shouldValidate: form.formState.isSubmitted,
    });
  }
  // A tap beside the field takes its focus away, and keys must still reach it.
  const listener = useRef({}).current;
  listener.onKey = key => {
    if (key === 'Enter') {
      answer();
    } else if (key !== 'Tab') {
      press(key);
    }
    return key !== 'Tab';
  };
  useEffect(() => listenForScans(listener), [listener]);
  return (
    <Panel title={t('pack.question')} onClose={onClose}>
      <View>
        <AppText kind="strong">{item.name}</AppText>
        <CodeText code={code} kind="note" />
      </View>
      <FormField
        form={form}
        name="packSize"
        label={t('pack.size')}
        hint={value && describe ? describe(value) : t('pack.hint')}
        inputMode="none"
        autoComplete="off"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={answer}
      />
      <Message text={form.failure} />
      <Keypad onKey={press} />
      <Pill title={t('common.save')} busy={form.busy} onPress={answer} />
    </Panel>
  );
}
