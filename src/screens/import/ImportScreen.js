import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import EmptyState from '../../components/feedback/EmptyState.js';
import Footer from '../../components/page/Footer.js';
import { FileSpreadsheetIcon } from '../../components/display/icons.js';
import Pill from '../../components/controls/Pill.js';
import ProgressBar from '../../components/display/ProgressBar.js';
import ScrollBody from '../../components/page/ScrollBody.js';
import useTask from '../../components/forms/useTask.js';
import { t } from '../../i18n/index.js';
import { importItems, pickImport } from '../../store/spreadsheets/importing.js';
import Page from '../common/Page.js';
import ImportChoices from './ImportChoices.js';
import ImportSummary from './ImportSummary.js';

export default function ImportScreen({ navigation }) {
  const dispatch = useDispatch();
  const task = useTask();
  const [{ source, choices, summary }, setJob] = useState({});
  const [progress, setProgress] = useState(null);
  const cancelled = useRef(false);
  const cancel = useRef(() => {
    cancelled.current = true;
  }).current;
  useEffect(() => cancel, [cancel]);

  const pick = () =>
    task.run(async () => {
      setJob({});
      setJob({ source: await pickImport() });
    });

  const run = chosen =>
    task.run(async () => {
      cancelled.current = false;
      setJob({ source, choices: chosen });
      setProgress(0);
      try {
        const watch = {
          onProgress: setProgress,
          isCancelled: () => cancelled.current,
        };
        setJob({ summary: await dispatch(importItems(source, chosen, watch)) });
      } finally {
        setProgress(null);
      }
    });

  function currentStep() {
    if (summary) {
      return (
        <ImportSummary summary={summary} onDone={() => navigation.goBack()} />
      );
    }
    if (progress !== null) {
      return (
        <>
          <ScrollBody>
            <EmptyState
              icon={FileSpreadsheetIcon}
              title={t('import.running')}
              text={source.fileName}
            >
              <ProgressBar fraction={progress} label={t('import.running')} />
            </EmptyState>
          </ScrollBody>
          <Footer>
            <Pill look="outlined" title={t('common.cancel')} onPress={cancel} />
          </Footer>
        </>
      );
    }
    if (source) {
      return (
        <ImportChoices
          source={source}
          choices={choices}
          error={task.error}
          onRun={run}
          onPickAnother={pick}
        />
      );
    }
    return (
      <>
        <ScrollBody>
          <EmptyState
            icon={FileSpreadsheetIcon}
            title={t('import.pickTitle')}
            text={t('import.pickText')}
          />
        </ScrollBody>
        <Footer error={task.error}>
          <Pill title={t('import.pick')} busy={task.busy} onPress={pick} />
        </Footer>
      </>
    );
  }

  return <Page title={t('import.title')}>{currentStep()}</Page>;
}
