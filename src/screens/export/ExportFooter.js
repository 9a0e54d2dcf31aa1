import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Pill from '../../components/controls/Pill.js';
import ProgressBar from '../../components/display/ProgressBar.js';
import { showToast } from '../../components/feedback/toasts.js';
import useTask from '../../components/forms/useTask.js';
import Footer from '../../components/page/Footer.js';
import { t } from '../../i18n/index.js';
import useProgress from '../../store/progress/useProgress.js';
import { exportSpreadsheet } from '../../store/spreadsheets/exporting.js';
import { GUTTER } from '../../theme/index.js';
import useConflictCheck from '../conflicts/useConflictCheck.js';

const PILLS = {
  save: { title: 'export.saveTo', look: 'outlined' },
  share: { title: 'export.generate', look: 'filled' },
};

export default function ExportFooter({ inventoryId, preset, disabled }) {
  const task = useTask();
  const mayGoOn = useConflictCheck();
  const { fraction, follow, cancel } = useProgress();
  const [tapped, setTapped] = useState(null);
  // At 1 the file is made, and the system's sheet is showing.
  const isBuilding = fraction !== null && fraction < 1;

  async function deliver(how) {
    setTapped(how);
    if (inventoryId && !(await mayGoOn([inventoryId]))) {
      return;
    }
    const delivered = await follow(watch =>
      exportSpreadsheet({ inventoryId, preset }, how, watch),
    );
    if (delivered && how === 'save') {
      showToast({ title: t('export.saved') });
    }
  }

  function pill(how) {
    // Cancel takes the other pill's place, so that a double tap does not land on it.
    if (isBuilding && tapped !== how) {
      return { look: 'outlined', title: t('common.cancel'), onPress: cancel };
    }
    return {
      look: PILLS[how].look,
      title: t(PILLS[how].title),
      disabled: disabled || (task.busy && tapped !== how),
      busy: task.busy && tapped === how,
      onPress: () => task.run(() => deliver(how)),
    };
  }

  return (
    <>
      {isBuilding && (
        <View style={styles.progress}>
          <ProgressBar fraction={fraction} label={t('export.working')} />
        </View>
      )}
      <Footer error={task.error}>
        <Pill {...pill('save')} />
        <Pill {...pill('share')} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ progress: { padding: GUTTER } });
