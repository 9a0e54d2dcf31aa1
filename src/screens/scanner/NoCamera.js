import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../components/display/AppText.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import { CameraOffIcon } from '../../components/display/icons.js';
import Pill from '../../components/controls/Pill.js';
import { t } from '../../i18n/index.js';
import { openSystemSettings } from '../../store/app/phone.js';
import { colors, layout } from '../../theme/index.js';

/** Explains a camera that is 'denied' or 'unavailable'. */
export default function NoCamera({ state }) {
  const [needsSteps, setNeedsSteps] = useState(false);
  const openSettings = async () => setNeedsSteps(!(await openSystemSettings()));
  return (
    <ScrollView style={styles.cover} keyboardShouldPersistTaps="handled">
      <EmptyState
        icon={CameraOffIcon}
        title={t(`scanner.${state}Title`)}
        text={t(`scanner.${state}Text`)}
      >
        {state === 'denied' && (
          <Pill
            look="outlined"
            title={t('scanner.openSettings')}
            onPress={openSettings}
          />
        )}
        {needsSteps && (
          <AppText kind="note" role="alert" style={layout.centredText}>
            {t('scanner.browserSteps')}
          </AppText>
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.page },
});
