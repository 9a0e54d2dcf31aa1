import { View } from 'react-native';
import Pill from '../../components/controls/Pill.js';
import TextButton from '../../components/controls/TextButton.js';
import AppText from '../../components/display/AppText.js';
import Card from '../../components/display/Card.js';
import ProgressBar from '../../components/display/ProgressBar.js';
import Message from '../../components/feedback/Message.js';
import useTask from '../../components/forms/useTask.js';
import { t } from '../../i18n/index.js';
import useProgress from '../../store/progress/useProgress.js';
import { exportAllData } from '../../store/spreadsheets/exporting.js';
import { layout } from '../../theme/index.js';

export default function ExportAllCard() {
  const task = useTask();
  const { fraction, follow, cancel } = useProgress();
  const title = t('settings.exportAll');
  return (
    <Card title={t('settings.data')}>
      {fraction === null || fraction === 1 ? (
        <AppText tone="muted">{t('settings.exportAllText')}</AppText>
      ) : (
        // Above the pill, which can be the last thing in view.
        <View style={layout.row}>
          <View style={layout.fill}>
            <ProgressBar fraction={fraction} label={title} />
          </View>
          <TextButton title={t('common.cancel')} onPress={cancel} />
        </View>
      )}
      <Pill
        look="outlined"
        title={title}
        busy={task.busy}
        onPress={() => task.run(() => follow(exportAllData))}
      />
      <Message text={task.error} />
    </Card>
  );
}
