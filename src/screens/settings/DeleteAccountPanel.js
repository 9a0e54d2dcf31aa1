import { useState } from 'react';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText.js';
import Field from '../../components/Field.js';
import Message from '../../components/Message.js';
import Panel from '../../components/Panel.js';
import Pill from '../../components/Pill.js';
import useTask from '../../components/useTask.js';
import { t } from '../../i18n/index.js';
import { AppError } from '../../rules/AppError.js';
import { deleteAccount } from '../../store/account.js';

function explainOffline(error) {
  throw error.code === 'serverUnreachable'
    ? new AppError('deleteNeedsConnection')
    : error;
}

/** Closes with true once the account is gone. */
export default function DeleteAccountPanel({ email, close }) {
  const dispatch = useDispatch();
  const task = useTask();
  const [typed, setTyped] = useState('');
  const word = t('account.deleteWord');
  const remove = () =>
    task.run(async () => {
      await dispatch(deleteAccount()).catch(explainOffline);
      close(true);
    });
  return (
    <Panel title={t('account.delete')} onClose={close}>
      <AppText>{t('account.deleteText', { email })}</AppText>
      <Field
        label={t('account.deletePrompt', { word })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Message text={task.error} />
      <Pill
        look="danger"
        title={t('account.deleteForever')}
        disabled={typed.trim().toUpperCase() !== word}
        busy={task.busy}
        onPress={remove}
      />
    </Panel>
  );
}
