import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ProgressBar from '../../components/display/ProgressBar.js';
import { TriangleAlertIcon } from '../../components/display/icons.js';
import Notice from '../../components/feedback/Notice.js';
import useTask from '../../components/forms/useTask.js';
import { useTightSpace } from '../../components/page/keyboard.js';
import { t } from '../../i18n/index.js';
import {
  useHoldsOnlyCopy,
  useInstallation,
} from '../../store/app/installation.js';
import { exportAllData } from '../../store/spreadsheets/exporting.js';
import { colors } from '../../theme/index.js';
import useAttempt from '../common/useAttempt.js';
import useInstall from './useInstall.js';

function Offer({ isInstalled, onDone }) {
  const attempt = useAttempt();
  const install = useInstall();
  const exporting = useTask();
  const [progress, setProgress] = useState(0);
  const holdsOnlyCopy = useHoldsOnlyCopy();
  if (useTightSpace() || !holdsOnlyCopy) {
    return null;
  }

  const exportCopy = () =>
    exporting.run(async () => {
      if (await attempt(exportAllData(setProgress))) {
        onDone();
      }
    });
  const actions = [
    !isInstalled && { title: t('browser.install'), onPress: install },
    {
      title: t('browser.export'),
      label: t('browser.exportCopy'),
      onPress: exportCopy,
    },
    { title: t('browser.later'), tone: 'muted', onPress: onDone },
  ];
  return (
    <View style={styles.strip}>
      <Notice
        icon={TriangleAlertIcon}
        text={t('browser.mayErase')}
        actions={actions.filter(Boolean)}
      />
      {exporting.busy && (
        <ProgressBar fraction={progress} label={t('browser.exportCopy')} />
      )}
    </View>
  );
}

/** Shows while a browser may erase data that is nowhere else. Put off, it is back at the next start. */
export default function OnlyCopyNotice() {
  const installation = useInstallation();
  const [isPutOff, setIsPutOff] = useState(false);
  if (installation?.keepsData !== false || isPutOff) {
    return null;
  }
  return (
    <Offer
      isInstalled={installation.isInstalled}
      onDone={() => setIsPutOff(true)}
    />
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: 2, backgroundColor: colors.warningTint },
});
