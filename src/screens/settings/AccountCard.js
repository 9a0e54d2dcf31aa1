import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/display/AppText.js';
import Card from '../../components/display/Card.js';
import Fact from '../../components/display/Fact.js';
import MenuRow from '../../components/controls/MenuRow.js';
import Message from '../../components/feedback/Message.js';
import { useOverlay } from '../../components/overlays/Overlays.js';
import Pill from '../../components/controls/Pill.js';
import PillRow from '../../components/controls/PillRow.js';
import { showToast } from '../../components/feedback/toasts.js';
import { errorText, t } from '../../i18n/index.js';
import {
  signOut,
  syncNow,
  useAccount,
  usePendingChanges,
} from '../../store/account/account.js';
import { formatDateTime, formatNumber } from '../../utils/format.js';
import useAttempt from '../common/useAttempt.js';
import DeleteAccountPanel from './DeleteAccountPanel.js';

function SyncFacts({ lastSyncedAt }) {
  return (
    <>
      <Fact
        label={t('account.lastSynced')}
        value={lastSyncedAt ? formatDateTime(lastSyncedAt) : t('account.never')}
      />
      <Fact
        label={t('account.pending')}
        value={formatNumber(usePendingChanges())}
      />
    </>
  );
}

export default function AccountCard() {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const open = useOverlay();
  const { account, signedIn, expired, syncing, lastSyncedAt, error } =
    useAccount();

  async function askToDelete() {
    const panel = close => (
      <DeleteAccountPanel email={account.email} close={close} />
    );
    if (await open(panel, { dialog: true, holdsText: true })) {
      showToast({ title: t('account.deleted') });
    }
  }

  const logRow = (
    <MenuRow
      title={t('syncLog.title')}
      onPress={() => navigation.navigate('SyncLog')}
    />
  );

  if (!signedIn) {
    return (
      <Card title={t('account.title')}>
        <AppText tone="muted">
          {account
            ? t(
                expired ? 'account.expiredText' : 'account.signedOutText',
                account,
              )
            : t('account.guestText')}
        </AppText>
        {account && <SyncFacts lastSyncedAt={lastSyncedAt} />}
        <PillRow>
          <Pill
            look="outlined"
            title={t('account.signUp')}
            onPress={() => navigation.navigate('SignIn', { mode: 'signUp' })}
          />
          <Pill
            title={t('account.signIn')}
            onPress={() => navigation.navigate('SignIn', { mode: 'signIn' })}
          />
        </PillRow>
        {account && logRow}
      </Card>
    );
  }
  return (
    <Card title={t('account.title')}>
      <AppText>{account.email}</AppText>
      <SyncFacts lastSyncedAt={lastSyncedAt} />
      <Message text={error && errorText(error)} />
      <PillRow>
        <Pill
          look="outlined"
          title={t('account.signOut')}
          onPress={() => attempt(signOut())}
        />
        <Pill
          title={t('account.syncNow')}
          busy={syncing}
          onPress={() => attempt(syncNow())}
        />
      </PillRow>
      {logRow}
      <MenuRow
        title={t('account.delete')}
        tone="danger"
        onPress={askToDelete}
      />
    </Card>
  );
}
