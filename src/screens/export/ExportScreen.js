import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Toggle from '../../components/controls/Toggle.js';
import Card from '../../components/display/Card.js';
import { t } from '../../i18n/index.js';
import {
  chosenColumns,
  presetFor,
  presetSetting,
  savedPreset,
  withHiddenColumns,
} from '../../rules/exportPreset.js';
import { saveSettings, useSettings } from '../../store/app/workspace.js';
import { useInventory } from '../../store/inventories/inventories.js';
import { GUTTER, layout } from '../../theme/index.js';
import Page from '../common/Page.js';
import useAttempt from '../common/useAttempt.js';
import { useRefusedScans } from '../common/useScans.js';
import ColumnList from './ColumnList.js';
import ExportFooter from './ExportFooter.js';
import ExportPreview from './ExportPreview.js';

const SWITCHES = ['includeNotCounted', 'totalsSheet'];

/** The choice of columns for this inventory or the catalogue, and a function that saves another. */
function usePreset(inventoryId) {
  const attempt = useAttempt();
  const baselineId = useInventory(inventoryId).data?.baselineId;
  // Held here as well as saved, so that a dropped row stays where it was dropped.
  const [saved, setSaved] = useState(savedPreset(useSettings(), inventoryId));
  // A new list of columns would end a drag.
  const preset = useMemo(
    () => presetFor({ baselineId }, saved),
    [baselineId, saved],
  );

  function choose(edited) {
    const next = withHiddenColumns(saved, edited);
    setSaved(next);
    attempt(saveSettings({ [presetSetting(inventoryId)]: next }));
  }

  return [preset, choose];
}

export default function ExportScreen({ route }) {
  const { inventoryId, name } = route.params;
  const [preset, choose] = usePreset(inventoryId);
  useRefusedScans();

  return (
    <Page title={`${t('export.title')} · ${name}`}>
      <ScrollView style={layout.fill} keyboardShouldPersistTaps="handled">
        <ColumnList preset={preset} onChange={choose} />
        <View style={styles.below}>
          <ExportPreview inventoryId={inventoryId} preset={preset} />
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
      <ExportFooter
        inventoryId={inventoryId}
        preset={preset}
        disabled={chosenColumns(preset).length === 0}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  below: { padding: GUTTER, paddingTop: 0, gap: GUTTER },
});
