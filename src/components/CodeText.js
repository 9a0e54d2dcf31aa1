import { useState } from 'react';
import { t } from '../i18n/index.js';
import AppText from './AppText.js';
import Tap from './Tap.js';

const SHORT = 24;

/** A code, cut short if it is long, and whole on a tap. */
export default function CodeText({ code, ...text }) {
  const [whole, setWhole] = useState(false);
  if (code.length <= SHORT) {
    return <AppText {...text}>{code}</AppText>;
  }
  return (
    <Tap
      aria-expanded={whole}
      accessibilityHint={t('item.showWholeCode')}
      onPress={() => setWhole(!whole)}
    >
      <AppText {...text} tone={whole ? text.tone : 'link'}>
        {whole ? code : `${code.slice(0, SHORT)}…`}
      </AppText>
    </Tap>
  );
}
