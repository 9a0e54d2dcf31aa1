import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/display/AppText.js';
import Field from '../../components/forms/Field.js';
import Pill from '../../components/controls/Pill.js';
import PillRow from '../../components/controls/PillRow.js';
import Tap from '../../components/controls/Tap.js';
import useAnnouncement from '../../components/feedback/useAnnouncement.js';
import { t } from '../../i18n/index.js';
import { parseQuantity } from '../../rules/quantity.js';
import { colors, layout } from '../../theme/index.js';
import { formatQuantity } from '../../utils/format.js';
import { tryReading } from '../../utils/formSchema.js';

const HALF_TYPED = /^[.,]$|[×x*]\s*[.,]?$/i;

/** The typed quantity, shown back with its result, and the two ways to save it. */
export default function QuantityEntry({ current, busy, onSet, onAdd }) {
  const input = useRef(null);
  const [typed, setTyped] = useState('');
  const { value = null, error } = tryReading(parseQuantity, typed);
  const blank = value === null;
  const quantity = blank ? '' : formatQuantity(value);
  const result = current
    ? `${formatQuantity(current)} + ${quantity} = ${formatQuantity(current + value)}`
    : `= ${quantity}`;
  useAnnouncement(!blank && result);

  function typeTimes() {
    setTyped(`${typed}×`);
    input.current.focus();
  }

  return (
    <>
      <Field
        ref={input}
        label={t('count.quantity')}
        hideLabel
        placeholder={t('count.quantityExample')}
        inputMode="decimal"
        inputAccessoryViewButtonLabel={t('common.done')}
        autoComplete="off"
        value={typed}
        onChangeText={setTyped}
        error={HALF_TYPED.test(typed) ? null : error}
        trailing={
          <>
            {!blank && (
              <AppText
                kind="note"
                inBar
                aria-live="polite"
                style={styles.result}
              >
                {result}
              </AppText>
            )}
            <Tap
              label={t('count.times')}
              onPress={typeTimes}
              style={styles.timesKey}
            >
              <AppText
                kind="figure"
                tone="navy"
                inBar
                style={layout.centredText}
              >
                ×
              </AppText>
            </Tap>
          </>
        }
      />
      <PillRow>
        <Pill
          look="outlined"
          title={blank ? t('count.set') : t('count.setTo', { quantity })}
          disabled={blank || busy}
          onPress={() => onSet(value)}
        />
        <Pill
          title={blank ? t('count.add') : t('count.addSome', { quantity })}
          disabled={blank || busy}
          onPress={() => onAdd(value)}
        />
      </PillRow>
    </>
  );
}

const styles = StyleSheet.create({
  result: { maxWidth: '50%', paddingRight: 8, textAlign: 'right' },
  timesKey: {
    width: 52,
    alignSelf: 'stretch',
    borderRadius: 7,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
});
