import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/display/AppText.js';
import Card from '../../components/display/Card.js';
import MenuRow from '../../components/controls/MenuRow.js';
import Pill from '../../components/controls/Pill.js';
import PillRow from '../../components/controls/PillRow.js';
import useConfirm from '../../components/overlays/useConfirm.js';
import useTask from '../../components/forms/useTask.js';
import { t } from '../../i18n/index.js';
import {
  eraseFromPhone,
  keepAsGuest,
  openSetAside,
  useAccount,
} from '../../store/account/account.js';
import { counting } from '../../utils/describe.js';
import useAttempt from '../common/useAttempt.js';
import SyncFacts from './SyncFacts.js';

function standingOf({ account, expired, gone }) {
  if (!account) {
    return t('account.guestText');
  }
  if (gone) {
    return t('account.goneText', account);
  }
  return t(expired ? 'account.expiredText' : 'account.signedOutText', account);
}

function eraseWarning({ account, gone, pending }) {
  if (gone) {
    return t('leaving.eraseGoneText', account);
  }
  const text = t('leaving.eraseText', account);
  return pending
    ? `${text} ${counting('leaving.erasePending', pending)}`
    : text;
}

/** The card of a guest, and of an account that is signed out, expired or gone. */
export default function SignedOutCard() {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const task = useTask();
  const status = useAccount();
  const { account, others } = status;

  const run = thunk => task.run(() => attempt(thunk));
  const ask = async (question, thunk) =>
    (await confirm(question)) && run(thunk);
  const askToKeep = () =>
    ask(
      {
        title: t('leaving.asGuest'),
        text: t('leaving.asGuestText', account),
        yes: t('leaving.asGuestYes'),
      },
      keepAsGuest(),
    );
  const askToErase = () =>
    ask(
      {
        title: t('leaving.erase'),
        text: eraseWarning(status),
        yes: t('leaving.eraseYes'),
        danger: true,
      },
      eraseFromPhone(),
    );

  if (task.busy) {
    return (
      <Card title={t('account.title')}>
        <Pill look="outlined" title={t('common.loading')} busy />
      </Card>
    );
  }
  return (
    <>
      <Card title={t('account.title')}>
        <AppText tone="muted">{standingOf(status)}</AppText>
        {account && <SyncFacts />}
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
        {account && (
          <>
            <MenuRow
              title={t('syncLog.title')}
              onPress={() => navigation.navigate('SyncLog')}
            />
            <MenuRow title={t('leaving.asGuest')} onPress={askToKeep} />
            <MenuRow
              title={t('leaving.erase')}
              tone="danger"
              onPress={askToErase}
            />
          </>
        )}
      </Card>
      {others.length > 0 && (
        <Card title={t('leaving.others')}>
          {others.map(({ userId, email = t('leaving.guest') }) => (
            <MenuRow
              key={userId}
              title={email}
              onPress={() => run(openSetAside(userId))}
            />
          ))}
        </Card>
      )}
    </>
  );
}
