import { useState } from 'react';
import IconButton from '../../components/controls/IconButton.js';
import { EyeIcon, EyeOffIcon } from '../../components/display/icons.js';
import { VERBATIM } from '../../components/forms/Field.js';
import FormField from '../../components/forms/FormField.js';
import { t } from '../../i18n/index.js';

export default function PasswordField({ isNew, ...props }) {
  const [revealed, setRevealed] = useState(false);
  return (
    <FormField
      {...VERBATIM}
      secureTextEntry={!revealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew && t('account.passwordHint')}
      trailing={
        <IconButton
          icon={revealed ? EyeOffIcon : EyeIcon}
          tone="muted"
          label={t(revealed ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setRevealed(!revealed)}
        />
      }
      {...props}
    />
  );
}
