import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/display/AppText.js';
import Card from '../../components/display/Card.js';
import MenuRow from '../../components/controls/MenuRow.js';
import Message from '../../components/feedback/Message.js';
import { useOverlay } from '../../components/overlays/Overlays.js';
import Pill from '../../components/controls/Pill.js';
import PillRow from '../../components/controls/PillRow.js';
import { showToast } from '../../components/feedback/toasts.js';
import useConfirm from '../../components/overlays/useConfirm.js';
import useTask from '../../components/forms/useTask.js';
import { errorText, t } from '../../i18n/index.js';
import { signOut, syncNow, useAccount } from '../../store/account/account.js';
import { counting } from '../../utils/describe.js';
import useAttempt from '../common/useAttempt.js';
import ChangePasswordPanel from './ChangePasswordPanel.js';
import DeleteAccountPanel from './DeleteAccountPanel.js';
import SyncFacts from './SyncFacts.js';

const FORM_DIALOG = { dialog: true, holdsText: true };

/** The card of an account that is signed in. */
export default function AccountCard() {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const open = useOverlay();
  const confirm = useConfirm();
  const signingOut = useTask();
  const { account, syncing, deleting, deletionSent, error } = useAccount();

  const confirmPending = count =>
    confirm({
      title: t('leaving.pendingTitle'),
      text: counting('leaving.pending', count),
      yes: t('account.signOut'),
    });

  async function askForPassword() {
    if (
      await open(close => <ChangePasswordPanel close={close} />, FORM_DIALOG)
    ) {
      showToast({ title: t('password.changed') });
    }
  }

  const askToDelete = () =>
    open(
      close => <DeleteAccountPanel email={account.email} close={close} />,
      FORM_DIALOG,
    );

  if (deleting) {
    return (
      <Card title={t('account.title')}>
        <AppText>{account.email}</AppText>
        <Pill look="outlined" title={t('account.deleting')} busy />
      </Card>
    );
  }
  return (
    <Card title={t('account.title')}>
      <AppText>{account.email}</AppText>
      <SyncFacts />
      <Message
        text={
          deletionSent
            ? t('errors.deleteUnconfirmed')
            : error && errorText(error)
        }
      />
      <PillRow>
        <Pill
          look="outlined"
          title={t('account.signOut')}
          busy={signingOut.busy}
          onPress={() => signingOut.run(() => attempt(signOut(confirmPending)))}
        />
        <Pill
          title={t('account.syncNow')}
          busy={syncing}
          onPress={() => attempt(syncNow())}
        />
      </PillRow>
      <MenuRow
        title={t('syncLog.title')}
        onPress={() => navigation.navigate('SyncLog')}
      />
      <MenuRow title={t('password.change')} onPress={askForPassword} />
      <MenuRow
        title={t('account.delete')}
        tone="danger"
        onPress={askToDelete}
      />
    </Card>
  );
}
