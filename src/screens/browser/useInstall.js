import Pill from '../../components/controls/Pill.js';
import AppText from '../../components/display/AppText.js';
import useTask from '../../components/forms/useTask.js';
import { useOverlay } from '../../components/overlays/Overlays.js';
import Panel from '../../components/overlays/Panel.js';
import { t } from '../../i18n/index.js';
import { offerInstall } from '../../store/app/installation.js';

const installSteps = close => (
  <Panel title={t('browser.installTitle')} onClose={close}>
    <AppText kind="strong">{t('browser.chrome')}</AppText>
    <AppText>{t('browser.chromeSteps')}</AppText>
    <AppText kind="strong">{t('browser.iphone')}</AppText>
    <AppText>{t('browser.iphoneSteps')}</AppText>
    <Pill title={t('browser.understood')} onPress={() => close()} />
  </Panel>
);

/** Returns the function that installs the app or, where a page may not, says how to. */
export default function useInstall() {
  const open = useOverlay();
  const task = useTask();
  return () =>
    task.run(async () => {
      if (!(await offerInstall())) {
        await open(installSteps, { dialog: true });
      }
    });
}
