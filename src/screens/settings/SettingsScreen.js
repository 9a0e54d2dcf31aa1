import { useState } from 'react';
import { useDispatch } from 'react-redux';
import AppText from '../../components/display/AppText.js';
import Card from '../../components/display/Card.js';
import Message from '../../components/feedback/Message.js';
import Pill from '../../components/controls/Pill.js';
import ProgressBar from '../../components/display/ProgressBar.js';
import ScrollBody from '../../components/page/ScrollBody.js';
import Toggle from '../../components/controls/Toggle.js';
import useTask from '../../components/forms/useTask.js';
import { t } from '../../i18n/index.js';
import { exportAllData } from '../../store/spreadsheets/exporting.js';
import { saveSettings, useSettings } from '../../store/app/workspace.js';
import Page from '../common/Page.js';
import useAttempt from '../common/useAttempt.js';
import AccountCard from './AccountCard.js';
import MoneyCard from './MoneyCard.js';

function ExportAllCard() {
  const dispatch = useDispatch();
  const task = useTask();
  const [progress, setProgress] = useState(0);
  const run = () =>
    task.run(() =>
      dispatch(exportAllData(setProgress)).finally(() => setProgress(0)),
    );
  return (
    <Card title={t('settings.data')}>
      <AppText tone="muted">{t('settings.exportAllText')}</AppText>
      <Pill
        look="outlined"
        title={t('settings.exportAll')}
        busy={task.busy}
        onPress={run}
      />
      {task.busy && (
        <ProgressBar fraction={progress} label={t('settings.exportAll')} />
      )}
      <Message text={task.error} />
    </Card>
  );
}

export default function SettingsScreen() {
  const attempt = useAttempt();
  const { sound } = useSettings();
  return (
    <Page isTab title={t('tabs.settings')}>
      <ScrollBody>
        <AccountCard />
        <MoneyCard />
        <Card title={t('settings.scanning')}>
          <Toggle
            label={t('settings.sound')}
            value={sound}
            onChange={on => attempt(saveSettings({ sound: on }))}
          />
        </Card>
        <ExportAllCard />
      </ScrollBody>
    </Page>
  );
}
