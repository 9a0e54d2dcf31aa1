import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import useConfirm from '../../components/overlays/useConfirm.js';
import { t } from '../../i18n/index.js';
import useProgress from '../../store/progress/useProgress.js';
import { importFile } from '../../store/spreadsheets/importing.js';

/** Runs an import. `progress` is null while none runs, and going back meanwhile asks first. */
export default function useImportRun() {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { fraction: progress, follow, cancel } = useProgress();
  // The import waits for the answer, so that it cannot finish behind the question.
  const stopAnswer = useRef(false);

  // At 1 it is being committed, and can no longer be stopped.
  usePreventRemove(progress !== null && progress < 1, async ({ data }) => {
    stopAnswer.current = confirm({
      title: t('import.stopTitle'),
      text: t('import.stopText'),
      yes: t('import.stop'),
      no: t('import.goOn'),
      danger: true,
    });
    if (await stopAnswer.current) {
      navigation.dispatch(data.action);
    }
  });

  const run = (source, choices) =>
    follow(({ onProgress, isCancelled }) =>
      importFile(source, choices, {
        onProgress,
        isCancelled: () => isCancelled() || stopAnswer.current,
      }),
    );

  return { progress, run, cancel };
}
