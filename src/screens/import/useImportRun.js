import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import useConfirm from '../../components/overlays/useConfirm.js';
import { t } from '../../i18n/index.js';
import { importFile } from '../../store/spreadsheets/importing.js';

/** Runs an import. `progress` is null while none runs, and going back meanwhile asks first. */
export default function useImportRun() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [progress, setProgress] = useState(null);
  // While the question is open this is the promise of its answer, and the import waits for it.
  const cancelled = useRef(false);
  const cancel = useRef(() => {
    cancelled.current = true;
  }).current;
  useEffect(() => cancel, [cancel]);

  usePreventRemove(progress !== null, async ({ data }) => {
    cancelled.current = confirm({
      title: t('import.stopTitle'),
      text: t('import.stopText'),
      yes: t('import.stop'),
      no: t('import.goOn'),
      danger: true,
    });
    if (await cancelled.current) {
      navigation.dispatch(data.action);
    }
  });

  async function run(source, choices) {
    cancelled.current = false;
    setProgress(0);
    try {
      const watch = {
        onProgress: setProgress,
        isCancelled: () => cancelled.current,
      };
      return await dispatch(importFile(source, choices, watch));
    } finally {
      setProgress(null);
    }
  }

  return { progress, run, cancel };
}
