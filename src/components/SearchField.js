import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../i18n/index.js';
import { GUTTER } from '../theme/index.js';
import Field, { VERBATIM } from './Field.js';
import IconButton from './IconButton.js';
import { ScanBarcodeIcon, SearchIcon, XIcon } from './icons.js';
import useCodeInput from './useCodeInput.js';

// Longer than the gap between a scanner's keys, and too short for a person to notice.
const PAUSE_MS = 50;

/**
 * Searches as the user types. With `onEnter`, Enter hands over the text as a code and empties the
 * field. The ref has `focus()`, `clear()` and `restore(text)`.
 */
export default function SearchField({
  ref,
  initial = '',
  onSearch,
  onEnter,
  onScan,
}) {
  const timer = useRef(null);
  const [searching, setSearching] = useState(initial !== '');
  const [restored, setRestored] = useState({ key: 0, text: initial });

  function search(text) {
    clearTimeout(timer.current);
    setSearching(text !== '');
    onSearch(text);
  }
  function searchSoon(text) {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => search(text), PAUSE_MS);
  }
  useEffect(() => () => clearTimeout(timer.current), []);

  const codeInput = useCodeInput({
    onChange: searchSoon,
    onEnter: text => {
      search('');
      onEnter(text);
    },
  });
  const input = codeInput.ref;
  function clear() {
    input.current?.clear();
    search('');
  }

  useImperativeHandle(ref, () => ({
    clear,
    focus: () => input.current?.focus(),
    // A new input is the one way to give an uncontrolled field text on phones and browsers alike.
    restore: text => {
      setRestored(({ key }) => ({ key: key + 1, text }));
      search(text);
    },
  }));

  return (
    <View style={styles.search}>
      <Field
        key={restored.key}
        defaultValue={restored.text}
        label={t('search.label')}
        hideLabel
        placeholder={t('search.placeholder')}
        icon={SearchIcon}
        enterKeyHint="search"
        autoComplete="off"
        {...VERBATIM}
        {...(onEnter ? codeInput : { ref: input, onChangeText: searchSoon })}
        trailing={
          <>
            {searching && (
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
