import { useDispatch } from 'react-redux';
import AppText from '../../components/display/AppText.js';
import Message from '../../components/feedback/Message.js';
import Panel from '../../components/overlays/Panel.js';
import Pill from '../../components/controls/Pill.js';
import useFieldsForm from '../../components/forms/useFieldsForm.js';
import { t } from '../../i18n/index.js';
import { CREDENTIAL_FIELDS } from '../../rules/credentials.js';
import { changePassword } from '../../store/account/account.js';
import PasswordField from './PasswordField.js';

const FIELDS = {
  password: CREDENTIAL_FIELDS.password,
  newPassword: CREDENTIAL_FIELDS.password,
};

/** Closes with true once the password is changed. */
export default function ChangePasswordPanel({ close }) {
  const dispatch = useDispatch();
  const form = useFieldsForm(FIELDS, { password: '', newPassword: '' });
  const submit = form.submit(async passwords => {
    await dispatch(changePassword(passwords));
    close(true);
  });
  return (
    <Panel title={t('password.change')} onClose={close}>
      <AppText>{t('password.text')}</AppText>
      <PasswordField
        form={form}
        name="password"
        next="newPassword"
        label={t('password.current')}
      />
      <PasswordField
        isNew
        form={form}
        name="newPassword"
        label={t('password.next')}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Message text={form.failure} />
      <Pill title={t('password.change')} busy={form.busy} onPress={submit} />
    </Panel>
  );
}
