import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Pill from '../../components/controls/Pill.js';
import PillRow from '../../components/controls/PillRow.js';
import Keypad from '../../components/count/Keypad.js';
import AppText from '../../components/display/AppText.js';
import Message from '../../components/feedback/Message.js';
import useAnnouncement from '../../components/feedback/useAnnouncement.js';
import Field, { VERBATIM } from '../../components/forms/Field.js';
import { errorText, t } from '../../i18n/index.js';
import { isHalfTyped, ONE } from '../../rules/quantity.js';
import { readSheet } from '../../rules/scanning/entries.js';
import { counting } from '../../utils/describe.js';
import { formatQuantity, numberMarks } from '../../utils/format.js';

/** What was typed, shown back: `= 53`, or `3 packs = 36 units`. */
function describeEntry(units, { inPacks, packSize }) {
  const inUnits = counting('totals.units', units / ONE);
  return inPacks
    ? `${counting('sheet.packs', units / packSize / ONE)} = ${inUnits}`
    : `= ${inUnits}`;
}

function saveButton(action, units, current) {
  if (units === null) {
    return { title: t(`count.${action}`), disabled: true };
  }
  const quantity = formatQuantity(units);
  return action === 'set'
    ? { title: t('count.setTo', { quantity }) }
    : {
        title: t('count.addSome', { quantity }),
        detail:
          current > 0 &&
          `${formatQuantity(current)} + ${quantity} = ${formatQuantity(current + units)}`,
      };
}

/** The sheet's number field, its keypad and the two ways to save. `current` is the line's quantity. */
export default function QuantityEntry({ sheet, current, send }) {
  const { value: units = null, error } = readSheet(sheet, numberMarks());
  const problem = sheet.error ?? (isHalfTyped(sheet.typed) ? null : error);
  const entry = units !== null && describeEntry(units, sheet);
  useAnnouncement(entry);
  const press = useCallback(key => send({ type: 'key', key }), [send]);
  const actions = sheet.mainAction === 'add' ? ['set', 'add'] : ['add', 'set'];

  return (
    <>
      {/* Above the field: the sheet grows upwards, so no key moves under a finger. */}
      <Message text={problem && errorText(problem)} />
      <Field
        label={t('count.quantity')}
        hideLabel
        placeholder={t(sheet.inPacks ? 'sheet.packsExample' : 'sheet.example')}
        inputMode="none"
        autoComplete="off"
        {...VERBATIM}
        value={sheet.typed}
        onChangeText={text => send({ type: 'edit', to: sheet.id, text })}
        onSubmitEditing={() => press('Enter')}
        aria-invalid={Boolean(problem)}
        trailing={
          entry && (
            <AppText kind="note" inBar aria-live="polite" style={styles.entry}>
              {entry}
            </AppText>
          )
        }
      />
      <Keypad onKey={press} />
      <PillRow>
        {actions.map(action => (
          <Pill
            key={action}
            look={action === sheet.mainAction ? 'filled' : 'outlined'}
            {...saveButton(action, units, current)}
            onPress={() => send({ type: 'save', action })}
          />
        ))}
      </PillRow>
    </>
  );
}

const styles = StyleSheet.create({
  entry: { maxWidth: '62%', paddingRight: 12, textAlign: 'right' },
});
