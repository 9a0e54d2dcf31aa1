import Pill from '../../components/controls/Pill.js';
import Card from '../../components/display/Card.js';
import Fact from '../../components/display/Fact.js';
import { t } from '../../i18n/index.js';
import { useInstallation } from '../../store/app/installation.js';
import useInstall from './useInstall.js';

const Check = ({ label, holds }) => (
  <Fact
    label={label}
    value={t(holds ? 'browser.yes' : 'browser.notYet')}
    tone={holds ? 'successText' : 'warning'}
  />
);

/** What to check before walking into the stockroom. The phone app shows nothing. */
export default function BrowserCard() {
  const installation = useInstallation();
  const install = useInstall();
  if (!installation) {
    return null;
  }
  return (
    <Card title={t('browser.title')}>
      <Check
        label={t('browser.opensOffline')}
        holds={installation.opensOffline}
      />
      <Check label={t('browser.keepsData')} holds={installation.keepsData} />
      {!installation.isInstalled && (
        <Pill
          look="outlined"
          title={t('browser.installTitle')}
          onPress={install}
        />
      )}
    </Card>
  );
}
