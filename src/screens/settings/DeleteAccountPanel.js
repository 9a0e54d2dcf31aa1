import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import AppText from '../../components/display/AppText.js';
import Field from '../../components/forms/Field.js';
import Message from '../../components/feedback/Message.js';
import Panel from '../../components/overlays/Panel.js';
import Pill from '../../components/controls/Pill.js';
import { showFailure } from '../../components/feedback/toasts.js';
import useTask from '../../components/forms/useTask.js';
import { t } from '../../i18n/index.js';
import { AppError } from '../../rules/AppError.js';
import { deleteAccount, useWasDeleted } from '../../store/account/account.js';

function explainOffline(error) {
  throw error.code === 'serverUnreachable'
    ? new AppError('deleteNeedsConnection')
    : error;
}

/** A deletion goes on if this closes: the account's card then shows it, and a toast how it ended. */
export default function DeleteAccountPanel({ email, close }) {
  const dispatch = useDispatch();
  const task = useTask();
  const [typed, setTyped] = useState('');
  const word = t('account.deleteWord');
  const isOpen = useRef(true);
  useEffect(
    () => () => {
      isOpen.current = false;
    },
    [],
  );
  // A later sync can finish an unconfirmed deletion while this is still open.
  const wasDeleted = useWasDeleted();
  useEffect(() => {
    if (wasDeleted) {
      close();
    }
  }, [wasDeleted, close]);
  const remove = () =>
    task.run(() =>
      dispatch(deleteAccount())
        .catch(explainOffline)
        .catch(error =>
          isOpen.current ? Promise.reject(error) : showFailure(error),
        ),
    );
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
