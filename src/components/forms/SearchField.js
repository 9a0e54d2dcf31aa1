import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/index.js';
import { withKey } from '../../rules/scanning/keyRuns.js';
import { GUTTER } from '../../theme/index.js';
import IconButton from '../controls/IconButton.js';
import { ScanBarcodeIcon, SearchIcon, XIcon } from '../display/icons.js';
import { mayBeScanning } from '../scanning/keyStream.js';
import Field, { VERBATIM } from './Field.js';

/** Only keys at a scanner's speed wait, so that a code is not searched for digit by digit. */
const NEXT_SCANNER_KEY_MS = 40;

/** Searches at each key, with no pause. The ref has `clear()`, and `type(key)`, which also focuses. */
export default function SearchField({ ref, initial = '', onSearch, onScan }) {
  const input = useRef(null);
  const [text, setText] = useState(initial);
  // Several keys can be typed before the next render.
  const latest = useRef(initial);
  const putOff = useRef(null);

  function change(next) {
    latest.current = next;
    setText(next);
    clearTimeout(putOff.current);
    if (next && mayBeScanning()) {
      putOff.current = setTimeout(() => onSearch(next), NEXT_SCANNER_KEY_MS);
    } else {
      onSearch(next);
    }
  }
  const clear = () => change('');

  useImperativeHandle(ref, () => ({
    clear,
    type(key) {
      change(withKey(latest.current, key));
      input.current.focus();
    },
  }));

  return (
    <View style={styles.search}>
      <Field
        ref={input}
        value={text}
        onChangeText={change}
        label={t('search.label')}
        hideLabel
        placeholder={t('search.placeholder')}
        icon={SearchIcon}
        enterKeyHint="search"
        autoComplete="off"
        {...VERBATIM}
        trailing={
          <>
            {text !== '' && (
              <IconButton
                icon={XIcon}
                tone="muted"
                label={t('search.clear')}
                onPress={clear}
              />
            )}
            {onScan && (
              <IconButton
                icon={ScanBarcodeIcon}
                label={t('search.scan')}
                onPress={onScan}
              />
            )}
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingTop: GUTTER },
});
