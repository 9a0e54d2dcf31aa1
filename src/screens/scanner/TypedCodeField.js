import { useState } from 'react';
import IconButton from '../../components/controls/IconButton.js';
import { CheckIcon } from '../../components/display/icons.js';
import Field, { VERBATIM } from '../../components/forms/Field.js';
import { t } from '../../i18n/index.js';

/** The one place where what a person types by hand is a code. */
export default function TypedCodeField({ onCode, autoFocus }) {
  const [code, setCode] = useState('');

  function send() {
    setCode('');
    if (code.trim()) {
      onCode(code);
    }
  }

  return (
    <Field
      label={t('scanner.codeField')}
      hideLabel
      placeholder={t('scanner.codeField')}
      value={code}
      onChangeText={setCode}
      onSubmitEditing={send}
      submitBehavior="submit"
      blurOnSubmit={false}
      enterKeyHint="go"
      autoComplete="off"
      autoFocus={autoFocus}
      {...VERBATIM}
      trailing={
        <IconButton
          icon={CheckIcon}
          label={t('scanner.useCode')}
          onPress={send}
        />
      }
    />
  );
}
