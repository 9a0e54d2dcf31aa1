import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/index.js';
import { shorten } from '../../utils/format.js';
import AppText from './AppText.js';
import Tap from '../controls/Tap.js';

/** A code, cut short if it is long, and whole on a tap. */
export default function CodeText({ code, ...text }) {
  const [whole, setWhole] = useState(false);
  const short = shorten(code);
  if (short === code) {
    return <AppText {...text}>{code}</AppText>;
  }
  return (
    <Tap
      aria-expanded={whole}
      accessibilityHint={t('item.showWholeCode')}
      onPress={() => setWhole(!whole)}
      style={styles.code}
    >
      <AppText {...text} tone={whole ? text.tone : 'link'}>
        {whole ? code : short}
      </AppText>
    </Tap>
  );
}

// Centred by its parent, a code with no spaces would run off both sides.
const styles = StyleSheet.create({ code: { alignSelf: 'stretch' } });
