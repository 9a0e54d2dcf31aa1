import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/index.js';
import { createBurstWatch } from '../../rules/scanning/keyBurst.js';
import { GUTTER } from '../../theme/index.js';
import Field, { VERBATIM } from './Field.js';
import IconButton from '../controls/IconButton.js';
import { ScanBarcodeIcon, SearchIcon, XIcon } from '../display/icons.js';
import useCodeInput from '../scanning/useCodeInput.js';

// Longer than the gap between a scanner's keys, and too short for a person to notice.
const PAUSE_MS = 50;

/**
 * Searches as the user types. With `onEnter`, Enter empties the field and hands over its text and
 * the part that a scanner typed. The ref has `focus()`, `clear()` and `restore(text)`.
 */
export default function SearchField({
  ref,
  initial = '',
  onSearch,
  onEnter,
  onScan,
}) {
  const timer = useRef(null);
  const [keys] = useState(createBurstWatch);
  const [searching, setSearching] = useState(initial !== '');
  const [restored, setRestored] = useState({ key: 0, text: initial });

  function search(text) {
    clearTimeout(timer.current);
    setSearching(text !== '');
    onSearch(text);
  }
  function startOver(text) {
    keys.changed(text, Date.now());
    search(text);
  }
  function searchSoon(text) {
    keys.changed(text, Date.now());
    clearTimeout(timer.current);
    timer.current = setTimeout(() => search(text), PAUSE_MS);
  }
  useEffect(() => () => clearTimeout(timer.current), []);

  const codeInput = useCodeInput({
    onChange: searchSoon,
    onEnter: text => {
      const burst = keys.burstIn(text, Date.now());
      startOver('');
      onEnter(text, burst);
    },
  });
  const input = codeInput.ref;
  function clear() {
    input.current?.clear();
    startOver('');
  }

  useImperativeHandle(ref, () => ({
    clear,
    focus: () => input.current?.focus(),
    // A new input is the one way to give an uncontrolled field text on phones and browsers alike.
    restore: text => {
      setRestored(({ key }) => ({ key: key + 1, text }));
      startOver(text);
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
