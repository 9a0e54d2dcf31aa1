import Card from '../../components/display/Card.js';
import ScrollBody from '../../components/page/ScrollBody.js';
import Toggle from '../../components/controls/Toggle.js';
import { t } from '../../i18n/index.js';
import { useAccount } from '../../store/account/account.js';
import { saveSettings, useSettings } from '../../store/app/workspace.js';
import BrowserCard from '../browser/BrowserCard.js';
import Page from '../common/Page.js';
import useAttempt from '../common/useAttempt.js';
import ExportAllCard from '../export/ExportAllCard.js';
import AccountCard from './AccountCard.js';
import MoneyCard from './MoneyCard.js';
import SignedOutCard from './SignedOutCard.js';

export default function SettingsScreen() {
  const attempt = useAttempt();
  const { signedIn } = useAccount();
  const { sound } = useSettings();
  return (
    <Page isTab title={t('tabs.settings')}>
      <ScrollBody>
        {signedIn ? <AccountCard /> : <SignedOutCard />}
        <MoneyCard />
        <Card title={t('settings.scanning')}>
          <Toggle
            label={t('settings.sound')}
            value={sound}
            onChange={on => attempt(saveSettings({ sound: on }))}
          />
        </Card>
        <ExportAllCard />
        <BrowserCard />
      </ScrollBody>
    </Page>
  );
}
