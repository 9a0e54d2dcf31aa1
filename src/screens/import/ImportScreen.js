import { useState } from 'react';
import EmptyState from '../../components/feedback/EmptyState.js';
import LatePill from '../../components/controls/LatePill.js';
import Footer from '../../components/page/Footer.js';
import { FileSpreadsheetIcon } from '../../components/display/icons.js';
import Pill from '../../components/controls/Pill.js';
import ProgressBar from '../../components/display/ProgressBar.js';
import ScrollBody from '../../components/page/ScrollBody.js';
import useTask from '../../components/forms/useTask.js';
import { t } from '../../i18n/index.js';
import { pickImport } from '../../store/spreadsheets/importing.js';
import Page from '../common/Page.js';
import ImportChoices from './ImportChoices.js';
import ImportSummary from './ImportSummary.js';
import useImportRun from './useImportRun.js';

/** With the parameter `asInventory`, the file's quantities become a closed inventory. */
export default function ImportScreen({ navigation, route }) {
  const asInventory = Boolean(route.params?.asInventory);
  const context = asInventory ? 'inventory' : undefined;
  const task = useTask();
  const { progress, cancel, ...importing } = useImportRun();
  const [{ source, choices, summary, picks = 0 }, setJob] = useState({});

  const pick = () =>
    task.run(async () => {
      const picked = await pickImport({ asInventory });
      if (picked) {
        setJob({ source: picked, picks: picks + 1 });
      }
    });

  const run = chosen =>
    task.run(async () => {
      setJob({ source, choices: chosen, picks });
      setJob({ summary: await importing.run(source, chosen) });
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
            <LatePill
              look="outlined"
              title={t('common.cancel')}
              onPress={cancel}
            />
          </Footer>
        </>
      );
    }
    if (source) {
      return (
        <ImportChoices
          key={picks}
          source={source}
          choices={choices}
          error={task.error}
          picking={task.busy}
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
            title={t('import.pickTitle', { context })}
            text={t('import.pickText', { context })}
          />
        </ScrollBody>
        <Footer error={task.error}>
          <Pill title={t('import.pick')} busy={task.busy} onPress={pick} />
        </Footer>
      </>
    );
  }

  return <Page title={t('import.title', { context })}>{currentStep()}</Page>;
}
