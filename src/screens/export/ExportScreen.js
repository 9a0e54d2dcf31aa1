import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Card from '../../components/display/Card.js';
import Footer from '../../components/page/Footer.js';
import Pill from '../../components/controls/Pill.js';
import { showToast } from '../../components/feedback/toasts.js';
import Toggle from '../../components/controls/Toggle.js';
import useTask from '../../components/forms/useTask.js';
import { t } from '../../i18n/index.js';
import { chosenColumns } from '../../rules/exportPreset.js';
import { exportSpreadsheet } from '../../store/spreadsheets/exporting.js';
import { saveSettings, useSettings } from '../../store/app/workspace.js';
import { GUTTER, layout } from '../../theme/index.js';
import Page from '../common/Page.js';
import useAttempt from '../common/useAttempt.js';
import ColumnList from './ColumnList.js';
import ExportPreview from './ExportPreview.js';

const SWITCHES = ['includeNotCounted', 'totalsSheet'];

export default function ExportScreen({ route }) {
  const { inventoryId, name } = route.params;
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const task = useTask();
  const [delivery, setDelivery] = useState(null);
  // Held here as well as saved, so that a dropped row stays where it was dropped.
  const [preset, setPreset] = useState(useSettings().exportPreset);
  const columns = chosenColumns(preset);

  function choose(exportPreset) {
    setPreset(exportPreset);
    attempt(saveSettings({ exportPreset }));
  }

  const deliver = how => ({
    disabled: columns.length === 0 || (task.busy && delivery !== how),
    busy: task.busy && delivery === how,
    onPress: () =>
      task.run(async () => {
        setDelivery(how);
        if (
          (await dispatch(exportSpreadsheet({ inventoryId, preset }, how))) &&
          how === 'save'
        ) {
          showToast({ title: t('export.saved') });
        }
      }),
  });

  return (
    <Page title={`${t('export.title')} · ${name}`}>
      <ScrollView style={layout.fill}>
        <ColumnList preset={preset} onChange={choose} />
        <View style={styles.below}>
          <ExportPreview
            inventoryId={inventoryId}
            columns={columns}
            includeNotCounted={preset.includeNotCounted}
          />
          {inventoryId !== null && (
            <Card>
              {SWITCHES.map(key => (
                <Toggle
                  key={key}
                  label={t(`export.${key}`)}
                  value={preset[key]}
                  onChange={on => choose({ ...preset, [key]: on })}
                />
              ))}
            </Card>
          )}
        </View>
      </ScrollView>
      <Footer error={task.error}>
        <Pill look="outlined" title={t('export.saveTo')} {...deliver('save')} />
        <Pill title={t('export.generate')} {...deliver('share')} />
      </Footer>
    </Page>
  );
}

const styles = StyleSheet.create({
  below: { padding: GUTTER, paddingTop: 0, gap: GUTTER },
});
