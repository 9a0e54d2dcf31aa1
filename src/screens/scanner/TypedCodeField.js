import { useRef } from 'react';
import Field, { VERBATIM } from '../../components/forms/Field.js';
import IconButton from '../../components/controls/IconButton.js';
import { CheckIcon } from '../../components/display/icons.js';
import useCodeInput from '../../components/scanning/useCodeInput.js';
import { t } from '../../i18n/index.js';

export default function TypedCodeField({ onCode, autoFocus }) {
  const typed = useRef('');
  const input = useCodeInput({
    onChange: text => {
      typed.current = text;
    },
    onEnter: send,
  });

  function send(code) {
    typed.current = '';
    input.ref.current.clear();
    if (code.trim()) {
      onCode(code);
    }
  }

  return (
    <Field
      label={t('scanner.codeField')}
      hideLabel
      placeholder={t('scanner.codeField')}
      enterKeyHint="go"
      autoComplete="off"
      autoFocus={autoFocus}
      {...VERBATIM}
      {...input}
      trailing={
        <IconButton
          icon={CheckIcon}
          label={t('scanner.useCode')}
          onPress={() => send(typed.current)}
        />
      }
    />
  );
}
