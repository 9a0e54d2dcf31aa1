import { StyleSheet, TextInput } from 'react-native';
import { t } from '../../i18n/index.js';
import { VERBATIM } from '../forms/Field.js';
import useCodeInput from './useCodeInput.js';

/** An unseen field that takes the focus in a sheet, so that a scanner's next code is not lost. */
export default function ScanCatcher({ onCode }) {
  return (
    <TextInput
      autoFocus
      showSoftInputOnFocus={false}
      caretHidden
      autoComplete="off"
      aria-label={t('scanner.nextCode')}
      {...VERBATIM}
      {...useCodeInput({ onEnter: onCode })}
      style={styles.speck}
    />
  );
}

const styles = StyleSheet.create({
  speck: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
